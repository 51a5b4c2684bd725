import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import { collections, listUserDocuments } from './collections';
import { readDigestRows } from './digests';

export async function expectDigestsToEqualTransactions(userId: string) {
  const transactions = await listUserDocuments(
    collections.transactions,
    userId,
  );
  expect(sortBy(await readDigestRows(userId), 'id')).toEqual(
    sortBy(transactions, 'id').map(row =>
      omit(row, 'userId', 'postedOn', 'createdAt'),
    ),
  );
}
