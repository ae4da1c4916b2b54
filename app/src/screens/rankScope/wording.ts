import {
  BUILT_IN_QUOTAS,
  MAX_COMPARE_ROWS,
  MIN_COMPARE_ROWS,
  type Search,
  type SearchFilters,
  formatNumber,
  isStrayRound,
} from '@mcg/core';

import { countedCutoffs } from '~/data/directory/closingRanks';
import { chosenCourses, specialtyGroupsOf } from '~/data/directory/courses';
import type { CachedDirectory } from '~/data/directory/directory';
import { categoryLabel, courseLabel, managementLabel } from '~/data/directory/labels';
import { missingRounds } from '~/data/directory/missingRounds';
import { regionsOf } from '~/data/directory/regions';
import type { RankHistory } from '~/data/directory/trackRecord';

export const TICK_TO_COMPARE = `Tick ${MIN_COMPARE_ROWS} to ${MAX_COMPARE_ROWS} rows to compare them`;

const NAMED_IN_FULL = 3;

/** `Goa, Kerala, Punjab and 4 more`. */
export function shortList(names: readonly string[]): string {
  const named = names.slice(0, NAMED_IN_FULL).join(', ');
  return names.length > NAMED_IN_FULL ? `${named} and ${names.length - NAMED_IN_FULL} more` : named;
}

export const VIEW_LABELS = {
  all: 'All',
  well: 'Well within',
  within: 'Within',
  near: 'Near',
  courses: 'By course',
} as const;

/** A set that is chosen whole goes by its own name: `South, Goa`. */
function withSets(chosen: readonly string[], sets: { label: string; values: string[] }[]) {
  const whole = sets.filter(
    ({ values }) => values.length > 1 && values.every((value) => chosen.includes(value))
  );
  const rest = chosen.filter((name) => !whole.some(({ values }) => values.includes(name)));
  return shortList([...whole.map(({ label }) => label), ...rest]);
}

type Offered = Pick<CachedDirectory, 'courses' | 'states'>;

/** Each filter in a few words. Empty for one that lets everything through. */
export function filterNames(filters: SearchFilters, { courses, states }: Offered) {
  const courseName = (code: string) => {
    const course = courses.find((other) => other.code === code);
    return course ? courseLabel(course) : code;
  };
  return {
    courses: shortList(filters.courseCodes.map(courseName)),
    specialties:
      filters.specialties.length > 0
        ? withSets(filters.specialties, specialtyGroupsOf(courses))
        : '',
    degrees: shortList(filters.degrees),
    states: withSets(filters.states, regionsOf(states)),
    managements: shortList(filters.managements.map(managementLabel)),
  };
}

/** Empty when no filter narrows the search. */
export const describeFilters = (filters: SearchFilters, offered: Offered): string =>
  Object.values(filterNames(filters, offered)).filter(Boolean).join(' · ');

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

/** Follows the coverage: the chosen courses that lack a round which their year has. */
export function describeMissingRounds(search: Search, directory: CachedDirectory): string {
  const coursesByGap = new Map<string, string[]>();
  for (const course of chosenCourses(search, directory.courses)) {
    const missing = missingCourseRounds(directory, search.year, course.code);
    if (missing.length === 0) continue;
    const gap = describeRounds(missing);
    coursesByGap.set(gap, [...(coursesByGap.get(gap) ?? []), courseLabel(course)]);
  }
  return [...coursesByGap]
    .map(([gap, names]) => ` · ${gap} not on record for ${shortList(names)}`)
    .join('');
}

/** The coverage already names the rounds that the whole year lacks. */
export const missingCourseRounds = (directory: CachedDirectory, year: number, code: string) =>
  missingRounds(directory, year, code).filter((round) => directory.rounds[year]?.includes(round));

/** Null unless the rank is past every closing rank of rounds 1 and 2, and rounds 1 to 3 are on record. */
export function describeLateRank(
  history: RankHistory,
  { rank, year }: Search,
  { rounds }: CachedDirectory
) {
  const last = history.lastEarlyRanks[year];
  if (!last || rank <= last || ![1, 2, 3].every((round) => rounds[year]?.includes(round)))
    return null;
  return `In ${year}, rounds 1 and 2 ended at rank ${formatNumber(last)} in your categories. A rank like yours got a seat only from round 3, after the qualifying percentile was lowered. That is decided anew each year, so no seat is Well within.`;
}
