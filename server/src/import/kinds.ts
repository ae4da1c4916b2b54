import { MANAGEMENTS } from '@mcg/core';

import { identifier, orNotKnown, readAs, text, wholeNumber } from './cells';
import { type ValuesOf, column, optional } from './read/columns';
import { allotmentColumns, rank, seatColumns } from './read/seatColumns';
import { degreeOf, managementOf, stateOf } from './spellings';
import { STUDENT_COLUMNS } from './students/columns';

export { round, year } from './read/seatColumns';

const MAX_SEATS = 1000;
const OLDEST_COLLEGE = 1800;
const COLLEGE_ID = ['college id', 'college code', 'institute id', 'institute code'];

const management = readAs(`one of ${MANAGEMENTS.join(', ')}`, managementOf);
const established = wholeNumber(OLDEST_COLLEGE, new Date().getFullYear() + 1, String);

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
    ...seatColumns(declaredQuotas),
    closingRank: column(rank, 'last rank'),
  },
  allotments: allotmentColumns(declaredQuotas),
  students: STUDENT_COLUMNS,
});

export type Kinds = ReturnType<typeof kindsWith>;
export type Kind = keyof Kinds;

/** Other files may well repeat these kinds' columns, so a header that fits another kind is that. */
export const GENERAL_KINDS: Kind[] = ['colleges', 'courses'];

export type Values<K extends Kind> = ValuesOf<Kinds[K]>;
