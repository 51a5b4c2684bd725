import fc from 'fast-check';
import { fromEpochDay, toEpochDay } from '../../domain/calendar';
import { generateHouseholdAccounts } from './household';

const TODAY = '2027-01-08';

function assertForAnyToday(assertion) {
  const todayArbitrary = fc
    .integer({ min: 20_000, max: 24_000 })
    .map(fromEpochDay);
  fc.assert(
    fc.property(todayArbitrary, today => {
      assertion(generateHouseholdAccounts(today), today);
    }),
    { seed: 1, numRuns: 40 },
  );
}

function listRunningBalances({ postings }) {
  let balance = 0;
  return postings.map(({ amount }) => (balance += amount));
}

function findCheckingPostings(description) {
  const [checking] = generateHouseholdAccounts(TODAY);
  return checking.postings.filter(
    posting => posting.description === description,
  );
}

function listDistinctAmounts(description) {
  return [
    ...new Set(findCheckingPostings(description).map(({ amount }) => amount)),
  ];
}

test('returns the same history for the same date', () => {
  expect(generateHouseholdAccounts(TODAY)).toEqual(
    generateHouseholdAccounts(TODAY),
  );
});

test('starts 18 months before today', () => {
  expect(findCheckingPostings('Opening deposit')[0].date).toBe('2025-07-08');
});

test('ends at the same balances on any date', () => {
  assertForAnyToday(accounts => {
    expect(
      accounts.map(account => listRunningBalances(account).at(-1)),
    ).toEqual([1842_09, 9450_00]);
  });
});

test('never overdraws an account', () => {
  assertForAnyToday(accounts => {
    expect(Math.min(...accounts.flatMap(listRunningBalances))).toBeGreaterThan(
      0,
    );
  });
});

test('lists postings chronologically up to today', () => {
  assertForAnyToday((accounts, today) => {
    for (const { postings } of accounts) {
      const dates = [...postings.map(({ date }) => date), today];
      expect(dates).toEqual(dates.toSorted());
    }
  });
});

test('deposits pay every 14 days', () => {
  const epochDays = findCheckingPostings('Northwind Payroll').map(({ date }) =>
    toEpochDay(date),
  );
  const intervals = epochDays
    .slice(1)
    .map((epochDay, index) => epochDay - epochDays[index]);

  expect(new Set(intervals)).toEqual(new Set([14]));
});

test('raises the price of one subscription once', () => {
  expect(listDistinctAmounts('StreamBox')).toEqual([-13_99, -16_49]);
});

test('varies the amount of a utility bill', () => {
  expect(listDistinctAmounts('City Power & Light').length).toBeGreaterThan(12);
});

test('credits savings with each transfer from checking', () => {
  const [, savings] = generateHouseholdAccounts(TODAY);
  const credits = savings.postings.filter(
    ({ description }) => description === 'From Everyday Checking',
  );

  expect(credits).toHaveLength(18);
  expect(findCheckingPostings('To Rainy Day Savings')).toMatchObject(
    credits.map(({ date, amount }) => ({ date, amount: -amount })),
  );
});
