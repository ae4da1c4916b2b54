import { sql } from 'kysely';

import type { Attempt, AttemptStatus } from '@mcg/core';

import { groupBy } from '../database/rows';
import type { Tables } from '../database/tables';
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

export const toAttempt = (row: AttemptRow, answers: Tables['answers'][], now: number): Attempt => ({
  id: row.id,
  userId: row.studentId,
  partId: row.partId,
  questionSetId: row.questionSetId,
  ...stateOf(row, now),
  startedAt: toTimestamp(row.startedAt),
  startKey: answers.length === 0 ? row.startKey : null,
  timesReopened: row.timesReopened,
  answeredCount: answers.length,
  answers: answers.map((answer) => ({ ...answer, savedAt: toTimestamp(answer.savedAt) })),
});

/** Each student's attempts, Part 1 first, or `only` the one with that id. */
export async function readAttempts(
  { db, now }: Services,
  studentIds: string[],
  only?: { id: string }
): Promise<Attempt[][]> {
  const time = now();
  const all = db.selectFrom('attempts').where('studentId', 'in', studentIds);
  const attempts = only ? all.where('id', '=', only.id) : all;
  const rows = await attempts.selectAll().orderBy('partId').execute();
  const answers = await db
    .selectFrom('answers')
    .selectAll()
    .where('attemptId', 'in', attempts.select('id'))
    .execute();
  const byAttempt = groupBy(answers, ({ attemptId }) => attemptId);
  const byStudent = groupBy(rows, ({ studentId }) => studentId);
  return studentIds.map((id) =>
    (byStudent.get(id) ?? []).map((row) => toAttempt(row, byAttempt.get(row.id) ?? [], time))
  );
}

export async function readAttempt(services: Services, studentId: string, id: string) {
  const [attempt] = (await readAttempts(services, [studentId], { id })).flat();
  if (!attempt) throw new Refusal('not_found');
  return attempt;
}

/** The state of each attempt, or a refusal if it is not that student's. */
export async function readStatuses(
  { db, now }: Services,
  wanted: Pick<AttemptRow, 'id' | 'studentId'>[]
): Promise<(AttemptStatus | Error)[]> {
  const time = now();
  const ids = wanted.map(({ id }) => id);
  const rows = await db
    .selectFrom('attempts')
    .selectAll()
    .select(ANSWERED_COUNT)
    .where('id', 'in', ids)
    .execute();
  const serverTime = toTimestamp(now());
  return wanted.map(({ id, studentId }) => {
    const row = rows.find((one) => one.id === id && one.studentId === studentId);
    if (!row) return new Refusal('not_found');
    return { ...stateOf(row, time), answeredCount: row.answeredCount, serverTime };
  });
}
