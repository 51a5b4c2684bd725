import { skipToken, useMutationState, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { idSchema } from '../../../domain/ids';
import { SECOND_MS } from '../../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { retryUnlessSessionEnded } from '../queryClient';
import { useOutboxList } from './outboxList';

export const KEYED_REQUEST_MUTATION_KEY = ['keyedRequest'];

const unresolvedRequestSchema = z.object({
  requestKey: idSchema,
  /** Completes "Your …", such as "$25.00 payment to Sam". */
  description: z.string(),
});
export type UnresolvedRequest = z.infer<typeof unresolvedRequestSchema>;

const unresolvedRequestsSchema = z.array(unresolvedRequestSchema);

/** A request stays here from before it is sent until its outcome is shown. */
export function useUnresolvedRequest() {
  const { items, updateItems } = useOutboxList(
    'unresolvedRequests',
    unresolvedRequestsSchema,
  );
  const request = items?.[0];
  // A mutation is removed when its screen closes and it is no longer pending.
  const keysOfOpenScreens = useMutationState({
    filters: { mutationKey: KEYED_REQUEST_MUTATION_KEY },
    select: mutation =>
      unresolvedRequestSchema.safeParse(mutation.state.variables).data
        ?.requestKey,
  });

  return {
    hasUnresolvedRequest: request !== undefined,

    /** False until the list has been read from storage. */
    areAllRequestsResolved: items?.length === 0,

    /** Set when no open screen will show the outcome, as after a restart. */
    abandonedRequest:
      request && !keysOfOpenScreens.includes(request.requestKey)
        ? request
        : undefined,

    saveRequest: (newRequest: UnresolvedRequest) =>
      updateItems(([existing]) => {
        if (existing) {
          throw new Error(
            `requestKey ${existing.requestKey} is still unresolved`,
          );
        }
        return [newRequest];
      }),

    removeRequest: (requestKey: string) =>
      updateItems(requests =>
        requests.filter(saved => saved.requestKey !== requestKey),
      ),
  };
}

/** Asks until the server answers. `data` is null if nothing happened. */
export function useRequestOutcomeQuery(requestKey: string | undefined) {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['requestOutcome', requestKey],
    queryFn: requestKey
      ? () => backend.call('resolveRequestKey', { requestKey })
      : skipToken,
    select: result => result.receipt,
    retry: retryUnlessSessionEnded,
    retryDelay: 3 * SECOND_MS,
    staleTime: Infinity,
  });
}
