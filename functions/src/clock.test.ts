import { getBankDate } from './clock';

test.each([
  ['2026-01-01T04:59:59Z', '2025-12-31'],
  ['2026-01-01T05:00:00Z', '2026-01-01'],
  ['2026-07-01T03:59:59Z', '2026-06-30'],
  ['2026-07-01T04:00:00Z', '2026-07-01'],
])('getBankDate maps %s to %s', (instant, expected) => {
  expect(getBankDate(Date.parse(instant))).toBe(expected);
});
