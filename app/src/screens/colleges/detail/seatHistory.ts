import type { Candidate } from '@mcg/core';

import { type SeatCutoff, countedCutoffs } from '~/data/directory/closingRanks';
import type { CollegeRecord } from '~/data/directory/college';

/** Why a year has no closing rank for the student. */
export type Absence = 'noData' | 'noAllotment' | 'otherCategories' | 'strayOnly';

/** One course on one quota in one year. */
export type SeatYear = {
  year: number;
  /** Of every round and category. */
  cutoffs: SeatCutoff[];
  /** The rounds that the data has for this course at any college. */
  roundsOnRecord: number[];
} & ({ closing: SeatCutoff; absence: null } | { closing: null; absence: Absence });

export interface Trend {
  from: number;
  to: number;
  /** Negative when the course became harder to get, and null when the years cannot be compared. */
  change: number | null;
}

export const countsRound = (candidate: Candidate, round: number): boolean =>
  round <= countedCutoffs(candidate).lastRound;

export const inOwnCategories = (candidate: Candidate, cutoffs: readonly SeatCutoff[]) => {
  const { categories } = countedCutoffs(candidate);
  return cutoffs.filter(({ category }) => categories.includes(category));
};

/** An entry for every year of the data, oldest first. */
export function seatHistory(record: CollegeRecord, courseCode: string, quota: string): SeatYear[] {
  return record.years.map(({ year, rounds }) => {
    const isThisSeat = (row: { courseCode: string; quota: string; year: number }) =>
      row.courseCode === courseCode && row.quota === quota && row.year === year;
    const cutoffs = record.cutoffs.filter(isThisSeat);
    const known = { year, cutoffs, roundsOnRecord: rounds[courseCode] ?? [] };
    const closing = record.closings.find(isThisSeat);
    if (closing) return { ...known, closing, absence: null };

    const absent = (absence: Absence) => ({ ...known, closing: null, absence });
    if (inOwnCategories(record.candidate, cutoffs).length > 0) return absent('strayOnly');
    if (cutoffs.length > 0) return absent('otherCategories');
    const onRecord =
      known.roundsOnRecord.length > 0 && record.cutoffs.some((row) => row.year === year);
    return absent(onRecord ? 'noAllotment' : 'noData');
  });
}

/**
 * How the closing rank moved between the last two years. Null unless both have one.
 *
 * A reserved seat that exists in one year only, or a round that the data lacks, moves the figure
 * without any change in demand. So what set each year's figure must exist in the other year too.
 */
export function trendOf(history: readonly SeatYear[], candidate: Candidate): Trend | null {
  const [earlier, later] = history.slice(-2);
  if (!earlier?.closing || !later?.closing) return null;
  const hasLike = ({ cutoffs, roundsOnRecord }: SeatYear, { category, round }: SeatCutoff) =>
    roundsOnRecord.includes(round) &&
    cutoffs.some((other) => other.category === category && countsRound(candidate, other.round));
  const comparable = hasLike(earlier, later.closing) && hasLike(later, earlier.closing);
  return {
    from: earlier.year,
    to: later.year,
    change: comparable ? later.closing.closingRank - earlier.closing.closingRank : null,
  };
}
