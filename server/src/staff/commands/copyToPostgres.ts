import type { Command } from 'commander';

import { formatNumber } from '@mcg/core';

import { readConfig } from '../../config';
import { isInUse } from '../../database/sqlite';
import { type Context, connect, inColumns, withExamples } from '../context';
import { copyToPostgres } from '../copyToPostgres';

async function copy(context: Context) {
  const { dataDir, databaseUrl } = readConfig(context.environment);
  if (!databaseUrl) {
    throw new Error('Set DATABASE_URL to the empty PostgreSQL database that gets the copy.');
  }
  // What a running server saves after the copy would be left behind.
  if (isInUse(dataDir)) {
    throw new Error(
      `The database in ${dataDir} is in use. Stop the server first. Nothing was copied.`
    );
  }
  await using source = await connect({ ...context, environment: { DATA_DIR: dataDir } });
  context.report(`Copying ${dataDir}`);
  await using target = await connect(context, 'create');
  return await copyToPostgres(source, target);
}

export function addCopyCommand(program: Command, context: Context): void {
  const command = program
    .command('copy-to-postgres')
    .summary('copy the embedded database into an empty PostgreSQL')
    .description(
      'Copy all of the embedded database in DATA_DIR into the empty PostgreSQL database at DATABASE_URL, and check every row. ' +
        'Stop the server first. Students stay signed in, and the embedded database keeps its data.'
    )
    .action(async () => {
      const tables = await copy(context);
      context.print(inColumns(tables.map(({ name, rows }) => [name, formatNumber(rows)])));
      context.print('Every row reads back as it was. Start the server with this DATABASE_URL.');
    });
  withExamples(command, 'copy-to-postgres');
}
