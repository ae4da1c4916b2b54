import { rm } from 'node:fs/promises';

import type { CompiledQuery } from 'kysely';

import type { Database } from '../database/tables';
import { markDirectoryChanged } from '../directory/changes';
import { findSample, removeSample } from '../sample/remove';
import { LAYOUTS } from './bulk';
import { type Kind, kindsWith } from './kinds';
import { planDirectory } from './plan/directory';
import type { LeftOutPolicy } from './plan/leftOut';
import type { Outcome } from './plan/outcome';
import { newAccounts, planStudents } from './plan/students';
import { datedPath, toCsv, writePrivateFile } from './privateFiles';
import { Problems } from './problems';
import { declaredQuotas } from './quotas';
import { readInputs } from './read/inputs';

const STUDENTS_IN_A_STATEMENT = 500;

export interface ImportOptions {
  /** The folder that gets generated passwords, and copies of removed rows. */
  dataDir: string;
  /** Where to write generated passwords instead. */
  passwordsFile?: string;
  dryRun?: boolean;
  leftOut?: LeftOutPolicy;
  onProgress?: (message: string) => void;
  /** From here on, stopping the process could leave passwords of accounts that do not exist. */
  onCommitting?: () => void;
}

export interface ImportReport {
  dryRun: boolean;
  outcomes: Partial<Record<Kind, Outcome>>;
  removesSample: boolean;
  notes: string[];
  /** The files that the import wrote. */
  files: Partial<Record<'passwords' | 'seats' | 'cutoffs', string>>;
}

/**
 * Imports all of the files or, with an error that lists their problems, nothing. Reading, comparing
 * and hashing come first, since on SQLite students' answers wait while the transaction is open.
 */
export async function importPaths(
  db: Database,
  paths: readonly string[],
  {
    dataDir,
    passwordsFile,
    dryRun = false,
    leftOut = 'correct',
    onProgress = () => undefined,
    onCommitting,
  }: ImportOptions
): Promise<ImportReport> {
  const { inputs, notes } = await readInputs(
    paths,
    kindsWith(await declaredQuotas(db)),
    onProgress
  );

  const versionQuery = (from: Database) => from.selectFrom('directory').select('version');
  const { version } = await versionQuery(db).executeTakeFirstOrThrow();
  const sample = await findSample(db);
  const problems = new Problems();
  const directory = await planDirectory(
    db,
    inputs,
    { sample: sample.colleges, policy: leftOut },
    problems
  );
  const students = await planStudents(db, inputs.students, problems);
  problems.throwIfAny();

  const planned = Object.entries({ ...directory.tables, students });
  const report: ImportReport = {
    dryRun,
    outcomes: Object.fromEntries(
      planned
        .filter(([kind]) => inputs[kind as Kind].length > 0)
        .map(([kind, { outcome }]) => [kind, outcome])
    ),
    removesSample: sample.colleges || sample.accounts,
    notes: [...notes, ...directory.notes, ...students.notes],
    files: {},
  };
  if (dryRun) return report;

  const accounts = await newAccounts(students.added, onProgress);
  const directoryQueries = Object.values(directory.tables).flatMap(({ queries }) => queries);
  const studentQueries: CompiledQuery[] = students.updates.map(({ id, set }) =>
    db.updateTable('students').set(set).where('id', '=', id).compile()
  );
  for (let start = 0; start < accounts.length; start += STUDENTS_IN_A_STATEMENT) {
    const rows = accounts.slice(start, start + STUDENTS_IN_A_STATEMENT).map(({ row }) => row);
    studentQueries.push(db.insertInto('students').values(rows).compile());
  }
  if (directoryQueries.length + studentQueries.length === 0) return report;

  const files = new Map<string, string>();
  const generated = accounts.filter((account) => account.generated);
  if (generated.length > 0) {
    const rows = generated.map(({ row, password }) => [
      row.email,
      row.name,
      row.enrollmentId,
      password,
    ]);
    report.files.passwords = passwordsFile ?? datedPath(dataDir, 'passwords', 'csv');
    files.set(
      report.files.passwords,
      toCsv([['email', 'name', 'enrollmentId', 'password'], ...rows])
    );
  }
  for (const table of ['seats', 'cutoffs'] as const) {
    const columns = [...LAYOUTS[table].key, ...LAYOUTS[table].facts];
    const removed: Record<string, unknown>[] = directory.tables[table].removed;
    if (removed.length === 0) continue;
    const path = (report.files[table] = datedPath(dataDir, `removed-${table}`, 'csv'));
    files.set(
      path,
      toCsv([columns, ...removed.map((row) => columns.map((column) => row[column]))])
    );
  }

  onProgress('Saving');
  const written: string[] = [];
  const saving = db.transaction().execute(async (trx) => {
    const now = await versionQuery(trx).forUpdate().executeTakeFirstOrThrow();
    if (now.version !== version) {
      throw new Error(
        'Nothing was imported: another command changed the data meanwhile. Run it again.'
      );
    }
    await removeSample(trx);
    for (const query of [...directoryQueries, ...studentQueries]) await trx.executeQuery(query);
    if (directoryQueries.length > 0) await markDirectoryChanged(trx, { years: directory.years });
    onCommitting?.();
    // Last before the commit: no account exists whose password is not on the disk.
    for (const [path, content] of files) {
      await writePrivateFile(path, content);
      written.push(path);
    }
  });
  await saving.catch(async (error: unknown) => {
    const [account] = generated;
    if (!account || written.length === 0) throw error;
    // A commit whose reply is lost may have gone through.
    const stored = db.selectFrom('students').select('id').where('id', '=', account.row.id);
    const saved = await stored.executeTakeFirst().catch((cause: unknown) => {
      throw new Error(
        `The database stopped answering. The passwords in ${written[0]} are valid only if "students list" shows those students.`,
        { cause }
      );
    });
    if (saved) return;
    for (const path of written) await rm(path);
    throw error;
  });
  return report;
}
