import { type Entitlement, formatCount } from '@mcg/core';

import { USER_COLUMNS } from '../../auth/students';
import type { Database } from '../../database/tables';
import { identifier, looseId } from '../cells';
import { describeChange, distinctRows } from '../plan/difference';
import { type Place, type Problems, quoted } from '../problems';
import { factsOf } from './accounts';
import type { ListedStudent } from './columns';

export interface ClassListOptions {
  /** The features of new students whose rows name none. */
  entitlements?: Entitlement[];
  /** Known students take the enrollment IDs of the list. */
  newIds?: boolean;
  /** Disabled students who are on the list are enabled, unless their rows say otherwise. */
  enable?: boolean;
  /** Where to write generated passwords, if not beside the class list. */
  passwords?: string;
  onProgress?: (message: string) => void;
}

type Listed = ListedStudent & Place;
export type Changes = Awaited<ReturnType<typeof findChanges>>;
type Identity = Pick<ListedStudent, 'email' | 'enrollmentId'>;

const FACTS = ['name', 'enrollmentId', 'entitlements', 'active'] as const;
const STUDENTS_NAMED = 5;

/** Refuses an ID that replaces a student's own unasked, or that two students would have. */
function checkIds(
  rows: Listed[],
  stored: Identity[],
  { newIds }: ClassListOptions,
  problems: Problems
) {
  const refuse = (row: Listed, holder: Identity, advice: string) =>
    problems.inCell(
      row,
      'enrollmentId',
      `${quoted(row.enrollmentId)} for ${row.email} conflicts with ${quoted(holder.enrollmentId)} for ${holder.email}. ${advice}`
    );
  const mend = 'Mend the file, or change the student with "medical-college-guide students edit"';
  const byEmail = new Map(stored.map((student) => [student.email, student]));
  const listed = new Set(rows.map(({ email }) => email));
  const holders = new Map(
    stored.filter(({ email }) => !listed.has(email)).map((it) => [looseId(it.enrollmentId), it])
  );

  for (const row of rows) {
    const before = byEmail.get(row.email);
    const holder = holders.get(looseId(row.enrollmentId));
    // A stored ID may still hold marks that the file's has been cleaned of.
    const isAnother = before && identifier.safeParse(before.enrollmentId).data !== row.enrollmentId;
    // An ID that only lost its zeros is a spreadsheet's doing, whatever the options say.
    if (isAnother && looseId(before.enrollmentId) === looseId(row.enrollmentId))
      refuse(row, before, mend);
    else if (isAnother && !newIds)
      refuse(row, before, 'If the file has their new ID, add --new-ids');
    else if (holder) refuse(row, holder, mend);
    else holders.set(looseId(row.enrollmentId), row);
  }
}

function notesOn(added: Listed[], known: Listed[], stillDisabled: string[]): string[] {
  const locked = added.filter(({ entitlements }) => !entitlements?.length).length;
  const passwordsIgnored = known.filter(({ password }) => password).length;
  const some = stillDisabled.slice(0, STUDENTS_NAMED).join(', ');
  return [
    locked > 0 &&
      `Every feature is locked for ${formatCount(locked, 'new student')} with no entitlements. Import them again with that column filled.`,
    passwordsIgnored > 0 &&
      `The password in the file was not used for ${formatCount(passwordsIgnored, 'student')} who had one already.`,
    stillDisabled.length > 0 &&
      `Still disabled: ${formatCount(stillDisabled.length, 'student')} on the list (${some}${stillDisabled.length > STUDENTS_NAMED ? ', …' : ''}). To let them in, import it again with --enable.`,
  ].filter((note) => note !== false);
}

/** Works out who is new and who changes, and writes nothing. Sample accounts count as not there. */
export async function findChanges(
  db: Database,
  listed: Listed[],
  options: ClassListOptions,
  problems: Problems
) {
  const distinct = distinctRows(listed, ({ email }) => email, [...FACTS, 'password'], problems);
  const rows = [...distinct.values()];
  const real = db.selectFrom('students').select(USER_COLUMNS).where('sample', '=', 0);
  const stored = rows.length > 0 ? await real.execute() : [];
  checkIds(rows, stored, options, problems);
  const byEmail = new Map(stored.map((student) => [student.email, student]));

  const newcomers = rows.filter(({ email }) => !byEmail.has(email));
  const unasked = options.entitlements
    ? []
    : newcomers.filter((row) => !Object.hasOwn(row, 'entitlements'));
  for (const source of new Set(unasked.map((row) => row.source))) {
    problems.inFile(
      source,
      'it has no column of features. Which do its new students get? Add "--features all", ' +
        '"--features none", or some of them, as in "--features colleges,rankScope"'
    );
  }
  const added = newcomers.map((row) => ({
    ...row,
    entitlements: row.entitlements ?? options.entitlements,
  }));

  const stillDisabled: string[] = [];
  const updates = rows.flatMap((row) => {
    const before = byEmail.get(row.email);
    if (!before) return [];
    // A list's "yes" may be older than the decision to disable the student.
    const active = row.active === false ? false : options.enable || undefined;
    if (!before.active && active === undefined) stillDisabled.push(row.email);
    const set = { ...factsOf({ ...row, active }), enrollmentId: row.enrollmentId };
    const change = describeChange(before, { ...before, ...set }, FACTS);
    const hasNewId = before.enrollmentId !== row.enrollmentId;
    return change ? [{ id: before.id, set, hasNewId, description: `${row.email}: ${change}` }] : [];
  });

  const known = rows.filter(({ email }) => byEmail.has(email));
  const changed = updates.map(({ description }) => description);
  const unchanged = known.length - changed.length;
  const outcome = { added: added.length, changed, unchanged, removed: [], kept: [] };
  return { rows, added, updates, outcome, notes: notesOn(added, known, stillDisabled) };
}
