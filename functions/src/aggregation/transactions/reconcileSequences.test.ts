import groupBy from 'lodash/groupBy';
import { getMonth } from '../../../../domain/calendar';
import {
  decodePart,
  encodeParts,
  RETIRED_ALIAS,
} from '../../history/digestParts';
import { reconcileRows } from './reconcile';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

const createPosted = (alias, day, fields) => ({
  alias,
  replacedAlias: null,
  date: `2027-03-${day}`,
  description: 'CAFE',
  amount: -40_00,
  status: 'posted',
  ...fields,
});
const createPending = (alias, day, fields) =>
  createPosted(alias, day, { status: 'pending', ...fields });
const createReconnect = (rows, fields) => ({
  rows,
  isNewConnection: true,
  ...fields,
});

/** Keeps only what storage carries from one sync to the next. */
function encodeAndDecode(rows) {
  return Object.entries(groupBy(rows, row => getMonth(row.date)))
    .flatMap(([month, monthRows]) => encodeParts({ month }, monthRows))
    .flatMap(decodePart);
}

/**
 * Applies one window of March for each of `syncs`, and returns the alias of
 * each live row by its id. An id is the row's first alias, followed by the
 * index of the sync if that alias was used before.
 */
function getLiveAliases(syncs, annotatedIds = ['p1', 'p2']) {
  const rowsById = new Map();
  for (const [index, sync] of syncs.entries()) {
    const { isNewConnection = false, ...updateFields } = Array.isArray(sync)
      ? { rows: sync }
      : sync;
    const { changed, added, removed } = reconcileRows(
      encodeAndDecode([...rowsById.values()]),
      {
        removedAliases: new Set(),
        malformedAliases: new Set(),
        requestedRange: MARCH,
        completeRange: MARCH,
        ...updateFields,
      },
      { isNewConnection, annotatedIds: new Set(annotatedIds) },
    );
    [...changed, ...removed].forEach(({ row }) => rowsById.set(row.id, row));
    for (const row of added) {
      const id = rowsById.has(row.alias) ? `${row.alias}@${index}` : row.alias;
      rowsById.set(id, { ...row, id, kind: 'other' });
    }
  }
  return Object.fromEntries(
    [...rowsById.values()]
      .filter(row => row.status !== 'removed')
      .map(row => [row.id, row.alias]),
  );
}

const P1 = createPending('p1', 10);
const P2 = createPending('p2', 11);
const T1 = createPosted('t1', 11);
const T2 = createPosted('t2', 12);
const T3 = createPosted('t3', 13);
const TIPPED_T1 = { ...T1, amount: -48_00 };

describe('repeated purchases that post in one sync', () => {
  test('are paired in date order', () => {
    expect(
      getLiveAliases([
        [P1, P2],
        [T2, T1],
      ]),
    ).toEqual({ p1: 't1', p2: 't2' });
  });

  test('are paired by description within a date', () => {
    const first = { description: 'CAFE #1' };
    const second = { description: 'CAFE #2' };
    expect(
      getLiveAliases([
        [createPending('p1', 10, first), createPending('p2', 10, second)],
        [createPosted('t2', 11, second), createPosted('t1', 11, first)],
      ]),
    ).toEqual({ p1: 't1', p2: 't2' });
  });

  test('are not paired with fewer posted rows', () => {
    expect(getLiveAliases([[P1, P2], [T1]])).toEqual({ t1: 't1' });
  });

  test('are not paired with more posted rows', () => {
    expect(
      getLiveAliases([
        [P1, P2],
        [T1, T2, T3],
      ]),
    ).toEqual({ t1: 't1', t2: 't2', t3: 't3' });
  });

  test('are paired among more posted rows if each keeps its date', () => {
    expect(
      getLiveAliases([
        [P1, P2],
        [createPosted('t0', 10), T1, T2],
      ]),
    ).toEqual({ p1: 't0', p2: 't1', t2: 't2' });
  });
});

