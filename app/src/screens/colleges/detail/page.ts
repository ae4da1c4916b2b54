import { BUILT_IN_QUOTAS, type Course, SEPARATE_MERIT_QUOTA } from '@mcg/core';

import type { SeatCutoff } from '~/data/directory/closingRanks';
import type { CollegeRecord } from '~/data/directory/college';
import type { CachedDirectory } from '~/data/directory/directory';
import { byDegreeAndName } from '~/data/directory/labels';
import { type Mark, type Step, markOf } from '~/data/directory/marks';

import { type SeatMove, type SeatYear, courseHistory, isIncomplete, moveOf } from './seatHistory';

export type StepOf = (rank: number, closingRank: number, year: number) => Step;

interface PageOptions {
  /** A student without Rank Scope sees every quota, and no marks. */
  estimates?: boolean;
  /** The year to mark. One that the data lacks gives way to the college's latest. */
  year?: number;
  /** Without it, no seat is Well within. */
  stepOf?: StepOf;
}

export interface QuotaSeat {
  quota: string;
  access: 'own' | 'other' | 'separateMerit';
  /** The rank to hold against this seat. Only a seat that the student can take has one. */
  rank: number | null;
  history: SeatYear[];
  move: SeatMove | null;
  /** It lacks a round in the marked year, or in a year that is otherwise whole. */
  incomplete: boolean;
  verdict: ReturnType<typeof verdictOf>;
}

export interface PageCourse extends Course {
  seats: number | null;
  /** The student's own quotas first. */
  quotas: QuotaSeat[];
  /** The best among its quotas. */
  mark: Mark | null;
}

export type CollegePage = ReturnType<typeof buildCollegePage>;

/** What a course's sheet shows: one of its quotas, in one year. */
export interface ShownSeat {
  page: CollegePage;
  course: PageCourse;
  seat: QuotaSeat;
  entry: SeatYear;
}

const MARKS_BEST_FIRST = ['within', 'near', 'out'] as const;

export function verdictOf(rank: number | null, closing: SeatCutoff | null, stepOf: StepOf) {
  if (rank === null || closing === null) return null;
  const { closingRank, year } = closing;
  const step = stepOf(rank, closingRank, year);
  return { mark: markOf(rank, closingRank), step, rank, closingRank };
}

function accessTo(quota: string, quotas: readonly string[] | null): QuotaSeat['access'] {
  if (quota === SEPARATE_MERIT_QUOTA) return 'separateMerit';
  return quotas === null || quotas.includes(quota) ? 'own' : 'other';
}

const quotaPlace = (quota: string) =>
  BUILT_IN_QUOTAS.includes(quota) ? BUILT_IN_QUOTAS.indexOf(quota) : BUILT_IN_QUOTAS.length;

const ownFirst = (a: QuotaSeat, b: QuotaSeat) =>
  Number(b.access === 'own') - Number(a.access === 'own') ||
  quotaPlace(a.quota) - quotaPlace(b.quota) ||
  (a.quota < b.quota ? -1 : 1);

function yearToMark({ cutoffs }: CollegeRecord, directory: CachedDirectory, wanted?: number) {
  const { years, partialYears, defaultYear } = directory;
  if (wanted !== undefined && years.includes(wanted)) return wanted;
  const own = years.filter((year) => cutoffs.some((cutoff) => cutoff.year === year));
  return own.find((year) => !partialYears.includes(year)) ?? own[0] ?? defaultYear ?? null;
}

export function buildCollegePage(
  record: CollegeRecord,
  directory: CachedDirectory,
  options: PageOptions
) {
  const { college, candidate, costs } = record;
  const { estimates = true, stepOf = markOf } = options;
  const ownRank = estimates ? candidate.rank : null;
  const year = yearToMark(record, directory, options.year);
  const isWhole = (entry: SeatYear) => !directory.partialYears.includes(entry.year);

  function quotaSeat(quota: string, history: SeatYear[]): QuotaSeat {
    const access = accessTo(quota, estimates ? candidate.quotas : null);
    const rank = access === 'own' ? ownRank : null;
    const closing = history.find((entry) => entry.year === year)?.closing ?? null;
    return {
      quota,
      access,
      rank,
      history,
      move: access === 'separateMerit' ? null : moveOf(history.filter(isWhole), candidate),
      incomplete: history.some(
        (entry) => isIncomplete(entry) && (entry.year === year || isWhole(entry))
      ),
      verdict: verdictOf(rank, closing, stepOf),
    };
  }

  const courses = [...record.courses].sort(byDegreeAndName).map((course) => {
    const offered = record.cutoffs.filter(({ courseCode }) => courseCode === course.code);
    const historyOf = courseHistory(record, directory, course.code);
    const quotas = [...new Set(offered.map(({ quota }) => quota))]
      .map((quota) => quotaSeat(quota, historyOf(quota)))
      .sort(ownFirst);
    const mark = MARKS_BEST_FIRST.find((best) =>
      quotas.some(({ verdict }) => verdict?.mark === best)
    );
    return { ...course, quotas, mark: mark ?? null };
  });

  const tally = { well: 0, within: 0, near: 0, out: 0, unmarked: 0 };
  for (const { mark, quotas } of courses) {
    tally[mark ?? 'unmarked'] += 1;
    if (quotas.some(({ verdict }) => verdict?.step === 'well')) tally.well += 1;
  }

  return {
    college,
    candidate,
    rank: ownRank,
    /** Oldest first. */
    years: [...directory.years].reverse(),
    /** Null while the data has no cutoffs. */
    year,
    courses,
    costs,
    stepOf,
    /** The sum of the seat counts that are known, and how many courses have none. */
    seats: {
      known: courses.reduce((sum, { seats }) => sum + (seats ?? 0), 0),
      uncounted: courses.filter(({ seats }) => seats === null).length,
    },
    /** Courses by their mark. `well` is a part of `within`. */
    tally,
  };
}

/** The quota that earned a course its mark, or else its first. */
export const openingSeat = ({ quotas, mark }: PageCourse): QuotaSeat | undefined =>
  quotas.find(({ verdict }) => verdict?.step === 'well') ??
  quotas.find(({ verdict }) => verdict?.mark === mark) ??
  quotas[0];
