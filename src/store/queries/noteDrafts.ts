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

interface DraftWrite {
  note: string | null;
  isDurable: boolean;
}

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

/** Stores the unsaved text of a note, which then survives a crash. */
export function useNoteDraft(row: EditedRow) {
  const { outbox } = useCustomerScope();
  const latestWrite = useRef<DraftWrite>({ note: null, isDurable: true });

  return {
    /** Deletes the draft if `note` is null. */
    setDraft(note: string | null) {
      if (note === latestWrite.current.note) {
        return;
      }
      const write = { note, isDurable: false };
      latestWrite.current = write;
      runInBackground(
        'writeNoteDraft',
        writeDraft(outbox, row, note).then(() => {
          write.isDurable = true;
        }),
      );
    },

    isDraftDurable: (note: string) =>
      latestWrite.current.note === note && latestWrite.current.isDurable,
  };
}

/** Queues the drafts that were neither saved nor discarded, as after a crash. */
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
