import { setImmediate as nextTurn } from 'node:timers/promises';

import { hash } from '@node-rs/argon2';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { vi } from 'vitest';

import { closeOverdue } from '../../server/src/assessment/closing';
import { builtInQuestionSet } from '../../server/src/assessment/content';
import { storeQuestionSet } from '../../server/src/assessment/questionSets';
import { scorePending } from '../../server/src/assessment/results';
import { randomPassword } from '../../server/src/auth/passwords';
import { startTestServer } from '../../server/test/support/testServer';

export const PART_MS = 60_000;

/** Few questions and short parts, so that picks often collide and the end of a part often matters. */
export const questionSet = {
  ...builtInQuestionSet,
  parts: builtInQuestionSet.parts.map((part) => ({
    ...part,
    durationSec: PART_MS / 1000,
    sections: part.sections.map((one) => ({ ...one, questions: one.questions.slice(0, 2) })),
  })),
};

export const sleep = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** Compiling the same statements again and recording stack traces are a fifth of a run's time. */
function cutOverhead() {
  const { prepare } = Sqlite.prototype;
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = 0;
  Sqlite.prototype.prepare = function (this: Sqlite.Database & { prepared? }, source: string) {
    this.prepared ??= {};
    return (this.prepared[source] ??= prepare.call(this, source));
  };
  return () => {
    Sqlite.prototype.prepare = prepare;
    Error.stackTraceLimit = stackTraceLimit;
  };
}

/** The real server in virtual time, which stands still while the server works. */
export async function openWorld() {
  const server = await startTestServer();
  // No server is killed here, and no password is guessed, so neither has to be slow.
  await sql`PRAGMA synchronous = OFF`.execute(server.db);
  const password = randomPassword();
  const passwordHash = await hash(password, { memoryCost: 8, timeCost: 1 });
  await storeQuestionSet(server.db, questionSet);
  server.holdScoring();
  const restore = cutOverhead();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  const work: (() => Promise<unknown>)[] = [];

  /** Does real work at this virtual instant, one job after another. */
  const atOnce = <Outcome>(job: () => Promise<Outcome>) =>
    new Promise<Outcome>((resolve, reject) => work.push(() => job().then(resolve, reject)));
  const services = { db: server.db, now: server.clock.now };

  return {
    server,
    services,
    atOnce,
    closeAndScore: () =>
      atOnce(async () => {
        await closeOverdue(services);
        await scorePending(services, server.app.log);
      }),
    async addStudent() {
      const { id, email } = await server.addStudent();
      await server.db.updateTable('students').set({ passwordHash }).where('id', '=', id).execute();
      return { id, email, password };
    },
    /** Moves virtual time on, from timer to timer, until `story` ends. */
    async play<Outcome>(story: Promise<Outcome>): Promise<Outcome> {
      let over = false;
      const end = () => (over = true);
      story.then(end, end);
      for (await nextTurn(); !over || work.length > 0; await nextTurn()) {
        const job = work.shift();
        if (job) await job();
        else vi.advanceTimersToNextTimer();
      }
      vi.clearAllTimers();
      return story;
    },
    async close() {
      vi.useRealTimers();
      restore();
      await server.close();
    },
  };
}

export type World = Awaited<ReturnType<typeof openWorld>>;
export type Account = Awaited<ReturnType<World['addStudent']>>;
