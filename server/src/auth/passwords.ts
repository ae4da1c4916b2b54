import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';

import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** No 0, 1, i, l or o, which are misread when copied from paper. */
const READABLE = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Keyboards differ in how they compose accented and Indic letters. */
const composed = (password: string) => password.normalize('NFKC');

/** Two hashes that share a core push each other out of its cache, and both take longer. */
const onFreeCore = pLimit(availableParallelism());

/** Argon2id with 19 MiB and two passes, the library's default. */
export const hashPassword = (password: string): Promise<string> =>
  onFreeCore(() => hash(composed(password)));

/** With no hash to check it does the same work, so that the time taken reveals no account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string
): Promise<boolean> {
  if (passwordHash !== undefined) return onFreeCore(() => verify(passwordHash, composed(password)));
  await hashPassword(password);
  return false;
}

/** Such as `k7mq-x2ne-w9cd`: about 59 bits, easy to read out and to type on a phone. */
export function randomPassword(): string {
  const group = () =>
    Array.from({ length: 4 }, () => READABLE[randomInt(READABLE.length)]).join('');
  return [group(), group(), group()].join('-');
}
