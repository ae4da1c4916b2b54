import fc from 'fast-check';
import { expect, test } from 'vitest';

import { builtInQuestionSet } from '../../src/assessment/content';
import { storeQuestionSet } from '../../src/assessment/questionSets';
import { resetAssessment } from '../../src/assessment/reset';
import { describeOnBothDatabases } from '../support/databases';
import { partOne, partTwo, picksOf } from './assessment';
import { clientOf, countStatuses, signedIn, startServer, times } from './client';

const [q1, q2, q3] = partOne.questions.map(({ id }) => id);
const [A, B, C] = partOne.questions[0].options.map(({ key }) => key);
const PART_ONE_MS = partOne.durationSec * 1000;

async function begin(database) {
  const server = await startServer({ database });
  server.clock.freeze();
  const student = await signedIn(server);
  const attempt = await student.start('P1');
  const picks = async () => picksOf((await student.attempts())[0]);
  return {
    server,
    clock: server.clock,
    student,
    attempt,
    picks,
    endsAt: Date.parse(attempt.endsAt),
  };
}

describeOnBothDatabases('an attempt', (database) => {
  test('is made once, with its first end time, however Start is repeated', async () => {
    const server = await startServer({ database });
    const student = await signedIn(server);
    const attempts = await times(10, () => student.start('P1'));
    server.clock.advance(60_000);
    attempts.push(await student.start('P1'));

    expect(await student.attempts()).toHaveLength(1);
    for (const attempt of attempts) expect(attempt).toEqual(attempts[0]);
    expect(Date.parse(attempts[0].endsAt) - Date.parse(attempts[0].startedAt)).toBe(PART_ONE_MS);
  });

  test('of Part 2 cannot start before Part 1 is submitted', async () => {
    const student = await signedIn(await startServer({ database }));
    const startSecond = () => student.post('/assessment/P2/start');

    expect(await startSecond()).toMatchObject({ status: 409, body: { code: 'part_locked' } });
    const first = await student.start('P1');
    expect((await startSecond()).status).toBe(409);
    await student.submit(first);
    expect((await startSecond()).body.attempt).toMatchObject({
      partId: 'P2',
      state: 'in_progress',
    });
    expect((await student.post('/assessment/P3/start')).status).toBe(400);
  });

  test('is submitted at its end with its answers, though the phone never returns', async () => {
    const { server, clock, student, attempt } = await begin(database);
    for (const question of [q1, q2, q3]) await student.answer(attempt, question, A);
    clock.advance(PART_ONE_MS - 1);
    expect((await student.attempts())[0].state).toBe('in_progress');
    clock.advance(60_000);

    const otherDevice = clientOf(server, await server.issueToken(student.id));
    const closed = { state: 'submitted', submittedAt: attempt.endsAt, answeredCount: 3 };
    expect(await otherDevice.attempts()).toMatchObject([closed]);
    expect((await otherDevice.start('P2')).state).toBe('in_progress');
    expect((await otherDevice.submit(attempt)).body.attempt).toMatchObject(closed);
  });

  test('counts what was picked by the end however late it arrives, and nothing later', async () => {
    const { clock, student, attempt, picks, endsAt } = await begin(database);
    clock.advance(PART_ONE_MS + 86_400_000);

    expect((await student.answer(attempt, q1, A, endsAt - 1000)).status).toBe(200);
    expect((await student.answer(attempt, q2, B, endsAt)).status).toBe(200);
    expect((await student.answer(attempt, q3, C, endsAt + 1)).body.code).toBe('answer_too_late');
    expect((await student.answer(attempt, q3, C)).status).toBe(409);
    expect(await picks()).toEqual({ [q1]: A, [q2]: B });
  });

  test('refuses a pick made after the submit, even before the end time', async () => {
    const { clock, student, attempt, picks } = await begin(database);
    const beforeSubmit = clock.now();
    clock.advance(1000);
    const { submittedAt } = (await student.submit(attempt)).body.attempt;
    clock.advance(1000);

    expect((await student.answer(attempt, q1, A, clock.now())).status).toBe(409);
    expect((await student.answer(attempt, q1, A)).status).toBe(409);
    expect((await student.answer(attempt, q2, B, beforeSubmit)).status).toBe(200);
    expect(await picks()).toEqual({ [q2]: B });
    expect((await student.submit(attempt)).body.attempt.submittedAt).toBe(submittedAt);
  });

  test('takes a pick from a clock that runs ahead, and its repeat after the close', async () => {
    const { clock, student, attempt, endsAt } = await begin(database);
    const ahead = endsAt + 3_600_000;
    expect((await student.answer(attempt, q1, A, ahead)).status).toBe(200);
    clock.advance(PART_ONE_MS + 1);
    expect((await student.answer(attempt, q1, A, ahead)).status).toBe(200);
    expect((await student.answer(attempt, q1, B, ahead)).status).toBe(409);
  });

  test('keeps the later arrival of two picks with the same time', async () => {
    const { student, attempt, picks, endsAt } = await begin(database);
    await student.answer(attempt, q1, C, endsAt);
    await student.answer(attempt, q1, A, endsAt);
    expect(await picks()).toEqual({ [q1]: A });
  });

  test('keeps the latest pick of each question, in any order and grouping of arrival', async () => {
    const { server } = await begin(database);
    const pick = fc.record({
      question: fc.constantFrom(q1, q2, q3),
      option: fc.constantFrom(A, B, C),
      offset: fc.integer({ min: -5000, max: 5000 }),
      awaited: fc.boolean(),
    });
    const arrivals = fc.uniqueArray(pick, { selector: ({ offset }) => offset, maxLength: 12 });

    const property = fc.asyncProperty(arrivals, async (picks) => {
      const student = await signedIn(server);
      const attempt = await student.start('P1');
      const sent = [];
      for (const { question, option, offset, awaited } of picks) {
        sent.push(student.answer(attempt, question, option, server.clock.now() + offset));
        if (awaited) await Promise.all(sent);
      }
      await Promise.all(sent);
      const inOrder = picks.toSorted((a, b) => a.offset - b.offset);
      const latest = Object.fromEntries(inOrder.map(({ question, option }) => [question, option]));
      expect(picksOf((await student.attempts())[0])).toEqual(latest);
    });
    await fc.assert(property, { seed: 7, numRuns: 25 });
  });

  test('refuses a bad answer alone, while the answers beside it are saved', async () => {
    const { student, attempt, picks } = await begin(database);
    const put = (body) => student.call('PUT', `/attempts/${attempt.id}/answers/${q3}`, body);
    const replies = await Promise.all([
      student.answer(attempt, q1, A),
      student.answer(attempt, q2, 'no such option'),
      student.answer(attempt, partTwo.questions[0].id, A),
      student.answer({ id: 'unknown' }, q2, A),
      put({ optionKey: A, savedAt: 'yesterday' }),
      put({ optionKey: B, savedAt: '9999-12-31T23:59:59-23:59' }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([200, 400, 404, 404, 400, 200]);
    expect(await picks()).toEqual({ [q1]: A, [q3]: B });
  });

  test('keeps its question set, for Part 2 too, when staff load another', async () => {
    const { server, student, attempt } = await begin(database);
    const parts = builtInQuestionSet.parts.map((part) => ({ ...part, durationSec: 90 }));
    const editedId = await storeQuestionSet(server.db, { ...builtInQuestionSet, parts });
    await student.submit(attempt);

    expect((await student.start('P2')).questionSetId).toBe(attempt.questionSetId);
    expect((await student.get('/assessment/parts')).body).toEqual({
      questionSetId: attempt.questionSetId,
      parts: [partOne, partTwo],
    });
    const newcomer = await signedIn(server);
    expect((await newcomer.get('/assessment/parts')).body.questionSetId).toBe(editedId);
    const { startedAt, endsAt } = await newcomer.start('P1');
    expect(Date.parse(endsAt) - Date.parse(startedAt)).toBe(90_000);

    await storeQuestionSet(server.db, builtInQuestionSet);
    expect((await (await signedIn(server)).start('P1')).questionSetId).toBe(attempt.questionSetId);
  });

  test('can be taken again after a reset, untouched by answers that were queued', async () => {
    const { server, student, attempt, picks } = await begin(database);
    await student.answer(attempt, q1, A);
    await student.submit(attempt);
    await student.submit(await student.start('P2'));

    expect(await resetAssessment(server.db, student.id)).toBe(2);
    expect((await student.get('/result')).status).toBe(404);
    expect((await student.start('P1')).state).toBe('in_progress');
    const queued = await Promise.all([student.answer(attempt, q2, B), student.submit(attempt)]);
    expect(countStatuses(queued)).toEqual({ 404: 2 });
    expect(await picks()).toEqual({});
  });
});

describeOnBothDatabases('Starts that share a commit', (database) => {
  test('give each student one attempt, and a refusal only to the one who earned it', async () => {
    const server = await startServer({ database });
    const [early, ...students] = await times(6, () => signedIn(server));
    const [refused, ...twice] = await Promise.all([
      early.post('/assessment/P2/start'),
      ...students.map((student) => times(2, () => student.start('P1'))),
    ]);

    expect(refused.body.code).toBe('part_locked');
    expect(twice.map(([first]) => first.userId)).toEqual(students.map(({ id }) => id));
    for (const [first, second] of twice) expect(second).toEqual(first);
  });
});
