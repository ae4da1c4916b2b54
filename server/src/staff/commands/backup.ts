import { statSync } from 'node:fs';

import type { Command } from 'commander';

import { formatCount } from '@mcg/core';

import { readConfig } from '../../config';
import { countRows } from '../../database/schema';
import { datedPath } from '../../import/privateFiles';
import { backUp } from '../backup';
import {
  type Context,
  PROGRAM,
  STOP_SIGNALS,
  connect,
  databaseName,
  withExamples,
} from '../context';

/** Ctrl-C aborts the signal and does not end the process, so that `work` can clean up. */
async function stoppable(work: (signal: AbortSignal) => Promise<void>) {
  const stopping = new AbortController();
  const stop = () => stopping.abort(new Error('Stopped. No backup was made.'));
  for (const name of STOP_SIGNALS) process.on(name, stop);
  try {
    await work(stopping.signal);
  } finally {
    for (const name of STOP_SIGNALS) process.off(name, stop);
  }
}

async function backUpTo(path: string, context: Context) {
  await using db = await connect(context);
  const { databaseUrl, dataDir } = readConfig(context.environment);
  const students = await countRows(db, 'students');
  // Release 1.0.0 left an empty database in the default folder when cron ran it without DATA_DIR.
  const isDefault = !databaseUrl && !context.environment.DATA_DIR;
  if (isDefault && students + (await countRows(db, 'colleges')) === 0) {
    throw new Error(
      `No backup was made: the database in ${dataDir} has no students and no colleges. Set DATA_DIR or DATABASE_URL as the server has it.`
    );
  }

  const isFolder = path.endsWith('/') || statSync(path, { throwIfNoEntry: false })?.isDirectory();
  const file = isFolder ? datedPath(path, PROGRAM, databaseUrl ? 'dump' : 'db') : path;
  await stoppable((signal) => backUp(db, file, context, signal));
  context.print(
    `Backed up ${databaseName(context)}, with ${formatCount(students, 'student')}, to ${file}`
  );
}

export function addBackupCommand(program: Command, context: Context): void {
  const command = program
    .command('backup')
    .summary('copy the whole database to a file')
    .description(
      'Copy the whole database to a file that only you can read. The server can keep running. On PostgreSQL this needs pg_dump.'
    )
    .argument('<path>', 'a new file, or a folder that gets a dated file')
    .action((path: string) => backUpTo(path, context));
  withExamples(command, 'backup backups/', 'backup before-round-2.db');
}
