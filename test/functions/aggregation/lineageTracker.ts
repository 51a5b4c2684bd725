export function formatContent({ date, description, amount }) {
  return `${date} ${description} ${amount}`;
}

/**
 * Follows each of the provider's `initialRows`, whose note is its first content,
 * for as long as an id, a pointer or unique content proves which row it became.
 */
export function createLineageTracker(initialRows) {
  const lineagesById = new Map(
    initialRows.map(row => [
      row.id,
      { note: formatContent(row), changeTypes: [] },
    ]),
  );
  // Both are since the last complete sync.
  const changedContents = new Set();
  const unsyncedIds = new Set();

  return {
    /** `before` is null for an added row, and `after` for a removed one. */
    recordChange(type, { before, after }) {
      [before, after]
        .filter(Boolean)
        .forEach(row => changedContents.add(formatContent(row)));
      const lineage = lineagesById.get(before?.id);
      lineagesById.delete(before?.id);
      // A pointer to a row that was never stored proves nothing.
      if (
        lineage &&
        (type === 'edit' || (type === 'post' && !unsyncedIds.has(before.id)))
      ) {
        lineage.changeTypes.push(type);
        lineagesById.set(after.id, lineage);
      }
      if (type === 'post') {
        unsyncedIds.add(after.id);
      }
    },

    /** With new ids, only unchanged content that no other note has is proof. */
    recordNewIds(providerRows) {
      const getNote = row => lineagesById.get(row.id)?.note;
      const isAmbiguous = row =>
        changedContents.has(formatContent(row)) ||
        providerRows.some(
          other =>
            formatContent(other) === formatContent(row) &&
            getNote(other) !== getNote(row),
        );
      providerRows
        .filter(isAmbiguous)
        .forEach(({ id }) => lineagesById.delete(id));
    },

    recordCompleteSync() {
      changedContents.clear();
      unsyncedIds.clear();
    },

    listTrackedRows: providerRows =>
      providerRows
        .filter(({ id }) => lineagesById.has(id))
        .map(row => ({ ...row, ...lineagesById.get(row.id) })),
  };
}
