import { createHash } from 'node:crypto';

import type { AssessmentPart, PartId } from '@mcg/core';

import type { Database } from '../database/tables';
import {
  type QuestionSet,
  builtInQuestionSet,
  publicParts,
  questionSetSchema,
  withBuiltInText,
} from './content';

/** The ids of the sets that earlier releases came with. Add the last one whenever the set changes. */
const EARLIER_BUILT_IN_IDS = ['b58d7c4dcd2e06e31c56'];

/**
 * Makes `set` the one that students start with from now on, and returns its id. Equal content has
 * the same id. Attempts that have begun keep their own set.
 */
export async function storeQuestionSet(db: Database, set: QuestionSet): Promise<string> {
  const content = JSON.stringify(set);
  const id = createHash('sha256').update(content).digest('hex').slice(0, 20);
  const newest = await findNewest(db);
  const position = (newest?.position ?? 0) + 1;
  await db
    .insertInto('questionSets')
    .values({ id, position, content })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ position }))
    .execute();
  return id;
}

const findNewest = (db: Database) =>
  db
    .selectFrom('questionSets')
    .select(['id', 'position'])
    .orderBy('position', 'desc')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();

/** Until faculty load a set of their own, this is the present release's built-in set. */
export async function newestQuestionSetId(db: Database): Promise<string> {
  const newest = await findNewest(db);
  if (newest && !EARLIER_BUILT_IN_IDS.includes(newest.id)) return newest.id;
  return storeQuestionSet(db, builtInQuestionSet);
}

/** An id is a hash of the content, so what is kept here is right for any database, for ever. */
const loaded = new Map<string, { set: QuestionSet; parts: AssessmentPart[] }>();

export async function loadQuestionSet(db: Database, id: string) {
  const known = loaded.get(id);
  if (known) return known;
  const stored = db.selectFrom('questionSets').select('content').where('id', '=', id);
  const { content } = await stored.executeTakeFirstOrThrow();
  const set = withBuiltInText(questionSetSchema.parse(JSON.parse(content)));
  const fresh = { set, parts: publicParts(set) };
  loaded.set(id, fresh);
  return fresh;
}

export async function loadPart(db: Database, setId: string, id: PartId): Promise<AssessmentPart> {
  const part = (await loadQuestionSet(db, setId)).parts.find((one) => one.id === id);
  if (!part) throw new Error(`Question set ${setId} has no part ${id}`);
  return part;
}

/** The set that the student started Part 1 with or, before that, the newest. */
export async function questionSetIdFor(db: Database, studentId: string): Promise<string> {
  const begun = await db
    .selectFrom('attempts')
    .select('questionSetId')
    .where('studentId', '=', studentId)
    .executeTakeFirst();
  return begun?.questionSetId ?? newestQuestionSetId(db);
}
