import {
  buildAccount,
  buildDigests,
  buildRow,
} from '../../test/fakes/documents';
import { EMPTY_ANNOTATION } from './annotations';
import { sortRowsNewestFirst, sumRowsByCurrency } from './rows';
import { EMPTY_FILTER, searchHistory } from './search';

const DIGESTS = buildDigests([
  buildRow({ id: 'cafe' }),
  buildRow({
    id: 'market',
    date: '2026-12-31',
    description: "Trader Jo's",
    amount: -1480_25,
  }),
  buildRow({
    id: 'kept',
    date: '2026-12-02',
    description: 'Hotel',
    amount: -7_00,
    status: 'removed',
  }),
  buildRow({
    id: 'hidden',
    date: '2026-12-01',
    description: 'Hotel',
    status: 'removed',
  }),
]);
const ANNOTATIONS = new Map([
  [
    'market',
    { ...EMPTY_ANNOTATION, tags: ['groceries'], note: 'Crème for the party' },
  ],
  ['kept', { ...EMPTY_ANNOTATION, note: 'deposit' }],
]);

function searchIds(filter) {
  return searchHistory(
    DIGESTS,
    ANNOTATIONS,
    {
      ...EMPTY_FILTER,
      ...filter,
    },
    new Map([['checking', buildAccount()]]),
  ).map(row => row.id);
}

test.each([
  'cafe',
  ' LUNA  café ',
  '48',
  '$48.00',
  '-48',
  '$ 48',
  '48.0',
  'luna 48',
])('%j finds CAFÉ LUNA', text => {
  expect(searchIds({ text })).toEqual(['cafe']);
});

test.each(['jo’s', 'jos', 'creme', 'grocer', '1,480', '$1480.25'])(
  '%j finds the market',
  text => {
    expect(searchIds({ text })).toEqual(['market']);
  },
);

test.each(['48.01', 'cafe party', '.*'])('%j finds nothing', text => {
  expect(searchIds({ text })).toEqual([]);
});

describe('an amount is read in each account’s currency', () => {
  const currencies = ['USD', 'JPY', 'KWD'];
  const accounts = new Map(
    currencies.map(currency => [currency, buildAccount({ currency })]),
  );
  const digests = buildDigests(
    currencies.map(accountId => buildRow({ accountId, amount: -50_000 })),
  );

  test.each([
    ['500', 'USD'],
    ['50000', 'JPY'],
    ['−¥50,000', 'JPY'],
    ['50', 'KWD'],
    ['50.000', 'KWD'],
  ])('%j finds only the %s row', (text, accountId) => {
    expect(
      searchHistory(digests, new Map(), { ...EMPTY_FILTER, text }, accounts),
    ).toMatchObject([{ accountId }]);
  });
});

test('filters by tag', () => {
  expect(searchIds({ tag: 'groceries' })).toEqual(['market']);
});

test('a date range includes both ends', () => {
  expect(searchIds({ from: '2026-12-31', to: '2027-01-05' })).toEqual([
    'cafe',
    'market',
  ]);
});

test('lists a removed row only if it is annotated', () => {
  expect(searchIds({ text: 'hotel' })).toEqual(['kept']);
});

test('totals leave out removed rows', () => {
  const accounts = new Map([['checking', buildAccount()]]);
  const rows = [buildRow(), buildRow({ status: 'removed' })];
  expect(sumRowsByCurrency(rows, accounts).get('USD')).toBe(-48_00);
});

test('totals each currency apart', () => {
  const accounts = new Map([
    ['checking', buildAccount()],
    ['yen', buildAccount({ currency: 'JPY' })],
  ]);
  const rows = [buildRow(), buildRow({ accountId: 'yen', amount: 500 })];
  expect(Object.fromEntries(sumRowsByCurrency(rows, accounts))).toEqual({
    USD: -48_00,
    JPY: 500,
  });
});

test('sorting keeps the order of rows within a date', () => {
  const rows = [
    buildRow({ id: 'b' }),
    buildRow({ id: 'newest', date: '2027-01-06' }),
    buildRow({ id: 'a' }),
  ];
  expect(sortRowsNewestFirst(rows).map(row => row.id)).toEqual([
    'newest',
    'b',
    'a',
  ]);
});
