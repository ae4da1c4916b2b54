import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '~/data/storage/Database';

/**
 * Android starts the app again within one process when, say, the text size changes. A second
 * handle would share the first one's connection, and lose it when the first is garbage-collected.
 */
const handles = new Map<string, Database>();

export async function openDatabase(name: string): Promise<Database> {
  const db = handles.get(name) ?? (await openDatabaseAsync(name));
  handles.set(name, db);
  // "Saved on device" has to outlast a flat battery.
  await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return db;
}
