import { z } from 'zod';

import { careerFactsSchema, partIdSchema } from '@mcg/core';

export const SCALE_POINTS = 5;

const pointSchema = z.int().min(1).max(SCALE_POINTS);
const scaleSchema = z.array(z.string()).length(SCALE_POINTS);
const goalOptionSchema = z.object({ goal: z.string(), text: z.string() });

/** What a question measures. It never leaves the server. */
const keySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('statement'), dimension: z.string(), reversed: z.boolean() }),
  z.object({ type: z.literal('situation'), specialty: z.string() }),
  z.object({ type: z.literal('goalPair'), options: z.tuple([goalOptionSchema, goalOptionSchema]) }),
  z.object({
    type: z.literal('attentionCheck'),
    scale: z.enum(['agreement', 'enjoyment']),
    expected: pointSchema,
  }),
]);
export type QuestionKey = z.infer<typeof keySchema>;

const questionSchema = z.object({ id: z.string(), text: z.string(), key: keySchema });
type KeyedQuestion = z.infer<typeof questionSchema>;

const sectionSchema = z.object({
  id: z.string(),
  title: z.string(),
  questions: z.array(questionSchema),
});
export type Section = z.infer<typeof sectionSchema>;

const partFrameSchema = z.object({
  id: partIdSchema,
  title: z.string(),
  durationSec: z.int().positive(),
});

/** All of a question set that the spreadsheets do not hold. */
export const frameSchema = z.object({
  parts: z.array(partFrameSchema),
  /** Option labels, from point 1 to point 5. */
  scales: z.object({ agreement: scaleSchema, enjoyment: scaleSchema }),
  /** `high` and `low` complete "You prefer …". The order breaks ties between reasons. */
  dimensions: z.array(
    z.object({ id: z.string(), label: z.string().optional(), high: z.string(), low: z.string() })
  ),
  /** `aim` completes "Your aim is to …". */
  goals: z.array(z.object({ id: z.string(), aim: z.string() })),
});
export type Frame = z.infer<typeof frameSchema>;

const careerSchema = careerFactsSchema.extend({
  /** By goal id: what the specialty means for a student with that goal. */
  goals: z.record(z.string(), z.string()),
  /** The ids of the goals that the specialty makes hard. */
  conflicts: z.array(z.string()),
});
export type KeyCareer = z.infer<typeof careerSchema>;

const specialtySchema = z.object({
  name: z.string(),
  /** One for each of the set's dimensions, in their order. */
  ratings: z.array(pointSchema),
  /** Courses that count as this specialty beside those of the vocabulary. */
  courseNames: z.array(z.string()),
  career: careerSchema.optional(),
});
export type Specialty = z.infer<typeof specialtySchema>;

/**
 * The stored form, which holds all that is needed to show and score an attempt. It checks shape
 * alone: the rules for a new set live in `fromTables`, so tightening one never locks out a stored set.
 */
export const questionSetSchema = frameSchema.extend({
  format: z.literal(1),
  parts: z.array(partFrameSchema.extend({ sections: z.array(sectionSchema) })),
  /** The order breaks ties between scores. */
  specialties: z.array(specialtySchema),
});
export type QuestionSet = z.infer<typeof questionSetSchema>;

export function allQuestions(set: Pick<QuestionSet, 'parts'>): KeyedQuestion[] {
  const all: KeyedQuestion[] = [];
  for (const { sections } of set.parts) {
    for (const { questions } of sections) all.push(...questions);
  }
  return all;
}
