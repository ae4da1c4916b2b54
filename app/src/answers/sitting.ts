import type { PartId } from '@mcg/core';

import type { StudentApi } from '~/api/Api';

import { watchForBell } from './bell';
import { createExchange } from './exchange';
import { type LedgerSources, openLedger } from './ledger';
import { loadPlace } from './place';
import { attemptOf, phaseOf } from './progress';
import type { QueuedAnswer } from './queueTables';
import { runningAttempts, savedAtFor, unsentAnswers, withAnswers } from './records';
import { createSender } from './sender';

/** One student's assessment on this phone: what the screens read, and all that they can do. */
export async function openSitting(api: StudentApi, sources: LedgerSources) {
  const { clock, snapshots } = sources;
  const ledger = await openLedger(sources);
  const exchange = createExchange(api, ledger);
  const sender = createSender(exchange);

  function openAttempt(partId: PartId) {
    ledger.checkTime();
    return phaseOf(ledger.read(), partId) === 'open' ? attemptOf(ledger.read(), partId) : null;
  }

  /** Tries the server now: the app is back in front, the network may be back, or the clock jumped. */
  function wake() {
    if (runningAttempts(ledger.read()).length > 0) exchange.doubt();
    ledger.checkTime();
    sender.wake();
  }

  return {
    read: ledger.read,
    subscribe: ledger.subscribe,
    place: await loadPlace(snapshots),
    wake,

    /** Sends and watches the time until the returned function is called. */
    run: () => {
      const stopWatchingBell = watchForBell(ledger, clock, sender.wake);
      const stopWatchingClock = clock.onJump(wake);
      wake();
      sender.start();
      return () => {
        sender.stop();
        stopWatchingClock();
        stopWatchingBell();
      };
    },

    refresh: () => exchange.refresh().finally(sender.wake),
    start: (partId: PartId) => exchange.start(partId).finally(sender.wake),

    /** Does nothing unless the part is open. Resolves once SQLite has answered, not the server. */
    pick: async (partId: PartId, questionId: string, optionKey: string): Promise<void> => {
      const attempt = openAttempt(partId);
      if (!attempt) return;
      const savedAt = savedAtFor(withAnswers(attempt, unsentAnswers(ledger.read())), clock.now());
      await ledger.queueAnswer({ attemptId: attempt.id, questionId, optionKey, savedAt });
      sender.wake();
    },

    submit: async (partId: PartId): Promise<void> => {
      const attempt = openAttempt(partId);
      if (!attempt) return;
      await ledger.queueSubmit(attempt.id);
      sender.wake();
    },

    forgetRefused: (seen: QueuedAnswer[]) => ledger.forgetRefused(seen),
  };
}

export type Sitting = Awaited<ReturnType<typeof openSitting>>;
