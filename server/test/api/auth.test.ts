import { expect, test } from 'vitest';

import { issueResetCode } from '../../src/auth/resetCodes';
import { TOKEN_LIFETIME_MS, deleteExpired } from '../../src/auth/sessions';
import { GUESS_WINDOW_MS, MAX_GUESSES } from '../../src/auth/throttle';
import { describeOnBothDatabases } from '../support/databases';
import { clientOf, countStatuses, signedIn, startServer, times } from './client';

const signIn = (server, email, password) =>
  clientOf(server).post('/auth/login', { email, password });
const reset = (server, email, code, password = 'a new password') =>
  clientOf(server).post('/auth/reset-password', { email, code, password });

describeOnBothDatabases('signing in', (database) => {
  test('takes the address in any case and with stray spaces, and stores only hashes', async () => {
    const server = await startServer({ database });
    const { password, ...student } = await server.addStudent({ entitlements: ['colleges'] });
    const { status, body } = await signIn(server, ` ${student.email.toUpperCase()} `, password);

    expect(status).toBe(200);
    expect(body.user).toEqual({ ...student, entitlements: ['colleges'], active: true });
    expect(Date.parse(body.expiresAt) - Date.parse(body.serverTime)).toBe(30 * 86_400_000);
    expect((await clientOf(server, body.token).get('/colleges')).status).toBe(200);
    const tokens = await server.db.selectFrom('tokens').selectAll().execute();
    expect(JSON.stringify(tokens)).not.toContain(body.token);
    const [{ passwordHash }] = await server.db.selectFrom('students').selectAll().execute();
    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test('says that an account is disabled only to someone with its password', async () => {
    const server = await startServer({ database });
    const { email, password } = await server.addStudent({ active: false });
    const wrong = {
      status: 401,
      body: { code: 'wrong_credentials', message: 'Wrong e-mail or password' },
    };

    expect(await signIn(server, email, 'not the password')).toMatchObject(wrong);
    expect(await signIn(server, 'nobody@example.com', password)).toMatchObject(wrong);
    expect(await signIn(server, email, password)).toMatchObject({
      status: 403,
      body: { code: 'account_disabled', message: 'Account disabled' },
    });
  });

  test.for(['a known', 'an unknown'])(
    'lets ten simultaneous guesses at %s address through, and no more',
    async (kind) => {
      const server = await startServer({ database });
      const student = await server.addStudent();
      server.clock.freeze();
      const email = kind === 'a known' ? student.email : 'nobody@example.com';
      const guesses = await times(40, (n) =>
        signIn(server, n % 2 ? email : email.toUpperCase(), `guess ${n}`)
      );

      expect(countStatuses(guesses)).toEqual({ 401: MAX_GUESSES, 429: 30 });
      const blocked = await signIn(server, email, student.password);
      expect(blocked.body.code).toBe('throttled');
      expect(blocked.body.message).toMatch(/in 15 minutes, or get in at once with a code/);
      expect(blocked.headers.get('retry-after')).toBe('900');

      server.clock.advance(GUESS_WINDOW_MS - 1000);
      expect((await signIn(server, email, student.password)).body.message).toMatch(/in 1 minute,/);
      server.clock.advance(1000);
      expect((await signIn(server, email, student.password)).status).toBe(
        kind === 'a known' ? 200 : 401
      );
    }
  );

  test('does not count sign-ins that succeed', async () => {
    const server = await startServer({ database });
    const { email, password } = await server.addStudent();
    for (let count = 0; count <= MAX_GUESSES; count++) {
      expect((await signIn(server, email, password)).status).toBe(200);
    }
  });

  test('a refresh renews the same token and shows changed entitlements', async () => {
    const server = await startServer({ database });
    const student = await signedIn(server);
    server.clock.advance(TOKEN_LIFETIME_MS - 60_000);
    await server.db.updateTable('students').set({ entitlements: 'rankScope' }).execute();

    for (const { body } of await times(3, () => student.post('/auth/refresh'))) {
      expect(body).toMatchObject({ token: student.token, user: { entitlements: ['rankScope'] } });
    }
    server.clock.advance(TOKEN_LIFETIME_MS - 60_000);
    expect((await student.get('/saved-searches')).status).toBe(200);
    server.clock.advance(60_000);
    expect((await student.post('/auth/refresh')).status).toBe(401);
  });

  test('signing out revokes that token and no other', async () => {
    const server = await startServer({ database });
    const phone = await signedIn(server);
    const tablet = clientOf(server, await server.issueToken(phone.id));

    expect((await phone.post('/auth/logout')).status).toBe(204);
    expect((await phone.get('/colleges')).status).toBe(401);
    expect((await tablet.get('/colleges')).status).toBe(200);
  });

  test('expired tokens are deleted, and live ones kept', async () => {
    const server = await startServer({ database });
    await signedIn(server);
    server.clock.advance(TOKEN_LIFETIME_MS);
    const { id } = await signedIn(server);
    await deleteExpired({ db: server.db, now: server.clock.now });
    const left = await server.db.selectFrom('tokens').select('studentId').execute();
    expect(left).toEqual([{ studentId: id }]);
  });
});

describeOnBothDatabases('a reset code', (database) => {
  test('sets the password once, revokes tokens and lifts the sign-in throttle', async () => {
    const server = await startServer({ database });
    const student = await signedIn(server);
    await times(MAX_GUESSES, () => signIn(server, student.email, 'forgotten'));
    const { code } = await issueResetCode(server.db, student);
    const typed = code.toLowerCase().replaceAll('-', ' ');

    const uses = await times(3, (n) => reset(server, student.email, typed, `password ${n}`));
    expect(countStatuses(uses)).toEqual({ 204: 1, 400: 2 });
    expect((await student.get('/colleges')).status).toBe(401);
    expect((await signIn(server, student.email, student.password)).status).toBe(401);
    expect(
      (
        await signIn(
          server,
          student.email,
          `password ${uses.findIndex(({ status }) => status === 204)}`
        )
      ).status
    ).toBe(200);
  });

  test('can be repeated when its reply was lost, and then signs nobody out', async () => {
    const server = await startServer({ database });
    const student = await server.addStudent();
    const { code } = await issueResetCode(server.db, student);
    expect(countStatuses(await times(2, () => reset(server, student.email, code)))).toEqual({
      204: 2,
    });
    const { token } = (await signIn(server, student.email, 'a new password')).body;

    expect((await reset(server, student.email, code)).status).toBe(204);
    expect((await reset(server, student.email, code, 'another password')).body).toEqual({
      code: 'invalid_code',
      message: expect.stringMatching(/^This code has been used/),
    });
    expect((await reset(server, student.email, 'wrong')).body.message).toBe(
      'Wrong or expired code'
    );
    expect((await clientOf(server, token).get('/colleges')).status).toBe(200);
  });

  test("is refused when replaced, expired or another student's", async () => {
    const server = await startServer({ database });
    const [student, other] = await times(2, () => server.addStudent());
    const replaced = await issueResetCode(server.db, student);
    const { code, expiresAt } = await issueResetCode(server.db, student);

    expect((await reset(server, student.email, replaced.code)).body.code).toBe('invalid_code');
    expect((await reset(server, other.email, code)).body.code).toBe('invalid_code');
    expect((await reset(server, student.email, code, 'short')).body.message).toMatch(/^password: /);
    server.clock.advance(expiresAt - Date.now());
    expect((await reset(server, student.email, code)).body.code).toBe('invalid_code');
  });

  test('cannot be guessed at, and a new one from staff works at once', async () => {
    const server = await startServer({ database });
    const student = await server.addStudent();
    const { code } = await issueResetCode(server.db, student);

    for (const email of [student.email, 'nobody@example.com']) {
      const guesses = await times(25, (n) => reset(server, email, `guess${n}`));
      expect(countStatuses(guesses)).toEqual({ 400: MAX_GUESSES, 429: 15 });
    }
    const spoilt = await reset(server, student.email, code);
    expect(spoilt.status).toBe(429);
    expect(spoilt.body.message).toMatch(/even the right one will not work for 15 minutes/);
    expect((await reset(server, 'nobody@example.com', code)).body).toEqual(spoilt.body);
    const fresh = await issueResetCode(server.db, student);
    expect((await reset(server, student.email, fresh.code)).status).toBe(204);
  });
});

test('no log holds a password, token or code', async () => {
  let log = '';
  const server = await startServer({
    logLevel: 'debug',
    logStream: { write: (line) => (log += line) },
  });
  const { email, password, id } = await server.addStudent();
  const { token } = (await signIn(server, email, password)).body;
  const { code } = await issueResetCode(server.db, { id, email });

  await clientOf(server, token).get(`/nowhere/${token}?token=${token}`);
  await signIn(server, password, 'a mistyped password');
  await fetch(`${server.url}/auth/login`, { method: 'POST', body: `{"password":"${password}"` });
  await reset(server, email, code, 'short');
  await reset(server, email, code);
  await server.db.schema.dropTable('tokens').execute();
  expect((await signIn(server, email, 'a new password')).status).toBe(500);
  await clientOf(server, token).get('/colleges');

  const entries = log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ route: '/auth/login', status: 401 }));
  expect(entries).toContainEqual(expect.objectContaining({ msg: 'request failed' }));
  for (const secret of [password, token, code, 'a new password', 'a mistyped password']) {
    expect(log).not.toContain(secret);
  }
});
