import type { Command } from 'commander';

import { type User, formatCount } from '@mcg/core';

import type { Database } from '../../database/tables';
import { looseId } from '../../import/cells';
import { describePlace } from '../../import/problems';
import { type Context, connect, hiddenRowsOption, inColumns, withExamples } from '../context';
import { eraseStudents } from '../eraseStudents';
import { WHO, findStudent, listStudents } from '../students';

interface Options {
  file?: string;
  hiddenRows?: 'load' | 'skip';
  yes?: boolean;
}

/** A row names a student only if all that it says fits: an ID may since have gone to another. */
async function findListed(db: Database, file: string, options: Options, { report }: Context) {
  const { readListedStudents } = await import('../../import/students/listed');
  const stored = await listStudents(db);
  const byEmail = new Map(stored.map((student) => [student.email, student]));
  const byId = new Map(stored.map((student) => [student.enrollmentId, student]));
  return (await readListedStudents(file, options)).flatMap((row) => {
    const { email, enrollmentId } = row;
    const student = email ? byEmail.get(email) : byId.get(enrollmentId ?? '');
    if (student && (!enrollmentId || looseId(enrollmentId) === looseId(student.enrollmentId)))
      return student;
    const given = [email, enrollmentId].filter(Boolean).join(' with ID ');
    report(`Left out ${describePlace(row)}: no student is ${given}.`);
    return [];
  });
}

/** Shows who has begun the assessment, since a wrong list can also name real students. */
async function preview(db: Database, students: User[]) {
  const attempts = await db.selectFrom('attempts').select('studentId').execute();
  const begun = new Set(attempts.map(({ studentId }) => studentId));
  return inColumns(
    students.map(({ id, email, name, enrollmentId }) => [
      email,
      name,
      enrollmentId,
      begun.has(id) ? 'has begun the assessment' : '',
    ])
  );
}

async function deleteStudents(who: string[], options: Options, context: Context) {
  await using db = await connect(context);
  const found = options.file ? await findListed(db, options.file, options, context) : [];
  if (options.file && found.length === 0) {
    throw new Error(`${options.file} names none of the students. Nothing was changed.`);
  }
  for (const each of who) found.push(await findStudent(db, each));
  const students = [...new Map(found.map((student) => [student.id, student])).values()];
  const count = formatCount(students.length, 'student');

  if (!options.yes) {
    if (students.length === 0) throw new Error(`Name a student by ${WHO}, or give --file.`);
    context.print(await preview(db, students));
    throw new Error(
      `This erases ${count} for good, with their answers, results and saved searches. Add --yes to go ahead.`
    );
  }
  await eraseStudents(db, students);
  context.print(
    `Erased ${count}. Earlier backups, exports and password files still hold what they held.`
  );
}

export function addDeleteCommand(students: Command, context: Context): void {
  const command = students
    .command('delete')
    .description('erase students and all that they stored, for good')
    .argument('[student...]', WHO)
    .option(
      '--file <path>',
      'a class list, or any sheet with a column of e-mails or enrollment IDs'
    )
    .addOption(hiddenRowsOption())
    .option('--yes', 'do it; without this, only list who would go')
    .action((who: string[], options: Options) => deleteStudents(who, options, context));
  withExamples(
    command,
    'students delete one@example.com --yes',
    'students delete --file wrong-class.xlsx'
  );
}
