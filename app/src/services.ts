import { type DeviceClocks, loadServerClock } from '~/answers/serverClock';
import type { Api, ServerTimeListener } from '~/api/Api';
import { createDownloader } from '~/cache/download';
import { prepareCache } from '~/cache/schema';
import { loadStore } from '~/redux/store';
import { loadSessions } from '~/session/sessions';
import { type Database, migrate } from '~/storage/Database';
import type { KeyValueStore } from '~/storage/KeyValueStore';
import { STUDENT_MIGRATIONS } from '~/storage/studentSchema';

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
