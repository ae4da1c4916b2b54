import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { type QuestionSet, toTables } from '../assessment/content';
import { type TableName, cellsOf, fromCells, sheetKinds } from '../assessment/content/tables';
import { newestQuestionSetId, readQuestionSet, storeQuestionSet } from '../assessment/questionSets';
import type { Database } from '../database/tables';
import { alreadyExists, toCsv, writePrivateFile } from '../import/privateFiles';
import { type ReadOptions, readInputs } from '../import/read/inputs';

const NAMES = ['questions', 'key'] as const;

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

/** A table that is not among the files stays as it is. */
export async function loadQuestions(
  db: Database,
  paths: string[],
  options: ReadOptions & { dryRun?: boolean }
): Promise<{ set: QuestionSet; changed: boolean; notes: string[] }> {
  const before = await currentSet(db);
  const current = toTables(before);
  const { inputs, notes } = await readInputs(paths, sheetKinds(before), options);
  function sheet(name: TableName) {
    const [given, another] = inputs[name];
    if (given && another) {
      throw new Error(
        `Both ${given[0]?.source} and ${another[0]?.source} hold the ${name}. Give only one.`
      );
    }
    return given ?? cellsOf(before, name, current[name]);
  }

  const set = fromCells(before, { questions: sheet('questions'), key: sheet('key') });
  const changed = JSON.stringify(toTables(set)) !== JSON.stringify(current);
  if (changed && !options.dryRun) await storeQuestionSet(db, set);
  return { set, changed, notes };
}
