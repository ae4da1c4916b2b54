import pLimit from 'p-limit';

import type { Attempt, PartId } from '@mcg/core';

import type { StudentApi } from '~/api/Api';
import { type ApiError, failedWith } from '~/api/ApiError';

import type { QueuedAnswer } from './queueTables';
import type { RecordStore } from './recordStore';
import { holdsItsQuestions } from './records';

/** Our own server's word that no retry can help. A proxy's 400 or 404 is a `bad_reply`. */
const isFinal = (error: unknown): error is ApiError =>
  failedWith(error, 'answer_too_late', 'invalid_request', 'not_found');

/**
 * The assessment's calls to the server. They take turns, and each reply is recorded before the
 * next call leaves, so an old reply can never undo a newer answer, start or submit.
 */
export function createServerSync(api: StudentApi, store: RecordStore) {
  const turns = pLimit(1);
  /** The server may know something of the attempts that this phone does not. */
  let inDoubt = false;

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
    // Until an attempt fixes the set, staff may replace it.
    if (records.attempts?.length && holdsItsQuestions(records)) return;
    await store.keepQuestions(await api.assessment());
  }

  async function fetchAttempts() {
    const wasInDoubt = inDoubt;
    inDoubt = false;
    try {
      await store.keepAttempts(await api.attempts());
    } catch (error) {
      inDoubt ||= wasInDoubt;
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

  /** A whole class reaches the bell together, so each phone then asks for as little as it can. */
  async function fetchWhatIsDue() {
    const records = store.read();
    const overdue = records.attempts?.find(({ id }) => records.overdue.includes(id));
    const onlyTheBell = overdue && !inDoubt && holdsItsQuestions(records);
    if (!onlyTheBell || !(await fetchStatus(overdue))) await fetchAttempts();
  }

  async function sendAnswer(row: QueuedAnswer) {
    try {
      await api.saveAnswer(row);
    } catch (error) {
      if (!isFinal(error)) throw error;
      inDoubt = true;
      return store.answerRefused(row, error.code);
    }
    return store.answerAccepted(row);
  }

  async function sendSubmit(attemptId: string) {
    const attempt = await api.submitAttempt(attemptId).catch((error: unknown) => {
      if (!failedWith(error, 'not_found')) throw error;
      inDoubt = true;
      return null;
    });
    await store.submitAnswered(attemptId, attempt);
  }

  async function start(partId: PartId) {
    // The timer must not run while the questions download.
    await fetchQuestions();
    const attempt = await api.startPart(partId).catch((error: unknown) => {
      // The reply may be all that was lost, and then the timer is running.
      inDoubt = true;
      throw error;
    });
    await store.keepAttempt(attempt);
    await fetchQuestions();
  }

  return {
    refresh: () => inTurn(fetchAttempts),
    catchUp: () => inTurn(fetchWhatIsDue),
    start: (partId: PartId) => inTurn(() => start(partId)),
    doubt() {
      inDoubt = true;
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
      return inDoubt || records.overdue.length > 0 || !holdsItsQuestions(records);
    },
  };
}

export type ServerSync = ReturnType<typeof createServerSync>;
