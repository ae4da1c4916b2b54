import type { Generated } from 'kysely';

import type { PartId, Result } from '@mcg/core';

import type { Instant, Json } from '../database/columns';

export interface AssessmentTables {
  /** A set's content never changes. New attempts get the one with the highest `position`. */
  questionSets: { id: string; position: number; content: Json };
  /** At most one for each student and part. */
  attempts: {
    id: string;
    studentId: string;
    partId: PartId;
    questionSetId: string;
    startedAt: Instant;
    endsAt: Instant;
    /** When the student's submit arrived, or `endsAt` for the timer's. Read it with `closedAt`. */
    submittedAt: Instant | null;
    /** The `StartTry` that set the timer. The key is erased once its phone may not set it again. */
    startKey: string | null;
    startTry: Generated<number>;
    timesReopened: Generated<number>;
  };
  answers: { attemptId: string; questionId: string; optionKey: string; savedAt: Instant };
  /** `findings` holds `Findings`, and is null while the result is pending. */
  results: {
    studentId: string;
    state: Result['state'];
    findings: Json | null;
    readyAt: Instant | null;
  };
}
