import * as logger from 'firebase-functions/logger';
import filter from 'lodash/filter';
import times from 'lodash/times';
import { MINUTE_MS } from '../../../domain/time';
import { ProviderError } from '../../../functions/src/aggregation/provider';
import { LEASE_DURATION_MS } from '../../../functions/src/aggregation/syncLease';
import { SYNC_INTERVAL_MS } from '../../../functions/src/aggregation/syncSchedule';
import { collections } from '../../support/collections';
import { expectDigestsToEqualTransactions } from '../../support/digestAssertions';
import { LAKESHORE, selectAsNew } from './fixture';
import { createHistoryFixture, TRANSACTION_FORMS } from './historyFixture';

jest.mock('firebase-functions/logger');

const CAFE = {
  id: 'p1',
  date: '2019-12-28',
  description: 'CAFE',
  amount: -40_00,
};
const PENDING_CAFE = { ...CAFE, isPending: true };
const METRO = {
  id: 'm1',
  date: '2019-12-20',
  description: 'METRO',
  amount: -2_90,
};
const BOOKS = {
  id: 'b1',
  date: '2019-11-20',
  description: 'BOOKS',
  amount: -12_00,
};

let fixture;
afterEach(() => fixture.deleteJobDocuments());

async function readDescriptions() {
  return (await fixture.readRows())
    .filter(row => row.status !== 'removed')
    .map(row => row.description);
}

async function annotateNewestRow(content) {
  const [row] = await fixture.readRows();
  await fixture.annotateRow(row, content);
  return row;
}

async function readUpdateTimes(collection) {
  const { docs } = await collection.where('userId', '==', fixture.userId).get();
  return docs.map(document => document.updateTime);
}

function addTransaction(transaction, scope = {}) {
  return fixture.callControl('addTransaction', { transaction, ...scope });
}

async function refreshWithTransactions(transactions) {
  await fixture.callControl('replaceTransactions', { transactions });
  await fixture.refreshLinks();
}

async function addLakeshoreTransactions() {
  const scope = fixture.getScope(LAKESHORE);
  await addTransaction(METRO, { ...scope, accountName: 'Share Savings' });
  await addTransaction(BOOKS, { ...scope, accountName: 'Auto Loan' });
}

