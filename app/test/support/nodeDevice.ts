import Sqlite from 'better-sqlite3';

import type { Device } from '~/data/services';
import type { Database, SqlValue } from '~/data/storage/Database';
import type { KeyValueStore } from '~/data/storage/KeyValueStore';

/** better-sqlite3 would bind every number as REAL, as iOS does. Android binds a whole one as INTEGER. */
const bindable = (params: SqlValue[]) =>
  params.map((value) => (Number.isInteger(value) ? BigInt(value as number) : value));

/** better-sqlite3 standing in for expo-sqlite. */
export function nodeDatabase(path = ':memory:'): Database {
  const sqlite = new Sqlite(path);
  async function later<T>(work: () => unknown): Promise<T> {
    await Promise.resolve();
    try {
      return work() as T;
    } catch (error) {
      // Its own error class belongs to whichever test file loaded it first.
      throw new Error((error as Error).message);
    }
  }
  return {
    execAsync: (sql) => later(() => void sqlite.exec(sql)),
    runAsync: (sql, params) =>
      later(() => {
        const { changes, lastInsertRowid } = sqlite.prepare(sql).run(bindable(params));
        return { changes, lastInsertRowId: lastInsertRowid };
      }),
    getFirstAsync: (sql, params) => later(() => sqlite.prepare(sql).get(bindable(params)) ?? null),
    getAllAsync: (sql, params) => later(() => sqlite.prepare(sql).all(bindable(params))),
  };
}

export function memoryStore(entries: Record<string, string> = {}): KeyValueStore {
  const items = new Map(Object.entries(entries));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** A phone's storage. It outlives the app, so opening the services again is a restart. */
export function nodeDevice(connect: Device['connect']): Device {
  const databases: Record<string, Database> = {};
  return {
    connect,
    openDatabase: async (name) => (databases[name] ??= nodeDatabase()),
    settings: memoryStore(),
    secrets: memoryStore(),
  };
}
