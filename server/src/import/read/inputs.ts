import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';

import { formatCount } from '@mcg/core';

import type { Kinds as ImportKinds } from '../kinds';
import { type Place, Problems, messageOf } from '../problems';
import type { Kinds, ValuesOf } from './columns';
import { readDelimited } from './delimited';
import { isPdf, listFiles } from './files';
import { headerReader, ratingOf } from './header';
import { NotAResult } from './pdf/resultRows';
import type { Sheet } from './sheet';
import { type TableOptions, readTable } from './table';

/** The rows of each kind, as one list for each file or sheet. */
export type Inputs<Given = ImportKinds> = {
  [Kind in keyof Given]: (ValuesOf<Given[Kind]> & Place)[][];
};

export interface ReadOptions extends TableOptions {
  onProgress?: (message: string) => void;
}

const WORKBOOK = /^\.(xls.?|ods)$/i;

async function readSheets(path: string, kinds: Kinds, options: ReadOptions): Promise<Sheet[]> {
  if (isPdf(path) && !kinds.allotments) throw new NotAResult('this command reads no PDF.');
  const bytes = await readFile(path);
  if (isPdf(path)) return [await (await import('./pdf')).readResultPdf(path, bytes, options)];
  if (WORKBOOK.test(extname(path))) return (await import('./workbook')).readWorkbook(path, bytes);
  const readHeader = headerReader(kinds);
  return [readDelimited(path, bytes, (cells) => ratingOf(readHeader(cells)))];
}

const noHeader = (kinds: Kinds) =>
  `no header of ${new Intl.ListFormat('en-IN', { type: 'disjunction' }).format(Object.keys(kinds))} was found. See --help.`;

/** Reads and checks every cell of the files, or throws one error that lists their problems. */
export async function readInputs<Given extends Kinds>(
  paths: readonly string[],
  kinds: Given,
  options: ReadOptions
) {
  const { files, notes } = await listFiles(paths);
  const problems = new Problems();
  const lists = new Map(Object.keys(kinds).map((kind) => [kind, [] as Place[][]]));

  for (const { path, named } of files) {
    let sheets;
    try {
      sheets = await readSheets(path, kinds, options);
    } catch (error) {
      if (error instanceof NotAResult && !named)
        notes.push(`Passed over ${path}: ${error.message}`);
      else problems.inFile(path, messageOf(error));
      continue;
    }
    let hasTable = false;
    for (const sheet of sheets) {
      const table = readTable(sheet, kinds, options, problems);
      if (!table) {
        notes.push(`Passed over ${sheet.source}: it has none of the known headers.`);
        continue;
      }
      hasTable = true;
      notes.push(...table.notes);
      if (table.rows.length === 0) continue;
      lists.get(table.kind)?.push(table.rows);
      options.onProgress?.(
        `Read ${sheet.source}: ${formatCount(table.rows.length, 'row')} of ${table.kind}`
      );
    }
    if (named && !hasTable) problems.inFile(path, noHeader(kinds));
  }
  problems.throwIfAny();
  if ([...lists.values()].every((list) => list.length === 0)) {
    throw new Error(
      [`Nothing was imported: ${paths.join(', ')} has no rows of data.`, ...notes].join('\n  ')
    );
  }
  return { inputs: Object.fromEntries(lists) as Inputs<Given>, notes };
}
