import unionBy from 'lodash/unionBy';
import type { StoredRow } from '../../history/digestParts';
import type { Match } from './matchRules';
import { canHaveSuccessor, isSuccessor } from './successors';
import type { ReportedRow } from './update';

/** An equal amount outranks a changed one. */
function listPredecessors(
  added: ReportedRow,
  pendingRows: readonly StoredRow[],
): StoredRow[] {
  const plausibleRows = pendingRows.filter(row => isSuccessor(row, added));
  const equalRows = plausibleRows.filter(row => row.amount === added.amount);
  return equalRows.length > 0 ? equalRows : plausibleRows;
}

/**
 * Records on each pending row the `addedRows` that may be its successor, so that
 * a later update does not take another row for its only one.
 */
export function recordSuccessors(
  rows: readonly StoredRow[],
  addedRows: readonly ReportedRow[],
): StoredRow[] {
  const pendingRows = rows.filter(canHaveSuccessor);
  const candidates = addedRows
    .map(added => ({
      alias: added.alias,
      predecessors: listPredecessors(added, pendingRows),
    }))
    .filter(({ predecessors }) => predecessors.length > 0);
  return rows.map(row => {
    const successors = candidates
      .filter(({ predecessors }) => predecessors.includes(row))
      .map(({ alias, predecessors }) => ({
        alias,
        isShared: predecessors.length > 1,
      }));
    if (successors.length === 0) {
      return row;
    }
    return row.status === 'pending'
      ? {
          ...row,
          // The retry of an interrupted sync adds the same rows again.
          earlySuccessors: unionBy(row.earlySuccessors, successors, 'alias'),
        }
      : { ...row, isAwaitingSuccessor: false };
  });
}

/** Keeps `earlySuccessors` valid when a successor's alias changes. */
export function renameSuccessors(
  rows: readonly StoredRow[],
  matches: readonly Match[],
): StoredRow[] {
  const newAliasesByOld = new Map(
    matches.map(([stored, reported]) => [stored.alias, reported.alias]),
  );
  return rows.map(row => {
    const earlySuccessors = row.earlySuccessors?.map(({ alias, isShared }) => ({
      alias: newAliasesByOld.get(alias) ?? alias,
      isShared,
    }));
    return earlySuccessors ? { ...row, earlySuccessors } : row;
  });
}

/** Leaves out those that were since withdrawn, or edited so as not to fit. */
export function listEarlySuccessors(
  pending: StoredRow,
  rows: readonly StoredRow[],
): StoredRow[] {
  return (pending.earlySuccessors ?? []).flatMap(({ alias }) =>
    rows.filter(row => row.alias === alias && isSuccessor(pending, row)),
  );
}

function findUniqueEarlySuccessor(
  pending: StoredRow,
  rows: readonly StoredRow[],
): StoredRow | undefined {
  const [successor, ...otherSuccessors] = pending.earlySuccessors ?? [];
  const isUnique =
    successor && !successor.isShared && otherSuccessors.length === 0;
  return isUnique ? listEarlySuccessors(pending, rows)[0] : undefined;
}

/**
 * Lets an annotated row that was just withdrawn replace its early successor, if
 * that has no annotation. The successor's id becomes the tombstone, so an edit
 * that a phone has queued for it overwrites nothing and stays reachable.
 */
export function mergeEarlySuccessors(
  rows: readonly StoredRow[],
  annotatedIds: ReadonlySet<string>,
): StoredRow[] {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  const withdrawnRows = rows.filter(
    row => row.status === 'removed' && annotatedIds.has(row.id),
  );
  for (const withdrawn of withdrawnRows) {
    const successor = findUniqueEarlySuccessor(withdrawn, rows);
    if (successor && !annotatedIds.has(successor.id)) {
      rowsById.set(withdrawn.id, { ...successor, id: withdrawn.id });
      rowsById.set(successor.id, {
        ...successor,
        alias: withdrawn.alias,
        status: 'removed',
      });
    }
  }
  return [...rowsById.values()];
}
