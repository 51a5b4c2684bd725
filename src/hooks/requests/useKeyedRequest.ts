import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { RequestReceipt } from '../../../domain/callables/requests';
import { isRefusal, Refusal } from '../../../domain/refusals';
import { useStoreSelector } from '../../store';
import { useCustomerScope } from '../../store/customerScope';
import {
  KEYED_REQUEST_MUTATION_KEY,
  type UnresolvedRequest,
  useRequestOutcomeQuery,
  useUnresolvedRequest,
} from '../../store/queries/requestKeys';
import { TERMS_QUERY_KEY } from '../../store/queries/terms';
import { selectIsContentVisible } from '../../store/slices/lock';
import { getErrorMessage, runInBackground } from '../../utils/errors';
import { generateId } from '../../utils/generateId';

const NOT_SENT_MESSAGE =
  'This didn’t reach the bank, and no money moved. You can try again.';

type SendRequest = (requestKey: string) => Promise<RequestReceipt>;

export type KeyedRequest = ReturnType<typeof useKeyedRequest>;

/** Sends a request that moves money at most once, and learns its outcome. */
export function useKeyedRequest() {
  const { queryClient } = useCustomerScope();
  const isContentVisible = useStoreSelector(selectIsContentVisible);
  const { hasUnresolvedRequest, saveRequest, removeRequest } =
    useUnresolvedRequest();

  const mutation = useMutation({
    mutationKey: KEYED_REQUEST_MUTATION_KEY,
    onError() {
      runInBackground(
        'refetchSendTerms',
        queryClient.invalidateQueries({ queryKey: TERMS_QUERY_KEY }),
      );
    },
    /** Resolves to null when the outcome is unknown. */
    async mutationFn({
      sendRequest,
      ...request
    }: UnresolvedRequest & { sendRequest: SendRequest }) {
      await saveRequest(request);
      try {
        return await sendRequest(request.requestKey);
      } catch (error) {
        if (error instanceof Refusal) {
          throw error;
        }
        return null;
      }
    },
  });

  const requestKey = mutation.variables?.requestKey;
  const outcome = useRequestOutcomeQuery(
    mutation.data === null ? requestKey : undefined,
  );
  const receipt = mutation.data ?? outcome.data;
  const isResolved = receipt !== undefined || mutation.isError;

  // If the lock or Sign-in hides the outcome, the next session must show it.
  const isOutcomeShown =
    isResolved &&
    isContentVisible &&
    !isRefusal(mutation.error, 'sessionEnded');
  const removeResolvedRequest = useEffectEvent(removeRequest);
  useEffect(() => {
    if (isOutcomeShown && requestKey) {
      runInBackground('removeRequest', removeResolvedRequest(requestKey));
    }
  }, [isOutcomeShown, requestKey]);

  const notSentMessage = receipt === null ? NOT_SENT_MESSAGE : null;
  return {
    receipt,
    isSending: mutation.isPending,
    mayHaveReachedBank: !mutation.isIdle && !isResolved,
    /** True while this or an earlier request has an unknown outcome. */
    isChecking: hasUnresolvedRequest && !mutation.isPending && !isResolved,
    errorMessage: mutation.error
      ? getErrorMessage(mutation.error)
      : notSentMessage,
    clearError: mutation.reset,

    submitRequest(description: string, sendRequest: SendRequest) {
      // The second tap of a double tap arrives before the button is disabled.
      if (
        queryClient.isMutating({ mutationKey: KEYED_REQUEST_MUTATION_KEY }) ===
        0
      ) {
        mutation.mutate({ requestKey: generateId(), description, sendRequest });
      }
    },
  };
}
