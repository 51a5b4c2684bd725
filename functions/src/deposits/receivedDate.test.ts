import { getReceivedDate, getTermsExpiryTime } from './receivedDate';

test.each([
  ['before the cut-off', '2027-03-01T19:59:59-05:00', '2027-03-01'],
  ['at the cut-off', '2027-03-01T20:00-05:00', '2027-03-02'],
  ['at the cut-off in summer', '2027-06-01T20:00-04:00', '2027-06-02'],
  ['on a Saturday', '2027-03-06T09:00-05:00', '2027-03-08'],
  ['late before a holiday weekend', '2027-01-15T21:00-05:00', '2027-01-19'],
])('dates a deposit %s', (_name, time, expected) => {
  expect(getReceivedDate(Date.parse(time))).toBe(expected);
});

test.each([
  ['2027-03-01T19:59:59-05:00', '2027-03-01T20:00-05:00'],
  ['2027-03-01T20:00-05:00', '2027-03-02T00:00-05:00'],
  ['2027-03-14T01:00-05:00', '2027-03-14T20:00-04:00'],
])('terms read at %s expire at %s', (time, expected) => {
  expect(getTermsExpiryTime(Date.parse(time))).toBe(Date.parse(expected));
});
