import type { Firestore } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import orderBy from 'lodash/orderBy';
import type { Account } from '../../../../domain/accounts';
import { getCollections } from '../../collections';
import type { RowWrite } from '../../history/writeRows';
import type { Reconciliation } from './reconcile';

const MAX_BATCH_ROW_COUNT = 500;

/** The customer sees the newest rows first. */
function sortNewestFirst(writes: RowWrite[]): RowWrite[] {
  return orderBy(writes, ({ row }) => row.date, 'desc');
}

/** A batch stays within one year, which bounds the digests that it rewrites. */
function splitAtYearChanges(writes: RowWrite[]): RowWrite[][] {
  const groups: RowWrite[][] = [];
  let previousYear: string | undefined;
  for (const write of writes) {
    const year = write.row.date.slice(0, 4);
    if (year !== previousYear) {
      groups.push([]);
    }
    groups.at(-1)?.push(write);
    previousYear = year;
  }
  return groups;
}

/**
 * Returns the batches in commit order. No insert precedes an update, because the
 * retry after a crash would not see a stored row as a possible successor.
 */
export function createBatches(
  firestore: Firestore,
  { id: accountId, userId }: Account,
  { changed, added, removed }: Reconciliation,
): RowWrite[][] {
  const { transactions } = getCollections(firestore);
  const updates = [...changed, ...removed].map(change => ({
    ...change,
    userId,
  }));
  const inserts = added.map(
    ({ alias, date, description, amount, status }): RowWrite => ({
      userId,
      previous: null,
      row: {
        id: transactions.doc().id,
        accountId,
        kind: 'other',
        alias,
        date,
        description,
        amount,
        status,
      },
    }),
  );
  return splitAtYearChanges([
    ...sortNewestFirst(updates),
    ...sortNewestFirst(inserts),
  ]).flatMap(writes => chunk(writes, MAX_BATCH_ROW_COUNT));
}
