const SORT_INDEX_GAP = 1024;

export interface SortedRow {
  id: string;
  sortIndex: number;
}

/** The id breaks ties, so that every device shows the same order. */
export function compareSortIndex(left: SortedRow, right: SortedRow): number {
  return left.sortIndex - right.sortIndex || (left.id < right.id ? -1 : 1);
}

export function getNextSortIndex(sortedRows: readonly SortedRow[]): number {
  return (sortedRows.at(-1)?.sortIndex ?? 0) + SORT_INDEX_GAP;
}

function findFreeSortIndex(
  sortedRows: readonly SortedRow[],
  index: number,
): number | null {
  if (index >= sortedRows.length) {
    return getNextSortIndex(sortedRows);
  }
  const upperBound = sortedRows[index].sortIndex;
  if (index === 0) {
    return upperBound - SORT_INDEX_GAP;
  }
  const lowerBound = sortedRows[index - 1].sortIndex;
  return upperBound - lowerBound > 1
    ? Math.floor((lowerBound + upperBound) / 2)
    : null;
}

/**
 * Returns the `sortIndex` changes that move the row `movedId` to `targetIndex`:
 * only that row, unless its new neighbors have no gap between them.
 */
export function planReorder(
  sortedRows: readonly SortedRow[],
  movedId: string,
  targetIndex: number,
): SortedRow[] {
  if (sortedRows[targetIndex]?.id === movedId) {
    return [];
  }
  const otherRows = sortedRows.filter(row => row.id !== movedId);
  const sortIndex = findFreeSortIndex(otherRows, targetIndex);
  if (sortIndex !== null) {
    return [{ id: movedId, sortIndex }];
  }
  const ids = otherRows.map(row => row.id);
  ids.splice(targetIndex, 0, movedId);
  return ids.map((id, index) => ({
    id,
    sortIndex: (index + 1) * SORT_INDEX_GAP,
  }));
}
