import { ENTITLEMENTS, type User } from '@mcg/core';

import { hashPassword, randomPassword } from '../auth/passwords';
import { forgetGuesses } from '../auth/throttle';
import type { Database } from '../database/tables';

const account = (
  mailbox: string,
  serial: number,
  name: string,
  shows: string,
  differences: Partial<User> = {}
) => ({
  email: `${mailbox}@example.com`,
  name,
  enrollmentId: `SAMPLE-00${serial}`,
  entitlements: [...ENTITLEMENTS],
  ...differences,
  shows,
});

export const SAMPLE_ACCOUNTS = {
  everything: account('student', 1, 'Sample Student', 'everything'),
  collegesOnly: account('colleges', 2, 'Sample Visitor', 'only Colleges', {
    entitlements: ['colleges'],
  }),
  withResult: account('result', 3, 'Sample Finisher', 'a ready result'),
  disabled: account('disabled', 4, 'Sample Leaver', 'a disabled account', { active: false }),
};

/** Only hashes are stored, so showing sign-ins again means new passwords. Nobody is signed out. */
export async function renewSampleSignIns(db: Database) {
  const stored = await db.selectFrom('students').selectAll().where('sample', '=', 1).execute();
  const signIns: { email: string; password: string; shows: string }[] = [];
  for (const { email, shows } of Object.values(SAMPLE_ACCOUNTS)) {
    const student = stored.find((row) => row.email === email);
    if (!student) continue;
    const password = randomPassword();
    const passwordHash = await hashPassword(password);
    await db.updateTable('students').set({ passwordHash }).where('id', '=', student.id).execute();
    await forgetGuesses(db, 'password', email);
    signIns.push({ email, password, shows });
  }
  return signIns;
}
