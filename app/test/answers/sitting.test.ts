import fc from 'fast-check';

import { savedAtFor, withAnswers } from '~/answers/records';
import { ApiError, type FailureCode } from '~/api/ApiError';
import { createFakeAttempts } from '~/api/fake/fakeAttempts';
import { createFakeServer } from '~/api/fake/fakeServer';

import { smallContent } from '../support/content';
import { nodeDevice } from '../support/nodeDevice';
import { pass, runApp, storedPicks } from '../support/sitting';

const MINUTE = 60_000;
const PART = 10 * MINUTE;
const SLOWEST_RETRY = 15_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Part 1, just begun. `change` may replace some of the student's calls. */
async function begun(change = (_api) => ({})) {
  const server = createFakeServer(smallContent());
  const account = server.addStudent();
  const device = nodeDevice((hear) => {
    const api = server.connect(hear);
    const withToken = (token) => ({ ...api.withToken(token), ...change(api.withToken(token)) });
    return { ...api, withToken };
  });
  const app = await runApp(server, account, device);
  await app.sitting.start('P1');
  const fail = (code: FailureCode | null) => (server.failure = () => code);
  /** Moves the device's clock alone: the fake's clock follows it unless held back. */
  const moveClock = (ms) => {
    jest.setSystemTime(Date.now() + ms);
    server.clock.advance(-ms);
  };
  return { server, account, app, fail, moveClock, attempt: account.attempts.all()[0]! };
}

describe('the queue', () => {
  it('empties in order before a submit, on a slow link', async () => {
    const { server, account, app, fail, attempt } = await begun();
    fail('offline');
    await Promise.all([app.pick(1, '1'), app.pick(1, '3'), app.pick(2, '2'), app.pick(3, '2')]);
    fail(null);
    server.delayMs = 2000;
    await pass();
    server.calls.length = 0;
    await app.sitting.submit('P1');
    await pass(MINUTE);
    expect(server.calls.slice(-2)).toEqual(['saveAnswer', 'submitAttempt']);
    expect(storedPicks(account)).toEqual({ 'P1-1': '3', 'P1-2': '2', 'P1-3': '2' });
    expect(attempt.state).toBe('submitted');
  });

  it('counts answers that were picked offline and arrive after the end', async () => {
    const { server, account, app, fail } = await begun();
    fail('offline');
    for (const order of [1, 2, 3]) await app.pick(order, '2');
    await pass(PART);
    expect([app.part().phase, app.part(1).phase]).toEqual(['timeUp', 'locked']);
    await app.pick(4, '2');
    fail(null);
    await pass(SLOWEST_RETRY);
    expect(storedPicks(account)).toEqual({ 'P1-1': '2', 'P1-2': '2', 'P1-3': '2' });
    expect([app.part().phase, app.part(1).phase]).toEqual(['submitted', 'ready']);
    expect(server.calls).not.toContain('submitAttempt');
  });

  it('counts an answer picked one second before zero on a slow link', async () => {
    const { server, account, app } = await begun();
    server.delayMs = 8000;
    await pass(PART - 1000);
    await app.pick(1, '2');
    await pass(MINUTE);
    expect(storedPicks(account)).toEqual({ 'P1-1': '2' });
    expect(app.sitting.read().refused).toEqual([]);
  });

  it.each([
    'offline',
    'timeout',
    'bad_reply',
    'not_entitled',
    'throttled',
    'server_error',
    'unavailable',
  ] as const)('keeps a row through %s, and retries with no hint', async (code) => {
    const { server, account, app, fail } = await begun();
    fail(code);
    await app.pick(1, '2');
    await pass(2 * MINUTE);
    expect(app.part().unsent).toBe(1);
    expect(server.calls.filter((call) => call === 'saveAnswer').length).toBeLessThan(20);
    fail(null);
    await pass(SLOWEST_RETRY);
    expect(storedPicks(account)).toEqual({ 'P1-1': '2' });
    expect(app.part().unsent).toBe(0);
  });

  it('tries at once on a hint, in the middle of a back-off', async () => {
    const { account, app, fail } = await begun();
    fail('offline');
    await app.pick(1, '2');
    await pass(MINUTE);
    fail(null);
    app.sitting.wake();
    await pass();
    expect(storedPicks(account)).toEqual({ 'P1-1': '2' });
  });

  it('shows acknowledged and queued answers, and a queued submit, after an offline restart', async () => {
    const { app, fail } = await begun();
    await app.pick(1, '1');
    await pass();
    fail('offline');
    await app.pick(2, '3');
    await app.sitting.submit('P1');
    const again = await app.restart();
    await again.pick(3, '1');
    expect(again.shown()).toEqual({ 'P1-1': '1', 'P1-2': '3' });
    expect(again.part()).toMatchObject({ phase: 'submitting', unsent: 1 });
  });

  it('is not undone by an old list of attempts that arrives late', async () => {
    const { app } = await begun((api) => ({
      async attempts() {
        const old = await api.attempts();
        await new Promise((resolve) => setTimeout(resolve, 5000));
        return old;
      },
    }));
    void app.sitting.refresh();
    await pass(100);
    await app.pick(1, '3');
    await app.sitting.submit('P1');
    const seen = new Set();
    app.sitting.subscribe(() => seen.add(`${app.shown()['P1-1']} ${app.part().phase}`));
    await pass(MINUTE);
    expect([...seen]).toEqual(['3 submitting', '3 submitted']);
  });

  it('keeps one student’s rows from the next, and sends them when the first returns', async () => {
    const { server, account, app, fail } = await begun();
    fail('unauthenticated');
    for (const order of [1, 2, 3]) await app.pick(order, '2');
    await pass();
    expect(app.sessions.current()).toBeNull();
    app.stop();
    fail(null);

    const other = await runApp(server, server.addStudent(), app.device);
    await other.sitting.refresh();
    await pass(MINUTE);
    expect(other.part()).toMatchObject({ phase: 'ready', unsent: 0 });
    expect(storedPicks(account)).toEqual({});
    await other.sessions.signOut();
    other.stop();

    await runApp(server, account, app.device);
    await pass();
    expect(storedPicks(account)).toEqual({ 'P1-1': '2', 'P1-2': '2', 'P1-3': '2' });
  });

  it('does not send again an acknowledged row that it failed to delete', async () => {
    const { server, app } = await begun();
    await app.studentDb.execAsync(
      `CREATE TRIGGER stuck BEFORE DELETE ON queued_answers BEGIN SELECT RAISE(FAIL, 'full'); END`
    );
    await app.pick(1, '2');
    await pass();
    const again = await app.restart();
    await pass(MINUTE);
    expect(again.shown()).toEqual({ 'P1-1': '2' });
    expect(server.calls.filter((call) => call === 'saveAnswer')).toHaveLength(1);
  });
});

