import { setImmediate as nextTurn } from 'node:timers/promises';

import type { College, CollegeCourse, CollegeFacts, Course } from '@mcg/core';

import type { Database, Tables } from '../database/tables';

/** A few hundred cutoffs, which are read in a millisecond or two. */
const COLLEGES_PER_PAGE = 10;
/** An answer takes several turns of the event loop, and should wait behind one page at most. */
const TURNS_BETWEEN_PAGES = 6;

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

export const readColleges = (db: Database): Promise<CollegeFacts[]> =>
  db.selectFrom('colleges').selectAll().orderBy('name').orderBy('id').execute();

export const readCourses = (db: Database): Promise<Course[]> =>
  db.selectFrom('courses').selectAll().orderBy('name').orderBy('code').execute();

/** Gives the college ids a page at a time, and lets other requests run between the pages. */
export async function* collegePages(db: Database): AsyncGenerator<string[]> {
  const colleges = await db.selectFrom('colleges').select('id').orderBy('id').execute();
  for (let first = 0; first < colleges.length; first += COLLEGES_PER_PAGE) {
    for (let turn = 0; turn < TURNS_BETWEEN_PAGES; turn++) await nextTurn();
    yield colleges.slice(first, first + COLLEGES_PER_PAGE).map(({ id }) => id);
  }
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

export const toCollege = (facts: CollegeFacts, seats: CollegeCourse[]): College => ({
  ...facts,
  aliases: [],
  nameLower: facts.name.toLowerCase(),
  courseCodes: seats.map(({ courseCode }) => courseCode),
});

export function readCollege(db: Database, id: string) {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (trx) => {
      const facts = await trx
        .selectFrom('colleges')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      if (!facts) return undefined;
      const courses = await readSeats(trx, [id]);
      const { updatedAt } = await readVersions(trx);
      return { ...toCollege(facts, courses), courses, updatedAt };
    });
}
