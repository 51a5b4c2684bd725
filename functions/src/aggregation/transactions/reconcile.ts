import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import { RETIRED_ALIAS, type StoredRow } from '../../history/digestParts';
import {
  mergeEarlySuccessors,
  recordSuccessors,
  renameSuccessors,
} from './earlySuccessors';
import { applyMatch, matchRows } from './matchRows';
import { NEW_CONNECTION_RULES, SAME_CONNECTION_RULES } from './matchRules';
import { canHaveSuccessor } from './successors';
import type { ReportedRow, Update } from './update';

interface RowChange {
  previous: StoredRow;
  row: StoredRow;
}

export interface Reconciliation {
  /** Stored rows that differ, except those in `removed`. They keep their ids. */
  changed: RowChange[];
  added: ReportedRow[];
  /** Rows that become tombstones. */
  removed: RowChange[];
}

interface ReconcileOptions {
  /** True in the first update after linking or reconnecting. */
  isNewConnection: boolean;
  /** Must cover the early successors and their pending rows. */
  annotatedIds: ReadonlySet<string>;
}

/** True if `update` lists all of the provider's rows of this date and status. */
function isCovered(row: StoredRow, update: Update): boolean {
  const range = canHaveSuccessor(row)
    ? update.requestedRange
    : update.completeRange;
  return (
    range !== null && row.date >= range.startDate && row.date <= range.endDate
  );
}

/** For a row that `update` does not list: true if the provider withdrew it. */
function isMissing(row: StoredRow, update: Update): boolean {
  const { alias, status } = row;
  if (
    alias === null ||
    status === 'removed' ||
    update.removedAliases.has(alias)
  ) {
    return true;
  }
  return isCovered(row, update) && !update.malformedAliases.has(alias);
}

/** A replaced row counts as removed, even while the provider still lists it. */
function removeReplacedRows(update: Update): Update {
  const replacedAliases = new Set(
    update.rows.flatMap(row => row.replacedAlias ?? []),
  );
  return {
    ...update,
    rows: update.rows.filter(row => !replacedAliases.has(row.alias)),
    removedAliases: new Set([...update.removedAliases, ...replacedAliases]),
  };
}

function toTombstone(row: StoredRow): StoredRow {
  const isAwaitingSuccessor = row.status === 'pending' && !row.earlySuccessors;
  return row.status === 'removed'
    ? row
    : { ...row, status: 'removed', isAwaitingSuccessor };
}

function listChanges(
  previousRows: readonly StoredRow[],
  rows: readonly StoredRow[],
): RowChange[] {
  const previousRowsById = new Map(previousRows.map(row => [row.id, row]));
  return rows.flatMap(row => {
    const previous = previousRowsById.get(row.id);
    return previous && !isEqual(row, previous) ? [{ previous, row }] : [];
  });
}

/**
 * Returns the writes that bring `storedRows` up to date. `storedRows` must hold
 * the rows that `readAffectedRows` selects for `providerUpdate`.
 */
export function reconcileRows(
  storedRows: readonly StoredRow[],
  providerUpdate: Update,
  { isNewConnection, annotatedIds }: ReconcileOptions,
): Reconciliation {
  const update = removeReplacedRows(providerUpdate);
  // A new connection may reuse the id of any row that it does not list.
  const retireOldAlias = (row: StoredRow): StoredRow =>
    isNewConnection ? { ...row, alias: RETIRED_ALIAS } : row;
  const isUnlisted = (row: StoredRow) =>
    isNewConnection
      ? isCovered(row, update) && isMissing(row, update)
      : row.alias === RETIRED_ALIAS || isMissing(row, update);

  const {
    matches,
    unmatchedStored,
    unmatchedReported: added,
  } = matchRows(storedRows, update.rows, {
    rules: isNewConnection ? NEW_CONNECTION_RULES : SAME_CONNECTION_RULES,
    isUnlisted,
  });
  const unmatchedRows = unmatchedStored.map(row =>
    isCovered(row, update) ? row : retireOldAlias(row),
  );
  const missingIds = new Set(
    unmatchedRows.filter(row => isMissing(row, update)).map(({ id }) => id),
  );

  const updatedRows = renameSuccessors(
    [...matches.map(applyMatch), ...unmatchedRows],
    matches,
  );
  const rows = recordSuccessors(updatedRows, added).map(row =>
    missingIds.has(row.id) ? toTombstone(retireOldAlias(row)) : row,
  );
  const [removed, changed] = partition(
    listChanges(storedRows, mergeEarlySuccessors(rows, annotatedIds)),
    ({ previous, row }) =>
      row.status === 'removed' && previous.status !== 'removed',
  );
  return { changed, added, removed };
}
