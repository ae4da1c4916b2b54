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

/** The closing ranks, from `lowest` up, of the seats that pass a search's filters. */
export async function seatsOf(db: Database, scope: Scope, lowest = 1): Promise<Sql> {
  return closingRanks(
    countedCutoffs(scope),
    sql`year = ${scope.year} AND closing_rank >= ${lowest}
        AND quota IN ${estimableQuotas(scope.quotas)}
        AND ${await inCourses(db, scope)} AND ${inColleges(scope)}`
  );
}

/** The closing ranks of the seats that a search lists: those within or near its rank. */
export const matchesOf = (db: Database, scope: Scope): Promise<Sql> =>
  seatsOf(db, scope, nearFrom(scope.rank));

export async function countMatches(db: Database, scope: Scope): Promise<number> {
  const query = sql`SELECT json_quote(count(*)) AS json FROM ${await matchesOf(db, scope)}`;
  return (await readJson<number>(db, query)) ?? 0;
}
