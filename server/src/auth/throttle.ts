import { createHash } from 'node:crypto';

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
  const windowEnd = now + GUESS_WINDOW_MS;
  const { tries, expiresAt } = await db
    .insertInto('throttles')
    .values({ key: keyOf(secret, email), tries: 1, expiresAt: windowEnd })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => {
        const ifLapsed = eb.case().when('throttles.expiresAt', '<=', now);
        return {
          tries: ifLapsed
            .then(1)
            .else(eb('throttles.tries', '+', 1))
            .end(),
          expiresAt: ifLapsed
            .then(eb.ref('excluded.expiresAt'))
            .else(eb.ref('throttles.expiresAt'))
            .end(),
        };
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
