import type { PasswordReset, User } from '@mcg/core';

import type { Database } from '../database/tables';
import { Refusal } from '../http/refusal';
import { hashPassword, randomPassword, verifyPassword } from './passwords';
import { countGuess, forgetGuesses } from './throttle';

const CODE_LIFETIME_MS = 48 * 3_600_000;

/** A code is read out over the phone, so its case, spaces and hyphens do not matter. */
const bare = (code: string) => code.toLowerCase().replace(/[\s\p{Pd}]/gu, '');

/** Replaces any earlier code of the student. Only its hash is kept. */
export async function issueResetCode(
  db: Database,
  student: Pick<User, 'id' | 'email'>,
  now = Date.now()
): Promise<{ code: string; expiresAt: number }> {
  const code = randomPassword().toUpperCase();
  const codeHash = await hashPassword(bare(code));
  const issued = { codeHash, expiresAt: now + CODE_LIFETIME_MS, usedAt: null };
  await db
    .insertInto('resetCodes')
    .values({ studentId: student.id, ...issued })
    .onConflict((conflict) => conflict.column('studentId').doUpdateSet(issued))
    .execute();
  await forgetGuesses(db, 'code', student.email);
  return { code, expiresAt: issued.expiresAt };
}

async function hasPassword(db: Database, studentId: string, password: string) {
  const student = db.selectFrom('students').select('passwordHash').where('id', '=', studentId);
  return verifyPassword((await student.executeTakeFirst())?.passwordHash, password);
}

/**
 * Spends the code, sets the password and signs the student out everywhere. Repeating it with the
 * same password succeeds and changes nothing, since the first reply may have been lost.
 */
export async function resetPassword(
  db: Database,
  { email, code, password }: PasswordReset,
  now: number
): Promise<void> {
  await countGuess(db, 'code', email, now);
  const issued = await db
    .selectFrom('resetCodes')
    .innerJoin('students', 'students.id', 'resetCodes.studentId')
    .select(['studentId', 'codeHash', 'active'])
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  const matches = await verifyPassword(issued?.codeHash, bare(code));
  if (!issued || !matches) throw new Refusal('invalid_code');
  if (!issued.active) throw new Refusal('account_disabled');

  const { studentId, codeHash } = issued;
  const passwordHash = await hashPassword(password);
  const isFirstUse = await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('resetCodes')
      .set({ usedAt: now })
      .where('studentId', '=', studentId)
      .where('codeHash', '=', codeHash)
      .where('usedAt', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return false;
    await trx.updateTable('students').set({ passwordHash }).where('id', '=', studentId).execute();
    await trx.deleteFrom('tokens').where('studentId', '=', studentId).execute();
    return true;
  });
  if (!isFirstUse && !(await hasPassword(db, studentId, password))) {
    throw new Refusal('invalid_code', {
      message:
        'This code has been used. Sign in with the password that it set, or ask the institute for a new code.',
    });
  }
  await forgetGuesses(db, 'code', email);
  await forgetGuesses(db, 'password', email);
}
