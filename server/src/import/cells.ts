import { z } from 'zod';

import {
  ENTITLEMENTS,
  type Entitlement,
  MAX_KEY_LENGTH,
  emailSchema,
  formatNumber,
  parseWholeNumber,
  plainTextSchema,
} from '@mcg/core';

import { quoted } from './problems';
import { entitlementOf, fold } from './spellings';

/** Turns the text of a cell, or of a command's argument, into a value. */
export type Cell<Value> = z.ZodType<Value, string>;

/** After a virama or an emoji, a joiner changes what is shown, and so it stays. */
const INVISIBLE =
  /(?!(?<=[\p{M}\p{ExtPict}\p{EMod}])[\p{Join_Control}\p{VS}])\p{Default_Ignorable_Code_Point}/gu;
/** The mark with which an export keeps a cell from being taken as a formula. */
const TEXT_MARK = /^'(?=[=+\-@])/;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;
const NOT_KNOWN = /^([-–—]*|n\/?a|n\.a\.|null|unknown|not known)$/i;

export const withoutInvisible = (cell: string): string => cell.replace(INVISIBLE, '');

const tidy = (cell: string) =>
  withoutInvisible(cell).normalize('NFC').replace(/\s+/g, ' ').trim().replace(TEXT_MARK, '');

const tidied = z
  .string()
  .transform(tidy)
  .pipe(plainTextSchema)
  .refine((cell) => !cell.includes('\ufffd'), 'a letter was lost in saving. Save it as CSV UTF-8')
  .refine((cell) => !FORMULA_ERROR.test(cell), 'the spreadsheet shows an error here, not a value');

export const blankOrTextUpTo = (limit: number): Cell<string> =>
  tidied.pipe(z.string().max(limit, `it is longer than ${limit} characters`));

const textUpTo = (limit: number) => blankOrTextUpTo(limit).pipe(z.string().min(1, 'it is empty'));

export const text: Cell<string> = textUpTo(MAX_KEY_LENGTH);
/** Such as an institute's name with its address. */
export const longText: Cell<string> = textUpTo(1000);

/** `read` gives nothing for a cell that it cannot read without guessing. */
export function readAs<Value>(
  expected: string,
  read: (cell: string) => Value | undefined,
  from = text
): Cell<Value> {
  return from.transform((cell, context) => {
    const value = read(cell);
    if (value !== undefined) return value;
    context.addIssue(`${quoted(cell)} is not ${expected}`);
    // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- zod's way to give no value
    return z.NEVER;
  });
}

export const orNotKnown = <Value>(cell: Cell<Value>): Cell<Value | null> =>
  tidied.transform((value) => (NOT_KNOWN.test(value) ? null : value)).pipe(cell.nullable());

/** Three zeros after a point may be a thousands mark, so they stay and are refused. */
const withoutPointZero = (cell: string) => cell.replace(/^([\d,]+)\.00?$/, '$1');

/** `1.23E+05` is how Excel rounds 123456, so an exponent counts only when every digit is there. */
export function readNumber(cell: string): number | null {
  const [, decimals, exponent] = /^\d\.?(\d*)e\+?(\d+)$/i.exec(cell) ?? [];
  if (decimals === undefined) return parseWholeNumber(withoutPointZero(cell));
  return decimals.length >= Number(exponent) && Number.isInteger(Number(cell))
    ? Number(cell)
    : null;
}

export function wholeNumber(min: number, max: number, show = formatNumber) {
  return readAs(`a whole number from ${show(min)} to ${show(max)}`, (cell) => {
    const value = readNumber(cell.normalize('NFKC'));
    return value !== null && value >= min && value <= max ? value : undefined;
  });
}

const NUMBER_WITH_MARKS = /^(\d(\.\d+)?e\+\d+|\d{1,3}(,\d{2,3})*,\d{3})$/i;
/** How Excel saves `1-3` or `2027-01` in a CSV file, once it has taken them for dates. */
const SAVED_DATE =
  /^(?=.*\d)(\d\d?-)?(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(-\d\d|-\d{4})?$/;

/** Full-width digits and the many kinds of dash look like what a keyboard types. */
const asTyped = (id: string) => id.normalize('NFKC').replace(/\p{Pd}/gu, '-');

/** An ID is text: `001234` keeps its zeros. */
export const identifier = readAs(
  'an ID: the spreadsheet has made a number or a date of it. Format the column as text',
  (cell) =>
    NUMBER_WITH_MARKS.test(cell) || SAVED_DATE.test(cell)
      ? undefined
      : asTyped(cell).replace(/^(\d+)\.0$/, '$1')
);

/** The same for IDs that differ only as a spreadsheet or a typist makes them differ. */
export const looseId = (id: string): string =>
  asTyped(withoutInvisible(id))
    .toLowerCase()
    .replace(/^0+(?=\d+$)/, '');

export const email = readAs('an e-mail address', (cell) => {
  const address = emailSchema.safeParse(cell).data;
  return address && z.regexes.html5Email.test(address) && /@.+\./.test(address)
    ? address
    : undefined;
});

export const entitlements: Cell<Entitlement[]> = readAs(
  `a list of ${ENTITLEMENTS.join(', ')}, or "all" or "none"`,
  (cell) => {
    if (['', 'none'].includes(fold(cell))) return [];
    if (fold(cell) === 'all') return [...ENTITLEMENTS];
    const words = cell.replace(/rank\s+scope/gi, 'rankScope').split(/[\s,;|/+&]+/);
    const named = words.filter((word) => !['', 'and'].includes(fold(word))).map(entitlementOf);
    return named.every((entitlement) => entitlement !== undefined) ? named : undefined;
  },
  tidied
);

/** A blank cell says nothing, as if the column were not there. */
export const orUnsaid = <Value>(cell: Cell<Value>): Cell<Value | undefined> =>
  z
    .string()
    .transform((value) => withoutInvisible(value).trim() || undefined)
    .pipe(cell.optional());
