import { z } from 'zod';

/** A fee is for a year, a stipend for a month, and a bond's penalty is paid once. */
export const COST_ITEMS = [
  'annualFee',
  'stipendYear1',
  'stipendYear2',
  'stipendYear3',
  'bondYears',
  'bondPenalty',
] as const;
export type CostItem = (typeof COST_ITEMS)[number];

/**
 * One figure that a college declared. A figure that is not known has no row, so none is ever zero.
 * Its key is the college, course, quota and item.
 */
export const costSchema = z.object({
  collegeId: z.string(),
  /** Null when it holds for every course. */
  courseCode: z.string().nullable(),
  /** Null when it holds for every quota. */
  quota: z.string().nullable(),
  item: z.enum(COST_ITEMS),
  /** Whole numbers, equal unless the college declared a range. */
  low: z.int().positive(),
  high: z.int().positive(),
  /** NRI fees are often declared in dollars. `bondYears` is kept in months: 6 is half a year. */
  unit: z.enum(['INR', 'USD', 'months']),
  /** `2026`, `2026-02` or `2026-02-14`: as much of the date as is known. */
  declaredOn: z
    .string()
    .regex(/^\d{4}(-\d\d){0,2}$/)
    .nullable(),
});
export type Cost = z.infer<typeof costSchema>;
