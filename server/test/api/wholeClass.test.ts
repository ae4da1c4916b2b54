import { expect, test } from 'vitest';

import { readAttempts, readStatuses } from '../../src/assessment/attempts';
import { readResults, scorePending } from '../../src/assessment/results';
import { startParts } from '../../src/assessment/start';
import { describeOnBothDatabases } from '../support/databases';
import { answerAll, expectedFindings } from './assessment';
import { signedIn, startServer, times } from './client';

/** Gives what `work` gives, and how many statements it ran. */
async function counting(db, work) {
  let statements = 0;
  const counted = db.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => (statements++, result),
  });
  return { outcome: await work(counted), statements };
}

const startTogether = (db, requests) =>
  db.transaction().execute((trx) => startParts(trx, requests, Date.now));

/** With `shift`, the student answers every question. Another `shift` gives other answers. */
async function finisher(server, shift) {
  const student = await signedIn(server);
  for (const partId of ['P1', 'P2']) {
    const attempt = await student.start(partId);
    if (shift !== undefined) await answerAll(student, attempt, shift);
    await student.submit(attempt);
  }
  return student;
}

describeOnBothDatabases('a whole class', (database) => {
  test('starts with no more statements than one student, and each gets their own attempt', async () => {
    const server = await startServer({ database });
    const [earlier, alone, ...others] = await times(12, () => signedIn(server));
    await earlier.start('P1');
    const start = (students) =>
      counting(server.db, (db) =>
        startTogether(
          db,
          students.map(({ id }) => ({ studentId: id, partId: 'P1' }))
        )
      );

    const [one, many] = [await start([alone]), await start(others)];
    expect(one.statements).toBeGreaterThan(0);
    expect(many.statements).toBe(one.statements);
    const stored = await Promise.all(others.map((student) => student.attempts()));
    expect(many.outcome).toEqual(stored.flat());
  });

  test("shares one attempt between a student's two phones, and neither may set its timer anew", async () => {
    const server = await startServer({ database });
    const student = await signedIn(server);
    const from = (key) => ({ studentId: student.id, partId: 'P1', startTry: { key, number: 1 } });

    const [first, second] = await startTogether(server.db, [from('one'), from('other')]);
    expect(second).toMatchObject({ id: first.id, endsAt: first.endsAt, startKey: null });
    expect(await student.attempts()).toEqual([second]);
  });

  test('is scored with no more statements than one student, each by their own answers', async () => {
    const server = await startServer({ database });
    server.holdScoring();
    const score = () =>
      counting(server.db, (db) => scorePending({ db, now: Date.now }, server.app.log));
    await finisher(server);
    const one = await score();
    const students = await Promise.all([0, 1, undefined].map((shift) => finisher(server, shift)));

    expect(one.statements).toBeGreaterThan(0);
    expect(await score()).toEqual({ outcome: true, statements: one.statements });
    const results = await Promise.all(students.map((student) => student.scoredResult()));
    expect(results).toMatchObject(await Promise.all(students.map(expectedFindings)));
    expect(results.map(({ state }) => state)).toEqual(['ready', 'ready', 'failed']);
    expect(results[0].specialtyRanks).not.toEqual(results[1].specialtyRanks);
  });

  test('reads its attempts, states and results at once, and each gets only their own', async () => {
    const server = await startServer({ database });
    const services = { db: server.db, now: Date.now };
    const finished = await Promise.all([0, 1].map((shift) => finisher(server, shift)));
    const results = await Promise.all(finished.map((student) => student.scoredResult()));
    const [midway, absent] = await times(2, () => signedIn(server));
    const first = await midway.start('P1');
    await midway.submit(first);
    const second = await midway.start('P2');
    // The first student asks from two phones.
    const students = [finished[0], midway, absent, finished[1], finished[0]];
    const ids = students.map(({ id }) => id);

    const attempts = [];
    for (const student of students) attempts.push(await student.attempts());
    expect(attempts.map(({ length }) => length)).toEqual([2, 2, 0, 2, 2]);
    expect(await readAttempts(services, ids)).toEqual(attempts);
    expect(await readResults(services, ids)).toEqual([
      results[0],
      null,
      null,
      results[1],
      results[0],
    ]);
    const wanted = [
      { id: second.id, studentId: midway.id },
      { id: second.id, studentId: absent.id },
      { id: first.id, studentId: midway.id },
    ];
    expect(await readStatuses(services, wanted)).toMatchObject([
      { state: 'in_progress' },
      { code: 'not_found' },
      { state: 'submitted' },
    ]);
  });
});
