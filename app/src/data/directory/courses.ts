import { type Course, type Search, specialtyOf } from '@mcg/core';

export type CourseFilters = Pick<Search, 'specialties' | 'degrees' | 'courseCodes'>;

export const ALL_COURSES: CourseFilters = { specialties: [], degrees: [], courseCodes: [] };

export const choosesCourses = ({ specialties, degrees, courseCodes }: CourseFilters): boolean =>
  specialties.length + degrees.length + courseCodes.length > 0;

const allows = (chosen: readonly string[], value: string) =>
  chosen.length === 0 || chosen.includes(value);

export const chosenCourses = (filters: CourseFilters, courses: readonly Course[]): Course[] =>
  courses.filter(
    (course) =>
      allows(filters.courseCodes, course.code) &&
      allows(filters.degrees, course.degree) &&
      (filters.specialties.length === 0 || filters.specialties.includes(specialtyOf(course).name))
  );

/** All that a candidate may type to find a course: `MD Radio-diagnosis Radiology …`. */
export function courseWords(course: Pick<Course, 'name' | 'degree'>): string {
  const { name, otherNames } = specialtyOf(course);
  return [course.degree, course.name, name, ...otherNames].join(' ');
}
