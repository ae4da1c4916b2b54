import { randomUUID } from 'node:crypto';

import type { Attempt, AttemptStatus, PartId } from '@mcg/core';

import { groupBy } from '../database/rows';
import { Refusal } from '../http/refusal';
import { type Services, toTimestamp } from '../http/services';
import { closeAttempts, closedAt } from './closing';
import { type AttemptRow, lockAttempts } from './locks';
import { loadPart, newestQuestionSetId } from './questionSets';
import { type AnsweredAttempt, readWithAnswers } from './storedAnswers';

export interface Start {
  studentId: string;
  partId: PartId;
}

export interface OwnAttempt {
  studentId: string;
  id: string;
}

function stateOf(row: AttemptRow, now: number): Pick<Attempt, 'state' | 'submittedAt'> {
  const closed = closedAt(row, now);
  return closed === null
    ? { state: 'in_progress', submittedAt: null }
    : { state: 'submitted', submittedAt: toTimestamp(closed) };
}

function toAttempt(row: AnsweredAttempt, now: number): Attempt {
  return {
    id: row.id,
    userId: row.studentId,
    partId: row.partId,
    questionSetId: row.questionSetId,
    ...stateOf(row, now),
    startedAt: toTimestamp(row.startedAt),
    endsAt: toTimestamp(row.endsAt),
    answeredCount: row.answers.length,
    answers: row.answers.map(({ questionId, optionKey, savedAt }) => ({
      attemptId: row.id,
      questionId,
      optionKey,
      savedAt: toTimestamp(savedAt),
    })),
  };
}

/** Each student's attempts, Part 1 first. */
export async function readAttempts(
  { db, now }: Services,
  studentIds: string[]
): Promise<Attempt[][]> {
  const time = now();
  const byStudent = groupBy(await readWithAnswers(db, studentIds), ({ studentId }) => studentId);
  return studentIds.map((id) => (byStudent.get(id) ?? []).map((row) => toAttempt(row, time)));
}

export async function readStatuses(
  { db, now }: Services,
  wanted: OwnAttempt[]
): Promise<(AttemptStatus | Refusal)[]> {
  const time = now();
  const rows = await db
    .selectFrom('attempts')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('answers')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('attemptId', '=', 'attempts.id')
        .as('answeredCount')
    )
    .where(
      'id',
      'in',
      wanted.map(({ id }) => id)
    )
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  const serverTime = toTimestamp(now());
  return wanted.map(({ studentId, id }) => {
    const row = byId.get(id);
    if (row?.studentId !== studentId) return new Refusal('not_found');
    return { ...stateOf(row, time), answeredCount: row.answeredCount ?? 0, serverTime };
  });
}

/** Starts many students' parts in one commit. A part that has begun is left as it is. */
export function startParts({ db, now }: Services, starts: Start[]): Promise<(Refusal | null)[]> {
  return db.transaction().execute(async (trx) => {
    const held = await lockAttempts(
      trx,
      'studentId',
      starts.map(({ studentId }) => studentId)
    );
    const firstParts = new Map(
      held.filter(({ partId }) => partId === 'P1').map((first) => [first.studentId, first])
    );
    const newestSetId = await newestQuestionSetId(trx);
    const startedAt = now();

    const outcomes: (Refusal | null)[] = [];
    const fresh: AttemptRow[] = [];
    for (const { studentId, partId } of starts) {
      const first = firstParts.get(studentId);
      const locked = partId === 'P2' && (!first || closedAt(first, startedAt) === null);
      outcomes.push(locked ? new Refusal('part_locked') : null);
      if (locked) continue;
      const questionSetId = first?.questionSetId ?? newestSetId;
      const endsAt = startedAt + (await loadPart(trx, questionSetId, partId)).durationSec * 1000;
      fresh.push({
        id: randomUUID(),
        studentId,
        partId,
        questionSetId,
        startedAt,
        endsAt,
        submittedAt: null,
      });
    }

    // Recorded before Part 2 exists, so that an answer to Part 1 is from now on known to be late.
    const overdue = [...firstParts.values()].filter(({ endsAt }) => endsAt <= startedAt);
    await closeAttempts(trx, overdue, startedAt);
    if (fresh.length > 0) {
      await trx
        .insertInto('attempts')
        // In one order on every server, since an insert waits for another's of the same key.
        .values(fresh.toSorted((a, b) => a.studentId.localeCompare(b.studentId)))
        .onConflict((conflict) => conflict.columns(['studentId', 'partId']).doNothing())
        .execute();
    }
    return outcomes;
  });
}
