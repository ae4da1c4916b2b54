import type { Updateable } from 'kysely';

import type { PartId } from '@mcg/core';

import type { DatabaseTransaction, Tables } from '../database/tables';
import type { Services } from '../http/services';
import { closedAt } from './closing';
import { type AttemptRow, lockAttempts } from './locks';
import { markResultsPending } from './results';

/** Opens a locked attempt until a new `endsAt`. A result is scored again when it next closes. */
export async function openAgain(
  trx: DatabaseTransaction,
  { id, studentId }: AttemptRow,
  change: Updateable<Tables['attempts']> & { endsAt: number }
): Promise<void> {
  await trx
    .updateTable('attempts')
    .set({ ...change, submittedAt: null })
    .where('id', '=', id)
    .execute();
  await markResultsPending(trx, [studentId]);
}

/**
 * Gives a closed part `extraMs` from now, and a running part that much more, with its answers.
 * Returns null if the student has not started the part.
 */
export function reopenPart(
  { db, now }: Services,
  studentId: string,
  partId: PartId,
  extraMs: number
): Promise<{ wasClosed: boolean } | null> {
  return db.transaction().execute(async (trx) => {
    const own = await lockAttempts(trx, 'studentId', [studentId]);
    const attempt = own.find((one) => one.partId === partId);
    if (!attempt) return null;
    const time = now();
    const wasClosed = closedAt(attempt, time) !== null;
    const endsAt = (wasClosed ? time : attempt.endsAt) + extraMs;
    const timesReopened = attempt.timesReopened + Number(wasClosed);
    await openAgain(trx, attempt, { endsAt, timesReopened, startKey: null });
    // A fast phone clock can have dated an answer past the new end, where no new pick could beat it.
    await trx
      .updateTable('answers')
      .set({ savedAt: time })
      .where('attemptId', '=', attempt.id)
      .where('savedAt', '>=', endsAt)
      .execute();
    return { wasClosed };
  });
}
