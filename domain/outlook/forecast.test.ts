import {
  buildAccount,
  buildDigests,
  buildRow,
} from '../../test/fakes/documents';
import { buildForecasts } from './forecast';
import { findShortfallAfterOrder, findShortfalls } from './shortfall';
import { buildOutlookSources } from './sources';

const POWER_BILL = {
  accountId: 'checking',
  name: 'CITY POWER AND LIGHT',
  cadence: 'monthly',
  usualAmount: -140_00,
  expectedDates: ['2027-01-14'],
  rows: [],
};

function buildPayment(overrides) {
  return {
    type: 'payment',
    fromAccountId: 'checking',
    payeeId: 'power',
    amount: 142_00,
    sendOn: '2027-01-12',
    repeat: null,
    ...overrides,
  };
}

function buildSources({ rows = [], ...overrides } = {}, savingsOverrides = {}) {
  const accounts = [
    buildAccount({ availableBalance: 500_00 }),
    buildAccount({
      id: 'savings',
      name: 'Savings',
      availableBalance: 1000_00,
      ...savingsOverrides,
    }),
  ];
  return buildOutlookSources(buildDigests(rows), {
    today: '2027-01-08',
    accounts: new Map(accounts.map(account => [account.id, account])),
    payees: [
      { id: 'power', name: 'City Power & Light' },
      { id: 'sam', name: 'Sam Lee' },
    ],
    orders: [],
    series: [],
    ...overrides,
  });
}

function listCheckingLines(overrides) {
  const [forecast] = buildForecasts(buildSources(overrides));
  return forecast.lines.map(
    line => `${line.date} ${line.source} ${line.balance}`,
  );
}

describe('a forecast', () => {
  test('counts a bill once when it is both scheduled and detected', () => {
    expect(
      listCheckingLines({ orders: [buildPayment()], series: [POWER_BILL] }),
    ).toEqual(['2027-01-12 scheduled 35800']);
  });

  test('counts both when the payment goes to someone else', () => {
    const orders = [buildPayment({ payeeId: 'sam' })];
    expect(listCheckingLines({ orders, series: [POWER_BILL] })).toEqual([
      '2027-01-12 scheduled 35800',
      '2027-01-14 estimated 21800',
    ]);
  });

  test('leaves out a bill that is already pending', () => {
    const row = buildRow({
      date: '2027-01-07',
      description: 'City Power & Light',
      amount: -151_00,
      status: 'pending',
    });
    expect(listCheckingLines({ series: [POWER_BILL], rows: [row] })).toEqual(
      [],
    );
  });

  test('includes each occurrence of a repeat in the next 30 days', () => {
    const order = buildPayment({
      sendOn: '2027-01-09',
      amount: 1_00,
      repeat: { frequency: 'everyTwoWeeks', endOn: null },
    });
    expect(listCheckingLines({ orders: [order] })).toEqual([
      '2027-01-09 scheduled 49900',
      '2027-01-23 scheduled 49800',
      '2027-02-06 scheduled 49700',
    ]);
  });

  test('puts a scheduled payment before pay that is expected on the same date', () => {
    const pay = {
      ...POWER_BILL,
      name: 'Payroll',
      usualAmount: 142_00,
      expectedDates: ['2027-01-12'],
    };
    expect(
      listCheckingLines({ orders: [buildPayment()], series: [pay] }),
    ).toEqual(['2027-01-12 scheduled 35800', '2027-01-12 estimated 50000']);
  });

  test('puts money in before money out on one date', () => {
    const transfer = buildPayment({
      type: 'transfer',
      fromAccountId: 'savings',
      toAccountId: 'checking',
    });
    expect(listCheckingLines({ orders: [buildPayment(), transfer] })).toEqual([
      '2027-01-12 scheduled 64200',
      '2027-01-12 scheduled 50000',
    ]);
  });
});

describe('a pending row', () => {
  const rent = buildRow({
    accountId: 'savings',
    description: 'Rent',
    amount: -900_00,
    status: 'pending',
  });
  const bill = { ...POWER_BILL, accountId: 'savings', usualAmount: -200_00 };

  function getLowestSavingsBalance(row, availableBalance) {
    const [, forecast] = buildForecasts(
      buildSources(
        { rows: [row], series: [bill] },
        { availableBalance, currentBalance: 1000_00 },
      ),
    );
    return forecast.lowest.balance;
  }

  test.each([
    [-900_00, -100_00],
    [900_00, 1700_00],
  ])('of %i is added to the current balance', (amount, expected) => {
    expect(getLowestSavingsBalance({ ...rent, amount }, null)).toBe(expected);
  });

  test('is not added to the available balance', () => {
    expect(getLowestSavingsBalance(rent, 100_00)).toBe(-100_00);
  });

  test('is not added to another account', () => {
    expect(
      getLowestSavingsBalance({ ...rent, accountId: 'checking' }, null),
    ).toBe(800_00);
  });
});

describe('a shortfall', () => {
  const orders = [buildPayment({ amount: 586_40 })];

  test('has the date, the lowest balance and a rounded transfer', () => {
    expect(
      findShortfalls(buildForecasts(buildSources({ orders })), []),
    ).toMatchObject([
      {
        date: '2027-01-12',
        lowest: { balance: -86_40 },
        suggestedTransfer: { fromAccount: { id: 'savings' }, amount: 90_00 },
      },
    ]);
  });

  test('also occurs below an alert’s threshold', () => {
    const alerts = [
      { accountId: 'checking', threshold: 400_00, enabled: true },
    ];
    expect(
      findShortfalls(
        buildForecasts(buildSources({ orders: [buildPayment()] })),
        alerts,
      ),
    ).toMatchObject([
      { threshold: 400_00, suggestedTransfer: { amount: 50_00 } },
    ]);
  });

  test('has no transfer from an account with an insufficient surplus', () => {
    const savingsBill = buildPayment({
      fromAccountId: 'savings',
      amount: 950_00,
    });
    expect(
      findShortfalls(
        buildForecasts(buildSources({ orders: [...orders, savingsBill] })),
        [],
      ),
    ).toMatchObject([{ suggestedTransfer: null }]);
  });

  test('has no transfer from a linked account', () => {
    expect(
      findShortfalls(
        buildForecasts(buildSources({ orders }, { source: 'external' })),
        [],
      ),
    ).toMatchObject([{ suggestedTransfer: null }]);
  });

  test('is attributed to the order that causes it', () => {
    expect(
      findShortfallAfterOrder(orders[0], buildSources(), []),
    ).toMatchObject({ lowest: { balance: -86_40 } });
  });

  test('is not attributed to an order that comes after it', () => {
    expect(
      findShortfallAfterOrder(
        buildPayment({ sendOn: '2027-06-01' }),
        buildSources({ orders }),
        [],
      ),
    ).toBeNull();
  });
});
