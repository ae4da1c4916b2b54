import fc from 'fast-check';

import { ApiError } from '~/api/ApiError';
import { savedAtFor, withAnswers } from '~/data/assessment/records';

import { createFakeAttempts } from '../fake/fakeAttempts';
import { createFakeServer } from '../fake/fakeServer';
import { smallContent } from '../support/content';
import { MINUTE, PART, SLOWEST_RETRY, begun, pass, runApp, storedPicks } from '../support/sitting';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('the end of a part', () => {
  it('opens again when the server says that a clock set forward was wrong', async () => {
    const { server, app, fail, moveClock, attempt } = await begun();
    fail('offline');
    moveClock(-60 * MINUTE);
    await pass(1000);
    moveClock(120 * MINUTE);
    await pass(1000);
    const again = await app.restart();
    expect(again.part().phase).toBe('timeUp');
    fail(null);
    await pass(SLOWEST_RETRY);
    expect(again.part().phase).toBe('open');
    expect(again.clock.now()).toBe(server.clock.now());
    expect(attempt.state).toBe('in_progress');
  });

  it('asks the server for the time when the clock jumps, and still closes on time', async () => {
    const { server, app, moveClock } = await begun();
    await pass();
    server.calls.length = 0;
    moveClock(-60 * MINUTE);
    await pass(1000);
    expect(server.calls).toEqual(['attempts']);
    await pass(PART - 1001);
    expect(app.part().phase).toBe('open');
    await pass(1);
    expect(app.part().phase).toBe('submitted');
  });

  it('goes on by itself after the server’s clock has jumped for a second', async () => {
    const { server, account, app } = await begun();
    server.clock.advance(60 * MINUTE);
    await app.pick(1, '1');
    await pass(1000);
    expect(app.part().phase).toBe('submitted');
    server.clock.advance(-60 * MINUTE);
    await pass(1000);
    await app.pick(2, '2');
    await pass();
    expect(storedPicks(account)).toEqual({ 'P1-1': '1', 'P1-2': '2' });
  });

  it('moves when staff add time, and a submit from before a reopening does not bring it', async () => {
    const { account, app, fail, attempt } = await begun();
    account.attempts.reopen('P1', MINUTE);
    await pass(PART + 1000);
    expect(app.part()).toMatchObject({ phase: 'open', attempt: { endsAt: attempt.endsAt } });

    fail('offline');
    await app.sitting.submit('P1');
    await pass(2 * MINUTE);
    account.attempts.reopen('P1', MINUTE);
    const again = await app.restart();
    fail(null);
    await pass(SLOWEST_RETRY);
    expect([again.part().phase, attempt.state]).toEqual(['open', 'in_progress']);

    await again.sitting.submit('P1');
    await pass();
    account.attempts.reopen('P1', MINUTE);
    again.sitting.checkForChanges();
    await pass();
    expect(again.part().phase).toBe('open');
  });

  it('takes two starts, and two submits just at zero, as one of each', async () => {
    const { server, account, app, attempt } = await begun();
    account.attempts.submit(attempt.id);
    await Promise.all([app.sitting.start('P2'), app.sitting.start('P2')]);
    server.delayMs = 500;
    await pass(PART - 1);
    await Promise.all([app.sitting.submit('P2'), app.sitting.submit('P2')]);
    await pass(MINUTE);
    expect(account.attempts.all()).toEqual([attempt, app.part(1).attempt]);
    expect(server.calls.filter((call) => call === 'submitAttempt')).toHaveLength(1);
    expect(app.sitting.read()).toMatchObject({ submits: [], overdue: [], failure: null });
  });

  it('comes while the phone sleeps and its elapsed time stands still', async () => {
    const { app, fail, attempt } = await begun();
    fail('offline');
    jest.setSystemTime(Date.now() + 8 * MINUTE);
    expect(Date.parse(attempt.endsAt) - app.clock.now()).toBe(2 * MINUTE);
    jest.setSystemTime(Date.now() + 5 * MINUTE);
    await app.pick(1, '1');
    expect(app.part()).toMatchObject({ phase: 'timeUp', unsent: 0 });
  });

  it('dates each pick after the one before and never past the end, so that none tie', () => {
    const start = Date.UTC(2027, 0, 6);
    const nearTheEnd = fc.integer({ min: PART - 3, max: PART - 1 });
    const times = fc.array(fc.oneof(nearTheEnd, fc.nat(PART - 1)), { maxLength: 40 });
    fc.assert(
      fc.property(times, (moments) => {
        let attempt = createFakeAttempts('s', smallContent().assessment, () => start).start('P1');
        let previous = '';
        for (const moment of moments) {
          const savedAt = savedAtFor(attempt, start + moment);
          expect(savedAt > previous && savedAt <= attempt.endsAt).toBe(true);
          const pick = { attemptId: attempt.id, questionId: 'P1-1', optionKey: '1', savedAt };
          attempt = withAnswers(attempt, [pick]);
          previous = savedAt;
        }
      }),
      { seed: 1 }
    );
  });
});

