import { openDatabaseAsync } from 'expo-sqlite';
import { DeviceEventEmitter } from 'react-native';

import { openDatabase } from '~/platform/database';
import { onWakeUp } from '~/platform/wakeUps';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('~/platform/addresses', () => ({ serverAddress: 'https://guide.example.com' }));
// NetInfo's own JavaScript runs here, over a native side that reports as iOS does.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo')
);
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
}));

it('opens each database once in a process, however often the app starts in it', async () => {
  const execAsync = jest.fn().mockRejectedValueOnce(new Error('Disk full'));
  jest.mocked(openDatabaseAsync).mockImplementation(async () => ({ execAsync }) as never);
  await expect(openDatabase('student.db')).rejects.toThrow('Disk full');
  const student = await openDatabase('student.db');
  expect(await openDatabase('student.db')).toBe(student);
  expect(await openDatabase('directory.db')).not.toBe(student);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
});

it('tells a listener from before start-up that the network is back, and probes no address', async () => {
  const probe = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 } as never);
  const listener = jest.fn();
  const stop = onWakeUp(listener);
  jest.requireActual('~/platform/device').thisDevice();
  await new Promise((resolve) => setImmediate(resolve));
  for (const isConnected of [false, true]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
  }
  stop();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(probe).not.toHaveBeenCalled();
});
