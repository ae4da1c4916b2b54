import { createHash } from 'node:crypto';

import { sql } from 'kysely';

import { formatCount } from '@mcg/core';

import type { Database } from '../database/tables';
import { Refusal } from '../http/refusal';

export const MAX_GUESSES = 10;
export const GUESS_WINDOW_MS = 15 * 60_000;

type Secret = 'password' | 'code';

const TOO_MANY_GUESSES: Record<Secret, (wait: string) => string> = {
  password: (wait) =>
    `Too many wrong passwords for this e-mail. Try again in ${wait}, or get in at once with a code from the institute, under “Forgot password”.`,
  code: (wait) =>
    `Too many wrong codes for this e-mail, so even the right one will not work for ${wait}. A new code from the institute works at once.`,
};

/** Hashed, since people sometimes type a password into the e-mail field. */
const keyOf = (secret: Secret, email: string) =>
  createHash('sha256').update(`${secret}:${email}`).digest('base64url');

/**
 * Counts a guess before it is checked, so that simultaneous guesses cannot pass the limit. It is
 * keyed by the e-mail address alone, whether or not an account has it.
 */
export async function countGuess(
  db: Database,
  secret: Secret,
  email: string,
  now: number
): Promise<void> {
  const lapsed = sql`throttles."expiresAt" <= ${now}`;
  const { tries, expiresAt } = await db
    .insertInto('throttles')
    .values({ key: keyOf(secret, email), tries: 1, expiresAt: now + GUESS_WINDOW_MS })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        tries: sql`case when ${lapsed} then 1 else throttles.tries + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded."expiresAt" else throttles."expiresAt" end`,
      })
    )
    .returning(['tries', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (tries <= MAX_GUESSES) return;
  const retryAfterMs = expiresAt - now;
  const wait = formatCount(Math.ceil(retryAfterMs / 60_000), 'minute');
  throw new Refusal('throttled', { message: TOO_MANY_GUESSES[secret](wait), retryAfterMs });
}

export async function forgetGuesses(db: Database, secret: Secret, email: string): Promise<void> {
  await db.deleteFrom('throttles').where('key', '=', keyOf(secret, email)).execute();
}
