import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '~/storage/Database';

export async function openDatabase(name: string): Promise<Database> {
  const db = await openDatabaseAsync(name);
  // "Saved on device" has to outlast a flat battery.
  await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return db;
}
