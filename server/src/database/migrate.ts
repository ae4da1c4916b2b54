import { Migrator } from 'kysely';

import * as firstRelease from './migrations/001-first-release';
import * as directoryImports from './migrations/002-directory-imports';
import * as accounts from './migrations/003-accounts';
import * as attempts from './migrations/004-attempts';
import * as choices from './migrations/005-choices';
import type { Database } from './tables';

/** A released migration never changes: add the next one here. */
export const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-directory-imports': directoryImports,
  '003-accounts': accounts,
  '004-attempts': attempts,
  '005-choices': choices,
};

async function refuseNewerRelease(db: Database) {
  const applied = await db
    .withTables<{ kysely_migration: { name: string } }>()
    .selectFrom('kysely_migration')
    .select('name')
    .execute()
    // A failure before the table exists has another cause, which the caller reports.
    .catch(() => []);
  const unknown = applied.find(({ name }) => !(name in MIGRATIONS));
  if (unknown) {
    throw new Error(
      `This database was written by a newer release of Medical College Guide (${unknown.name}). ` +
        'Install that release or a later one. Nothing was changed.'
    );
  }
}

/** Safe when several processes run it at once: the others wait, then find nothing to do. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  await refuseNewerRelease(db);
  const reason = error instanceof Error ? error.message : 'unknown error';
  throw new Error(`The database could not be opened: ${reason}`, { cause: error });
}
