import { statSync } from 'node:fs';

import type { Command } from 'commander';

import { formatCount } from '@mcg/core';

import { datedPath } from '../../import/privateFiles';
import { type Context, PROGRAM, databaseName, withDatabase, withExamples } from '../context';

export function addBackupCommand(program: Command, context: Context): void {
  const command = program
    .command('backup')
    .summary('copy the whole database to a file')
    .description(
      'Copy the whole database to a file that only you can read. The server can keep running. On PostgreSQL this needs pg_dump.'
    )
    .argument('<path>', 'a new file, or a folder that gets a dated file')
    .action((path: string) =>
      withDatabase(context, async (db, config) => {
        const { databaseUrl } = config;
        const { backUp } = await import('../backup');
        const isFolder =
          path.endsWith('/') || statSync(path, { throwIfNoEntry: false })?.isDirectory();
        const file = isFolder ? datedPath(path, PROGRAM, databaseUrl ? 'dump' : 'db') : path;
        await backUp(db, file, { databaseUrl, environment: context.environment });
        // The count shows at a glance when a wrong setting has backed up an empty database.
        const { count } = await db
          .selectFrom('students')
          .select(db.fn.countAll<number>().as('count'))
          .executeTakeFirstOrThrow();
        context.print(
          `Backed up ${databaseName(config)}, with ${formatCount(count, 'student')}, to ${file}`
        );
      })
    );
  withExamples(command, 'backup backups/', 'backup before-round-2.db');
}
