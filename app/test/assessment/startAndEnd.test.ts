import fc from 'fast-check';

import { ApiError } from '~/api/ApiError';
import { savedAtFor, withAnswers } from '~/data/assessment/records';

import { createFakeAttempts } from '../fake/fakeAttempts';
import { createFakeServer } from '../fake/fakeServer';
import { smallContent } from '../support/content';
import { MINUTE, PART, SLOWEST_RETRY, begun, pass, runApp } from '../support/sitting';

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
