import type { Account } from '../../../../domain/accounts';
import { addDays, type CalendarDate } from '../../../../domain/calendar';
import { getBankDate } from '../../clock';
import type { ServerContext } from '../../context';
import { type RowWrite, writeRows } from '../../history/writeRows';
import { requireProvider } from '../providerClient';
import type { TransactionPageRequest } from '../providerTransactions';
import type { SyncCheckpoint } from '../records';
import type { SyncLease } from '../syncLease';
import { createBatches } from './batches';
import { fetchPages } from './fetchPages';
import { readAffectedRows } from './readAffectedRows';
import { readAnnotatedIds } from './readAnnotatedIds';
import { reconcileRows } from './reconcile';
import { mergePages } from './update';

// Longer than providers keep, so that a first sync gets all that they have.
const INITIAL_WINDOW_DAYS = 10 * 365;
// Institutions post, correct and backdate rows for weeks.
const WINDOW_OVERLAP_DAYS = 60;
// Institutions date weekend and foreign rows ahead of the bank's date.
const WINDOW_LOOKAHEAD_DAYS = 7;

export interface SyncTarget {
  account: Account;
  providerAccountId: string;
}

/** Returns null for the first sync of `account` through a connection. */
function findCheckpoint(
  { state: { link } }: SyncLease,
  { account, providerAccountId }: SyncTarget,
): SyncCheckpoint | null {
  const stored = link.checkpoints[account.id];
  return stored?.providerAccountId === providerAccountId ? stored : null;
}

function createRequest(
  lease: SyncLease,
  target: SyncTarget,
  today: CalendarDate,
): TransactionPageRequest {
  const checkpoint = findCheckpoint(lease, target);
  return {
    accessToken: lease.state.link.accessToken,
    providerAccountId: target.providerAccountId,
    cursor: checkpoint?.cursor ?? null,
    startDate: checkpoint?.syncedOn
      ? addDays(checkpoint.syncedOn, -WINDOW_OVERLAP_DAYS)
      : addDays(today, -INITIAL_WINDOW_DAYS),
    endDate: addDays(today, WINDOW_LOOKAHEAD_DAYS),
  };
}

/** Fetches one update of an account's transactions and stores it. */
export async function syncAccount(
  context: ServerContext,
  lease: SyncLease,
  target: SyncTarget,
): Promise<{ isComplete: boolean }> {
  const { firestore, clock } = context;
  const { account, providerAccountId } = target;
  const now = await clock.getEpochMs();
  const today = getBankDate(now);
  const isNewConnection = findCheckpoint(lease, target) === null;
  // A connection stays new until its first update is stored in full.
  const clearedCheckpoint = isNewConnection
    ? null
    : { providerAccountId, cursor: null, syncedOn: null };

  function commitBatch(writes: RowWrite[], checkpoint: SyncCheckpoint | null) {
    return lease.runTransaction(async (transaction, { checkpoints }) => {
      await writeRows(firestore, transaction, writes, now);
      return checkpoint
        ? { checkpoints: { ...checkpoints, [account.id]: checkpoint } }
        : {};
    });
  }

  const request = createRequest(lease, target, today);
  const pages = await fetchPages(
    requireProvider(context),
    request,
    lease.renewIfExpiring,
  );
  if (pages === 'cursorExpired') {
    await commitBatch([], clearedCheckpoint);
    return { isComplete: false };
  }
  if (pages === 'notReady') {
    return { isComplete: false };
  }

  const update = mergePages(request, pages);
  // An empty first update confirms no stored row, so the connection stays new.
  if (isNewConnection && !update.completeRange) {
    return { isComplete: true };
  }
  const storedRows = await readAffectedRows(firestore, account, update, {
    isNewConnection,
  });
  const annotatedIds = await readAnnotatedIds(firestore, storedRows);
  const batches = createBatches(
    firestore,
    account,
    reconcileRows(storedRows, update, { isNewConnection, annotatedIds }),
  );
  // The old cursor does not describe a partly applied update, so it is cleared:
  // the retry after a crash then compares the whole history.
  for (const batch of batches.slice(0, -1)) {
    await commitBatch(batch, clearedCheckpoint);
  }
  const lastPage = pages.at(-1);
  await commitBatch(batches.at(-1) ?? [], {
    providerAccountId,
    cursor: lastPage?.type === 'cursor' ? lastPage.nextCursor : null,
    syncedOn: today,
  });
  return { isComplete: true };
}
