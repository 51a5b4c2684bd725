import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import {
  decodeDigestRows,
  type Digest,
  encodeDigestRows,
  type HistoryRow,
} from '../../../domain/history/digest';

export const MAX_PART_ROW_COUNT = 500;
const ALIAS_SEPARATOR = ',';
/** Replaces an alias of an earlier connection. No hash is equal to it. */
export const RETIRED_ALIAS = 'retired';

export type AccountMonth = Pick<Digest, 'userId' | 'accountId' | 'month'>;

/** A plausible posted form of a pending row, added while both were listed. */
interface EarlySuccessor {
  alias: string;
  /** True if it fitted another pending row too. */
  isShared: boolean;
}

export interface StoredRow extends HistoryRow {
  /** A hash of the provider's id for the row; null at this bank. */
  alias: string | null;
  /** For a tombstone: it was pending, and no plausible successor has arrived. */
  isAwaitingSuccessor?: boolean;
  /** Stored only while the row is pending. */
  earlySuccessors?: EarlySuccessor[];
}

/** The server-only index of one linked digest, under the same id. */
export interface DigestAliases extends AccountMonth {
  id: string;
  /** The alias of each row of the digest, in the same order. */
  aliases: string;
  /** The ids of the tombstones with `isAwaitingSuccessor`. */
  pendingTombstoneIds: string[];
  /** Absent unless a pending row has `earlySuccessors`. */
  earlySuccessorsById?: Record<string, EarlySuccessor[]>;
}

export interface DigestPart {
  digest: Digest;
  /** As in `DigestAliases`; null at this bank. */
  aliases: string | null;
  pendingTombstoneIds: string[];
  earlySuccessorsById?: Record<string, EarlySuccessor[]>;
}

export function getDigestId(
  { accountId, month }: AccountMonth,
  partIndex: number,
): string {
  return `${accountId}_${month}_${partIndex}`;
}

export function decodeAliases(aliases: string | null): string[] {
  return aliases?.split(ALIAS_SEPARATOR) ?? [];
}

/** Returns the part's rows, oldest first. */
export function decodePart(part: DigestPart): StoredRow[] {
  const aliases = decodeAliases(part.aliases);
  return decodeDigestRows(part.digest)
    .map((row, index) =>
      Object.assign(row, {
        alias: aliases[index] ?? null,
        isAwaitingSuccessor: part.pendingTombstoneIds.includes(row.id),
        earlySuccessors: part.earlySuccessorsById?.[row.id],
      }),
    )
    .reverse();
}

function encodeEarlySuccessors(rows: readonly StoredRow[]) {
  const entries = rows.flatMap(({ id, status, earlySuccessors }) =>
    status === 'pending' && earlySuccessors
      ? [[id, earlySuccessors] as const]
      : [],
  );
  return entries.length > 0
    ? { earlySuccessorsById: Object.fromEntries(entries) }
    : {};
}

/**
 * Splits a month oldest first, so every part but the last is full. Within one
 * date, `rows` must be in order of arrival.
 */
export function encodeParts(
  accountMonth: AccountMonth,
  rows: readonly StoredRow[],
  updatedAt: number,
): DigestPart[] {
  const chunks = chunk(sortBy(rows, 'date'), MAX_PART_ROW_COUNT);
  return chunks.map((partRows, partIndex) => {
    const newestFirst = partRows.toReversed();
    const aliases = newestFirst.map(row => row.alias);
    const tombstones = partRows.filter(row => row.status === 'removed');
    return {
      digest: {
        ...accountMonth,
        id: getDigestId(accountMonth, partIndex),
        partIndex,
        rows: encodeDigestRows(newestFirst),
        updatedAt,
      },
      aliases: aliases.some(Boolean) ? aliases.join(ALIAS_SEPARATOR) : null,
      pendingTombstoneIds: tombstones
        .filter(row => row.isAwaitingSuccessor)
        .map(row => row.id),
      ...encodeEarlySuccessors(partRows),
    };
  });
}
