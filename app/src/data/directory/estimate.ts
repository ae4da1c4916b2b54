import type { CollegeFacts, Course, RowFilter } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import { type SeatClosing, closingRankIn, countedCutoffs, seatClosing } from './closingRanks';
import { BAND_LIMITS, type WellFrom, countSteps } from './marks';
import { type Scope, matchesOf } from './matches';
import { type Sql, readJson, sql } from './sql';

export interface Match extends SeatClosing {
  college: Pick<CollegeFacts, 'name' | 'city' | 'state'>;
  course: Pick<Course, 'name' | 'degree'>;
  /** In the page's `otherYear`. Null when the seat had none for the candidate. */
  otherClosingRank: number | null;
}

interface EstimatePage {
  rows: Match[];
  /** Of every match, shown or not. Only the first page has these two lists. */
  closingRanks: number[];
  courseCodes: string[];
}

export interface PageRequest {
  show: RowFilter;
  /** Needed to show `well`. */
  wellFrom?: WellFrom;
  otherYear?: number;
  /** The last row of the page before. */
  after: SeatClosing | null;
  limit: number;
  /** The form asks anew at each keystroke, and only its last search should take up SQLite. */
  signal?: AbortSignal;
}

function shownRows(rank: number, { show, wellFrom }: PageRequest): Sql {
  if (show === 'all') return sql`TRUE`;
  if (show === 'near') return sql`closing_rank < ${rank}`;
  if (show === 'within') return sql`closing_rank >= ${rank}`;
  if (!wellFrom) return sql`FALSE`;
  const [low = null, middle = null, high = null] = wellFrom;
  return sql`closing_rank >= CASE WHEN closing_rank <= ${BAND_LIMITS[0]} THEN ${low}
    WHEN closing_rank <= ${BAND_LIMITS[1]} THEN ${middle} ELSE ${high} END`;
}

const ORDER = sql`closing_rank, college_id, course_code, quota`;

/** One page of a search's rows. */
export async function readEstimate(db: Database, scope: Scope, request: PageRequest) {
  const { after, limit, otherYear = 0 } = request;
  const counted = countedCutoffs(scope);
  const isFirst = Number(after === null);
  const onward = after
    ? sql`(${ORDER}) > ${[after.closingRank, after.collegeId, after.courseCode, after.quota]}`
    : sql`TRUE`;
  const page = (await readJson<EstimatePage>(
    db,
    sql`WITH matches AS MATERIALIZED ${await matchesOf(db, scope)},
        page AS (
          SELECT * FROM matches WHERE ${shownRows(scope.rank, request)} AND ${onward}
          ORDER BY ${ORDER} LIMIT ${limit})
        SELECT json_object(
          'closingRanks', (SELECT json_group_array(closing_rank) FROM matches WHERE ${isFirst}),
          'courseCodes', (SELECT json_group_array(DISTINCT course_code) FROM matches WHERE ${isFirst}),
          'rows', json_group_array(json_insert(${seatClosing(counted)},
            '$.college', json_object('name', colleges.name, 'city', city, 'state', state),
            '$.course', json_object('name', courses.name, 'degree', degree),
            '$.otherClosingRank', ${closingRankIn(counted, otherYear)}
          ) ORDER BY ${ORDER})
        ) AS json
        FROM page AS seat
        JOIN colleges ON colleges.id = college_id
        JOIN courses ON courses.code = course_code`,
    request.signal
  )) as EstimatePage;
  const { matches, within, near } = countSteps(scope.rank, page.closingRanks, null);
  return { ...page, counts: { matches, within, near } };
}
