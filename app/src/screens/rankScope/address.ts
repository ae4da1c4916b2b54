import { z } from 'zod';

import {
  BUILT_IN_QUOTAS,
  type Candidate,
  MANAGEMENT_FILTERS,
  MAX_COMPARE_ROWS,
  MIN_COMPARE_ROWS,
  SEPARATE_MERIT_QUOTA,
  STUDENT_CATEGORIES,
  type Search,
  candidateSchema,
  searchSchema,
  typedRankSchema,
} from '@mcg/core';

import type { Seat } from '~/data/directory/closingRanks';
import type { CachedDirectory } from '~/data/directory/directory';
import type { SearchParams } from '~/navigation/types';

const LONGEST_ECHO = 40;

// A name may itself hold a separator.
const escape = (name: string) =>
  name.replace(/[%,~]/g, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);
const unescape = (name: string) => name.replace(/%(25|2C|7E)/g, decodeURIComponent);
const splitList = (text: string) => (text === '' ? [] : [...new Set(text.split(','))]);
const quoted = (value: unknown) => `“${String(value).slice(0, LONGEST_ECHO)}”`;

/** Spells out the eligibility even where it is the default, since the form's default is the student's own. */
export function toParams(search: Search): SearchParams {
  const { courseCodes: courses, states, managements, quotas } = search;
  const lists = Object.entries({ courses, states, managements, quotas })
    .filter(([, names]) => names.length > 0)
    .map(([key, names]) => [key, names.map(escape).join()] as const);
  return {
    rank: String(search.rank),
    year: String(search.year),
    category: search.category,
    pwd: String(search.pwd),
    stray: String(search.stray),
    ...Object.fromEntries(lists),
  };
}

const oneOf = <Name extends string>(what: string, names: readonly Name[]) =>
  z.enum(names, { error: ({ input }) => `There is no ${what} ${quoted(input)}` });

const listOf = <Name extends string>(item: z.ZodType<Name, string>) =>
  z
    .string('A list must be given once, with commas between its values')
    .transform((text) => splitList(text).map(unescape))
    .pipe(z.array(item));

const flag = (what: string) =>
  z.stringbool({ truthy: ['true'], falsy: ['false'], error: `${what} must be true or false` });

function readersFor({ years, courses, states, quotas }: CachedDirectory) {
  const quota = oneOf('quota', [...BUILT_IN_QUOTAS, ...quotas]).refine(
    (name) => name !== SEPARATE_MERIT_QUOTA,
    `${SEPARATE_MERIT_QUOTA} seats follow a separate merit list, so they cannot be estimated`
  );
  return {
    rank: typedRankSchema,
    year: oneOf('data for the year', years.map(String)).transform(Number),
    category: oneOf('category', STUDENT_CATEGORIES),
    pwd: flag('PwD'),
    stray: flag('Stray'),
    courses: listOf(
      oneOf(
        'course',
        courses.map(({ code }) => code)
      )
    ),
    states: listOf(oneOf('college in', states)),
    managements: listOf(oneOf('management', MANAGEMENT_FILTERS)),
    quotas: listOf(quota).refine((names) => names.length > 0, 'Choose at least one quota'),
  };
}

/** The fields that an address gives rightly, and a sentence for each that it gives wrongly. */
export function readParams(params: SearchParams, directory: CachedDirectory) {
  const readers = new Map<string, z.ZodType>(Object.entries(readersFor(directory)));
  const fields: Record<string, unknown> = {};
  const problems: string[] = [];
  for (const [key, text] of Object.entries<unknown>(params)) {
    if (text === undefined) continue;
    const read = readers.get(key)?.safeParse(text);
    if (read?.success) fields[key === 'courses' ? 'courseCodes' : key] = read.data;
    else problems.push(read?.error.issues[0]?.message ?? `A search has no setting ${quoted(key)}`);
  }
  return { fields: fields as Partial<Search>, problems };
}

/** The whole search of an address, or else what is wrong with it. */
export function readSearch(params: SearchParams, directory: CachedDirectory) {
  const { fields, problems } = readParams(params, directory);
  const read = searchSchema.safeParse({ year: directory.defaultYear, ...fields });
  const problem = problems[0] ?? read.error?.issues[0]?.message;
  return read.success && problem === undefined ? { search: read.data } : { problem };
}

/** The candidate of the search that led to a screen. Null when its address names none. */
export function readCandidate(params: SearchParams, directory: CachedDirectory): Candidate | null {
  const { rank, category, pwd, stray, quotas } = params;
  const { fields, problems } = readParams({ rank, category, pwd, stray, quotas }, directory);
  return fields.rank && problems.length === 0 ? candidateSchema.parse(fields) : null;
}

/** A seat's identity, in a list and in Compare's address. */
export const seatKey = ({ collegeId, courseCode, quota }: Seat): string =>
  [collegeId, courseCode, quota].map(escape).join('~');

const seatsSchema = z
  .string()
  .transform((text) => splitList(text).map((key) => key.split('~').map(unescape)))
  .pipe(
    z
      .array(z.tuple([z.string(), z.string(), z.string()]))
      .min(MIN_COMPARE_ROWS)
      .max(MAX_COMPARE_ROWS)
  );

/** Null unless `text` names as many seats as can be compared. */
export const readSeats = (text: unknown): Seat[] | null =>
  seatsSchema
    .safeParse(text)
    .data?.map(([collegeId, courseCode, quota]) => ({ collegeId, courseCode, quota })) ?? null;
