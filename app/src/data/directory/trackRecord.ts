import { type Candidate, LAST_REGULAR_ROUND, SEPARATE_MERIT_QUOTA } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import { closingRankIn, closingRanks, countedCutoffs } from './closingRanks';
import type { CachedDirectory } from './directory';
import { BAND_LIMITS, NEAR_SHARE, type WellFrom, bandOf } from './marks';
import { readJson, sql } from './sql';

/** Fewer moves than this say too little about how closing ranks move. */
const ENOUGH_MOVES = 50;

/** A seat's closing rank in two years. It stays a pair, so that comparing with it is exact. */
export type Move = [earlier: number, later: number];

/** How closing ranks moved between the two latest years that are not partial. */
export interface TrackRecord {
  from: number;
  to: number;
  /** The seats that have a closing rank in both years. */
  seats: number;
  /** The share of the earlier year's seats that have none in the later year. */
  vanished: number;
  /** For each band of closing ranks, the fall that 9 seats in 10 did not exceed. */
  margins: Move[];
  /** How often a rank at each step in the earlier year was within in the later one, from 0 to 1. */
  held: { well: number; within: number | null; near: number };
}

/** What the loaded years say about the seats of one category. */
export interface RankHistory {
  /** Null with one year of data, or too few seats. */
  record: TrackRecord | null;
  /** For each year, the largest closing rank before the last regular round. */
  lastEarlyRanks: Record<number, number | null>;
}

const ratio = ([earlier, later]: Move) => later / earlier;
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

function marginOf(ascending: Move[]): Move {
  const tenth = ascending[Math.floor(ascending.length / 10)];
  return tenth && ratio(tenth) < 1 ? tenth : [1, 1];
}

/** Of the ranks from `low` to `high` times the earlier closing rank, the share that held. */
const shareHeld = (move: Move, low: number, high: number) =>
  Math.min(1, Math.max(0, (ratio(move) - low) / (high - low)));

/** `seats` has each seat of the earlier year, with its later closing rank if it has one. */
export function trackRecordOf(
  from: number,
  to: number,
  seats: [earlier: number, later: number | null][]
): TrackRecord | null {
  const moves = seats.filter((seat): seat is Move => seat[1] !== null);
  if (moves.length < ENOUGH_MOVES) return null;
  moves.sort((a, b) => ratio(a) - ratio(b));
  const margins = BAND_LIMITS.map((_, band) => {
    const own = moves.filter(([earlier]) => bandOf(earlier) === band);
    return marginOf(own.length < ENOUGH_MOVES ? moves : own);
  });
  const edge = ([earlier]: Move) => ratio(margins[bandOf(earlier)] ?? [1, 1]);
  const withEdge = moves.filter((move) => edge(move) < 1);
  return {
    from,
    to,
    seats: moves.length,
    vanished: 1 - moves.length / seats.length,
    margins,
    held: {
      well: mean(moves.map((move) => Number(ratio(move) >= edge(move)))),
      within: withEdge.length ? mean(withEdge.map((move) => shareHeld(move, edge(move), 1))) : null,
      near: mean(moves.map((move) => shareHeld(move, 1, 1 + NEAR_SHARE))),
    },
  };
}

export async function readRankHistory(
  db: Database,
  { category, pwd }: Pick<Candidate, 'category' | 'pwd'>,
  { years, partialYears }: Pick<CachedDirectory, 'years' | 'partialYears'>
): Promise<RankHistory> {
  const [to = 0, from = 0] = years.filter((year) => !partialYears.includes(year));
  const counted = countedCutoffs({ category, pwd, stray: false });
  const estimable = sql`quota <> ${SEPARATE_MERIT_QUOTA}`;
  const found = await readJson<{ seats: Move[] } & Pick<RankHistory, 'lastEarlyRanks'>>(
    db,
    sql`SELECT json_object(
          'seats', (
            SELECT json_group_array(json_array(closing_rank, ${closingRankIn(counted, to)}))
            FROM ${closingRanks(counted, sql`year = ${from} AND ${estimable}`)} AS seat),
          'lastEarlyRanks', (
            SELECT json_group_object(year, (
              SELECT max(closing_rank) FROM cutoffs
              WHERE year = years.year AND round < ${LAST_REGULAR_ROUND}
                AND category IN ${counted.categories} AND ${estimable}))
            FROM years)
        ) AS json`
  );
  return {
    record: trackRecordOf(from, to, found?.seats ?? []),
    lastEarlyRanks: found?.lastEarlyRanks ?? {},
  };
}

type Asked = Pick<Candidate, 'stray'> & { rank: number; year: number };

/** Such a rank got a seat only in round 3 or later, once the qualifying percentile was lowered. */
export const isPastEarlyRounds = ({ lastEarlyRanks }: RankHistory, { rank, year }: Asked) =>
  rank > (lastEarlyRanks[year] ?? 0);

export function wellFrom(history: RankHistory | undefined, asked: Asked): WellFrom {
  if (!history?.record || asked.stray || isPastEarlyRounds(history, asked)) return null;
  return history.record.margins.map(([earlier, later]) =>
    Math.ceil((asked.rank * earlier) / later)
  );
}
