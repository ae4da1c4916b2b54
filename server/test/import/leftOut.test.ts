import fc from 'fast-check';
import { expect, it } from 'vitest';

import { settleLeftOut } from '../../src/import/plan/leftOut';

const GRID = [0, 1, 2].flatMap((list) =>
  [0, 1, 2, 3].flatMap((college) => [0, 1, 2].map((category) => ({ list, college, category })))
);
const scope = {
  listOf: ({ list }) => String(list),
  cutBy: ['college', 'category'],
  judgedBy: 'list',
};
const rows = fc.subarray(GRID);
const values = fc.subarray([0, 1, 2, 3]);
const without = (all, some) => all.filter((row) => !some.includes(row));
const settle = (stored, file, policy = 'correct') =>
  settleLeftOut(
    {
      unchanged: file.filter((row) => stored.includes(row)),
      written: without(file, stored),
      leftOut: without(stored, file),
    },
    scope,
    policy
  );
const holds = (property) => fc.assert(property, { seed: 1, numRuns: 300 });

it('removes nothing for a file that is any filter of the stored rows', () => {
  holds(
    fc.property(rows, values, values, values, (stored, lists, colleges, categories) => {
      const file = stored.filter(
        (row) =>
          lists.includes(row.list) &&
          colleges.includes(row.college) &&
          categories.includes(row.category)
      );
      expect(settle(stored, file).removed).toEqual([]);
    })
  );
});

it('removes nothing more when an import is repeated', () => {
  holds(
    fc.property(rows, rows, fc.constantFrom('correct', 'replace'), (stored, file, policy) => {
      const { removed, inDoubt } = settle(stored, file, policy);
      fc.pre(inDoubt.length === 0);
      const after = [...new Set([...without(stored, removed), ...file])];
      expect(settle(after, file, policy).removed).toEqual([]);
    })
  );
});

it("accounts for every row that is left out of the file's lists, and touches no other list", () => {
  holds(
    fc.property(
      rows,
      rows,
      fc.constantFrom('correct', 'keep', 'replace'),
      (stored, file, policy) => {
        const { removed, kept } = settle(stored, file, policy);
        const missing = without(stored, file).filter((row) =>
          file.some(({ list }) => list === row.list)
        );
        expect(new Set([...removed, ...kept])).toEqual(new Set(missing));
        expect(removed.length + kept.length).toBe(missing.length);
      }
    )
  );
});

it('takes any file with under two thirds of a list for a patch', () => {
  const list = GRID.filter((row) => row.list === 0);
  holds(
    fc.property(fc.subarray(list, { maxLength: 7 }), (file) => {
      expect(settle(GRID, file)).toMatchObject({ removed: [], inDoubt: [] });
    })
  );
});

it('removes nothing for a file of new rows', () => {
  holds(
    fc.property(fc.subarray(GRID, { maxLength: 6 }), (stored) => {
      expect(settle(stored, without(GRID, stored)).removed).toEqual([]);
    })
  );
});

it('removes any one row that a full file drops', () => {
  for (const row of GRID) expect(settle(GRID, without(GRID, [row])).removed).toEqual([row]);
});

it('is in doubt when a file that is nearly whole lacks a college altogether', () => {
  const stored = Array.from({ length: 11 }, (_, college) => ({ list: 0, college, category: 0 }));
  expect(settle(stored, stored.slice(1))).toMatchObject({ removed: [], inDoubt: [stored[0]] });
});

it('removes up to 20 dropped rows, and is in doubt when a file lacks more', () => {
  const stored = Array.from({ length: 900 }, (_, at) => ({
    list: 0,
    college: Math.floor(at / 30),
    category: at % 30,
  }));
  const lacking = (count) =>
    stored.filter(({ college, category }) => college !== category || college >= count);
  expect(settle(stored, lacking(20)).removed).toHaveLength(20);
  expect(settle(stored, lacking(21))).toMatchObject({ removed: [], inDoubt: { length: 21 } });
});
