import AsyncStorage from '@react-native-async-storage/async-storage';

import { createHttpApi } from '~/api/httpApi';
import { checkServerAddress } from '~/api/serverAddress';
import type { Device } from '~/data/services';

import { serverAddress } from './addresses';
import { openDatabase } from './database';
import { secrets } from './secrets';

export function thisDevice(): Device {
  const address = checkServerAddress(serverAddress, !__DEV__);
  return {
    connect: (onServerTime) => createHttpApi(address, onServerTime),
    openDatabase,
    settings: AsyncStorage,
    secrets,
  };
}
