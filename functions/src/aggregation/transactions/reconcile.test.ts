import { reconcileRows } from './reconcile';

const CONTENT = {
  date: '2027-03-10',
  description: 'CAFE LUNA',
  amount: -40_00,
  status: 'posted',
};
const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

const createStored = (alias, fields) => ({
  ...CONTENT,
  id: alias,
  alias,
  ...fields,
});
const createPending = (alias, fields) =>
  createStored(alias, { status: 'pending', ...fields });
const createReported = (alias, fields) => ({
  ...CONTENT,
  alias,
  replacedAlias: null,
  ...fields,
});

/** Returns the writes as text, such as "p1 becomes t1". */
function listWrites(
  storedRows,
  rows,
  { isNewConnection = false, ...updateFields } = {},
) {
  const update = {
    rows,
    removedAliases: new Set(),
    malformedAliases: new Set(),
    requestedRange: MARCH,
    completeRange: MARCH,
    ...updateFields,
  };
  const { changed, added, removed } = reconcileRows(storedRows, update, {
    isNewConnection,
    annotatedIds: new Set(),
  });
  return [
    ...changed
      .filter(({ previous, row }) => row.alias !== previous.alias)
      .map(({ row }) => `${row.id} becomes ${row.alias}`),
    ...added.map(row => `add ${row.alias}`),
    ...removed.map(({ row }) => `remove ${row.id}`),
  ];
}

describe('a pending row with no pointer', () => {
  test.each([
    { amount: -48_00 },
    { date: '2027-03-20' },
    { date: '2027-03-09' },
    { description: 'SQ *Café Luna #204 Albany NY' },
  ])('is matched with a posted row that has %j', fields => {
    expect(
      listWrites([createPending('p1')], [createReported('t1', fields)]),
    ).toEqual(['p1 becomes t1']);
  });

  test.each([
    { amount: -4_00 },
    { amount: 40_00 },
    { date: '2027-03-21' },
    { date: '2027-03-08' },
    { description: 'CAFE SOLE' },
  ])('is not matched with a posted row that has %j', fields => {
    expect(
      listWrites([createPending('p1')], [createReported('t1', fields)]),
    ).toEqual(['add t1', 'remove p1']);
  });

  test('is not matched with another merchant in the same city', () => {
    expect(
      listWrites(
        [createPending('p1', { description: 'SHELL SAN FRANCISCO CA' })],
        [createReported('t1', { description: 'SAFEWAY SAN FRANCISCO CA' })],
      ),
    ).toEqual(['add t1', 'remove p1']);
  });

  test.each(['H&M 0123', '76 0456'])(
    'is matched at the merchant %s',
    description => {
      expect(
        listWrites(
          [createPending('p1', { description })],
          [createReported('t1', { description, date: '2027-03-12' })],
        ),
      ).toEqual(['p1 becomes t1']);
    },
  );

  test('is matched although it names the debit card', () => {
    expect(
      listWrites(
        [createPending('p1', { description: 'DEBIT CARD PURCHASE STARBUCKS' })],
        [createReported('t1', { description: 'STARBUCKS STORE 1234 SEATTLE' })],
      ),
    ).toEqual(['p1 becomes t1']);
  });

  test.each([
    { amount: -40_00, expectedWrites: ['p1 becomes t1'] },
    { amount: -41_00, expectedWrites: ['add t1', 'remove p1'] },
  ])(
    'that shares only two leading words with a row of $amount gives $expectedWrites',
    ({ amount, expectedWrites }) => {
      expect(
        listWrites(
          [
            createPending('p1', {
              description: 'TST* BLUE BOTTLE CAFE',
              amount: -40_00,
            }),
          ],
          [createReported('t1', { description: 'BLUE BOTTLE COFFEE', amount })],
        ),
      ).toEqual(expectedWrites);
    },
  );

  test('is not matched with one of two plausible successors', () => {
    const rows = [
      createReported('t1', { amount: -48_00 }),
      createReported('t2', { amount: -46_00 }),
    ];
    expect(listWrites([createPending('p1')], rows)).toEqual([
      'add t1',
      'add t2',
      'remove p1',
    ]);
  });

  test('is not matched with a successor that also fits another row', () => {
    const storedRows = [
      createPending('p1'),
      createPending('p2', { amount: -42_00 }),
    ];
    expect(
      listWrites(storedRows, [createReported('t1', { amount: -48_00 })]),
    ).toEqual(['add t1', 'remove p1', 'remove p2']);
  });

  test('prefers the successor with the same amount', () => {
    const rows = [
      createReported('t1', { amount: -48_00 }),
      createReported('t2', { date: '2027-03-12' }),
    ];
    expect(listWrites([createPending('p1')], rows)).toEqual([
      'p1 becomes t2',
      'add t1',
    ]);
  });

  test('is not matched while the provider still lists it', () => {
    const rows = [
      createReported('p1', { status: 'pending' }),
      createReported('t1'),
    ];
    expect(listWrites([createPending('p1')], rows)).toEqual(['add t1']);
  });
});

describe('a pointer', () => {
  const replacement = createReported('t1', { replacedAlias: 'p1', amount: -1 });

  test('outranks equal content', () => {
    expect(
      listWrites([createPending('p1')], [createReported('t2'), replacement]),
    ).toEqual(['p1 becomes t1', 'add t2']);
  });

  test('overrides a pending row that is still listed', () => {
    const rows = [createReported('p1', { status: 'pending' }), replacement];
    expect(listWrites([createPending('p1')], rows)).toEqual(['p1 becomes t1']);
  });

  test('restores a tombstone', () => {
    expect(
      listWrites([createStored('p1', { status: 'removed' })], [replacement]),
    ).toEqual(['p1 becomes t1']);
  });
});

describe('absence', () => {
  test('removes a row only inside the complete range', () => {
    const storedRows = [
      createStored('t1'),
      createStored('t2', { date: '2027-02-28' }),
    ];
    expect(listWrites(storedRows, [])).toEqual(['remove t1']);
  });

  test('means nothing in an incremental update', () => {
    expect(
      listWrites([createStored('t1')], [createReported('t2')], {
        requestedRange: null,
        completeRange: null,
      }),
    ).toEqual(['add t2']);
  });
});

test('a successor in a later update restores a withdrawn pending row', () => {
  const tombstone = createStored('p1', {
    status: 'removed',
    isAwaitingSuccessor: true,
  });
  expect(
    listWrites([tombstone], [createReported('t1', { date: '2027-03-12' })]),
  ).toEqual(['p1 becomes t1']);
});

test('a new id goes to the current row and not to an identical tombstone', () => {
  const storedRows = [
    createStored('t1', { status: 'removed' }),
    createStored('t2'),
  ];
  expect(listWrites(storedRows, [createReported('n1')])).toEqual([
    't2 becomes n1',
  ]);
});

test('a new connection matches a new id and description by date and amount', () => {
  expect(
    listWrites(
      [createStored('t1')],
      [createReported('n1', { description: 'Coffee' })],
      { isNewConnection: true },
    ),
  ).toEqual(['t1 becomes n1']);
});
