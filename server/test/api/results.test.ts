import { expect, test, vi } from 'vitest';

import { scoreAssessment } from '../../src/assessment/scoring';
import { describeOnBothDatabases } from '../support/databases';
import { answerAll, expectedFindings, partTwo, reachEndOfPartTwo } from './assessment';
import { countStatuses, signedIn, startServer, times } from './client';

vi.mock('../../src/assessment/scoring', { spy: true });

async function prepare(database, options = {}) {
  const server = await startServer({ database, ...options });
  const student = await signedIn(server);
  return { server, student, state: async () => (await student.get('/result')).body.state };
}

describeOnBothDatabases('the result', (database) => {
  test('is missing, then pending, then ready', async () => {
    const { server, student } = await prepare(database);
    server.holdScoring();
    const { second } = await reachEndOfPartTwo(student);
    expect((await student.get('/result')).status).toBe(404);

    await student.submit(second);
    expect((await student.get('/result')).body).toMatchObject({
      state: 'pending',
      aim: '',
      readyAt: null,
    });
    server.releaseScoring();
    expect(await student.scoredResult()).toEqual({
      ...(await expectedFindings(student)),
      guides: expect.any(Array),
      userId: student.id,
      state: 'ready',
      readyAt: expect.any(String),
    });
    const { headers } = await student.get('/result', { 'accept-encoding': 'gzip' });
    expect(headers.get('content-encoding')).toBe('gzip');
  });

  test('is made for an overdue Part 2 without any call from the student', async () => {
    const { server, student } = await prepare(database);
    await reachEndOfPartTwo(student);
    server.clock.advance(partTwo.durationSec * 1000);
    const stored = () => server.db.selectFrom('results').select('state').execute();
    await expect.poll(stored).toEqual([{ state: 'ready' }]);
  });

  test('stays ready through repeats of the submit and of an answer', async () => {
    const { server, student } = await prepare(database);
    const { second } = await reachEndOfPartTwo(student);
    server.clock.advance(partTwo.durationSec * 1000);
    expect(countStatuses(await times(5, () => student.submit(second)))).toEqual({ 200: 5 });
    const ready = await student.scoredResult();

    server.holdScoring();
    const [{ questionId, optionKey, savedAt }] = (await student.submit(second)).body.attempt
      .answers;
    expect((await student.answer(second, questionId, optionKey, Date.parse(savedAt))).status).toBe(
      200
    );
    expect((await student.get('/result')).body).toEqual(ready);
  });

  test('is scored again after late answers to either part, be it failed or ready', async () => {
    const { server, student, state } = await prepare(database);
    const attempts = [];
    for (const partId of ['P1', 'P2']) {
      attempts.push(await student.start(partId));
      server.clock.advance(60_000);
      await student.submit(attempts.at(-1));
    }
    expect(await student.scoredResult()).toMatchObject({
      state: 'failed',
      failureReason: expect.any(String),
    });

    for (const [shift, attempt] of [...attempts, ...attempts].entries()) {
      server.holdScoring();
      await answerAll(student, attempt, shift, Date.parse(attempt.startedAt) + shift);
      expect(await state()).toBe('pending');
      server.releaseScoring();
      expect(await student.scoredResult()).toMatchObject(await expectedFindings(student));
    }
    expect(await state()).toBe('ready');
  });

  test("fails when the scorer throws, and holds up nobody else's", async () => {
    const { server, student } = await prepare(database, { logLevel: 'silent' });
    const other = await signedIn(server);
    server.holdScoring();
    for (const each of [student, other]) await each.submit((await reachEndOfPartTwo(each)).second);
    vi.mocked(scoreAssessment).mockImplementationOnce(() => {
      throw new Error('a bug');
    });
    server.releaseScoring();

    const results = await Promise.all([student.scoredResult(), other.scoredResult()]);
    expect(results.map(({ state }) => state).sort()).toEqual(['failed', 'ready']);
  });
});
