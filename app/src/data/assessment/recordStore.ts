import pLimit from 'p-limit';

import {
  type Answer,
  type Assessment,
  type Attempt,
  assessmentSchema,
  attemptListSchema,
} from '@mcg/core';

import { ApiError } from '~/api/ApiError';
import type { Snapshots } from '~/data/storage/snapshots';

import type { QueueTables, QueuedAnswer, QueuedSubmit } from './queueTables';
import {
  type Records,
  isOnServer,
  isSameQuestion,
  refusalsToShow,
  runningAttempts,
  withAnswers,
} from './records';
import type { ServerClock } from './serverClock';
import { type UnconfirmedStart, unconfirmedStartSchema } from './unconfirmedStart';

const STORAGE_FAILURE = 'This phone could not save. Free some storage, then try again.';

export interface RecordSources {
  tables: QueueTables;
  snapshots: Snapshots;
  clock: ServerClock;
  /** False after sign-out, when a late reply must not overwrite what the next sign-in has stored. */
  isSignedIn: () => boolean;
}

async function readRecords({ tables, snapshots }: RecordSources): Promise<Records> {
  const attempts = await snapshots.read('attempts', attemptListSchema.shape.items);
  const start = await snapshots.read('start', unconfirmedStartSchema);
  const rows = await tables.answers();
  // A kill can leave a row that the server already has. Sent again, it could be refused as late.
  const alreadySent = rows.filter((row) => row.refusal === null && isOnServer(row, attempts ?? []));
  if (alreadySent.length > 0)
    await tables.removeAnswers(alreadySent.map(({ id }) => id)).catch(() => undefined);
  return {
    assessment: await snapshots.read('assessment', assessmentSchema),
    attempts,
    writing: [],
    unwritten: [],
    queued: rows.filter((row) => row.refusal === null && !alreadySent.includes(row)),
    refused: rows.filter(({ refusal }) => refusal !== null),
    submits: await tables.submits(),
    // A kill can leave a Start that was confirmed.
    unconfirmedStart: attempts?.some(({ partId }) => partId === start?.partId) ? null : start,
    overdue: [],
    failure: null,
  };
}

const without = <Item>(items: Item[], gone: Item) => items.filter((item) => item !== gone);

/** Holds the records in memory for the screens, and in SQLite for the next launch. */
export async function openRecordStore(sources: RecordSources) {
  const { tables, snapshots, clock, isSignedIn } = sources;
  const listeners = new Set<() => void>();
  const inOrder = pLimit(1);
  let records = await readRecords(sources);

  function overdueIn(next: Records): string[] {
    const now = clock.now();
    return runningAttempts(next)
      .filter(({ endsAt }) => Date.parse(endsAt) <= now)
      .map(({ id }) => id);
  }

  function update(change: Partial<Records>) {
    const next = { ...records, ...change };
    records = { ...next, overdue: overdueIn(next) };
    for (const listener of listeners) listener();
  }

  /** For what must not be lost: a failure is shown to the student. */
  async function mustStore(write: () => Promise<unknown>) {
    if (!isSignedIn()) throw new ApiError('unauthenticated');
    await inOrder(write).catch((cause: unknown) => {
      throw new Error(STORAGE_FAILURE, { cause });
    });
  }

  /** For copies of the server's replies. After a failure the next launch just asks or sends again. */
  async function tryToStore(write: () => Promise<unknown>) {
    if (isSignedIn()) await inOrder(write).catch(() => undefined);
  }

  const storeAttempts = () => snapshots.write('attempts', records.attempts);
  const withAttempt = (attempt: Attempt) => [
    ...(records.attempts ?? []).filter(({ partId }) => partId !== attempt.partId),
    attempt,
  ];

  async function forgetRefused(seen: QueuedAnswer[]) {
    update({ refused: records.refused.filter((row) => !seen.includes(row)) });
    await tryToStore(() => tables.removeAnswers(seen.map(({ id }) => id)));
  }

  /** Also drops what these attempts outdate: an unconfirmed Start, and refusals from before a reset. */
  async function keepAttempts(attempts: Attempt[]) {
    const hasBegun = attempts.some(({ partId }) => partId === records.unconfirmedStart?.partId);
    update({ attempts, unconfirmedStart: hasBegun ? null : records.unconfirmedStart });
    await tryToStore(storeAttempts);
    if (hasBegun) await tryToStore(() => snapshots.write('start', records.unconfirmedStart));
    const outdated = records.refused.filter((row) => !refusalsToShow(records).includes(row));
    if (outdated.length > 0) await forgetRefused(outdated);
  }

  update({});
  return {
    read: () => records,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    checkTime() {
      if (overdueIn(records).join() !== records.overdue.join()) update({});
    },
    noteFailure(failure: Error | null) {
      if (failure !== records.failure) update({ failure });
    },

    async keepQuestions(assessment: Assessment) {
      await mustStore(() => snapshots.write('assessment', assessment));
      update({ assessment });
    },
    keepAttempts,
    keepAttempt: (attempt: Attempt) => keepAttempts(withAttempt(attempt)),

    async startRequested(unconfirmedStart: UnconfirmedStart) {
      await mustStore(() => snapshots.write('start', unconfirmedStart));
      update({ unconfirmedStart });
    },
    /** Stored before it shows, so that no later launch can take a part that was seen for unseen. */
    async startConfirmed(attempt: Attempt) {
      await mustStore(() => snapshots.write('attempts', withAttempt(attempt)));
      await keepAttempts(withAttempt(attempt));
    },

    /** The pick shows at once, and is taken back if SQLite fails to store it. */
    async queueAnswer(pick: Answer) {
      const otherFailures = () => records.unwritten.filter((one) => !isSameQuestion(one, pick));
      update({ writing: [...records.writing, pick] });
      const row = await inOrder(() => tables.addAnswer(pick)).catch(() => null);
      update({
        writing: without(records.writing, pick),
        queued: row ? [...records.queued, row] : records.queued,
        unwritten: row ? otherFailures() : [...otherFailures(), pick],
      });
    },
    async answerAccepted(row: QueuedAnswer) {
      const attempts = records.attempts?.map((attempt) => withAnswers(attempt, [row])) ?? null;
      update({ attempts, queued: without(records.queued, row) });
      // In this order, so that a kill between the two leaves the answer in both places.
      await tryToStore(() => storeAttempts().then(() => tables.removeAnswers([row.id])));
    },
    async answerRefused(row: QueuedAnswer, refusal: string) {
      const refused = [...records.refused, { ...row, refusal }];
      update({ refused, queued: without(records.queued, row) });
      await tryToStore(() => tables.markRefused(row.id, refusal));
    },
    forgetRefused,

    async queueSubmit(submit: QueuedSubmit) {
      await mustStore(() => tables.addSubmit(submit));
      update({ submits: [...records.submits, submit] });
    },
    /** `attempt` is null when the server no longer has it. */
    async submitAnswered(submit: QueuedSubmit, attempt: Attempt | null) {
      const others = records.attempts?.filter(({ id }) => id !== submit.attemptId) ?? null;
      const attempts = attempt ? withAttempt(attempt) : others;
      const submits = records.submits.filter(
        (one) => one.attemptId !== submit.attemptId || one.timesReopened > submit.timesReopened
      );
      update({ attempts, submits });
      await tryToStore(() => storeAttempts().then(() => tables.removeSubmit(submit)));
    },
  };
}

export type RecordStore = Awaited<ReturnType<typeof openRecordStore>>;
