import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { makeFolder } from '../database/makeFolder';
import { groupBy } from '../database/rows';
import type { Database } from '../database/tables';
import { type Draft, type DraftTable, readDraft } from '../directory/edit/draft';
import { columnsOf } from '../directory/edit/layouts';
import { toCost } from '../directory/queries';
import { costTable } from './costs/rows';
import { ALIAS_SEPARATOR } from './kinds';
import { MEMORY_FILE, memoryOf } from './memory';
import { toCsv } from './privateFiles';

function sheetOf<Row>(table: DraftTable<Row>, rows = table.sorted()): unknown[][] {
  const columns = columnsOf(table.layout);
  return [columns, ...rows.map((row) => columns.map((column) => row[column]))];
}

function collegeSheet(draft: Draft): unknown[][] {
  const aliases = groupBy(draft.aliases.sorted(), ({ collegeId }): unknown => collegeId);
  const [header = [], ...rows] = sheetOf(draft.colleges);
  if (aliases.size === 0) return [header, ...rows];
  const cellOf = (id: unknown) =>
    aliases
      .get(id)
      ?.map(({ alias }) => alias)
      .join(ALIAS_SEPARATOR);
  return [[...header, 'aliases'], ...rows.map((row) => [...row, cellOf(row[0])])];
}

/** Writes the directory as files that import back to the same data, and gives their names. */
export async function exportFolder(db: Database, folder: string): Promise<string[]> {
  const draft = await readDraft(db);
  const years = groupBy(draft.cutoffs.sorted(), ({ year }) => year);
  const costs = draft.costs.sorted().map(toCost);
  const sheets: Record<string, unknown[][]> = {
    colleges: collegeSheet(draft),
    courses: sheetOf(draft.courses),
    seats: sheetOf(draft.seats),
    ...(costs.length > 0 && { costs: costTable(costs) }),
  };
  for (const [year, rows] of years) sheets[`cutoffs-${year}`] = sheetOf(draft.cutoffs, rows);
  const files = Object.entries(sheets).map(([name, rows]) => [`${name}.csv`, toCsv(rows)] as const);

  makeFolder(folder);
  // An older export's file of a year that has gone since would bring that year back.
  const [present] = (await readdir(folder)).filter((name) => !name.startsWith('.'));
  if (present) throw new Error(`${folder} is not empty and is left as it is. Give a new folder.`);
  const contents = new Map<string, string>([...files, [MEMORY_FILE, memoryOf(draft)]]);
  for (const [name, content] of contents)
    await writeFile(join(folder, name), content, { flag: 'wx' });
  return [...contents.keys()].sort();
}
