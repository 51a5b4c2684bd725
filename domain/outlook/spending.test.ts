import { buildAccount, buildRow } from '../../test/fakes/documents';
import { findPairings } from './pairing';
import { summarizeMonths, summarizeTags } from './spending';

const ACCOUNTS = new Map([
  ['checking', buildAccount()],
  ['savings', buildAccount({ source: 'external' })],
  ['card', buildAccount({ source: 'external', type: 'credit' })],
  ['yen', buildAccount({ currency: 'JPY' })],
]);

test.each([
  [
    'a transfer from Interest Checking',
    { kind: 'transfer' },
    { accountId: 'savings', description: 'From Interest Checking' },
    1,
  ],
  [
    'a card payment',
    { description: 'SUMMIT CARD' },
    { accountId: 'card', description: 'PAYMENT THANK YOU' },
    1,
  ],
  [
    'a transfer across banks',
    { description: 'ONLINE XFER 2204' },
    { accountId: 'savings', description: 'DEPOSIT' },
    1,
  ],
  [
    'a purchase and an equal refund',
    { description: 'PAYPAL SHOP' },
    { accountId: 'card', description: 'REFUND' },
    0,
  ],
  [
    'a purchase and equal income',
    {},
    { accountId: 'savings', description: 'PAYROLL' },
    0,
  ],
  [
    'two currencies',
    { description: 'TRANSFER' },
    { accountId: 'yen', description: 'TRANSFER' },
    0,
  ],
  ['one account', { description: 'TRANSFER' }, { description: 'TRANSFER' }, 0],
  [
    'rows a week apart',
    { description: 'TRANSFER' },
    { accountId: 'savings', date: '2027-01-12' },
    0,
  ],
])(
  '%s gives the expected number of pairings',
  (_name, outgoing, incoming, expectedCount) => {
    const rows = [
      buildRow({ date: '2027-01-07', amount: 48_00, ...incoming }),
      buildRow(outgoing),
    ];
    expect(findPairings(rows, ACCOUNTS)).toHaveLength(expectedCount);
  },
);

test('a row pairs only once', () => {
  const incoming = {
    accountId: 'savings',
    description: 'TRANSFER',
    amount: 48_00,
  };
  expect(
    findPairings(
      [buildRow(), buildRow(incoming), buildRow(incoming)],
      ACCOUNTS,
    ),
  ).toHaveLength(1);
});

test('monthly totals leave out pairings and other currencies', () => {
  const pairing = {
    outgoing: buildRow({ amount: -5_00 }),
    incoming: buildRow({ accountId: 'card', amount: 5_00 }),
  };
  const rows = [
    buildRow(),
    buildRow({ amount: 100_00 }),
    buildRow({ accountId: 'yen' }),
    ...Object.values(pairing),
  ];
  const options = {
    months: ['2027-01'],
    currency: 'USD',
    accounts: ACCOUNTS,
    pairings: [pairing],
  };
  expect(summarizeMonths(rows, options)).toMatchObject([
    { moneyIn: { total: 100_00 }, moneyOut: { total: 48_00 } },
  ]);
});

test('a row with two tags appears under both', () => {
  const rows = [buildRow(), buildRow({ id: 'untagged', amount: -1_00 })];
  expect(
    summarizeTags(rows, new Map([['cafe', { tags: ['food', 'work'] }]])),
  ).toMatchObject([
    { tag: 'food', total: 48_00 },
    { tag: 'work', total: 48_00 },
    { tag: null, total: 1_00 },
  ]);
});
