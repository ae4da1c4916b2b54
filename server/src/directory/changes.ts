import { randomUUID } from 'node:crypto';

import type { DatabaseTransaction } from '../database/tables';

interface DirectoryChange {
  /** Every year in which a cutoff was added, changed or removed. */
  years?: Iterable<number>;
  /** Whether the colleges are now the invented sample. Left as it is when not given. */
  sample?: boolean;
}

/**
 * Call it in the transaction that changes colleges, courses, seats or cutoffs. Servers and phones
 * keep what they have until the version changes.
 */
export async function markDirectoryChanged(
  trx: DatabaseTransaction,
  { years = [], sample }: DirectoryChange = {}
): Promise<void> {
  const stamp = { version: randomUUID(), updatedAt: Date.now() };
  await trx
    .updateTable('directory')
    .set(sample === undefined ? stamp : { ...stamp, sample: sample ? 1 : 0 })
    .execute();

  for (const year of new Set(years)) {
    await trx.deleteFrom('cutoffYears').where('year', '=', year).execute();
    const anyCutoff = await trx
      .selectFrom('cutoffs')
      .select('year')
      .where('year', '=', year)
      .limit(1)
      .executeTakeFirst();
    if (anyCutoff)
      await trx
        .insertInto('cutoffYears')
        .values({ year, ...stamp })
        .execute();
  }
}
