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

/**
 * True if `earlier` was refused and a retry of it would only undo `later`. A
 * refused note that `later` did not start from is the only copy of its text.
 */
function isSuperseded(earlier: QueuedEdit, later: QueuedEdit): boolean {
  if (
    earlier.refusalMessage === null ||
    earlier.transactionId !== later.transactionId
  ) {
    return false;
  }
  return earlier.change.type === 'setNote'
    ? later.change.type === 'setNote' &&
        later.change.previousNote === earlier.change.note
    : later.change.type !== 'setNote' &&
        later.change.tag === earlier.change.tag;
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
        ...edits.filter(queued => !isSuperseded(queued, edit)),
        edit,
      ]);
    },

    removeEdit: (editId: string) =>
      updateItems(edits => edits.filter(edit => edit.id !== editId)),

    markRefused: (edit: QueuedEdit, refusalMessage: string) =>
      updateItems(edits =>
        edits
          .filter(queued => !isSuperseded(queued, edit))
          .map(queued =>
            queued.id === edit.id ? { ...edit, refusalMessage } : queued,
          ),
      ),

    /** A retried note may replace `shownNote`, and no other. */
    retryEdit(edit: QueuedEdit, shownNote: string) {
      const change =
        edit.change.type === 'setNote'
          ? { ...edit.change, previousNote: shownNote }
          : edit.change;
      return updateItems(edits => [
        ...edits.filter(queued => queued.id !== edit.id),
        { ...edit, change, refusalMessage: null },
      ]);
    },
  };
}
