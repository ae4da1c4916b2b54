import { z } from 'zod';

import { timestampSchema } from './primitives';

export const careerFactsSchema = z.object({
  residency: z.string(),
  degrees: z.array(z.string()),
  /** DM, MCh, DrNB and fellowship courses that follow it. */
  routes: z.array(z.string()),
  practice: z.array(z.string()),
});

const careerSchema = careerFactsSchema.extend({
  /** What the specialty means for the student's goal. Null when no goal stood out. */
  goalNote: z.object({ text: z.string(), conflict: z.boolean() }).nullable(),
});
export type Career = z.infer<typeof careerSchema>;

/** The parts of a career that have text, with the titles under which they are shown everywhere. */
export function careerSections({ residency, degrees, routes, practice, goalNote }: Career) {
  return [
    {
      title: goalNote?.conflict ? 'Conflicts with your aim' : 'For your aim',
      items: [goalNote?.text ?? ''],
      warns: goalNote?.conflict ?? false,
    },
    { title: 'Residency', items: [residency], warns: false },
    { title: 'Degrees', items: [degrees.join(', ')], warns: false },
    { title: 'Further training', items: routes, warns: false },
    { title: 'Practice', items: practice, warns: false },
  ].filter(({ items }) => items.some((item) => item !== ''));
}

export const CAREER_NOTE =
  'The career notes are model-written (by AI), and your institute may have edited them. Courses and entry rules change, so check the current NBEMS and NMC notices.';

const preferenceSchema = z.object({
  label: z.string(),
  /** From 1 (prefers little of it) to 5 (prefers much). Null when none of it was answered. */
  mean: z.number().nullable(),
});
export type Preference = z.infer<typeof preferenceSchema>;

/** What `aim` and `suggestions` say in sentences, as fields. */
const explanationSchema = z.object({
  /** The id of the goal that stood out. */
  goal: z.string().nullable(),
  closeCall: z.string().nullable(),
  preferences: z.array(preferenceSchema),
  /** In the order of `specialtyRanks`: one sentence for each reason. */
  reasons: z.array(z.array(z.string())),
  /** The next step and the disclaimer. */
  advice: z.array(z.string()),
});

/** What scoring finds. All of it is empty unless the result is ready, but `failureReason`. */
const findingsSchema = z.object({
  aim: z.string(),
  specialtyRanks: z.array(z.object({ specialty: z.string(), score: z.number(), rank: z.int() })),
  /** In order: caveats, close call, each `topThree` line, their careers, advice. */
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
  /** A result that release 1.0.0 scored has none. */
  explanation: explanationSchema.optional(),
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

const specialtyGuideSchema = z.object({
  specialty: z.string(),
  /** Courses that count as this specialty beside those of the vocabulary. */
  courseNames: z.array(z.string()),
  career: careerSchema.nullable(),
});

export const resultSchema = findingsSchema.extend({
  userId: z.string(),
  state: z.enum(['pending', 'ready', 'failed']),
  readyAt: timestampSchema.nullable(),
  /** Of a ready result: every specialty, since only the phone knows which is within reach. */
  guides: z.array(specialtyGuideSchema).optional(),
});
export type Result = z.infer<typeof resultSchema>;
