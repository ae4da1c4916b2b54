import { createHash } from 'node:crypto';

import { sql } from 'kysely';

import { formatCount } from '@mcg/core';

import { openEmptyDatabase } from '../database/open';
import { type AnyRow, countRows, tablesInOrder, untyped } from '../database/schema';
import type { Database, DatabaseTransaction } from '../database/tables';

/** Keeps a statement far below PostgreSQL's limit on parameters. */
const PAGE_ROWS = 500;

type Table = Awaited<ReturnType<typeof tablesInOrder>>[number];
type Pages = AsyncIterable<AnyRow[]>;

async function* sqlitePages(source: Database, { name }: Table): Pages {
  let page: AnyRow[] = [];
  for await (const row of untyped(source).selectFrom(name).selectAll().stream()) {
    if (page.push(row) < PAGE_ROWS) continue;
    yield page;
    page = [];
  }
  if (page.length > 0) yield page;
}

async function* postgresPages(trx: DatabaseTransaction, { name }: Table): Pages {
  await sql`declare copied cursor for select * from ${sql.table(name)}`.execute(trx);
  for (;;) {
    const { rows } = await sql<AnyRow>`fetch ${sql.lit(PAGE_ROWS)} from copied`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copied`.execute(trx);
}

/** The sum of the rows' hashes, which is the same in any order. */
async function checksumOf(pages: Pages, { columns }: Table): Promise<bigint> {
  let sum = 0n;
  for await (const page of pages) {
    for (const row of page) {
      const values = JSON.stringify(columns.map((column) => row[column]));
      sum += BigInt(`0x${createHash('sha256').update(values).digest('hex')}`);
    }
  }
  return sum;
}

/** A server that has run with no data leaves only the rows that every new database has. */
async function refuseUnlessEmpty(target: Database, tables: Table[]) {
  await using fresh = await openEmptyDatabase();
  for (const { name } of tables) {
    const count = await countRows(target, name);
    if (count <= (await countRows(fresh, name))) continue;
    throw new Error(
      `The PostgreSQL database is not empty: "${name}" has ${formatCount(count, 'row')}. Nothing was copied.`
    );
  }
}

/**
 * Copies every table in one transaction, which commits only if each reads back as it was. Gives
 * the number of rows in each table.
 */
export async function copyToPostgres(source: Database, target: Database) {
  const tables = await tablesInOrder(source);
  return target.transaction().execute(async (trx) => {
    const names = sql.join(tables.map(({ name }) => sql.table(name)));
    await sql`lock table ${names}`.execute(trx);
    await refuseUnlessEmpty(trx, tables);
    await sql`truncate ${names}`.execute(trx);

    const copied: { name: string; rows: number }[] = [];
    for (const table of tables) {
      const { name } = table;
      for await (const page of sqlitePages(source, table)) {
        await untyped(trx).insertInto(name).values(page).execute();
      }
      const original = await checksumOf(sqlitePages(source, table), table);
      if ((await checksumOf(postgresPages(trx, table), table)) !== original) {
        throw new Error(`The copy of "${name}" differs from the original. Nothing was copied.`);
      }
      copied.push({ name, rows: await countRows(trx, name) });
    }
    await sql`analyze ${names}`.execute(trx);
    return copied;
  });
}
