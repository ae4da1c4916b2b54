import { newPasswordSchema } from '@mcg/core';

import { email, entitlements, identifier, orUnsaid, readAs, text } from '../cells';
import { type ValuesOf, column, optional } from '../read/columns';
import { yesOrNoOf } from '../spellings';

const active = readAs('yes or no', yesOrNoOf).transform((answer) => answer === 'yes');

export const STUDENT_COLUMNS = {
  email: column(email, 'e-mail address', 'e-mail id'),
  name: column(text, 'student name', 'full name'),
  enrollmentId: column(
    identifier,
    'enrolment id',
    'enrollment no',
    'enrolment no',
    'enrollment number',
    'enrolment number'
  ),
  entitlements: optional(entitlements, 'features'),
  active: optional(orUnsaid(active)),
  password: optional(orUnsaid(newPasswordSchema)),
};

export type ListedStudent = ValuesOf<typeof STUDENT_COLUMNS>;
