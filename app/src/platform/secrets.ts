import {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { KeyValueStore } from '~/data/storage/KeyValueStore';

export const secrets: KeyValueStore = {
  getItem: getItemAsync,
  // A backup would otherwise carry the token to another iPhone.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: deleteItemAsync,
};
