import type { CollegeFacts, Course, Search } from '@mcg/core';

import type { Database, SqlValue } from '~/data/storage/Database';

import { nearFrom } from './marks';
import { readJson } from './readJson';
import { CLOSING_FIELDS, type SeatClosing, closingsSql, estimableQuotas } from './seats';

/** More than the tallest phone shows at once. */
export const FIRST_PAGE_ROWS = 20;

export const MATCH_FILTERS = ['all', 'within', 'near'] as const;
export type MatchFilter = (typeof MATCH_FILTERS)[number];

export interface MatchCounts {
  matches: number;
  within: number;
  near: number;
}

export interface Match extends SeatClosing {
  college: Pick<CollegeFacts, 'name' | 'city' | 'state'>;
  course: Pick<Course, 'name' | 'degree'>;
}

interface EstimatePage {
  /** Of the whole search, whatever is shown. Only the first page has them. */
  counts: MatchCounts | null;
  rows: Match[];
}

interface PageRequest {
  show: MatchFilter;
  /** The last row of the page before. */
  after: SeatClosing | null;
  limit: number;
}

/** A piece of SQL with the values of its placeholders, in order. */
interface Fragment {
  sql: string;
  params: SqlValue[];
}

const fragment = (sql: string, ...params: SqlValue[]): Fragment => ({ sql, params });
const placeholders = (values: readonly unknown[]) => `(${values.map(() => '?').join()})`;
const among = (column: string, values: readonly string[]) =>
  fragment(`${column} IN ${placeholders(values)}`, ...values);
const allOf = (conditions: Fragment[]): Fragment => ({
  sql: conditions.map(({ sql }) => sql).join(' AND '),
  params: conditions.flatMap(({ params }) => params),
});

/** The `FROM` and `WHERE` of the seats that a search lists. */
function matchesOf(search: Search, ...narrower: Fragment[]): Fragment {
  const filter = (column: string, values: readonly string[]) =>
    values.length > 0 ? [among(column, values)] : [];
  const colleges = allOf([
    ...filter('state', search.states),
    ...filter("coalesce(management, 'unknown')", search.managements),
  ]);
  // Only a few states' colleges are worth looking up one by one. A plus keeps SQLite from doing so.
  const byCollege = search.states.length > 0 && search.courseCodes.length === 0;
  const inColleges = `${byCollege ? '' : '+'}college_id IN (SELECT id FROM colleges WHERE ${colleges.sql})`;
  const { sql, params } = allOf([
    fragment('year = ?', search.year),
    ...narrower,
    among('quota', estimableQuotas(search.quotas)),
    ...filter('course_code', search.courseCodes),
    ...(colleges.sql ? [{ sql: inColleges, params: colleges.params }] : []),
  ]);
  return { sql: `FROM ${closingsSql(search, nearFrom(search.rank))} WHERE ${sql}`, params };
}

function countsOf(search: Search): Fragment {
  const { sql, params } = matchesOf(search);
  return {
    sql: `SELECT json_object('matches', matches, 'within', matches - near, 'near', near) AS json
          FROM (SELECT count(*) AS matches, count(*) FILTER (WHERE closing_rank < ?) AS near ${sql})`,
    params: [search.rank, ...params],
  };
}

export async function countMatches(db: Database, search: Search): Promise<number> {
  const { sql, params } = countsOf(search);
  return (await readJson<MatchCounts>(db, sql, params))?.matches ?? 0;
}

const ORDER = 'closing_rank, college_id, course_code, quota';

/** One page of a search's rows, in one call to SQLite. */
export async function readEstimate(
  db: Database,
  search: Search,
  { show, after, limit }: PageRequest
): Promise<EstimatePage> {
  const counts = after ? fragment('SELECT NULL AS json') : countsOf(search);
  const narrower: Fragment[] = [];
  if (show === 'near') narrower.push(fragment('closing_rank < ?', search.rank));
  if (show === 'within') narrower.push(fragment('closing_rank >= ?', search.rank));
  if (show === 'all' && !after) {
    // The near rows usually fill the first page, and then no other row needs sorting.
    const bound = "(SELECT iif(json ->> 'near' >= ?, ?, 1e18) FROM counts)";
    narrower.push(fragment(`closing_rank < ${bound}`, limit, search.rank));
  }
  if (after) {
    const key = [after.closingRank, after.collegeId, after.courseCode, after.quota];
    narrower.push(fragment(`(${ORDER}) > ${placeholders(key)}`, ...key));
  }
  const matches = matchesOf(search, ...narrower);
  const page = await readJson<EstimatePage>(
    db,
    `WITH counts AS MATERIALIZED (${counts.sql})
     SELECT json_object('counts', json((SELECT json FROM counts)), 'rows', json_group_array(json_object(
       ${CLOSING_FIELDS},
       'college', json_object('name', colleges.name, 'city', city, 'state', state),
       'course', json_object('name', courses.name, 'degree', degree)
     ) ORDER BY ${ORDER})) AS json
     FROM (SELECT * ${matches.sql} ORDER BY ${ORDER} LIMIT ?)
     CROSS JOIN colleges ON colleges.id = college_id
     CROSS JOIN courses ON courses.code = course_code`,
    [...counts.params, ...matches.params, limit]
  );
  return page ?? { counts: null, rows: [] };
}
