import { z } from 'zod';

import { timestampSchema } from './primitives';

/** What scoring finds. All of it is empty unless the result is ready, but `failureReason`. */
const findingsSchema = z.object({
  aim: z.string(),
  specialtyRanks: z.array(z.object({ specialty: z.string(), score: z.number(), rank: z.int() })),
  /** In order: caveats, close-call note, each `topThree` line, next step, disclaimer. */
  suggestions: z.array(z.string()),
  caveats: z.array(z.string()),
  /** `line` is the specialty's entry in `suggestions`; `reason` is that line without the name. */
  topThree: z.array(
    z.object({
      specialty: z.string(),
      line: z.string(),
      reason: z.string(),
      courseNames: z.array(z.string()),
    })
  ),
  failureReason: z.string().nullable(),
});
export type Findings = z.infer<typeof findingsSchema>;

export const NO_FINDINGS: Findings = {
  aim: '',
  specialtyRanks: [],
  suggestions: [],
  caveats: [],
  topThree: [],
  failureReason: null,
};

export const resultSchema = findingsSchema.extend({
  userId: z.string(),
  state: z.enum(['pending', 'ready', 'failed']),
  readyAt: timestampSchema.nullable(),
});
export type Result = z.infer<typeof resultSchema>;
