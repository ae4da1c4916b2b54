import type { ZodSafeParseResult } from 'zod';

import type { Kind, Values } from '../kinds';
import type { Place, Problems } from '../problems';
import type { Header } from './header';
import { type Sheet, refuseExtraCells } from './sheet';

export type Row<K extends Kind> = Values<K> & Place;

const isBlank = (cells: string[]) => cells.every((cell) => cell.trim() === '');

/** The typed rows below the header, which is row `headerIndex` of the sheet. */
export function readRows(
  { source, rows, lines }: Sheet,
  headerIndex: number,
  header: Header,
  problems: Problems
): Row<Kind>[] {
  const headings = rows[headerIndex] ?? [];
  // Most cells repeat a few values, so each value is checked once and held in memory once.
  const columns = header.columns.map((found) => ({
    ...found,
    seen: new Map<string, ZodSafeParseResult<unknown>>(),
  }));
  const repeatsHeader = (cells: string[]) => headings.every((heading, at) => cells[at] === heading);

  const read: Row<Kind>[] = [];
  rows.forEach((cells, at) => {
    if (at <= headerIndex || isBlank(cells) || repeatsHeader(cells)) return;
    const row: Place & Record<string, unknown> = { source, line: lines[at] ?? 0 };
    if (refuseExtraCells(cells, headings, row, problems)) return;
    for (const { name, column, index, seen } of columns) {
      const cell = cells[index] ?? '';
      let result = seen.get(cell);
      if (!result) seen.set(cell, (result = column.cell.safeParse(cell)));
      if (result.success) row[name] = result.data;
      else problems.inCell(row, name, result.error.issues[0]?.message ?? 'it cannot be read');
    }
    read.push(row);
  });
  return read;
}
