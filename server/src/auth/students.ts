import type { Selectable } from 'kysely';

import { ENTITLEMENTS, type Entitlement, type User } from '@mcg/core';

import type { DatabaseTransaction, Tables } from '../database/tables';

export const USER_COLUMNS = [
  'students.id',
  'students.email',
  'students.name',
  'students.enrollmentId',
  'students.entitlements',
  'students.active',
] as const;

/** The value of `students.entitlements`: equal sets give equal text. */
export const joinEntitlements = (entitlements: readonly Entitlement[]): string =>
  ENTITLEMENTS.filter((entitlement) => entitlements.includes(entitlement)).join(' ');

export function toUser(row: Pick<Selectable<Tables['students']>, keyof User>): User {
  const held = row.entitlements.split(' ');
  return {
    id: row.id,
    email: row.email,
    name: row.name,
    enrollmentId: row.enrollmentId,
    entitlements: ENTITLEMENTS.filter((entitlement) => held.includes(entitlement)),
    active: row.active === 1,
  };
}

/** Makes one student's simultaneous transactions take turns, so that each sees the others' rows. */
export const lockStudent = (trx: DatabaseTransaction, studentId: string) =>
  trx.selectFrom('students').select('id').where('id', '=', studentId).forNoKeyUpdate().execute();
