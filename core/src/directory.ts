import { z } from 'zod';

import { costSchema } from './costs';
import { timestampSchema, yearSchema } from './primitives';
import { MAX_ROUND, SEAT_CATEGORIES } from './seats';

export const MANAGEMENTS = ['government', 'private', 'deemed', 'central'] as const;
export type Management = (typeof MANAGEMENTS)[number];

const collegeFactsSchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  city: z.string().nullable(),
  management: z.enum(MANAGEMENTS).nullable(),
  established: z.int().nullable(),
});
export type CollegeFacts = z.infer<typeof collegeFactsSchema>;

/** MCC's institute codes have six digits. The ids that an import makes up never have that form. */
export const isMccCode = (collegeId: string): boolean => /^[79]\d{5}$/.test(collegeId);

const directoryCollegeSchema = collegeFactsSchema.extend({
  /** Other names that search should know, such as KEM. */
  aliases: z.array(z.string()).default([]),
});
export type DirectoryCollege = z.infer<typeof directoryCollegeSchema>;

const collegeSchema = directoryCollegeSchema.extend({
  nameLower: z.string(),
  courseCodes: z.array(z.string()),
});
export type College = z.infer<typeof collegeSchema>;

const courseSchema = z.object({ code: z.string(), name: z.string(), degree: z.string() });
export type Course = z.infer<typeof courseSchema>;

/** `seats` is the course's whole intake, of which one quota has only a part. */
const collegeCourseSchema = z.object({
  collegeId: z.string(),
  courseCode: z.string(),
  seats: z.int().nonnegative().nullable(),
});
export type CollegeCourse = z.infer<typeof collegeCourseSchema>;

const roundSchema = z.int().min(1).max(MAX_ROUND);
const seatCategorySchema = z.enum(SEAT_CATEGORIES);
const closingRankSchema = z.int().positive();

const cutoffSchema = z.object({
  id: z.string(),
  collegeId: z.string(),
  courseCode: z.string(),
  year: yearSchema,
  round: roundSchema,
  quota: z.string(),
  category: seatCategorySchema,
  closingRank: closingRankSchema,
});
export type Cutoff = z.infer<typeof cutoffSchema>;

const dated = { updatedAt: timestampSchema };

export const collegeListSchema = z.object({ items: z.array(collegeSchema), ...dated });
export const courseListSchema = z.object({ items: z.array(courseSchema), ...dated });
export const cutoffListSchema = z.object({ items: z.array(cutoffSchema), ...dated });
export const collegeDetailSchema = collegeSchema.extend({
  courses: z.array(collegeCourseSchema),
  ...dated,
});

/** All that the app caches but the cutoffs. Its ETag changes when any year's cutoffs change. */
export const directorySchema = z.object({
  colleges: z.array(directoryCollegeSchema),
  /** The present id for each id that a merge did away with, so that what names the old one works. */
  mergedColleges: z.record(z.string(), z.string()).default({}),
  courses: z.array(courseSchema),
  /** One row for each college and course that has a seat count or a cutoff. */
  seats: z.array(collegeCourseSchema),
  costs: z.array(costSchema).default([]),
  /** The quotas that occur in the cutoffs. */
  quotas: z.array(z.string()),
  /** Latest year first. A year's `version` changes only when its cutoffs do. */
  years: z.array(z.object({ year: yearSchema, version: z.string() })),
  /** True while the colleges are the invented sample. */
  sample: z.boolean(),
  ...dated,
});
export type Directory = z.infer<typeof directorySchema>;

/** A year's cutoffs as `[collegeId, courseCode, quota, [[round, category, closingRank], …]]`. */
export const packedCutoffsSchema = z.object({
  year: yearSchema,
  version: z.string(),
  seats: z.array(
    z.tuple([
      z.string(),
      z.string(),
      z.string(),
      z.array(z.tuple([roundSchema, seatCategorySchema, closingRankSchema])),
    ])
  ),
  ...dated,
});
export type PackedCutoffs = z.infer<typeof packedCutoffsSchema>;
