import { BUILT_IN_QUOTAS, DEFAULT_QUOTAS } from '@mcg/core';

import { estimableQuotas } from '~/data/directory/closingRanks';
import {
  ALL_COURSES,
  type CourseFilters,
  chosenCourses,
  courseWords,
  groupLabel,
  specialtiesOf,
} from '~/data/directory/courses';
import type { CachedDirectory } from '~/data/directory/directory';
import { byDegreeAndName, courseLabel, managementLabel, quotaLabel } from '~/data/directory/labels';

export const stateOptions = ({ states }: CachedDirectory) =>
  states.map((state) => ({ value: state, label: state }));

export const managementOptions = ({ managements }: CachedDirectory) =>
  managements.map((management) => ({ value: management, label: managementLabel(management) }));

export const courseOptions = ({ courses }: CachedDirectory) =>
  [...courses].sort(byDegreeAndName).map((course) => ({
    value: course.code,
    label: courseLabel(course),
    keywords: courseWords(course),
    group: course.degree,
  }));

export const specialtyOptions = ({ courses }: CachedDirectory) =>
  specialtiesOf(courses).map(({ name, group, otherNames }) => ({
    value: name,
    label: name,
    keywords: otherNames.join(' '),
    group: groupLabel(group),
  }));

const DEGREE_DETAILS: Record<string, string> = {
  MD: '3 years, at a medical college',
  MS: '3 years, at a medical college',
  'MD/MS': '3 years; awarded as MD or as MS',
  DNB: 'National Board degree, mostly at a hospital',
  Diploma: '2 years, at a medical college',
  'DNB-Diploma': '2 years, under the National Board',
};

/** The degrees of the chosen specialties, and any that is chosen, so that it can be taken off. */
export function degreeOptions(
  { courses }: CachedDirectory,
  { specialties, degrees }: CourseFilters
) {
  const offered = chosenCourses({ ...ALL_COURSES, specialties }, courses).sort(byDegreeAndName);
  return [...new Set([...offered.map(({ degree }) => degree), ...degrees])].map((degree) => ({
    value: degree,
    label: degree,
    detail: DEGREE_DETAILS[degree],
  }));
}

/** Those with seats in the data, and any that is chosen, so that it can be taken off. */
export function quotaOptions(inData: readonly string[], chosen: readonly string[]) {
  const offered = new Set([...DEFAULT_QUOTAS, ...inData, ...chosen]);
  const ordered = new Set([...BUILT_IN_QUOTAS.filter((quota) => offered.has(quota)), ...offered]);
  return estimableQuotas([...ordered]).map((value) => ({
    value,
    label: quotaLabel(value),
    group: DEFAULT_QUOTAS.includes(value) ? 'Open to all candidates' : 'Only if you are eligible',
  }));
}
