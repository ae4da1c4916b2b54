import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';

import { type Findings, NO_FINDINGS, PART_IDS, type Result } from '@mcg/core';

import { groupBy } from '../database/rows';
import type { Database, DatabaseTransaction, Tables } from '../database/tables';
import { type Services, toTimestamp } from '../http/services';
import { closedAt } from './closing';
import { type AttemptRow, attemptsForUpdate } from './locks';
import { loadQuestionSet } from './questionSets';
import { scoreAssessment, withGuides } from './scoring';

/** With fewer, scoring falls behind a class that asks for its results. With more, requests wait. */
const SCORE_AT_ONCE = 200;

const SCORER_FAULT: Findings = { ...NO_FINDINGS, failureReason: 'The server could not score it.' };

/** Each student's result, or null until both parts are closed. */
export async function readResults(
  { db, now }: Services,
  studentIds: string[]
): Promise<(Result | null)[]> {
  const time = now();
  const rows = await db
    .selectFrom('attempts')
    .leftJoin('results', 'results.studentId', 'attempts.studentId')
    .select(['attempts.studentId', 'endsAt', 'submittedAt', 'questionSetId'])
    .select(['state', 'findings', 'readyAt'])
    .where('attempts.studentId', 'in', studentIds)
    .execute();
  const closed = rows.filter((attempt) => closedAt(attempt, time) !== null);
  const byStudent = groupBy(closed, ({ studentId }) => studentId);

  async function resultOf(userId: string): Promise<Result | null> {
    // Only a student who has closed every part has a row for the last one.
    const row = byStudent.get(userId)?.[PART_IDS.length - 1];
    if (!row) return null;
    const { set } = await loadQuestionSet(db, row.questionSetId);
    const findings = row.findings === null ? NO_FINDINGS : (JSON.parse(row.findings) as Findings);
    return {
      ...withGuides(set, findings),
      userId,
      state: row.state ?? 'pending',
      // A clock that had jumped forward must not leave the result dated in the future.
      readyAt: row.readyAt === null ? null : toTimestamp(Math.min(row.readyAt, now())),
    };
  }
  return Promise.all(studentIds.map(resultOf));
}

/** Has those students' results, if they have any, scored again. Their attempts must be locked. */
export async function markResultsPending(trx: DatabaseTransaction, studentIds: string[]) {
  await trx
    .updateTable('results')
    .set({ state: 'pending', findings: null, readyAt: null })
    .where('studentId', 'in', studentIds)
    .execute();
}

/** A result waits while staff have reopened one of its parts. */
const resultsToScore = (db: Database) =>
  db.selectFrom('results').select('studentId').where('state', '=', 'pending')
    .where(sql<boolean>`not exists (select 1 from attempts
      where attempts."studentId" = results."studentId" and "submittedAt" is null)`);

/** The columns of `results` that hold these findings. */
export function storedResult(findings: Findings, now: number) {
  const isReady = findings.failureReason === null;
  const state = isReady ? 'ready' : 'failed';
  return { state, findings: JSON.stringify(findings), readyAt: isReady ? now : null } as const;
}

/** Takes one locked attempt of each student, and stores their results with one statement. */
async function scoreStudents(
  trx: DatabaseTransaction,
  attempts: AttemptRow[],
  now: () => number,
  log: FastifyBaseLogger
) {
  const studentIds = attempts.map(({ studentId }) => studentId);
  const answers = await trx
    .selectFrom('answers')
    .innerJoin('attempts', 'attempts.id', 'answers.attemptId')
    .select(['studentId', 'questionId', 'optionKey'])
    .where('studentId', 'in', studentIds)
    .execute();
  const byStudent = groupBy(answers, ({ studentId }) => studentId);

  const results: Tables['results'][] = [];
  for (const { studentId, questionSetId } of attempts) {
    const { set } = await loadQuestionSet(trx, questionSetId);
    const picks = new Map(byStudent.get(studentId)?.map((row) => [row.questionId, row.optionKey]));
    let findings = SCORER_FAULT;
    try {
      findings = scoreAssessment(set, picks);
    } catch (error) {
      log.error({ err: error, studentId }, 'scoring failed');
    }
    results.push({ studentId, ...storedResult(findings, now()) });
  }
  await trx
    .insertInto('results')
    .values(results)
    .onConflict((conflict) =>
      conflict.column('studentId').doUpdateSet({
        state: sql`excluded.state`,
        findings: sql`excluded.findings`,
        readyAt: sql`excluded."readyAt"`,
      })
    )
    .execute();
}

/** Scores some pending results, and says whether it did. */
export async function scorePending(
  { db, now }: Services,
  log: FastifyBaseLogger
): Promise<boolean> {
  // At random, so that several servers seldom choose the same students.
  const pending = await resultsToScore(db)
    .orderBy(sql`random()`)
    .limit(SCORE_AT_ONCE)
    .execute();
  if (pending.length === 0) return false;
  const studentIds = pending.map(({ studentId }) => studentId);
  return db.transaction().execute(async (trx) => {
    // With the attempts locked, an answer is either scored here or marks the result pending again.
    // A student whose attempts another transaction holds is left for the next run.
    const locked = await attemptsForUpdate(trx)
      .skipLocked()
      .where('studentId', 'in', studentIds)
      .execute();
    const stillDue = await resultsToScore(trx).where('studentId', 'in', studentIds).execute();
    const byStudent = groupBy(locked, ({ studentId }) => studentId);
    // Only a student who has both attempts here has a second one.
    const attempts = stillDue.flatMap(({ studentId }) => byStudent.get(studentId)?.[1] ?? []);
    if (attempts.length > 0) await scoreStudents(trx, attempts, now, log);
    return attempts.length > 0;
  });
}
