import type { Clock } from '../deviceServices';

// React Native defines this global but does not declare its type.
declare const performance: { now(): number };

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
