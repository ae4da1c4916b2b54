import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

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

import { makeFolder } from './makeFolder';

/** How long a write waits for another process's, such as an import. */
const BUSY_TIMEOUT_MS = 30_000;
const BUSY_RETRY_MS = 5;
const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'];

export const sqliteFile = (dataDir: string): string => join(dataDir, 'medical-college-guide.db');

const isBusy = (error: unknown) =>
  error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** For a database that the server and the staff commands write at the same time. */
class SharedFileDriver extends SqliteDriver {
  constructor(private readonly database: Sqlite.Database) {
    super({ database });
  }

  override async init() {
    await super.init();
    const connection = await this.acquireConnection();
    try {
      for (const pragma of PRAGMAS)
        await connection.executeQuery(CompiledQuery.raw(`pragma ${pragma}`));
    } finally {
      await this.releaseConnection();
    }
  }

  /** SQLite's own wait stops the whole process. This one lets other queries run meanwhile. */
  private async whenFree<Result>(execute: () => Promise<Result>): Promise<Result> {
    const deadline = Date.now() + BUSY_TIMEOUT_MS;
    for (;;) {
      try {
        return await execute();
      } catch (error) {
        if (!isBusy(error) || this.database.inTransaction || Date.now() > deadline) throw error;
        await super.releaseConnection();
        await sleep(BUSY_RETRY_MS);
        await super.acquireConnection();
      }
    }
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => this.whenFree(() => connection.executeQuery(query)),
      streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
    };
  }

  /** After a plain `begin`, a write fails if another process has written since the first read. */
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
  makeFolder(dataDir);
  const file = sqliteFile(dataDir);
  // SQLite gives its journal files this mode too. An existing file is left unopened, since closing
  // it would drop the locks that this process holds on it.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return new Sqlite(file, { timeout: 1 });
}

export function sqliteDialect(dataDir: string): Dialect {
  const database = openFile(dataDir);
  return {
    createDriver: () => new SharedFileDriver(database),
    createQueryCompiler: () => new NoRowLocksCompiler(),
    createAdapter: () => new TransactionalAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
