import type { CollegeFacts, Course, RowFilter } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import {
  type SeatClosing,
  closingRankIn,
  countedCutoffs,
  isCounted,
  seatClosing,
} from './closingRanks';
import { BAND_LIMITS, type WellFrom, nearFrom } from './marks';
import { type Scope, inSearch } from './matches';
import { type Sql, readJson, sql } from './sql';

export interface Match extends SeatClosing {
  college: Pick<CollegeFacts, 'name' | 'city' | 'state'>;
  course: Pick<Course, 'name' | 'degree'>;
  /** In the page's `otherYear`. Null when the seat had none for the candidate. */
  otherClosingRank: number | null;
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

/**
 * One page of a search's rows. It walks the cutoffs in the order of their index, and keeps each
 * that is its seat's closing rank, so a page costs the same however many rows follow it.
 */
export async function readRows(db: Database, scope: Scope, request: PageRequest) {
  const { after, limit, otherYear = 0 } = request;
  const counted = countedCutoffs(scope);
  const onward = after
    ? sql`(${ORDER}) > ${[after.closingRank, after.collegeId, after.courseCode, after.quota]}`
    : sql`closing_rank >= ${nearFrom(scope.rank)}`;
  const rows = await readJson<Match[]>(
    db,
    sql`WITH page AS (
          SELECT DISTINCT year, ${ORDER} FROM cutoffs AS seat
          WHERE ${onward} AND ${shownRows(scope.rank, request)} AND ${await inSearch(db, scope)}
            AND ${isCounted(counted)} AND closing_rank = ${closingRankIn(counted, scope.year)}
          ORDER BY ${ORDER} LIMIT ${limit})
        SELECT json_group_array(json_insert(${seatClosing(counted)},
          '$.college', json_object('name', colleges.name, 'city', city, 'state', state),
          '$.course', json_object('name', courses.name, 'degree', degree),
          '$.otherClosingRank', ${closingRankIn(counted, otherYear)}
        ) ORDER BY ${ORDER}) AS json
        FROM page AS seat
        JOIN colleges ON colleges.id = college_id
        JOIN courses ON courses.code = course_code`,
    request.signal
  );
  return rows ?? [];
}
