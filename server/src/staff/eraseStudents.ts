import type { User } from '@mcg/core';

import { forgetGuesses } from '../auth/throttle';
import { tablesUnder } from '../database/schema';
import type { Database } from '../database/tables';
import { wipeDeletedRows } from '../database/wipe';
import { messageOf } from '../import/problems';

/** Deletes the students with all that they stored, and leaves no trace of it in the files. */
export async function eraseStudents(db: Database, students: User[]): Promise<void> {
  await db.transaction().execute(async (trx) => {
    for (const { id, email } of students) {
      await trx.deleteFrom('students').where('id', '=', id).execute();
      await forgetGuesses(trx, 'password', email);
      await forgetGuesses(trx, 'code', email);
    }
  });
  try {
    await wipeDeletedRows(db, [...(await tablesUnder(db, 'students')), 'throttles']);
  } catch (cause) {
    throw new Error(
      `The students are deleted, but the database's files still hold traces of them: ${messageOf(cause)}. ` +
        'To finish, run "students delete --yes" with no student.',
      { cause }
    );
  }
}
