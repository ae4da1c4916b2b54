import { sql } from 'kysely';

import type { Database } from '../../src/database/tables';

/** Every row of every table, in an order that can be compared. */
export async function contentsOf(db: Database) {
  const contents: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    contents[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}
