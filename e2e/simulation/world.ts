import { setImmediate as nextTurn } from 'node:timers/promises';

import { hash } from '@node-rs/argon2';
import { sql } from 'kysely';
import { vi } from 'vitest';

import { builtInQuestionSet } from '../../server/src/assessment/content';
import { storeQuestionSet } from '../../server/src/assessment/questionSets';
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

/** The real server in virtual time, which stands still while the server works. */
export async function openWorld() {
  const server = await startTestServer();
  // No server is killed here, and no password is guessed, so neither has to be slow.
  await sql`PRAGMA synchronous = OFF`.execute(server.db);
  const password = randomPassword();
  const passwordHash = await hash(password, { memoryCost: 8, timeCost: 1 });
  await storeQuestionSet(server.db, questionSet);
  server.holdScoring();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  const work: (() => Promise<unknown>)[] = [];

  return {
    server,
    /** Does real work at this virtual instant, one job after another. */
    atOnce: <Outcome>(job: () => Promise<Outcome>) =>
      new Promise<Outcome>((resolve, reject) => work.push(() => job().then(resolve, reject))),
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
      await server.close();
    },
  };
}

export type World = Awaited<ReturnType<typeof openWorld>>;
export type Account = Awaited<ReturnType<World['addStudent']>>;
