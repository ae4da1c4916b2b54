import { type Candidate, SEAT_CATEGORIES, type SeatCategory } from '@mcg/core';

import { markOf } from '~/data/directory/marks';
import { REGULAR_ROUNDS } from '~/data/directory/missingRounds';

import { type SeatYear, countsRound, inOwnCategories } from './seatHistory';

export interface RoundClosing {
  round: number;
  closingRank: number;
}

export interface ChartLine {
  year: number;
  points: RoundClosing[];
}

export interface RoundTable {
  rounds: number[];
  /** Each row has a cell for each round. */
  rows: { category: SeatCategory; own: boolean; cells: (number | 'noAllotment' | 'noData')[] }[];
}

/** The regular rounds, which every year has, and any stray rounds among these. */
export function roundsOf(cutoffs: readonly { round: number }[]): number[] {
  return [...new Set([...REGULAR_ROUNDS, ...cutoffs.map(({ round }) => round)])].sort(
    (a, b) => a - b
  );
}

/** Where each round closed for the student's categories, stray rounds included. */
function closingsByRound({ cutoffs }: SeatYear, candidate: Candidate): RoundClosing[] {
  const own = inOwnCategories(candidate, cutoffs);
  return roundsOf(own).flatMap((round) => {
    const ranks = own.filter((cutoff) => cutoff.round === round).map((c) => c.closingRank);
    return ranks.length > 0 ? [{ round, closingRank: Math.max(...ranks) }] : [];
  });
}

/** A line for each year that has one: `firstYear`, then the others from the latest back. */
export function chartLines(
  history: readonly SeatYear[],
  candidate: Candidate,
  firstYear: number
): ChartLine[] {
  return history
    .map((entry) => ({
      year: entry.year,
      points: closingsByRound(entry, candidate).filter(({ round }) =>
        countsRound(candidate, round)
      ),
    }))
    .filter(({ points }) => points.length > 0)
    .sort((a, b) => Number(b.year === firstYear) - Number(a.year === firstYear) || b.year - a.year);
}

/** The first round in which `rank` was enough. It may be a stray round that does not count. */
export const earliestRound = (entry: SeatYear, candidate: Candidate, rank: number): number | null =>
  closingsByRound(entry, candidate).find(
    ({ closingRank }) => markOf(rank, closingRank) === 'within'
  )?.round ?? null;

/** Every cutoff of a year. The student's `own` categories have a row even when they had no seat. */
export function roundTable(
  { cutoffs, missingRounds }: SeatYear,
  own: readonly SeatCategory[]
): RoundTable {
  const rounds = roundsOf(cutoffs);
  const rows = SEAT_CATEGORIES.filter(
    (category) => own.includes(category) || cutoffs.some((cutoff) => cutoff.category === category)
  ).map((category) => ({
    category,
    own: own.includes(category),
    cells: rounds.map(
      (round) =>
        cutoffs.find((cutoff) => cutoff.category === category && cutoff.round === round)
          ?.closingRank ?? (missingRounds.includes(round) ? 'noData' : 'noAllotment')
    ),
  }));
  return { rounds, rows };
}
