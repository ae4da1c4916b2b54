import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';

import { type Findings, NO_FINDINGS, type Result } from '@mcg/core';

import { groupBy } from '../database/rows';
import type { Database, DatabaseTransaction, Tables } from '../database/tables';
import { type Services, toTimestamp } from '../http/services';
import { closedAt } from './closing';
import { type AttemptRow, lockAttempts } from './locks';
import { loadQuestionSet } from './questionSets';
import { scoreAssessment } from './scoring';

/** Few enough that answers never wait long behind the transaction. */
const SCORE_AT_ONCE = 25;

const SCORER_FAULT: Findings = { ...NO_FINDINGS, failureReason: 'The server could not score it.' };

/** Null until Part 2 has closed. */
export async function readResult({ db, now }: Services, studentId: string): Promise<Result | null> {
  const row = await db
    .selectFrom('attempts')
    .leftJoin('results', 'results.studentId', 'attempts.studentId')
    .select(['endsAt', 'submittedAt', 'state', 'findings', 'readyAt'])
    .where('attempts.studentId', '=', studentId)
    .where('partId', '=', 'P2')
    .executeTakeFirst();
  if (!row || closedAt(row, now()) === null) return null;
  return {
    ...(row.findings === null ? NO_FINDINGS : (JSON.parse(row.findings) as Findings)),
    userId: studentId,
    state: row.state ?? 'pending',
    readyAt: row.readyAt === null ? null : toTimestamp(row.readyAt),
  };
}

const pendingResults = (db: Database) =>
  db.selectFrom('results').select('studentId').where('state', '=', 'pending');

async function readPicks(trx: DatabaseTransaction, attempts: AttemptRow[]) {
  const answers = await trx
    .selectFrom('answers')
    .select(['attemptId', 'questionId', 'optionKey'])
    .where(
      'attemptId',
      'in',
      attempts.map(({ id }) => id)
    )
    .execute();
  const owners = new Map(attempts.map(({ id, studentId }) => [id, studentId]));
  return groupBy(answers, ({ attemptId }) => owners.get(attemptId));
}

async function scoreStudents(
  trx: DatabaseTransaction,
  studentIds: string[],
  now: number,
  log: FastifyBaseLogger
) {
  // With the attempts locked, an answer is either read here or finds the result and reopens it.
  const locked = await lockAttempts(trx, 'studentId', studentIds);
  const stillPending = await pendingResults(trx).where('studentId', 'in', studentIds).execute();
  const due = new Set(stillPending.map(({ studentId }) => studentId));
  const attempts = locked.filter(({ studentId }) => due.has(studentId));
  if (attempts.length === 0) return false;
  const picks = await readPicks(trx, attempts);

  const scored: Tables['results'][] = [];
  for (const { studentId, questionSetId } of attempts.filter(({ partId }) => partId === 'P2')) {
    const { set } = await loadQuestionSet(trx, questionSetId);
    const own = (picks.get(studentId) ?? []).map((row) => [row.questionId, row.optionKey] as const);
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
