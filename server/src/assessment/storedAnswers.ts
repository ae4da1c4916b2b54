import { sql } from 'kysely';

import type { Database, Tables } from '../database/tables';
import type { AttemptRow } from './locks';

type StoredAnswer = Omit<Tables['answers'], 'attemptId'>;
export type AnsweredAttempt = AttemptRow & { answers: StoredAnswer[] };

// When the timers end, every answer of a class is read within seconds, and a driver spends far
// longer on a row than on its text. So an attempt's answers travel as one value. No id or key can
// hold a tab or a line break.
const packedAnswers = sql<string | null>`(
  select string_agg("questionId" || '\t' || "optionKey" || '\t' || "savedAt", '\n')
  from answers where "attemptId" = attempts.id
)`;

function unpack(line: string): StoredAnswer {
  const [questionId = '', optionKey = '', savedAt] = line.split('\t');
  return { questionId, optionKey, savedAt: Number(savedAt) };
}

/** Those students' attempts, Part 1 first, as they were at one instant. */
export async function readWithAnswers(
  db: Database,
  studentIds: string[]
): Promise<AnsweredAttempt[]> {
  const rows = await db
    .selectFrom('attempts')
    .selectAll()
    .select(packedAnswers.as('answers'))
    .where('studentId', 'in', studentIds)
    .orderBy('partId')
    .execute();
  return rows.map((row) => ({ ...row, answers: row.answers?.split('\n').map(unpack) ?? [] }));
}
