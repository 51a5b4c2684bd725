import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { addDays } from '../../../domain/calendar';
import { LEASE_DURATION_MS } from '../../../functions/src/aggregation/syncLease';
import { expectDigestsToEqualTransactions } from '../../support/digestAssertions';
import { createHistoryFixture, TRANSACTION_FORMS } from './historyFixture';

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

/** Returns the provider row that `change` affected, if it affected one. */
async function applyChange({ callControl }, { type, targetIndex, row }) {
  const isPosting = type === 'post' || type === 'postWithoutPointer';
  const targets = (await callControl('getTransactions')).filter(
    ({ isPending }) => isPending || !isPosting,
  );
  const target = targets[targetIndex % targets.length];
  if (type === 'add' || !target) {
    await callControl('addTransaction', { transaction: row });
    return null;
  }
  const { id } = target;
  if (isPosting) {
    const changes = { amount: row.amount, date: addDays(target.date, 1) };
    await callControl('postTransaction', {
      id,
      changes,
      hasPointer: type === 'post',
    });
  } else if (type === 'edit') {
    await callControl('editTransaction', { id, changes: row });
  } else {
    await callControl('removeTransaction', { id });
  }
  return target;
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

function formatContent({ date, description, amount }) {
  return `${date} ${description} ${amount}`;
}

async function expectRowsToEqualProvider(fixture) {
  const expectedRows = (await fixture.callControl('getTransactions')).map(
    row => `${formatContent(row)} ${row.isPending ? 'pending' : 'posted'}`,
  );
  const actualRows = (await fixture.readRows())
    .filter(row => row.status !== 'removed')
    .map(row => `${formatContent(row)} ${row.status}`);
  expect(sortBy(actualRows)).toEqual(sortBy(expectedRows));
}

/** Each note holds the initial content of its row. */
async function expectNotesToSurvive(fixture, notes, changedContents) {
  const rows = (await fixture.readAnnotatedRows()).filter(row => row.note);
  expect(sortBy(rows.map(row => row.note))).toEqual(sortBy(notes));
  for (const row of rows.filter(({ note }) => !changedContents.has(note))) {
    expect(row.status).not.toBe('removed');
    expect(formatContent(row)).toBe(row.note);
  }
}

async function checkHistory(fixture, rounds) {
  const initialRows = await fixture.readRows();
  await Promise.all(
    initialRows.map(row =>
      fixture.annotateRow(row, { note: formatContent(row) }),
    ),
  );
  const changedContents = new Set();
  for (const round of rounds) {
    for (const change of round.changes) {
      const target = await applyChange(fixture, change);
      if (target) {
        changedContents.add(formatContent(target));
      }
    }
    await runSync(fixture, round);
  }
  await fixture.refreshLinks();

  await expectRowsToEqualProvider(fixture);
  await expectNotesToSurvive(
    fixture,
    initialRows.map(formatContent),
    changedContents,
  );
  await expectDigestsToEqualTransactions(fixture.userId);
}

test.each(TRANSACTION_FORMS)(
  "random histories in %s form converge on the provider's rows",
  async form => {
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
          await checkHistory(fixture, rounds).finally(
            fixture.deleteJobDocuments,
          );
        },
      ),
      { seed: 20_191_231, numRuns: 15 },
    );
  },
);
