import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { onTestFinished } from 'vitest';

import { findLastChange } from '../../src/directory/edit/save';
import { type ImportOptions, importPaths } from '../../src/import/importPaths';
import { openTestDatabase } from '../support/databases';
import type { DatabaseKind } from '../support/location';
import { makeScratchDir } from '../support/machine';

export const COLLEGES = `id,name,state,city,management,established
C1,Amber Medical College,Bihar,Patna,government,1946
C2,"Banyan Institute, Kochi",Kerala,Kochi,deemed,
C3,Cedar Hospital,Kerala,,,
`;
export const COURSES = `code,name,degree
MED,General Medicine,MD
SUR,General Surgery,MS
`;
export const cutoffsFile = (...rows: string[]) =>
  ['collegeId,courseCode,year,round,quota,category,closingRank', ...rows, ''].join('\n');
export const studentsFile = (...rows: string[]) =>
  ['email,name,enrollmentId,entitlements,active,password', ...rows, ''].join('\n');

export const readCsv = (path: string): Record<string, string>[] =>
  parse(readFileSync(path), { bom: true, columns: true });

/** A folder of staff's files, removed when the test ends. */
export function openFolder() {
  const folder = makeScratchDir('files');
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  function write(name: string, content: string | Uint8Array) {
    const path = join(folder, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
    return path;
  }
  return { folder, write };
}

/** A database and a folder. Unless `empty`, the colleges and courses above are imported. */
export async function openOffice(kind: DatabaseKind = 'sqlite', { empty = false } = {}) {
  const { db, dataDir } = await openTestDatabase(kind);
  const { folder, write } = openFolder();
  const loadPaths = (paths: string[], options: Partial<ImportOptions> = {}) =>
    importPaths(db, paths, options);
  const load = (
    content: string | Uint8Array,
    options?: Partial<ImportOptions>,
    name = 'file.csv'
  ) => loadPaths([write(name, content)], options);
  if (!empty)
    await loadPaths([write('base/colleges.csv', COLLEGES), write('base/courses.csv', COURSES)]);

  return {
    db,
    dataDir,
    folder,
    write,
    load,
    loadPaths,
    undo: async () => (await findLastChange(db)).undo(),
    colleges: () => db.selectFrom('colleges').selectAll().orderBy('id').execute(),
    students: () => db.selectFrom('students').selectAll().orderBy('email').execute(),
    /** Sorted, in the form of a file's lines. */
    async cutoffs() {
      const rows = await db.selectFrom('cutoffs').selectAll().execute();
      return rows.map((row) => Object.values(row).join()).sort();
    },
    versions: async () => ({
      directory: await db.selectFrom('directory').select('version').execute(),
      years: await db
        .selectFrom('cutoffYears')
        .select(['year', 'version'])
        .orderBy('year')
        .execute(),
    }),
  };
}
