import { type Command, Option } from 'commander';

import { entitlements } from '../../import/cells';
import type { ImportOptions } from '../../import/importPaths';
import { kindsWith } from '../../import/kinds';
import type { Column } from '../../import/read/columns';
import { MAX_IMPORT_BYTES, MEGABYTE } from '../../import/read/files';
import { round, year } from '../../import/read/seatColumns';
import { summarise } from '../../import/summary';
import {
  type Context,
  STOP_SIGNALS,
  connect,
  databaseName,
  hiddenRowsOption,
  inColumns,
  parseWith,
  withExamples,
} from '../context';

/** The command's options bear the names of `ImportOptions`. */
type Options = ImportOptions & { details?: boolean };

function columnsHelp(): string {
  const kinds = Object.entries(kindsWith([])).map(([kind, columns]) => [
    `  ${kind}`,
    Object.entries<Column>(columns)
      .map(([name, { required }]) => (required ? name : `[${name}]`))
      .join(', '),
  ]);
  return `\nA file's kind is told by its columns ([optional]):\n${inColumns(kinds)}`;
}

export function addImportCommand(program: Command, context: Context): void {
  const command = program
    .command('import')
    .summary("load MCC's results, the directory, costs and students from files")
    .description(
      `Load MCC's result PDFs, and CSV, TSV or XLSX files, up to ${MAX_IMPORT_BYTES / MEGABYTE} MB at a time, in any order and all or nothing. ` +
        'New rows are added and known rows are corrected. Nothing is removed without --replace, and "undo" takes the last import back.'
    )
    .argument('<path...>', 'files, or folders of files')
    .option('--dry-run', 'check the files and show what would change, but save nothing')
    .option(
      '--replace',
      "remove all that the files leave out of each year's round and quota that they have rows for, and out of each college's seats and costs"
    )
    .addOption(new Option('--keep-missing', 'the default').conflicts('replace').hideHelp())
    .option('--details', 'list every changed, removed and kept row')
    .option('--year <year>', 'the year, for files that do not say it', parseWith(year))
    .option('--round <round>', 'the round, for files that do not say it', parseWith(round))
    .addOption(hiddenRowsOption())
    .option(
      '--features, --entitlements <list>',
      'the features of new students whose rows name none: some of colleges, rankScope and assessment; or all, or none',
      parseWith(entitlements)
    )
    .option('--new-ids', 'give known students the enrollment IDs that the class list has for them')
    .option('--enable', 'enable the disabled students of the class list, unless it says otherwise')
    .option(
      '--passwords <file>',
      'where to write generated passwords (default: beside the class list)'
    )
    .addHelpText('after', columnsHelp)
    .action(async (paths: string[], options: Options) => {
      const { importPaths } = await import('../../import/importPaths');
      const carryOn = () => context.report('Too late to stop: the import is being saved.');
      await using db = await connect(context, options.dryRun ? 'empty' : 'create');
      context.report(`Database: ${databaseName(context)}`);
      try {
        const report = await importPaths(db, paths, {
          ...options,
          onProgress: context.report,
          onCommitting: () => STOP_SIGNALS.forEach((signal) => process.on(signal, carryOn)),
        });
        context.print(summarise(report, options));
      } finally {
        for (const signal of STOP_SIGNALS) process.off(signal, carryOn);
      }
    });
  withExamples(
    command,
    'import institutes.csv round-1.pdf round-2.pdf',
    'import allotments.xlsx --year 2025 --round 1',
    'import --dry-run cutoffs-2025-round-2.xlsx',
    'import class-2027.csv --passwords class-2027-passwords.csv'
  );
}
