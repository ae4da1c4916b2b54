// What the database itself says of its tables, so that a new table needs no entry here.
import { type Kysely, sql } from 'kysely';

import { isPostgres } from './postgres';
import type { Database } from './tables';

export type AnyRow = Record<string, unknown>;

/** For work on tables whose names are known only at run time. */
export const untyped = (db: Database) => db as unknown as Kysely<Record<string, AnyRow>>;

async function foreignKeys(db: Database) {
  const query = isPostgres(db)
    ? sql`select child.relname as child, parent.relname as parent from pg_constraint
        join pg_class child on child.oid = conrelid join pg_class parent on parent.oid = confrelid
        where pg_table_is_visible(conrelid)`
    : sql`select name as child, "table" as parent
        from sqlite_schema, pragma_foreign_key_list(name) where type = 'table'`;
  return (await query.$castTo<{ child: string; parent: string }>().execute(db)).rows;
}

/** `table` and every table that refers to it, directly or through others. */
export async function tablesUnder(db: Database, table: string): Promise<string[]> {
  const keys = await foreignKeys(db);
  const found = new Set([table]);
  for (const name of found) {
    for (const { child, parent } of keys) if (parent === name) found.add(child);
  }
  return [...found];
}

/** Every table with its columns, each after the tables that it refers to. */
export async function tablesInOrder(db: Database): Promise<{ name: string; columns: string[] }[]> {
  const keys = (await foreignKeys(db)).filter(({ child, parent }) => child !== parent);
  const depthOf = (table: string): number =>
    Math.max(0, ...keys.map(({ child, parent }) => (child === table ? depthOf(parent) + 1 : 0)));
  return (await db.introspection.getTables())
    .filter(({ isView }) => !isView)
    .map(({ name, columns }) => ({ name, columns: columns.map((column) => column.name) }))
    .sort((a, b) => depthOf(a.name) - depthOf(b.name));
}

export async function countRows(db: Database, table: string): Promise<number> {
  const rows = untyped(db).selectFrom(table).select(db.fn.countAll<number>().as('count'));
  return (await rows.executeTakeFirstOrThrow()).count;
}
