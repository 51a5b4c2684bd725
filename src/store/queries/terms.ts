import { retryUnlessSessionEnded } from '../queryClient';

export const TERMS_QUERY_KEY = ['terms'];

/** For the limits and dates that a form shows before a keyed request. */
export function getTermsQueryOptions(name: string) {
  // Each request changes what is left, so a closed form's result is not reused.
  return {
    queryKey: [...TERMS_QUERY_KEY, name],
    retry: retryUnlessSessionEnded,
    gcTime: 0,
  };
}
