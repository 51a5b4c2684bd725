import orderBy from 'lodash/orderBy';
import { decodeDigestRows } from '../../domain/history/digest';
import { collections, listUserDocuments } from './collections';

/** Returns the customer's rows as the app reads them, newest first. */
export async function readDigestRows(userId: string) {
  const digests = await listUserDocuments(collections.digests, userId);
  return orderBy(digests, ['month', 'partIndex'], ['desc', 'desc']).flatMap(
    decodeDigestRows,
  );
}
