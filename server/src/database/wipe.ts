import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { isLockTimeout, isPostgres } from './postgres';
import type { Database } from './tables';

const PATIENCE_MS = 30_000;
const RETRY_MS = 50;

async function insist(attempt: () => Promise<boolean>) {
  for (const deadline = Date.now() + PATIENCE_MS; !(await attempt()); await sleep(RETRY_MS)) {
    if (Date.now() > deadline) throw new Error('another program keeps the database busy');
  }
}

async function wipeSqlite(db: Database) {
  await sql`vacuum`.execute(db);
  // The rewritten pages lie in the WAL, beside old ones, until no reader needs the old.
  await insist(async () => {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    return rows[0]?.busy === 0;
  });
}

/** A rewrite keeps the deleted rows that a transaction from before the deletion could still see. */
async function outwaitOlderTransactions(db: Database) {
  const { rows } = await sql<{ id: string }>`select pg_current_xact_id()::text as id`.execute(db);
  await insist(async () => {
    const older = await sql`select pid from pg_stat_activity where datname = current_database()
      and age(backend_xmin) >= age(${rows[0]?.id}::xid8::xid)`.execute(db);
    return older.rows.length === 0;
  });
}

async function wipePostgres(db: Database, tables: string[]) {
  await outwaitOlderTransactions(db);
  // Students' requests queue behind a rewrite that waits for its lock, as it does during a backup.
  await sql`set lock_timeout = '1s'`.execute(db);
  for (const table of tables) {
    await insist(async () => {
      try {
        await sql`vacuum (full, analyze) ${sql.table(table)}`.execute(db);
        return true;
      } catch (error) {
        if (isLockTimeout(error)) return false;
        throw error;
      }
    });
  }
}

/**
 * Both databases leave the bytes of deleted rows in their files. This writes the files anew:
 * SQLite's whole, and on PostgreSQL those of `tables`.
 */
export const wipeDeletedRows = (db: Database, tables: string[]): Promise<void> =>
  isPostgres(db) ? db.connection().execute((one) => wipePostgres(one, tables)) : wipeSqlite(db);
