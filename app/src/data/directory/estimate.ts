import type { CollegeFacts, Course, Search } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import {
  type SeatClosing,
  closingRanks,
  countedCutoffs,
  estimableQuotas,
  seatClosing,
} from './closingRanks';
import { nearFrom } from './marks';
import { type Sql, readJson, sql } from './sql';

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
  /** Of the whole search, whatever is shown. */
  counts: MatchCounts;
  rows: Match[];
}

interface PageRequest {
  show: MatchFilter;
  /** The last row of the page before. */
  after: SeatClosing | null;
  limit: number;
}

/** An empty filter lets everything through. */
const among = (column: Sql, values: readonly string[]) =>
  values.length > 0 ? sql`${column} IN ${values}` : sql`TRUE`;

/** The closing ranks of the seats that a search lists. */
function matchesOf(search: Search): Sql {
  const { rank, year, quotas, courseCodes, states, managements } = search;
  const inColleges = sql`college_id IN (
    SELECT id FROM colleges WHERE ${among(sql`state`, states)}
      AND ${among(sql`coalesce(management, 'unknown')`, managements)})`;
  return closingRanks(
    countedCutoffs(search),
    sql`year = ${year} AND closing_rank >= ${nearFrom(rank)} AND quota IN ${estimableQuotas(quotas)}
        AND ${among(sql`course_code`, courseCodes)}
        AND ${states.length + managements.length > 0 ? inColleges : sql`TRUE`}`
  );
}

export async function countMatches(db: Database, search: Search): Promise<number> {
  const query = sql`SELECT json_quote(count(*)) AS json FROM ${matchesOf(search)}`;
  return (await readJson<number>(db, query)) ?? 0;
}

const ORDER = sql`closing_rank, college_id, course_code, quota`;

/** One page of a search's rows, in one call to SQLite. */
export async function readEstimate(
  db: Database,
  search: Search,
  { show, after, limit }: PageRequest
): Promise<EstimatePage> {
  const within = sql`closing_rank >= ${search.rank}`;
  const shown = { all: sql`TRUE`, within, near: sql`NOT ${within}` }[show];
  const onward = after
    ? sql`(${ORDER}) > ${[after.closingRank, after.collegeId, after.courseCode, after.quota]}`
    : sql`TRUE`;
  const page = await readJson<EstimatePage>(
    db,
    sql`WITH matches AS MATERIALIZED ${matchesOf(search)}
        SELECT json_object(
          'counts', (
            SELECT json_object('matches', count(*), 'within', count(*) FILTER (WHERE ${within}),
              'near', count(*) FILTER (WHERE NOT ${within}))
            FROM matches),
          'rows', json_group_array(json_insert(${seatClosing(countedCutoffs(search))},
            '$.college', json_object('name', colleges.name, 'city', city, 'state', state),
            '$.course', json_object('name', courses.name, 'degree', degree)
          ) ORDER BY ${ORDER})
        ) AS json
        FROM (SELECT * FROM matches WHERE ${shown} AND ${onward} ORDER BY ${ORDER} LIMIT ${limit}) AS seat
        JOIN colleges ON colleges.id = college_id
        JOIN courses ON courses.code = course_code`
  );
  return page as EstimatePage;
}
