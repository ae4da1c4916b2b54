import { rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { Database, DatabaseTransaction } from '../../database/tables';
import { datedPath, toCsv, writePrivateFile } from '../privateFiles';
import { Problems, messageOf } from '../problems';
import { insertStudents, newAccounts } from './accounts';
import { type Changes, type ClassListOptions, findChanges } from './changes';

const CHANGED_MEANWHILE =
  'Nothing was imported: another command changed these students meanwhile. Run it again.';

/** Hashes the new passwords, which is slow and so comes before the transaction. */
export async function prepareSaving(db: Database, changes: Changes, options: ClassListOptions) {
  const { rows, added, updates } = changes;
  const accounts = await newAccounts(added, options.onProgress);
  const generated = accounts.filter((account) => account.generated);
  const path =
    options.passwords ?? datedPath(dirname(resolve(added[0]?.source ?? '.')), 'passwords', 'csv');
  let written = false;

  return {
    /** For the summary, once the transaction is committed. */
    notes:
      generated.length > 0
        ? [`The new students' passwords are in ${path}. Hand them out, then delete it.`]
        : [],

    /** The last step before the commit, so that no account exists whose password is not on disk. */
    async save(trx: DatabaseTransaction) {
      // Another command may have changed these students while their passwords were being hashed.
      const conflicts = new Problems();
      const now = await findChanges(trx, rows, options, conflicts);
      if (!conflicts.isEmpty || !isDeepStrictEqual(now, changes))
        throw new Error(CHANGED_MEANWHILE);

      // One student's old ID may be another's new one, and no two rows may hold it at once.
      for (const { id } of updates.filter(({ hasNewId }) => hasNewId)) {
        await trx.updateTable('students').set({ enrollmentId: id }).where('id', '=', id).execute();
      }
      for (const { id, set } of updates) {
        await trx.updateTable('students').set(set).where('id', '=', id).execute();
      }
      const students = accounts.map(({ row }) => row);
      if (!(await insertStudents(trx, students))) throw new Error(CHANGED_MEANWHILE);
      if (generated.length === 0) return;

      const sheet = toCsv([
        ['email', 'name', 'enrollmentId', 'password'],
        ...generated.map(({ row, password }) => [row.email, row.name, row.enrollmentId, password]),
      ]);
      await writePrivateFile(path, sheet).catch((cause: unknown) => {
        throw new Error(
          `Nothing was imported: ${messageOf(cause)} --passwords says where the passwords go.`,
          { cause }
        );
      });
      written = true;
    },

    /** Takes the transaction's error, and throws it again unless the commit went through. */
    recover: async (error: unknown) => {
      const [account] = generated;
      if (!account || !written) throw error;
      // A commit whose reply is lost may have gone through.
      const stored = db.selectFrom('students').select('id').where('id', '=', account.row.id);
      const saved = await stored.executeTakeFirst().catch((cause: unknown) => {
        throw new Error(
          `The database stopped answering. The passwords in ${path} are valid only if "students list" shows those students.`,
          { cause }
        );
      });
      if (saved) return;
      await rm(path);
      throw error;
    },
  };
}
