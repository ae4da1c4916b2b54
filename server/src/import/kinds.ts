import { z } from 'zod';

import { MANAGEMENTS, MAX_KEY_LENGTH } from '@mcg/core';

import {
  type Cell,
  identifier,
  longText,
  orNotKnown,
  orUnsaid,
  readAs,
  text,
  wholeNumber,
} from './cells';
import { costColumns } from './costs/columns';
import { type ValuesOf, column, optional } from './read/columns';
import { allotmentColumns, rank, seatColumns } from './read/seatColumns';
import { degreeOf, fold, managementOf, stateOf, yesOrNoOf } from './spellings';
import { STUDENT_COLUMNS } from './students/columns';

const MAX_SEATS = 1000;
const OLDEST_COLLEGE = 1800;
const COLLEGE_ID = ['college id', 'college code', 'institute id', 'institute code'];

const management = readAs(`one of ${MANAGEMENTS.join(', ')}`, managementOf);
const established = wholeNumber(OLDEST_COLLEGE, new Date().getFullYear() + 1, String);

/** A blank, `-` or `N/A` says nothing and so erases nothing. The word `none` does erase. */
const erasable = <Value>(cell: Cell<Value>): Cell<Value | null | undefined> =>
  z.string().transform((given, context) => {
    if (fold(given) === 'none') return null;
    const { data, error } = orNotKnown(cell).safeParse(given);
    if (error) context.addIssue(error.issues[0]?.message ?? 'it cannot be read');
    return data ?? undefined;
  });

export const ALIAS_SEPARATOR = '; ';
const MAX_ALIASES = 20;
const aliasList = readAs(
  `up to ${MAX_ALIASES} names with semicolons between them`,
  (cell) => {
    const names = cell.split(/[;,|]/).flatMap((name) => name.trim() || []);
    const fit =
      names.length <= MAX_ALIASES && names.every(({ length }) => length <= MAX_KEY_LENGTH);
    return fit ? names : undefined;
  },
  longText
);
const aliases = erasable(aliasList).transform((names) => (names === null ? [] : names));

/** The kinds of file, each with its columns. */
export const kindsWith = (declaredQuotas: readonly string[]) => ({
  colleges: {
    id: column(identifier, ...COLLEGE_ID),
    name: column(text, 'college name', 'institute name'),
    state: column(text.transform((state) => stateOf(state) ?? state)),
    city: optional(erasable(text), 'town'),
    management: optional(erasable(management), 'management type'),
    established: optional(erasable(established), 'year established', 'year of establishment'),
    aliases: optional(aliases, 'alias', 'other names', 'also known as'),
  },
  courses: {
    code: column(identifier, 'course code'),
    name: column(text, 'course name'),
    degree: column(text.transform((degree) => degreeOf(degree) ?? degree)),
  },
  seats: {
    collegeId: column(identifier, ...COLLEGE_ID),
    courseCode: column(identifier),
    seats: column(erasable(wholeNumber(0, MAX_SEATS)), 'total seats', 'intake'),
  },
  cutoffs: {
    collegeId: column(identifier, ...COLLEGE_ID),
    courseCode: column(identifier),
    ...seatColumns(declaredQuotas),
    closingRank: column(rank, 'last rank'),
  },
  allotments: allotmentColumns(declaredQuotas),
  costs: costColumns(seatColumns(declaredQuotas).quota.cell),
  institutes: {
    code: column(identifier, 'institute code', 'college code', 'mcc code'),
    institute: column(longText, 'institute name and address', 'name and address'),
  },
  review: {
    collegeId: column(identifier),
    otherCollegeId: column(identifier),
    same: column(orUnsaid(readAs('yes or no', yesOrNoOf))),
    college: optional(z.string()),
    otherCollege: optional(z.string()),
  },
  students: STUDENT_COLUMNS,
});

export type Kinds = ReturnType<typeof kindsWith>;
export type Kind = keyof Kinds;

/** Other files may well repeat these kinds' columns, so a header that fits another kind is that. */
export const GENERAL_KINDS: Kind[] = ['colleges', 'courses', 'costs', 'institutes'];

export type Values<K extends Kind> = ValuesOf<Kinds[K]>;
