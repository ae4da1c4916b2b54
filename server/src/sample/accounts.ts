import { ENTITLEMENTS } from '@mcg/core';

import { hashPassword, randomPassword } from '../auth/passwords';
import { forgetGuesses } from '../auth/throttle';
import type { Database } from '../database/tables';
import type { Values } from '../import/kinds';

const account = (
  mailbox: string,
  serial: number,
  name: string,
  shows: string,
  differences: Partial<Values<'students'>> = {}
) => ({
  email: `${mailbox}@example.com`,
  name,
  enrollmentId: `SAMPLE-00${serial}`,
  entitlements: [...ENTITLEMENTS],
  active: true,
  password: undefined,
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

export interface SampleSignIn {
  id: string;
  email: string;
  password: string;
  shows: string;
}

/** Only hashes are stored, so showing sign-ins again means new passwords. Nobody is signed out. */
export async function renewSampleSignIns(db: Database): Promise<SampleSignIn[]> {
  const signIns: SampleSignIn[] = [];
  for (const { email, shows } of Object.values(SAMPLE_ACCOUNTS)) {
    const stored = await db
      .selectFrom('students')
      .select('id')
      .where('email', '=', email)
      .where('sample', '=', 1)
      .executeTakeFirst();
    if (!stored) continue;
    const password = randomPassword();
    const passwordHash = await hashPassword(password);
    await db.updateTable('students').set({ passwordHash }).where('id', '=', stored.id).execute();
    await forgetGuesses(db, 'password', email);
    signIns.push({ id: stored.id, email, password, shows });
  }
  return signIns;
}
