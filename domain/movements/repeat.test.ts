import { getNextOccurrence } from './repeat';

test.each([
  ['weekly', '2027-03-10', '2027-03-17'],
  ['everyTwoWeeks', '2027-12-26', '2028-01-09'],
  ['monthly', '2027-01-31', '2027-02-28'],
  ['monthly', '2027-02-28', '2027-03-31'],
  ['monthly', '2028-01-31', '2028-02-29'],
])(
  'a %s series that started on the 31st goes from %s to %s',
  (frequency, date, expected) => {
    expect(
      getNextOccurrence(
        { frequency, startOn: '2027-01-31', endOn: null },
        date,
      ),
    ).toBe(expected);
  },
);

test.each([
  ['2027-01-08', '2027-01-08'],
  ['2027-01-07', null],
])('with an end on %s the next occurrence is %s', (endOn, expected) => {
  expect(
    getNextOccurrence(
      { frequency: 'weekly', startOn: '2027-01-01', endOn },
      '2027-01-01',
    ),
  ).toBe(expected);
});
