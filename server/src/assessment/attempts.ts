import { randomUUID } from 'node:crypto';

import type { Attempt, PartId } from '@mcg/core';

import { groupBy } from '../database/rows';
import type { Tables } from '../database/tables';
import { Refusal } from '../http/refusal';
import { type Services, toTimestamp } from '../http/services';
import { closeAttempts, closedAt } from './closing';
import { type AttemptRow, lockAttempts } from './locks';
import { loadPart, newestQuestionSetId } from './questionSets';

export interface Start {
  studentId: string;
  partId: PartId;
}

function toAttempt(row: AttemptRow, answers: Tables['answers'][], now: number): Attempt {
  const closed = closedAt(row, now);
  return {
    id: row.id,
    userId: row.studentId,
    partId: row.partId,
    questionSetId: row.questionSetId,
    state: closed === null ? 'in_progress' : 'submitted',
    startedAt: toTimestamp(row.startedAt),
    endsAt: toTimestamp(row.endsAt),
    submittedAt: closed === null ? null : toTimestamp(closed),
    answeredCount: answers.length,
    answers: answers.map((answer) => ({ ...answer, savedAt: toTimestamp(answer.savedAt) })),
  };
}

export async function readAttempts({ db, now }: Services, studentId: string): Promise<Attempt[]> {
  const attempts = await db
    .selectFrom('attempts')
    .selectAll()
    .where('studentId', '=', studentId)
    .orderBy('partId')
    .execute();
  if (attempts.length === 0) return [];
  const answers = await db
    .selectFrom('answers')
    .selectAll()
    .where(
      'attemptId',
      'in',
      attempts.map(({ id }) => id)
    )
    .execute();
  const byAttempt = groupBy(answers, ({ attemptId }) => attemptId);
  return attempts.map((attempt) => toAttempt(attempt, byAttempt.get(attempt.id) ?? [], now()));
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
