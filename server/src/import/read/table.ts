import { formatCount } from '@mcg/core';

import { type Problems, describePlace, quoted } from '../problems';
import { fold } from '../spellings';
import type { Kinds } from './columns';
import { type Header, OPTION_COLUMNS, headerReader, lackedBy, ratingOf } from './header';
import { type UntypedRow, isBlank, readRows } from './rows';
import { HEADER_SEARCH_ROWS, type Sheet, type SheetRow } from './sheet';

export interface TableOptions {
  /** For files that do not say. A file that says otherwise is refused. */
  year?: number;
  round?: number;
  /** Without it, a workbook that hides rows of data is refused. */
  hiddenRows?: 'load' | 'skip';
}

const LINES_NAMED = 10;

/** `line 4`, or `lines 4, 7, 9`. */
function linesOf(rows: SheetRow[]): string {
  const named = rows.slice(0, LINES_NAMED).map(({ line }) => line);
  const more = rows.length - named.length;
  const rest = more > 0 ? ` and ${formatCount(more, 'more', 'more')}` : '';
  return `${rows.length > 1 ? 'lines' : 'line'} ${named.join(', ')}${rest}`;
}

function findHeader({ rows }: Sheet, kinds: Kinds) {
  const readHeader = headerReader(kinds);
  const headers = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => readHeader(cells));
  const ratings = headers.map(ratingOf);
  const index = ratings.indexOf(Math.max(...ratings));
  const [header, row] = [headers[index], rows[index]];
  return header && row && { header, index, headings: row.cells, line: row.line };
}

function faultOf(header: Header, unknown: string[], options: TableOptions): string | undefined {
  const lacked = lackedBy(header);
  if (lacked.length > 0) {
    const advice = unknown.length > 0 ? `. If it is one of ${unknown.join(', ')}, rename that` : '';
    return `this looks like ${header.kind}, but it has no column ${lacked.join(', ')}${advice}`;
  }
  const names = header.columns.map(({ name }) => name);
  const twice = names.find((name, at) => names.indexOf(name) !== at);
  if (twice) return `two columns give ${twice}. Remove or rename one`;
  const unsaid = OPTION_COLUMNS.filter((name) => header.missing.includes(name) && !options[name]);
  if (unsaid.length === 0) return undefined;
  return `it does not say its ${unsaid.join(' or ')}. Add ${unsaid.map((name) => `--${name}`).join(' and ')}`;
}

/** Leaves out blank rows, repeated headers, a closing total and stray cells beside the table. */
function dataRows({ source }: Sheet, below: SheetRow[], headings: string[], notes: string[]) {
  const repeatsHeader = (cells: string[]) => headings.every((heading, at) => cells[at] === heading);
  const headed = headings.flatMap((heading, at) => (isBlank(heading) ? [] : [at]));
  const rows: SheetRow[] = [];
  const strays: SheetRow[] = [];
  for (const row of below) {
    if (row.cells.every(isBlank) || repeatsHeader(row.cells)) continue;
    (headed.every((at) => isBlank(row.cells[at])) ? strays : rows).push(row);
  }
  if (strays.length > 0)
    notes.push(`Passed over ${source}, ${linesOf(strays)}: nothing stands under a heading.`);

  const last = rows.at(-1);
  if (last && /^(grand)?totals?$/.test(fold(last.cells.find((cell) => !isBlank(cell)) ?? ''))) {
    notes.push(`Passed over ${source}, line ${last.line}: it is a total.`);
    rows.pop();
  }
  return rows;
}

/** Gives each row the year and round of the options, unless its file has its own. */
function applyOptions(
  rows: UntypedRow[],
  header: Header,
  options: TableOptions,
  problems: Problems
) {
  for (const name of OPTION_COLUMNS) {
    const given = options[name];
    if (given === undefined) continue;
    if (header.missing.includes(name)) for (const row of rows) row[name] = given;
    const other = rows.find((row) => (row[name] ?? given) !== given);
    if (other) {
      const cause = `it is of ${name} ${String(other[name])}, but --${name} says ${given}. The option is only for files that do not say`;
      problems.inFile(describePlace(other), cause);
    }
  }
}

/** Tells a sheet's kind by its header and reads its rows. Gives nothing if no header is known. */
export function readTable(sheet: Sheet, kinds: Kinds, options: TableOptions, problems: Problems) {
  const found = findHeader(sheet, kinds);
  if (!found) return undefined;
  const { header, index, headings, line } = found;
  const { source } = sheet;
  const notes = sheet.note ? [sheet.note] : [];
  const table = { kind: header.kind, rows: [] as UntypedRow[], notes };

  let rows = dataRows(sheet, sheet.rows.slice(index + 1), headings, notes);
  const hidden = rows.filter((row) => row.hidden);
  if (hidden.length > 0 && options.hiddenRows === 'skip') {
    notes.push(`Passed over ${source}, hidden ${linesOf(hidden)}.`);
    rows = rows.filter((row) => !row.hidden);
    if (rows.length === 0) return table;
  } else if (hidden.length > 0 && !options.hiddenRows) {
    problems.inFile(
      source,
      `it hides ${linesOf(hidden)}. Add "--hidden-rows skip" to leave hidden rows out, or "--hidden-rows load" to take them too`
    );
    return table;
  }

  const unknown = headings
    .filter((heading, at) => !isBlank(heading) && !header.columns.some(({ index }) => index === at))
    .map(quoted);
  const fault = faultOf(header, unknown, options);
  if (fault) {
    problems.inFile(describePlace({ ...sheet, line }), fault);
    return table;
  }
  if (unknown.length > 0) notes.push(`Ignored in ${source}: column ${unknown.join(', ')}.`);
  table.rows = readRows(sheet, header, headings.length, rows, problems);
  applyOptions(table.rows, header, options, problems);
  return table;
}
