import type { DatabaseTransaction } from '../database/tables';
import { Refusal } from '../http/refusal';
import type { Services } from '../http/services';
import { type AttemptRow, lockAttempts } from './locks';

const CLOSE_AT_ONCE = 200;

/** An overdue attempt counts as submitted from its end, even before a server has recorded that. */
export const closedAt = (
  { submittedAt, endsAt }: Pick<AttemptRow, 'submittedAt' | 'endsAt'>,
  now: number
): number | null => submittedAt ?? (now >= endsAt ? endsAt : null);

/** Closes those of the locked attempts that are open. Each Part 2 gets its pending result. */
export async function closeAttempts(
  trx: DatabaseTransaction,
  attempts: AttemptRow[],
  now: number
): Promise<void> {
  const open = attempts.filter(({ submittedAt }) => submittedAt === null);
  if (open.length === 0) return;
  await trx
    .updateTable('attempts')
    .set((eb) => ({
      submittedAt: eb
        .case()
        .when('endsAt', '>', now)
        .then(eb.val(now))
        .else(eb.ref('endsAt'))
        .end(),
    }))
    .where(
      'id',
      'in',
      open.map(({ id }) => id)
    )
    .execute();

  const finished = open.filter(({ partId }) => partId === 'P2');
  if (finished.length === 0) return;
  await trx
    .insertInto('results')
    .values(finished.map(({ studentId }) => ({ studentId, state: 'pending' as const })))
    .execute();
}

export function submitAttempt({ db, now }: Services, studentId: string, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const attempt = (await lockAttempts(trx, 'studentId', [studentId])).find(
      (own) => own.id === id
    );
    if (!attempt) throw new Refusal('not_found');
    await closeAttempts(trx, [attempt], now());
  });
}

/** Closes some overdue attempts, and says whether there were any. */
export async function closeOverdue({ db, now }: Services): Promise<boolean> {
  const time = now();
  const overdue = await db
    .selectFrom('attempts')
    .select('id')
    .where('submittedAt', 'is', null)
    .where('endsAt', '<=', time)
    .limit(CLOSE_AT_ONCE)
    .execute();
  if (overdue.length === 0) return false;
  await db.transaction().execute(async (trx) => {
    const ids = overdue.map(({ id }) => id);
    await closeAttempts(trx, await lockAttempts(trx, 'id', ids), time);
  });
  return true;
}
