import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';
import { idSchema } from '../../../domain/ids';
import type { RecordStore } from '../../services/storage/recordStore';
import { runInBackground } from '../../utils/errors';
import { useCustomerScope } from '../customerScope';
import { type EditedRow, useEditQueue } from './editQueue';

const RECORD_NAME = 'noteDrafts';

const draftsSchema = z.array(
  z.object({
    id: idSchema,
    accountId: idSchema,
    description: z.string(),
    note: z.string(),
  }),
);

/** Replaces the row's draft, or deletes it if `note` is null. */
function writeDraft(
  outbox: RecordStore,
  { id, accountId, description }: EditedRow,
  note: string | null,
) {
  return outbox.update(RECORD_NAME, draftsSchema, drafts => {
    const otherDrafts = drafts?.filter(draft => draft.id !== id) ?? [];
    return note === null
      ? otherDrafts
      : [...otherDrafts, { id, accountId, description, note }];
  });
}

/** Keeps `unsavedNote` in the outbox until it is null or the editor closes. */
export function useNoteDraft(row: EditedRow, unsavedNote: string | null) {
  const { outbox } = useCustomerScope();
  const storedNote = useRef<string | null>(null);
  const hasDraft = unsavedNote !== null;

  const storeDraft = useEffectEvent(async (note: string | null) => {
    await writeDraft(outbox, row, note);
    storedNote.current = note;
  });

  useEffect(() => {
    if (unsavedNote !== null) {
      runInBackground('storeNoteDraft', storeDraft(unsavedNote));
    }
  }, [unsavedNote]);

  useEffect(() => {
    if (hasDraft) {
      return () => runInBackground('deleteNoteDraft', storeDraft(null));
    }
  }, [hasDraft]);

  return { isStored: (note: string) => storedNote.current === note };
}

/** Queues the drafts that were left when the app's process ended. */
export function useNoteDraftRecovery(): void {
  const { outbox } = useCustomerScope();
  const { enqueueEdit } = useEditQueue();

  const enqueueDrafts = useEffectEvent(async () => {
    const drafts = await outbox.read(RECORD_NAME, draftsSchema);
    for (const { note, ...row } of drafts ?? []) {
      await enqueueEdit(row, { type: 'setNote', note });
      await writeDraft(outbox, row, null);
    }
  });

  useEffect(() => runInBackground('enqueueNoteDrafts', enqueueDrafts()), []);
}
