// The whole app on its own platform code, over stand-ins that behave as each native module's
// documentation says. Printing and sharing are in result/, and Back is in overlays.test.tsx.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { DeviceEventEmitter, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { createFakeServer } from './fake/fakeServer';
import { smallContent } from './support/content';
import { launch, returnToForeground, signIn, tap } from './support/launch';
import { nodeDatabase } from './support/nodeDevice';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => {
    if (!/^[\w.-]+$/.test(key) || typeof value !== 'string') throw new Error('Invalid entry');
    mockKeychain.set(key, value);
  }),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('~/platform/addresses', () => ({ serverAddress: 'https://guide.example.com' }));

jest.mocked(openDatabaseAsync).mockImplementation(async () => nodeDatabase() as never);

/** Deleting the app erases its settings. On iOS its keychain entries stay. */
const reinstall = () => AsyncStorage.clear();

function start(server, path?) {
  const device = jest.requireActual('~/platform/device').thisDevice();
  return launch({ ...device, connect: server.connect }, path);
}

async function signedIn() {
  const server = createFakeServer(smallContent());
  const { user, password } = server.addStudent();
  await reinstall();
  start(server, 'profile');
  await signIn(user.email, password);
  await screen.findByText('Sign out');
  return server;
}

it('resumes from the keychain, but drops a token that outlived an earlier install', async () => {
  const server = await signedIn();
  expect(jest.mocked(setItemAsync).mock.lastCall[2]).toEqual({
    keychainAccessible: 'this device only',
  });
  screen.unmount();
  start(server, 'profile');
  expect(await screen.findByText('Sign out')).toBeVisible();

  screen.unmount();
  await reinstall();
  server.failure = () => 'offline';
  start(server);
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(mockKeychain.size).toBe(0);
});

it('holds no database exclusively, which would lock it after a reload on Android', async () => {
  await signedIn();
  const { results } = jest.mocked(openDatabaseAsync).mock;
  expect(results).toHaveLength(2);
  for (const { value } of results) {
    const mode = await (await value).getFirstAsync('PRAGMA locking_mode', []);
    expect(mode).toEqual({ locking_mode: 'normal' });
  }
});

it('asks the server again in the foreground and when the network returns, and only then', async () => {
  const server = await signedIn();
  const report = (isConnected) =>
    act(async () => {
      for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls) {
        listener({ isConnected } as never);
      }
    });
  async function renewalsAfter(event) {
    server.calls.length = 0;
    await event();
    return server.calls.filter((call) => call === 'refresh').length;
  }
  expect(await renewalsAfter(() => act(async () => returnToForeground()))).toBe(1);
  // NetInfo gives null while it does not know.
  expect(await renewalsAfter(() => report(null))).toBe(0);
  expect(await renewalsAfter(() => report(true))).toBe(0);
  expect(await renewalsAfter(() => report(false))).toBe(0);
  expect(await renewalsAfter(() => report(true))).toBe(1);
});

it('ends a form at the top of the keyboard, with its button in reach at the first tap', async () => {
  await reinstall();
  start(createFakeServer(smallContent()));
  await tap('Forgot password');
  await screen.findByLabelText('One-time code');
  const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
  const [view] = frame.findAll(({ type }) => type === 'View');
  const header = frame.props.keyboardVerticalOffset;
  expect(header).toBeGreaterThan(40);

  // A view's layout starts under the header, and the keyboard's at the top of the window.
  const layout = { x: 0, y: 0, width: 400, height: 800 - header };
  fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
  const keyboard = (event, screenY) =>
    act(async () => {
      DeviceEventEmitter.emit(event, { endCoordinates: { screenY, height: 800 - screenY } });
    });
  const padding = () => StyleSheet.flatten(view.props.style).paddingBottom;
  await keyboard('keyboardWillShow', 500);
  await waitFor(() => expect(padding()).toBe(300));
  const page = frame.findByType(ScrollView);
  expect(page.props.keyboardShouldPersistTaps).toBe('handled');
  expect(within(page).getByText('Set new password')).toBeVisible();
  await keyboard('keyboardWillHide', 800);
  await waitFor(() => expect(padding()).toBe(0));
});
