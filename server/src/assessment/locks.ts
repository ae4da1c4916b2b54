import type { Selectable } from 'kysely';

import type { Database, DatabaseTransaction, Tables } from '../database/tables';

export type AttemptRow = Selectable<Tables['attempts']>;
type Key = 'id' | 'studentId';

/**
 * Every change to an assessment starts here: answering, closing, scoring and resetting then take
 * turns for each student, on any number of servers. One lock order rules out deadlocks.
 */
export const attemptsToLock = (db: Database, by: Key, values: readonly string[]) =>
  db
    .selectFrom('attempts')
    .where(by, 'in', [...new Set(values)])
    .orderBy('partId')
    .orderBy('id')
    .forUpdate();

export const lockAttempts = (
  trx: DatabaseTransaction,
  by: Key,
  values: readonly string[]
): Promise<AttemptRow[]> => attemptsToLock(trx, by, values).selectAll().execute();
