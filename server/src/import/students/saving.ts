import { rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import type { Database, DatabaseTransaction } from '../../database/tables';
import { datedPath, toCsv, writePrivateFile } from '../privateFiles';
import { messageOf } from '../problems';
import { newAccounts } from './accounts';
import type { Changes } from './changes';

const STUDENTS_IN_A_STATEMENT = 500;

interface SavingOptions {
  passwordsPath: string | undefined;
  isStillRight: (trx: Database) => Promise<boolean>;
  onProgress: (message: string) => void;
}

const changedMeanwhile = () =>
  new Error(
    'Nothing was imported: another command changed these students meanwhile. Run it again.'
  );

export async function prepareSaving(
  db: Database,
  { added, updates }: Changes,
  { passwordsPath, isStillRight, onProgress }: SavingOptions
) {
  const accounts = await newAccounts(added, onProgress);
  const generated = accounts.filter((account) => account.generated);
  const path =
    passwordsPath ?? datedPath(dirname(resolve(added[0]?.source ?? '.')), 'passwords', 'csv');
  let written = false;

  return {
    isEmpty: accounts.length + updates.length === 0,
    /** For the summary, once the transaction is committed. */
    notes:
      generated.length > 0
        ? [`The new students' passwords are in ${path}. Hand them out, then delete it.`]
        : [],

    /** The last step before the commit, so that no account exists whose password is not on disk. */
    async save(trx: DatabaseTransaction) {
      if (!(await isStillRight(trx))) throw changedMeanwhile();
      // One student's old ID may be another's new one, and no two rows may hold it at once.
      for (const { id } of updates.filter(({ hasNewId }) => hasNewId)) {
        await trx.updateTable('students').set({ enrollmentId: id }).where('id', '=', id).execute();
      }
      for (const { id, set } of updates) {
        await trx.updateTable('students').set(set).where('id', '=', id).execute();
      }
      for (let start = 0; start < accounts.length; start += STUDENTS_IN_A_STATEMENT) {
        const rows = accounts.slice(start, start + STUDENTS_IN_A_STATEMENT).map(({ row }) => row);
        const insert = trx
          .insertInto('students')
          .values(rows)
          .onConflict((it) => it.doNothing());
        const inserted = await insert.returning('id').execute();
        if (inserted.length < rows.length) throw changedMeanwhile();
      }
      if (generated.length === 0) return;
      const rows = generated.map(({ row, password }) => [
        row.email,
        row.name,
        row.enrollmentId,
        password,
      ]);
      await writePrivateFile(
        path,
        toCsv([['email', 'name', 'enrollmentId', 'password'], ...rows])
      ).catch((cause: unknown) => {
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
