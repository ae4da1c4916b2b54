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
  const issued = { codeHash: await hashPassword(bare(code)), expiresAt: now + CODE_LIFETIME_MS };
  await db
    .insertInto('resetCodes')
    .values({ studentId: student.id, ...issued })
    .onConflict((conflict) => conflict.column('studentId').doUpdateSet(issued))
    .execute();
  await forgetGuesses(db, 'code', student.email);
  return { code, expiresAt: issued.expiresAt };
}

/** Spends the code, sets the password and signs the student out everywhere. */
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
  await db.transaction().execute(async (trx) => {
    const { numDeletedRows } = await trx
      .deleteFrom('resetCodes')
      .where('studentId', '=', studentId)
      .where('codeHash', '=', codeHash)
      .executeTakeFirst();
    if (numDeletedRows === 0n) throw new Refusal('invalid_code');
    await trx.updateTable('students').set({ passwordHash }).where('id', '=', studentId).execute();
    await trx.deleteFrom('tokens').where('studentId', '=', studentId).execute();
    await forgetGuesses(trx, 'code', email);
    await forgetGuesses(trx, 'password', email);
  });
}
