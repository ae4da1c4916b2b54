import fc from 'fast-check';

import { SEAT_CATEGORIES, STUDENT_CATEGORIES, searchSchema } from '@mcg/core';

import { readComparison } from '~/data/directory/comparison';
import { readRows } from '~/data/directory/estimate';
import { markOf } from '~/data/directory/marks';
import { readMatches } from '~/data/directory/matches';
import { readRankHistory } from '~/data/directory/trackRecord';
import { findWiderSearches } from '~/data/directory/widerSearches';

import { filledCache } from '../support/cache';
import { readEstimate } from '../support/estimate';
import { contentWithRanks } from '../support/ranks';

const QUOTAS = ['All India', 'Deemed', "St. Mary's, 50%", 'Armed Forces'];
const COURSES = ['MD-PAEDIATRICS', 'MS-SURGERY'];
const searchOf = (fields) => searchSchema.parse({ year: 2024, ...fields });

/** The rule as the manual words it, on one row for each cutoff. */
function naiveEstimate(cutoffs, colleges, search) {
  const own = search.category === 'General' ? ['Open'] : ['Open', search.category];
  const categories = search.pwd ? [...own, ...own.map((name) => `${name} PwD`)] : own;
  const allows = (chosen, value) => chosen.length === 0 || chosen.includes(value);
  const eligible = cutoffs.filter((cutoff) => {
    const { state, management } = colleges.find(({ id }) => id === cutoff.collegeId);
    return (
      cutoff.year === search.year &&
      categories.includes(cutoff.category) &&
      search.quotas.includes(cutoff.quota) &&
      cutoff.quota !== 'Armed Forces' &&
      (search.stray || cutoff.round <= 3) &&
      allows(search.courseCodes, cutoff.courseCode) &&
      allows(search.degrees, cutoff.courseCode.slice(0, 2)) &&
      allows(
        search.specialties,
        cutoff.courseCode === 'MS-SURGERY' ? 'General Surgery' : 'Paediatrics'
      ) &&
      allows(search.states, state) &&
      allows(search.managements, management ?? 'unknown')
    );
  });
  const seat = ({ collegeId, courseCode, quota }) => [collegeId, courseCode, quota].join('\n');
  const beats = (a, b) =>
    (a.closingRank - b.closingRank ||
      b.round - a.round ||
      categories.indexOf(b.category) - categories.indexOf(a.category)) > 0;
  return eligible
    .filter((one) => !eligible.some((other) => seat(other) === seat(one) && beats(other, one)))
    .filter(({ closingRank }) => search.rank * 10 <= closingRank * 11)
    .sort((a, b) => a.closingRank - b.closingRank || (seat(a) < seat(b) ? -1 : 1));
}

async function readAll(db, search, show, limit) {
  const first = await readEstimate(db, search, { show, after: null, limit });
  const rows = [...first.rows];
  for (let page = first; page.rows.length === limit; rows.push(...page.rows)) {
    page = await readEstimate(db, search, { show, after: rows.at(-1), limit });
  }
  return {
    counts: first.counts,
    rows: rows.map(({ college, course, otherClosingRank, ...cutoff }) => cutoff),
  };
}

// Few closing ranks, so that ties are common, and ranks on each side of both their boundaries.
const CLOSING_RANKS = [1, 9, 10, 999, 1000, 1001, 1100, 66_340, 272_727];
const BOUNDARY_RANKS = CLOSING_RANKS.flatMap((closing) => {
  const lastNear = Math.floor((closing * 11) / 10);
  return [closing, closing + 1, lastNear, lastNear + 1];
});

const anyCutoffs = fc.uniqueArray(
  fc.record(
    {
      collegeId: fc.constantFrom('10', '9', 'a', 'B'),
      courseCode: fc.constantFrom(...COURSES),
      year: fc.constantFrom(2023, 2024),
      round: fc.constantFrom(1, 2, 3, 4, 20),
      quota: fc.constantFrom(...QUOTAS),
      category: fc.constantFrom(...SEAT_CATEGORIES),
      closingRank: fc.constantFrom(...CLOSING_RANKS),
    },
    { noNullPrototype: true }
  ),
  { maxLength: 400, size: 'max', selector: ({ closingRank, ...key }) => JSON.stringify(key) }
);
const mostlyAll = (values) => fc.oneof(fc.constant([]), fc.subarray(values));
const anySearch = fc.record({
  rank: fc.constantFrom(...BOUNDARY_RANKS),
  year: fc.constantFrom(2023, 2024),
  category: fc.constantFrom(...STUDENT_CATEGORIES),
  pwd: fc.boolean(),
  stray: fc.boolean(),
  quotas: fc.subarray(QUOTAS, { minLength: 1 }),
  states: mostlyAll(['Kerala', 'Goa']),
  managements: mostlyAll(['government', 'private', 'unknown']),
  specialties: mostlyAll(['Paediatrics', 'General Surgery']),
  degrees: mostlyAll(['MD', 'MS']),
  courseCodes: mostlyAll(COURSES),
});

