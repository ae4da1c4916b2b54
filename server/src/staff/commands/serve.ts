import { existsSync } from 'node:fs';

import type { Command } from 'commander';

import { readConfig } from '../../config';
import { removeSample } from '../../directory/sample';
import { renewSampleSignIns } from '../../sample/accounts';
import { acceptsSample, seedSample } from '../../sample/seed';
import { type Context, connect, databaseName, inColumns, withExamples } from '../context';

/** Gives the line that says where the server is. */
async function listen({ environment, webRoot }: Context): Promise<string> {
  const { serve } = await import('../../serve');
  const hasApp = existsSync(webRoot);
  const url = await serve(readConfig(environment), hasApp ? { webRoot } : {});
  return hasApp
    ? `Medical College Guide is running at ${url}/app`
    : `Medical College Guide is running at ${url} (the API alone: the web build is missing)`;
}

export async function serveForTrying(context: Context): Promise<void> {
  await using db = await connect(context, 'create');
  const isEmbedded = !readConfig(context.environment).databaseUrl;
  if (isEmbedded && (await acceptsSample(db))) await seedSample(db);
  // Routine log lines would push the sign-ins off the screen.
  const environment = { LOG_LEVEL: 'warn', ...context.environment };
  const address = await listen({ ...context, environment });
  // Only once it listens: a start that fails must not change a running server's passwords.
  const signIns = await renewSampleSignIns(db);
  const rows = signIns.map(({ email, password, shows }) => [`  ${email}`, password, shows]);
  const sample = `\nSample sign-ins, with new passwords at each start:\n${inColumns(rows)}\nThe first import removes the sample.\n`;
  context.print(`\n${address}\nData: ${databaseName(context)}\n${rows.length > 0 ? sample : ''}`);
}

export function addServeCommand(program: Command, context: Context): void {
  const command = program
    .command('serve')
    .summary('serve students, with no sample data')
    .description(
      'Serve the API and the app to students. Any sample data and sample accounts are removed for good.'
    )
    .action(async () => {
      await using db = await connect(context, 'create');
      const removed = await db.transaction().execute(removeSample);
      // Standard output is kept for the log, which is JSON.
      if (removed) context.report('Removed the sample colleges and the sample accounts.');
      context.report(await listen(context));
    });
  withExamples(command, 'serve');
}
