import pLimit from 'p-limit';

import type { Attempt, PartId } from '@mcg/core';

import { type ApiError, failedWith, nullIfNotFound } from '~/api/ApiError';
import type { StudentApi } from '~/api/httpApi';

import type { QueuedAnswer, QueuedSubmit } from './queueTables';
import type { RecordStore } from './recordStore';
import { attemptOf, hasMatchingQuestions } from './records';
import { isNewHere, nextStart } from './unconfirmedStart';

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

  const fetchQuestions = async () => store.keepQuestions(await api.assessment());

  /**
   * An attempt that this phone started without hearing the reply is left out, so the part shows as
   * not started. One that another phone may yet restart is claimed by a plain Start before it shows.
   */
  async function attemptsToShow(): Promise<Attempt[]> {
    const shown: Attempt[] = [];
    for (const attempt of await api.attempts()) {
      const records = store.read();
      const mayRestart = attempt.startKey !== null && isNewHere(attempt, records);
      if (mayRestart && attempt.startKey === records.unconfirmedStart?.key) continue;
      const mustClaim = mayRestart && attempt.state === 'in_progress';
      shown.push(mustClaim ? await api.startPart(attempt.partId) : attempt);
    }
    return shown;
  }

  async function fetchAttempts() {
    const wasStale = isStale;
    isStale = false;
    try {
      await store.keepAttempts(await attemptsToShow());
    } catch (error) {
      isStale ||= wasStale;
      throw error;
    }
    if (!hasMatchingQuestions(store.read())) await fetchQuestions();
  }

  /** Staff may replace the questions until the student has an attempt, which keeps its own. */
  async function fetchNewestQuestions() {
    if (!store.read().attempts?.length) await fetchQuestions();
  }

  /** True if the short reply was enough: the attempt is as this phone holds it, or has just closed. */
  async function fetchStatus(held: Attempt): Promise<boolean> {
    const status = await api.attemptStatus(held.id).catch(nullIfNotFound);
    if (status?.answeredCount !== held.answeredCount || status.endsAt !== held.endsAt) return false;
    const { state, submittedAt } = status;
    if (state === held.state) return true;
    if (state === 'submitted') await store.keepAttempt({ ...held, state, submittedAt });
    return state === 'submitted';
  }

  /** A whole class asks at once, so the attempts are fetched whole only if a status differs. */
  async function fetchChanges(isWanted: (attempt: Attempt) => boolean) {
    if (isStale || !hasMatchingQuestions(store.read())) return fetchAttempts();
    for (const held of store.read().attempts?.filter(isWanted) ?? []) {
      if (await fetchStatus(held)) continue;
      isStale = true;
      return fetchAttempts();
    }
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

  async function sendSubmit(submit: QueuedSubmit) {
    const { attemptId, timesReopened } = submit;
    const attempt = await api.submitAttempt(attemptId, timesReopened).catch(nullIfNotFound);
    if (!attempt) isStale = true;
    await store.submitAnswered(submit, attempt);
  }

  async function start(partId: PartId) {
    if (attemptOf(store.read(), partId)) return;
    // The timer must not run while the questions download.
    await fetchNewestQuestions();
    const request = nextStart(store.read(), partId);
    await store.startRequested(request);
    const { key, number } = request;
    const attempt = await api.startPart(partId, { key, number }).catch((error: unknown) => {
      // Another phone or the staff may have changed the parts.
      isStale = true;
      throw error;
    });
    if (attempt.questionSetId !== store.read().assessment?.questionSetId) await fetchQuestions();
    await store.startConfirmed(attempt);
  }

  return {
    refresh: () => inTurn(() => fetchAttempts().then(fetchNewestQuestions)),
    fetchAttempts: () => inTurn(fetchAttempts),
    checkAll: () => inTurn(() => fetchChanges(() => true)),
    checkOverdue: () => inTurn(() => fetchChanges(({ id }) => store.read().overdue.includes(id))),
    start: (partId: PartId) => inTurn(() => start(partId)),
    markStale() {
      isStale = true;
    },
    /** Sends the oldest answer or, behind them all, a submit. False when nothing is ready to go. */
    async sendNext(): Promise<boolean> {
      const { queued, writing, submits } = store.read();
      const [row] = queued;
      const [submit] = writing.length === 0 ? submits : [];
      if (row) await inTurn(() => sendAnswer(row));
      else if (submit) await inTurn(() => sendSubmit(submit));
      return Boolean(row ?? submit);
    },
    needsRefresh(): boolean {
      const records = store.read();
      return isStale || records.overdue.length > 0 || !hasMatchingQuestions(records);
    },
  };
}
