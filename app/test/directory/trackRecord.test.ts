import fc from 'fast-check';

import { searchSchema } from '@mcg/core';

import { readDirectory } from '~/data/directory/directory';
import { bandOf, stepOf } from '~/data/directory/marks';
import { readRankHistory, trackRecordOf, wellFrom } from '~/data/directory/trackRecord';

import { filledCache } from '../support/cache';
import { readEstimate } from '../support/estimate';
import { contentWithRanks } from '../support/ranks';

const SEEDED = { seed: 12, numRuns: 60 };
const GENERAL = { category: 'General', pwd: false } as const;
const closingRank = fc.oneof(
  fc.integer({ min: 1, max: 5000 }),
  fc.integer({ min: 5001, max: 30_000 }),
  fc.integer({ min: 30_001, max: 200_000 })
);
const anyMoves = fc.array(fc.tuple(closingRank, closingRank), {
  minLength: 50,
  maxLength: 400,
  size: 'max',
});
const stepFor = (record, rank, closing) =>
  stepOf(
    rank,
    closing,
    wellFrom({ record, lastEarlyRanks: { 2024: Infinity } }, { rank, year: 2024, stray: false })
  );

/** `count` seats that closed at 1,000 in the first year, and at 701, 702 and so on in the others. */
const seats = (count, years, change = {}) =>
  years.flatMap((year, index) =>
    Array.from({ length: count }, (_, n) => ({
      year,
      collegeId: `C${n}`,
      closingRank: index === 0 ? 1000 : 701 + n,
      ...change,
    }))
  );

async function historyOf(cutoffs) {
  const db = await filledCache(contentWithRanks(cutoffs));
  const directory = await readDirectory(db);
  return { db, directory, ...(await readRankHistory(db, GENERAL, directory)) };
}

it('has a margin that at least 9 seats in 10 kept, in every band with 50 seats', () => {
  fc.assert(
    fc.property(anyMoves, (moves) => {
      const { margins } = trackRecordOf(2023, 2024, moves);
      margins.forEach(([before, after], band) => {
        const own = moves.filter(([earlier]) => bandOf(earlier) === band);
        const judged = own.length >= 50 ? own : moves;
        const fell = judged.filter(([earlier, later]) => later * before < after * earlier);
        const reached = judged.filter(([earlier, later]) => later * before <= after * earlier);
        expect(after).toBeLessThanOrEqual(before);
        expect(fell.length).toBeLessThanOrEqual(judged.length / 10);
        if (after < before) expect(reached.length).toBeGreaterThan(judged.length / 10);
      });
    }),
    SEEDED
  );
});

it('gives one record in any order, in which a step with more room held at least as often', () => {
  fc.assert(
    fc.property(anyMoves, (moves) => {
      const { held } = trackRecordOf(2023, 2024, moves);
      expect(trackRecordOf(2023, 2024, [...moves].reverse()).held.near).toBeCloseTo(held.near);
      expect(held.near).toBeLessThanOrEqual(held.well);
      expect(held.within ?? 0).toBeLessThanOrEqual(1);
    }),
    SEEDED
  );
});

it('marks Well within exactly up to the margin, and never gives a better rank a worse step', () => {
  const STEPS = ['well', 'within', 'near', 'out'];
  fc.assert(
    fc.property(anyMoves, closingRank, (moves, closing) => {
      const record = trackRecordOf(2023, 2024, moves);
      const [earlier, later] = record.margins[bandOf(closing)];
      const edge = Math.floor((closing * later) / earlier);
      if (edge > 0) expect(stepFor(record, edge, closing)).toBe('well');
      expect(stepFor(record, edge + 1, closing)).not.toBe('well');
      const steps = [edge + 1, closing + 1, closing * 2].map((rank) =>
        STEPS.indexOf(stepFor(record, rank, closing))
      );
      expect(steps).toEqual([...steps].sort());
    }),
    SEEDED
  );
});

it('says how often each step held, and how many seats vanished', () => {
  const times = (count, later) => Array(count).fill([1000, later]);
  const record = trackRecordOf(2023, 2024, [
    ...times(5, 500),
    ...times(15, 800),
    ...times(40, 900),
    ...times(40, 1050),
    ...times(25, null),
  ]);
  expect(record).toMatchObject({ seats: 100, margins: Array(3).fill([1000, 800]) });
  const { well, within, near } = record.held;
  expect([well, within, near, record.vanished].map((share) => share.toFixed(2))).toEqual([
    '0.95',
    '0.60',
    '0.20',
    '0.20',
  ]);
});

it.each([
  ['one year', seats(60, [2024])],
  ['49 seats in both years', seats(49, [2023, 2024])],
  ['seats of another category', seats(60, [2023, 2024], { category: 'SC' })],
  ['seats on a separate merit list', seats(60, [2023, 2024], { quota: 'Armed Forces' })],
  ['stray rounds alone', seats(60, [2023, 2024], { round: 4 })],
  ['one whole year and a partial one', [...seats(60, [2023, 2024]), { year: 2023, round: 2 }]],
])('has no track record from %s', async (_, cutoffs) => {
  expect((await historyOf(cutoffs)).record).toBeNull();
});

it('passes over a partial year, for the record and as the default', async () => {
  const { directory, record } = await historyOf([
    ...seats(50, [2023, 2024, 2025]),
    ...[2023, 2024].map((year) => ({ year, round: 2, category: 'SC' })),
    { year: 2023, round: 4 },
  ]);
  expect(directory).toMatchObject({
    defaultYear: 2024,
    partialYears: [2025],
    rounds: { 2025: [1] },
  });
  expect(record).toMatchObject({ from: 2023, to: 2024, seats: 50 });
});

it('lists no row as Well within with stray rounds, or for a rank past rounds 1 and 2', async () => {
  const late = [2023, 2024].map((year) => ({
    year,
    collegeId: 'Late',
    round: 3,
    closingRank: 9000,
  }));
  const { db, ...history } = await historyOf([...seats(50, [2023, 2024]), ...late]);
  async function wellRows(fields) {
    const search = searchSchema.parse({ year: 2024, ...fields });
    const request = {
      show: 'well',
      wellFrom: wellFrom(history, search),
      after: null,
      limit: 99,
    } as const;
    return (await readEstimate(db, search, request)).rows.length;
  }
  // The margin is 706 in 1,000, so rank 500 needs a closing rank of 709.
  expect(await wellRows({ rank: 500 })).toBe(43);
  expect(await wellRows({ rank: 500, stray: true })).toBe(0);
  expect([await wellRows({ rank: 750 }), await wellRows({ rank: 751 })]).toEqual([1, 0]);
});
