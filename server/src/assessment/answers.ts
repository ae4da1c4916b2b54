import { sql } from 'kysely';

import type { DatabaseTransaction, Tables } from '../database/tables';
import { Refusal } from '../http/refusal';
import { type AttemptRow, lockAttempts } from './locks';
import { loadPart } from './questionSets';
import { markResultsPending } from './results';

type AnswerRow = Tables['answers'];

interface ArrivedPick {
  studentId: string;
  answer: AnswerRow;
  arrivedAt: number;
}

/** A phone dates no pick later than `endsAt`, so a pick at that very instant still counts. */
function pickedInTime({ answer, arrivedAt }: ArrivedPick, { endsAt, submittedAt }: AttemptRow) {
  const pickedAt = Math.min(answer.savedAt, arrivedAt);
  const submittedEarly = submittedAt !== null && submittedAt < endsAt;
  return submittedEarly ? pickedAt < submittedAt : pickedAt <= endsAt;
}

async function refusalFor(trx: DatabaseTransaction, pick: ArrivedPick, attempt?: AttemptRow) {
  if (attempt?.studentId !== pick.studentId) return new Refusal('not_found');
  const { questionId, optionKey } = pick.answer;
  const { questions } = await loadPart(trx, attempt.questionSetId, attempt.partId);
  const question = questions.find(({ id }) => id === questionId);
  if (!question) return new Refusal('not_found', { message: 'This part has no such question' });
  if (!question.options.some(({ key }) => key === optionKey)) {
    return new Refusal('invalid_request', {
      message: 'optionKey: The question has no such option',
    });
  }
  if (pickedInTime(pick, attempt)) return null;
  // A repeat of an answer that did count, from a phone whose clock runs ahead, is not too late.
  const same = trx
    .selectFrom('answers')
    .select('savedAt')
    .where((eb) => eb.and(pick.answer));
  return (await same.executeTakeFirst()) ? null : new Refusal('answer_too_late');
}

/** The latest `savedAt` wins, and of equals the later arrival. Returns the attempts that changed. */
async function writeLatest(trx: DatabaseTransaction, answers: AnswerRow[]): Promise<Set<string>> {
  if (answers.length === 0) return new Set();
  const oldestFirst = answers.toSorted((a, b) => a.savedAt - b.savedAt);
  const latest = new Map(oldestFirst.map((row) => [`${row.attemptId} ${row.questionId}`, row]));
  const isNewPick = sql<boolean>`excluded."savedAt" > answers."savedAt"
    or (excluded."savedAt" = answers."savedAt" and excluded."optionKey" <> answers."optionKey")`;
  const changed = await trx
    .insertInto('answers')
    .values([...latest.values()])
    .onConflict((conflict) =>
      conflict
        .columns(['attemptId', 'questionId'])
        .doUpdateSet({ optionKey: sql`excluded."optionKey"`, savedAt: sql`excluded."savedAt"` })
        .where(isNewPick)
    )
    .returning('attemptId')
    .execute();
  return new Set(changed.map(({ attemptId }) => attemptId));
}

/**
 * Stores many students' picks, and gives each its refusal or null. An answer that changes a closed
 * attempt has the result scored again.
 */
export async function saveAnswers(
  trx: DatabaseTransaction,
  picks: ArrivedPick[]
): Promise<(Refusal | null)[]> {
  const attemptIds = picks.map(({ answer }) => answer.attemptId);
  const attempts = await lockAttempts(trx, 'id', attemptIds);
  const refusals: (Refusal | null)[] = [];
  const counted: AnswerRow[] = [];
  for (const pick of picks) {
    const attempt = attempts.find(({ id }) => id === pick.answer.attemptId);
    const refusal = await refusalFor(trx, pick, attempt);
    refusals.push(refusal);
    if (!refusal) counted.push(pick.answer);
  }

  const changed = await writeLatest(trx, counted);
  const scoreAgain = attempts
    .filter(({ id, submittedAt }) => submittedAt !== null && changed.has(id))
    .map(({ studentId }) => studentId);
  if (scoreAgain.length > 0) await markResultsPending(trx, scoreAgain);
  return refusals;
}
