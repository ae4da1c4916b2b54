import { z } from 'zod';

import { keySchema, timestampSchema } from './primitives';

export const PART_IDS = ['P1', 'P2'] as const;
export const partIdSchema = z.enum(PART_IDS);
export type PartId = z.infer<typeof partIdSchema>;

const questionSchema = z.object({
  id: z.string(),
  partId: partIdSchema,
  sectionId: z.string(),
  /** From 1, through the whole part. */
  order: z.int(),
  text: z.string(),
  options: z.array(z.object({ key: z.string(), text: z.string() })),
});
export type Question = z.infer<typeof questionSchema>;

const partSchema = z.object({
  id: partIdSchema,
  title: z.string(),
  durationSec: z.int().positive(),
  sections: z.array(z.object({ id: z.string(), title: z.string(), questionCount: z.int() })),
  questions: z.array(questionSchema),
});
export type AssessmentPart = z.infer<typeof partSchema>;

/** The set that the student started Part 1 with or, before that, the newest. */
export const assessmentSchema = z.object({
  questionSetId: z.string(),
  parts: z.array(partSchema),
});
export type Assessment = z.infer<typeof assessmentSchema>;

const answerSchema = z.object({
  attemptId: z.string(),
  questionId: z.string(),
  optionKey: z.string(),
  savedAt: timestampSchema,
});
export type Answer = z.infer<typeof answerSchema>;

/** A part that is not started has no attempt. */
const attemptSchema = z.object({
  id: z.string(),
  userId: z.string(),
  partId: partIdSchema,
  questionSetId: z.string(),
  state: z.enum(['in_progress', 'submitted']),
  startedAt: timestampSchema,
  endsAt: timestampSchema,
  /** Equal to `endsAt` when the time ran out. */
  submittedAt: timestampSchema.nullable(),
  /** The key of the `StartTry` that set the timer, for as long as a later try would set it anew. */
  startKey: z.string().nullable().default(null),
  /** How often staff have reopened the part after it had closed. */
  timesReopened: z.int().default(0),
  answeredCount: z.int(),
  answers: z.array(answerSchema),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const serverTimeSchema = z.object({ serverTime: timestampSchema });
export const attemptReplySchema = serverTimeSchema.extend({ attempt: attemptSchema });
export const attemptListSchema = serverTimeSchema.extend({ items: z.array(attemptSchema) });

/** An attempt's state without its answers, which is cheap for a whole class to ask for at once. */
export const attemptStatusSchema = attemptSchema
  .pick({ state: true, submittedAt: true, endsAt: true, answeredCount: true })
  .partial({ endsAt: true })
  .extend(serverTimeSchema.shape);
export type AttemptStatus = z.infer<typeof attemptStatusSchema>;

export const pickSchema = z.object({ optionKey: keySchema, savedAt: timestampSchema.optional() });

/** A phone keeps one random key, and counts its tries up, until a reply to Start reaches it. */
const startTrySchema = z.object({ key: keySchema, number: z.int32().positive() });
export type StartTry = z.infer<typeof startTrySchema>;
export const startSchema = z.object({ startTry: startTrySchema.optional() });

/** The attempt's `timesReopened` when the student submitted. */
export const submitSchema = z.object({ timesReopened: z.int().nonnegative().optional() });
