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

export async function withDatabase<T>(
  { environment }: Context,
  work: (db: Database, config: Config) => Promise<T>
): Promise<T> {
  const config = readConfig(environment);
  const { openDatabase } = await import('../database/open');
  const db = await openDatabase(config);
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
