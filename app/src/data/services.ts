import type { Api, ServerTimeListener } from '~/api/httpApi';
import { loadSessions } from '~/data/account/sessions';
import { type DeviceClocks, loadServerClock } from '~/data/assessment/serverClock';
import { readFirstScreen } from '~/data/directory/cacheQueries';
import { createDownloader } from '~/data/directory/download';
import type { Database } from '~/data/storage/Database';
import type { KeyValueStore } from '~/data/storage/KeyValueStore';
import { createDatabases } from '~/data/storage/databases';
import { createQueryClient } from '~/data/storage/queryClient';
import { loadStore } from '~/redux/store';

/** What the app takes from the world around it. Tests bring their own. */
export interface Device {
  connect: (onServerTime: ServerTimeListener) => Api;
  openDatabase: (name: string) => Promise<Database>;
  settings: KeyValueStore;
  secrets: KeyValueStore;
  /** The system's, unless given. */
  clocks?: DeviceClocks;
}

export async function openServices(device: Device, loadScreens = () => Promise.resolve()) {
  const { connect, openDatabase, settings, secrets, clocks } = device;
  const { open, studentDb, directoryDb } = createDatabases(openDatabase);
  /** Loads what only a signed-in student needs. A stored session waits for it, as does signing in. */
  const prepare = () => Promise.all([open(), loadScreens()]);
  const downloadDirectory = createDownloader(directoryDb);
  function openQueries() {
    const queries = createQueryClient();
    void readFirstScreen(queries, directoryDb);
    return queries;
  }

  const clock = await loadServerClock(settings, clocks);
  const store = await loadStore(settings);
  const api = connect(clock.correct);
  const sessions = await loadSessions({
    api,
    clock,
    store,
    settings,
    secrets,
    studentDb,
    prepare,
    openQueries,
  });
  return {
    api,
    clock,
    store,
    sessions,
    settings,
    studentDb,
    directoryDb,
    downloadDirectory,
    prepare,
  };
}

export type Services = Awaited<ReturnType<typeof openServices>>;
