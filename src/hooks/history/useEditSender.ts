import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { applyEdit } from '../../../domain/history/annotations';
import { Refusal } from '../../../domain/refusals';
import { SECOND_MS } from '../../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { useCustomerScope } from '../../store/customerScope';
import {
  refetchAnnotations,
  useUpdateAnnotation,
} from '../../store/queries/annotations';
import { type QueuedEdit, useEditQueue } from '../../store/queries/editQueue';
import { useIsOnline } from '../useIsOnline';

/** Lets the screen show an edit as saved before the work of sending it starts. */
const SEND_DELAY_MS = 100;
const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Sends the queued edits one at a time, in order, while the app is online. */
export function useEditSender(): void {
  const { backend } = useServices();
  const { userId, queryClient } = useCustomerScope();
  const { pendingEdits, removeEdit, markRefused } = useEditQueue();
  const updateAnnotation = useUpdateAnnotation();
  const isOnline = useIsOnline();
  const [nextEdit] = pendingEdits;

  // The rules refuse this read only if the session has ended.
  const assertSessionLive = () =>
    backend.fetchDocuments({ collection: 'users', userId, limit: 1 });

  async function sendEdit(edit: QueuedEdit) {
    try {
      await updateAnnotation(edit, annotation => applyEdit(annotation, edit));
      await removeEdit(edit.id);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      await assertSessionLive();
      if (error.code === 'conflict') {
        // The listener can miss a note from a phone whose clock is behind.
        refetchAnnotations(queryClient);
      }
      await markRefused(edit, error.message);
    }
  }

  const { mutate, status, submittedAt } = useMutation({ mutationFn: sendEdit });

  // `submittedAt` reruns the effect if two attempts end with the same status.
  useEffect(() => {
    if (!nextEdit || !isOnline || status === 'pending') {
      return;
    }
    const timeout = setTimeout(
      () => mutate(nextEdit),
      status === 'error' ? RETRY_DELAY_MS : SEND_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [nextEdit, isOnline, status, submittedAt, mutate]);
}
