import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { eligibleCategories, formatNumber, searchNameSchema, typedRankSchema } from '../src';

describe('a typed rank', () => {
  it.each(['1,20,000', '120,000', ' 120000 ', '1 20 000'])('reads %j as 120000', (text) => {
    expect(typedRankSchema.parse(text)).toBe(120000);
  });

  it.each(['0', '-5', '12.5', '1e3', '12abc', '300001', '', '1,2', '12,00', '1.234', '0,123'])(
    'refuses %j with the range',
    (text) => {
      expect(typedRankSchema.safeParse(text).error.issues[0].message).toContain('1 to 3,00,000');
    }
  );

  it('reads back every rank, however it is grouped', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 300000 }), (rank) => {
        for (const text of [String(rank), formatNumber(rank), rank.toLocaleString('en-US')]) {
          expect(typedRankSchema.parse(text)).toBe(rank);
        }
      }),
      { seed: 1, examples: [[1], [300000]] }
    );
  });
});

it('groups digits the Indian way', () => {
  expect(formatNumber(123456)).toBe('1,23,456');
  fc.assert(
    fc.property(fc.oneof(fc.integer(), fc.nat(200_000)), (value) => {
      expect(formatNumber(value)).toBe(value.toLocaleString('en-IN'));
    }),
    { seed: 1, numRuns: 1000, examples: [[0], [999], [1000], [100_000]] }
  );
});

it('counts a search name in characters, not in UTF-16 units', () => {
  expect(searchNameSchema.safeParse({ name: '🩺'.repeat(40) }).success).toBe(true);
  expect(searchNameSchema.safeParse({ name: 'a'.repeat(41) }).success).toBe(false);
  expect(searchNameSchema.safeParse({ name: '  ' }).success).toBe(false);
});

it('opens Open seats and their own category to a student, with the PwD variants of both', () => {
  expect(eligibleCategories('General', false)).toEqual(['Open']);
  expect(eligibleCategories('SC', true)).toEqual(['Open', 'SC', 'Open PwD', 'SC PwD']);
});
