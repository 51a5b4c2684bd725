import fc from 'fast-check';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import { addDays } from '../../../domain/calendar';
import { LEASE_DURATION_MS } from '../../../functions/src/aggregation/syncLease';
import { expectDigestsToEqualTransactions } from '../../support/digestAssertions';
import { createHistoryFixture, TRANSACTION_FORMS } from './historyFixture';
import { createLineageTracker, formatContent } from './lineageTracker';

jest.mock('firebase-functions/logger');

// Few distinct values cause identical rows. Dates in two years cause updates
// of two batches, which a crash can separate.
const rowArbitrary = fc.record({
  date: fc.constantFrom(
    '2019-11-30',
    '2019-12-30',
    '2019-12-31',
    '2020-01-01',
    '2020-01-02',
  ),
  description: fc.constantFrom('CAFE', 'METRO', 'BOOKS'),
  amount: fc.constantFrom(-2_90, -40_00, -48_00, 15_00),
  isPending: fc.boolean(),
});

const changeArbitrary = fc.record({
  type: fc.constantFrom('add', 'post', 'postWithoutPointer', 'edit', 'remove'),
  targetIndex: fc.nat(),
  row: rowArbitrary,
});

const roundArbitrary = fc.record({
  changes: fc.array(changeArbitrary, { maxLength: 5 }),
  syncType: fc.constantFrom('refresh', 'reconnect', 'failedPage', 'crash'),
  failureIndex: fc.nat(1),
});

/** Returns the affected provider row as it was `before` and is `after`. */
async function applyChange({ callControl }, { type, targetIndex, row }) {
  const findRow = async id =>
    (await callControl('getTransactions')).find(other => other.id === id) ??
    null;
  const isPosting = type === 'post' || type === 'postWithoutPointer';
  const targets = (await callControl('getTransactions')).filter(
    ({ isPending }) => isPending || !isPosting,
  );
  const target = targets[targetIndex % targets.length];
  if (type === 'add' || !target) {
    const id = await callControl('addTransaction', { transaction: row });
    return { before: null, after: await findRow(id) };
  }
  let { id } = target;
  if (isPosting) {
    const changes = { amount: row.amount, date: addDays(target.date, 1) };
    id = await callControl('postTransaction', {
      id,
      changes,
      hasPointer: type === 'post',
    });
  } else if (type === 'edit') {
    await callControl('editTransaction', { id, changes: row });
  } else {
    await callControl('removeTransaction', { id });
  }
  return { before: target, after: await findRow(id) };
}

async function runSync(fixture, { syncType, failureIndex }) {
  switch (syncType) {
    case 'refresh':
      return fixture.refreshLinks();
    case 'reconnect':
      return fixture.reconnectWithNewIds();
    case 'failedPage':
      return fixture.refreshWithFailedPage(failureIndex);
    case 'crash':
      // The first two commits are the lease and the first batch.
      await fixture.refreshWithCrash(2 + failureIndex);
      fixture.advanceTime(LEASE_DURATION_MS);
      return expectDigestsToEqualTransactions(fixture.userId);
  }
}

function formatProviderRow(row) {
  return `${formatContent(row)} ${row.isPending ? 'pending' : 'posted'}`;
}

function formatStoredRow(row) {
  return `${formatContent(row)} ${row.status}`;
}

function expectRowsToEqualProvider(rows, providerRows) {
  const liveRows = rows.filter(row => row.status !== 'removed');
  expect(sortBy(liveRows.map(formatStoredRow))).toEqual(
    sortBy(providerRows.map(formatProviderRow)),
  );
}

/** Each note holds the initial content of its row. */
function expectNotesToSurvive(annotatedRows, notes, changedContents) {
  expect(sortBy(annotatedRows.map(row => row.note))).toEqual(sortBy(notes));
  for (const row of annotatedRows.filter(
    ({ note }) => !changedContents.has(note),
  )) {
    expect(row.status).not.toBe('removed');
    expect(formatContent(row)).toBe(row.note);
  }
}

function expectNotesOnSuccessors(annotatedRows, trackedRows) {
  const rowCounts = countBy(
    annotatedRows,
    row => `${row.note} on ${formatStoredRow(row)}`,
  );
  const expectedRowCounts = countBy(
    trackedRows,
    row => `${row.note} on ${formatProviderRow(row)}`,
  );
  const missingNotes = Object.keys(expectedRowCounts).filter(
    key => (rowCounts[key] ?? 0) < expectedRowCounts[key],
  );
  expect(missingNotes).toEqual([]);
}

/** Returns the types of change through which it followed a note. */
async function checkHistory(fixture, rounds) {
  const readProviderRows = () => fixture.callControl('getTransactions');
  const initialRows = await fixture.readRows();
  await Promise.all(
    initialRows.map(row =>
      fixture.annotateRow(row, { note: formatContent(row) }),
    ),
  );
  const tracker = createLineageTracker(await readProviderRows());
  const changedContents = new Set();
  for (const round of rounds) {
    for (const change of round.changes) {
      const { before, after } = await applyChange(fixture, change);
      tracker.recordChange(change.type, { before, after });
      if (before) {
        changedContents.add(formatContent(before));
      }
    }
    await runSync(fixture, round);
    if (round.syncType === 'reconnect') {
      tracker.recordNewIds(await readProviderRows());
    }
    if (['refresh', 'reconnect'].includes(round.syncType)) {
      tracker.recordCompleteSync();
    }
  }
  await fixture.refreshLinks();

  const providerRows = await readProviderRows();
  const trackedRows = tracker.listTrackedRows(providerRows);
  const rows = await fixture.readAnnotatedRows();
  const annotatedRows = rows.filter(row => row.note);
  expectRowsToEqualProvider(rows, providerRows);
  expectNotesToSurvive(
    annotatedRows,
    initialRows.map(formatContent),
    changedContents,
  );
  expectNotesOnSuccessors(annotatedRows, trackedRows);
  await expectDigestsToEqualTransactions(fixture.userId);
  return trackedRows.flatMap(row => row.changeTypes);
}

test.each(TRANSACTION_FORMS)(
  "random histories in %s form converge on the provider's rows",
  async form => {
    const followedChangeTypes = [];
    await fc.assert(
      fc.asyncProperty(
        fc.array(rowArbitrary, { minLength: 5, maxLength: 12 }),
        fc.array(roundArbitrary, { minLength: 2, maxLength: 5 }),
        async (rows, rounds) => {
          const transactions = rows.map((row, index) => ({
            ...row,
            id: `row-${index}`,
          }));
          const fixture = await createHistoryFixture(form, transactions, 2);
          const changeTypes = await checkHistory(fixture, rounds).finally(
            fixture.deleteJobDocuments,
          );
          followedChangeTypes.push(...changeTypes);
        },
      ),
      { seed: 20_191_231, numRuns: 15 },
    );
    // Fails if the seed stops producing a note that has to move.
    expect(new Set(followedChangeTypes)).toEqual(new Set(['edit', 'post']));
  },
);
