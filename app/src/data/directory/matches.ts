import type { Course, Search } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import { closingRanks, countedCutoffs, estimableQuotas } from './closingRanks';
import { choosesCourses, chosenCourses } from './courses';
import { nearFrom } from './marks';
import { type Sql, readJson, sql } from './sql';

/** A search, which the results' search box can narrow to some colleges. */
export type Scope = Search & { collegeIds?: readonly string[] };

const ANY = sql`TRUE`;

/** An empty filter lets everything through. */
const among = (column: Sql, values: readonly string[]) =>
  values.length > 0 ? sql`${column} IN ${values}` : ANY;

async function inCourses(db: Database, scope: Scope): Promise<Sql> {
  if (!choosesCourses(scope)) return ANY;
  const courses = await readJson<Course[]>(
    db,
    sql`SELECT json_group_array(json_object('code', code, 'name', name, 'degree', degree)) AS json
        FROM courses`
  );
  return sql`course_code IN ${chosenCourses(scope, courses ?? []).map(({ code }) => code)}`;
}

function inColleges({ states, managements, collegeIds }: Scope): Sql {
  if (states.length + managements.length === 0 && !collegeIds) return ANY;
  return sql`college_id IN (
    SELECT id FROM colleges
    WHERE ${among(sql`state`, states)}
      AND ${among(sql`coalesce(management, 'unknown')`, managements)}
      AND ${collegeIds ? sql`id IN (SELECT value FROM json_each(${JSON.stringify(collegeIds)}))` : ANY})`;
}

/** True of the rows of `cutoffs` that pass a search's filters. */
export const inSearch = async (db: Database, scope: Scope): Promise<Sql> =>
  sql`year = ${scope.year} AND quota IN ${estimableQuotas(scope.quotas)}
      AND ${await inCourses(db, scope)} AND ${inColleges(scope)}`;

/** The closing ranks of the seats that pass a search's filters, be they in reach or not. */
export const seatsOf = async (db: Database, scope: Scope): Promise<Sql> =>
  closingRanks(countedCutoffs(scope), await inSearch(db, scope));

/** What the counts need of the seats that a search lists: those within or near its rank. */
interface Matches {
  closingRanks: number[];
  courseCodes: string[];
}

export async function readMatches(db: Database, scope: Scope, signal?: AbortSignal) {
  const query = sql`SELECT json_object(
      'closingRanks', json_group_array(closing_rank),
      'courseCodes', json_group_array(DISTINCT course_code)) AS json
    FROM ${await seatsOf(db, scope)} WHERE closing_rank >= ${nearFrom(scope.rank)}`;
  return (await readJson<Matches>(db, query, signal)) as Matches;
}

export const countMatches = async (db: Database, scope: Scope): Promise<number> =>
  (await readMatches(db, scope)).closingRanks.length;
