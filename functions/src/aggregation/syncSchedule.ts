import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';

export const SYNC_INTERVAL_MS = 6 * HOUR_MS;
export const INITIAL_BACKOFF_MS = MINUTE_MS;
// Bounds the effect of a wrong retry-after value.
const MAX_RETRY_AFTER_MS = DAY_MS;

export interface SyncSchedule {
  /** When the job next handles the link; null while it needs a reconnect. */
  nextSyncAt: number | null;
  /** The end of the provider's retry-after. It also blocks a refresh. */
  throttleEndsAt: number | null;
  consecutiveFailureCount: number;
}

export function scheduleRegularSync(now: number): SyncSchedule {
  return {
    nextSyncAt: now + SYNC_INTERVAL_MS,
    throttleEndsAt: null,
    consecutiveFailureCount: 0,
  };
}

/** Makes the link due now, and again after any sync that is already running. */
export function scheduleImmediateSync(now: number) {
  return { nextSyncAt: now, isSyncRequested: true };
}

/** Backs off exponentially, and for no less than `retryAfterMs`. */
export function scheduleRetry(
  { consecutiveFailureCount }: SyncSchedule,
  retryAfterMs: number | null,
  now: number,
): SyncSchedule {
  const backoffMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** consecutiveFailureCount,
    SYNC_INTERVAL_MS,
  );
  const throttleMs = Math.min(retryAfterMs ?? 0, MAX_RETRY_AFTER_MS);
  return {
    nextSyncAt: now + Math.max(backoffMs, throttleMs),
    throttleEndsAt: throttleMs > 0 ? now + throttleMs : null,
    consecutiveFailureCount: consecutiveFailureCount + 1,
  };
}
