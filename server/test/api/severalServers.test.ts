import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { saveAnswers } from '../../src/assessment/answers';
import { closeAttempts } from '../../src/assessment/closing';
import { lockAttempts } from '../../src/assessment/locks';
import { resetAssessment } from '../../src/assessment/reset';
import { scorePending } from '../../src/assessment/results';
import { MAX_GUESSES } from '../../src/auth/throttle';
import { createLocation } from '../support/location';
import { needs } from '../support/needs';
import { postgresBin } from '../support/postgres';
import { answerAll, expectedFindings, partOne, partTwo, reachEndOfPartTwo } from './assessment';
import { clientOf, countStatuses, signedIn, startServer, times } from './client';

async function startThree() {
  const { databaseUrl, remove } = await createLocation('postgres');
  onTestFinished(remove);
  const errors = [];
  const logStream = { write: (line) => errors.push(line) };
  const servers = await times(3, () => startServer({ databaseUrl, logStream }));
  /** One student's client on each server. */
  async function everywhere() {
    const { id, token } = await signedIn(servers[0]);
    return { id, on: servers.map((server) => clientOf(server, token)) };
  }
  return { servers, everywhere, errors, db: servers[0].db };
}

const waitingForLocks = (db) => async () => {
  const { rows } = await sql`select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
  return rows.length;
};

describe.runIf(needs('PostgreSQL', postgresBin))(
  'servers that start together on one PostgreSQL',
  () => {
    test('share tokens, throttles and the limit of saved searches', async () => {
      const { servers, everywhere } = await startThree();
      const { on } = await everywhere();
      const guess = { email: 'someone@example.com', password: 'a guess' };
      const search = { name: 'Plan', rank: 1, year: 2024 };

      const guesses = await times(30, (n) => clientOf(servers[n % 3]).post('/auth/login', guess));
      expect(countStatuses(guesses)).toEqual({ 401: MAX_GUESSES, 429: 20 });
      const saves = await times(75, (n) => on[n % 3].post('/saved-searches', search));
      expect(countStatuses(saves)).toEqual({ 201: 50, 409: 25 });
      await on[1].post('/auth/logout');
      expect((await on[2].get('/colleges')).status).toBe(401);
    });

    test('give one attempt a part and the right result, as answers race closing and scoring', async () => {
      const { servers, everywhere, errors } = await startThree();
      const startEverywhere = async (on, partId) => {
        const attempts = await Promise.all(on.map((client) => client.start(partId)));
        expect(new Set(attempts.map(({ id }) => id)).size).toBe(1);
        return attempts[0];
      };
      const students = await times(8, async () => {
        const { on } = await everywhere();
        const first = await startEverywhere(on, 'P1');
        await Promise.all(on.map((client) => client.submit(first)));
        return { on, first, second: await startEverywhere(on, 'P2') };
      });

      for (const { clock } of servers) clock.advance(partTwo.durationSec * 1000);
      const replies = await Promise.all(
        students.flatMap(({ on, first, second }, n) => [
          answerAll(on[n % 3], first, n, Date.parse(first.startedAt) - 1),
          answerAll(on[(n + 1) % 3], second, n, Date.parse(second.startedAt)),
          on[(n + 2) % 3].submit(second),
        ])
      );

      expect(Object.keys(countStatuses(replies.flat()))).toEqual(['200']);
      for (const { on } of students) {
        expect(await on[0].scoredResult()).toMatchObject({
          state: 'ready',
          ...(await expectedFindings(on[1])),
        });
      }
      expect(errors).toEqual([]);
    });

    test('wait with scoring for a late Part 1 answer that is not yet committed', async () => {
      const { servers, everywhere, db } = await startThree();
      const { id: studentId, on } = await everywhere();
      const first = await on[0].start('P1');
      await on[0].submit(first);
      const second = await on[0].start('P2');
      await answerAll(on[0], second);
      const savedAt = Date.parse(first.startedAt) - 1;
      const picks = partOne.questions.map(({ id, order, options }) => ({
        studentId,
        arrivedAt: Date.now(),
        answer: {
          attemptId: first.id,
          questionId: id,
          optionKey: options[order % options.length].key,
          savedAt,
        },
      }));

      await db.transaction().execute(async (trx) => {
        await saveAnswers(trx, picks);
        // As if Part 2 ran out now: the servers close it, and then want to score it.
        await db
          .updateTable('attempts')
          .set({ endsAt: Date.now() })
          .where('id', '=', second.id)
          .execute();
        const stored = () => db.selectFrom('results').select('state').execute();
        await expect.poll(stored).toHaveLength(1);
        expect(await scorePending({ db, now: Date.now }, servers[0].app.log)).toBe(false);
        expect(await stored()).toEqual([{ state: 'pending' }]);
      });
      expect(await on[1].scoredResult()).toMatchObject({
        state: 'ready',
        ...(await expectedFindings(on[1])),
      });
    });

    test('score an answer that waited while another server closed its attempt', async () => {
      const { everywhere, db } = await startThree();
      const { id, on } = await everywhere();
      const { second } = await reachEndOfPartTwo(on[0]);

      const [question] = partTwo.questions;
      let reply;
      await db.transaction().execute(async (trx) => {
        const [, attempt] = await lockAttempts(trx, 'studentId', [id]);
        reply = on[0].answer(second, question.id, question.options[0].key, Date.now());
        await expect.poll(waitingForLocks(db)).toBeGreaterThan(0);
        await closeAttempts(trx, [attempt], Date.now() + 1);
        await trx.updateTable('results').set({ state: 'ready' }).execute();
      });
      expect((await reply).status).toBe(200);
      expect(await on[1].scoredResult()).toMatchObject(await expectedFindings(on[1]));
    });

    test('leave nothing behind when a reset races answers, closing and scoring', async () => {
      const { everywhere, db, errors } = await startThree();
      const students = await times(4, everywhere);
      const parts = await Promise.all(students.map(({ on }) => reachEndOfPartTwo(on[0])));

      await Promise.all(
        students.flatMap(({ id, on }, n) => [
          on[0].submit(parts[n].second).then(() => resetAssessment(db, id)),
          answerAll(on[1], parts[n].second, 1),
          on[2].post('/assessment/P2/start'),
        ])
      );
      for (const table of ['attempts', 'answers', 'results']) {
        expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
      }
      expect(errors).toEqual([]);
    });
  }
);
