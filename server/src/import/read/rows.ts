import type { ZodSafeParseResult } from 'zod';

import type { Kind, Values } from '../kinds';
import type { Place, Problems } from '../problems';
import { fold } from '../spellings';
import type { Header } from './header';
import { type Sheet, refuseExtraCells } from './sheet';

export type Row<K extends Kind> = Values<K> & Place;

const isBlank = (cells: string[]) => cells.every((cell) => cell.trim() === '');

/** The last row, if it sums up the others. */
export function findTotalRow({ source, rows, lines }: Sheet) {
  const index = rows.findLastIndex((cells) => !isBlank(cells));
  const label = rows[index]?.find((cell) => cell.trim() !== '') ?? '';
  return /^(grand)?totals?$/.test(fold(label))
    ? { source, line: lines[index] ?? 0, index }
    : undefined;
}

/** The typed rows between the header, which is row `start` of the sheet, and row `end`. */
export function readRows(
  { source, rows, lines }: Sheet,
  { header, start, end = rows.length }: { header: Header; start: number; end?: number },
  problems: Problems
): Row<Kind>[] {
  const headings = rows[start] ?? [];
  // Most cells repeat a few values, so each value is checked once and held in memory once.
  const columns = header.columns.map((found) => ({
    ...found,
    seen: new Map<string, ZodSafeParseResult<unknown>>(),
  }));
  const repeatsHeader = (cells: string[]) => headings.every((heading, at) => cells[at] === heading);

  const read: Row<Kind>[] = [];
  rows.forEach((cells, at) => {
    if (at <= start || at >= end || isBlank(cells) || repeatsHeader(cells)) return;
    const row: Place & Record<string, unknown> = { source, line: lines[at] ?? 0 };
    if (refuseExtraCells(cells, headings, row, problems)) return;
    for (const { name, column, index, seen } of columns) {
      const cell = cells[index] ?? '';
      let result = seen.get(cell);
      if (!result) seen.set(cell, (result = column.cell.safeParse(cell)));
      if (result.success) row[name] = result.data;
      else problems.inCell(row, name, result.error.issues[0]?.message ?? 'it cannot be read');
    }
    read.push(row as unknown as Row<Kind>);
  });
  return read;
}