describe.each(TRANSACTION_FORMS)('in %s form', form => {
  async function linkHistory(transactions, pageSize) {
    fixture = await createHistoryFixture(form, transactions, pageSize);
  }

  test('linking stores the history', async () => {
    await linkHistory([BOOKS, PENDING_CAFE]);
    expect(await fixture.readRows()).toMatchObject([
      { date: CAFE.date, amount: -40_00, status: 'pending' },
      { date: BOOKS.date, amount: -12_00, status: 'posted' },
    ]);
    await expectDigestsToEqualTransactions(fixture.userId);
  });

  test('linking stores rows older than two years', async () => {
    await linkHistory([{ ...BOOKS, date: '2013-01-15' }]);
    expect(await readDescriptions()).toEqual(['BOOKS']);
  });

  test('an account that is added later gets its history', async () => {
    await linkHistory([]);
    await addLakeshoreTransactions();
    const { institutionId } = await fixture.connect(LAKESHORE);
    const [savings, loan] = selectAsNew(
      await fixture.listLinkable(institutionId),
    );
    await fixture.call('selectAccounts', {
      institutionId,
      selections: [savings],
    });
    expect(await readDescriptions()).toEqual(['METRO']);
    await fixture.call('selectAccounts', { institutionId, selections: [loan] });
    expect(await readDescriptions()).toEqual(['METRO', 'BOOKS']);
  });

  test('the schedule stores new rows', async () => {
    await linkHistory([]);
    await addTransaction(METRO);
    await fixture.runJobAfter(SYNC_INTERVAL_MS);
    expect(await readDescriptions()).toEqual(['METRO']);
  });

  test('a history that is not ready is retried without a failure', async () => {
    await linkHistory([]);
    await addTransaction(METRO);
    await fixture.callControl('setHistoryReady', { isReady: false });
    await fixture.refreshLinks();
    expect(await fixture.readDocuments('institutions')).toMatchObject([
      { syncFailure: null },
    ]);
    await fixture.callControl('setHistoryReady', { isReady: true });
    await fixture.runJobAfter(MINUTE_MS);
    expect(await readDescriptions()).toEqual(['METRO']);
  });

  test('a row that posts with a tip and no pointer keeps its note', async () => {
    await linkHistory([PENDING_CAFE]);
    await annotateNewestRow({ note: 'Lunch' });
    await fixture.callControl('postTransaction', {
      id: CAFE.id,
      changes: { amount: -48_00 },
      hasPointer: false,
    });
    await fixture.refreshLinks();
    expect(await fixture.readAnnotatedRows()).toMatchObject([
      { amount: -48_00, status: 'posted', note: 'Lunch' },
    ]);
  });

  test('a row replaced across pages keeps its annotation and a late edit', async () => {
    await linkHistory([PENDING_CAFE], 1);
    const content = { tags: ['work'], note: 'Lunch', photoIds: ['photo'] };
    const pendingRow = await annotateNewestRow(content);
    const changes = { description: 'LUNA LLC', amount: -99_00 };
    await fixture.callControl('postTransaction', { id: CAFE.id, changes });
    await fixture.refreshLinks();
    await fixture.annotateRow(pendingRow, { tags: ['work', 'late'] });
    expect(await fixture.readAnnotatedRows()).toMatchObject([
      { ...changes, ...content, tags: ['work', 'late'] },
    ]);
  });

  test('posting records the bank date', async () => {
    await linkHistory([PENDING_CAFE]);
    expect(await fixture.readDocuments('transactions')).toMatchObject([
      { postedOn: null },
    ]);
    await fixture.callControl('postTransaction', { id: CAFE.id });
    await fixture.refreshLinks();
    expect(await fixture.readDocuments('transactions')).toMatchObject([
      { postedOn: '2019-12-31' },
    ]);
  });

  test.each([{ description: 'CAFE LUNA' }, { date: '2019-11-05' }])(
    'the edit %j keeps the note',
    async changes => {
      await linkHistory([CAFE]);
      await annotateNewestRow({ note: 'Lunch' });
      await fixture.callControl('editTransaction', { id: CAFE.id, changes });
      await fixture.refreshLinks();
      expect(await fixture.readAnnotatedRows()).toMatchObject([
        { ...changes, note: 'Lunch' },
      ]);
    },
  );

  test('a removed row becomes a tombstone', async () => {
    await linkHistory([CAFE]);
    await fixture.callControl('removeTransaction', { id: CAFE.id });
    await fixture.refreshLinks();
    expect(await fixture.readRows()).toMatchObject([{ status: 'removed' }]);
  });

  test('a row that posts one sync after it disappeared keeps its note', async () => {
    await linkHistory([PENDING_CAFE]);
    await annotateNewestRow({ note: 'Lunch' });
    await fixture.callControl('removeTransaction', { id: CAFE.id });
    await fixture.refreshLinks();
    await addTransaction({ ...CAFE, date: '2020-01-01', amount: -48_00 });
    await fixture.refreshLinks();
    expect(await fixture.readAnnotatedRows()).toMatchObject([
      { status: 'posted', note: 'Lunch' },
    ]);
  });

  describe('a row that posts one sync before it disappears', () => {
    let postedRow;

    beforeEach(async () => {
      await linkHistory([PENDING_CAFE]);
      await annotateNewestRow({ note: 'Lunch' });
      await addTransaction({ ...CAFE, date: '2020-01-01' });
      await fixture.refreshLinks();
      [postedRow] = await fixture.readRows();
      await fixture.callControl('removeTransaction', { id: CAFE.id });
    });

    test('keeps its note', async () => {
      await fixture.refreshLinks();
      expect(await fixture.readAnnotatedRows()).toMatchObject([
        { date: '2020-01-01', status: 'posted', note: 'Lunch' },
        { status: 'removed' },
      ]);
    });

    test('loses no note to a late edit of the posted row', async () => {
      await fixture.refreshLinks();
      await fixture.annotateRow(postedRow, { note: 'Late' });
      await fixture.refreshLinks();
      expect(await fixture.readAnnotatedRows()).toMatchObject([
        { date: '2020-01-01', status: 'posted', note: 'Lunch' },
        { date: '2020-01-01', status: 'removed', note: 'Late' },
      ]);
    });

    test('leaves an annotated posted row as it is', async () => {
      await fixture.annotateRow(postedRow, { tags: ['work'] });
      await fixture.refreshLinks();
      expect(await fixture.readAnnotatedRows()).toMatchObject([
        { status: 'posted', tags: ['work'] },
        { status: 'removed', note: 'Lunch' },
      ]);
    });
  });

  describe('a reconnect that reuses ids for a shorter history', () => {
    const OLD_BOOKS = { ...BOOKS, id: '1', date: '2018-09-01' };

    async function reconnectWithCafeId(id) {
      await linkHistory([OLD_BOOKS, { ...CAFE, id: '2' }]);
      const storedRows = await fixture.readRows();
      await fixture.callControl('restartHistory', {
        startDate: '2019-12-01',
        transactions: [{ ...CAFE, id }],
      });
      await fixture.reconnect(fixture.institutionId);
      return storedRows;
    }

    test('changes no row', async () => {
      const storedRows = await reconnectWithCafeId(OLD_BOOKS.id);
      expect(await fixture.readRows()).toEqual(storedRows);
    });

    test('lets a later row take the id of a row before that history', async () => {
      const [cafeRow, booksRow] = await reconnectWithCafeId('0');
      await refreshWithTransactions([
        { ...CAFE, id: '0' },
        { ...METRO, id: OLD_BOOKS.id },
      ]);
      expect(await fixture.readRows()).toMatchObject([
        cafeRow,
        { description: 'METRO' },
        booksRow,
      ]);
    });

    test('does not duplicate an older row that the provider imports later', async () => {
      const storedRows = await reconnectWithCafeId('0');
      await addTransaction(OLD_BOOKS);
      await fixture.refreshLinks();
      expect(await fixture.readRows()).toEqual(storedRows);
    });
  });

  test('a withdrawn posted row is not restored by a later purchase', async () => {
    await linkHistory([METRO]);
    await annotateNewestRow({ note: 'Airport' });
    await fixture.callControl('removeTransaction', { id: METRO.id });
    await fixture.refreshLinks();
    await addTransaction({ ...METRO, date: '2019-12-25' });
    await fixture.refreshLinks();
    expect(await fixture.readAnnotatedRows()).toMatchObject([
      { date: '2019-12-25', status: 'posted' },
      { date: METRO.date, status: 'removed', note: 'Airport' },
    ]);
  });

  test('a note does not move to another merchant with the same date and amount', async () => {
    await linkHistory([CAFE]);
    await annotateNewestRow({ note: 'Lunch' });
    await fixture.callControl('removeTransaction', { id: CAFE.id });
    await addTransaction({ ...CAFE, description: 'NETFLIX' });
    await fixture.refreshLinks();
    expect(await fixture.readAnnotatedRows()).toMatchObject([
      { description: 'NETFLIX', status: 'posted' },
      { description: 'CAFE', status: 'removed', note: 'Lunch' },
    ]);
  });

  test('a reconnect with a new id and description keeps the note', async () => {
    await linkHistory([CAFE]);
    await annotateNewestRow({ note: 'Lunch' });
    const changes = { description: 'Coffee' };
    await fixture.callControl('editTransaction', { id: CAFE.id, changes });
    await fixture.reconnectWithNewIds();
    expect(await fixture.readAnnotatedRows()).toMatchObject([
      { ...changes, note: 'Lunch' },
    ]);
  });

  test('a reconnect with new ids keeps the account, rows and tag', async () => {
    await linkHistory([CAFE, METRO, { ...BOOKS, date: '2018-09-01' }]);
    await annotateNewestRow({ tags: ['work'] });
    const expectedRows = await fixture.readAnnotatedRows();
    await fixture.reconnectWithNewIds();
    expect(expectedRows).toHaveLength(3);
    expect(await fixture.readAnnotatedRows()).toEqual(expectedRows);
    expect(await fixture.readDocuments('accounts')).toMatchObject([
      { id: expectedRows[0].accountId },
    ]);
  });

  test('a reconnect stores new rows', async () => {
    await linkHistory([]);
    await addTransaction(METRO);
    await fixture.reconnectWithNewIds();
    expect(await readDescriptions()).toEqual(['METRO']);
  });

  test('two identical rows stay two through syncs and a reconnect', async () => {
    await linkHistory([METRO, { ...METRO, id: 'm2' }]);
    const expectedRows = await fixture.readRows();
    expect(expectedRows).toHaveLength(2);
    for (const runSync of [
      fixture.refreshLinks,
      fixture.reconnectWithNewIds,
      fixture.refreshLinks,
    ]) {
      await runSync();
      expect(await fixture.readRows()).toEqual(expectedRows);
    }
  });

  test.each(['transactions', 'digests'])(
    'an unchanged sync rewrites no %s',
    async name => {
      const transactions = [PENDING_CAFE, METRO, BOOKS];
      await linkHistory(transactions);
      const expectedTimes = await readUpdateTimes(collections[name]);
      await fixture.callControl('replaceTransactions', { transactions });
      await fixture.refreshLinks();
      await fixture.reconnectWithNewIds();
      expect(await readUpdateTimes(collections[name])).toEqual(expectedTimes);
    },
  );

  test('the pages before a failed page are not stored', async () => {
    await linkHistory([], 1);
    const id = await addTransaction(CAFE);
    await addTransaction(METRO);
    await fixture.refreshWithFailedPage(1);
    await fixture.callControl('removeTransaction', { id });
    await fixture.refreshLinks();
    expect(await fixture.readRows()).toMatchObject([{ description: 'METRO' }]);
  });

  test('223 rows on one date are stored once each, in a stable order', async () => {
    const descriptions = times(223, index => `Row ${index}`);
    await linkHistory(
      descriptions.map(description => ({
        ...METRO,
        id: description,
        description,
      })),
      50,
    );
    await fixture.reconnectWithNewIds();
    expect(await readDescriptions()).toEqual(descriptions.toReversed());
  });

  test('a malformed row keeps its stored version and stops no other row', async () => {
    await linkHistory([CAFE]);
    await fixture.callControl('editTransaction', {
      id: CAFE.id,
      changes: { amount: 0.5 },
    });
    await addTransaction(METRO);
    await fixture.refreshLinks();
    expect(await fixture.readRows()).toMatchObject([
      { amount: CAFE.amount, status: 'posted' },
      { amount: METRO.amount },
    ]);
  });

  test('a failing account stops no other account', async () => {
    await linkHistory([]);
    await addLakeshoreTransactions();
    jest
      .spyOn(fixture.provider, 'listTransactions')
      .mockRejectedValueOnce(new ProviderError('outage'));
    await fixture.linkInstitution(LAKESHORE);
    expect(await readDescriptions()).toEqual(['BOOKS']);
    expect(await fixture.readDocuments('institutions')).toMatchObject([
      { syncFailure: 'outage' },
      { syncFailure: null },
    ]);
  });

  test('the job finishes a sync that crashed between two batches', async () => {
    await linkHistory([]);
    await addTransaction({ ...CAFE, date: '2020-01-01' });
    await addTransaction(METRO);
    await fixture.refreshWithCrash(2);
    expect(await readDescriptions()).toEqual(['CAFE']);
    await fixture.runJobAfter(LEASE_DURATION_MS);
    expect(await readDescriptions()).toEqual(['CAFE', 'METRO']);
  });

  test('a note follows an early successor that arrived in a crashed sync', async () => {
    await linkHistory([PENDING_CAFE]);
    await annotateNewestRow({ note: 'Lunch' });
    await addTransaction({ ...CAFE, date: '2020-01-01' });
    await fixture.refreshWithCrash(2);
    expect(await fixture.readRows()).toHaveLength(1);
    await fixture.runJobAfter(LEASE_DURATION_MS);
    await fixture.callControl('removeTransaction', { id: CAFE.id });
    await fixture.refreshLinks();
    expect(await fixture.readAnnotatedRows()).toMatchObject([
      { status: 'posted', note: 'Lunch' },
      { status: 'removed' },
    ]);
  });

  test('rows that arrive after a removal are not stored', async () => {
    await linkHistory([]);
    await addTransaction(METRO);
    const { provider, institutionId } = fixture;
    const listTransactions = provider.listTransactions.bind(provider);
    jest
      .spyOn(provider, 'listTransactions')
      .mockImplementationOnce(request =>
        listTransactions(request).finally(() =>
          fixture.call('removeInstitution', { institutionId }),
        ),
      );
    await fixture.refreshLinks();
    expect(await fixture.readDocuments('transactions')).toEqual([]);
  });
});

