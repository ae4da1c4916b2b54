/** What becomes of stored rows that a file leaves out. */
export type LeftOutPolicy = 'correct' | 'keep' | 'replace';

export interface Scope<Row> {
  /** The list that a row is part of. A file never touches a list for which it has no row. */
  listOf: (row: Partial<Row>) => string;
  /** The columns by which staff cut a list into several files. */
  cutBy: (keyof Row)[];
}

/** A correction drops a few rows, and the summary lists them all. A selection lacks more. */
export const MAX_DROPPED_ROWS = 20;
const MAX_DROPPED_SHARE = 0.5;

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
    const lists = new Set(file.map(listOf));
    const missing = leftOut.filter((row) => lists.has(listOf(row)));
    const named = cutBy.map((column) => ({
      column,
      values: new Set(file.map((row) => row[column])),
    }));
    const dropped = missing.filter((row) =>
      named.every(({ column, values }) => values.has(row[column]))
    );
    const corrects = dropped.length <= Math.min(MAX_DROPPED_ROWS, file.length * MAX_DROPPED_SHARE);

    const going = { correct: corrects ? dropped : [], keep: [], replace: missing }[policy];
    for (const row of missing) inLists.add(row);
    for (const row of going) removed.add(row);
  }
  return { removed: [...removed], kept: [...inLists].filter((row) => !removed.has(row)) };
}
