import {
  type Candidate,
  LAST_REGULAR_ROUND,
  MAX_ROUND,
  SEPARATE_MERIT_QUOTA,
  type Seat,
  type SeatCategory,
  eligibleCategories,
} from '@mcg/core';

import { type Sql, sql } from './sql';

export interface SeatCutoff {
  year: number;
  round: number;
  category: SeatCategory;
  closingRank: number;
}

/** A seat with the cutoff that counts for a candidate in one year. */
export type SeatClosing = Seat & SeatCutoff;

/** The cutoffs that count for a candidate are those of these categories, up to this round. */
export const countedCutoffs = (candidate: Pick<Candidate, 'category' | 'pwd' | 'stray'>) => ({
  categories: eligibleCategories(candidate.category, candidate.pwd),
  lastRound: candidate.stray ? MAX_ROUND : LAST_REGULAR_ROUND,
});
export type Counted = ReturnType<typeof countedCutoffs>;

export const isCounted = ({ categories, lastRound }: Counted) =>
  sql`round <= ${lastRound} AND category IN ${categories}`;

/**
 * A candidate's closing ranks: for each year and seat, the largest among the cutoffs that count.
 * `where` narrows the `cutoffs` table, and should name the years, which lead its key.
 */
export const closingRanks = (counted: Counted, where: Sql): Sql => sql`(
  SELECT year, college_id, course_code, quota, max(closing_rank) AS closing_rank
  FROM cutoffs WHERE ${where} AND ${isCounted(counted)}
  GROUP BY year, college_id, course_code, quota
)`;

/** For a row named `seat`, that seat's closing rank in `year`. */
export function closingRankIn(counted: Counted, year: number): Sql {
  const thisSeat = sql`(year, college_id, course_code, quota)
    = (${year}, seat.college_id, seat.course_code, seat.quota)`;
  return sql`(SELECT closing_rank FROM ${closingRanks(counted, thisSeat)})`;
}

export const EVERY_YEAR = sql`year IN (SELECT year FROM years)`;

/**
 * A row of `closingRanks`, named `seat`, as a `SeatClosing` in JSON. Among equal cutoffs it names
 * the earlier round, and then the earlier of the candidate's categories.
 */
export const seatClosing = ({ categories, lastRound }: Counted): Sql => sql`json((
  SELECT json_object('collegeId', college_id, 'courseCode', course_code, 'quota', quota,
    'year', year, 'round', round, 'category', category, 'closingRank', closing_rank)
  FROM cutoffs JOIN json_each(${JSON.stringify(categories)}) AS own ON own.value = category
  WHERE (year, college_id, course_code, quota, closing_rank)
      = (seat.year, seat.college_id, seat.course_code, seat.quota, seat.closing_rank)
    AND round <= ${lastRound}
  ORDER BY round, own.key LIMIT 1
))`;

/** Of the chosen quotas, those whose closing rank is a threshold that a rank can be held against. */
export const estimableQuotas = (quotas: readonly string[]): string[] =>
  quotas.filter((quota) => quota !== SEPARATE_MERIT_QUOTA);
