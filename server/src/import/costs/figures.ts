import { type Cost, type CostItem, parseWholeNumber } from '@mcg/core';

import { readNumber } from '../cells';

export type Figure = Pick<Cost, 'low' | 'high' | 'unit'>;

/** Why a cell that is not blank gives no figure. */
export type Unusable = 'notStated' | 'freeText' | 'implausible' | 'dollars';

type Bounds = Partial<Record<Cost['unit'], [lowest: number, highest: number]>>;

const PER_YEAR = /(?:(?:per|a|\/) ?(?:year|yr|annum)|p\.?a\.?|annually|yearly)$/;
const PER_MONTH = /(?:(?:per|a|\/) ?(?:month|mth|m)|p\.?m\.?|monthly)$/;

/** A year's pay typed as a month's is above these bounds, and a dropped digit is below them. */
const STIPEND = { period: PER_MONTH, bounds: { INR: [20_000, 250_000] } satisfies Bounds };

const RULES: Record<CostItem, { period?: RegExp; bounds: Bounds }> = {
  annualFee: { period: PER_YEAR, bounds: { INR: [5000, 20_000_000], USD: [1000, 250_000] } },
  stipendYear1: STIPEND,
  stipendYear2: STIPEND,
  stipendYear3: STIPEND,
  bondYears: { bounds: { months: [3, 120] } },
  bondPenalty: { bounds: { INR: [50_000, 30_000_000] } },
};

const NOT_STATED = /^(?:[-–— ]+|n[./]?a\.?|nil|none|null|unknown|not (?:known|applicable))$/;
const RANGE = / ?(?:[-–—]|\bto\b) ?/;
/** As in `1,25,000/-`, which says that no paise follow. */
const END_MARK = /(?<=\d) ?[/\\][-=]?(?= |-|$)/g;
const CURRENCY = String.raw`(?:(?:rs|inr|₹)[.:]?|(?<dollars>(?:us ?)?\$|usd))`;
const MONEY = new RegExp(
  String.raw`^${CURRENCY}? ?(?<digits>[\d,.]+(?: [\d.]+)*) ?(?<word>[a-z]*)$`
);
const DURATION = /^(?<digits>[\d.]+) ?(?<word>[a-z]*)$/;

const RUPEES_IN: [RegExp, number][] = [
  [/^(?:rupees|inr)?$/, 1],
  [/^k$/, 1000],
  [/^(?:l|lakhs?|lacs?)$/, 100_000],
  [/^(?:cr|crores?)$/, 10_000_000],
];
const MONTHS_IN: [RegExp, number][] = [
  [/^(?:years?|yrs?)?$/, 12],
  [/^months?$/, 1],
];

/** Three digits after a point may be a thousands mark, so `1.250` is not read. */
function valueOf(digits: string, factor: number): number | null {
  const [, whole = '', decimals = ''] = /^([\d, ]+)(?:\.(\d\d?))?$/.exec(digits) ?? [];
  const units = parseWholeNumber(whole);
  if (units === null) return null;
  const value = ((units * 100 + Number(decimals.padEnd(2, '0'))) * factor) / 100;
  return Number.isInteger(value) ? value : null;
}

function parseFigure(item: CostItem, text: string): Figure | null {
  const isDuration = item === 'bondYears';
  const ends = text.split(RANGE).map((end) => (isDuration ? DURATION : MONEY).exec(end)?.groups);
  const [first, last] = [ends[0], ends.at(-1)];
  if (!first || !last || ends.length > 2 || (last.dollars && !first.dollars)) return null;

  const [low = null, high = null] = [first, last].map(({ digits = '', word = '' }) => {
    // In "10-15 lakh" the word is for both ends, and in "50,000 - 5 lakh" it is not.
    const scale = word === '' && Number(digits) < 1000 ? (last.word ?? '') : word;
    const factor = (isDuration ? MONTHS_IN : RUPEES_IN).find(([name]) => name.test(scale))?.[1];
    return factor === undefined ? null : valueOf(digits, factor);
  });
  if (low === null || high === null || low > high) return null;
  return { low, high, unit: isDuration ? 'months' : first.dollars ? 'USD' : 'INR' };
}

/**
 * Reads a cell that is one amount or one range and nothing more. Words beside an amount ("plus
 * DA", "for diploma", "per semester") change what it means, so such a cell gives no figure.
 */
export function readFigure(item: CostItem, cell: string): Figure | Unusable {
  const { period, bounds } = RULES[item];
  const typed = cell.normalize('NFKC').toLowerCase().trim();
  const text = readNumber(typed)?.toString() ?? typed;
  if (NOT_STATED.test(text)) return 'notStated';

  const amount = period ? text.replace(period, '') : text;
  const figure = parseFigure(item, amount.replace(END_MARK, '').trim());
  if (!figure) return 'freeText';
  if (figure.high === 0) return 'notStated';
  const [lowest, highest] = bounds[figure.unit] ?? [0, 0];
  return figure.low >= lowest && figure.high <= highest ? figure : 'implausible';
}

/** The cell that `readFigure` reads back as this figure. */
export function writeFigure({ low, high, unit }: Figure): string {
  const ends = low === high ? [low] : [low, high];
  if (unit === 'USD') return ends.map((end) => `USD ${end}`).join(' to ');
  if (unit === 'INR') return ends.join(' to ');
  return ends.every((end) => end % 12 === 0)
    ? ends.map((end) => end / 12).join(' to ')
    : `${ends.join(' to ')} months`;
}
