import { configureStore } from '@reduxjs/toolkit';

import { type KeyValueStore, parseStored } from '~/data/storage/KeyValueStore';

import { accountSlice } from './accountSlice';
import { settingsSlice, storedSettingsSchema } from './settingsSlice';
import { ticksSlice } from './ticksSlice';

const SETTINGS_KEY = 'settings';

/** Builds the store with the stored settings, and writes them back whenever they change. */
export async function loadStore(storage: KeyValueStore) {
  let settings =
    parseStored(storedSettingsSchema, await storage.getItem(SETTINGS_KEY)) ??
    settingsSlice.getInitialState();
  const store = configureStore({
    reducer: {
      account: accountSlice.reducer,
      settings: settingsSlice.reducer,
      ticks: ticksSlice.reducer,
    },
    preloadedState: { settings },
  });
  store.subscribe(() => {
    if (store.getState().settings === settings) return;
    settings = store.getState().settings;
    void storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  });
  return store;
}

export type AppStore = Awaited<ReturnType<typeof loadStore>>;
export type AppState = ReturnType<AppStore['getState']>;
