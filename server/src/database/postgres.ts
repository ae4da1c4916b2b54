import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 8000;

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
    keepAlive: true,
  });
  pool.on('error', outliveBrokenConnection);
  pool.on('connect', (client) => client.on('error', outliveBrokenConnection));
  return new PostgresDialect({ pool });
}
