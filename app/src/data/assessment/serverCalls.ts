import pLimit from 'p-limit';

import type { Attempt, PartId } from '@mcg/core';

import type { StudentApi } from '~/api/Api';
import { type ApiError, failedWith } from '~/api/ApiError';

import type { QueuedAnswer } from './queueTables';
import type { RecordStore } from './recordStore';
import { hasMatchingQuestions } from './records';

/** A refusal by our own server that no retry can change. A proxy's 400 or 404 is a `bad_reply`. */
const isFinal = (error: unknown): error is ApiError =>
  failedWith(error, 'answer_too_late', 'invalid_request', 'not_found');

/**
 * The assessment's calls to the server. They take turns, and each reply is recorded before the
 * next call leaves, so an old reply can never undo a newer answer, start or submit.
 */
export function createServerCalls(api: StudentApi, store: RecordStore) {
  const turns = pLimit(1);
  /** The server may know something of the attempts that this phone does not. */
  let isStale = false;

  const inTurn = (work: () => Promise<void>) =>
    turns(async () => {
      try {
        await work();
        store.noteFailure(null);
      } catch (error) {
        store.noteFailure(error instanceof Error ? error : new Error(String(error)));
        throw error;
      }
    });

  async function fetchQuestions() {
    const records = store.read();
    // Staff may replace the questions until the student has an attempt, which keeps its own.
    if (records.attempts?.length && hasMatchingQuestions(records)) return;
    await store.keepQuestions(await api.assessment());
  }

  async function fetchAttempts() {
    const wasStale = isStale;
    isStale = false;
    try {
      await store.keepAttempts(await api.attempts());
    } catch (error) {
      isStale ||= wasStale;
      throw error;
    }
    await fetchQuestions();
  }

  /** True if the short reply was enough: the server holds no answer that this phone lacks. */
  async function fetchStatus(held: Attempt): Promise<boolean> {
    const status = await api.attemptStatus(held.id).catch((error: unknown) => {
      if (!failedWith(error, 'not_found')) throw error;
      return null;
    });
    if (status?.answeredCount !== held.answeredCount) return false;
    await store.keepAttempt({ ...held, state: status.state, submittedAt: status.submittedAt });
    return true;
  }

  /** A whole class runs out of time together, so each phone then asks for as little as it can. */
  async function fetchChanges() {
    const records = store.read();
    const overdue = records.attempts?.find(({ id }) => records.overdue.includes(id));
    const onlyTimeIsUp = overdue && !isStale && hasMatchingQuestions(records);
    if (!onlyTimeIsUp || !(await fetchStatus(overdue))) await fetchAttempts();
  }

  async function sendAnswer(row: QueuedAnswer) {
    try {
      await api.saveAnswer(row);
    } catch (error) {
      if (!isFinal(error)) throw error;
      isStale = true;
      return store.answerRefused(row, error.code);
    }
    return store.answerAccepted(row);
  }

  async function sendSubmit(attemptId: string) {
    const attempt = await api.submitAttempt(attemptId).catch((error: unknown) => {
      if (!failedWith(error, 'not_found')) throw error;
      isStale = true;
      return null;
    });
    await store.submitAnswered(attemptId, attempt);
  }

  async function start(partId: PartId) {
    // The timer must not run while the questions download.
    await fetchQuestions();
    const attempt = await api.startPart(partId).catch((error: unknown) => {
      // The reply may be all that was lost, and then the timer is running.
      isStale = true;
      throw error;
    });
    await store.keepAttempt(attempt);
    await fetchQuestions();
  }

  return {
    refresh: () => inTurn(fetchAttempts),
    fetchChanges: () => inTurn(fetchChanges),
    start: (partId: PartId) => inTurn(() => start(partId)),
    markStale() {
      isStale = true;
    },
    /** Sends the oldest answer or, behind them all, a submit. False when nothing is ready to go. */
    async sendNext(): Promise<boolean> {
      const { queued, writing, submits } = store.read();
      const [row] = queued;
      const [attemptId] = writing.length === 0 ? submits : [];
      if (row) await inTurn(() => sendAnswer(row));
      else if (attemptId) await inTurn(() => sendSubmit(attemptId));
      return Boolean(row ?? attemptId);
    },
    needsRefresh(): boolean {
      const records = store.read();
      return isStale || records.overdue.length > 0 || !hasMatchingQuestions(records);
    },
  };
}

export type ServerCalls = ReturnType<typeof createServerCalls>;
