import { randomUUID } from 'node:crypto';

import type { Insertable } from 'kysely';

import type { Attempt, PartId, StartTry } from '@mcg/core';

import { groupBy } from '../database/rows';
import type { DatabaseTransaction, Tables } from '../database/tables';
import { Refusal } from '../http/refusal';
import { readAttempt, toAttempt } from './attempts';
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

const mayStart = (partId: PartId, partOne: AttemptRow | undefined, now: number) =>
  partId === 'P1' || (partOne !== undefined && closedAt(partOne, now) !== null);

async function timerFor(
  trx: DatabaseTransaction,
  { partId, startTry }: StartRequest,
  questionSetId: string,
  startedAt: number
) {
  const { durationSec } = await loadPart(trx, questionSetId, partId);
  const endsAt = startedAt + durationSec * 1000;
  return { startedAt, endsAt, startKey: startTry?.key ?? null, startTry: startTry?.number ?? 0 };
}

/** Makes the attempts that may begin and do not exist yet. Gives each request its new row, if any. */
async function addAttempts(trx: DatabaseTransaction, requests: StartRequest[], now: () => number) {
  // All at once, since locking student by student could deadlock with a batch of answers.
  const studentIds = requests.map(({ studentId }) => studentId);
  const locked = await lockAttempts(trx, 'studentId', studentIds);
  const byStudent = groupBy(locked, ({ studentId }) => studentId);

  const wanted = new Map<StartRequest, Insertable<Tables['attempts']>>();
  let newestSetId: string | undefined;
  for (const request of requests) {
    const { studentId, partId } = request;
    const [partOne] = byStudent.get(studentId) ?? [];
    if (!mayStart(partId, partOne, now())) continue;
    const questionSetId =
      partOne?.questionSetId ?? (newestSetId ??= await newestQuestionSetId(trx));
    const timer = await timerFor(trx, request, questionSetId, now());
    wanted.set(request, { id: randomUUID(), studentId, partId, questionSetId, ...timer });
  }
  if (wanted.size === 0) return [];
  const added = await trx
    .insertInto('attempts')
    .values([...wanted.values()])
    .onConflict((conflict) => conflict.columns(['studentId', 'partId']).doNothing())
    .returningAll()
    .execute();
  return requests.map((request) => added.find(({ id }) => id === wanted.get(request)?.id));
}

/** For a request that made no attempt. A part keeps its timer, unless nobody has seen it. */
async function startAgain(trx: DatabaseTransaction, request: StartRequest, now: () => number) {
  const own = await lockAttempts(trx, 'studentId', [request.studentId]);
  const begun = own.find(({ partId }) => partId === request.partId);
  if (!begun) return new Refusal('part_locked');
  if (await startsAfresh(trx, begun, request.startTry)) {
    if (!mayStart(begun.partId, own[0], now())) return new Refusal('part_locked');
    await openAgain(trx, begun, await timerFor(trx, request, begun.questionSetId, now()));
  }
  return readAttempt({ db: trx, now }, begun.studentId, begun.id);
}

/** Starts many students' parts, and gives each request its attempt or its refusal. */
export async function startParts(
  trx: DatabaseTransaction,
  requests: StartRequest[],
  now: () => number
): Promise<(Attempt | Refusal)[]> {
  const added = await addAttempts(trx, requests, now);
  const outcomes: (Attempt | Refusal)[] = [];
  for (const [index, request] of requests.entries()) {
    const row = added[index];
    outcomes.push(row ? toAttempt(row, [], now()) : await startAgain(trx, request, now));
  }
  return outcomes;
}
