import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { COST_ITEMS, costSchema } from '@mcg/core';

import { text } from '../../src/import/cells';
import { costColumns } from '../../src/import/costs/columns';
import { readDate } from '../../src/import/costs/dates';
import { readFigure, writeFigure } from '../../src/import/costs/figures';
import { costTable, costsOf } from '../../src/import/costs/rows';
import { needs, realDataDir } from '../support/needs';

const columns = costColumns(text);
const rowsOf = ([header, ...rows]) =>
  rows.map((cells, index) => ({
    source: 'costs.csv',
    line: index + 2,
    ...Object.fromEntries(header.map((name, at) => [name, columns[name].cell.parse(cells[at])])),
  }));

describe('a cell of costs', () => {
  it.each([
    ['annualFee', '85000', 85_000],
    ['annualFee', 'Rs. 2,40,000/-', 240_000],
    ['annualFee', '₹ 240,000.00 per annum', 240_000],
    ['annualFee', '240000/Year', 240_000],
    ['annualFee', 'Rs 2 40 000/-', 240_000],
    ['annualFee', '240\u202f000.00', 240_000],
    ['annualFee', '2.40500E+05', 240_500],
    ['annualFee', '2.35 lakh', 235_000],
    ['annualFee', '1.1 Cr', 11_000_000],
    ['annualFee', '9,00,000-45,00,000', 900_000, 4_500_000],
    ['annualFee', 'Rs.8,00,000/- to Rs.60,00,000/-', 800_000, 6_000_000],
    ['annualFee', '800000/- - 900000/-', 800_000, 900_000],
    ['annualFee', '10 – 15 lakhs', 1_000_000, 1_500_000],
    ['annualFee', '60,000 - 5 lakh', 60_000, 500_000],
    ['stipendYear1', 'INR 64,000/- PER MONTH', 64_000],
    ['stipendYear2', '71000/m', 71_000],
    ['stipendYear3', '72.5k p.m.', 72_500],
    ['bondPenalty', '40L', 4_000_000],
  ])('%s "%s" is an amount in rupees', (item, cell, low, high = low) => {
    expect(readFigure(item, cell)).toEqual({ low, high, unit: 'INR' });
  });

  it.each([
    ['2', 24],
    ['1.5 years', 18],
    ['6 months', 6],
    ['1-2 yrs', 12, 24],
  ])('a bond of "%s" is kept in months', (cell, low, high = low) => {
    expect(readFigure('bondYears', cell)).toEqual({ low, high, unit: 'months' });
  });

  it.each([
    ['annualFee', 'notStated', ['0', '000', 'Rs. 0', 'NIL', 'N/A', '----']],
    ['bondYears', 'notStated', ['0']],
    ['annualFee', 'freeText', ['As per norms', 'Free', '90000 plus GST', '90000 per semester']],
    ['annualFee', 'freeText', ['90000 per month', '40000,20000', '40000 50000', '40000/50000']],
    ['annualFee', 'freeText', ['90.000', '90000-80000', '10000-20000-30000', '-90000', '9E+05']],
    ['annualFee', 'freeText', ['90000 - $95000', '€9000', '#REF!']],
    ['stipendYear1', 'freeText', ['60000+DA', 'Level 10', '60000 per year']],
    ['annualFee', 'implausible', ['3', '2024', '0 - 3000000', '90000000']],
    ['stipendYear1', 'implausible', ['7000', '840000', '$50000']],
    ['bondYears', 'implausible', ['2000000']],
    ['bondPenalty', 'implausible', ['2']],
  ])('%s is %s in %j', (item, cause, cells) => {
    expect(cells.map((cell) => readFigure(item, cell))).toEqual(cells.map(() => cause));
  });

  it('gives no digits but its own, whatever stands around them', () => {
    const piece = fc.oneof(
      fc.integer({ min: 0, max: 999_999 }).map(String),
      fc.constantFrom(',', ' ', '-', '/', '/-', 'Rs.', ' to ', '+', ' per month', '(', 'DA')
    );
    fc.assert(
      fc.property(fc.constantFrom('annualFee', 'stipendYear1'), fc.array(piece), (item, pieces) => {
        const cell = pieces.join('');
        const figure = readFigure(item, cell);
        if (typeof figure === 'string') return;
        const stated = cell
          .match(/\d[\d,]*( \d{2,3}\b)*/g)!
          .map((digits) => Number(digits.replace(/\D/g, '')));
        expect([...new Set([figure.low, figure.high])]).toEqual([...new Set(stated)]);
      }),
      { seed: 13, numRuns: 2000 }
    );
  });

  it('is written so that it reads back the same', () => {
    const figures = (item, unit, min, max) =>
      fc
        .array(fc.integer({ min, max }), { minLength: 1, maxLength: 2 })
        .map((ends) => [item, { low: Math.min(...ends), high: Math.max(...ends), unit }]);
    fc.assert(
      fc.property(
        fc.oneof(
          figures('annualFee', 'INR', 5000, 20_000_000),
          figures('annualFee', 'USD', 1000, 250_000),
          figures('bondYears', 'months', 3, 120)
        ),
        ([item, figure]) => {
          expect(readFigure(item, writeFigure(figure))).toEqual(figure);
        }
      ),
      { seed: 13, numRuns: 500 }
    );
  });
});