describe('a window with no historyStartDate', () => {
  beforeEach(async () => {
    fixture = await createHistoryFixture('window', [METRO, PENDING_CAFE]);
    const { provider } = fixture;
    const listTransactions = provider.listTransactions.bind(provider);
    jest
      .spyOn(provider, 'listTransactions')
      .mockImplementation(async request => ({
        ...(await listTransactions(request)),
        historyStartDate: null,
      }));
  });

  test('keeps its ids through a reconnect that first lists nothing', async () => {
    await refreshWithTransactions([CAFE]);
    await fixture.callControl('replaceTransactions', { transactions: [] });
    await fixture.reconnect(fixture.institutionId);
    await refreshWithTransactions([{ ...CAFE, amount: -48_00 }]);
    expect(
      filter(await fixture.readRows(), { description: CAFE.description }),
    ).toMatchObject([{ amount: -48_00 }]);
  });

  test('replaces a pending row dated before its earliest row', async () => {
    await refreshWithTransactions([
      { ...CAFE, id: 't1', date: '2020-01-01', amount: -48_00 },
    ]);
    expect(await fixture.readRows()).toMatchObject([
      { description: 'CAFE', amount: -48_00, status: 'posted' },
      { description: 'METRO', status: 'posted' },
    ]);
  });

  test('removes only pending rows when it is empty', async () => {
    await refreshWithTransactions([]);
    expect(await fixture.readRows()).toMatchObject([
      { description: 'CAFE', status: 'removed' },
      { description: 'METRO', status: 'posted' },
    ]);
  });
});

