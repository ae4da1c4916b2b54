import { Kysely } from 'kysely';

import type { Config } from '../config';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

type DatabaseLocation = Pick<Config, 'dataDir' | 'databaseUrl'>;

/**
 * Opens the database and brings its tables up to date; `destroy()` closes it.
 *
 * Queries are written once for both kinds. `forUpdate()` locks rows on PostgreSQL and is left out
 * on SQLite. SQLite has one connection, so inside a transaction use only that transaction.
 */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<Database> {
  const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
