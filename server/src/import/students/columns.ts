import { newPasswordSchema } from '@mcg/core';

import { email, entitlements, identifier, orUnsaid, readAs, text } from '../cells';
import { type ValuesOf, column, optional } from '../read/columns';
import { yesOrNoOf } from '../spellings';

const active = readAs('yes or no', yesOrNoOf).transform((answer) => answer === 'yes');

const numbered = (...words: string[]) =>
  words.flatMap((word) => [`${word} id`, `${word} no`, `${word} number`]);

export const STUDENT_COLUMNS = {
  email: {
    ...column(email, 'e-mail address', 'e-mail id'),
    fallbackHeadings: ['mail', 'mail id', 'student e-mail', 'student e-mail id'],
  },
  name: {
    ...column(text, 'student name', 'full name'),
    fallbackHeadings: ['student', 'name of student', 'name of the student', 'candidate name'],
  },
  enrollmentId: {
    ...column(identifier, ...numbered('enrollment', 'enrolment')),
    fallbackHeadings: numbered('roll', 'student', 'admission', 'registration', 'reg'),
  },
  entitlements: optional(orUnsaid(entitlements), 'features'),
  active: optional(orUnsaid(active)),
  password: optional(orUnsaid(newPasswordSchema)),
};

export type ListedStudent = ValuesOf<typeof STUDENT_COLUMNS>;
