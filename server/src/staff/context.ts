import { type Command, InvalidArgumentError } from 'commander';

import { type Config, readConfig } from '../config';
import type { Database } from '../database/tables';
import type { Cell } from '../import/cells';

export const PROGRAM = 'medical-college-guide';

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

async function open(config: Config, ifMissing: IfMissing) {
  const { databaseExists, openDatabase, openEmptyDatabase } = await import('../database/open');
  if (ifMissing === 'create' || (await databaseExists(config))) return openDatabase(config);
  if (ifMissing === 'empty') return openEmptyDatabase();
  throw new Error(
    `There is no Medical College Guide database in ${databaseName(config)}. Set DATA_DIR or DATABASE_URL as the server has it. ` +
      'To begin a new database, run "import" or "serve". Nothing was changed.'
  );
}

export async function withDatabase<T>(
  { environment }: Context,
  work: (db: Database, config: Config) => Promise<T>,
  { ifMissing = 'refuse' }: { ifMissing?: IfMissing } = {}
): Promise<T> {
  const config = readConfig(environment);
  const db = await open(config, ifMissing);
  try {
    return await work(db, config);
  } finally {
    await db.destroy();
  }
}

/** For staff to see that they work on the database that they mean. It never shows a password. */
export const databaseName = ({ dataDir, databaseUrl }: Config): string =>
  databaseUrl ? 'PostgreSQL (DATABASE_URL)' : dataDir;

/** An argument is read by the same rule as its column in a file. */
export const parseWith =
  <Value>(cell: Cell<Value>) =>
  (argument: string): Value => {
    const result = cell.safeParse(argument);
    if (result.success) return result.data;
    throw new InvalidArgumentError(`Cause: ${result.error.issues[0]?.message ?? 'unknown'}.`);
  };

export const withExamples = (command: Command, ...examples: string[]): Command =>
  command.addHelpText(
    'after',
    ['\nExamples:', ...examples.map((example) => `  ${PROGRAM} ${example}`)].join('\n')
  );

export function inColumns(rows: string[][]): string {
  const widths: number[] = [];
  for (const row of rows)
    row.forEach((cell, at) => (widths[at] = Math.max(widths[at] ?? 0, cell.length)));
  return rows
    .map((row) =>
      row
        .map((cell, at) => cell.padEnd(widths[at] ?? 0))
        .join('  ')
        .trimEnd()
    )
    .join('\n');
}
