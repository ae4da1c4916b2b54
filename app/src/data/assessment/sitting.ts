import type { PartId } from '@mcg/core';

import type { StudentApi } from '~/api/httpApi';
import { createSender } from '~/data/storage/sender';

import { loadPlace } from './place';
import type { QueuedAnswer } from './queueTables';
import { type RecordSources, openRecordStore } from './recordStore';
import {
  attemptOf,
  phaseOf,
  runningAttempts,
  savedAtFor,
  unsentAnswers,
  withAnswers,
} from './records';
import { createServerCalls } from './serverCalls';
import { recheckAfterCorrections, watchForTimeUp } from './timeUp';

/** One student's assessment on this phone: what the screens read, and all that they can do. */
export async function openSitting(api: StudentApi, sources: RecordSources) {
  const { clock, snapshots } = sources;
  const store = await openRecordStore(sources);
  const calls = createServerCalls(api, store);
  const sender = createSender({
    sendNext: () => calls.sendNext(),
    followUp: { isNeeded: () => calls.needsRefresh(), run: () => calls.checkOverdue() },
  });

  function openAttempt(partId: PartId) {
    store.checkTime();
    return phaseOf(store.read(), partId) === 'open' ? attemptOf(store.read(), partId) : null;
  }

  /** Tries the server now: the app is back in front, the network may be back, or the clock jumped. */
  function wake() {
    if (runningAttempts(store.read()).length > 0) calls.markStale();
    store.checkTime();
    sender.wake();
  }

  /** A failure is not retried here. The sender sees whether anything is left to do. */
  const inBackground = (call: Promise<void>) => void call.catch(() => undefined).then(sender.wake);

  /** Asks whether staff, the clock or another phone have changed a part. */
  function checkForChanges() {
    if (store.read().attempts?.length) inBackground(calls.checkAll());
  }

  return {
    read: store.read,
    subscribe: store.subscribe,
    place: await loadPlace(snapshots),
    wake,
    checkForChanges,
    /** Fetches the attempts. A phone that has never had them retries until it does. */
    findAttempts: () => {
      if (store.read().attempts === null) calls.markStale();
      else inBackground(calls.fetchAttempts());
      sender.wake();
    },

    /** Sends and watches the time until the returned function is called. */
    run: () => {
      const stopWatchingTime = watchForTimeUp(store, clock, sender.wake);
      const stopWatchingClock = clock.onJump(wake);
      const stopRechecking = recheckAfterCorrections(clock, checkForChanges);
      wake();
      sender.start();
      return () => {
        sender.stop();
        stopRechecking();
        stopWatchingClock();
        stopWatchingTime();
      };
    },

    refresh: () => calls.refresh().finally(sender.wake),
    start: (partId: PartId) => calls.start(partId).finally(sender.wake),

    /** Does nothing unless the part is open. Resolves once SQLite has answered, not the server. */
    pick: async (partId: PartId, questionId: string, optionKey: string): Promise<void> => {
      const attempt = openAttempt(partId);
      if (!attempt) return;
      const savedAt = savedAtFor(withAnswers(attempt, unsentAnswers(store.read())), clock.now());
      await store.queueAnswer({ attemptId: attempt.id, questionId, optionKey, savedAt });
      sender.wake();
    },

    submit: async (partId: PartId): Promise<void> => {
      const attempt = openAttempt(partId);
      if (!attempt) return;
      await store.queueSubmit({ attemptId: attempt.id, timesReopened: attempt.timesReopened });
      sender.wake();
    },

    forgetRefused: (seen: QueuedAnswer[]) => store.forgetRefused(seen),
  };
}

export type Sitting = Awaited<ReturnType<typeof openSitting>>;
