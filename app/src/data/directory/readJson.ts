import type { Database, SqlValue } from '~/data/storage/Database';

/**
 * Runs a query whose one row has one column, `json`. Null when there is no row.
 * One value crosses from SQLite far faster than many rows, and no download can land in its middle.
 */
export async function readJson<T>(
  db: Database,
  sql: string,
  params: SqlValue[]
): Promise<T | null> {
  const row = await db.getFirstAsync<{ json: string }>(sql, params);
  return row ? (JSON.parse(row.json) as T) : null;
}
