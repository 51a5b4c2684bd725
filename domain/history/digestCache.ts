import uniqueId from 'lodash/uniqueId';
import { foldForSearch } from '../text';
import { decodeDigestRows, type Digest, type HistoryRow } from './digest';

/** Keys are weak, so a result is released together with its digest. */
function memoizeByDigest<Result>(computeResult: (digest: Digest) => Result) {
  const results = new WeakMap<Digest, Result>();
  return (digest: Digest): Result => {
    const result = results.get(digest) ?? computeResult(digest);
    results.set(digest, result);
    return result;
  };
}

export const getDigestRows =
  memoizeByDigest<readonly HistoryRow[]>(decodeDigestRows);

/** In the order of `getDigestRows`. */
export const getFoldedDescriptions = memoizeByDigest(digest =>
  getDigestRows(digest).map(row => foldForSearch(row.description)),
);

/** A short key that differs between any two versions of any digests. */
export const getDigestRevision = memoizeByDigest(() => uniqueId());
