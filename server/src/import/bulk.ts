import { type CompiledQuery, type RawBuilder, sql } from 'kysely';

import type { Database, Tables } from '../database/tables';

/** Keeps a statement far below either database's limit on parameters. */
const BATCH_ROWS = 500;

export type DirectoryTable = 'colleges' | 'courses' | 'seats' | 'cutoffs';
type ColumnOf<T extends DirectoryTable> = keyof Tables[T] & string;

export const LAYOUTS: { [T in DirectoryTable]: { key: ColumnOf<T>[]; facts: ColumnOf<T>[] } } = {
  colleges: { key: ['id'], facts: ['name', 'state', 'city', 'management', 'established'] },
  courses: { key: ['code'], facts: ['name', 'degree'] },
  seats: { key: ['collegeId', 'courseCode'], facts: ['seats'] },
  cutoffs: {
    key: ['collegeId', 'courseCode', 'year', 'round', 'quota', 'category'],
    facts: ['closingRank'],
  },
};

const names = (columns: string[]) => sql.join(columns.map((column) => sql.id(column)));

/** Building SQL costs more than running it, so batches of one size share their text. */
function inBatches<Row>(
  db: Database,
  rows: readonly Row[],
  size: number,
  columns: (keyof Row)[],
  statement: (tuples: RawBuilder<unknown>) => RawBuilder<unknown>
): CompiledQuery[] {
  const tuple = sql`(${sql.join(columns)})`;
  const templates = new Map<number, CompiledQuery>();
  const queries: CompiledQuery[] = [];
  for (let start = 0; start < rows.length; start += size) {
    const batch = rows.slice(start, start + size);
    const template =
      templates.get(batch.length) ?? statement(sql.join(batch.map(() => tuple))).compile(db);
    templates.set(batch.length, template);
    const parameters: unknown[] = [];
    for (const row of batch) for (const column of columns) parameters.push(row[column]);
    queries.push({ ...template, parameters });
  }
  return queries;
}

/** Statements that add or overwrite the rows. They are built ahead, to keep the transaction short. */
export function upserts<T extends DirectoryTable>(
  db: Database,
  table: T,
  rows: readonly Tables[T][]
) {
  const { key, facts } = LAYOUTS[table];
  const columns = [...key, ...facts];
  const updates = sql.join(facts.map((fact) => sql`${sql.id(fact)} = excluded.${sql.id(fact)}`));
  return inBatches(
    db,
    rows,
    BATCH_ROWS,
    columns,
    (tuples) =>
      sql`insert into ${sql.table(table)} (${names(columns)}) values ${tuples}
      on conflict (${names(key)}) do update set ${updates}`
  );
}

export function deletions<T extends DirectoryTable>(
  db: Database,
  table: T,
  rows: readonly Tables[T][]
) {
  const { key } = LAYOUTS[table];
  return inBatches(
    db,
    rows,
    1,
    key,
    (tuple) => sql`delete from ${sql.table(table)} where (${names(key)}) = ${tuple}`
  );
}
