import type { Selectable } from 'kysely';

import type { DatabaseTransaction, Tables } from '../database/tables';

export type AttemptRow = Selectable<Tables['attempts']>;

/**
 * Every change to an assessment first locks its attempts, so that one student's answering, closing
 * and scoring take turns on any number of servers. The fixed order, Part 1 first, prevents deadlocks.
 */
export const attemptsForUpdate = (trx: DatabaseTransaction) =>
  trx.selectFrom('attempts').selectAll().orderBy('partId').orderBy('id').forUpdate();

export const lockAttempts = (
  trx: DatabaseTransaction,
  by: 'id' | 'studentId',
  values: readonly string[]
): Promise<AttemptRow[]> => attemptsForUpdate(trx).where(by, 'in', values).execute();
