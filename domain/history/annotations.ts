import { z } from 'zod';
import { idSchema } from '../ids';
import { Refusal } from '../refusals';
import { collapseWhitespace, countCharacters } from '../text';
import { epochMsSchema } from '../time';

// firestore.rules repeats these limits. Lengths count Unicode code points.
export const MAX_NOTE_LENGTH = 500;
export const MAX_TAG_LENGTH = 30;
export const MAX_TAG_COUNT = 10;
export const MAX_PHOTO_COUNT = 5;
export const MAX_EDIT_ID_COUNT = 20;

export interface TransactionReference {
  transactionId: string;
  accountId: string;
}

/** Its `id` is the id of the transaction that it annotates. */
export const annotationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  accountId: idSchema,
  tags: z.array(z.string()),
  note: z.string(),
  photoIds: z.array(idSchema),
  /** The latest edits applied, so that a resent edit has no second effect. */
  editIds: z.array(idSchema),
  updatedAt: epochMsSchema,
});
export type Annotation = z.infer<typeof annotationSchema>;
export type AnnotationContent = Pick<Annotation, 'tags' | 'note' | 'photoIds'>;
export type AnnotationIndex = ReadonlyMap<string, AnnotationContent>;

export const EMPTY_ANNOTATION: AnnotationContent = {
  tags: [],
  note: '',
  photoIds: [],
};

/** Tags change one at a time, so that edits from two phones merge. */
export const annotationChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('addTag'), tag: z.string() }),
  z.object({ type: z.literal('removeTag'), tag: z.string() }),
  z.object({
    type: z.literal('setNote'),
    note: z.string(),
    /** The note that the customer edited. If absent, any note is replaced. */
    previousNote: z.string().optional(),
  }),
]);
export type AnnotationChange = z.infer<typeof annotationChangeSchema>;

/** Tags are stored in this form, so equal tags are equal strings. */
export function normalizeTag(text: string): string {
  return collapseWhitespace(text).normalize('NFC').toLowerCase();
}

/** Returns the message for the customer, or null if `tags` can be stored. */
export function validateTags(tags: readonly string[]): string | null {
  if (tags.some(tag => countCharacters(tag) > MAX_TAG_LENGTH)) {
    return `A tag has at most ${MAX_TAG_LENGTH} characters.`;
  }
  if (new Set(tags).size > MAX_TAG_COUNT) {
    return `A transaction has at most ${MAX_TAG_COUNT} tags.`;
  }
  return null;
}

export function applyAnnotationChange<Content extends AnnotationContent>(
  content: Content,
  change: AnnotationChange,
): Content {
  switch (change.type) {
    case 'addTag':
      return { ...content, tags: [...new Set([...content.tags, change.tag])] };
    case 'removeTag':
      return {
        ...content,
        tags: content.tags.filter(tag => tag !== change.tag),
      };
    case 'setNote':
      return { ...content, note: change.note };
  }
}

export function hasAnnotationContent({
  tags,
  note,
  photoIds,
}: AnnotationContent): boolean {
  return tags.length > 0 || note !== '' || photoIds.length > 0;
}

/** Returns every tag in use, the most used first. */
export function listTagsByUse(annotations: AnnotationIndex): string[] {
  const useCounts = new Map<string, number>();
  for (const { tags } of annotations.values()) {
    tags.forEach(tag => useCounts.set(tag, (useCounts.get(tag) ?? 0) + 1));
  }
  return [...useCounts]
    .sort(
      ([firstTag, firstCount], [secondTag, secondCount]) =>
        secondCount - firstCount || firstTag.localeCompare(secondTag),
    )
    .map(([tag]) => tag);
}

function replacesUnseenNote(
  { note }: Annotation,
  change: AnnotationChange,
): boolean {
  return (
    change.type === 'setNote' &&
    change.previousNote !== undefined &&
    !['', change.previousNote, change.note].includes(note)
  );
}

/** Applies an edit at most once. Refuses one that cannot merge with another phone's. */
export function applyEdit(
  annotation: Annotation,
  edit: { id: string; change: AnnotationChange },
): Annotation {
  if (annotation.editIds.includes(edit.id)) {
    return annotation;
  }
  if (replacesUnseenNote(annotation, edit.change)) {
    throw new Refusal(
      'conflict',
      'The saved note has changed since you began this one. Retry replaces it.',
    );
  }
  const changed = applyAnnotationChange(annotation, edit.change);
  const errorMessage = validateTags(changed.tags);
  if (errorMessage) {
    throw new Refusal('invalidRequest', errorMessage);
  }
  return {
    ...changed,
    editIds: [...annotation.editIds, edit.id].slice(-MAX_EDIT_ID_COUNT),
  };
}
