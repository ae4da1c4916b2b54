import { type Course, SPECIALTY_GROUPS, type Search, type Specialty, specialtyOf } from '@mcg/core';

export type CourseFilters = Pick<Search, 'specialties' | 'degrees' | 'courseCodes'>;

export const ALL_COURSES: CourseFilters = { specialties: [], degrees: [], courseCodes: [] };

export const choosesCourses = ({ specialties, degrees, courseCodes }: CourseFilters): boolean =>
  specialties.length + degrees.length + courseCodes.length > 0;

const specialtiesByCourseName = new Map<string, Specialty>();

/** Reading a course's name is slow, and the form asks for every course's at each keystroke. */
function cachedSpecialtyOf({ name }: Pick<Course, 'name'>): Specialty {
  const specialty = specialtiesByCourseName.get(name) ?? specialtyOf({ name });
  specialtiesByCourseName.set(name, specialty);
  return specialty;
}

const allows = (chosen: readonly string[], value: string) =>
  chosen.length === 0 || chosen.includes(value);

export const chosenCourses = (filters: CourseFilters, courses: readonly Course[]): Course[] =>
  courses.filter(
    (course) =>
      allows(filters.courseCodes, course.code) &&
      allows(filters.degrees, course.degree) &&
      (filters.specialties.length === 0 ||
        filters.specialties.includes(cachedSpecialtyOf(course).name))
  );

/** All that a candidate may type to find a course: `MD Radio-diagnosis Radiology …`. */
export function courseWords(course: Pick<Course, 'name' | 'degree'>): string {
  const { name, otherNames } = cachedSpecialtyOf(course);
  return [course.degree, course.name, name, ...otherNames].join(' ');
}

const groupPlace = ({ group }: Specialty) =>
  group === null ? SPECIALTY_GROUPS.length : SPECIALTY_GROUPS.indexOf(group);

/** The specialties that these courses teach, by group and then by name. */
export function specialtiesOf(courses: readonly Course[]): Specialty[] {
  const byName = new Map(
    courses.map(cachedSpecialtyOf).map((specialty) => [specialty.name, specialty])
  );
  return [...byName.values()].sort(
    (a, b) =>
      groupPlace(a) - groupPlace(b) || (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1)
  );
}

export const groupLabel = (group: Specialty['group']): string =>
  group === null ? 'Other' : group.charAt(0).toUpperCase() + group.slice(1);

/** Clinical, para-clinical and pre-clinical, each with the names of its specialties on offer. */
export function specialtyGroupsOf(courses: readonly Course[]) {
  const specialties = specialtiesOf(courses);
  return SPECIALTY_GROUPS.map((group) => ({
    label: groupLabel(group),
    values: specialties.filter((one) => one.group === group).map(({ name }) => name),
  })).filter(({ values }) => values.length > 0);
}

/** A link or an older saved search names courses by code, and the form picks them in two steps. */
export function asSpecialtiesAndDegrees(
  filters: CourseFilters,
  courses: readonly Course[]
): CourseFilters {
  const { specialties, degrees, courseCodes } = filters;
  if (courseCodes.length === 0) return { specialties, degrees, courseCodes };
  const chosen = chosenCourses(filters, courses);
  const anyDegree = { ...ALL_COURSES, specialties: specialtiesOf(chosen).map(({ name }) => name) };
  if (chosenCourses(anyDegree, courses).length === chosen.length) return anyDegree;
  return { ...anyDegree, degrees: [...new Set(chosen.map(({ degree }) => degree))] };
}
