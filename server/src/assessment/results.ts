import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';

import { type Findings, NO_FINDINGS, type Result } from '@mcg/core';

import type { Database, DatabaseTransaction, Tables } from '../database/tables';
import { type Services, toTimestamp } from '../http/services';
import { closedAt } from './closing';
import { lockAttempts } from './locks';
import { loadQuestionSet } from './questionSets';
import { scoreAssessment } from './scoring';
import { readWithAnswers } from './storedAnswers';

/** Few enough that requests never wait long behind the transaction. */
const SCORE_AT_ONCE = 20;

const SCORER_FAULT: Findings = { ...NO_FINDINGS, failureReason: 'The server could not score it.' };

/** Each student's result, or null until their Part 2 has closed. */
export async function readResults(
  { db, now }: Services,
  studentIds: string[]
): Promise<(Result | null)[]> {
  const time = now();
  const rows = await db
    .selectFrom('attempts')
    .leftJoin('results', 'results.studentId', 'attempts.studentId')
    .select(['attempts.studentId', 'endsAt', 'submittedAt', 'state', 'findings', 'readyAt'])
    .where('attempts.studentId', 'in', studentIds)
    .where('partId', '=', 'P2')
    .execute();
  const byStudent = new Map(rows.map((row) => [row.studentId, row]));
  return studentIds.map((userId) => {
    const row = byStudent.get(userId);
    if (!row || closedAt(row, time) === null) return null;
    return {
      ...(row.findings === null ? NO_FINDINGS : (JSON.parse(row.findings) as Findings)),
      userId,
      state: row.state ?? 'pending',
      readyAt: row.readyAt === null ? null : toTimestamp(row.readyAt),
    };
  });
}

const pendingResults = (db: Database) =>
  db.selectFrom('results').select('studentId').where('state', '=', 'pending');

async function scoreStudents(
  trx: DatabaseTransaction,
  studentIds: string[],
  now: number,
  log: FastifyBaseLogger
) {
  // With the attempts locked, an answer is either read here or finds the result and reopens it.
  await lockAttempts(trx, 'studentId', studentIds);
  const due = await pendingResults(trx).where('studentId', 'in', studentIds).execute();
  if (due.length === 0) return false;
  const attempts = await readWithAnswers(
    trx,
    due.map(({ studentId }) => studentId)
  );

  const scored: Tables['results'][] = [];
  for (const { studentId, questionSetId } of attempts.filter(({ partId }) => partId === 'P2')) {
    const { set } = await loadQuestionSet(trx, questionSetId);
    const own = attempts
      .flatMap((attempt) => (attempt.studentId === studentId ? attempt.answers : []))
      .map(({ questionId, optionKey }) => [questionId, optionKey] as const);
    let findings = SCORER_FAULT;
    try {
      findings = scoreAssessment(set, new Map(own));
    } catch (error) {
      log.error({ err: error, studentId }, 'scoring failed');
    }
    const ready = findings.failureReason === null;
    scored.push({
      studentId,
      state: ready ? 'ready' : 'failed',
      findings: JSON.stringify(findings),
      readyAt: ready ? now : null,
    });
  }
  if (scored.length === 0) return false;
  await trx
    .insertInto('results')
    .values(scored)
    .onConflict((conflict) =>
      conflict.column('studentId').doUpdateSet((eb) => ({
        state: eb.ref('excluded.state'),
        findings: eb.ref('excluded.findings'),
        readyAt: eb.ref('excluded.readyAt'),
      }))
    )
    .execute();
  return true;
}

/** Scores some pending results, and says whether it did. */
export async function scorePending(
  { db, now }: Services,
  log: FastifyBaseLogger
): Promise<boolean> {
  // At random, so that several servers seldom choose the same students.
  const pending = await pendingResults(db)
    .orderBy(sql`random()`)
    .limit(SCORE_AT_ONCE)
    .execute();
  if (pending.length === 0) return false;
  const studentIds = pending.map(({ studentId }) => studentId);
  return db.transaction().execute((trx) => scoreStudents(trx, studentIds, now(), log));
}
