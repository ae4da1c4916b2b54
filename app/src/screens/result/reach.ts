import { useMemo } from 'react';

import { type Result, type Search, specialtyOf } from '@mcg/core';

import { useEntitled } from '~/data/account/useStudent';
import type { CourseCounts } from '~/data/directory/courseCounts';
import type { CachedDirectory } from '~/data/directory/directory';
import { candidateLabel } from '~/data/directory/labels';
import { useDirectory } from '~/data/directory/useDirectory';
import { useCourseCounts } from '~/data/directory/useEstimate';
import { useOwnSearch } from '~/data/directory/useOwnSearch';

import { describeCoverage, missingCourseRounds } from '../rankScope/wording';

export interface SeatsInReach {
  within: number;
  /** How many of `within` are paid seats. */
  paid: number;
  /** One of its courses lacks a round that the year has, so the true count may be larger. */
  incomplete: boolean;
  /** The Rank Scope search that lists them. Null when the directory has no such course. */
  search: Search | null;
}

export interface Reach {
  /** `Rank 95,000 · SC`. */
  candidate: string;
  coverage: string;
  sample: boolean;
  /** By the specialty's name in the result. */
  seats: ReadonlyMap<string, SeatsInReach>;
}

/** Adds up Rank Scope's counts for each course into one for each ranked specialty. */
function countSeats(
  { specialtyRanks, guides }: Result,
  search: Search,
  directory: CachedDirectory,
  counts: ReadonlyMap<string, CourseCounts>
): Reach['seats'] {
  const offered = directory.courses.map((course) => ({
    code: course.code,
    specialty: specialtyOf(course).name,
    counts: counts.get(course.code),
  }));
  return new Map(
    specialtyRanks.map(({ specialty }) => {
      const further = guides?.find((guide) => guide.specialty === specialty)?.courseNames ?? [];
      // Faculty and staff each type the name of a course that the vocabulary lacks.
      const wanted = [specialty, ...further].map((name) =>
        specialtyOf({ name }).name.toLowerCase()
      );
      const own = offered.filter((course) => wanted.includes(course.specialty.toLowerCase()));
      const seats = {
        within: own.reduce((sum, course) => sum + (course.counts?.within ?? 0), 0),
        paid: own.reduce((sum, course) => sum + (course.counts?.paid.within ?? 0), 0),
        incomplete: own.some(
          ({ code }) => missingCourseRounds(directory, search.year, code).length > 0
        ),
        search: own.length > 0 ? { ...search, courseCodes: own.map(({ code }) => code) } : null,
      };
      return [specialty, seats];
    })
  );
}

/** `reach` is undefined without the `rankScope` entitlement, a rank or the closing ranks. */
export function useReach(result: Result) {
  const { data: directory } = useDirectory();
  const ownSearch = useOwnSearch();
  const search = useEntitled('rankScope') && directory?.complete ? ownSearch : null;
  const { data: counts, error, refetch } = useCourseCounts(search);
  const reach = useMemo((): Reach | undefined => {
    if (!search || !directory || !counts) return undefined;
    return {
      candidate: candidateLabel(search),
      coverage: describeCoverage(search, directory),
      sample: directory.sample,
      seats: countSeats(result, search, directory, counts),
    };
  }, [result, search, directory, counts]);
  return { reach, error, retry: refetch };
}
