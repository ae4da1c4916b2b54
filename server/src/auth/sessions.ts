import { createHash, randomBytes } from 'node:crypto';

import type { Credentials, Session, User } from '@mcg/core';

import type { Database } from '../database/tables';
import { Refusal } from '../http/refusal';
import { type Services, toTimestamp } from '../http/services';
import { verifyPassword } from './passwords';
import { USER_COLUMNS, toUser } from './students';
import { countGuess, forgetGuesses } from './throttle';

export const TOKEN_LIFETIME_MS = 30 * 24 * 3_600_000;

export interface Caller {
  token: string;
  user: User;
}

const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

const toSession = (caller: Caller, now: number): Session => ({
  ...caller,
  expiresAt: toTimestamp(now + TOKEN_LIFETIME_MS),
  serverTime: toTimestamp(now),
});

export async function issueToken(db: Database, studentId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('tokens')
    .values({ hash: hashToken(token), studentId, expiresAt: now + TOKEN_LIFETIME_MS })
    .execute();
  return token;
}

export async function signIn(
  { db, now }: Services,
  { email, password }: Credentials
): Promise<Session> {
  await countGuess(db, 'password', email, now());
  const byEmail = (from: Database) => from.selectFrom('students').where('email', '=', email);
  const known = await byEmail(db).select('passwordHash').executeTakeFirst();
  const matches = await verifyPassword(known?.passwordHash, password);
  if (!known || !matches) throw new Refusal('wrong_credentials');

  const caller = await db.transaction().execute(async (trx) => {
    // A password that was reset during the check must not leave a token behind.
    const student = await byEmail(trx)
      .where('passwordHash', '=', known.passwordHash)
      .select(USER_COLUMNS)
      .forShare()
      .executeTakeFirst();
    if (!student) throw new Refusal('wrong_credentials');
    await forgetGuesses(trx, 'password', email);
    if (!student.active) return null;
    return { token: await issueToken(trx, student.id, now()), user: toUser(student) };
  });
  if (!caller) throw new Refusal('account_disabled');
  return toSession(caller, now());
}

/** The owner of each token, or null for one that is unknown or has expired. */
export async function findOwners(
  { db, now }: Services,
  tokens: string[]
): Promise<(User | null)[]> {
  const hashes = tokens.map(hashToken);
  const rows = await db
    .selectFrom('tokens')
    .innerJoin('students', 'students.id', 'tokens.studentId')
    .select(['hash', ...USER_COLUMNS])
    .where('hash', 'in', hashes)
    .where('expiresAt', '>', now())
    .execute();
  const owners = new Map(rows.map((row) => [row.hash, toUser(row)]));
  return hashes.map((hash) => owners.get(hash) ?? null);
}

/** A token stays the same when it is renewed, so a lost reply signs nobody out. */
export async function renewSession({ db, now }: Services, caller: Caller): Promise<Session> {
  await db
    .updateTable('tokens')
    .set({ expiresAt: now() + TOKEN_LIFETIME_MS })
    .where('hash', '=', hashToken(caller.token))
    .execute();
  return toSession(caller, now());
}

export async function signOut(db: Database, { token }: Caller): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', hashToken(token)).execute();
}

export async function deleteExpired({ db, now }: Services): Promise<void> {
  for (const table of ['tokens', 'resetCodes', 'throttles'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  }
}
