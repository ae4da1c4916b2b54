import { existsSync } from 'node:fs';

import { type Dialect, Kysely } from 'kysely';

import type { Config } from '../config';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { memoryDialect, sqliteDialect, sqliteFile } from './sqlite';
import type { Database, Tables } from './tables';

type DatabaseLocation = Pick<Config, 'dataDir' | 'databaseUrl'>;

async function openAndMigrate(dialect: Dialect): Promise<Database> {
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/**
 * Opens or creates the database and brings its tables up to date; `destroy()` closes it.
 *
 * Queries are written once for both kinds. `forUpdate()` locks rows on PostgreSQL and is left out
 * on SQLite. SQLite has one connection, so inside a transaction use only that transaction.
 */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<Database> {
  return openAndMigrate(databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir));
}

/** On PostgreSQL a server's queries have time limits. Migrations and staff commands have none. */
export async function openServerDatabase(location: DatabaseLocation): Promise<Database> {
  const db = await openDatabase(location);
  if (!location.databaseUrl) return db;
  await db.destroy();
  return new Kysely({ dialect: postgresDialect(location.databaseUrl, { timeLimits: true }) });
}

/** What a new database holds, with nothing written to the disk. */
export const openEmptyDatabase = (): Promise<Database> => openAndMigrate(memoryDialect());

/** Changes nothing. A PostgreSQL database without our tables does not count. */
export async function databaseExists({ dataDir, databaseUrl }: DatabaseLocation): Promise<boolean> {
  if (!databaseUrl) return existsSync(sqliteFile(dataDir));
  await using db = new Kysely({ dialect: postgresDialect(databaseUrl) });
  try {
    const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
    return tables.some(({ name }) => name === 'kysely_migration');
  } catch (cause) {
    throw new Error(`The database could not be opened: ${(cause as Error).message}`, { cause });
  }
}
