import { z } from 'zod';
import { historyRowSchema } from '../../../domain/history/digest';
import { runInBackground } from '../../utils/errors';
import { useOutboxList } from './outboxList';

const draftSchema = z.object({
  /** A copy, so that the draft still opens when no list shows its row. */
  row: historyRowSchema,
  text: z.string(),
  /** The saved note when the customer began typing. */
  previousNote: z.string(),
});
export type NoteDraft = z.infer<typeof draftSchema>;

const draftsSchema = z.array(draftSchema);

function omitDraft(drafts: NoteDraft[], transactionId: string): NoteDraft[] {
  return drafts.filter(draft => draft.row.id !== transactionId);
}

/** The unsaved text of notes. It survives restarts, and is never sent. */
export function useNoteDrafts() {
  const { items, updateItems } = useOutboxList('noteDrafts', draftsSchema);
  return {
    drafts: items ?? [],

    storeDraft: (draft: NoteDraft) =>
      runInBackground(
        'storeNoteDraft',
        updateItems(drafts => [...omitDraft(drafts, draft.row.id), draft]),
      ),

    deleteDraft: (transactionId: string) =>
      runInBackground(
        'deleteNoteDraft',
        updateItems(drafts => omitDraft(drafts, transactionId)),
      ),
  };
}
