import { type AssessmentPart, type Attempt, MIN_ANSWERED_SHARE, PART_IDS } from '@mcg/core';

import {
  type Phase,
  type Records,
  attemptOf,
  countQuestions,
  hasMatchingQuestions,
  phaseOf,
  unsentAnswers,
  withAnswers,
} from './records';

export interface PartProgress {
  part: AssessmentPart;
  phase: Phase;
  attempt: Attempt | null;
  /** The chosen option's key by question id, with the picks that are not sent yet. */
  picks: ReadonlyMap<string, string>;
  /** How many of `picks` the server has not acknowledged. */
  unsent: number;
}

export const isClosed = (phase: Phase): boolean =>
  phase === 'submitting' || phase === 'timeUp' || phase === 'submitted';

export const hasFinished = (records: Records): boolean =>
  PART_IDS.every((partId) => isClosed(phaseOf(records, partId)));

/** Both parts as the student sees them, or null until the phone has what it needs to show them. */
export function progressOf(records: Records): PartProgress[] | null {
  if (!records.assessment || !records.attempts || !hasMatchingQuestions(records)) return null;
  return records.assessment.parts.map((part) => {
    const attempt = attemptOf(records, part.id);
    const unsent = unsentAnswers(records).filter(({ attemptId }) => attemptId === attempt?.id);
    const answers = attempt ? withAnswers(attempt, unsent).answers : [];
    return {
      part,
      phase: phaseOf(records, part.id),
      attempt,
      picks: new Map(answers.map(({ questionId, optionKey }) => [questionId, optionKey])),
      unsent: countQuestions(unsent),
    };
  });
}

/**
 * Whether the parts begun so far hold too few answers to be sure of a result. The phone cannot
 * tell the reading checks from the scored questions, so it errs towards warning.
 */
export function risksNoResult(parts: PartProgress[]): boolean {
  const begun = parts.filter(({ attempt }) => attempt);
  const answered = begun.reduce((sum, { picks }) => sum + picks.size, 0);
  const total = begun.reduce((sum, { part }) => sum + part.questions.length, 0);
  return answered <= total * MIN_ANSWERED_SHARE;
}
