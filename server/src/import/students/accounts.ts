import { randomUUID } from 'node:crypto';

import type { Insertable } from 'kysely';
import pLimit from 'p-limit';

import { formatCount, formatNumber } from '@mcg/core';

import { hashPassword, randomPassword } from '../../auth/passwords';
import { joinEntitlements } from '../../auth/students';
import { inChunks } from '../../database/rows';
import type { Database, Tables } from '../../database/tables';
import type { ListedStudent } from './columns';

/** Leaves cores free for a server on the same machine. */
const HASHES_AT_ONCE = 2;
const PROGRESS_EVERY = 200;
const STUDENTS_IN_A_STATEMENT = 500;

type StudentRow = Insertable<Tables['students']>;
type NewStudent = Pick<ListedStudent, 'email' | 'name' | 'enrollmentId'> & Partial<ListedStudent>;

/** The stored form of what a row says beyond who the student is. */
export function factsOf({ name, entitlements, active }: NewStudent) {
  return {
    name,
    ...(entitlements && { entitlements: joinEntitlements(entitlements) }),
    ...(active !== undefined && { active: active ? (1 as const) : (0 as const) }),
  };
}

/** The row of a new student, and the password that signs them in. */
export async function newAccount(student: NewStudent) {
  const password = student.password ?? randomPassword();
  const row: StudentRow = {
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

export function newAccounts(students: NewStudent[], onProgress?: (message: string) => void) {
  const inTurn = pLimit(HASHES_AT_ONCE);
  const all = formatCount(students.length, 'password');
  function secure(student: NewStudent, done: number) {
    if (done > 0 && done % PROGRESS_EVERY === 0)
      onProgress?.(`Secured ${formatNumber(done)} of ${all}`);
    return newAccount(student);
  }
  return Promise.all(students.map((student, done) => inTurn(secure, student, done)));
}

/** Gives false if another command has taken one of their e-mail addresses or IDs. */
export async function insertStudents(db: Database, students: StudentRow[]): Promise<boolean> {
  for (const rows of inChunks(students, STUDENTS_IN_A_STATEMENT)) {
    const insert = db.insertInto('students').values(rows);
    const inserted = insert.onConflict((conflict) => conflict.doNothing()).returning('id');
    if ((await inserted.execute()).length < rows.length) return false;
  }
  return true;
}
