import type { Command } from 'commander';

import { type Entitlement, type User, formatCount } from '@mcg/core';

import { issueResetCode } from '../../auth/resetCodes';
import { joinEntitlements } from '../../auth/students';
import * as cells from '../../import/cells';
import { insertStudents, newAccount } from '../../import/students/accounts';
import { type Context, connect, inColumns, parseWith, withExamples } from '../context';
import { WHO, findStudent, listStudents, refuseTaken, updateStudents } from '../students';
import { addAttemptCommands } from './attempts';
import { addDeleteCommand } from './deleteStudents';

const FEATURES = 'some of colleges, rankScope and assessment; or all, or none';

const email = parseWith(cells.email);
const name = parseWith(cells.text);
const enrollmentId = parseWith(cells.identifier);
const entitlements = parseWith(cells.entitlements);

const tableOf = (students: User[]) =>
  inColumns([
    ['E-mail', 'Name', 'Enrollment ID', 'Account', 'Entitlements'],
    ...students.map((student) => [
      student.email,
      student.name,
      student.enrollmentId,
      student.active ? 'active' : 'disabled',
      student.entitlements.join(' ') || 'none',
    ]),
  ]);

function addList(students: Command, context: Context) {
  const command = students
    .command('list')
    .description('list the students')
    .argument('[text]', 'only those whose e-mail, name or enrollment ID holds this', '')
    .action(async (text: string) => {
      await using db = await connect(context);
      const found = (await listStudents(db)).filter((student) =>
        [student.email, student.name, student.enrollmentId].some((fact) =>
          fact.toLowerCase().includes(text.toLowerCase())
        )
      );
      if (found.length > 0) context.print(tableOf(found));
      context.print(formatCount(found.length, 'student'));
    });
  withExamples(command, 'students list', 'students list 2027-');
}

function addAdd(students: Command, context: Context) {
  const command = students
    .command('add')
    .description('add one student, and show their new password')
    .argument('<email>', 'their e-mail address', email)
    .requiredOption('--name <name>', 'their name', name)
    .requiredOption('--enrollment-id <id>', 'their enrollment ID', enrollmentId)
    .requiredOption('--entitlements <list>', FEATURES, entitlements)
    .action(async (email: string, facts: Pick<User, 'name' | 'enrollmentId' | 'entitlements'>) => {
      await using db = await connect(context, 'create');
      const { row, password } = await newAccount({ ...facts, email });
      await refuseTaken(db, row);
      if (!(await insertStudents(db, [row]))) {
        throw new Error('Another command has just added that e-mail or ID. Nothing was changed.');
      }
      context.print(`Added ${email}. Their password, which is not shown again: ${password}`);
    });
  withExamples(
    command,
    'students add one@example.com --name "Student One" --enrollment-id 2027-001 --entitlements all'
  );
}

function addEdit(students: Command, context: Context) {
  const command = students
    .command('edit')
    .description("correct a student's e-mail, name or enrollment ID")
    .argument('<student>', WHO)
    .option('--email <email>', 'the right e-mail address', email)
    .option('--name <name>', 'the right name', name)
    .option('--enrollment-id <id>', 'the right enrollment ID', enrollmentId)
    .action(async (who: string, facts: Partial<Pick<User, 'email' | 'name' | 'enrollmentId'>>) => {
      await using db = await connect(context);
      if (Object.keys(facts).length === 0)
        throw new Error('Give --email, --name or --enrollment-id.');
      await refuseTaken(db, facts, await findStudent(db, who));
      context.print(tableOf(await updateStudents(db, [who], facts)));
    });
  withExamples(command, 'students edit 2027-001 --email uno@example.com');
}

function addAccess(students: Command, context: Context) {
  async function update(who: string[], change: Parameters<typeof updateStudents>[2]) {
    await using db = await connect(context);
    context.print(tableOf(await updateStudents(db, who, change)));
  }

  const disable = students
    .command('disable')
    .description('sign students out and keep them out; their answers and searches stay')
    .argument('<student...>', WHO)
    .action((who: string[]) => update(who, { active: 0 }));
  withExamples(disable, 'students disable one@example.com 2027-002');

  const enable = students
    .command('enable')
    .description('let disabled students sign in again; their old sign-ins stay ended')
    .argument('<student...>', WHO)
    .action((who: string[]) => update(who, { active: 1 }));
  withExamples(enable, 'students enable one@example.com');

  const entitle = students
    .command('entitle')
    .description('set the features that a student has; those not named are locked')
    .argument('<student>', WHO)
    .argument('<feature...>', FEATURES, (word, earlier: Entitlement[] | undefined) => [
      ...(earlier ?? []),
      ...entitlements(word),
    ])
    .action((who: string, held: Entitlement[]) =>
      update([who], { entitlements: joinEntitlements(held) })
    );
  withExamples(
    entitle,
    'students entitle one@example.com colleges rankScope',
    'students entitle 2027-001 all'
  );
}

function addCode(students: Command, context: Context) {
  const command = students
    .command('code')
    .description('issue a one-time code for "Forgot password"')
    .argument('<student>', WHO)
    .action(async (who: string) => {
      await using db = await connect(context);
      const student = await findStudent(db, who);
      if (!student.active)
        throw new Error(`${student.email} is disabled. Run "students enable" first.`);
      const { code, expiresAt } = await issueResetCode(db, student);
      const hours = Math.round((expiresAt - Date.now()) / 3_600_000);
      context.print(
        `Code for ${student.email}: ${code}\nIt works once, within ${hours} hours, under "Forgot password".`
      );
    });
  withExamples(command, 'students code one@example.com');
}

export function addStudentCommands(program: Command, context: Context): void {
  const students = program.command('students').description('list, add, change and erase students');
  for (const add of [addList, addAdd, addEdit, addAccess, addCode]) add(students, context);
  addDeleteCommand(students, context);
  addAttemptCommands(students, context);
  withExamples(students, 'students list', 'students code one@example.com', 'students add --help');
}
