import {
  MANAGEMENTS,
  MAX_RANK,
  MAX_ROUND,
  STUDENT_CATEGORIES,
  newPasswordSchema,
  yearSchema,
} from '@mcg/core';

import * as cells from './cells';
import { type Cell, identifier, orNotKnown, orUnsaid, readAs, text, wholeNumber } from './cells';
import { categoryOf, degreeOf, managementOf, quotasWith, stateOf, yesOrNoOf } from './spellings';

export interface Column<Value = unknown> {
  cell: Cell<Value>;
  /** Headings that are taken besides the column's own name. */
  headings: string[];
  required: boolean;
}

const column = <Value>(cell: Cell<Value>, ...headings: string[]): Column<Value> => ({
  cell,
  headings,
  required: true,
});

/** A file without the column leaves the stored values as they are. */
const optional = <Value>(cell: Cell<Value>, ...headings: string[]): Column<Value | undefined> => ({
  cell,
  headings,
  required: false,
});

const MAX_SEATS = 1000;
const OLDEST_COLLEGE = 1800;
const COLLEGE_ID = ['college id', 'college code', 'institute id', 'institute code'];

const management = readAs(`one of ${MANAGEMENTS.join(', ')}`, managementOf);
const category = readAs(`one of ${STUDENT_CATEGORIES.join(', ')}, with or without PwD`, categoryOf);
const active = readAs('yes or no', yesOrNoOf).transform((answer) => answer === 'yes');
const established = wholeNumber(OLDEST_COLLEGE, new Date().getFullYear() + 1, String);

export const year = wholeNumber(yearSchema.minValue ?? 0, new Date().getFullYear() + 1, String);
export const round = wholeNumber(1, MAX_ROUND, String, /^r(ound)?[\s-]*/i);
const quota = (declared: readonly string[]): Cell<string> =>
  readAs(
    'a known quota. If it is a new one, declare it first: medical-college-guide quotas add "NAME"',
    quotasWith(declared)
  );

/** The kinds of file, each with its columns. */
export const kindsWith = (declaredQuotas: readonly string[]) => ({
  colleges: {
    id: column(identifier, ...COLLEGE_ID),
    name: column(text, 'college name', 'institute name'),
    state: column(text.transform((state) => stateOf(state) ?? state)),
    city: optional(orNotKnown(text), 'town'),
    management: optional(orNotKnown(management), 'management type'),
    established: optional(orNotKnown(established), 'year established', 'year of establishment'),
  },
  courses: {
    code: column(identifier, 'course code'),
    name: column(text, 'course name'),
    degree: column(text.transform((degree) => degreeOf(degree) ?? degree)),
  },
  seats: {
    collegeId: column(identifier, ...COLLEGE_ID),
    courseCode: column(identifier),
    seats: column(orNotKnown(wholeNumber(0, MAX_SEATS)), 'total seats', 'intake'),
  },
  cutoffs: {
    collegeId: column(identifier, ...COLLEGE_ID),
    courseCode: column(identifier),
    year: column(year),
    round: column(round),
    quota: column(quota(declaredQuotas), 'allotted quota'),
    category: column(category, 'allotted category', 'seat category'),
    closingRank: column(wholeNumber(1, MAX_RANK), 'last rank'),
  },
  students: {
    email: column(cells.email, 'e-mail address', 'e-mail id'),
    name: column(text, 'student name', 'full name'),
    enrollmentId: column(
      identifier,
      'enrolment id',
      'enrollment no',
      'enrolment no',
      'enrollment number',
      'enrolment number'
    ),
    entitlements: optional(cells.entitlements, 'features'),
    active: optional(orUnsaid(active)),
    password: optional(orUnsaid(newPasswordSchema)),
  },
});

export type Kinds = ReturnType<typeof kindsWith>;
export type Kind = keyof Kinds;

export type Values<K extends Kind> = {
  [Name in keyof Kinds[K]]: Kinds[K][Name] extends Column<infer Value> ? Value : never;
};
