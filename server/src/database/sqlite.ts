import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type SelectModifierNode,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type TransactionSettings,
} from 'kysely';

/** How long a write waits for another process's, such as an import. */
const BUSY_TIMEOUT_MS = 30_000;

export const sqliteFile = (dataDir: string): string => join(dataDir, 'medical-college-guide.db');

/** A plain `begin` fails at its first write if another process has written since its first read. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** A transaction holds the whole database, so the row locks that PostgreSQL needs are left out. */
class NoRowLocksCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode) {
    if (!node.modifier || node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

/** Has migrations run in a transaction, which makes them atomic and keeps other processes out. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

function openFile(dataDir: string) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFile(dataDir);
  // SQLite gives its journal files this mode too. An existing file is left unopened, since closing
  // it would drop the locks that this process holds on it.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const database = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return database;
}

export function sqliteDialect(dataDir: string): Dialect {
  const database = openFile(dataDir);
  return {
    createDriver: () => new ImmediateDriver({ database }),
    createQueryCompiler: () => new NoRowLocksCompiler(),
    createAdapter: () => new TransactionalAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
