import type { Selectable } from 'kysely';

import type { DatabaseTransaction, Tables } from '../database/tables';

export type AttemptRow = Selectable<Tables['attempts']>;

/**
 * Every change to an assessment starts here: answering, closing, scoring and resetting then take
 * turns for each student, on any number of servers. One lock order rules out deadlocks.
 */
export function lockAttempts(
  trx: DatabaseTransaction,
  by: 'id' | 'studentId',
  values: readonly string[]
): Promise<AttemptRow[]> {
  return trx
    .selectFrom('attempts')
    .selectAll()
    .where(by, 'in', [...new Set(values)])
    .orderBy('partId')
    .orderBy('id')
    .forUpdate()
    .execute();
}
