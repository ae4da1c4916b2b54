import { type Command, InvalidArgumentError } from 'commander';

import { PART_IDS, type PartId, formatCount } from '@mcg/core';

import { reopenPart } from '../../assessment/reopen';
import { resetAssessment } from '../../assessment/reset';
import { type Context, connect, withExamples } from '../context';
import { WHO, findStudent } from '../students';

const MAX_MINUTES = 24 * 60;

function parsePart(text: string): PartId {
  const number = /^(?:p|part ?)?(\d)$/i.exec(text.trim())?.[1];
  const partId = PART_IDS[Number(number) - 1];
  if (!partId) throw new InvalidArgumentError('Give 1 or 2.');
  return partId;
}

function parseMinutes(text: string): number {
  const minutes = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  if (minutes >= 1 && minutes <= MAX_MINUTES) return minutes;
  throw new InvalidArgumentError(`Give a whole number from 1 to ${MAX_MINUTES}.`);
}

function addReopenCommand(students: Command, context: Context): void {
  const command = students
    .command('reopen-part')
    .description('open a part again with its answers, or give a running part more time')
    .argument('<student>', WHO)
    .argument('<part>', '1 or 2', parsePart)
    .requiredOption('--minutes <number>', 'how long; the timer runs from now', parseMinutes)
    .action(async (who: string, partId: PartId, { minutes }: { minutes: number }) => {
      await using db = await connect(context);
      const student = await findStudent(db, who);
      const whose = `${student.name} (${student.email})`;
      const part = `Part ${PART_IDS.indexOf(partId) + 1}`;
      const outcome = await reopenPart({ db, now: Date.now }, student.id, partId, minutes * 60_000);
      if (!outcome) throw new Error(`${whose} has not started ${part}. Nothing was changed.`);
      const time = formatCount(minutes, 'minute');
      context.print(
        outcome.wasClosed
          ? `${part} is open again for ${whose}, with its answers, for ${time} from now.`
          : `${part} is still running for ${whose}, and now ends ${time} later.`
      );
      context.print('Ask them to open the Assessment tab with a connection.');
    });
  withExamples(command, 'students reopen-part one@example.com 2 --minutes 15');
}

function addResetCommand(students: Command, context: Context): void {
  const command = students
    .command('reset-assessment')
    .description("delete a student's answers and result, so that they can start again")
    .argument('<student>', WHO)
    .option('--yes', 'do it; this cannot be undone')
    .action(async (who: string, { yes }: { yes?: boolean }) => {
      await using db = await connect(context);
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
    });
  withExamples(command, 'students reset-assessment one@example.com --yes');
}

export function addAttemptCommands(students: Command, context: Context): void {
  addReopenCommand(students, context);
  addResetCommand(students, context);
}
