import { MAX_RANK, MAX_ROUND, STUDENT_CATEGORIES, yearSchema } from '@mcg/core';

import { longText, readAs, text, wholeNumber } from '../cells';
import { categoryOf, quotasWith } from '../spellings';
import { column } from './columns';

export const year = wholeNumber(yearSchema.minValue ?? 0, new Date().getFullYear() + 1, String);
export const round = wholeNumber(1, MAX_ROUND, String, /^r(ound)?[\s-]*/i);
export const rank = wholeNumber(1, MAX_RANK);

const category = readAs(`one of ${STUDENT_CATEGORIES.join(', ')}, with or without PwD`, categoryOf);
const quota = (declared: readonly string[]) =>
  readAs(
    'a known quota. If it is a new one, declare it first: medical-college-guide quotas add "NAME"',
    quotasWith(declared)
  );

/** The columns that a cutoff and an allotment share. */
export const seatColumns = (declaredQuotas: readonly string[]) => ({
  year: column(year),
  round: column(round),
  quota: column(quota(declaredQuotas), 'allotted quota'),
  category: column(category, 'allotted category', 'seat category'),
});

/** One candidate's newly allotted seat. The institute and the course are free text. */
export const allotmentColumns = (declaredQuotas: readonly string[]) => ({
  rank: column(rank, 'all india rank', 'air', 'neet rank', 'neet pg rank'),
  institute: column(longText, 'allotted institute', 'college/institute', 'college'),
  course: column(text, 'allotted course'),
  ...seatColumns(declaredQuotas),
});
