import isEqual from 'lodash/isEqual';
import type { StoredRow } from '../../history/digestParts';
import {
  CONTENT_RULES,
  ID_RULES,
  type MatchRule,
  NEW_CONNECTION_RULES,
} from './matchRules';
import type { ReportedRow, Update } from './update';

interface RowChange {
  previous: StoredRow;
  row: StoredRow;
}

export interface Reconciliation {
  /** Matched rows whose content or alias differs. They keep their ids. */
  changed: RowChange[];
  added: ReportedRow[];
  /** Rows that become tombstones. */
  removed: RowChange[];
}

/** True if the provider no longer has a row under this row's alias. */
function isMissing(
  { alias, date, status }: StoredRow,
  { removedAliases, malformedAliases, requestedRange, completeRange }: Update,
): boolean {
  if (alias === null || status === 'removed' || removedAliases.has(alias)) {
    return true;
  }
  const range = status === 'pending' ? requestedRange : completeRange;
  return (
    range !== null &&
    date >= range.startDate &&
    date <= range.endDate &&
    !malformedAliases.has(alias)
  );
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

/**
 * Returns the writes that bring `storedRows` up to date. `storedRows` must hold
 * every row that `providerUpdate` names, and every row in its requested range.
 */
export function reconcileRows(
  storedRows: readonly StoredRow[],
  providerUpdate: Update,
  { isNewConnection }: { isNewConnection: boolean },
): Reconciliation {
  const update = removeReplacedRows(providerUpdate);
  const unmatchedReported = new Set(update.rows);
  const changed: RowChange[] = [];

  /** Returns the `candidates` that no rule matched. */
  function applyRules(
    rules: MatchRule[],
    candidates: readonly StoredRow[],
  ): StoredRow[] {
    const unmatchedStored = new Set(candidates);
    for (const findMatches of rules) {
      const matches = findMatches([...unmatchedStored], [...unmatchedReported]);
      for (const [previous, reported] of matches) {
        unmatchedStored.delete(previous);
        unmatchedReported.delete(reported);
        const { alias, date, description, amount, status } = reported;
        const row = { ...previous, alias, date, description, amount, status };
        if (!isEqual(row, previous)) {
          changed.push({ previous, row });
        }
      }
    }
    return [...unmatchedStored];
  }

  const missingRows = applyRules(ID_RULES, storedRows).filter(row =>
    isMissing(row, update),
  );
  const contentRules = isNewConnection ? NEW_CONNECTION_RULES : CONTENT_RULES;
  const removed = applyRules(contentRules, missingRows)
    .filter(row => row.status !== 'removed')
    .map((previous): RowChange => ({
      previous,
      row: {
        ...previous,
        status: 'removed',
        wasPending: previous.status === 'pending',
      },
    }));
  return { changed, added: [...unmatchedReported], removed };
}
