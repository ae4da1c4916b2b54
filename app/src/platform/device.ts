import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';

import { createHttpApi } from '~/api/httpApi';
import { checkServerAddress } from '~/api/serverAddress';
import type { Device } from '~/services';

import { serverAddress } from './addresses';
import { openDatabase } from './database';
import { secrets } from './secrets';

export function thisDevice(): Device {
  const address = checkServerAddress(serverAddress, !__DEV__);
  // NetInfo would otherwise probe a Google address. The app uses only its word that a link is up.
  NetInfo.configure({ reachabilityUrl: `${address}/health`, reachabilityShouldRun: () => false });
  return {
    connect: (onServerTime) => createHttpApi(address, onServerTime),
    openDatabase,
    settings: AsyncStorage,
    secrets,
  };
}
