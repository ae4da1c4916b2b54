import type { Box, Drawing, TextRun } from './drawing';

export interface GridCell {
  left: number;
  right: number;
  text: string;
}

export interface Grid {
  /** The ruled cells, from top to bottom and from left to right. */
  rows: GridCell[][];
  /** The text that belongs to no cell. */
  loose: string[];
}

/** Edges that are this close, in points, are the same edge. */
const TOLERANCE = 1.5;
/** What MCC's tables leave free at the two sides of a cell together. */
const PADDING = 4;

export const isNear = (a: number, b: number): boolean => Math.abs(a - b) <= TOLERANCE;

type Ruled = Box & { runs: TextRun[] };

function rowsOf(boxes: Box[]): Ruled[][] {
  const rows: Ruled[][] = [];
  const cells = boxes.filter((box) => !isNear(box.left, box.right) && !isNear(box.top, box.bottom));
  for (const box of cells.sort((a, b) => a.top - b.top)) {
    const row = rows.at(-1);
    const cell = { ...box, runs: [] };
    if (row?.[0] && isNear(row[0].top, box.top)) row.push(cell);
    else rows.push([cell]);
  }
  for (const row of rows) row.sort((a, b) => a.left - b.left);
  return rows;
}

/**
 * Resellers stamp an advertisement over each page. It is no cell's text, since it either crosses
 * the cell's edge or is of another size than what the cell already holds.
 */
function cellOf(rows: Ruled[][], { left, right, baseline, size }: TextRun): Ruled | undefined {
  const row = rows.findLast(
    ([first]) => first && first.top < baseline && baseline <= first.bottom + TOLERANCE / 2
  );
  const cell = row?.findLast((box) => box.left <= left + TOLERANCE / 2);
  if (!cell || right > cell.right + TOLERANCE) return undefined;
  return Math.abs((cell.runs[0]?.size ?? size) - size) < 0.1 ? cell : undefined;
}

/** A line ends at a space or after a hyphen. Only a word that is wider than its cell is cut. */
function isSameWord(before: TextRun, next: TextRun, { left, right }: Box): boolean {
  if (isNear(before.baseline, next.baseline)) return isNear(before.right, next.left);
  const isFull = before.right - before.left + next.firstLetterWidth > right - left - PADDING;
  return /\S-$/.test(before.text) || (isFull && !before.text.includes(' '));
}

const textOf = (cell: Ruled) =>
  cell.runs
    .map((run, at) => {
      const before = cell.runs[at - 1];
      return before && !isSameWord(before, run, cell) ? ` ${run.text}` : run.text;
    })
    .join('')
    .trim();

export function gridOf({ boxes, runs }: Drawing): Grid {
  const rows = rowsOf(boxes);
  const loose: string[] = [];
  for (const run of runs) {
    if (run.text === '') continue;
    const cell = cellOf(rows, run);
    if (cell) cell.runs.push(run);
    else loose.push(run.text);
  }
  return {
    rows: rows.map((row) =>
      row.map((cell) => ({ left: cell.left, right: cell.right, text: textOf(cell) }))
    ),
    loose,
  };
}
