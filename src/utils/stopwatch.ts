import { SECOND_MS } from '../../domain/time';
import type { Clock } from '../services/deviceServices';

/** Allows for automatic time corrections. */
const CLOCK_DRIFT_TOLERANCE_MS = 5 * SECOND_MS;

export interface ElapsedTime {
  elapsedMs: number;
  wasClockSetBack: boolean;
}

export interface Stopwatch {
  getElapsedTime(): ElapsedTime;
}

/**
 * Uses the larger reading of two clocks: the wall clock can be set back, and
 * the monotonic clock can pause while the phone sleeps.
 */
export function startStopwatch(clock: Clock): Stopwatch {
  const startEpochMs = clock.getEpochMs();
  const startMonotonicMs = clock.getMonotonicMs();
  return {
    getElapsedTime() {
      const wallMs = clock.getEpochMs() - startEpochMs;
      const monotonicMs = clock.getMonotonicMs() - startMonotonicMs;
      return {
        elapsedMs: Math.max(wallMs, monotonicMs),
        wasClockSetBack: wallMs < monotonicMs - CLOCK_DRIFT_TOLERANCE_MS,
      };
    },
  };
}
