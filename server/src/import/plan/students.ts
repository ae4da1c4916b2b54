import { randomUUID } from 'node:crypto';

import type { Insertable } from 'kysely';

import { formatCount, formatNumber } from '@mcg/core';

import { hashPassword, randomPassword } from '../../auth/passwords';
import { USER_COLUMNS, joinEntitlements } from '../../auth/students';
import type { Database, Tables } from '../../database/tables';
import { looseId } from '../cells';
import type { Values } from '../kinds';
import { type Problems, quoted } from '../problems';
import type { Row } from '../read/rows';
import { distinctRows } from './difference';
import { type Outcome, describeChange } from './outcome';

type Given = Values<'students'>;

/** Leaves cores free for a server on the same machine. */
const HASHES_AT_ONCE = 2;
const PROGRESS_EVERY = 200;

/** The stored form of what a row says beyond who the student is. */
function factsOf({ name, entitlements, active }: Given) {
  return {
    name,
    ...(entitlements && { entitlements: joinEntitlements(entitlements) }),
    ...(active !== undefined && { active: active ? (1 as const) : (0 as const) }),
  };
}

/** Works out who is new and who changes, and writes nothing. Sample accounts count as not there. */
export async function planStudents(db: Database, files: Row<'students'>[][], problems: Problems) {
  const facts = ['name', 'enrollmentId', 'entitlements', 'active', 'password'] as const;
  const given = distinctRows(files, ({ email }) => email, facts, problems);
  const real = db.selectFrom('students').select(USER_COLUMNS).where('sample', '=', 0);
  const stored = given.size > 0 ? await real.execute() : [];
  const byEmail = new Map(stored.map((student) => [student.email, student]));
  const holders = new Map<string, { email: string; enrollmentId: string }>(
    stored.map((student) => [looseId(student.enrollmentId), student])
  );

  const added: Given[] = [];
  const updates: { id: string; set: ReturnType<typeof factsOf> }[] = [];
  const outcome: Outcome = { added: 0, unchanged: 0, changed: [], removed: [], kept: [] };
  let passwordsIgnored = 0;
  for (const row of given.values()) {
    const before = byEmail.get(row.email);
    const holder = before ?? holders.get(looseId(row.enrollmentId));
    if (holder && (holder.email !== row.email || holder.enrollmentId !== row.enrollmentId)) {
      const cause =
        `${quoted(row.enrollmentId)} for ${row.email} conflicts with ${quoted(holder.enrollmentId)} for ${holder.email}. ` +
        'Mend the file, or change the student with "medical-college-guide students edit"';
      problems.inCell(row, 'enrollmentId', cause);
    } else if (before) {
      const set = factsOf(row);
      const change = describeChange({ before, after: { ...before, ...set } }, [
        'name',
        'entitlements',
        'active',
      ]);
      if (row.password) passwordsIgnored += 1;
      if (change) {
        updates.push({ id: before.id, set });
        outcome.changed.push(() => `${row.email}: ${change}`);
      } else outcome.unchanged += 1;
    } else {
      holders.set(looseId(row.enrollmentId), row);
      added.push(row);
    }
  }
  outcome.added = added.length;

  const locked = added.filter(({ entitlements }) => !entitlements?.length).length;
  const notes = [
    locked > 0 &&
      `Every feature is locked for ${formatCount(locked, 'new student')} with no entitlements. Import them again with that column filled.`,
    passwordsIgnored > 0 &&
      `The password in the file was not used for ${formatCount(passwordsIgnored, 'student')} who had one already.`,
  ].filter((note) => note !== false);
  return { added, updates, outcome, notes };
}

/** The row of a new student, and the password that signs them in. */
export async function newAccount(student: Given) {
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

export async function newAccounts(students: Given[], onProgress: (message: string) => void) {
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
