import { LAST_REGULAR_ROUND } from '@mcg/core';

import type { CachedDirectory } from './directory';

export const REGULAR_ROUNDS = Array.from({ length: LAST_REGULAR_ROUND }, (_, index) => index + 1);

/** A course at one or two colleges often fills up early, and then has no allotment in a round. */
const MIN_COLLEGES_TO_EXPECT_EVERY_ROUND = 3;

/**
 * The regular rounds that the data lacks for a course in a year: those that the whole year lacks,
 * and those in which a course that several colleges offer has no allotment at any of them.
 */
export function missingRounds(
  { courseRounds, rounds }: Pick<CachedDirectory, 'courseRounds' | 'rounds'>,
  year: number,
  courseCode: string
): number[] {
  const ofCourse = courseRounds.filter((row) => row.courseCode === courseCode);
  const onRecord = ofCourse.some(({ colleges }) => colleges >= MIN_COLLEGES_TO_EXPECT_EVERY_ROUND)
    ? ofCourse.filter((row) => row.year === year).map(({ round }) => round)
    : (rounds[year] ?? []);
  return REGULAR_ROUNDS.filter((round) => !onRecord.includes(round));
}