describe('a failure in our own code', () => {
  let accountId;
  beforeEach(async () => {
    fixture = await createHistoryFixture('window', [CAFE]);
    const [digest] = await fixture.readDocuments('digests');
    accountId = digest.accountId;
    // JSON.parse quotes its input in the error message.
    await collections.digests.doc(digest.id).update({ rows: CAFE.description });
    logger.error.mockClear();
    await fixture.refreshLinks();
  });

  test('is logged with the account id and the stack', () => {
    expect(logger.error.mock.calls).toMatchObject([
      [
        expect.stringContaining(`Sync of accountId "${accountId}" failed`),
        {
          errorName: 'SyntaxError',
          stack: expect.stringContaining('readAffectedRows'),
        },
      ],
    ]);
  });

  test('is logged without transaction data', () => {
    expect(JSON.stringify(logger.error.mock.calls)).not.toContain(
      CAFE.description,
    );
  });
});

test('an expired cursor restarts from the whole history', async () => {
  fixture = await createHistoryFixture('cursor', [CAFE]);
  const spy = jest
    .spyOn(fixture.provider, 'listTransactions')
    .mockResolvedValueOnce({ type: 'cursorExpired' });
  await fixture.refreshLinks();
  await fixture.runJobAfter(MINUTE_MS);
  expect(spy.mock.calls.map(([{ cursor }]) => cursor)).toEqual([
    expect.any(String),
    null,
  ]);
  expect(await readDescriptions()).toEqual(['CAFE']);
});

test.each([
  'transactions',
  'digests',
  'digestAliases',
  'annotations',
  'photos',
])('removing an institution deletes its %s', async name => {
  fixture = await createHistoryFixture('cursor', [CAFE]);
  const { userId, institutionId } = fixture;
  const { accountId } = await annotateNewestRow({ note: 'Lunch' });
  await collections.photos.add({ userId, accountId });
  expect(await fixture.readDocuments(name)).toHaveLength(1);
  await fixture.call('removeInstitution', { institutionId });
  expect(await fixture.readDocuments(name)).toEqual([]);
});
