import type { Updateable } from 'kysely';

import type { User } from '@mcg/core';

import { USER_COLUMNS, toUser } from '../auth/students';
import type { Database, Tables } from '../database/tables';
import { looseId } from '../import/cells';
import { quoted } from '../import/problems';

/** How a command names a student. */
export const WHO = 'an e-mail address or enrollment ID';

export async function listStudents(db: Database): Promise<User[]> {
  const rows = await db.selectFrom('students').select(USER_COLUMNS).orderBy('email').execute();
  return rows.map(toUser);
}

/** `who` is an e-mail address or an enrollment ID. */
export async function findStudent(db: Database, who: string): Promise<User> {
  const given = who.trim();
  const students = db.selectFrom('students').select(USER_COLUMNS);
  const row =
    (await students.where('email', '=', given.toLowerCase()).executeTakeFirst()) ??
    (await students.where('enrollmentId', '=', given).executeTakeFirst());
  if (!row)
    throw new Error(
      `No student has the e-mail or enrollment ID ${quoted(given)}. Nothing was changed.`
    );
  return toUser(row);
}

/** Refuses an address or ID that a student other than `self` has. */
export async function refuseTaken(
  db: Database,
  { email, enrollmentId }: Partial<Pick<User, 'email' | 'enrollmentId'>>,
  self?: User
): Promise<void> {
  const wanted = enrollmentId && looseId(enrollmentId);
  const holder = (await listStudents(db)).find(
    (other) =>
      other.id !== self?.id && (other.email === email || looseId(other.enrollmentId) === wanted)
  );
  if (holder) {
    throw new Error(
      `${holder.email}, with enrollment ID ${holder.enrollmentId}, has that e-mail or ID already. Nothing was changed.`
    );
  }
}

/** Changes all of the students or, if one is not found, none. Gives them as they now are. */
export function updateStudents(
  db: Database,
  who: string[],
  change: Updateable<Tables['students']>
): Promise<User[]> {
  return db.transaction().execute(async (trx) => {
    const updated: User[] = [];
    for (const each of who) {
      const student = await findStudent(trx, each);
      const row = await trx
        .updateTable('students')
        .set(change)
        .where('id', '=', student.id)
        .returningAll()
        .executeTakeFirstOrThrow();
      updated.push(toUser(row));
    }
    return updated;
  });
}
