import { formatInstant } from './formatInstant';

const NOW = new Date(2027, 0, 8, 15, 0).getTime();

test.each([
  [new Date(2027, 0, 8, 9, 41), '9:41 AM'],
  [new Date(2027, 0, 3, 18, 10), 'Jan 3, 6:10 PM'],
  [new Date(2026, 11, 31, 18, 10), 'Dec 31, 2026, 6:10 PM'],
])('%s is formatted as %s', (instant, expected) => {
  expect(formatInstant(instant.getTime(), NOW)).toBe(expected);
});
