import { Socket } from 'node:net';

import { type Dialect, PostgresAdapter, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { Database, DatabaseTransaction } from './tables';

const CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 8000;

const SESSION_SETTINGS = [
  // Compiling a query takes far longer than any of ours, and stale statistics set it off.
  'jit = off',
  // The locks of a server whose machine has died are freed in half a minute, not in two hours.
  'tcp_keepalives_idle = 10',
  'tcp_keepalives_interval = 5',
  'tcp_keepalives_count = 4',
];

/** A request fails, and is logged, before the app stops waiting for it at 10 s. */
const SILENCE_LIMIT_MS = 9000;
const TIME_LIMITS = [
  "lock_timeout = '4s'",
  "statement_timeout = '8s'",
  // Frees the locks of a transaction whose connection has gone silent.
  `idle_in_transaction_session_timeout = ${SILENCE_LIMIT_MS}`,
];

/** The query that meets a broken connection reports it, and the pool opens another. */
const ignore = () => undefined;

/** `query_timeout` in pg would fail the query, but hand the dead connection to the next one. */
function closeSilentConnections(pool: pg.Pool) {
  const limitSilence = ({ connection: { stream } }: pg.PoolClient, ms: number) => {
    if (stream instanceof Socket) stream.setTimeout(ms);
  };
  pool.on('connect', ({ connection: { stream } }) => {
    stream.on('timeout', () => stream.destroy(new Error('PostgreSQL did not answer in time')));
  });
  pool.on('acquire', (client) => limitSilence(client, SILENCE_LIMIT_MS));
  pool.on('release', (_error, client) => limitSilence(client, 0));
}

export function postgresDialect(connectionString: string, { timeLimits = false } = {}): Dialect {
  // Instants and counts are far below 2^53, and SQLite gives them as numbers too.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const settings = [...SESSION_SETTINGS, ...(timeLimits ? TIME_LIMITS : [])];
  const pool = new pg.Pool({
    connectionString,
    types,
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Idle connections that went silent together are gone by the time that the first has failed.
    idleTimeoutMillis: SILENCE_LIMIT_MS - 1000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool does await it
    onConnect: (client) => client.query(settings.map((setting) => `set ${setting}`).join(';')),
  });
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  if (timeLimits) closeSilentConnections(pool);
  return new PostgresDialect({ pool });
}

export const isPostgres = (db: Database): boolean =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/**
 * `work` waits in the pool's queue once, and not for each query, so a crowd of requests cannot starve
 * it. SQLite's only connection stays shared.
 */
export const onOneConnection = (db: Database, work: (db: Database) => Promise<void>) =>
  isPostgres(db) ? db.connection().execute(work) : work(db);

/** For the rest of the transaction. SQLite has no row locks to wait for. */
export async function limitLockWait(trx: DatabaseTransaction, ms: number): Promise<void> {
  if (isPostgres(trx)) await sql`set local lock_timeout = ${sql.lit(ms)}`.execute(trx);
}

const hasCode = (code: string) => (error: unknown) =>
  error instanceof pg.DatabaseError && error.code === code;

export const isLockTimeout = hasCode('55P03');
export const isDiskFull = hasCode('53100');
