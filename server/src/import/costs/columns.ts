import { z } from 'zod';

import { type Cell, identifier, readAs, text, withoutInvisible } from '../cells';
import { type ValuesOf, column, optional } from '../read/columns';
import { readDate } from './dates';

/** No amount is this long, and cutting a longer cell keeps the patterns that read it quick. */
const MAX_CELL_LENGTH = 100;

/** Whatever a college typed. No such cell stops an import: `costsOf` reports those it cannot use. */
const declared = z
  .string()
  .transform((cell) => withoutInvisible(cell).replace(/\s+/g, ' ').trim())
  .transform((cell) =>
    cell.length > MAX_CELL_LENGTH ? `${cell.slice(0, MAX_CELL_LENGTH)}…` : cell
  );

const orNull = (blank: RegExp, cell: Cell<string>): Cell<string | null> =>
  z
    .string()
    .transform((value) => (blank.test(value.trim()) ? null : value))
    .pipe(cell.nullable());

const EVERY = /^(-*|any|all( courses| quotas)?)$/i;
const NO_DATE = /^(-*|n\/?a)$/i;
const date = readAs('a date, such as 2026-02-14, Feb 2026 or 2026', readDate);

const amount = (...headings: string[]) => ({
  ...optional(declared, ...headings),
  identifies: true,
});

const stipend = (year: number, ordinal: string, ...headings: string[]) =>
  amount(
    `stipend ${year}`,
    `year ${year} stipend`,
    `${ordinal} year stipend`,
    `stipend ${ordinal} year`,
    ...headings
  );

/** A sheet of costs has a college's code, and at least one column of `COST_ITEMS`. */
export const costColumns = (quota: Cell<string>) => ({
  collegeId: column(identifier, 'id', 'college code', 'institute id', 'institute code', 'mcc code'),
  /** A course's code, or its degree and name. */
  course: optional(orNull(EVERY, text), 'course code', 'course name'),
  quota: optional(orNull(EVERY, quota)),
  annualFee: amount(
    'fee',
    'fees',
    'annual fees',
    'yearly fee',
    'fee per year',
    'tuition fee',
    'tuition fees'
  ),
  stipendYear1: stipend(1, '1st', 'first year stipend', 'stipend', 'monthly stipend'),
  stipendYear2: stipend(2, '2nd', 'second year stipend'),
  stipendYear3: stipend(3, '3rd', 'third year stipend'),
  bondYears: amount('bond', 'bond period', 'bond duration', 'service bond'),
  bondPenalty: amount('bond amount', 'penalty'),
  declaredOn: {
    ...optional(orNull(NO_DATE, date), 'date', 'as of', 'as on', 'declared'),
    takesDates: true,
  },
});

export type CostRow = ValuesOf<ReturnType<typeof costColumns>>;
