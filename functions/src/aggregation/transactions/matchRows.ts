import partition from 'lodash/partition';
import type { StoredRow } from '../../history/digestParts';
import { listEarlySuccessors } from './earlySuccessors';
import type { Match, MatchRule, RuleSet } from './matchRules';
import { isSuccessor } from './successors';
import type { ReportedRow } from './update';

interface Matching {
  matches: Match[];
  unmatchedStored: readonly StoredRow[];
  unmatchedReported: ReportedRow[];
}

export function applyMatch([stored, reported]: Match): StoredRow {
  const { alias, date, description, amount, status } = reported;
  return { ...stored, alias, date, description, amount, status };
}

function addMatches(matching: Matching, matches: Match[]): Matching {
  const matchedRows = new Set(matches.flat());
  return {
    matches: [...matching.matches, ...matches],
    unmatchedStored: matching.unmatchedStored.filter(
      row => !matchedRows.has(row),
    ),
    unmatchedReported: matching.unmatchedReported.filter(
      row => !matchedRows.has(row),
    ),
  };
}

/** Each rule sees the rows that the earlier rules left unmatched. */
function applyRules(
  rules: MatchRule[],
  storedRows: readonly StoredRow[],
  reportedRows: ReportedRow[],
): Matching {
  let matching: Matching = {
    matches: [],
    unmatchedStored: storedRows,
    unmatchedReported: reportedRows,
  };
  for (const findMatches of rules) {
    const { unmatchedStored, unmatchedReported } = matching;
    if (unmatchedStored.length === 0 || unmatchedReported.length === 0) {
      break;
    }
    matching = addMatches(
      matching,
      findMatches(unmatchedStored, unmatchedReported),
    );
  }
  return matching;
}

/** When posting spans updates, either row can have a candidate in `listedRows`. */
function isAmbiguous(
  [stored, reported]: Match,
  listedRows: readonly StoredRow[],
): boolean {
  // An equal amount outranks a changed one, as it does in the rules.
  const isAmountChanged = reported.amount !== stored.amount;
  if (stored.status === 'removed') {
    return (
      isAmountChanged &&
      listedRows.some(
        row => row.status === 'pending' && isSuccessor(row, reported),
      )
    );
  }
  return listEarlySuccessors(stored, listedRows).some(
    ({ amount }) =>
      reported.status === 'posted' &&
      (amount === stored.amount || isAmountChanged),
  );
}

/** Pairs each stored row with at most one reported row. */
export function matchRows(
  storedRows: readonly StoredRow[],
  reportedRows: ReportedRow[],
  {
    rules,
    isUnlisted,
  }: { rules: RuleSet; isUnlisted: (row: StoredRow) => boolean },
): Matching {
  const matching = applyRules(rules.forAllRows, storedRows, reportedRows);
  const [unlistedRows, unaffectedRows] = partition(
    matching.unmatchedStored,
    isUnlisted,
  );
  const listedRows = [...matching.matches.map(applyMatch), ...unaffectedRows];
  const { matches } = applyRules(
    rules.forUnlistedRows,
    unlistedRows,
    matching.unmatchedReported,
  );
  return addMatches(
    matching,
    matches.filter(match => !isAmbiguous(match, listedRows)),
  );
}
