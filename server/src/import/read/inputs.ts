import { formatCount } from '@mcg/core';

import type { Kind, Kinds } from '../kinds';
import { Problems, describePlace, messageOf, quoted } from '../problems';
import { listFiles } from './files';
import { type Header, headerReader, ratingOf } from './header';
import { type Row, findTotalRow, readRows } from './rows';
import { HEADER_SEARCH_ROWS, type Sheet } from './sheet';
import { readSheets } from './sheets';

/** The rows of each kind, as one list for each file or sheet. */
export type Inputs = { [K in Kind]: Row<K>[][] };

export interface ReadOptions {
  /** For files that do not say. A file that says otherwise is refused. */
  year?: number;
  round?: number;
  /** Without it, a workbook that hides rows of data is refused. */
  hiddenRows?: 'load' | 'skip';
  onProgress?: (message: string) => void;
}

const NO_HEADER =
  'no header of colleges, courses, seats, cutoffs or students was found. ' +
  '"medical-college-guide import --help" lists their columns.';

function findHeader({ rows }: Sheet, readHeader: (cells: string[]) => Header | undefined) {
  const headers = rows.slice(0, HEADER_SEARCH_ROWS).map(readHeader);
  const ratings = headers.map(ratingOf);
  const index = ratings.indexOf(Math.max(...ratings));
  const header = headers[index];
  return header && { header, index };
}

function faultOf({ kind, columns, missing }: Header): string | undefined {
  const names = columns.map(({ name }) => name);
  const twice = names.find((name, at) => names.indexOf(name) !== at);
  if (missing.length > 0)
    return `this looks like ${kind}, but it has no column ${missing.join(', ')}`;
  return twice && `two columns give ${twice}. Remove or rename one`;
}

/** Reads and checks every cell of the files, or throws one error that lists their problems. */
export async function readInputs(
  paths: readonly string[],
  kinds: Kinds,
  { onProgress = () => undefined }: ReadOptions
) {
  const { files, passedOver } = await listFiles(paths);
  const readHeader = headerReader(kinds);
  const problems = new Problems();
  const inputs = Object.fromEntries(
    Object.keys(kinds).map((kind) => [kind, []])
  ) as unknown as Inputs;
  const notes = passedOver.map((path) => `Passed over ${path}: not a CSV, TSV or XLSX file.`);

  function take(sheet: Sheet, header: Header, index: number) {
    const fault = faultOf(header);
    if (fault) {
      problems.inFile(describePlace({ ...sheet, line: sheet.lines[index] ?? 0 }), fault);
      return;
    }
    const total = findTotalRow(sheet);
    if (total) notes.push(`Passed over ${describePlace(total)}: it is a total.`);
    const rows = readRows(sheet, { header, start: index, end: total?.index }, problems);
    (inputs[header.kind] as Row<Kind>[][]).push(rows);
    onProgress(`Read ${sheet.source}: ${formatCount(rows.length, 'row')} of ${header.kind}`);
    const ignored = (sheet.rows[index] ?? []).filter(
      (heading, at) => heading.trim() && !header.columns.some((found) => found.index === at)
    );
    if (ignored.length > 0) {
      notes.push(`Ignored in ${sheet.source}: column ${ignored.map(quoted).join(', ')}.`);
    }
  }

  for (const { path, named } of files) {
    let sheets;
    try {
      sheets = await readSheets(path, (cells) => ratingOf(readHeader(cells)));
    } catch (error) {
      problems.inFile(path, messageOf(error));
      continue;
    }
    const tables = sheets.map((sheet) => ({ sheet, found: findHeader(sheet, readHeader) }));
    if (named && !tables.some(({ found }) => found)) problems.inFile(path, NO_HEADER);
    for (const { sheet, found } of tables) {
      if (found) take(sheet, found.header, found.index);
      else notes.push(`Passed over ${sheet.source}: it has none of the known headers.`);
    }
  }
  problems.throwIfAny();
  if (Object.values(inputs).every((lists) => lists.every((rows) => rows.length === 0))) {
    throw new Error(
      [`Nothing was imported: ${paths.join(', ')} has no rows of data.`, ...notes].join('\n  ')
    );
  }
  return { inputs, notes };
}
