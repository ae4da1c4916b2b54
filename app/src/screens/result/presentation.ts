import { type Career, PAID_QUOTA, type Preference, type Result, formatNumber } from '@mcg/core';

import type { Reach, SeatsInReach } from './reach';

export const MAX_SCORE = 100;
export const SCORE_NOTE = `A score, from 0 to ${MAX_SCORE}, shows how closely your answers follow a specialty’s daily work. It is not a percentage or a probability.`;
export const PREFERENCES_NOTE = 'How much of each you would like, by your answers in Part 1.';
export const NONE_IN_REACH =
  'No seat on record in these specialties closed at or after your rank, for this category and these quotas.';

export const LEADER_COUNT = 3;
const REACH_COUNT = 3;

/** A ranked specialty with all that is said of it. */
export interface Fit {
  specialty: string;
  rank: number;
  score: number;
  reasons: string[];
  career: Career | null;
  /** Null until the student's rank and the closing ranks are both on the phone. */
  seats: SeatsInReach | null;
}

/** What the screen and the PDF both show. Seats change neither a score nor the order. */
export function arrange(result: Result, seats?: ReadonlyMap<string, SeatsInReach>) {
  const { specialtyRanks, suggestions, caveats, explanation, guides } = result;
  const fits = specialtyRanks.map((ranked, index): Fit => ({
    ...ranked,
    reasons: explanation?.reasons[index] ?? [],
    career: guides?.find(({ specialty }) => specialty === ranked.specialty)?.career ?? null,
    seats: seats?.get(ranked.specialty) ?? null,
  }));

  const reached = fits.filter((fit) => fit.seats && fit.seats.within > 0);
  const inReach = reached
    .filter((fit) => fit.seats?.paid !== fit.seats?.within)
    .slice(0, REACH_COUNT);
  // A specialty with only paid seats is named when it fits better than one of those.
  const lastRank = inReach[REACH_COUNT - 1]?.rank ?? Infinity;
  const paidOnly = reached
    .filter((fit) => fit.rank < lastRank && !inReach.includes(fit))
    .slice(0, REACH_COUNT);
  const bestInReach = inReach[0] ?? paidOnly[0];

  return {
    fits,
    leaders: fits.slice(0, LEADER_COUNT),
    reachGroups: [
      { title: null, fits: inReach },
      { title: `Only in paid (${PAID_QUOTA}) seats`, fits: paidOnly },
    ].filter((group) => group.fits.length > 0),
    careers: fits.flatMap(({ career, ...fit }, index) => {
      const isBestInReach = fit.rank === bestInReach?.rank;
      const why = `Fit no. ${fit.rank}${isBestInReach ? ' · Best fit within reach' : ''}`;
      return career && (index < LEADER_COUNT || isBestInReach) ? [{ ...fit, career, why }] : [];
    }),
    closeCall: explanation?.closeCall ?? null,
    preferences: [...(explanation?.preferences ?? [])].sort(
      (a, b) => (b.mean ?? 0) - (a.mean ?? 0)
    ),
    caveats,
    // A result of release 1.0.0 has its reasons and advice only in `suggestions`, after the caveats.
    advice: explanation?.advice ?? suggestions.slice(caveats.length),
  };
}
export type Arranged = ReturnType<typeof arrange>;

/** "Fit", since "rank" beside a count of seats is the student's rank in the exam. */
export const placeLabel = ({ rank, score }: Fit): string => `Fit no. ${rank} · Score ${score}`;

/** Stands above the rankings, whose counts are far from the disclaimer. */
export const countsNote = ({ candidate }: Reach): string =>
  `${candidate}. Counts of seats are estimates from past closing ranks, and change no score.`;

export const withinLabel = ({ within }: SeatsInReach): string =>
  `${formatNumber(within)} within your rank`;

/** Empty when no seat within the rank is a paid one. */
export function paidLabel({ within, paid }: SeatsInReach): string {
  if (paid === 0) return '';
  return paid === within ? 'paid seats only' : `${formatNumber(paid)} of them paid`;
}

/** What must be said beside a count, on the screen and in the PDF alike. */
export const seatNotes = (seats: SeatsInReach): string[] =>
  [
    paidLabel(seats),
    seats.incomplete ? 'some rounds not on record' : '',
    seats.search ? '' : 'no such course in the college data',
  ].filter(Boolean);

/** Where a preference lies across its picture. The margins leave room for the dot. */
export const placeOnScale = (mean: number): string => `${50 + (mean - 3) * 22}%`;

export const describePreference = ({ label, mean }: Preference): string =>
  `${label}: ${mean === null ? 'not answered' : `${mean} of 5`}`;
