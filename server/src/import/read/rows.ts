import type { ZodSafeParseResult } from 'zod';

import { withoutInvisible } from '../cells';
import type { Kind, Values } from '../kinds';
import { type Place, type Problems, describePlace } from '../problems';
import type { Header } from './header';
import type { Sheet, SheetRow } from './sheet';

export type Row<K extends Kind> = Values<K> & Place;
export type UntypedRow = Place & Record<string, unknown>;

const DATE_CELL =
  'the spreadsheet has made a date of this cell. Format the column as text, and type the value again';

export const isBlank = (cell = ''): boolean => withoutInvisible(cell).trim() === '';

/** Checks every cell of the rows, and gives their values. */
export function readRows(
  { source, isPdf, isText }: Sheet,
  header: Header,
  width: number,
  rows: SheetRow[],
  problems: Problems
): UntypedRow[] {
  // Most cells repeat a few values, so each value is checked once and held in memory once.
  const columns = header.columns.map((found) => ({
    ...found,
    seen: new Map<string, ZodSafeParseResult<unknown>>(),
  }));

  const read: UntypedRow[] = [];
  for (const { line, cells, dates } of rows) {
    const row: UntypedRow = isPdf ? { source, line, isPdf } : { source, line };
    if (isText && cells.length > width) {
      problems.inFile(
        describePlace(row),
        `it has ${cells.length} cells, but the header has ${width} columns. ` +
          'A value that holds a comma needs quotation marks, as in "1,23,456".'
      );
      continue;
    }
    for (const { name, column, index, seen } of columns) {
      const cell = cells[index] ?? '';
      let result = seen.get(cell);
      if (!result) seen.set(cell, (result = column.cell.safeParse(cell)));
      if (dates?.includes(index) && !column.takesDates) problems.inCell(row, name, DATE_CELL);
      else if (result.success) row[name] = result.data;
      else problems.inCell(row, name, result.error.issues[0]?.message ?? 'it cannot be read');
    }
    read.push(row);
  }
  return read;
}
