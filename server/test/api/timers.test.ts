import { afterAll, beforeAll, expect, test } from 'vitest';

import { closeOverdue } from '../../src/assessment/closing';
import { reopenPart } from '../../src/assessment/reopen';
import { describeOnBothDatabases } from '../support/databases';
import { type TestServer, startTestServer } from '../support/testServer';
import { answerAll, expectedFindings, partOne, picksOf } from './assessment';
import { signedIn } from './client';

const [q1, q2] = partOne.questions.map(({ id }) => id);
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

describeOnBothDatabases('a timer', (database) => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ database });
    server.clock.freeze();
  });
  afterAll(() => server.close());

  const services = () => ({ db: server.db, now: server.clock.now });
  const timeLeft = ({ endsAt }) => Date.parse(endsAt) - server.clock.now();
  async function pass(ms) {
    server.clock.advance(ms);
    await closeOverdue(services());
  }

  async function newStudent() {
    const student = await signedIn(server);
    return {
      ...student,
      tryStart: async (partId, number, key = 'phone') =>
        (await student.post(`/assessment/${partId}/start`, { startTry: { key, number } })).body
          .attempt,
      reopen: (partId, ms) => reopenPart(services(), student.id, partId, ms),
      resultStatus: async () => (await student.get('/result')).status,
    };
  }

  test('is set anew by a later try of the same phone, even past the end, and by no repeat', async () => {
    const student = await newStudent();
    const lost = await student.tryStart('P1', 1);
    await pass(DAY);
    expect(await student.attempts()).toMatchObject([{ state: 'submitted', startKey: 'phone' }]);

    const seen = await student.tryStart('P1', 2);
    expect(seen).toMatchObject({ id: lost.id, state: 'in_progress' });
    expect(timeLeft(seen)).toBe(partOne.durationSec * 1000);
    await pass(MINUTE);
    for (const delayed of [1, 2]) expect(await student.tryStart('P1', delayed)).toEqual(seen);

    await student.submit(seen);
    await student.tryStart('P2', 1);
    await pass(DAY);
    expect((await student.scoredResult()).state).toBe('failed');
    expect((await student.tryStart('P2', 2)).state).toBe('in_progress');
    expect(await student.resultStatus()).toBe(404);
  });

  test.each([
    ['an answer', (student, attempt) => student.answer(attempt, q1, '1')],
    ['a submit', (student, attempt) => student.submit(attempt)],
    ['a plain Start', (student) => student.start('P1')],
    ['another phone’s Start', (student) => student.tryStart('P1', 9, 'tablet')],
  ])('gains no time after %s', async (_name, showQuestions) => {
    const student = await newStudent();
    const attempt = await student.tryStart('P1', 1);
    await showQuestions(student, attempt);
    await pass(MINUTE);
    expect(await student.tryStart('P1', 2)).toMatchObject({
      endsAt: attempt.endsAt,
      startKey: null,
    });
  });

  test('goes on after the clock has jumped past its end and back, unless the student submitted', async () => {
    const [student, submitter] = [await newStudent(), await newStudent()];
    const first = await student.start('P1');
    await answerAll(student, first);
    await student.submit(first);
    const [second, submitted] = [await student.start('P2'), await submitter.start('P1')];

    await pass(DAY);
    await student.scoredResult();
    await submitter.submit(submitted);
    await pass(1000 - DAY);

    expect((await student.attempts())[1]).toEqual(second);
    expect(await student.resultStatus()).toBe(404);
    expect((await submitter.attempts())[0].state).toBe('submitted');
    await answerAll(student, second);
    await student.submit(second);
    expect(await student.scoredResult()).toMatchObject({
      state: 'ready',
      ...(await expectedFindings(student)),
      readyAt: new Date(server.clock.now()).toISOString(),
    });
  });

  test('is reopened with its answers, and the result is made again when it closes', async () => {
    const student = await newStudent();
    expect(await student.reopen('P1', MINUTE)).toBeNull();
    const first = await student.start('P1');
    // From a phone whose clock is fast.
    await student.answer(first, q1, '1', Date.parse(first.endsAt));
    await student.answer(first, q2, '2');
    await student.submit(first);
    const second = await student.start('P2');
    await student.submit(second);
    expect((await student.scoredResult()).state).toBe('failed');

    expect(await student.reopen('P1', 5 * MINUTE)).toEqual({ wasClosed: true });
    expect(await student.reopen('P1', MINUTE)).toEqual({ wasClosed: false });
    const oldSubmit = await student.post(`/attempts/${first.id}/submit`, { timesReopened: 0 });
    const reopened = oldSubmit.body.attempt;
    expect(reopened).toMatchObject({ state: 'in_progress', timesReopened: 1, answeredCount: 2 });
    expect(timeLeft(reopened)).toBe(6 * MINUTE);
    expect(await student.resultStatus()).toBe(404);
    expect((await student.start('P2')).state).toBe('submitted');
    await pass(1000);
    await student.answer(first, q1, '5');
    expect(picksOf((await student.attempts())[0])).toEqual({ [q1]: '5', [q2]: '2' });
    await pass(6 * MINUTE);
    expect((await student.scoredResult()).state).toBe('failed');

    await student.reopen('P2', MINUTE);
    await answerAll(student, second);
    await student.submit(second);
    expect(await student.scoredResult()).toMatchObject({
      state: 'ready',
      ...(await expectedFindings(student)),
    });
  });
});
