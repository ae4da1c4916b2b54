import { type Entitlement, formatCount } from '@mcg/core';

import { USER_COLUMNS } from '../../auth/students';
import type { Database } from '../../database/tables';
import { looseId } from '../cells';
import { distinctRows } from '../plan/difference';
import { describeChange } from '../plan/outcome';
import { type Place, type Problems, quoted } from '../problems';
import { factsOf } from './accounts';
import type { ListedStudent } from './columns';

export interface ChangeOptions {
  /** The features of new students whose rows name none. */
  entitlements?: Entitlement[];
  /** Known students take the enrollment IDs of the list. */
  newIds?: boolean;
  /** Disabled students who are on the list are enabled. */
  enable?: boolean;
}

export type Changes = Awaited<ReturnType<typeof findChanges>>;
type Given = ListedStudent & Place;

/** Works out who is new and who changes, and writes nothing. Sample accounts count as not there. */
export async function findChanges(db: Database, files: Given[][], problems: Problems) {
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
  const outcome = { added: 0, unchanged: 0, changed: [] as (() => string)[] };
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
