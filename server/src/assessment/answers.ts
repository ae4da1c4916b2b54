import type { Database, DatabaseTransaction, Tables } from '../database/tables';
import { Refusal } from '../http/refusal';
import { type AttemptRow, lockAttempts } from './locks';
import { loadPart } from './questionSets';

type AnswerRow = Tables['answers'];

export interface ArrivedPick {
  studentId: string;
  answer: AnswerRow;
  arrivedAt: number;
}

/** A phone clamps its last picks to `endsAt`, so that instant still counts. */
function pickedInTime({ answer, arrivedAt }: ArrivedPick, { endsAt, submittedAt }: AttemptRow) {
  const pickedAt = Math.min(answer.savedAt, arrivedAt);
  const handedIn = submittedAt !== null && submittedAt < endsAt;
  return handedIn ? pickedAt < submittedAt : pickedAt <= endsAt;
}

/** A repeat of an answer that did count, from a phone whose clock runs ahead, is not too late. */
async function isStored(trx: DatabaseTransaction, answer: AnswerRow) {
  const same = trx
    .selectFrom('answers')
    .select('savedAt')
    .where((eb) => eb.and(answer));
  return (await same.executeTakeFirst()) !== undefined;
}

async function judge(trx: DatabaseTransaction, pick: ArrivedPick, attempt: AttemptRow | undefined) {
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
  const counts = pickedInTime(pick, attempt) || (await isStored(trx, pick.answer));
  return counts ? null : new Refusal('answer_too_late');
}

/** The latest `savedAt` wins, and of equals the later arrival. Returns the rows that changed. */
function writeLatest(trx: DatabaseTransaction, answers: AnswerRow[]) {
  const oldestFirst = answers.toSorted((a, b) => a.savedAt - b.savedAt);
  const latest = new Map(oldestFirst.map((row) => [`${row.attemptId} ${row.questionId}`, row]));
  return trx
    .insertInto('answers')
    .values([...latest.values()])
    .onConflict((conflict) =>
      conflict
        .columns(['attemptId', 'questionId'])
        .doUpdateSet((eb) => ({
          optionKey: eb.ref('excluded.optionKey'),
          savedAt: eb.ref('excluded.savedAt'),
        }))
        .whereRef('excluded.savedAt', '>=', 'answers.savedAt')
        .where((eb) =>
          eb.or([
            eb('excluded.savedAt', '>', eb.ref('answers.savedAt')),
            eb('excluded.optionKey', '<>', eb.ref('answers.optionKey')),
          ])
        )
    )
    .returning('attemptId')
    .execute();
}

/**
 * Judges and stores many students' picks in one commit, and gives each its refusal or null.
 * An answer that changes a closed attempt sends the result back to be scored again.
 */
export function saveAnswers(db: Database, picks: ArrivedPick[]): Promise<(Refusal | null)[]> {
  return db.transaction().execute(async (trx) => {
    const locked = await lockAttempts(
      trx,
      'id',
      picks.map(({ answer }) => answer.attemptId)
    );
    const attempts = new Map(locked.map((attempt) => [attempt.id, attempt]));
    const refusals: (Refusal | null)[] = [];
    for (const pick of picks) {
      refusals.push(await judge(trx, pick, attempts.get(pick.answer.attemptId)));
    }

    const counted = picks.filter((_pick, index) => !refusals[index]).map(({ answer }) => answer);
    if (counted.length === 0) return refusals;
    const changed = new Set((await writeLatest(trx, counted)).map(({ attemptId }) => attemptId));
    const late = locked.filter(({ id, submittedAt }) => submittedAt !== null && changed.has(id));
    if (late.length > 0) {
      await trx
        .updateTable('results')
        .set({ state: 'pending', findings: null, readyAt: null })
        .where(
          'studentId',
          'in',
          late.map(({ studentId }) => studentId)
        )
        .execute();
    }
    return refusals;
  });
}
