import { type Course, type Specialty } from '@mcg/core';

import type { CourseCounts } from '~/data/directory/courseCounts';
import {
  ALL_COURSES,
  type CourseFilters,
  choosesCourses,
  chosenCourses,
  specialtiesOf,
} from '~/data/directory/courses';
import { byDegreeAndName } from '~/data/directory/labels';

type Counts = ReadonlyMap<string, CourseCounts>;

export interface CourseLine {
  course: Course;
  /** Undefined when no seat of the course passes the search's filters. */
  counts: CourseCounts | undefined;
}

export interface SpecialtyLines {
  specialty: Specialty;
  hasMatch: boolean;
  lines: CourseLine[];
  /** Where a chosen course has no match: the specialty's courses that a wider search matches. */
  instead: CourseLine[];
}

const isMatched = ({ counts }: CourseLine) => (counts?.matches ?? 0) > 0;

/**
 * The specialties with a match, then those without. A chosen course is named even if it has no
 * seat. `wider` counts the same search in every course and with any management.
 */
export function bySpecialty(
  filters: CourseFilters,
  courses: readonly Course[],
  counts: Counts,
  wider: Counts = new Map()
): SpecialtyLines[] {
  const listed = chosenCourses(filters, courses).filter(
    ({ code }) => choosesCourses(filters) || counts.has(code)
  );
  const cards = specialtiesOf(listed).map((specialty) => {
    const ofSpecialty = { ...ALL_COURSES, specialties: [specialty.name] };
    const own = chosenCourses(ofSpecialty, courses).sort(byDegreeAndName);
    const linesOf = (found: Counts, some: Course[]) =>
      some.map((course) => ({ course, counts: found.get(course.code) }));
    const lines = linesOf(
      counts,
      own.filter((course) => listed.includes(course))
    );
    const matched = lines.filter(isMatched).map(({ course }) => course);
    const others = matched.length < lines.length ? own.filter((one) => !matched.includes(one)) : [];
    return {
      specialty,
      hasMatch: matched.length > 0,
      lines: [...lines.filter(isMatched), ...lines.filter((line) => !isMatched(line))],
      instead: linesOf(wider, others).filter(isMatched),
    };
  });
  return cards.sort((a, b) => Number(b.hasMatch) - Number(a.hasMatch));
}
