import type { z } from 'zod';

import type { Database } from './Database';
import { type KeyValueStore, parseStored } from './KeyValueStore';

/** The server's last replies, kept for reading offline. */
export interface Snapshots {
  read: <T>(name: string, schema: z.ZodType<T>) => Promise<T | null>;
  write: (name: string, value: unknown) => Promise<void>;
}

/** Replies that are the same for everyone, and are needed before anyone signs in. */
export const publicSnapshots = (settings: KeyValueStore): Snapshots => ({
  read: async (name, schema) => parseStored(schema, await settings.getItem(name)),
  write: (name, value) => settings.setItem(name, JSON.stringify(value)),
});

/** Replies to one student, which no other student on this phone can read. */
export function createSnapshots(db: Database, userId: string): Snapshots {
  return {
    async read(name, schema) {
      const [row] = await db.getAllAsync<{ json: string }>(
        'SELECT json FROM snapshots WHERE user_id = ? AND name = ?',
        [userId, name]
      );
      return parseStored(schema, row?.json);
    },
    async write(name, value) {
      await db.runAsync('INSERT OR REPLACE INTO snapshots (user_id, name, json) VALUES (?, ?, ?)', [
        userId,
        name,
        JSON.stringify(value),
      ]);
    },
  };
}
