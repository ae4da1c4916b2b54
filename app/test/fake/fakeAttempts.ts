import {
  type Answer,
  type Assessment,
  type Attempt,
  type AttemptStatus,
  NO_FINDINGS,
  type PartId,
  type Result,
  type StartTry,
} from '@mcg/core';

import { ApiError } from '~/api/ApiError';

const iso = (time: number) => new Date(time).toISOString();

/** One student's attempts and result, in memory. */
export function createFakeAttempts(userId: string, assessment: Assessment, now: () => number) {
  const attempts: Attempt[] = [];
  const pending: Result = { ...NO_FINDINGS, userId, state: 'pending', readyAt: null };
  let scored: Result | null = null;

  /** When the student submitted each attempt, and the try that last set its timer. */
  const submits = new Map<Attempt, number>();
  const tries = new Map<Attempt, number>();

  function all(): Attempt[] {
    for (const attempt of attempts) {
      const end = Date.parse(attempt.endsAt);
      const closed = submits.has(attempt) || now() >= end;
      attempt.state = closed ? 'submitted' : 'in_progress';
      attempt.submittedAt = closed ? iso(Math.min(submits.get(attempt) ?? end, end)) : null;
    }
    return attempts;
  }

  function byId(id: string): Attempt {
    const attempt = all().find((other) => other.id === id);
    if (!attempt) throw new ApiError('not_found');
    return attempt;
  }

  const ofPart = (partId: PartId) => all().find((attempt) => attempt.partId === partId);
  const partOf = (partId: PartId) => assessment.parts.find(({ id }) => id === partId);

  return {
    all,
    status(id: string): AttemptStatus {
      const { state, submittedAt, endsAt, answeredCount } = byId(id);
      return { state, submittedAt, endsAt, answeredCount, serverTime: iso(now()) };
    },
    start(partId: PartId, startTry?: StartTry): Attempt {
      const begun = ofPart(partId);
      if (begun && begun.startKey !== startTry?.key) begun.startKey = null;
      if (begun && !(begun.startKey && startTry!.number > tries.get(begun)!)) return begun;
      if (partId === 'P2' && ofPart('P1')?.state !== 'submitted') throw new ApiError('part_locked');
      const attempt: Attempt = {
        id: begun?.id ?? `${userId}-${partId}-${now()}`,
        userId,
        partId,
        questionSetId: assessment.questionSetId,
        state: 'in_progress',
        startedAt: iso(now()),
        endsAt: iso(now() + (partOf(partId)?.durationSec ?? 0) * 1000),
        submittedAt: null,
        startKey: startTry?.key ?? null,
        timesReopened: 0,
        answeredCount: 0,
        answers: [],
      };
      if (begun) Object.assign(begun, attempt);
      else attempts.push(attempt);
      tries.set(begun ?? attempt, startTry?.number ?? 0);
      return begun ?? attempt;
    },
    save(answer: Answer): void {
      const attempt = byId(answer.attemptId);
      const question = partOf(attempt.partId)?.questions.find(({ id }) => id === answer.questionId);
      if (!question) throw new ApiError('not_found');
      if (!question.options.some(({ key }) => key === answer.optionKey)) {
        throw new ApiError('invalid_request');
      }
      const savedAt = Date.parse(answer.savedAt);
      if (Math.min(savedAt, now()) > Date.parse(attempt.submittedAt ?? attempt.endsAt)) {
        throw new ApiError('answer_too_late');
      }
      const earlier = attempt.answers.find(({ questionId }) => questionId === answer.questionId);
      if (earlier && Date.parse(earlier.savedAt) > savedAt) return;
      attempt.answers = [...attempt.answers.filter((other) => other !== earlier), { ...answer }];
      attempt.answeredCount = attempt.answers.length;
      attempt.startKey = null;
      scored = null;
    },
    submit(id: string, timesReopened = Infinity): Attempt {
      const attempt = byId(id);
      if (!submits.has(attempt) && timesReopened >= attempt.timesReopened) {
        submits.set(attempt, now());
        attempt.startKey = null;
      }
      return byId(id);
    },
    /** As the staff command does. */
    reopen(partId: PartId, extraMs: number): void {
      const attempt = ofPart(partId)!;
      const wasClosed = attempt.state === 'submitted';
      attempt.endsAt = iso((wasClosed ? now() : Date.parse(attempt.endsAt)) + extraMs);
      attempt.timesReopened += Number(wasClosed);
      attempt.startKey = null;
      submits.delete(attempt);
      scored = null;
    },
    reset: () => void (attempts.length = 0),
    result: () =>
      all().filter(({ state }) => state === 'submitted').length === 2 ? (scored ?? pending) : null,
    /** Scoring is the server's, so a test says what it found. */
    score(result: Partial<Result>): void {
      scored = { ...pending, state: 'ready', readyAt: iso(now()), ...result };
    },
  };
}
