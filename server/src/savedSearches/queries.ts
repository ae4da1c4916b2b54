import { randomUUID } from 'node:crypto';

import {
  MAX_SAVED_SEARCHES,
  type NewSavedSearch,
  type SavedSearch,
  shownSearchSchema,
} from '@mcg/core';

import { lockStudent } from '../auth/students';
import type { Database, Tables } from '../database/tables';
import { Refusal } from '../http/refusal';
import { type Services, toTimestamp } from '../http/services';

type SearchRow = Tables['savedSearches'];
type OwnSearch = Pick<SearchRow, 'id' | 'studentId'>;

const toSavedSearch = (row: SearchRow): SavedSearch => ({
  ...shownSearchSchema.parse(JSON.parse(row.search)),
  id: row.id,
  userId: row.studentId,
  name: row.name,
  createdAt: toTimestamp(row.createdAt),
});

const readRows = (db: Database, studentId: string) =>
  db
    .selectFrom('savedSearches')
    .selectAll()
    .where('studentId', '=', studentId)
    .orderBy('createdAt', 'desc')
    .execute();

export const listSearches = async (db: Database, studentId: string): Promise<SavedSearch[]> =>
  (await readRows(db, studentId)).map(toSavedSearch);

export function saveSearch(
  { db, now }: Services,
  studentId: string,
  { name, once, ...search }: NewSavedSearch
): Promise<SavedSearch> {
  return db.transaction().execute(async (trx) => {
    await lockStudent(trx, studentId);
    const held = await readRows(trx, studentId);
    const text = JSON.stringify(search);
    const equal = once && held.find((row) => row.name === name && row.search === text);
    if (equal) return toSavedSearch(equal);
    if (held.length >= MAX_SAVED_SEARCHES) throw new Refusal('limit_reached');

    // Two saves in one millisecond still list newest first.
    const createdAt = Math.max(now(), ...held.map((earlier) => earlier.createdAt + 1));
    const row = { id: randomUUID(), studentId, name, search: text, createdAt };
    await trx.insertInto('savedSearches').values(row).execute();
    return toSavedSearch(row);
  });
}

export async function renameSearch(
  db: Database,
  own: OwnSearch,
  name: string
): Promise<SavedSearch> {
  const row = await db
    .updateTable('savedSearches')
    .set({ name })
    .where((eb) => eb.and(own))
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found');
  return toSavedSearch(row);
}

export async function deleteSearch(db: Database, own: OwnSearch): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('savedSearches')
    .where((eb) => eb.and(own))
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw new Refusal('not_found');
}
