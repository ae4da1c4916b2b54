import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { type QuestionSet, type Table, fromTables, toTables } from '../assessment/content';
import type { Tables } from '../assessment/content/tables';
import { newestQuestionSetId, readQuestionSet, storeQuestionSet } from '../assessment/questionSets';
import type { Database } from '../database/tables';
import { alreadyExists, toCsv, writePrivateFile } from '../import/privateFiles';
import { Problems, messageOf } from '../import/problems';
import { listFiles } from '../import/read/files';
import { HEADER_SEARCH_ROWS, type Sheet, refuseExtraCells } from '../import/read/sheet';
import { readSheets } from '../import/read/sheets';
import { fold } from '../import/spellings';

type TableName = keyof Tables;
const NAMES = ['questions', 'key'] as const;

/** The mark with which an export keeps a cell from being taken as a formula. */
const TEXT_MARK = /^'(?=[=+\-@])/;

const currentSet = async (db: Database) => readQuestionSet(db, await newestQuestionSetId(db));

export async function exportQuestions(db: Database, folder: string): Promise<string[]> {
  const tables = toTables(await currentSet(db));
  const files = NAMES.map((name) => ({ path: join(folder, `${name}.csv`), ...tables[name] }));
  const taken = files.find(({ path }) => existsSync(path));
  if (taken) throw alreadyExists(taken.path);
  for (const { path, header, rows } of files)
    await writePrivateFile(path, toCsv([header, ...rows]));
  return files.map(({ path }) => path);
}

/** Finds each table by its header, in whichever file or sheet it is. */
async function findTables(paths: string[], current: Tables, problems: Problems) {
  const shareOf = (name: TableName, cells: string[]) =>
    current[name].header.filter((heading) => cells.some((cell) => fold(cell) === fold(heading)))
      .length / current[name].header.length;
  const found: Partial<Record<TableName, { sheet: Sheet; headerIndex: number; table: Table }>> = {};

  for (const { path, named } of (await listFiles(paths)).files) {
    const sheets = await readSheets(path, (cells) =>
      Math.max(...NAMES.map((name) => shareOf(name, cells)))
    ).catch((error: unknown) => {
      throw new Error(`${path}: ${messageOf(error)}`);
    });
    const before = Object.keys(found).length;
    for (const sheet of sheets) {
      for (const name of NAMES) {
        const headerIndex = sheet.rows
          .slice(0, HEADER_SEARCH_ROWS)
          .findIndex((cells) => shareOf(name, cells) > 0.5);
        if (headerIndex < 0) continue;
        const earlier = found[name]?.sheet.source;
        if (earlier)
          throw new Error(`Both ${earlier} and ${sheet.source} hold the ${name}. Give only one.`);
        const [header = [], ...rows] = sheet.rows
          .slice(headerIndex)
          .map((cells) => cells.map((cell) => cell.replace(TEXT_MARK, '')));
        found[name] = { sheet, headerIndex, table: { header, rows } };
        rows.forEach((cells, at) => {
          refuseExtraCells(
            cells,
            header,
            { source: sheet.source, line: sheet.lines[headerIndex + 1 + at] ?? 0 },
            problems
          );
        });
      }
    }
    if (named && Object.keys(found).length === before)
      problems.inFile(path, 'it has the header of neither the questions nor the key.');
  }
  return found;
}

/** A table that is not among the files stays as it is. */
export async function loadQuestions(
  db: Database,
  paths: string[],
  { dryRun = false }
): Promise<{ set: QuestionSet; changed: boolean }> {
  const set = await currentSet(db);
  const current = toTables(set);
  const problems = new Problems();
  const found = await findTables(paths, current, problems);
  problems.throwIfAny();
  if (!found.questions && !found.key)
    throw new Error(`Neither the questions nor the key is in ${paths.join(', ')}.`);

  const reading = fromTables(set, {
    questions: found.questions?.table ?? current.questions,
    key: found.key?.table ?? current.key,
  });
  for (const { table, row, column, cause } of reading.ok ? [] : reading.problems) {
    const { sheet, headerIndex = 0 } = found[table] ?? {};
    const source = sheet?.source ?? `The ${table} in use`;
    if (row === null) problems.inFile(`${source}, column ${column}`, cause);
    else
      problems.inCell({ source, line: sheet?.lines[headerIndex + row - 1] ?? row }, column, cause);
  }
  if (!reading.ok) throw problems.toError();

  const changed = JSON.stringify(toTables(reading.set)) !== JSON.stringify(current);
  if (changed && !dryRun) await storeQuestionSet(db, reading.set);
  return { set: reading.set, changed };
}
