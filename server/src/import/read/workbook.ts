import { type CellObject, type Range, SSF, type WorkSheet, read, utils } from '@e965/xlsx';
import { unzipSync } from 'fflate';

import { MEGABYTE } from './files';
import { collectGarbageSooner } from './heap';
import type { Sheet, SheetRow } from './sheet';

const MAX_UNPACKED_BYTES = 150 * MEGABYTE;
const MAX_FILLED_COLUMNS = 256;
/** A spreadsheet keeps 15 digits of a number, and turns the rest into zeros. */
const DIGITS_KEPT = 15;
const UNREADABLE =
  'this workbook cannot be read. Save it as an Excel Workbook (.xlsx) with no password, or as CSV.';

const { is_date: isDateFormat, format: show } = SSF as {
  is_date: (format: string) => boolean;
  format: (format: string, value: number, options?: { date1904?: boolean }) => string;
};

/** The size that each part of the workbook unpacks to. */
function partSizes(bytes: Buffer): Map<string, number> {
  const sizes = new Map<string, number>();
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      sizes.set(name, originalSize);
      return false;
    },
  });
  return sizes;
}

function orUnreadable<T>(work: () => T): T {
  try {
    return work();
  } catch (cause) {
    throw new Error(UNREADABLE, { cause });
  }
}

const formatOf = ({ z }: CellObject) => String(z ?? 'General');
const isDate = (cell: CellObject) => cell.t === 'n' && isDateFormat(formatOf(cell));

/** Such as `000000` or `"PG27-"000`, where what staff see is the ID and the number is only a part. */
const spellsAnId = (format: string) => /^[^#.,%E]*0[^#.,%E]*$/.test(format.replace(/".*?"/g, ''));

function textOf(cell: CellObject): string {
  // A failed formula, or one that was never calculated, must not pass for an empty cell.
  if (cell.t === 'e') return utils.format_cell(cell) || '#N/A';
  if (cell.t === 'z' || cell.v === undefined) return cell.f ? '#N/A' : '';
  if (typeof cell.v !== 'number') return String(cell.v);
  if (Math.abs(cell.v) >= 10 ** DIGITS_KEPT) return cell.v.toExponential();
  const value = Number(cell.v.toPrecision(DIGITS_KEPT));
  const format = formatOf(cell);
  return Number.isInteger(value) && spellsAnId(format) ? show(format, value) : String(value);
}

/** The arrays of a sheet have gaps, which a loop over their length would have to walk. */
const filled = (sparse: unknown[]) => Object.keys(sparse).map(Number);

/** A cell that is merged across rows belongs to each of them, but is stored in the first alone. */
function fillMerged(grid: CellObject[][], ranges: Range[]) {
  for (const { s: first, e: last } of ranges) {
    const cell = grid[first.r]?.[first.c];
    if (!cell) continue;
    for (let at = first.r + 1; at <= Math.min(last.r, grid.length); at++) {
      const cells = grid[at];
      if (cells && Object.values(cells).some(textOf)) cells[first.c] = cell;
    }
  }
}

/** Empty rows and columns are left out, so a stray cell in a far corner costs one cell. */
function rowsOf(sheet: WorkSheet, isSheetHidden: boolean, date1904 = false): SheetRow[] {
  const grid = sheet['!data'] ?? [];
  fillMerged(grid, sheet['!merges'] ?? []);
  const positions = new Map<number, number>();
  const rows: SheetRow[] = [];
  for (const at of filled(grid)) {
    const row: SheetRow = { line: at + 1, cells: [] };
    for (const [column, cell] of Object.entries(grid[at] ?? [])) {
      const text = textOf(cell);
      if (text === '') continue;
      const position = positions.get(Number(column)) ?? positions.size;
      if (position >= MAX_FILLED_COLUMNS)
        throw new Error(
          `a sheet fills more than ${MAX_FILLED_COLUMNS} columns. Delete the others.`
        );
      positions.set(Number(column), position);
      while (row.cells.length < position) row.cells.push('');
      row.cells[position] = isDate(cell)
        ? show('yyyy-mm-dd', Number(cell.v), { date1904 }) || text
        : text;
      if (isDate(cell)) (row.dates ??= []).push(position);
    }
    const { hidden, hpt: height } = sheet['!rows']?.[at] ?? {};
    if (isSheetHidden || hidden || height === 0) row.hidden = true;
    if (row.cells.length > 0) rows.push(row);
  }
  return rows;
}

export function readWorkbook(path: string, bytes: Buffer): Sheet[] {
  const sizes = orUnreadable(() => partSizes(bytes));
  if ([...sizes.values()].reduce((sum, size) => sum + size, 0) > MAX_UNPACKED_BYTES) {
    throw new Error(
      `this workbook unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB. Split it, or save it as CSV.`
    );
  }
  // The library reads other formats too, but does not tell all of their hidden rows.
  if (!sizes.has('xl/workbook.xml')) throw new Error(UNREADABLE);
  collectGarbageSooner();
  const { SheetNames, Sheets, Workbook } = orUnreadable(() =>
    // `cellStyles` gives formats and hidden rows.
    read(bytes, { dense: true, cellStyles: true, cellText: false, cellHTML: false })
  );
  return SheetNames.map((name, at) => {
    const sheet = Sheets[name];
    // The library leaves out a sheet that it fails to read.
    if (!sheet) throw new Error(UNREADABLE);
    return {
      source: SheetNames.length > 1 ? `${path}, sheet ${name}` : path,
      rows: rowsOf(sheet, Boolean(Workbook?.Sheets?.[at]?.Hidden), Workbook?.WBProps?.date1904),
    };
  });
}
