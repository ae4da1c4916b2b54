import { setImmediate as nextTurn } from 'node:timers/promises';

import type { College, CollegeCourse, Cost, Course, DirectoryCollege } from '@mcg/core';

import { groupBy, inChunks } from '../database/rows';
import { snapshot } from '../database/snapshot';
import type { Database, Tables } from '../database/tables';
import { presentIdIn } from './mergedIds';

/**
 * A page takes about 50 ms to read, and students' answers are saved between pages. With smaller
 * pages, a busy server takes longer to build a download than a phone waits for it.
 */
const COLLEGES_PER_PAGE = 500;

export type Versions = Tables['directory'] & {
  /** Latest year first. */
  years: Tables['cutoffYears'][];
};

/** The directory's version is read first, so it is never newer than the years that it lists. */
export async function readVersions(db: Database): Promise<Versions> {
  const directory = await db.selectFrom('directory').selectAll().executeTakeFirstOrThrow();
  const years = await db.selectFrom('cutoffYears').selectAll().orderBy('year', 'desc').execute();
  return { ...directory, years };
}

/**
 * MCC's list also has former codes, colleges for MBBS alone and test entries. So a college that an
 * import named is shown to students only once it has a course.
 */
const shownColleges = (db: Database) =>
  db.selectFrom('colleges').where((eb) => {
    const hasRowIn = (table: 'seats' | 'cutoffs') =>
      eb.exists(eb.selectFrom(table).select('collegeId').whereRef('collegeId', '=', 'colleges.id'));
    const inferred = eb
      .selectFrom('inferredColleges')
      .select('inferredColleges.id')
      .whereRef('inferredColleges.id', '=', 'colleges.id')
      .whereRef('inferredColleges.name', '=', 'colleges.name');
    return eb.or([eb.not(eb.exists(inferred)), hasRowIn('cutoffs'), hasRowIn('seats')]);
  });

export async function readColleges(db: Database, id?: string): Promise<DirectoryCollege[]> {
  const colleges = shownColleges(db).selectAll().orderBy('name').orderBy('id');
  const aliases = db.selectFrom('aliases').selectAll().orderBy('alias');
  const rows = await (id ? aliases.where('collegeId', '=', id) : aliases).execute();
  const byCollege = groupBy(rows, ({ collegeId }) => collegeId);
  return (await (id ? colleges.where('id', '=', id) : colleges).execute()).map((facts) => ({
    ...facts,
    aliases: byCollege.get(facts.id)?.map(({ alias }) => alias) ?? [],
  }));
}

export async function readMergedColleges(db: Database): Promise<Record<string, string>> {
  const merges = await db.selectFrom('mergedColleges').selectAll().orderBy('formerId').execute();
  const presentId = presentIdIn(merges);
  return Object.fromEntries(merges.map(({ formerId }) => [formerId, presentId(formerId)]));
}

export const toCost = (row: Tables['costs']): Cost => ({
  ...row,
  courseCode: row.courseCode || null,
  quota: row.quota || null,
});

export async function readCosts(db: Database): Promise<Cost[]> {
  const costs = await db
    .selectFrom('costs')
    .selectAll()
    .where('collegeId', 'in', shownColleges(db).select('id'))
    .orderBy('collegeId')
    .orderBy('courseCode')
    .orderBy('quota')
    .orderBy('item')
    .execute();
  return costs.map(toCost);
}

export const readCourses = (db: Database): Promise<Course[]> =>
  db.selectFrom('courses').selectAll().orderBy('name').orderBy('code').execute();

/** Reads the rows of some colleges at a time, and lets other requests run in between. */
export async function inPages<Row>(
  db: Database,
  read: (db: Database, collegeIds: string[]) => Promise<Row[]>
): Promise<Row[]> {
  const colleges = await db.selectFrom('colleges').select('id').orderBy('id').execute();
  const ids = colleges.map(({ id }) => id);
  const pages: Row[][] = [];
  for (const page of inChunks(ids, COLLEGES_PER_PAGE)) {
    await nextTurn();
    pages.push(await read(db, page));
  }
  return pages.flat();
}

/** A course with cutoffs is offered even when its seat count was never loaded. */
export function readSeats(db: Database, collegeIds: string[]): Promise<CollegeCourse[]> {
  const offeredIn = (table: 'seats' | 'cutoffs') =>
    db.selectFrom(table).select(['collegeId', 'courseCode']).where('collegeId', 'in', collegeIds);
  return db
    .selectFrom(offeredIn('seats').union(offeredIn('cutoffs')).as('offered'))
    .leftJoin('seats', (join) =>
      join
        .onRef('seats.collegeId', '=', 'offered.collegeId')
        .onRef('seats.courseCode', '=', 'offered.courseCode')
    )
    .select(['offered.collegeId', 'offered.courseCode', 'seats.seats'])
    .orderBy('offered.collegeId')
    .orderBy('offered.courseCode')
    .execute();
}

export async function readQuotas(db: Database, collegeIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('cutoffs')
    .select('quota')
    .distinct()
    .where('collegeId', 'in', collegeIds)
    .execute();
  return rows.map(({ quota }) => quota);
}

export function readCutoffs(
  db: Database,
  collegeIds: string[],
  year: number
): Promise<Tables['cutoffs'][]> {
  return db
    .selectFrom('cutoffs')
    .selectAll()
    .where('collegeId', 'in', collegeIds)
    .where('year', '=', year)
    .orderBy('collegeId')
    .orderBy('courseCode')
    .orderBy('round')
    .orderBy('quota')
    .orderBy('category')
    .execute();
}

export const toCollege = (facts: DirectoryCollege, seats: CollegeCourse[]): College => ({
  ...facts,
  nameLower: facts.name.toLowerCase(),
  courseCodes: seats.map(({ courseCode }) => courseCode),
});

export function readCollege(db: Database, id: string) {
  return snapshot(db).execute(async (trx) => {
    const [facts] = await readColleges(trx, id);
    if (!facts) return undefined;
    const courses = await readSeats(trx, [id]);
    const { updatedAt } = await readVersions(trx);
    return { ...toCollege(facts, courses), courses, updatedAt };
  });
}
