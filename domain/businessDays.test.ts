import { addBusinessDays, isBusinessDay } from './businessDays';

test.each([
  ['2027-06-18', 'the Friday before a Saturday holiday', true],
  ['2027-12-24', 'the Friday before a Saturday holiday', true],
  ['2027-12-31', 'the Friday before a Saturday holiday', true],
  ['2027-07-05', 'the Monday after a Sunday holiday', false],
  ['2027-11-25', 'Thanksgiving', false],
  ['2027-03-06', 'a Saturday', false],
  ['2027-03-07', 'a Sunday', false],
])('isBusinessDay of %s, %s, is %s', (date, _description, expected) => {
  expect(isBusinessDay(date)).toBe(expected);
});

test.each([
  ['2027-03-01', '2027-03-03'],
  ['2027-03-06', '2027-03-09'],
  ['2027-07-02', '2027-07-07'],
])('two business days after %s is %s', (date, expected) => {
  expect(addBusinessDays(date, 2)).toBe(expected);
});
