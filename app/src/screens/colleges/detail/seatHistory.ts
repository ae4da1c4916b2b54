import type { Candidate } from '@mcg/core';

import { type SeatCutoff, countedCutoffs } from '~/data/directory/closingRanks';
import type { CollegeRecord } from '~/data/directory/college';
import type { CachedDirectory } from '~/data/directory/directory';
import { missingRounds } from '~/data/directory/missingRounds';

/** Why a year has no closing rank for the student. */
export type Absence = 'noData' | 'noAllotment' | 'otherCategories' | 'strayOnly';

/** One course on one quota in one year. */
export type SeatYear = {
  year: number;
  /** Of every round and category. */
  cutoffs: SeatCutoff[];
  /** The regular rounds that the data lacks for this course. Nothing can be said of them. */
  missingRounds: number[];
} & ({ closing: SeatCutoff; absence: null } | { closing: null; absence: Absence });

/** How a seat's closing rank moved between two years. It says nothing of the next. */
export interface SeatMove {
  from: number;
  to: number;
  kind: 'earlier' | 'later' | 'same' | 'incomplete' | 'otherCategory';
  ranks: number;
}

export const countsRound = (candidate: Candidate, round: number): boolean =>
  round <= countedCutoffs(candidate).lastRound;

export const inOwnCategories = (candidate: Candidate, cutoffs: readonly SeatCutoff[]) => {
  const { categories } = countedCutoffs(candidate);
  return cutoffs.filter(({ category }) => categories.includes(category));
};

/** Something is known of the year, but not every round. */
export const isIncomplete = (entry: SeatYear): boolean =>
  entry.missingRounds.length > 0 && entry.absence !== 'noData';

/** For one course of a college, gives each quota's entry for every year, oldest first. */
export function courseHistory(
  record: CollegeRecord,
  directory: CachedDirectory,
  courseCode: string
): (quota: string) => SeatYear[] {
  const isThisCourse = (row: { courseCode: string }) => row.courseCode === courseCode;
  const courseRounds = directory.courseRounds.filter(isThisCourse);
  const [allCutoffs, closings] = [
    record.cutoffs.filter(isThisCourse),
    record.closings.filter(isThisCourse),
  ];

  const entryOf = (quota: string, year: number): SeatYear => {
    const isThisYear = (row: { year: number }) => row.year === year;
    const isThisSeat = (row: { quota: string; year: number }) =>
      row.quota === quota && isThisYear(row);
    const cutoffs = allCutoffs.filter(isThisSeat);
    const known = {
      year,
      cutoffs,
      missingRounds: missingRounds({ ...directory, courseRounds }, year, courseCode),
    };
    const closing = closings.find(isThisSeat);
    if (closing) return { ...known, closing, absence: null };

    const absent = (absence: Absence) => ({ ...known, closing: null, absence });
    if (inOwnCategories(record.candidate, cutoffs).length > 0) return absent('strayOnly');
    if (cutoffs.length > 0) return absent('otherCategories');
    const onRecord = courseRounds.some(isThisYear) && record.cutoffs.some(isThisYear);
    return absent(onRecord ? 'noAllotment' : 'noData');
  };
  return (quota) => directory.years.map((year) => entryOf(quota, year)).reverse();
}

/**
 * The move between the last two entries. Null unless both have a closing rank.
 *
 * A round that the data lacks, or a reserved seat that exists in one year only, moves the figure
 * without any change in demand, and then the years are not compared.
 */
export function moveOf(history: readonly SeatYear[], candidate: Candidate): SeatMove | null {
  const [earlier, later] = history.slice(-2);
  if (!earlier?.closing || !later?.closing) return null;
  const [before, after] = [earlier.closing, later.closing];
  const ranks = Math.abs(after.closingRank - before.closingRank);
  const move = (kind: SeatMove['kind']) => ({ from: earlier.year, to: later.year, kind, ranks });
  const hasLike = ({ cutoffs }: SeatYear, { category }: SeatCutoff) =>
    cutoffs.some((other) => other.category === category && countsRound(candidate, other.round));

  if (isIncomplete(earlier) || isIncomplete(later)) return move('incomplete');
  if (!hasLike(earlier, after) || !hasLike(later, before)) return move('otherCategory');
  if (ranks * 10 < before.closingRank) return move('same');
  return move(after.closingRank < before.closingRank ? 'earlier' : 'later');
}
