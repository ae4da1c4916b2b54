import { randomInt } from 'node:crypto';
import type { EventEmitter } from 'node:events';
import { availableParallelism } from 'node:os';
import { setImmediate as nextTurn } from 'node:timers/promises';

import pLimit from 'p-limit';

import { Refusal } from '../http/refusal';

/** The queue takes this much work, by its estimate of how long a check takes. */
const QUEUE_MS = 5000;
/** Leaves room for a low estimate, inside the 10 s after which the app stops waiting for a reply. */
export const MAX_WAIT_MS = 7000;

/**
 * One more than the cores, since a check also waits for the database. At most three of Node's four
 * worker threads, which leaves one for files and compression.
 */
const CHECKS_AT_ONCE = Math.min(availableParallelism() + 1, 3);

/** Phones come back spread out, and before the queue has run empty. */
const busy = () => new Refusal('busy', { retryAfterMs: randomInt(2000, QUEUE_MS) });

/** So that a flood of connections slows signing in, and does not stop it. */
const MAX_TURNS_FOR_CONNECTIONS = 100;

/**
 * Gives a function that resolves once no more connections arrive. Node accepts only one connection
 * in each turn of its event loop, and sign-ins make the turns slow. Without this pause, phones would
 * time out before the server had even accepted them.
 */
function watchConnections(server: EventEmitter) {
  let accepted = 0;
  server.on('connection', () => accepted++);
  return async () => {
    for (let turns = 0; turns < MAX_TURNS_FOR_CONNECTIONS; turns++) {
      const before = accepted;
      // Two waits span one whole turn, wherever in a turn the first begins.
      await nextTurn();
      await nextTurn();
      if (accepted === before) return;
    }
  };
}

/**
 * Hashing is slow by design, so the requests that need it take turns. One that would wait too long
 * is told at once to come back, and one whose phone has hung up is dropped. Neither has touched the
 * database, so neither counts as a guess.
 */
export function createPasswordQueue(server: EventEmitter) {
  const letConnectionsIn = watchConnections(server);
  const inTurn = pLimit(CHECKS_AT_ONCE);
  let averageCheckMs = 50;

  return async <Result>(connection: { destroyed: boolean }, check: () => Promise<Result>) => {
    if ((inTurn.pendingCount * averageCheckMs) / CHECKS_AT_ONCE > QUEUE_MS) throw busy();
    const arrivedAt = performance.now();
    return inTurn(async () => {
      if (connection.destroyed || performance.now() - arrivedAt > MAX_WAIT_MS) throw busy();
      await letConnectionsIn();
      const startedAt = performance.now();
      try {
        return await check();
      } finally {
        averageCheckMs += (performance.now() - startedAt - averageCheckMs) / 20;
      }
    });
  };
}