it.each([
  ['2026-02-04', '2026-02-04'],
  ['14/02/2026', '2026-02-14'],
  ['2/14/2026', '2026-02-14'],
  ['4 FEBRUARY 2026', '2026-02-04'],
  ['04-Feb-26', '2026-02-04'],
  ['Sept 2025', '2025-09'],
  ['2026-02', '2026-02'],
  ['2026', '2026'],
  ['03/04/2026', '2026'],
  ['31/02/2026', undefined],
  ['46067', undefined],
  ['last year', undefined],
])('keeps of the date "%s" what is certain', (cell, date) => {
  expect(readDate(cell)).toBe(date);
});

describe('a sheet of costs', () => {
  const sheet = [
    ['collegeId', 'course', 'quota', 'annualFee', 'stipendYear1', 'declaredOn'],
    ['C1', 'All', '', '0', '70,000', ''],
    ['C1', 'MD-ANATOMY', 'NRI', '$40,000', '', 'Feb 2026'],
    ['C2', '', '', '$4,000', 'As per rules', ''],
  ];

  it('gives a cost for each figure, and lists the other cells by cause', () => {
    const { costs, notKnown } = costsOf(rowsOf(sheet), 2025);
    expect(costs).toMatchObject([
      { courseCode: null, quota: null, item: 'stipendYear1', low: 70_000, declaredOn: '2025' },
      { courseCode: 'MD-ANATOMY', quota: 'NRI', low: 40_000, unit: 'USD', declaredOn: '2026-02' },
    ]);
    expect(notKnown.map(({ cells }) => cells)).toEqual([
      ['costs.csv, line 4, annualFee of C2: "$4,000"'],
      ['costs.csv, line 4, stipendYear1 of C2: "As per rules"'],
      ['costs.csv, line 2, annualFee of C1: "0"'],
    ]);
  });

  it('is exported as a sheet that gives the same costs', () => {
    const read = (table) => costsOf(rowsOf(table)).costs.map((cost) => costSchema.parse(cost));
    expect(read(costTable(read(sheet)))).toEqual(read(sheet));
  });
});

describe.runIf(needs("MCC's declared costs", realDataDir))('the real costs', () => {
  it('give no amount that their cell does not state, and account for every other cell', () => {
    const [header, ...cells] = parse(readFileSync(join(realDataDir!, 'official/costs.csv')));
    const rows = rowsOf([['collegeId', ...header.slice(1)], ...cells]);
    const { costs, notKnown } = costsOf(rows);

    for (const { line, item, low, high, unit } of costs) {
      const cell = rows[line - 2][item];
      const perUnit = unit === 'months' ? 12 : 1;
      const stated = cell.match(/\d[\d,]*(\.\d+)?/g).map((n) => n.replaceAll(',', '') * perUnit);
      const words = cell.toLowerCase().match(/[a-z]+/g) ?? [];
      expect(stated, cell).toEqual([...new Set([low, high])]);
      expect(words.join(' ')).toMatch(/^(rs|inr|to|per|month|permonth|mth|m|year| )*$/);
    }
    const filled = rows.flatMap((row) => COST_ITEMS.filter((item) => row[item] !== ''));
    expect(costs.length).toBeGreaterThan(6000);
    expect(costs.length + notKnown.flatMap(({ cells }) => cells).length).toBe(filled.length);
  });
});