describe('a pending row that is withdrawn before it posts', () => {
  test('is restored by a successor with a tip', () => {
    expect(getLiveAliases([[P1], [], [TIPPED_T1]])).toEqual({ p1: 't1' });
  });

  test('is not restored by a row that fits a listed pending row too', () => {
    expect(getLiveAliases([[P1, P2], [P2], [P2, TIPPED_T1]])).toEqual({
      p2: 'p2',
      t1: 't1',
    });
  });

  test('is restored by its own amount while a similar row is pending', () => {
    const [p2, t2] = [P2, T2].map(row => ({ ...row, amount: -45_00 }));
    const [p3, t3] = [createPending('p3', 12), T3].map(row => ({
      ...row,
      amount: -50_00,
    }));
    expect(
      getLiveAliases([
        [P1],
        [p2],
        [T1, p2],
        [T1, p3],
        [T1, t2, p3],
        [T1, t2],
        [T1, t2, t3],
      ]),
    ).toEqual({ p1: 't1', p2: 't2', p3: 't3' });
  });

  test('does not lose its successor to the next purchase', () => {
    expect(getLiveAliases([[P1, P2], [P2], [T1]])).toEqual({ t1: 't1' });
  });

  test.each([
    ['with the withdrawal', [[P1], [T1, T2]]],
    ['after the withdrawal', [[P1], [], [T1, T2]]],
  ])('is not restored by a third successor if two came %s', (_name, syncs) => {
    expect(getLiveAliases([...syncs, [T1, T2, T3]])).toEqual({
      t1: 't1',
      t2: 't2',
      t3: 't3',
    });
  });
});

describe('a pending row that is withdrawn after it posts', () => {
  test.each([T1, TIPPED_T1])('replaces a successor of $amount', posted => {
    expect(getLiveAliases([[P1], [P1, posted], [posted]])).toEqual({
      p1: 't1',
    });
  });

  test('replaces its successor after an earlier purchase did', () => {
    const pending = createPending('p2', 12);
    const firstPurchase = [[P1], [P1, T1], [T1]];
    expect(
      getLiveAliases([
        ...firstPurchase,
        [T1, pending],
        [T1, pending, T3],
        [T1, T3],
      ]),
    ).toEqual({ p1: 't1', p2: 't3' });
  });

  test('replaces a successor with its amount while a similar row is pending', () => {
    const p2 = { ...P2, amount: -45_00 };
    expect(
      getLiveAliases([
        [P1, p2],
        [P1, p2, T1],
        [p2, T1],
      ]),
    ).toEqual({ p1: 't1', p2: 'p2' });
  });

  test('replaces a successor whose id changed in a reconnect', () => {
    const posted = { ...T1, alias: 'n2' };
    expect(
      getLiveAliases([
        [P1],
        [P1, T1],
        createReconnect([{ ...P1, alias: 'n1' }, posted]),
        [posted],
      ]),
    ).toEqual({ p1: 'n2' });
  });

  test.each([
    ['both rows are', ['p1', 't1']],
    ['neither row is', []],
  ])('leaves its successor if %s annotated', (_name, annotatedIds) => {
    expect(getLiveAliases([[P1], [P1, T1], [T1]], annotatedIds)).toEqual({
      t1: 't1',
    });
  });

  test('leaves a row that was stored before it', () => {
    expect(getLiveAliases([[T1], [T1, P2], [T1]])).toEqual({ t1: 't1' });
  });

  test('leaves a row that had a pending row of its own', () => {
    expect(getLiveAliases([[P1], [P1, P2], [P1, T2], [T2]], ['p1'])).toEqual({
      p2: 't2',
    });
  });

  test.each([
    ['before', [P2, T1, T2]],
    ['with', [P2, T1]],
  ])(
    'leaves two successors if the second came %s the withdrawal',
    (_name, rows) => {
      expect(getLiveAliases([[P2], rows, [T1, T2]])).toEqual({
        t1: 't1',
        t2: 't2',
      });
    },
  );

  test('leaves a successor that fitted two pending rows', () => {
    expect(getLiveAliases([[P1, P2], [P1, P2, T1], [P2, T1], [T1]])).toEqual({
      t1: 't1',
    });
  });

  test('prefers a new row with its amount to a stored row with another', () => {
    expect(getLiveAliases([[P1], [P1, TIPPED_T1], [TIPPED_T1, T2]])).toEqual({
      p1: 't2',
      t1: 't1',
    });
  });
});

