import type { Database, DatabaseTransaction } from '../database/tables';
import { markDirectoryChanged } from './changes';

/** Which parts of the sample the database holds. */
export async function findSample(db: Database): Promise<{ colleges: boolean; accounts: boolean }> {
  const { sample } = await db.selectFrom('directory').select('sample').executeTakeFirstOrThrow();
  const account = await db
    .selectFrom('students')
    .select('id')
    .where('sample', '=', 1)
    .limit(1)
    .executeTakeFirst();
  return { colleges: sample === 1, accounts: account !== undefined };
}

/**
 * Removes the sample for good, and tells whether there was any of it. Real rows and sample rows
 * never share the directory.
 */
export async function removeSample(trx: DatabaseTransaction): Promise<boolean> {
  await trx.updateTable('directory').set({ sampleRetired: 1 }).execute();
  const { colleges, accounts } = await findSample(trx);
  if (accounts) await trx.deleteFrom('students').where('sample', '=', 1).execute();
  if (colleges) {
    const years = await trx.selectFrom('cutoffYears').select('year').execute();
    for (const table of [
      'cutoffs',
      'seats',
      'colleges',
      'courses',
      'mergedColleges',
      'lastChange',
    ] as const) {
      await trx.deleteFrom(table).execute();
    }
    await markDirectoryChanged(trx, { years: years.map(({ year }) => year), sample: false });
  }
  return colleges || accounts;
}
