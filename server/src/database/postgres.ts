import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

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

/** The query that meets a broken connection reports it, and the pool opens another. */
const outliveBrokenConnection = () => undefined;

export function postgresDialect(connectionString: string): Dialect {
  // Instants and counts are far below 2^53, and SQLite gives them as numbers too.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A connection is slow to open, and a whole batch of answers waits for it.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool does await it
    onConnect: (client) =>
      client.query(SESSION_SETTINGS.map((setting) => `set ${setting}`).join(';')),
  });
  pool.on('error', outliveBrokenConnection);
  pool.on('connect', (client) => client.on('error', outliveBrokenConnection));
  return new PostgresDialect({ pool });
}
