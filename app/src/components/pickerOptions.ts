import { BUILT_IN_QUOTAS, DEFAULT_QUOTAS, STUDENT_CATEGORIES } from '@mcg/core';

import { estimableQuotas } from '~/data/directory/closingRanks';
import { courseWords } from '~/data/directory/courses';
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

export const CATEGORY_OPTIONS = STUDENT_CATEGORIES.map((value) => ({ value, label: value }));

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