describe('starting', () => {
  it('starts no timer until the questions are on the phone', async () => {
    const server = createFakeServer(smallContent());
    const account = server.addStudent();
    const app = await runApp(server, account);
    server.failure = (call) => (call === 'assessment' ? 'timeout' : null);
    await expect(app.sitting.start('P1')).rejects.toThrow('too long');
    server.failure = () => null;
    await app.studentDb.execAsync('PRAGMA query_only = ON');
    await expect(app.sitting.start('P1')).rejects.toThrow('could not save');
    expect(account.attempts.all()).toEqual([]);
  });

  /** Part 1 is submitted, and the reply to the Start of Part 2 is lost. */
  async function afterLostReply() {
    let repliesToLose = 1;
    const scene = await begun((api) => ({
      async startPart(partId, startTry) {
        const started = await api.startPart(partId, startTry);
        if (partId === 'P2' && repliesToLose-- > 0) throw new ApiError('timeout');
        return started;
      },
    }));
    await scene.app.sitting.submit('P1');
    await pass();
    await expect(scene.app.sitting.start('P2')).rejects.toThrow('too long');
    return scene;
  }
  const timeLeft = (app) => Date.parse(app.part(1).attempt.endsAt) - app.clock.now();

  it.each([MINUTE, 2 * PART])('keeps the whole part %d ms after a lost reply', async (wait) => {
    const { app, fail } = await afterLostReply();
    fail('offline');
    await pass(wait);
    fail(null);
    const again = await app.restart();
    await again.sitting.refresh();
    expect(again.part(1)).toMatchObject({ phase: 'ready', attempt: null });
    expect(again.sitting.read().unconfirmedStart?.partId).toBe('P2');
    await again.sitting.start('P2');
    expect(timeLeft(again)).toBe(PART);

    await pass(MINUTE);
    const later = await again.restart();
    await later.sitting.start('P2');
    expect(timeLeft(later)).toBe(PART - MINUTE);
  });

  it('gives no new timer once another phone could show the questions', async () => {
    const { server, account, app } = await afterLostReply();
    await pass(MINUTE);
    const second = await runApp(server, account);
    await second.sitting.refresh();
    expect(second.part(1).phase).toBe('open');
    await app.sitting.start('P2');
    expect(timeLeft(app)).toBe(PART - MINUTE);
  });

  it('takes the attempt’s own questions when staff replace the set at that moment', async () => {
    const content = smallContent();
    const server = createFakeServer(content);
    const app = await runApp(server, server.addStudent());
    server.failure = (call) => {
      if (call === 'startPart') {
        content.assessment.questionSetId = 'set2';
        content.assessment.parts[0]!.title = 'Edited';
      }
      return null;
    };
    await app.sitting.start('P1');
    expect(app.part().part.title).toBe('Edited');
  });
});
