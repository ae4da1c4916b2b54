import {
  type Candidate,
  type CollegeFacts,
  type Course,
  type ManagementFilter,
  PAID_QUOTA,
  formatCount,
  formatNumber,
  isStrayRound,
} from '@mcg/core';

const MANAGEMENT_LABELS: Record<ManagementFilter, string> = {
  government: 'Government',
  private: 'Private',
  deemed: 'Deemed',
  central: 'Central',
  unknown: 'Not known',
};

export const managementLabel = (management: ManagementFilter | null): string =>
  MANAGEMENT_LABELS[management ?? 'unknown'];

/** `Kochi, Kerala`, or the state alone. */
export const placeLabel = ({ city, state }: Pick<CollegeFacts, 'city' | 'state'>): string =>
  city === null || city === state ? state : `${city}, ${state}`;

/** The place without what the college's name already ends in. Empty when that is all of it. */
export function placeAfterName({
  name,
  city,
  state,
}: Pick<CollegeFacts, 'name' | 'city' | 'state'>) {
  const isNew = (place: string | null) =>
    place !== null && !name.toLowerCase().endsWith(` ${place.toLowerCase()}`);
  return [...new Set([city, state])].filter(isNew).join(', ');
}

/** `MD Paediatrics`. A name alone is shared across degrees. */
export const courseLabel = ({ degree, name }: Pick<Course, 'degree' | 'name'>): string =>
  `${degree} ${name}`;

export const categoryLabel = ({ category, pwd }: Pick<Candidate, 'category' | 'pwd'>): string =>
  pwd ? `${category} PwD` : category;

/** `Rank 95,000 · SC`, or `SC category` while there is no rank. */
export const candidateLabel = (candidate: Candidate): string =>
  candidate.rank === null
    ? `${categoryLabel(candidate)} category`
    : `Rank ${formatNumber(candidate.rank)} · ${categoryLabel(candidate)}`;

export const roundLabel = (round: number): string =>
  isStrayRound(round) ? `Round ${round} (stray)` : `Round ${round}`;

/** `Open, OBC and Open PwD`. */
export const listOf = (items: readonly (string | number)[]): string =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)].filter((part) => part !== '').join(' and ');

/** `round 3`, `rounds 1 and 2` or `rounds 1 to 3`. */
export function roundsLabel(rounds: readonly number[]): string {
  const [first = 0, last = 0] = [rounds[0], rounds.at(-1)];
  if (rounds.length === 1) return `round ${first}`;
  const isRun = rounds.length > 2 && last - first === rounds.length - 1;
  return `rounds ${isRun ? `${first} to ${last}` : listOf(rounds)}`;
}

export const quotaLabel = (quota: string): string =>
  quota === PAID_QUOTA ? `${quota} (paid seat)` : quota;

/** The quota, unless it goes without saying, as DNB does after "DNB Paediatrics". */
export const quotaAfterCourse = (quota: string, course: string): string[] =>
  course.startsWith(quota) ? [] : [quotaLabel(quota)];

/** How far a student's rank is from a closing rank. */
export function gapLabel(rank: number, closingRank: number): string {
  if (rank === closingRank) return 'Closed at your rank';
  const gap = formatCount(Math.abs(closingRank - rank), 'rank');
  return rank < closingRank ? `${gap} to spare` : `${gap} short`;
}

const DEGREE_ORDER = ['MD', 'MS', 'MD/MS', 'DNB', 'Diploma', 'DNB-Diploma'];
const degreePlace = (degree: string) =>
  DEGREE_ORDER.includes(degree) ? DEGREE_ORDER.indexOf(degree) : DEGREE_ORDER.length;
let collator: Intl.Collator | undefined;
// The first collator loads the locales, which a launch need not wait for.
const compare = (a: string, b: string) => (collator ??= new Intl.Collator('en')).compare(a, b);

/** The common degrees first. */
export const byDegree = (a: string, b: string): number =>
  degreePlace(a) - degreePlace(b) || compare(a, b);

export const byDegreeAndName = (a: Course, b: Course): number =>
  byDegree(a.degree, b.degree) || compare(a.name, b.name);
