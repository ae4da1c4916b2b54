import type { CollegeFacts, Course, Search } from '@mcg/core';

import type { Database, SqlValue } from '~/storage/Database';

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

export interface EstimatePage {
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

type Bind = (value: SqlValue) => string;

/** Numbered parameters, so that a fragment can stand in a query twice. */
function createParameters(): { params: SqlValue[]; bind: Bind } {
  const params: SqlValue[] = [];
  return { params, bind: (value) => `?${params.push(value)}` };
}

/** The `FROM` and `WHERE` of the seats that a search lists. */
function matchesSql(search: Search, bind: Bind): string {
  const among = (column: string, values: readonly string[]) =>
    `${column} IN (${values.map(bind).join()})`;
  const filter = (column: string, values: readonly string[]) =>
    values.length > 0 ? [among(column, values)] : [];
  const ofColleges = [
    ...filter('state', search.states),
    ...filter("coalesce(management, 'unknown')", search.managements),
  ].join(' AND ');
  const conditions = [
    `year = ${bind(search.year)}`,
    `closing_rank >= ${bind(nearFrom(search.rank))}`,
    among('quota', estimableQuotas(search.quotas)),
    ...filter('course_code', search.courseCodes),
    ...(ofColleges ? [`college_id IN (SELECT id FROM colleges WHERE ${ofColleges})`] : []),
  ];
  return `FROM ${closingsSql(search)} WHERE ${conditions.join(' AND ')}`;
}

const countsSql = (matches: string, rank: string) =>
  `SELECT json_object(
     'matches', count(*),
     'within', count(*) FILTER (WHERE closing_rank >= ${rank}),
     'near', count(*) FILTER (WHERE closing_rank < ${rank})
   ) AS json ${matches}`;

export async function countMatches(db: Database, search: Search): Promise<number> {
  const { params, bind } = createParameters();
  return (
    (await readJson<number>(db, `SELECT count(*) AS json ${matchesSql(search, bind)}`, params)) ?? 0
  );
}

const ORDER = 'closing_rank, college_id, course_code, quota';

/** One page of a search's rows, in one call to SQLite. */
export async function readEstimate(
  db: Database,
  search: Search,
  { show, after, limit }: PageRequest
): Promise<EstimatePage> {
  const { params, bind } = createParameters();
  const matches = matchesSql(search, bind);
  const counts = after ? 'NULL' : `json((${countsSql(matches, bind(search.rank))}))`;
  const shown =
    show === 'all' ? '' : `AND closing_rank ${show === 'near' ? '<' : '>='} ${bind(search.rank)}`;
  const key = after && [after.closingRank, after.collegeId, after.courseCode, after.quota];
  const rest = key ? `AND (${ORDER}) > (${key.map(bind).join()})` : '';
  const page = await readJson<EstimatePage>(
    db,
    `SELECT json_object('counts', ${counts}, 'rows', json_group_array(json_object(
       ${CLOSING_FIELDS},
       'college', json_object('name', colleges.name, 'city', city, 'state', state),
       'course', json_object('name', courses.name, 'degree', degree)
     ) ORDER BY ${ORDER})) AS json
     FROM (SELECT * ${matches} ${shown} ${rest} ORDER BY ${ORDER} LIMIT ${bind(limit)})
     CROSS JOIN colleges ON colleges.id = college_id
     CROSS JOIN courses ON courses.code = course_code`,
    params
  );
  return page ?? { counts: null, rows: [] };
}
