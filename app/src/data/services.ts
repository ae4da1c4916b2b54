import type { Api, ServerTimeListener } from '~/api/Api';
import { loadSessions } from '~/data/account/sessions';
import { type DeviceClocks, loadServerClock } from '~/data/assessment/serverClock';
import { createDownloader } from '~/data/directory/download';
import { prepareCache } from '~/data/directory/schema';
import { type Database, migrate } from '~/data/storage/Database';
import type { KeyValueStore } from '~/data/storage/KeyValueStore';
import { STUDENT_MIGRATIONS } from '~/data/storage/studentSchema';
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

export async function openServices({ connect, openDatabase, settings, secrets, clocks }: Device) {
  // Two files, so that a download can neither hold up an answer nor take one with it in a rollback.
  const studentDb = await openDatabase('student.db');
  const directoryDb = await openDatabase('directory.db');
  await migrate(studentDb, STUDENT_MIGRATIONS);
  await prepareCache(directoryDb);
  const downloadDirectory = createDownloader(directoryDb);

  const clock = await loadServerClock(settings, clocks);
  const store = await loadStore(settings);
  const api = connect(clock.correct);
  const sessions = await loadSessions({ api, clock, store, settings, secrets, studentDb });
  return { api, clock, store, sessions, settings, studentDb, directoryDb, downloadDirectory };
}

export type Services = Awaited<ReturnType<typeof openServices>>;
