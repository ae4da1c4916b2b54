import {
  BUILT_IN_QUOTAS,
  type Course,
  MAX_COMPARE_ROWS,
  MIN_COMPARE_ROWS,
  type Search,
  isStrayRound,
} from '@mcg/core';

import { countedCutoffs } from '~/data/directory/closingRanks';
import type { CachedDirectory } from '~/data/directory/directory';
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

/** `Rounds 1–3`, `Round 1` or `Rounds 1, 3`. */
export function describeRounds(rounds: readonly number[]): string {
  const [first = 0] = rounds;
  if (rounds.length < 2) return rounds.length === 0 ? 'No regular round' : `Round ${first}`;
  const isRun = rounds.every((round, index) => round === first + index);
  return `Rounds ${isRun ? `${first}–${first + rounds.length - 1}` : rounds.join(', ')}`;
}

export const yearLabel = (year: number, { partialYears }: CachedDirectory): string =>
  partialYears.includes(year) ? `${year} (partial)` : String(year);

/** Which seats a search counts. A quota that staff declared is taken for a state's. */
export function describeCoverage(search: Search, directory: CachedDirectory): string {
  const { year, quotas } = search;
  const { lastRound } = countedCutoffs(search);
  const rounds = directory.rounds[year]?.filter((round) => round <= lastRound) ?? [];
  const hasStateQuota = quotas.some((quota) => !BUILT_IN_QUOTAS.includes(quota));
  return [
    `${yearLabel(year, directory)} data`,
    categoryLabel(search),
    `${quotas.join(', ')} ${quotas.length === 1 ? 'quota' : 'quotas'}`,
    describeRounds(rounds) + (rounds.some(isStrayRound) ? ', stray too' : ''),
    hasStateQuota ? 'Other state counselling is not included' : 'State counselling is not included',
  ].join(' · ');
}
