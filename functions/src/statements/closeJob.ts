import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { getCollections } from '../collections';
import type { ServerContext } from '../context';
import { processDocuments } from '../processDocuments';
import { closeMonths, getLatestClosableMonth } from './closeMonths';
import type { StatementRun } from './records';

export const ACCOUNTS_PER_PAGE = 50;
const MAX_PAGE_COUNT = 100;

function createRun(month: string): StatementRun {
  return {
    id: month,
    lastAccountId: null,
    hasFailures: false,
    isComplete: false,
  };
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

  let successCount = 0;
  await processDocuments(docs, async document => {
    await closeMonths(firestore, document.data(), now);
    successCount++;
  });
  return {
    id: run.id,
    lastAccountId: docs.at(-1)?.id ?? run.lastAccountId,
    hasFailures: run.hasFailures || successCount < docs.length,
    isComplete: docs.length < ACCOUNTS_PER_PAGE,
  };
}

/**
 * Visits every own account once a month, resuming from the saved cursor. Once
 * all accounts have succeeded, a call costs one document read.
 */
export async function closeStatements({
  firestore,
  clock,
}: ServerContext): Promise<void> {
  const now = await clock.getEpochMs();
  const month = getLatestClosableMonth(now);
  const reference = getCollections(firestore).statementRuns.doc(month);
  let run = (await reference.get()).data();
  if (!run || (run.isComplete && run.hasFailures)) {
    run = createRun(month);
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
