import { randomUUID } from 'node:crypto';

import type { Attempt, PartId } from '@mcg/core';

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

function toAttempt(row: AnsweredAttempt, now: number): Attempt {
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
