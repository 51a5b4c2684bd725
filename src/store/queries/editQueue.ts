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

export type EditedRow = Pick<HistoryRow, 'id' | 'accountId' | 'description'>;

const queueSchema = z.array(queuedEditSchema);

function getEditTarget({ transactionId, change }: QueuedEdit): string {
  return change.type === 'setNote'
    ? `${transactionId}/note`
    : `${transactionId}/tags/${change.tag}`;
}

/**
 * A retry of a refused edit would undo a later one. A pending tag edit stays,
 * because an addition after it may need the room that it makes.
 */
function isSupersededBy(queued: QueuedEdit, edit: QueuedEdit): boolean {
  return (
    getEditTarget(queued) === getEditTarget(edit) &&
    (queued.refusalMessage !== null || queued.change.type === 'setNote')
  );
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

    enqueueEdit(row: EditedRow, change: AnnotationChange) {
      const edit = {
        transactionId: row.id,
        accountId: row.accountId,
        description: row.description,
        id: generateId(),
        change,
        refusalMessage: null,
      };
      return updateItems(edits => [
        ...edits.filter(queued => !isSupersededBy(queued, edit)),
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
