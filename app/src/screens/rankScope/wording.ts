import {
  BUILT_IN_QUOTAS,
  type Course,
  LAST_REGULAR_ROUND,
  MAX_COMPARE_ROWS,
  MIN_COMPARE_ROWS,
  type Search,
} from '@mcg/core';

import { categoryLabel, courseLabel, managementLabel } from '~/data/directory/labels';

export const TICK_TO_COMPARE = `Tick ${MIN_COMPARE_ROWS} to ${MAX_COMPARE_ROWS} rows to compare them`;

const NAMED_IN_FULL = 3;

/** `Goa, Kerala, Punjab and 4 more`. */
export function shortList(names: readonly string[]): string {
  const named = names.slice(0, NAMED_IN_FULL).join(', ');
  return names.length > NAMED_IN_FULL ? `${named} and ${names.length - NAMED_IN_FULL} more` : named;
}

export const courseNames = (codes: readonly string[], courses: readonly Course[]): string[] =>
  codes.map((code) => {
    const course = courses.find((other) => other.code === code);
    return course ? courseLabel(course) : code;
  });

/** The courses, states and managements that narrow a search. Empty when none does. */
export const describeFilters = (
  search: Pick<Search, 'courseCodes' | 'states' | 'managements'>,
  courses: readonly Course[]
): string =>
  [courseNames(search.courseCodes, courses), search.states, search.managements.map(managementLabel)]
    .filter((names) => names.length > 0)
    .map(shortList)
    .join(' · ');

export const describeRounds = (stray: boolean): string =>
  stray ? 'All rounds, stray too' : `Rounds 1–${LAST_REGULAR_ROUND}`;

/** Which seats a search counts. A quota that staff declared is taken for a state's. */
export function describeCoverage(search: Search): string {
  const { year, quotas, stray } = search;
  const hasStateQuota = quotas.some((quota) => !BUILT_IN_QUOTAS.includes(quota));
  return [
    `${year} data`,
    categoryLabel(search),
    `${quotas.join(', ')} ${quotas.length === 1 ? 'quota' : 'quotas'}`,
    describeRounds(stray),
    hasStateQuota ? 'Other state counselling is not included' : 'State counselling is not included',
  ].join(' · ');
}
