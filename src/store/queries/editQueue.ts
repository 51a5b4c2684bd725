import { useMemo } from 'react';
import { z } from 'zod';
import {
  type AnnotationChange,
  annotationChangeSchema,
} from '../../../domain/history/annotations';
import type { HistoryRow } from '../../../domain/history/digest';
import { idSchema } from '../../../domain/ids';
import { generateId } from '../../utils/generateId';
import { useOutboxList } from './outboxList';

const queuedEditSchema = z.object({
  id: idSchema,
  transactionId: idSchema,
  accountId: idSchema,
  /** Names the transaction to the customer if the edit is refused. */
  description: z.string(),
  change: annotationChangeSchema,
  /** Set when a live session was refused; the edit then waits for the customer. */
  refusalMessage: z.string().nullable(),
});
export type QueuedEdit = z.infer<typeof queuedEditSchema>;

const queueSchema = z.array(queuedEditSchema);

function getEditTarget({ transactionId, change }: QueuedEdit): string {
  return change.type === 'setNote'
    ? `${transactionId}/note`
    : `${transactionId}/tags/${change.tag}`;
}

/** Every tag and note edit passes through this queue, online too. */
export function useEditQueue() {
  const { items, updateItems } = useOutboxList('edits', queueSchema);
  return {
    pendingEdits: useMemo(
      () => items?.filter(edit => edit.refusalMessage === null) ?? [],
      [items],
    ),
    refusedEdits: items?.filter(edit => edit.refusalMessage !== null) ?? [],

    /** Replaces a queued edit of the same target, which a retry could otherwise restore. */
    enqueueEdit(row: HistoryRow, change: AnnotationChange) {
      const edit = {
        transactionId: row.id,
        accountId: row.accountId,
        description: row.description,
        id: generateId(),
        change,
        refusalMessage: null,
      };
      return updateItems(edits => [
        ...edits.filter(
          queued => getEditTarget(queued) !== getEditTarget(edit),
        ),
        edit,
      ]);
    },

    removeEdit: (editId: string) =>
      updateItems(edits => edits.filter(edit => edit.id !== editId)),

    setRefusalMessage: (editId: string, refusalMessage: string | null) =>
      updateItems(edits =>
        edits.map(edit =>
          edit.id === editId ? { ...edit, refusalMessage } : edit,
        ),
      ),
  };
}
