import { systemClock } from './systemClock';

beforeEach(() => jest.useFakeTimers({ now: 5_000 }));
afterEach(() => jest.useRealTimers());

test('epoch time follows the wall clock', () => {
  jest.setSystemTime(1_000);

  expect(systemClock.getEpochMs()).toBe(1_000);
});

test('monotonic time ignores a change to the wall clock', () => {
  const startMs = systemClock.getMonotonicMs();

  jest.setSystemTime(1_000);
  jest.advanceTimersByTime(250);

  expect(systemClock.getMonotonicMs() - startMs).toBe(250);
});
