import {
  BUILT_IN_QUOTAS,
  type Candidate,
  type CollegeFacts,
  type Course,
  SEPARATE_MERIT_QUOTA,
} from '@mcg/core';

import type { CollegeRecord } from '~/data/directory/college';
import { byDegreeAndName } from '~/data/directory/labels';
import { type Mark, markOf } from '~/data/directory/marks';

import { type SeatYear, type Trend, seatHistory, trendOf } from './seatHistory';

interface PageOptions {
  /** A student without Rank Scope sees every quota, and no marks. */
  estimates?: boolean;
  /** The year to mark. One that the data lacks gives way to the college's latest. */
  year?: number;
}

interface Verdict {
  mark: Mark;
  rank: number;
  closingRank: number;
}

export interface QuotaSeat {
  quota: string;
  access: 'own' | 'other' | 'separateMerit';
  /** The rank to hold against this seat. Only a seat that the student can take has one. */
  rank: number | null;
  history: SeatYear[];
  trend: Trend | null;
  verdict: Verdict | null;
}

export interface PageCourse extends Course {
  seats: number | null;
  /** The student's own quotas first. */
  quotas: QuotaSeat[];
  /** The best among its quotas. */
  mark: Mark | null;
}

export interface CollegePage {
  college: CollegeFacts;
  candidate: Candidate;
  rank: number | null;
  /** Oldest first. */
  years: number[];
  /** Null while the data has no cutoffs. */
  year: number | null;
  courses: PageCourse[];
  /** The sum of the seat counts that are known, and how many courses have none. */
  seats: { known: number; uncounted: number };
  /** Courses by their mark. */
  tally: Record<Mark | 'unmarked', number>;
}

const MARKS_BEST_FIRST = ['within', 'near', 'out'] as const;

export const verdictOf = (rank: number | null, closingRank: number | undefined): Verdict | null =>
  rank === null || closingRank === undefined
    ? null
    : { mark: markOf(rank, closingRank), rank, closingRank };

export const isInReach = ({ mark }: PageCourse): boolean => mark === 'within' || mark === 'near';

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

function yearToMark({ years, cutoffs }: CollegeRecord, wanted: number | undefined) {
  if (wanted !== undefined && years.some(({ year }) => year === wanted)) return wanted;
  if (cutoffs.length > 0) return Math.max(...cutoffs.map(({ year }) => year));
  return years[years.length - 1]?.year ?? null;
}

export function buildCollegePage(record: CollegeRecord, options: PageOptions): CollegePage {
  const { college, candidate } = record;
  const { estimates = true } = options;
  const ownRank = estimates ? candidate.rank : null;
  const year = yearToMark(record, options.year);

  function quotaSeat(courseCode: string, quota: string): QuotaSeat {
    const access = accessTo(quota, estimates ? candidate.quotas : null);
    const rank = access === 'own' ? ownRank : null;
    const history = seatHistory(record, courseCode, quota);
    const closing = history.find((entry) => entry.year === year)?.closing;
    const trend = access === 'separateMerit' ? null : trendOf(history, candidate);
    return { quota, access, rank, history, trend, verdict: verdictOf(rank, closing?.closingRank) };
  }

  const courses = [...record.courses].sort(byDegreeAndName).map((course) => {
    const offered = record.cutoffs.filter(({ courseCode }) => courseCode === course.code);
    const quotas = [...new Set(offered.map(({ quota }) => quota))]
      .map((quota) => quotaSeat(course.code, quota))
      .sort(ownFirst);
    const mark = MARKS_BEST_FIRST.find((best) =>
      quotas.some(({ verdict }) => verdict?.mark === best)
    );
    return { ...course, quotas, mark: mark ?? null };
  });

  const tally = { within: 0, near: 0, out: 0, unmarked: 0 };
  for (const { mark } of courses) tally[mark ?? 'unmarked'] += 1;

  return {
    college,
    candidate,
    rank: ownRank,
    years: record.years.map((entry) => entry.year),
    year,
    courses,
    seats: {
      known: courses.reduce((sum, { seats }) => sum + (seats ?? 0), 0),
      uncounted: courses.filter(({ seats }) => seats === null).length,
    },
    tally,
  };
}

/** The quota that earned a course its mark, or else its first. */
export const openingSeat = ({ quotas, mark }: PageCourse): QuotaSeat | undefined =>
  quotas.find(({ verdict }) => verdict?.mark === mark) ?? quotas[0];
