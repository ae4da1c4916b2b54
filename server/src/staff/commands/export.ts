import type { Command } from 'commander';
import dayjs from 'dayjs';

import { findLastChange } from '../../directory/edit/save';
import { exportFolder } from '../../import/exportFolder';
import { type Context, connect, withExamples } from '../context';
import { YES } from '../editDirectory';

/** The two ways back to earlier data. */
export function addExportCommands(program: Command, context: Context): void {
  const exporting = program
    .command('export')
    .description('write the directory as files that import back to the same data')
    .argument('<folder>', 'a new or empty folder')
    .action(async (folder: string) => {
      await using db = await connect(context);
      const names = await exportFolder(db, folder);
      context.print(`Wrote to ${folder}: ${names.join(', ')}.`);
    });
  withExamples(exporting, 'export directory-2027/');

  const undo = program
    .command('undo')
    .description('take back the last import, merge or removal in the directory; students stay')
    .option(...YES)
    .action(async ({ yes }: { yes?: boolean }) => {
      await using db = await connect(context);
      const change = await findLastChange(db);
      if (!change)
        throw new Error('There is nothing to undo. Only the last change can be undone, once.');
      const what = `${change.description}, made on ${dayjs(change.madeAt).format('D MMM YYYY [at] HH:mm')}`;
      if (!yes) throw new Error(`This takes back ${what}. Add --yes to go ahead.`);
      await change.undo();
      context.print(`Took back ${what}.`);
    });
  withExamples(undo, 'undo --yes');
}
