import { existsSync } from 'node:fs';

import type { Command } from 'commander';

import { readConfig } from '../../config';
import { type Context, databaseName, inColumns, withDatabase, withExamples } from '../context';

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
  const { acceptsSample, seedSample } = await import('../../sample/seed');
  const { renewSampleSignIns } = await import('../../sample/accounts');
  await withDatabase(
    context,
    async (db, config) => {
      const seeded =
        !config.databaseUrl && (await acceptsSample(db)) ? await seedSample(db) : undefined;
      // Routine log lines would push the sign-ins off the screen.
      const environment = { LOG_LEVEL: 'warn', ...context.environment };
      const address = await listen({ ...context, environment });
      // Only once it listens: a start that fails must not change a running server's passwords.
      const signIns = seeded ? Object.values(seeded) : await renewSampleSignIns(db);
      const table = inColumns(
        signIns.map(({ email, password, shows }) => [`  ${email}`, password, shows])
      );
      const sample = `\nSample sign-ins, with new passwords at each start:\n${table}\nThe first import removes the sample.`;
      context.print(
        [
          '',
          address,
          `Data: ${databaseName(config)}`,
          ...(signIns.length > 0 ? [sample] : []),
          '',
        ].join('\n')
      );
    },
    { ifMissing: 'create' }
  );
}

export function addServeCommand(program: Command, context: Context): void {
  const command = program
    .command('serve')
    .summary('serve students, with no sample data')
    .description(
      'Serve the API and the app to students. Any sample data and sample accounts are removed for good.'
    )
    .action(async () => {
      const { removeSample } = await import('../../directory/sample');
      const removed = await withDatabase(context, (db) => db.transaction().execute(removeSample), {
        ifMissing: 'create',
      });
      // Standard output is kept for the log, which is JSON.
      if (removed) context.report('Removed the sample colleges and the sample accounts.');
      context.report(await listen(context));
    });
  withExamples(command, 'serve');
}
