import { EventEmitter, once } from 'node:events';
import { request } from 'node:http';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import { hash } from '@node-rs/argon2';
import { expect, onTestFinished, test, vi } from 'vitest';

import { MAX_WAIT_MS, createPasswordQueue } from '../../src/auth/passwordQueue';
import { MAX_GUESSES } from '../../src/auth/throttle';
import { openDatabase } from '../../src/database/open';
import { clientOf, countStatuses, startServer, times } from './client';

const CONNECTED = { destroyed: false };

/** Holds up every sign-in, as an import does, until the returned function is called. */
async function holdSignIns(server) {
  const staff = await openDatabase(server);
  onTestFinished(() => staff.destroy());
  const lock = await staff.startTransaction().execute();
  return () => lock.commit().execute();
}

test('500 students sign in from one address while one account there is throttled', async () => {
  const server = await startServer();
  const [target, ...students] = await times(501, () => server.addStudent());
  const passwordHash = await hash(target.password, { memoryCost: 8, timeCost: 1 });
  await server.db.updateTable('students').set({ passwordHash }).execute();

  const refusals = [];
  async function signIn({ email, password }) {
    const reply = await clientOf(server).post('/auth/login', { email, password });
    if (reply.body.code !== 'busy') return reply;
    refusals.push(reply);
    await sleep(1000);
    return signIn({ email, password });
  }
  const release = await holdSignIns(server);
  const guesses = times(30, () => signIn({ ...target, password: 'a guess' }));
  const sessions = Promise.all(students.map(signIn));
  await expect.poll(() => refusals.length).toBeGreaterThan(0);
  await release();

  expect(countStatuses(await guesses)).toEqual({ 401: MAX_GUESSES, 429: 20 });
  expect(countStatuses(await sessions)).toEqual({ 200: 500 });
  for (const { status, headers } of refusals) {
    expect(`${status} ${headers.get('retry-after')}`).toMatch(/^503 [2-5]$/);
  }
});

test('a sign-in whose phone has hung up is not checked, and is no guess', async () => {
  const server = await startServer();
  const [student, ahead] = await times(2, () => server.addStudent());
  const release = await holdSignIns(server);
  const arrived = [];
  server.app.server.on('request', (incoming) => incoming.on('end', () => arrived.push(incoming)));
  const first = times(3, () => clientOf(server).post('/auth/login', ahead));
  await expect.poll(() => arrived.length).toBe(3);

  const abandoned = Array.from({ length: 2 * MAX_GUESSES }, () =>
    request(`${server.url}/auth/login`, { method: 'POST' })
      .on('error', () => undefined)
      .end(JSON.stringify(student))
  );
  await expect.poll(() => arrived.length).toBe(3 + abandoned.length);
  const hungUp = Promise.all(arrived.slice(3).map(({ socket }) => once(socket, 'close')));
  for (const call of abandoned) call.destroy();
  await hungUp;
  await release();
  await first;

  expect((await clientOf(server).post('/auth/login', student)).status).toBe(200);
  const tokens = server.db.selectFrom('tokens').select('hash').where('studentId', '=', student.id);
  expect(await tokens.execute()).toHaveLength(1);
});

test('on a slow machine no check starts late, and the queue learns to refuse at once', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const inTurn = createPasswordQueue(new EventEmitter());
  async function rush() {
    const began = performance.now();
    const waited = () => performance.now() - began;
    const check = () => new Promise((resolve) => setTimeout(resolve, 250, { start: waited() }));
    const outcomes = times(1000, () =>
      inTurn(CONNECTED, check).catch(() => ({ refusal: waited() }))
    );
    let isOver = false;
    void outcomes.then(() => (isOver = true));
    while (!isOver) {
      for (let turn = 0; turn < 4; turn++) await nextTurn();
      vi.advanceTimersToNextTimer();
    }
    return outcomes;
  }

  const starts = (await rush()).flatMap(({ start }) => start ?? []);
  expect(Math.max(...starts)).toBe(MAX_WAIT_MS);
  const refusals = (await rush()).flatMap(({ refusal }) => refusal ?? []);
  expect(refusals.filter((ms) => ms === 0).length).toBeGreaterThan(900);
});

test('checks wait while connections arrive, but not for ever', async () => {
  const server = new EventEmitter();
  const inTurn = createPasswordQueue(server);
  async function acceptedBeforeCheck(connections) {
    let accepted = 0;
    const checked = inTurn(CONNECTED, async () => accepted);
    for (; accepted < connections; accepted++) {
      await nextTurn();
      server.emit('connection');
    }
    return checked;
  }
  expect(await acceptedBeforeCheck(50)).toBe(50);
  expect(await acceptedBeforeCheck(1000)).toBeLessThan(1000);
});
