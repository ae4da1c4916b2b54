import {
  type Eligibility,
  type PackedCutoffs,
  SEAT_CATEGORIES,
  SEPARATE_MERIT_QUOTA,
  type SeatCategory,
  eligibleCategories,
  isStrayRound,
} from '@mcg/core';

export interface Seat {
  collegeId: string;
  courseCode: string;
  quota: string;
}

export interface SeatCutoff {
  year: number;
  round: number;
  category: SeatCategory;
  closingRank: number;
}

/** A seat with the cutoff that counts for a student in one year. */
export type SeatClosing = Seat & SeatCutoff;

export type Candidate = Pick<Eligibility, 'category' | 'pwd' | 'stray'>;

/**
 * A cutoff as one number, of which the largest counts: the larger closing rank, then the earlier
 * round, then the earlier category. Scores are stored, so a change here needs a migration.
 */
const scoreOf = (round: number, categoryIndex: number, closingRank: number) =>
  closingRank * 1000 + (99 - round) * 10 + (9 - categoryIndex);

/** A downloaded seat as a row of the `seats` table. A score of 0 means no cutoff. */
export function toSeatRow([collegeId, courseCode, quota, cutoffs]: PackedCutoffs['seats'][number]) {
  const scores = new Array<number>(SEAT_CATEGORIES.length * 2).fill(0);
  const raise = (column: number, score: number) =>
    (scores[column] = Math.max(scores[column] ?? 0, score));
  for (const [round, category, closingRank] of cutoffs) {
    const index = SEAT_CATEGORIES.indexOf(category);
    const score = scoreOf(round, index, closingRank);
    if (!isStrayRound(round)) raise(index * 2, score);
    raise(index * 2 + 1, score);
  }
  const ceiling = Math.max(0, ...cutoffs.map((cutoff) => cutoff[2]));
  return [collegeId, courseCode, quota, ...scores, cutoffs, ceiling];
}

/**
 * The one statement of which cutoff counts: a subquery with a row for each year, college, course
 * and quota whose closing rank for the candidate is at least `lowest`. Its columns are `year`,
 * `college_id`, `course_code`, `quota`, `closing_rank`, `round` and `category`. It takes no
 * parameters, and a condition on `college_id`, or on `course_code`, is answered from an index.
 */
export function closingsSql({ category, pwd, stray }: Candidate, lowest = 1): string {
  const columns = eligibleCategories(category, pwd).map(
    (name) => name.toLowerCase().replace(' ', '_') + (stray ? '_all' : '')
  );
  const score = columns.length > 1 ? `max(${columns.join(', ')})` : columns.join();
  return `(
    SELECT year, college_id, course_code, quota,
      ${score} / 1000 AS closing_rank,
      99 - ${score} / 10 % 100 AS round,
      '${JSON.stringify(SEAT_CATEGORIES)}' ->> (9 - ${score} % 10) AS category
    FROM editions CROSS JOIN seats ON edition = editions.id
    WHERE live AND ceiling >= ${lowest} AND ${score} >= ${lowest * 1000}
  )`;
}

/** Of the chosen quotas, those whose closing rank is a threshold that a rank can be held against. */
export const estimableQuotas = (quotas: readonly string[]): string[] =>
  quotas.filter((quota) => quota !== SEPARATE_MERIT_QUOTA);

/** The arguments of `json_object` that make a row of `closingsSql` a `SeatClosing`. */
export const CLOSING_FIELDS = `'collegeId', college_id, 'courseCode', course_code, 'quota', quota,
  'year', year, 'round', round, 'category', category, 'closingRank', closing_rank`;
