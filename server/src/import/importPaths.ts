import { basename } from 'node:path';

import type { Database } from '../database/tables';
import { SETTING_TABLES, readDraft } from '../directory/edit/draft';
import { lockDirectory, prepareSave } from '../directory/edit/save';
import { findSample, removeSample } from '../directory/sample';
import { kindsWith } from './kinds';
import { readMemories, restoreMemory } from './memory';
import { type DirectoryPlan, planDirectory } from './plan/directory';
import { Problems } from './problems';
import { declaredQuotas } from './quotas';
import { type ReadOptions, readInputs } from './read/inputs';
import { type ClassListOptions, findChanges } from './students/changes';
import { prepareSaving } from './students/saving';

export interface ImportOptions extends ReadOptions, ClassListOptions {
  dryRun?: boolean;
  /** The files are the whole of the lists that they have rows for, and the rest of those goes. */
  replace?: boolean;
  /** From here on, stopping the process could leave passwords of accounts that do not exist. */
  onCommitting?: () => void;
}

export interface ImportReport extends DirectoryPlan {
  dryRun: boolean;
  removesSample: boolean;
  changesDirectory: boolean;
}

async function readPaths(db: Database, paths: readonly string[], options: ImportOptions) {
  // An export's matching.json is read first, since it declares quotas that the sheets beside it use.
  const memories = await readMemories(paths);
  const exported = [...memories.values()].flatMap(({ quotas }) => quotas.flat());
  const kinds = kindsWith([...(await declaredQuotas(db)), ...exported]);
  const sheets = paths.filter((path) => !memories.has(path));
  const { inputs, notes } = await readInputs(sheets, kinds, options);
  const isOfMemory = (note: string) => [...memories.keys()].some((path) => note.includes(path));
  return { memories, inputs, notes: notes.filter((note) => !isOfMemory(note)) };
}

/**
 * Imports all of the files or, with an error that lists their problems, nothing. Reading, comparing
 * and hashing come first, since on SQLite students' answers wait while the transaction is open.
 */
export async function importPaths(
  db: Database,
  paths: readonly string[],
  options: ImportOptions = {}
): Promise<ImportReport> {
  const { dryRun = false, replace = false, year, onProgress = () => undefined } = options;
  const { memories, inputs, notes } = await readPaths(db, paths, options);
  const hasDirectory = Object.entries(inputs).some(
    ([kind, files]) => kind !== 'students' && files.length > 0
  );

  const sample = await findSample(db);
  const draft = await readDraft(db, sample.colleges || !hasDirectory ? SETTING_TABLES : undefined);
  if (hasDirectory) for (const memory of memories.values()) restoreMemory(draft, memory);
  if (inputs.allotments.length > 0) onProgress('Matching institutes and courses');
  const problems = new Problems();
  const plan = planDirectory(draft, inputs, { replace, year, sample: sample.colleges }, problems);
  const students = await findChanges(db, inputs.students.flat(), options, problems);
  problems.throwIfAny();

  const description = `the import of ${paths.map((path) => basename(path)).join(', ')}`;
  const saveDirectory = prepareSave(db, draft, description);
  const report: ImportReport = {
    ...plan,
    dryRun,
    removesSample: sample.colleges || sample.accounts,
    changesDirectory: saveDirectory !== undefined,
    notes: [...notes, ...plan.notes, ...students.notes],
  };
  if (inputs.students.length > 0) report.outcomes.students = students.outcome;
  if (dryRun) return report;

  const changesStudents = students.added.length + students.updates.length > 0;
  if (!saveDirectory && !changesStudents) return { ...report, removesSample: false };
  const accounts = await prepareSaving(db, students, options);
  onProgress('Saving');
  const saving = db.transaction().execute(async (trx) => {
    await lockDirectory(trx, draft.version);
    await removeSample(trx);
    await saveDirectory?.(trx);
    options.onCommitting?.();
    await accounts.save(trx);
  });
  await saving.catch(accounts.recover);
  report.notes.push(...accounts.notes);
  return report;
}
