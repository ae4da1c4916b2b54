import { randomUUID } from 'node:crypto';

import {
  type Choice,
  type ChoiceEdits,
  type ChoiceList,
  type EditedChoices,
  MAX_STORED_CHOICES,
  NO_CHOICES,
  applyChoiceEdits,
} from '@mcg/core';

import { lockStudent } from '../auth/students';
import type { Database } from '../database/tables';
import { Refusal } from '../http/refusal';

/** A phone whose reply was lost sends its edits again, so the latest edits' ids are remembered. */
const REMEMBERED_EDITS = 2000;

async function readStored(db: Database, studentId: string) {
  const row = await db
    .selectFrom('choiceLists')
    .selectAll()
    .where('studentId', '=', studentId)
    .executeTakeFirst();
  if (!row) return { ...NO_CHOICES, editIds: [] };
  return {
    version: row.version,
    items: JSON.parse(row.items) as Choice[],
    editIds: JSON.parse(row.editIds) as string[],
  };
}

export async function readChoices(db: Database, studentId: string): Promise<ChoiceList> {
  const { version, items } = await readStored(db, studentId);
  return { version, items };
}

export async function editChoices(
  db: Database,
  studentId: string,
  request: ChoiceEdits
): Promise<EditedChoices> {
  // With no edits a phone only asks whether the list has changed, which needs no lock.
  if (request.edits.length === 0) {
    const { version, items } = await readStored(db, studentId);
    return { version, items: version === request.version ? null : items };
  }
  return db.transaction().execute(async (trx) => {
    await lockStudent(trx, studentId);
    const stored = await readStored(trx, studentId);
    const editIds = new Set(stored.editIds);
    const edits = request.edits.filter(({ id }) => !editIds.has(id) && editIds.add(id));
    const items = applyChoiceEdits(stored.items, edits);
    if (items.length > MAX_STORED_CHOICES) throw new Refusal('too_many_choices');

    const row = {
      version: randomUUID(),
      items: JSON.stringify(items),
      editIds: JSON.stringify([...editIds].slice(-REMEMBERED_EDITS)),
    };
    await trx
      .insertInto('choiceLists')
      .values({ studentId, ...row })
      .onConflict((conflict) => conflict.column('studentId').doUpdateSet(row))
      .execute();
    const callerIsInStep =
      request.version === stored.version && edits.length === request.edits.length;
    return { version: row.version, items: callerIsInStep ? null : items };
  });
}
