import { MAX_RANK, MAX_ROUND, STUDENT_CATEGORIES, yearSchema } from '@mcg/core';

import { longText, readAs, readNumber, text, wholeNumber } from '../cells';
import { roundOf } from '../rounds';
import { categoryOf, quotasWith } from '../spellings';
import { column } from './columns';

export const year = wholeNumber(yearSchema.minValue ?? 0, new Date().getFullYear() + 1, String);
export const round = readAs(
  `a round: 1 to ${MAX_ROUND}, Mop-Up, Stray or Special Stray`,
  (cell) => {
    const number = readNumber(cell) ?? roundOf(cell);
    return number && number <= MAX_ROUND ? number : undefined;
  }
);
export const rank = wholeNumber(1, MAX_RANK);

const category = readAs(
  `one of ${STUDENT_CATEGORIES.join(', ')}, with or without PwD. State counselling with categories of its own is not in this release`,
  categoryOf
);
const quota = (declared: readonly string[]) =>
  readAs(
    'a known quota. If it is a new one, declare it first: medical-college-guide quotas add "NAME"',
    quotasWith(declared)
  );

/** MCC publishes the results of NEET-UG and NEET-MDS in the same form. */
export const OTHER_EXAMS_COURSE = /^(MBBS|BDS|B\.? ?Sc|M\.?D\.?S)\b|^oral |odont|dentistry/i;

const course = text.refine(
  (label) => !OTHER_EXAMS_COURSE.test(label),
  'this is an MBBS, dental or nursing course, and only NEET-PG can be loaded'
);

/** The columns that a cutoff and an allotment share. */
export const seatColumns = (declaredQuotas: readonly string[]) => ({
  year: column(year),
  round: column(round),
  quota: column(quota(declaredQuotas), 'allotted quota', 'alloted quota'),
  category: column(category, 'allotted category', 'alloted category', 'seat category'),
});

/** One candidate's newly allotted seat. The institute and the course are free text. */
export const allotmentColumns = (declaredQuotas: readonly string[]) => ({
  rank: column(rank, 'all india rank', 'air', 'neet rank', 'neet pg rank'),
  institute: column(
    longText,
    'allotted institute',
    'alloted institute',
    'college/institute',
    'college'
  ),
  course: column(course, 'allotted course', 'alloted course'),
  ...seatColumns(declaredQuotas),
});
