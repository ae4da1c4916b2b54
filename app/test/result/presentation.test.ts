import fc from 'fast-check';

import { NO_FINDINGS } from '@mcg/core';

import { arrange, paidLabel } from '~/screens/result/presentation';

const career = { residency: 'Wards.', degrees: [], routes: [], practice: [], goalNote: null };

/** Each pair is a specialty's seats within the rank, and how many of those are paid. */
function arranged(counts) {
  const specialtyRanks = counts.map((_, at) => ({
    specialty: `S${at + 1}`,
    rank: at + 1,
    score: 90 - at,
  }));
  const guides = specialtyRanks.map(({ specialty }) => ({ specialty, courseNames: [], career }));
  const seats = new Map(counts.map(([within, paid], at) => [`S${at + 1}`, { within, paid }]));
  return { specialtyRanks, ...arrange({ ...NO_FINDINGS, specialtyRanks, guides }, seats) };
}
const ranksOf = (fits) => fits.map(({ rank }) => rank);

it('names the best fits within reach, and apart those better ones with only paid seats', () => {
  const { reachGroups, careers } = arranged([
    [0, 0],
    [2, 2],
    [0, 0],
    [0, 0],
    [12, 8],
    [1, 0],
    [3, 0],
    [4, 4],
    [9, 0],
  ]);
  expect(reachGroups.map(({ title, fits }) => [title, ranksOf(fits)])).toEqual([
    [null, [5, 6, 7]],
    ['Only in paid (Deemed) seats', [2]],
  ]);
  expect(careers.map(({ why }) => why)).toEqual([
    'Fit no. 1',
    'Fit no. 2',
    'Fit no. 3',
    'Fit no. 5 · Best fit within reach',
  ]);
  expect(reachGroups.map(({ fits }) => paidLabel(fits[0].seats))).toEqual([
    '8 of them paid',
    'paid seats only',
  ]);
});

it('changes no score or order, and names a fit whenever a seat is within reach', () => {
  const seats = fc.tuple(fc.nat(1), fc.nat(1)).map(([unpaid, paid]) => [unpaid + paid, paid]);
  fc.assert(
    fc.property(fc.array(seats, { minLength: 3, maxLength: 12 }), (counts) => {
      const { specialtyRanks, fits, reachGroups, careers } = arranged(counts);
      expect(fits).toMatchObject(specialtyRanks);
      const named = reachGroups.flatMap((group) => group.fits);
      expect(named.filter((fit) => fit.seats.within === 0)).toEqual([]);
      const first = counts.findIndex(([within]) => within > 0) + 1;
      expect(ranksOf(named).includes(first)).toBe(first > 0);
      expect(ranksOf(careers)).toEqual([...new Set([1, 2, 3, named[0]?.rank ?? 1])]);
    }),
    { seed: 1, numRuns: 200 }
  );
});
