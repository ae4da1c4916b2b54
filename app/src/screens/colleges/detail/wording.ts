import {
  type Candidate,
  eligibleCategories,
  formatCount,
  formatNumber,
  isStrayRound,
} from '@mcg/core';

import type { Placing } from '~/data/directory/placing';

import type { CollegePage, QuotaSeat } from './page';
import type { Absence, Trend } from './seatHistory';

export const ABSENCE_LABELS: Record<Absence, string> = {
  noData: 'No data',
  noAllotment: 'No allotment',
  otherCategories: 'Other categories',
  strayOnly: 'Stray round only',
};

export const ABSENCE_REASONS: Record<Absence, string> = {
  noData: 'We have no records of this course here for that year.',
  noAllotment: 'Our records show no allotment on this quota that year.',
  otherCategories: 'Seats were allotted only in categories other than yours.',
  strayOnly: 'Seats in your categories were allotted only in stray rounds, which are not counted.',
};

export const ACCESS_LABELS: Record<QuotaSeat['access'], string | null> = {
  own: null,
  other: 'Not in your quotas',
  separateMerit: 'Separate merit list',
};

/** `Open, OBC and Open PwD`. */
export const listOf = (items: readonly (string | number)[]): string =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)].filter((part) => part !== '').join(' and ');

/** `Open and OBC seats, rounds 1 to 3`. */
export const coverageLabel = ({ category, pwd, stray }: Candidate): string =>
  `${listOf(eligibleCategories(category, pwd))} seats, ${stray ? 'all rounds' : 'rounds 1 to 3'}`;

export const seatsLabel = (seats: number | null): string =>
  seats === null ? 'Seats not known' : formatCount(seats, 'seat');

export function totalSeatsLabel({ courses, seats: { known, uncounted } }: CollegePage): string {
  if (uncounted === courses.length) return seatsLabel(null);
  return uncounted === 0 ? seatsLabel(known) : `At least ${seatsLabel(known)}`;
}

const REACH = { within: 'within your rank', near: 'near your rank', out: 'out of reach' };

/** One sentence, in a bold part and the rest. */
export function reachHeadline({ courses, tally }: CollegePage, year: number): [string, string] {
  if (tally.unmarked === courses.length) {
    return ['No closing rank', `in ${year} for your categories and quotas`];
  }
  const [first, second] = courses;
  if (first?.mark && !second) return ['The only course', `was ${REACH[first.mark]} in ${year}`];
  return [
    `${tally.within} of ${formatCount(courses.length, 'course')}`,
    `${tally.within === 1 ? 'was' : 'were'} ${REACH.within} in ${year}`,
  ];
}

export function trendSentence({ from, to, change }: Trend): string {
  if (change === null) {
    return `${from} and ${to} cannot be compared: the category or round that set one closing rank is missing from the other year.`;
  }
  if (change === 0) return `It closed at the same rank in ${from} and ${to}.`;
  return `${change < 0 ? 'Harder' : 'Easier'} to get in ${to} than in ${from}, by ${formatCount(Math.abs(change), 'rank')}.`;
}

export function earliestRoundSentence(round: number | null): string {
  if (round === null) return 'Your rank was not enough in any round.';
  return isStrayRound(round)
    ? `Your rank was enough only in a stray round, round ${round}.`
    : `Your rank was first enough in round ${round}.`;
}

export const missingRoundsSentence = (rounds: readonly number[], year: number): string =>
  `Our data for this course in ${year} lacks ${rounds.length === 1 ? 'round' : 'rounds'} ${listOf(rounds)} at every college.`;

export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return (
    formatNumber(place) + ((isTeen ? undefined : ['th', 'st', 'nd', 'rd'][place % 10]) ?? 'th')
  );
}

export const placingHeadline = ({ place, shared, total }: Placing): string =>
  `${shared ? 'Joint ' : ''}${ordinal(place)} of ${formatNumber(total)} by closing rank`;
