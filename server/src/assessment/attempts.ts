import { sql } from 'kysely';

import type { Attempt, AttemptStatus } from '@mcg/core';

import { Refusal } from '../http/refusal';
import { type Services, toTimestamp } from '../http/services';
import { closedAt } from './closing';
import type { AttemptRow } from './locks';

/** A column for a query on `attempts`. */
export const ANSWERED_COUNT =
  sql<number>`(select count(*) from answers where "attemptId" = attempts.id)`.as('answeredCount');

function stateOf(row: AttemptRow, now: number): Pick<Attempt, 'state' | 'submittedAt' | 'endsAt'> {
  const closed = closedAt(row, now);
  const endsAt = toTimestamp(row.endsAt);
  return closed === null
    ? { state: 'in_progress', submittedAt: null, endsAt }
    : { state: 'submitted', submittedAt: toTimestamp(closed), endsAt };
}

/** The student's attempts, Part 1 first. */
export async function readAttempts({ db, now }: Services, studentId: string): Promise<Attempt[]> {
  const time = now();
  const attempts = db.selectFrom('attempts').where('studentId', '=', studentId);
  const rows = await attempts.selectAll().orderBy('partId').execute();
  const allAnswers = await db
    .selectFrom('answers')
    .selectAll()
    .where('attemptId', 'in', attempts.select('id'))
    .execute();
  return rows.map((row) => {
    const answers = allAnswers.filter(({ attemptId }) => attemptId === row.id);
    return {
      id: row.id,
      userId: row.studentId,
      partId: row.partId,
      questionSetId: row.questionSetId,
      ...stateOf(row, time),
      startedAt: toTimestamp(row.startedAt),
      startKey: answers.length === 0 ? row.startKey : null,
      timesReopened: row.timesReopened,
      answeredCount: answers.length,
      answers: answers.map((answer) => ({ ...answer, savedAt: toTimestamp(answer.savedAt) })),
    };
  });
}

export async function readStatus(
  { db, now }: Services,
  studentId: string,
  id: string
): Promise<AttemptStatus> {
  const time = now();
  const row = await db
    .selectFrom('attempts')
    .selectAll()
    .select(ANSWERED_COUNT)
    .where((eb) => eb.and({ id, studentId }))
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found');
  return {
    ...stateOf(row, time),
    answeredCount: row.answeredCount,
    serverTime: toTimestamp(now()),
  };
}
