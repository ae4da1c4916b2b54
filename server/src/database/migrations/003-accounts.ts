import { type Kysely, SqliteAdapter, sql } from 'kysely';

/**
 * A disabled student keeps their tokens, so that their phone can be told "Account disabled". The
 * tokens go when the account is enabled again, be it by a command, an import or plain SQL.
 */
async function signOutWhenEnabled(db: Kysely<unknown>) {
  const trigger = sql`create trigger "signOutWhenEnabled" after update of active on students
    for each row when (old.active = 0 and new.active = 1)`;
  const signOut = sql`delete from tokens where "studentId" = new.id`;
  if (db.getExecutor().adapter instanceof SqliteAdapter) {
    await sql`${trigger} begin ${signOut}; end`.execute(db);
    return;
  }
  await sql`create function "signOut"() returns trigger language plpgsql
    as $$ begin ${signOut}; return null; end $$`.execute(db);
  await sql`${trigger} execute function "signOut"()`.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('institute').addColumn('privacyUrl', 'text').execute();
  await db.schema.alterTable('resetCodes').addColumn('usedAt', 'bigint').execute();
  await db.schema
    .createTable('healthCheck')
    .addColumn('filler', 'text', (column) => column.notNull())
    .execute();
  await sql`insert into "healthCheck" values ('')`.execute(db);
  await signOutWhenEnabled(db);
}
