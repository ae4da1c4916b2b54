import type { Database } from '../database/tables';
import { markDirectoryChanged } from '../directory/changes';
import { findSample, removeSample } from '../sample/remove';
import { LAYOUTS } from './bulk';
import { type Kind, kindsWith } from './kinds';
import { planDirectory } from './plan/directory';
import type { LeftOutPolicy } from './plan/leftOut';
import type { Outcome } from './plan/outcome';
import { datedPath, toCsv, writePrivateFile } from './privateFiles';
import { Problems } from './problems';
import { declaredQuotas } from './quotas';
import { type ReadOptions, readInputs } from './read/inputs';
import { type ClassListOptions, planClassLists } from './students';

export interface ImportOptions extends ReadOptions, ClassListOptions {
  /** The folder that gets copies of removed rows. */
  dataDir: string;
  dryRun?: boolean;
  leftOut?: LeftOutPolicy;
  /** From here on, stopping the process could leave passwords of accounts that do not exist. */
  onCommitting?: () => void;
}

export interface ImportReport {
  dryRun: boolean;
  outcomes: Partial<Record<Kind, Outcome>>;
  removesSample: boolean;
  notes: string[];
  /** The files that the import wrote. */
  files: Partial<Record<'seats' | 'cutoffs', string>>;
}

/**
 * Imports all of the files or, with an error that lists their problems, nothing. Reading, comparing
 * and hashing come first, since on SQLite students' answers wait while the transaction is open.
 */
export async function importPaths(
  db: Database,
  paths: readonly string[],
  options: ImportOptions
): Promise<ImportReport> {
  const { dataDir, dryRun = false, leftOut = 'correct', onProgress = () => undefined } = options;
  const { inputs, notes } = await readInputs(paths, kindsWith(await declaredQuotas(db)), options);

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
  const students = await planClassLists(db, inputs.students, options, problems);
  problems.throwIfAny();

  const planned = Object.entries({
    ...directory.tables,
    students: { outcome: { ...students.outcome, removed: [], kept: [] } },
  });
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

  const accounts = await students.prepare(onProgress);
  const directoryQueries = Object.values(directory.tables).flatMap(({ queries }) => queries);
  if (directoryQueries.length === 0 && accounts.isEmpty) return report;

  const files = new Map<string, string>();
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
  const saving = db.transaction().execute(async (trx) => {
    const now = await versionQuery(trx).forUpdate().executeTakeFirstOrThrow();
    if (now.version !== version) {
      throw new Error(
        'Nothing was imported: another command changed the data meanwhile. Run it again.'
      );
    }
    await removeSample(trx);
    for (const query of directoryQueries) await trx.executeQuery(query);
    if (directoryQueries.length > 0) await markDirectoryChanged(trx, { years: directory.years });
    for (const [path, content] of files) await writePrivateFile(path, content);
    options.onCommitting?.();
    await accounts.save(trx);
  });
  await saving.catch(accounts.recover);
  report.notes.push(...accounts.notes);
  return report;
}
