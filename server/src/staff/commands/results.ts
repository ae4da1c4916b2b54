import type { Command } from 'commander';

import { formatCount } from '@mcg/core';

import { toCsv, writePrivateFile } from '../../import/privateFiles';
import { type Context, connect, withExamples } from '../context';
import { resultTable } from '../resultTable';

export function addResultCommands(program: Command, context: Context): void {
  const results = program
    .command('results')
    .description("export the students' progress and results");
  withExamples(results, 'results export results.csv');

  const command = results
    .command('export')
    .description('write one row for each student as CSV')
    .argument('<file>', 'a new file, which only you can read')
    .action(async (file: string) => {
      await using db = await connect(context);
      const table = await resultTable(db);
      await writePrivateFile(file, toCsv(table));
      context.print(`Wrote ${formatCount(table.length - 1, 'student')} to ${file}.`);
    });
  withExamples(command, 'results export results.csv');
}
