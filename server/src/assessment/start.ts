import { randomUUID } from 'node:crypto';

import type { PartId, StartTry } from '@mcg/core';

import type { DatabaseTransaction } from '../database/tables';
import { Refusal } from '../http/refusal';
import { closedAt } from './closing';
import { type AttemptRow, lockAttempts } from './locks';
import { loadPart, newestQuestionSetId } from './questionSets';
import { openAgain } from './reopen';

/**
 * A phone sends a later try of the same key only if no reply has reached it, so it has shown no
 * question. Any other caller is about to show them, which ends that phone's right to a new timer.
 */
async function startsAfresh(trx: DatabaseTransaction, attempt: AttemptRow, startTry?: StartTry) {
  if (attempt.startKey === null) return false;
  if (attempt.startKey !== startTry?.key) {
    await trx
      .updateTable('attempts')
      .set({ startKey: null })
      .where('id', '=', attempt.id)
      .execute();
    return false;
  }
  const answers = trx.selectFrom('answers').select('savedAt').where('attemptId', '=', attempt.id);
  return startTry.number > attempt.startTry && !(await answers.limit(1).executeTakeFirst());
}

export interface StartRequest {
  studentId: string;
  partId: PartId;
  startTry?: StartTry | undefined;
}

/** Starts the part's timer. A part that has begun keeps its timer, unless nobody has seen it. */
async function startPart(
  trx: DatabaseTransaction,
  { studentId, partId, startTry }: StartRequest,
  now: () => number
): Promise<Refusal | null> {
  const own = await lockAttempts(trx, 'studentId', [studentId]);
  const [first] = own;
  const begun = own.find((attempt) => attempt.partId === partId);
  if (begun && !(await startsAfresh(trx, begun, startTry))) return null;

  const startedAt = now();
  const firstIsClosed = first && closedAt(first, startedAt) !== null;
  if (partId === 'P2' && !firstIsClosed) return new Refusal('part_locked');
  const questionSetId = first?.questionSetId ?? (await newestQuestionSetId(trx));
  const { durationSec } = await loadPart(trx, questionSetId, partId);
  const timer = {
    startedAt,
    endsAt: startedAt + durationSec * 1000,
    startKey: startTry?.key,
    startTry: startTry?.number,
  };
  if (begun) await openAgain(trx, begun, timer);
  else {
    await trx
      .insertInto('attempts')
      .values({ id: randomUUID(), studentId, partId, questionSetId, ...timer })
      .onConflict((conflict) => conflict.columns(['studentId', 'partId']).doNothing())
      .execute();
  }
  return null;
}

/** Starts many students' parts, and gives each request its refusal or null. */
export async function startParts(
  trx: DatabaseTransaction,
  requests: StartRequest[],
  now: () => number
): Promise<(Refusal | null)[]> {
  // All at once, since locking student by student could deadlock with a batch of answers.
  const studentIds = requests.map(({ studentId }) => studentId);
  await lockAttempts(trx, 'studentId', studentIds);
  const refusals: (Refusal | null)[] = [];
  for (const request of requests) refusals.push(await startPart(trx, request, now));
  return refusals;
}
