import type { Answer, Assessment, Attempt, PartId } from '@mcg/core';

import type { QueuedAnswer, QueuedSubmit } from './queueTables';
import type { UnconfirmedStart } from './unconfirmedStart';

/** All that this phone knows of one student's assessment. */
export interface Records {
  assessment: Assessment | null;
  /** The server's last reply, plus the answers that it has acknowledged since. Null until one comes. */
  attempts: Attempt[] | null;
  /** Picks that are being written to SQLite. */
  writing: Answer[];
  /** Picks that SQLite failed to store, and that the student has not made again. */
  unwritten: Answer[];
  /** Picks that are stored and wait to be sent, oldest first. */
  queued: QueuedAnswer[];
  /** Picks that the server refused, until the student dismisses the notice. */
  refused: QueuedAnswer[];
  /** The student's submits, until the server acknowledges them. */
  submits: QueuedSubmit[];
  unconfirmedStart: UnconfirmedStart | null;
  /** The ids of attempts whose time is up by this phone's clock, until the server confirms it. */
  overdue: string[];
  /** Why the last call to the server failed, if it did. */
  failure: Error | null;
}

/** Picks in this last stretch of a part are dated from its start. See `savedAtFor`. */
const HEADROOM_MS = 1000;

const timeOf = ({ savedAt }: Answer) => Date.parse(savedAt);

export const isSameQuestion = (a: Answer, b: Answer): boolean =>
  a.attemptId === b.attemptId && a.questionId === b.questionId;

export const unsentAnswers = ({ queued, writing }: Records): Answer[] => [...queued, ...writing];

/** Several picks for one question are one answer to the student. */
export const countQuestions = (answers: Answer[]): number =>
  new Set(answers.map(({ attemptId, questionId }) => `${attemptId} ${questionId}`)).size;

/** Whether the server is known to hold this pick, or a later one for its question. */
export const isOnServer = (pick: Answer, attempts: Attempt[]): boolean =>
  attempts
    .flatMap(({ answers }) => answers.filter((held) => isSameQuestion(held, pick)))
    .some((held) =>
      held.optionKey === pick.optionKey ? timeOf(held) >= timeOf(pick) : timeOf(held) > timeOf(pick)
    );

/** The attempt as the server holds it once these picks have arrived: the latest one wins. */
export function withAnswers(attempt: Attempt, picks: Answer[]): Attempt {
  const latest = new Map(attempt.answers.map((answer) => [answer.questionId, answer]));
  for (const { attemptId, questionId, optionKey, savedAt } of picks) {
    const pick = { attemptId, questionId, optionKey, savedAt };
    const held = latest.get(questionId);
    const wins = !held || timeOf(pick) >= timeOf(held);
    if (attemptId === attempt.id && wins) latest.set(questionId, pick);
  }
  return { ...attempt, answers: [...latest.values()], answeredCount: latest.size };
}

/**
 * The `savedAt` of a pick made `now`: after every answer of the attempt, and not past its end.
 * Two picks clamped to the end would tie, and a delayed copy of the first could then replace the
 * second. So a pick in the last second is dated to that second's start, or just after the latest.
 */
export function savedAtFor({ answers, endsAt }: Attempt, now: number): string {
  const end = Date.parse(endsAt);
  const afterAll = answers.map((answer) => timeOf(answer) + 1);
  const raised = Math.max(Math.min(now, end - HEADROOM_MS), ...afterAll);
  return new Date(Math.min(raised, end)).toISOString();
}

/** Whether the student has submitted the attempt on this phone since it was last opened. */
export const isSubmitting = ({ submits }: Records, { id, timesReopened }: Attempt): boolean =>
  submits.some((submit) => submit.attemptId === id && submit.timesReopened >= timesReopened);

/** What was refused because of a reset no longer matters once the student has started again. */
export const refusalsToShow = ({ refused, attempts }: Records): QueuedAnswer[] =>
  attempts?.length
    ? refused.filter(({ attemptId }) => attempts.some(({ id }) => id === attemptId))
    : refused;

export const runningAttempts = ({ attempts }: Records): Attempt[] =>
  attempts?.filter(({ state }) => state === 'in_progress') ?? [];

/** An attempt is never shown with the questions of another set. */
export const hasMatchingQuestions = ({ assessment, attempts }: Records): boolean =>
  attempts?.every(({ questionSetId }) => questionSetId === assessment?.questionSetId) ?? true;

/** In `submitting` and `timeUp` the part is closed on this phone, but not yet on the server. */
export type Phase = 'locked' | 'ready' | 'open' | 'submitting' | 'timeUp' | 'submitted';

export const attemptOf = ({ attempts }: Records, id: PartId): Attempt | null =>
  attempts?.find(({ partId }) => partId === id) ?? null;

export function phaseOf(records: Records, partId: PartId): Phase {
  const attempt = attemptOf(records, partId);
  if (!attempt) {
    return partId === 'P1' || attemptOf(records, 'P1')?.state === 'submitted' ? 'ready' : 'locked';
  }
  if (attempt.state === 'submitted') return 'submitted';
  if (isSubmitting(records, attempt)) return 'submitting';
  return records.overdue.includes(attempt.id) ? 'timeUp' : 'open';
}

/** The attempt whose timer is running and that the student can still answer, if there is one. */
export const openAttemptOf = (records: Records): Attempt | undefined =>
  records.attempts?.find(({ partId }) => phaseOf(records, partId) === 'open');
