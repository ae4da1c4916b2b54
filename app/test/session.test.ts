import { ApiError } from '~/api/ApiError';
import { checkServerAddress } from '~/api/serverAddress';
import { openServices } from '~/data/services';
import { migrate } from '~/data/storage/Database';
import { candidateChanged, candidateOf } from '~/redux/settingsSlice';

import { nodeDatabase, nodeDevice } from './support/nodeDevice';
import { signedInPhone } from './support/signedInPhone';

async function resumed(options?) {
  const phone = await signedInPhone(options);
  const services = await openServices(phone.device);
  phone.server.calls.length = 0;
  return { ...phone, ...services, api: services.sessions.current().api };
}

describe('a session', () => {
  it('renews once for three refused requests and a scheduled renewal, and repeats all three', async () => {
    const { server, api, sessions } = await resumed();
    let refusals = 3;
    server.delayMs = 5;
    server.failure = (call) => (call !== 'refresh' && refusals-- > 0 ? 'unauthenticated' : null);
    const replies = await Promise.all([
      api.attempts(),
      api.savedSearches(),
      api.result(),
      api.refresh(),
    ]);
    expect(replies.slice(0, 3)).toEqual([[], [], null]);
    expect(server.calls.filter((call) => call === 'refresh')).toHaveLength(1);
    expect(server.calls).toHaveLength(7);
    expect(sessions.current()).not.toBeNull();
  });

  it('outlasts a renewal that times out', async () => {
    const { server, api, sessions } = await resumed();
    server.failure = (call) => (call === 'refresh' ? 'timeout' : 'unauthenticated');
    await expect(api.attempts()).rejects.toEqual(new ApiError('timeout'));
    expect(sessions.current()).not.toBeNull();
  });

  it('gives way to sign-in while its token cannot be decrypted, and resumes once it can', async () => {
    const { device, account } = await signedInPhone();
    jest.spyOn(device.secrets, 'getItem').mockRejectedValueOnce(new Error('Could not decrypt'));
    expect((await openServices(device)).sessions.current()).toBeNull();
    expect((await openServices(device)).sessions.current().id).toBe(account.user.id);
  });

  it('outlasts a missing entitlement, and learns of it', async () => {
    const { account, api, store } = await resumed();
    account.user.entitlements = ['colleges'];
    await expect(api.attempts()).rejects.toThrow('Not included in your enrollment');
    await new Promise((resolve) => setImmediate(resolve));
    expect(store.getState().account.user.entitlements).toEqual(['colleges']);
  });

  it('ends, with the reason, when its token cannot be renewed', async () => {
    const { server, api, store, device } = await resumed();
    server.clock.advance(31 * 24 * 60 * 60 * 1000);
    await expect(api.attempts()).rejects.toThrow('Sign in again');
    expect(store.getState().account).toEqual({
      user: null,
      notice: 'Your sign-in has ended. Sign in again.',
    });
    expect((await openServices(device)).sessions.current()).toBeNull();
  });

  it('says that the timer still runs when it ends in mid-part', async () => {
    const { account, api, sessions, store } = await resumed();
    await sessions.current().sitting.refresh();
    await sessions.current().sitting.start('P1');
    account.user.active = false;
    await expect(api.refresh()).rejects.toThrow('Account disabled');
    expect(store.getState().account.notice).toMatch(/^Account disabled\s.*timer is still running/);
  });

  it('opens no database for Sign-in, and tries again one that failed to open', async () => {
    const { server, account } = await signedInPhone();
    const device = nodeDevice(server.connect);
    const open = jest.spyOn(device, 'openDatabase').mockRejectedValueOnce(new Error('Disk full'));
    const { sessions } = await openServices(device);
    expect(open).not.toHaveBeenCalled();
    const credentials = { email: account.user.email, password: account.password };
    await expect(sessions.signIn(credentials)).rejects.toThrow('Disk full');
    await sessions.signIn(credentials);
    expect(sessions.current().id).toBe(account.user.id);
  });

  it('is revoked by sign-out, and its late refusal leaves the next student signed in', async () => {
    const { server, api, sessions, store } = await resumed();
    const next = server.addStudent();
    await sessions.signOut();
    await sessions.signIn({ email: next.user.email, password: next.password });
    await expect(api.attempts()).rejects.toThrow('Sign in again');
    expect(store.getState().account.user).toEqual(next.user);
  });
});

it('remembers a rank and category across a restart', async () => {
  const { store, device } = await resumed();
  store.dispatch(candidateChanged({ userId: 'a', change: { rank: 4200, category: 'SC' } }));
  const state = (await openServices(device)).store.getState();
  expect(candidateOf(state, 'a')).toMatchObject({ rank: 4200, category: 'SC', pwd: false });
  expect(candidateOf(state, 'b').rank).toBeNull();
});

describe('the server address of a release build', () => {
  it.each([
    'https://guide.example.com',
    'http://localhost:3000',
    'http://127.0.0.1',
    'http://[::1]:80',
  ])('may be %s', (address) => expect(checkServerAddress(address, true)).toBe(address));

  it.each([
    'http://guide.example.com',
    'http://localhost.example.com',
    'http://127.0.0.1.example.com',
    'http://localhost@example.com',
  ])('may not be %s, though a development build’s may', (address) => {
    expect(() => checkServerAddress(address, true)).toThrow('must begin with https://');
    expect(checkServerAddress(address, false)).toBe(address);
  });

  it.each([undefined, '', 'guide.example.com'])('must be given, unlike %j', (address) => {
    expect(() => checkServerAddress(address, true)).toThrow('EXPO_PUBLIC_API_URL');
  });
});

describe('a phone database', () => {
  const tables = (db) => db.getAllAsync('SELECT name FROM sqlite_schema', []);

  it('keeps nothing of a migration that fails, and takes it later', async () => {
    const db = nodeDatabase();
    await expect(
      migrate(db, ['CREATE TABLE a (x)', 'CREATE TABLE b (x); NONSENSE'])
    ).rejects.toThrow('NONSENSE');
    expect(await tables(db)).toEqual([{ name: 'a' }]);
    await migrate(db, ['CREATE TABLE a (x)', 'CREATE TABLE b (x)']);
    expect(await tables(db)).toEqual([{ name: 'a' }, { name: 'b' }]);
  });

  it('from a newer release is refused', async () => {
    const db = nodeDatabase();
    await migrate(db, ['CREATE TABLE a (x)']);
    await expect(migrate(db, [])).rejects.toThrow('Update the app');
  });
});
