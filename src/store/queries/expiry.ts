import type { QueryState } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';

/** The `refetchInterval` for a result that expires after its `remainingMs`. */
export function getRefetchIntervalMs({
  data,
  error,
  dataUpdatedAt,
}: QueryState<{ remainingMs: number }>): number {
  return data && !error
    ? Math.max(dataUpdatedAt + data.remainingMs - Date.now(), SECOND_MS)
    : MINUTE_MS;
}
