import { randomUUID } from 'node:crypto';

import type { Insertable } from 'kysely';

import { formatCount, formatNumber } from '@mcg/core';

import { hashPassword, randomPassword } from '../../auth/passwords';
import { joinEntitlements } from '../../auth/students';
import type { Tables } from '../../database/tables';
import type { ListedStudent } from './columns';

/** Leaves cores free for a server on the same machine. */
const HASHES_AT_ONCE = 2;
const PROGRESS_EVERY = 200;

/** The stored form of what a row says beyond who the student is. */
export function factsOf({ name, entitlements, active }: ListedStudent) {
  return {
    name,
    ...(entitlements && { entitlements: joinEntitlements(entitlements) }),
    ...(active !== undefined && { active: active ? (1 as const) : (0 as const) }),
  };
}

/** The row of a new student, and the password that signs them in. */
export async function newAccount(student: ListedStudent) {
  const password = student.password ?? randomPassword();
  const row: Insertable<Tables['students']> = {
    id: randomUUID(),
    email: student.email,
    enrollmentId: student.enrollmentId,
    entitlements: '',
    active: 1,
    ...factsOf(student),
    passwordHash: await hashPassword(password),
    createdAt: Date.now(),
  };
  return { row, password, generated: student.password === undefined };
}

export async function newAccounts(
  students: ListedStudent[],
  onProgress: (message: string) => void
) {
  const accounts: Awaited<ReturnType<typeof newAccount>>[] = [];
  for (let done = 0; done < students.length; done += HASHES_AT_ONCE) {
    if (done > 0 && done % PROGRESS_EVERY === 0) {
      onProgress(`Secured ${formatNumber(done)} of ${formatCount(students.length, 'password')}`);
    }
    accounts.push(
      ...(await Promise.all(students.slice(done, done + HASHES_AT_ONCE).map(newAccount)))
    );
  }
  return accounts;
}
