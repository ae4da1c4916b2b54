import type { Command } from 'commander';

import { instituteSchema } from '@mcg/core';

import { type Cell, orUnsaid, readAs, text } from '../../import/cells';
import { readInstitute } from '../../institute/routes';
import { type Context, connect, inColumns, parseWith, withExamples } from '../context';

type Options = Partial<Record<'name' | 'contact' | 'noticesUrl' | 'privacyUrl', string>>;

const link = readAs(
  'a web address that starts with https://',
  (address) => instituteSchema.shape.noticesUrl.safeParse(address).data
);

const orCleared = (cell: Cell<string>) =>
  parseWith(orUnsaid(cell).transform((value) => value ?? ''));

export function addInstituteCommand(program: Command, context: Context): void {
  const command = program
    .command('institute')
    .summary("show or set the institute's name, contact and links")
    .description(
      'Show or set what the app says of the institute. Anyone can see it, signed in or not. "" clears a value.'
    )
    .option('--name <name>', "the institute's name", orCleared(text))
    .option('--contact <text>', 'how a student who cannot sign in reaches you', orCleared(text))
    .option('--notices-url <address>', 'the page of official counselling notices', orCleared(link))
    .option(
      '--privacy-url <address>',
      'your privacy policy, which both stores require',
      orCleared(link)
    )
    .action(async (options: Options) => {
      const changes = Object.entries(options).map(
        ([name, value]) => [name, value || null] as const
      );
      await using db = await connect(context, changes.length > 0 ? 'create' : 'refuse');
      if (changes.length > 0)
        await db.updateTable('institute').set(Object.fromEntries(changes)).execute();
      const institute = await readInstitute(db);
      context.print(
        inColumns([
          ['Name', institute.name ?? '(not set)'],
          ['Contact', institute.contact ?? '(not set)'],
          ['Notices', institute.noticesUrl],
          ['Privacy policy', institute.privacyUrl ?? '(not set)'],
        ])
      );
    });
  withExamples(
    command,
    'institute',
    'institute --name "Example Academy" --contact "office@example.com, 9 to 5"',
    'institute --privacy-url https://example.com/privacy'
  );
}
