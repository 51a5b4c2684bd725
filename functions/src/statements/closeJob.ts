import {
  FieldPath,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import type { Account } from '../../../domain/accounts';
import { getCollections } from '../collections';
import type { ServerContext } from '../context';
import { processDocuments } from '../processDocuments';
import { closeMonths, getLatestClosableMonth } from './closeMonths';
import type { StatementRun } from './records';

export const ACCOUNTS_PER_PAGE = 50;
const MAX_PAGE_COUNT = 100;
/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_FILTER_SIZE = 30;

function createRun(month: string): StatementRun {
  return {
    id: month,
    lastAccountId: null,
    failedAccountIds: [],
    isComplete: false,
  };
}

/** Returns the ids of the accounts that failed. */
async function closeAccounts(
  firestore: Firestore,
  documents: QueryDocumentSnapshot<Account>[],
  now: number,
): Promise<string[]> {
  const unclosedIds = new Set(documents.map(document => document.id));
  await processDocuments(documents, async document => {
    await closeMonths(firestore, document.data(), now);
    unclosedIds.delete(document.id);
  });
  return [...unclosedIds];
}

/** Returns `run` advanced by one page of accounts. */
async function closeNextPage(
  firestore: Firestore,
  run: StatementRun,
  now: number,
): Promise<StatementRun> {
  const query = getCollections(firestore)
    .accounts.where('source', '==', 'own')
    .orderBy(FieldPath.documentId())
    .limit(ACCOUNTS_PER_PAGE);
  const pageQuery = run.lastAccountId
    ? query.startAfter(run.lastAccountId)
    : query;
  const { docs } = await pageQuery.get();
  const failedIds = await closeAccounts(firestore, docs, now);
  return {
    id: run.id,
    lastAccountId: docs.at(-1)?.id ?? run.lastAccountId,
    failedAccountIds: [...run.failedAccountIds, ...failedIds],
    isComplete: docs.length < ACCOUNTS_PER_PAGE,
  };
}

/** Returns `run` without the `accountIds` that succeed. The others move to the end. */
async function retryAccounts(
  firestore: Firestore,
  run: StatementRun,
  accountIds: string[],
  now: number,
): Promise<StatementRun> {
  const { docs } = await getCollections(firestore)
    .accounts.where(FieldPath.documentId(), 'in', accountIds)
    .get();
  const failedIds = await closeAccounts(firestore, docs, now);
  const otherIds = difference(run.failedAccountIds, accountIds);
  return { ...run, failedAccountIds: [...otherIds, ...failedIds] };
}

/**
 * Visits every own account once a month, resuming from the saved cursor. Later
 * calls retry only the failed accounts; with none, a call costs one read.
 */
export async function closeStatements({
  firestore,
  clock,
}: ServerContext): Promise<void> {
  const now = await clock.getEpochMs();
  const month = getLatestClosableMonth(now);
  const reference = getCollections(firestore).statementRuns.doc(month);
  let run = (await reference.get()).data() ?? createRun(month);
  if (run.isComplete) {
    for (const accountIds of chunk(run.failedAccountIds, MAX_IN_FILTER_SIZE)) {
      run = await retryAccounts(firestore, run, accountIds, now);
      await reference.set(run);
    }
    return;
  }
  for (
    let pageCount = 0;
    pageCount < MAX_PAGE_COUNT && !run.isComplete;
    pageCount++
  ) {
    run = await closeNextPage(firestore, run, now);
    await reference.set(run);
  }
}
