/** What becomes of stored rows that a file leaves out. */
export type LeftOutPolicy = 'correct' | 'keep' | 'replace';

export interface Scope<Row> {
  /** The list that a row is part of. A file never touches a list for which it has no row. */
  listOf: (row: Partial<Row>) => string;
  /** The columns by which staff cut a list into several files. */
  cutBy: (keyof Row)[];
}

/** A correction drops a few rows. A file that lacks more is a selection from the list. */
const MIN_ROWS_FOR_EACH_DROPPED = 2;

function countBy<Row>(rows: readonly Row[], keyOf: (row: Row) => string) {
  const counts = new Map<string, number>();
  for (const row of rows) {
    const key = keyOf(row);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

/**
 * Sorts the stored rows that the files leave out of their lists into those to remove and those to
 * keep. The outcome depends on the files and on those rows alone, so a repeat removes no more.
 */
export function settleLeftOut<Row>(
  leftOut: readonly Row[],
  files: readonly (readonly Partial<Row>[])[],
  { listOf, cutBy }: Scope<Row>,
  policy: LeftOutPolicy
): { removed: Row[]; kept: Row[] } {
  const removed = new Set<Row>();
  const inLists = new Set<Row>();
  for (const file of leftOut.length > 0 ? files : []) {
    const sizes = countBy(file, listOf);
    const missing = leftOut.filter((row) => sizes.has(listOf(row)));
    const named = cutBy.map((column) => ({
      column,
      values: new Set(file.map((row) => row[column])),
    }));
    const covered = missing.filter((row) =>
      named.every(({ column, values }) => values.has(row[column]))
    );
    const dropped = countBy(covered, listOf);
    const corrects = (list: string) =>
      (dropped.get(list) ?? 0) * MIN_ROWS_FOR_EACH_DROPPED <= (sizes.get(list) ?? 0);

    const corrected = covered.filter((row) => corrects(listOf(row)));
    for (const row of missing) inLists.add(row);
    for (const row of { correct: corrected, keep: [], replace: missing }[policy]) removed.add(row);
  }
  return { removed: [...removed], kept: [...inLists].filter((row) => !removed.has(row)) };
}