it('lists, counts, marks and pages as a naive statement of the rule does', async () => {
  const seen = { within: 0, near: 0 };
  const views = fc.tuple(
    anySearch,
    fc.constantFrom('all', 'within', 'near'),
    fc.integer({ min: 1, max: 9 })
  );
  await fc.assert(
    fc.asyncProperty(anyCutoffs, fc.array(views, { minLength: 10 }), async (cutoffs, searches) => {
      const content = contentWithRanks(cutoffs);
      const db = await filledCache(content);
      for (const [search, show, limit] of searches) {
        const all = naiveEstimate(cutoffs, content.directory.colleges, search);
        const within = all.filter(({ closingRank }) => search.rank <= closingRank);
        const near = all.filter(({ closingRank }) => search.rank > closingRank);
        const { counts, rows } = await readAll(db, search, show, limit);
        expect(counts).toEqual({ matches: all.length, within: within.length, near: near.length });
        expect(rows).toEqual({ all, within, near }[show]);
        seen.within += within.length;
        seen.near += near.length;
      }
    }),
    { seed: 4, numRuns: 80 }
  );
  expect(Math.min(seen.within, seen.near)).toBeGreaterThan(30);
});

it('walks the index of ranks for a page, and never for one seat or for the counts', async () => {
  const db = await filledCache(contentWithRanks([{ year: 2023 }, { year: 2024 }]));
  async function walksOf(read) {
    let steps;
    async function getFirstAsync(text, params) {
      steps = await db.getAllAsync(`EXPLAIN QUERY PLAN ${text}`, params);
      return db.getFirstAsync(text, params);
    }
    await read({ ...db, getFirstAsync });
    return steps.flatMap(({ detail }) => /cutoffs_by_rank \((.*)\)/.exec(detail)?.[1] ?? []);
  }
  const search = searchOf({ rank: 900 });
  const page = { show: 'all', otherYear: 2023, after: null, limit: 12 };
  const years = { years: [2024, 2023], partialYears: [] };

  const [walk, ...lookups] = await walksOf((spied) => readRows(spied, search, page));
  expect(walk).toBe('year=? AND closing_rank>?');
  expect(lookups.filter((lookup) => !lookup.includes('quota=?'))).toEqual([]);
  expect(await walksOf((spied) => readMatches(spied, search))).toEqual([]);
  // Only for each year's last rank. A walk for each seat takes a thousand times as long.
  expect(await walksOf((spied) => readRankHistory(spied, search, years))).toEqual(['year=?']);
});

it('marks by whole numbers at both boundaries', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 300_000 }), (closing) => {
      const lastNear = Math.floor((closing * 11) / 10);
      const marks = [closing, closing + 1, lastNear, lastNear + 1].map((rank) =>
        markOf(rank, closing)
      );
      expect(marks).toEqual(['within', 'near', 'near', 'out']);
    }),
    { seed: 4, numRuns: 2000 }
  );
});

it('checks every chosen quota, orders by number, and compares each quota with itself', async () => {
  const db = await filledCache(
    contentWithRanks([
      { closingRank: 4000 },
      { quota: 'Delhi University', closingRank: 7000 },
      { quota: 'Delhi University', round: 2, closingRank: 12_000 },
      { collegeId: 'C2', closingRank: 9500 },
      { year: 2023, closingRank: 50_000 },
      { year: 2023, quota: 'Delhi University', round: 3, closingRank: 8000 },
      { year: 2023, quota: 'Delhi University', round: 4, closingRank: 90_000 },
    ])
  );
  const search = searchOf({ rank: 6000, quotas: ['All India', 'Delhi University'] });
  const { rows } = await readAll(db, search, 'all', 20);
  expect(rows).toMatchObject([
    { collegeId: 'C2', quota: 'All India', round: 1, closingRank: 9500 },
    { collegeId: 'C1', quota: 'Delhi University', round: 2, closingRank: 12_000 },
  ]);
  const compared = await readComparison(db, search, rows);
  expect(
    compared.map(({ closings }) =>
      closings.map((one) => [one.year, one.round, one.closingRank]).sort()
    )
  ).toEqual([
    [[2024, 1, 9500]],
    [
      [2023, 3, 8000],
      [2024, 2, 12_000],
    ],
  ]);
});

it('suggests only the loosened searches that list something', async () => {
  const db = await filledCache(
    contentWithRanks([{ closingRank: 100 }, { collegeId: 'C2', courseCode: 'MS-SURGERY' }])
  );
  const suggested = async (fields) =>
    (await findWiderSearches(db, searchOf({ rank: 900, ...fields }), [2024])).map(
      ({ label }) => label
    );
  expect(await suggested({ states: ['Kerala'] })).toEqual(['All states']);
  expect(await suggested({ states: ['Kerala'], courseCodes: ['MD-PAEDIATRICS'] })).toEqual([
    'Clear filters',
  ]);
  expect(await suggested({ rank: 5000 })).toEqual([]);
});
