import { z } from 'zod';

import {
  BUILT_IN_QUOTAS,
  type Candidate,
  MANAGEMENT_FILTERS,
  MAX_COMPARE_ROWS,
  MIN_COMPARE_ROWS,
  type ResultsView,
  SEPARATE_MERIT_QUOTA,
  STUDENT_CATEGORIES,
  type Search,
  type SearchFilters,
  type Seat,
  candidateSchema,
  searchSchema,
  typedRankSchema,
} from '@mcg/core';

import { specialtiesOf } from '~/data/directory/courses';
import type { CachedDirectory } from '~/data/directory/directory';
import type { SearchParams } from '~/navigation/types';

const LONGEST_ECHO = 40;

// A name may itself hold a separator.
const escape = (name: string) =>
  name.replace(/[%,~]/g, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);
const unescape = (name: string) => name.replace(/%(25|2C|7E)/g, decodeURIComponent);
const splitList = (text: string) => (text === '' ? [] : [...new Set(text.split(','))]);
const quoted = (value: unknown) => `“${String(value).slice(0, LONGEST_ECHO)}”`;

/** Spells out the candidate even where it is the default, since the form's default is the student. */
export function toParams(
  search: Candidate & Partial<SearchFilters> & { year?: number | null }
): SearchParams {
  const { rank, year, category, pwd, stray, quotas } = search;
  const { specialties, degrees, courseCodes: courses, states, managements } = search;
  const values = Object.entries({ rank, year, category, pwd, stray })
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([key, value]) => [key, String(value)] as const);
  const lists = Object.entries({ specialties, degrees, courses, states, managements, quotas })
    .map(([key, names = []]) => [key, names.map(escape).join()] as const)
    .filter(([, text]) => text !== '');
  return Object.fromEntries([...values, ...lists]);
}

/** The default year counts as no choice, so that a search moves on when staff load a new one. */
export const chosenYear = (year: number, { defaultYear }: CachedDirectory): number | null =>
  year === defaultYear ? null : year;

export const addressOf = (search: Search, directory: CachedDirectory): SearchParams =>
  toParams({ ...search, year: chosenYear(search.year, directory) });

export const candidateParams = ({ rank, category, pwd, stray, quotas }: Candidate): SearchParams =>
  toParams({ rank, category, pwd, stray, quotas });

const oneOf = <Name extends string>(what: string, names: readonly Name[]) =>
  z.enum(names, { error: ({ input }) => `There is no ${what} ${quoted(input)}` });

const flag = (what: string) =>
  z.stringbool({ truthy: ['true'], falsy: ['false'], error: `${what} must be true or false` });

const PWD = flag('PwD');
const STRAY = flag('Stray');
const CATEGORY = oneOf('category', STUDENT_CATEGORIES);
const LIST = z
  .string('A list must be given once, with commas between its values')
  .transform((text) => splitList(text).map(unescape));
const MANAGEMENTS = LIST.pipe(z.array(oneOf('management', MANAGEMENT_FILTERS)));
const QUOTAS = LIST.refine((names) => names.length > 0, 'Choose at least one quota').refine(
  (names) => !names.includes(SEPARATE_MERIT_QUOTA),
  `${SEPARATE_MERIT_QUOTA} seats follow a separate merit list, so they cannot be estimated`
);

/** `leftOut` hears of each value that staff have removed from a list that still has others. */
function readersFor(directory: CachedDirectory, leftOut: (sentence: string) => void) {
  const { years, courses, states, quotas } = directory;
  // With none left, the list would mean "all", which is another search.
  const inData = (what: string, known: readonly string[], list: typeof LIST = LIST) =>
    list.transform((names, context) => {
      const kept = names.filter((name) => known.includes(name));
      for (const name of names.filter((other) => !kept.includes(other))) {
        const sentence = `There is no ${what} ${quoted(name)}`;
        if (kept.length > 0) leftOut(sentence);
        else context.addIssue(sentence);
      }
      return kept;
    });
  return new Map<string, () => z.ZodType>(
    Object.entries({
      rank: () => typedRankSchema,
      year: () => oneOf('data for the year', years.map(String)).transform(Number),
      category: () => CATEGORY,
      pwd: () => PWD,
      stray: () => STRAY,
      specialties: () =>
        inData(
          'specialty',
          specialtiesOf(courses).map(({ name }) => name)
        ),
      degrees: () =>
        inData(
          'degree',
          courses.map(({ degree }) => degree)
        ),
      courses: () =>
        inData(
          'course',
          courses.map(({ code }) => code)
        ),
      states: () => inData('college in', states),
      managements: () => MANAGEMENTS,
      quotas: () => inData('quota', [...BUILT_IN_QUOTAS, ...quotas], QUOTAS),
    })
  );
}

/** The fields that an address gives rightly, with a sentence for each wrong field and lost value. */
export function readParams(params: SearchParams, directory: CachedDirectory) {
  const fields: Record<string, unknown> = {};
  const problems: string[] = [];
  const leftOut: string[] = [];
  const readers = readersFor(directory, (sentence) => leftOut.push(sentence));
  for (const [key, text] of Object.entries<unknown>(params)) {
    if (text === undefined) continue;
    const read = readers.get(key)?.().safeParse(text);
    if (read?.success) fields[key === 'courses' ? 'courseCodes' : key] = read.data;
    else problems.push(read?.error.issues[0]?.message ?? `A search has no setting ${quoted(key)}`);
  }
  return { fields: fields as Partial<Search>, problems, leftOut };
}

/** The whole search of an address, or else what is wrong with it. */
export function readSearch(params: SearchParams, directory: CachedDirectory) {
  const { fields, problems, leftOut } = readParams(params, directory);
  const read = searchSchema.safeParse({ year: directory.defaultYear, ...fields });
  const problem = problems[0] ?? read.error?.issues[0]?.message;
  return read.success && problem === undefined ? { search: read.data, leftOut } : { problem };
}

/** The candidate of the search that led to a screen. Null when its address names none. */
export function readCandidate(params: SearchParams, directory: CachedDirectory): Candidate | null {
  const { rank, category, pwd, stray, quotas } = params;
  const { fields, problems } = readParams({ rank, category, pwd, stray, quotas }, directory);
  return fields.rank && problems.length === 0 ? candidateSchema.parse(fields) : null;
}

/** A seat's identity, in a list and in Compare's address. */
export const seatParam = ({ collegeId, courseCode, quota }: Seat): string =>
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

/** Leaves the defaults out of the address. */
export const viewParams = ({ show, college }: ResultsView) => ({
  show: show === 'all' ? undefined : show,
  college: college === '' ? undefined : college,
});
