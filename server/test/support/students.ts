import { randomUUID } from 'node:crypto';

import { ENTITLEMENTS, type Entitlement } from '@mcg/core';

import { hashPassword, randomPassword } from '../../src/auth/passwords';
import { joinEntitlements } from '../../src/auth/students';
import type { Database } from '../../src/database/tables';

export interface StudentDetails {
  name?: string;
  entitlements?: readonly Entitlement[];
  active?: boolean;
}

// Hashing is slow by design, so the students of one test file share a random password.
const password = randomPassword();
const passwordHash = hashPassword(password);

/** By default an active student who is entitled to everything. */
export async function addStudent(db: Database, details: StudentDetails = {}) {
  const { name = 'Test Student', entitlements = ENTITLEMENTS, active = true } = details;
  const id = randomUUID();
  const serial = id.replaceAll('-', '').slice(0, 12);
  const student = { id, name, email: `student.${serial}@example.com`, enrollmentId: `T-${serial}` };
  await db
    .insertInto('students')
    .values({
      ...student,
      entitlements: joinEntitlements(entitlements),
      active: active ? 1 : 0,
      passwordHash: await passwordHash,
      createdAt: Date.now(),
    })
    .execute();
  return { ...student, password };
}
