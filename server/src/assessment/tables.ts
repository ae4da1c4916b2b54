import type { PartId, Result } from '@mcg/core';

import type { Instant, Json } from '../database/columns';

export interface AssessmentTables {
  /** A set's content never changes. New attempts get the one with the highest `position`. */
  questionSets: { id: string; position: number; content: Json };
  /** At most one for each student and part. It is in progress while `submittedAt` is null. */
  attempts: {
    id: string;
    studentId: string;
    partId: PartId;
    questionSetId: string;
    startedAt: Instant;
    endsAt: Instant;
    submittedAt: Instant | null;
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
