import {
  type Candidate,
  eligibleCategories,
  formatCount,
  formatNumber,
  isStrayRound,
} from '@mcg/core';

import { listOf, roundsLabel } from '~/data/directory/labels';
import { REGULAR_ROUNDS } from '~/data/directory/missingRounds';
import type { Placing } from '~/data/directory/placing';

import type { CollegePage, PageCourse, QuotaSeat } from './page';
import {
  type Absence,
  type SeatMove,
  type SeatYear,
  countsRound,
  isIncomplete,
} from './seatHistory';

const ABSENCES: Record<Absence, { label: string; reason: string }> = {
  noData: { label: 'No data', reason: 'We have no records of this course here for that year.' },
  noAllotment: {
    label: 'No allotment',
    reason: 'Our records show no allotment on this quota that year.',
  },
  otherCategories: {
    label: 'Other categories',
    reason: 'Our records show allotments only in categories other than yours.',
  },
  strayOnly: {
    label: 'Stray round only',
    reason: 'Seats in your categories were allotted only in stray rounds, which are not counted.',
  },
};

const NONE_ON_RECORD = {
  label: 'None on record',
  reason: 'The rounds on record that count for you have no seat in your categories.',
};

/** Why a year has no closing rank. With a round missing, nobody can tell. */
export const absenceWords = (entry: SeatYear & { absence: Absence }) =>
  isIncomplete(entry) ? NONE_ON_RECORD : ABSENCES[entry.absence];

export const ACCESS_LABELS: Record<QuotaSeat['access'], string | null> = {
  own: null,
  other: 'Not in your quotas',
  separateMerit: 'Separate merit list',
};

/** `Open and OBC seats`. */
export const categoriesLabel = ({ category, pwd }: Candidate): string =>
  `${listOf(eligibleCategories(category, pwd))} seats`;

/** `Open and OBC seats, rounds 1 to 3`, from the rounds that a year has. */
export function coverageLabel(candidate: Candidate, rounds: readonly number[]): string {
  const counted = rounds.filter((round) => countsRound(candidate, round));
  return categoriesLabel(candidate) + (counted.length > 0 ? `, ${roundsLabel(counted)}` : '');
}

export const seatsLabel = (seats: number | null): string =>
  seats === null ? 'Seats not known' : formatCount(seats, 'seat');

export function totalSeatsLabel({ courses, seats: { known, uncounted } }: CollegePage): string {
  if (uncounted === courses.length) return seatsLabel(null);
  return uncounted === 0 ? seatsLabel(known) : `At least ${seatsLabel(known)}`;
}

const REACH = { within: 'within your rank', near: 'near your rank', out: 'out of reach' };

/** A round that the data lacks could have brought this course within the student's rank. */
const mayBeBetter = ({ mark, quotas }: PageCourse, year: number) =>
  mark !== 'within' &&
  quotas.some(
    ({ access, history }) =>
      access === 'own' &&
      history.some((entry) => entry.year === year && entry.missingRounds.length > 0)
  );

/** One sentence, in a bold part and the rest. */
export function reachHeadline({ courses, tally }: CollegePage, year: number): [string, string] {
  const limited = courses.some((course) => mayBeBetter(course, year));
  const limit = limited ? ', in the rounds on record' : '';
  if (tally.unmarked === courses.length) {
    return ['No closing rank', `in ${year} for your categories and quotas${limit}`];
  }
  const [first, second] = courses;
  if (first?.mark && !second) {
    return ['The only course', `was ${REACH[first.mark]} in ${year}${limit}`];
  }
  return [
    `${tally.within} of ${formatCount(courses.length, 'course')}`,
    `${tally.within === 1 ? 'was' : 'were'} ${REACH.within} in ${year}${limit}`,
  ];
}

export const MOVE_LABELS: Record<SeatMove['kind'], string | null> = {
  earlier: 'Closed earlier',
  later: 'Closed later',
  same: 'About the same',
  otherCategory: 'Not comparable',
  incomplete: null,
};

export function moveSentence({ from, to, kind, ranks }: SeatMove): string {
  const unlike = `${from} and ${to} cannot be compared:`;
  if (kind === 'incomplete') return `${unlike} our data lacks a round.`;
  if (kind === 'otherCategory') {
    return `${unlike} the category that set one closing rank had no seat in the other year.`;
  }
  if (kind === 'same') return `It closed at about the same rank in ${from} and ${to}.`;
  return `It closed ${formatCount(ranks, 'rank')} ${kind} in ${to} than in ${from}.`;
}

/** `round` is the first on record in which the rank was enough. */
export function earliestRoundSentence(round: number | null, { missingRounds }: SeatYear): string {
  if (round === null) {
    const onRecord = REGULAR_ROUNDS.filter((regular) => !missingRounds.includes(regular));
    return `Your rank was not enough in ${onRecord.length > 0 ? roundsLabel(onRecord) : 'the rounds on record'}.`;
  }
  const where = isStrayRound(round) ? `a stray round, round ${round}` : `round ${round}`;
  const isFirst = missingRounds.every((missing) => missing > round);
  return `Your rank was ${isFirst ? 'first enough' : 'enough'} in ${where}.`;
}

export const missingRoundsSentence = ({ year, missingRounds }: SeatYear): string =>
  `Incomplete: our data for this course in ${year} lacks ${roundsLabel(missingRounds)} at every college. The seat may have closed at a later rank.`;

/** Which colleges a seat is ranked among. */
export const peersLabel = (quota: string, entry: SeatYear): string =>
  `this course on the ${quota} quota in your categories in ${entry.year}${isIncomplete(entry) ? ', in the rounds on record' : ''}`;

export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return (
    formatNumber(place) + ((isTeen ? undefined : ['th', 'st', 'nd', 'rd'][place % 10]) ?? 'th')
  );
}

export const placingHeadline = ({ place, shared, total }: Placing): string =>
  `${shared ? 'Joint ' : ''}${ordinal(place)} of ${formatNumber(total)} by closing rank`;
