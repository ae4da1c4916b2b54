import { sql } from 'kysely';

import type { DatabaseTransaction } from '../database/tables';
import { Refusal } from '../http/refusal';
import type { Services } from '../http/services';
import { type AttemptRow, attemptsForUpdate, lockAttempts } from './locks';

const CLOSE_AT_ONCE = 200;

type Times = Pick<AttemptRow, 'submittedAt' | 'endsAt'>;

const studentSubmitted = ({ submittedAt, endsAt }: Times) =>
  submittedAt !== null && submittedAt !== endsAt;

/**
 * When the attempt closed, or null while it is open. Unless the student has submitted, the clock
 * alone decides, whatever is recorded: a part that a wrong clock closed goes on once it is right.
 */
export function closedAt(attempt: Times, now: number): number | null {
  if (studentSubmitted(attempt)) return Math.min(attempt.submittedAt ?? Infinity, attempt.endsAt);
  return now >= attempt.endsAt ? attempt.endsAt : null;
}

/**
 * Records that these locked attempts were submitted: by the student at `submittedAt` or, without
 * it, by the timer. Each Part 2 gets its pending result.
 */
export async function closeAttempts(
  trx: DatabaseTransaction,
  attempts: AttemptRow[],
  submittedAt?: number
): Promise<void> {
  const ids = attempts.map(({ id }) => id);
  await trx
    .updateTable('attempts')
    .set((eb) =>
      submittedAt === undefined
        ? { submittedAt: eb.ref('endsAt') }
        : { submittedAt, startKey: null }
    )
    .where('id', 'in', ids)
    .execute();

  const finished = attempts.filter(({ partId }) => partId === 'P2');
  if (finished.length === 0) return;
  await trx
    .insertInto('results')
    .values(finished.map(({ studentId }) => ({ studentId, state: 'pending' as const })))
    .onConflict((conflict) => conflict.column('studentId').doNothing())
    .execute();
}

/** A submit from before staff reopened the part, as its `timesReopened` shows, is ignored. */
export function submitAttempt(
  { db, now }: Services,
  studentId: string,
  id: string,
  timesReopened = Infinity
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const own = await lockAttempts(trx, 'studentId', [studentId]);
    const attempt = own.find((one) => one.id === id);
    if (!attempt) throw new Refusal('not_found');
    if (studentSubmitted(attempt) || timesReopened < attempt.timesReopened) return;
    await closeAttempts(trx, [attempt], now());
  });
}

/** Closes some overdue attempts, and says whether it did. Locked ones are left for the next run. */
export async function closeOverdue({ db, now }: Services): Promise<boolean> {
  const isOverdue = sql<boolean>`"submittedAt" is null and "endsAt" <= ${now()}`;
  // On SQLite a transaction keeps other writers out, so none begins while there is nothing to do.
  const any = await db.selectFrom('attempts').select('id').where(isOverdue).limit(1).execute();
  if (any.length === 0) return false;
  return db.transaction().execute(async (trx) => {
    const overdue = attemptsForUpdate(trx).skipLocked().where(isOverdue);
    const attempts = await overdue.limit(CLOSE_AT_ONCE).execute();
    if (attempts.length > 0) await closeAttempts(trx, attempts);
    return attempts.length > 0;
  });
}
