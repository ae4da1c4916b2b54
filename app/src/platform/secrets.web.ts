import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '~/data/storage/KeyValueStore';

/** A browser has no keychain. Its storage is private to the server's origin. */
export const secrets: KeyValueStore = AsyncStorage;
