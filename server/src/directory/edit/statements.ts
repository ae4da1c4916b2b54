import { type CompiledQuery, type RawBuilder, sql } from 'kysely';

import { inChunks } from '../../database/rows';
import type { Database } from '../../database/tables';
import { type EditedTable, LAYOUTS } from './layouts';

/** Keeps a statement far below either database's limit on parameters. */
const BATCH_ROWS = 500;

/** A row's values, in the order of its layout: the key, then the facts. */
export type Values = unknown[];

const names = (columns: readonly string[]) => sql.join(columns.map((column) => sql.id(column)));

/** Building SQL costs more than running it, so batches of one size share their text. */
function inBatches(
  db: Database,
  rows: readonly Values[],
  tuple: RawBuilder<unknown>,
  statement: (tuples: RawBuilder<unknown>) => RawBuilder<unknown>
): CompiledQuery[] {
  const templates = new Map<number, CompiledQuery>();
  return inChunks(rows, BATCH_ROWS).map((batch) => {
    const template =
      templates.get(batch.length) ?? statement(sql.join(batch.map(() => tuple))).compile(db);
    templates.set(batch.length, template);
    return { ...template, parameters: ([] as Values).concat(...batch) };
  });
}

/** Statements that add or overwrite the rows. */
export function upserts(db: Database, table: EditedTable, rows: readonly Values[]) {
  const { key, facts } = LAYOUTS[table];
  const columns = [...key, ...facts];
  const updates = facts.map((fact) => sql`${sql.id(fact)} = excluded.${sql.id(fact)}`);
  const action = facts.length > 0 ? sql`update set ${sql.join(updates)}` : sql`nothing`;
  return inBatches(
    db,
    rows,
    sql`(${sql.join(columns)})`,
    (tuples) =>
      sql`insert into ${sql.table(table)} (${names(columns)}) values ${tuples}
      on conflict (${names(key)}) do ${action}`
  );
}

/** PostgreSQL takes an uncast parameter for text, and SQLite uses the index only for a `select`. */
export function deletions(db: Database, table: EditedTable, keys: readonly Values[]) {
  const typed = (keys[0] ?? []).map((value) =>
    typeof value === 'number' ? sql`cast(${value} as integer)` : sql`${value}`
  );
  return inBatches(
    db,
    keys,
    sql`(${sql.join(typed)})`,
    (tuples) =>
      sql`delete from ${sql.table(table)} where (${names(LAYOUTS[table].key)})
      in (select * from (values ${tuples}) as gone)`
  );
}
