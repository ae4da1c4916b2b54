import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { QuestionSet } from '../assessment/content';
import { TABLE_NAMES, fromTables, sheetKinds, toTables } from '../assessment/content/tables';
import { loadQuestionSet, newestQuestionSetId, storeQuestionSet } from '../assessment/questionSets';
import type { Database } from '../database/tables';
import { alreadyExists, toCsv, writePrivateFile } from '../import/privateFiles';
import { type ReadOptions, readInputs } from '../import/read/inputs';

const currentSet = async (db: Database) =>
  (await loadQuestionSet(db, await newestQuestionSetId(db))).set;

export async function exportQuestions(db: Database, folder: string): Promise<string[]> {
  const tables = toTables(await currentSet(db));
  const files = TABLE_NAMES.map((name) => ({ path: join(folder, `${name}.csv`), ...tables[name] }));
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
  for (const name of TABLE_NAMES) {
    const [one, another] = inputs[name].map(([row]) => row?.source);
    if (one && another)
      throw new Error(`Both ${one} and ${another} hold the ${name}. Give only one.`);
  }

  const [questions = current.questions] = inputs.questions;
  const [key = current.key] = inputs.key;
  const set = fromTables(before, { questions, key });
  const changed = JSON.stringify(toTables(set)) !== JSON.stringify(current);
  if (changed && !options.dryRun) await storeQuestionSet(db, set);
  return { set, changed, notes };
}
