import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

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
import pLimit from 'p-limit';

import { makeFolder } from './makeFolder';

/** How long a write waits for another process's, such as an import. */
const BUSY_TIMEOUT_MS = 30_000;
const BUSY_RETRY_MS = 5;
const MAX_KEPT_STATEMENTS = 500;
const MAX_KEPT_LENGTH = 2000;
const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'];

export const sqliteFile = (dataDir: string): string => join(dataDir, 'medical-college-guide.db');

const isBusy = (error: unknown) =>
  error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** Preparing a short statement takes longer than running it, and Kysely prepares at every call. */
function withKeptStatements(database: Sqlite.Database) {
  const kept = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(sql: string) {
      // Some pragmas act when they are prepared, and not when they run.
      if (sql.length > MAX_KEPT_LENGTH || /^\s*pragma/i.test(sql)) return database.prepare(sql);
      if (kept.size >= MAX_KEPT_STATEMENTS) kept.clear();
      const statement = kept.get(sql) ?? database.prepare(sql);
      kept.set(sql, statement);
      return statement;
    },
  };
}

/** For a database that the server and the staff commands write at the same time. */
class SharedFileDriver extends SqliteDriver {
  private readonly inLine = pLimit(1);

  constructor(private readonly database: Sqlite.Database) {
    super({ database: withKeptStatements(database) });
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

  /**
   * SQLite's own wait would stop the whole process. Here a write that finds the file locked gives
   * the connection back and joins a line. Only the first in line tries again, so reads go on
   * however many writes wait.
   */
  private async whenFree<Result>(execute: () => Promise<Result>): Promise<Result> {
    const deadline = Date.now() + BUSY_TIMEOUT_MS;
    const mayWait = (error: unknown) =>
      isBusy(error) && !this.database.inTransaction && Date.now() < deadline;
    try {
      return await execute();
    } catch (error) {
      if (!mayWait(error)) throw error;
    }
    await super.releaseConnection();
    return this.inLine(async () => {
      // Reads also get a turn between the writes of a long line, once the file is free.
      await nextTurn();
      for (;;) {
        await super.acquireConnection();
        try {
          return await execute();
        } catch (error) {
          if (!mayWait(error)) throw error;
        }
        await super.releaseConnection();
        await sleep(BUSY_RETRY_MS);
      }
    });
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

  /** On a full disk SQLite has rolled back already, and a second try would hide that error. */
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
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

/** With no time limit of its own, since `SharedFileDriver` does the waiting. */
function connect(file: string) {
  try {
    return new Sqlite(file, { timeout: 0 });
  } catch (cause) {
    if (!String(cause).includes('Could not locate the bindings file')) throw cause;
    throw new Error(
      "SQLite's driver was not built, because npm ran no install scripts. Run: " +
        'npm rebuild --global --allow-scripts=better-sqlite3 medical-college-guide better-sqlite3',
      { cause }
    );
  }
}

function openFile(dataDir: string) {
  makeFolder(dataDir);
  const file = sqliteFile(dataDir);
  // SQLite gives its journal files this mode too. An existing file is left unopened, since closing
  // it would drop the locks that this process holds on it.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return connect(file);
}

function dialectOf(database: Sqlite.Database): Dialect {
  return {
    createDriver: () => new SharedFileDriver(database),
    createQueryCompiler: () => new NoRowLocksCompiler(),
    createAdapter: () => new TransactionalAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}

export const sqliteDialect = (dataDir: string): Dialect => dialectOf(openFile(dataDir));
export const memoryDialect = (): Dialect => dialectOf(connect(':memory:'));

/** Whether a server or another command has the embedded database open. */
export function isInUse(dataDir: string): boolean {
  if (!existsSync(sqliteFile(dataDir))) return false;
  const database = connect(sqliteFile(dataDir));
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive');
    return false;
  } catch (error) {
    if (isBusy(error)) return true;
    throw error;
  } finally {
    database.close();
  }
}
