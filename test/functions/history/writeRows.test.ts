import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { decodeDigestRows } from '../../../domain/history/digest';
import { MAX_PART_ROW_COUNT } from '../../../functions/src/history/digestParts';
import { writeRows } from '../../../functions/src/history/writeRows';
import { collections } from '../../support/collections';
import { expectDigestsToEqualTransactions } from '../../support/digestAssertions';
import { readDigestRows } from '../../support/digests';

const { firestore } = collections.digests;

let userId, accountId;
beforeEach(() => {
  userId = randomUUID();
  accountId = randomUUID();
});
afterEach(() => expectDigestsToEqualTransactions(userId));

function commitWrites(writes) {
  return firestore.runTransaction(transaction =>
    writeRows(firestore, transaction, writes, Date.now()),
  );
}

async function insertRows(dates) {
  const rows = dates.map(date => ({
    id: randomUUID(),
    accountId,
    date,
    description: 'METRO',
    amount: -2_90,
    status: 'posted',
    kind: 'other',
    alias: null,
  }));
  await commitWrites(rows.map(row => ({ userId, row, previous: null })));
  return rows;
}

function insertFullPart() {
  return insertRows(times(MAX_PART_ROW_COUNT, () => '2026-03-10'));
}

async function readParts() {
  return (await collections.digests.where('userId', '==', userId).get()).docs;
}

test('orders rows newest first, and later arrivals first within a date', async () => {
  const [first, oldest, second] = await insertRows([
    '2026-03-10',
    '2026-03-09',
    '2026-03-10',
  ]);
  const [third] = await insertRows(['2026-03-10']);
  expect((await readDigestRows(userId)).map(row => row.id)).toEqual([
    third.id,
    second.id,
    first.id,
    oldest.id,
  ]);
});

test('leaves a full part unwritten when a newer row arrives', async () => {
  await insertFullPart();
  const [{ updateTime }] = await readParts();
  await insertRows(['2026-03-11']);
  const parts = await readParts();
  expect(parts).toHaveLength(2);
  expect(parts[0].updateTime).toEqual(updateTime);
});

test('moves the newest row to the next part when an older row arrives', async () => {
  const rows = await insertFullPart();
  await insertRows(['2026-03-01']);
  const [, secondPart] = await readParts();
  expect(decodeDigestRows(secondPart.data())).toMatchObject([
    { id: rows.at(-1).id },
  ]);
});

test('advances updatedAt of a part that gains a row', async () => {
  await insertRows(['2026-03-10']);
  const [before] = await readParts();
  await insertRows(['2026-03-11']);
  const [after] = await readParts();
  expect(after.get('updatedAt')).toBeGreaterThan(before.get('updatedAt'));
});

describe('a part whose last row moves to another month', () => {
  let initialPart;

  beforeEach(async () => {
    const [previous] = await insertRows(['2026-03-31']);
    [initialPart] = await readParts();
    await commitWrites([
      { userId, previous, row: { ...previous, date: '2026-04-01' } },
    ]);
  });

  test('stays, with no rows', async () => {
    const [part] = await readParts();
    expect(part.data()).toMatchObject({ month: '2026-03', rows: '[]' });
  });

  test('gets a later updatedAt', async () => {
    const [part] = await readParts();
    expect(part.get('updatedAt')).toBeGreaterThan(initialPart.get('updatedAt'));
  });

  test('accepts a new row', async () => {
    const [{ id }] = await insertRows(['2026-03-10']);
    const [part] = await readParts();
    expect(decodeDigestRows(part.data())).toMatchObject([{ id }]);
  });
});
