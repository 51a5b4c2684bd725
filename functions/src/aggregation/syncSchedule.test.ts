import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { scheduleRegularSync, scheduleRetry } from './syncSchedule';

const healthySchedule = scheduleRegularSync(0);

test.each([
  [0, MINUTE_MS],
  [1, 2 * MINUTE_MS],
  [4, 16 * MINUTE_MS],
  [5000, 6 * HOUR_MS],
])(
  'after %i earlier failures, retries in %i ms',
  (consecutiveFailureCount, expected) => {
    const schedule = { ...healthySchedule, consecutiveFailureCount };
    expect(scheduleRetry(schedule, null, 0).nextSyncAt).toBe(expected);
  },
);

test('waits for a retry-after that exceeds the backoff', () => {
  expect(scheduleRetry(healthySchedule, HOUR_MS, 0)).toEqual({
    nextSyncAt: HOUR_MS,
    throttleEndsAt: HOUR_MS,
    consecutiveFailureCount: 1,
  });
});

test('caps a retry-after at one day', () => {
  expect(scheduleRetry(healthySchedule, 365 * DAY_MS, 0).nextSyncAt).toBe(
    DAY_MS,
  );
});
