import type { Command } from 'commander';

import { formatCount } from '@mcg/core';

import { resetAssessment } from '../../assessment/reset';
import { type Context, withDatabase, withExamples } from '../context';
import { WHO, findStudent } from '../students';

export function addAttemptCommands(students: Command, context: Context): void {
  const command = students
    .command('reset-assessment')
    .description("delete a student's answers and result, so that they can start again")
    .argument('<student>', WHO)
    .option('--yes', 'do it; this cannot be undone')
    .action((who: string, { yes }: { yes?: boolean }) =>
      withDatabase(context, async (db) => {
        const student = await findStudent(db, who);
        const whose = `${student.name} (${student.email})`;
        if (!yes)
          throw new Error(
            `This deletes the answers and the result of ${whose}. Add --yes to go ahead.`
          );
        const attempts = await resetAssessment(db, student.id);
        context.print(
          `Deleted ${formatCount(attempts, 'attempt')}. ${whose} can start Part 1 afresh.`
        );
      })
    );
  withExamples(command, 'students reset-assessment one@example.com --yes');
}
