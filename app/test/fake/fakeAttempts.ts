import {
  type Answer,
  type Assessment,
  type Attempt,
  type AttemptStatus,
  NO_FINDINGS,
  type PartId,
  type Result,
} from '@mcg/core';

import { ApiError } from '~/api/ApiError';

const iso = (time: number) => new Date(time).toISOString();

/** One student's attempts and result, in memory. */
export function createFakeAttempts(userId: string, assessment: Assessment, now: () => number) {
  const attempts: Attempt[] = [];
  const pending: Result = { ...NO_FINDINGS, userId, state: 'pending', readyAt: null };
  let scored: Result | null = null;

  function close(attempt: Attempt, at: string) {
    attempt.state = 'submitted';
    attempt.submittedAt ??= at;
  }

  function all(): Attempt[] {
    for (const attempt of attempts) {
      if (now() >= Date.parse(attempt.endsAt)) close(attempt, attempt.endsAt);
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
      const { state, submittedAt, answeredCount } = byId(id);
      return { state, submittedAt, answeredCount, serverTime: iso(now()) };
    },
    start(partId: PartId): Attempt {
      const started = ofPart(partId);
      if (started) return started;
      if (partId === 'P2' && ofPart('P1')?.state !== 'submitted') throw new ApiError('part_locked');
      const attempt: Attempt = {
        id: `${userId}-${partId}-${now()}`,
        userId,
        partId,
        questionSetId: assessment.questionSetId,
        state: 'in_progress',
        startedAt: iso(now()),
        endsAt: iso(now() + (partOf(partId)?.durationSec ?? 0) * 1000),
        submittedAt: null,
        answeredCount: 0,
        answers: [],
      };
      attempts.push(attempt);
      return attempt;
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
      scored = null;
    },
    submit(id: string): Attempt {
      const attempt = byId(id);
      close(attempt, iso(now()));
      return attempt;
    },
    result: () => (ofPart('P2')?.state === 'submitted' ? (scored ?? pending) : null),
    /** Scoring is the server's, so a test says what it found. */
    score(result: Partial<Result>): void {
      scored = { ...pending, state: 'ready', readyAt: iso(now()), ...result };
    },
  };
}