describe('a second device', () => {
  it('does not replace a newer answer with an older queued one', async () => {
    const { server, account, app, fail } = await begun();
    fail('offline');
    await app.pick(1, '1');
    app.stop();
    await pass(5000);
    fail(null);
    const second = await runApp(server, account);
    await second.sitting.refresh();
    await second.pick(1, '3');
    await pass();
    const first = await app.restart();
    await pass();
    expect(storedPicks(account)).toEqual({ 'P1-1': '3' });
    expect(first.shown()).toEqual({ 'P1-1': '3' });
  });

  it('learns of a submit, and keeps the refused answers until the student has seen them', async () => {
    const { account, app, attempt } = await begun();
    account.attempts.submit(attempt.id);
    await pass(1000);
    await app.pick(1, '1');
    await pass();
    expect(app.part().phase).toBe('submitted');
    expect(app.shown()).toEqual({});

    const again = await app.restart();
    expect(again.sitting.read().refused).toMatchObject([{ refusal: 'answer_too_late' }]);
    await again.sitting.forgetRefused(again.sitting.read().refused);
    expect((await again.restart()).sitting.read().refused).toEqual([]);
  });
});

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
    const nearTheBell = fc.integer({ min: PART - 3, max: PART - 1 });
    const times = fc.array(fc.oneof(nearTheBell, fc.nat(PART - 1)), { maxLength: 40 });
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

  it('finds the running part by itself when the reply to Start is lost', async () => {
    const { account, app, attempt } = await begun((api) => ({
      async startPart(partId) {
        const started = await api.startPart(partId);
        if (partId === 'P2') throw new ApiError('timeout');
        return started;
      },
    }));
    account.attempts.submit(attempt.id);
    await expect(app.sitting.start('P2')).rejects.toThrow('too long');
    await pass();
    expect(app.part(1)).toMatchObject({ phase: 'open', attempt: account.attempts.all()[1] });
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
