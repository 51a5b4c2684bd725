import { HOUR_MS } from '../../domain/time';
import { getBankDay } from './bankDay';

test.each([
  ['a late evening', '2027-03-02T03:30Z', '2027-03-01', 1.5],
  ['midnight', '2027-03-02T05:00Z', '2027-03-02', 24],
  ['the start of daylight saving time', '2027-03-14T05:00Z', '2027-03-14', 23],
])("uses the bank's zone at %s", async (_name, instant, today, hourCount) => {
  const clock = { getEpochMs: async () => Date.parse(instant) };
  expect(await getBankDay({ clock })).toEqual({
    today,
    remainingMs: hourCount * HOUR_MS,
  });
});