describe('a new connection', () => {
  const BOOKS = { description: 'BOOKS', amount: -12_00 };
  const OLD_BOOKS = { ...createPosted('1', 10, BOOKS), date: '2018-09-01' };
  const STORED_ROWS = [OLD_BOOKS, createPosted('2', 10)];

  test('matches by content before a reused id', () => {
    expect(
      getLiveAliases([STORED_ROWS, createReconnect([createPosted('1', 10)])]),
    ).toEqual({ 1: RETIRED_ALIAS, 2: '1' });
  });

  test('ignores a pointer to a reused id', () => {
    const row = createPosted('3', 10, { replacedAlias: '1' });
    expect(getLiveAliases([STORED_ROWS, createReconnect([row])])).toEqual({
      1: RETIRED_ALIAS,
      2: '3',
    });
  });

  test.each([
    ['removedAliases', '1'],
    ['malformedAliases', '2'],
  ])('ignores a reused id in %s', (field, alias) => {
    const reconnect = createReconnect([createPosted('3', 10)], {
      [field]: new Set([alias]),
    });
    expect(getLiveAliases([STORED_ROWS, reconnect])).toEqual({
      1: RETIRED_ALIAS,
      2: '3',
    });
  });

  describe('whose history starts after a stored row', () => {
    const reconnectWith = row =>
      getLiveAliases([
        [T1],
        createReconnect([row], {
          completeRange: { ...MARCH, startDate: T2.date },
        }),
      ]);

    test('follows that row to a later date', () => {
      expect(reconnectWith({ ...T1, date: T2.date })).toEqual({ t1: 't1' });
    });

    test('does not take a hold with its date and amount for that row', () => {
      expect(
        reconnectWith(createPending('hold', 11, { description: 'HOTEL' })),
      ).toEqual({
        t1: RETIRED_ALIAS,
        hold: 'hold',
      });
    });
  });

  test('does not trust a reused id for an equal amount alone', () => {
    const withdrawal = createPosted('p1', 15, { description: 'ATM' });
    expect(getLiveAliases([[P1], createReconnect([T1, withdrawal])])).toEqual({
      p1: 't1',
      'p1@1': 'p1',
    });
  });

  test('matches reworded rows of one merchant before their swapped ids', () => {
    const second = { ...T2, amount: -90_00 };
    const description = 'CAFE #12';
    expect(
      getLiveAliases([
        [T1, second],
        createReconnect([
          { ...T1, description, alias: 't2' },
          { ...second, description, alias: 't1' },
        ]),
      ]),
    ).toEqual({ t1: 't2', t2: 't1' });
  });

  test('does not match unlike rows by id', () => {
    expect(
      getLiveAliases([[T1], createReconnect([{ ...T1, ...BOOKS }])]),
    ).toEqual({ 't1@1': 't1' });
  });

  test('does not restore a tombstone whose id is reused later', () => {
    expect(
      getLiveAliases([[T1], [], createReconnect([]), [{ ...T1, ...BOOKS }]]),
    ).toEqual({ 't1@3': 't1' });
  });

  test('follows an edit under an unchanged id', () => {
    expect(getLiveAliases([[T1], createReconnect([TIPPED_T1])])).toEqual({
      t1: 't1',
    });
  });

  test('follows a pointer to an unchanged id', () => {
    const row = { ...T1, amount: -99_00, replacedAlias: 'p1' };
    expect(getLiveAliases([[P1], createReconnect([row, T2])])).toEqual({
      p1: 't1',
      t2: 't2',
    });
  });

  test('keeps identical rows under their unchanged ids', () => {
    const twin = { ...T1, alias: 't2' };
    expect(getLiveAliases([[T1, twin], createReconnect([twin, T1])])).toEqual({
      t1: 't1',
      t2: 't2',
    });
  });
});
