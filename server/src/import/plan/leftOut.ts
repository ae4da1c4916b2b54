/** What becomes of stored rows that a file leaves out. */
export type LeftOutPolicy = 'correct' | 'keep' | 'replace';

export interface Scope<Row> {
  /** The list that a row is part of. A file never touches a list for which it has no row. */
  listOf: (row: Row) => string;
  /** The columns by which staff cut a list into several files. */
  cutBy: (keyof Row)[];
  /**
   * A patch can fill one short list, so the files' lists are judged together, for each value of
   * this column. With none, the files are measured against all stored rows.
   */
  judgedBy?: keyof Row;
}

/** The rows of the files, by what they do, and the stored rows that the files do not have. */
interface Rows<Row> {
  unchanged: readonly Row[];
  written: readonly Row[];
  leftOut: readonly Row[];
}

/** A correction drops a few rows, and the summary lists them all. */
export const MAX_DROPPED_ROWS = 20;

/**
 * Sorts the stored rows that the files leave out of their lists. Only files that are plainly the
 * whole of what is stored remove any. Where they may be the whole or a part, the rows are `inDoubt`.
 */
export function settleLeftOut<Row>(
  { unchanged, written, leftOut }: Rows<Row>,
  { listOf, cutBy, judgedBy }: Scope<Row>,
  policy: LeftOutPolicy
): { removed: Row[]; kept: Row[]; inDoubt: Row[] } {
  const given = leftOut.length > 0 ? unchanged.concat(written) : [];
  const lists = new Set(given.map(listOf));
  const missing = leftOut.filter((row) => lists.has(listOf(row)));
  if (policy === 'replace') return { removed: missing, kept: [], inDoubt: [] };
  if (policy === 'keep') return { removed: [], kept: missing, inDoubt: [] };

  const removed = new Set<Row>();
  const inDoubt = new Set<Row>();
  for (const group of new Set(missing.map((row) => judgedBy && row[judgedBy]))) {
    const inGroup = (row: Row) => !judgedBy || row[judgedBy] === group;
    const held = given.filter(inGroup);
    const absent = missing.filter(inGroup);
    const lacking = (judgedBy ? absent : leftOut).length;
    const isPatch = lacking * 2 > held.length;
    if (isPatch) continue;

    const named = cutBy.map((column) => ({
      column,
      values: new Set(held.map((row) => row[column])),
    }));
    const repeatsStored = unchanged.filter(inGroup).length * 2 >= held.length;
    const isCorrection = repeatsStored && lacking <= MAX_DROPPED_ROWS;
    const isNearlyWhole = repeatsStored && lacking * 10 <= held.length;
    for (const row of absent) {
      // A file that never names the row's college, say, may be a selection of the others.
      const isDropped = named.every(({ column, values }) => values.has(row[column]));
      if (isDropped && isCorrection) removed.add(row);
      else if (isDropped || isNearlyWhole) inDoubt.add(row);
    }
  }
  return {
    removed: [...removed],
    kept: missing.filter((row) => !removed.has(row)),
    inDoubt: [...inDoubt],
  };
}
