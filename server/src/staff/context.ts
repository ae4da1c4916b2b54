import { type Command, InvalidArgumentError, Option } from 'commander';

import { readConfig } from '../config';
import { databaseExists, openDatabase, openEmptyDatabase } from '../database/open';
import type { Database } from '../database/tables';
import type { Cell } from '../import/cells';

export const PROGRAM = 'medical-college-guide';
export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** All that a command knows of the process that runs it. */
export interface Context {
  environment: NodeJS.ProcessEnv;
  /** Where the app's web build lies, if it has been built. */
  webRoot: string;
  /** A command's answer, for standard output. */
  print: (text: string) => void;
  /** Progress and errors, for standard error. */
  report: (text: string) => void;
}

/**
 * Only a command that serves or adds data may `create` a database: for any other, a missing one
 * means a wrong setting. A dry run can work on an `empty` one, which is not stored.
 */
type IfMissing = 'refuse' | 'create' | 'empty';

/** With `await using`, the database closes when the command ends. */
export async function connect(
  context: Context,
  ifMissing: IfMissing = 'refuse'
): Promise<Database> {
  const config = readConfig(context.environment);
  if (ifMissing === 'create' || (await databaseExists(config))) return openDatabase(config);
  if (ifMissing === 'empty') return openEmptyDatabase();
  throw new Error(
    `There is no Medical College Guide database in ${databaseName(context)}. Set DATA_DIR or DATABASE_URL as the server has it. ` +
      'To begin a new database, run "import" or "serve". Nothing was changed.'
  );
}

/** For staff to see that they work on the database that they mean. It never shows a password. */
export function databaseName({ environment }: Context): string {
  const { dataDir, databaseUrl } = readConfig(environment);
  return databaseUrl ? 'PostgreSQL (DATABASE_URL)' : dataDir;
}

/** An argument is read by the same rule as its column in a file. */
export const parseWith =
  <Value>(cell: Cell<Value>) =>
  (argument: string): Value => {
    const result = cell.safeParse(argument);
    if (result.success) return result.data;
    throw new InvalidArgumentError(`Cause: ${result.error.issues[0]?.message ?? 'unknown'}.`);
  };

export const hiddenRowsOption = (): Option =>
  new Option('--hidden-rows <what>', "what to do with a workbook's hidden rows and sheets").choices(
    ['load', 'skip']
  );

export const withExamples = (command: Command, ...examples: string[]): Command =>
  command.addHelpText(
    'after',
    ['\nExamples:', ...examples.map((example) => `  ${PROGRAM} ${example}`)].join('\n')
  );

export function inColumns(rows: string[][]): string {
  const widthOf = (at: number) =>
    rows.reduce((most, row) => Math.max(most, row[at]?.length ?? 0), 0);
  const widths = (rows[0] ?? []).map((_, at) => widthOf(at));
  const lines = rows.map((row) => row.map((cell, at) => cell.padEnd(widths[at] ?? 0)).join('  '));
  return lines.map((line) => line.trimEnd()).join('\n');
}
