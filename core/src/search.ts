import { z } from 'zod';

import { MANAGEMENTS } from './directory';
import { MAX_FILTER_VALUES, MAX_RANK, MAX_SEARCH_NAME_LENGTH } from './limits';
import { formatNumber, parseWholeNumber } from './numbers';
import { keySchema, plainTextSchema, timestampSchema, yearSchema } from './primitives';
import { DEFAULT_QUOTAS, STUDENT_CATEGORIES } from './seats';

const RANK_RANGE = `Enter a whole number from 1 to ${formatNumber(MAX_RANK)}`;

const rankSchema = z.int(RANK_RANGE).min(1, RANK_RANGE).max(MAX_RANK, RANK_RANGE);

/** A rank as a student types or pastes it. */
export const typedRankSchema = z.string(RANK_RANGE).transform(parseWholeNumber).pipe(rankSchema);

/** `unknown` selects the colleges whose management is not known. */
export const MANAGEMENT_FILTERS = [...MANAGEMENTS, 'unknown'] as const;
export type ManagementFilter = (typeof MANAGEMENT_FILTERS)[number];

const keysSchema = z.array(keySchema).max(MAX_FILTER_VALUES);

/** A student's rank, and what decides which seats they can take. */
export const candidateSchema = z.object({
  /** Null until the student has given one. */
  rank: rankSchema.nullable().default(null),
  category: z.enum(STUDENT_CATEGORIES).default('General'),
  pwd: z.boolean().default(false),
  quotas: keysSchema.min(1, 'Choose at least one quota').default(() => [...DEFAULT_QUOTAS]),
  stray: z.boolean().default(false),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** An empty list means all. A seat has to pass every list. */
export const searchFiltersSchema = z.object({
  states: keysSchema.default([]),
  managements: z.array(z.enum(MANAGEMENT_FILTERS)).max(MAX_FILTER_VALUES).default([]),
  specialties: keysSchema.default([]),
  degrees: keysSchema.default([]),
  courseCodes: keysSchema.default([]),
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

export const searchSchema = candidateSchema.extend({
  rank: rankSchema,
  year: yearSchema,
  ...searchFiltersSchema.shape,
});
export type Search = z.infer<typeof searchSchema>;

export const MAX_COLLEGE_SEARCH_LENGTH = 100;

const SHOW = ['all', 'well', 'within', 'near', 'courses'] as const;
export type RowFilter = Exclude<(typeof SHOW)[number], 'courses'>;

/** Which of a search's matches are on the screen: `courses` shows their counts by course. */
export const resultsViewSchema = z.object({
  show: z.enum(SHOW, `Show must be one of ${SHOW.join(', ')}`).default('all'),
  college: z.string().max(MAX_COLLEGE_SEARCH_LENGTH, 'The college search is too long').default(''),
});
export type ResultsView = z.infer<typeof resultsViewSchema>;

export const shownSearchSchema = searchSchema.extend(resultsViewSchema.shape);

const NAME_LENGTH = `Use 1 to ${MAX_SEARCH_NAME_LENGTH} characters`;

export const searchNameSchema = z.object({
  name: z
    .string()
    .trim()
    .refine((name) => name !== '' && [...name].length <= MAX_SEARCH_NAME_LENGTH, NAME_LENGTH)
    .pipe(plainTextSchema),
});

export const newSavedSearchSchema = shownSearchSchema.extend({
  ...searchNameSchema.shape,
  /** Answers with the student's equal search if there is one, so that a repeat saves nothing. */
  once: z.boolean().optional(),
});
export type NewSavedSearch = z.infer<typeof newSavedSearchSchema>;

export const savedSearchSchema = shownSearchSchema.extend({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  createdAt: timestampSchema,
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

/** Newest first. */
export const savedSearchListSchema = z.object({ items: z.array(savedSearchSchema) });
