import { sql } from 'kysely';

import type { Database, DatabaseTransaction, Tables } from '../database/tables';
import { Refusal } from '../http/refusal';
import { type AttemptRow, attemptsToLock, lockAttempts } from './locks';
import { loadPart } from './questionSets';

type AnswerRow = Tables['answers'];

export interface ArrivedPick {
  studentId: string;
  answer: AnswerRow;
  arrivedAt: number;
}

/** What never changes in an attempt, and so is safe to remember. */
type AttemptFacts = Pick<AttemptRow, 'studentId' | 'questionSetId' | 'partId'>;

const MAX_REMEMBERED = 20_000;
const remembered = new Map<string, AttemptFacts>();

function remember(attempts: AttemptRow[]) {
  if (remembered.size > MAX_REMEMBERED) remembered.clear();
  for (const attempt of attempts) remembered.set(attempt.id, attempt);
}

/** The refusal of a pick that is not the student's own, or not an option of that part. */
async function findMisfit(db: Database, pick: ArrivedPick, attempt: AttemptFacts | undefined) {
  if (attempt?.studentId !== pick.studentId) return new Refusal('not_found');
  const { questionId, optionKey } = pick.answer;
  const { questions } = await loadPart(db, attempt.questionSetId, attempt.partId);
  const question = questions.find(({ id }) => id === questionId);
  if (!question) return new Refusal('not_found', { message: 'This part has no such question' });
  if (question.options.some(({ key }) => key === optionKey)) return null;
  return new Refusal('invalid_request', { message: 'optionKey: The question has no such option' });
}

/** A phone clamps its last picks to `endsAt`, so that instant still counts. */
function pickedInTime({ answer, arrivedAt }: ArrivedPick, { endsAt, submittedAt }: AttemptRow) {
  const pickedAt = Math.min(answer.savedAt, arrivedAt);
  const handedIn = submittedAt !== null && submittedAt < endsAt;
  return handedIn ? pickedAt < submittedAt : pickedAt <= endsAt;
}

async function judge(trx: DatabaseTransaction, pick: ArrivedPick, attempt: AttemptRow | undefined) {
  const misfit = await findMisfit(trx, pick, attempt);
  if (misfit || (attempt && pickedInTime(pick, attempt))) return misfit;
  // A repeat of an answer that did count, from a phone whose clock runs ahead, is not too late.
  const same = trx
    .selectFrom('answers')
    .select('savedAt')
    .where((eb) => eb.and(pick.answer));
  return (await same.executeTakeFirst()) ? null : new Refusal('answer_too_late');
}

/**
 * The latest `savedAt` wins, and of equals the later arrival. Only attempts that meet `onlyIf` are
 * written. Returns the attempt of each row that changed.
 */
async function writeLatest(db: Database, picks: ArrivedPick[], onlyIf = sql`true`) {
  const oldestFirst = picks.map(({ answer }) => answer).sort((a, b) => a.savedAt - b.savedAt);
  const latest = new Map(oldestFirst.map((row) => [`${row.attemptId} ${row.questionId}`, row]));
  const values = [...latest.values()].map(
    (row) => sql`(${row.attemptId}, ${row.questionId}, ${row.optionKey}, ${row.savedAt})`
  );
  const { rows } = await sql<{ attemptId: string }>`
    insert into answers ("attemptId", "questionId", "optionKey", "savedAt")
    select column1, column2, column3, cast(column4 as bigint)
    from (values ${sql.join(values)}) as picks where ${onlyIf}
    on conflict ("attemptId", "questionId") do update
    set "optionKey" = excluded."optionKey", "savedAt" = excluded."savedAt"
    where excluded."savedAt" > answers."savedAt"
      or (excluded."savedAt" = answers."savedAt" and excluded."optionKey" <> answers."optionKey")
    returning "attemptId"
  `.execute(db);
  return rows.map(({ attemptId }) => attemptId);
}

const attemptIdsOf = (picks: ArrivedPick[]) => picks.map(({ answer }) => answer.attemptId);

/**
 * The usual case takes one statement: valid, new picks for attempts that are still open. Says
 * whether all were stored. If not, what it did store is harmless to store again.
 */
async function saveIfUsual(db: Database, picks: ArrivedPick[]) {
  for (const pick of picks) {
    const known = remembered.get(pick.answer.attemptId);
    if (!known || (await findMisfit(db, pick, known))) return false;
  }
  const stillOpen = attemptsToLock(db, 'id', attemptIdsOf(picks))
    .select('id')
    .where('submittedAt', 'is', null)
    .where('endsAt', '>', Math.max(...picks.map(({ arrivedAt }) => arrivedAt)));
  const changed = await writeLatest(db, picks, sql`column1 in ${stillOpen}`);
  return changed.length === picks.length;
}

/** An answer that changes a closed attempt sends the result back to be scored again. */
export async function judgeAndSave(
  trx: DatabaseTransaction,
  picks: ArrivedPick[]
): Promise<(Refusal | null)[]> {
  const locked = await lockAttempts(trx, 'id', attemptIdsOf(picks));
  remember(locked);
  const attempts = new Map(locked.map((attempt) => [attempt.id, attempt]));
  const refusals: (Refusal | null)[] = [];
  for (const pick of picks) {
    refusals.push(await judge(trx, pick, attempts.get(pick.answer.attemptId)));
  }

  const counted = picks.filter((_pick, index) => !refusals[index]);
  if (counted.length === 0) return refusals;
  const changed = new Set(await writeLatest(trx, counted));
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
}

/** Stores many students' picks in one commit, and gives each its refusal or null. */
export async function saveAnswers(db: Database, picks: ArrivedPick[]): Promise<(Refusal | null)[]> {
  if (await saveIfUsual(db, picks)) return picks.map(() => null);
  return db.transaction().execute((trx) => judgeAndSave(trx, picks));
}
