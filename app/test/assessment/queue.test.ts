import { refusalsToShow } from '~/data/assessment/records';

import { MINUTE, PART, SLOWEST_RETRY, begun, pass, runApp, storedPicks } from '../support/sitting';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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

it('tells of answers lost to a reset only until the student starts again', async () => {
  const { account, app } = await begun();
  account.attempts.reset();
  await app.pick(1, '1');
  await pass(1000);
  expect(refusalsToShow(app.sitting.read())).toMatchObject([{ refusal: 'not_found' }]);
  await app.sitting.start('P1');
  expect((await app.restart()).sitting.read().refused).toEqual([]);
});
