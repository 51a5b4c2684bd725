import { z } from 'zod';
import { idSchema } from '../../../domain/ids';
import { runInBackground } from '../../utils/errors';
import { useOutboxList } from './outboxList';

const draftSchema = z.object({
  transactionId: idSchema,
  text: z.string(),
  /** The saved note when the customer began typing. */
  previousNote: z.string(),
});
export type NoteDraft = z.infer<typeof draftSchema>;

const draftsSchema = z.array(draftSchema);

/** The unsaved text of a note. It survives restarts, and is never sent. */
export function useStoredNoteDraft(transactionId: string) {
  const { items, updateItems } = useOutboxList('noteDrafts', draftsSchema);
  const isOwnDraft = (draft: NoteDraft) =>
    draft.transactionId === transactionId;
  return {
    storedDraft: items?.find(isOwnDraft),

    storeDraft: (newDraft: NoteDraft) =>
      runInBackground(
        'storeNoteDraft',
        updateItems(drafts => [
          ...drafts.filter(draft => !isOwnDraft(draft)),
          newDraft,
        ]),
      ),

    deleteDraft: () =>
      runInBackground(
        'deleteNoteDraft',
        updateItems(drafts => drafts.filter(draft => !isOwnDraft(draft))),
      ),
  };
}
