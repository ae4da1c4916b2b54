import type { Command } from 'commander';

import { BUILT_IN_QUOTAS } from '@mcg/core';

import { text } from '../../import/cells';
import { declareQuota, declaredQuotas, removeQuota } from '../../import/quotas';
import { type Context, connect, parseWith, withExamples } from '../context';

export function addQuotaCommands(program: Command, context: Context): void {
  const quotas = program
    .command('quotas')
    .description('list, declare and remove the quotas that cutoffs may have');
  withExamples(quotas, 'quotas list', 'quotas add "Institutional Preference"');

  const list = quotas
    .command('list')
    .description('list the quotas')
    .action(async () => {
      await using db = await connect(context, 'empty');
      const declared = (await declaredQuotas(db)).map((name) => `${name} (declared)`);
      context.print([...BUILT_IN_QUOTAS, ...declared].join('\n'));
    });
  withExamples(list, 'quotas list');

  const add = quotas
    .command('add')
    .description(
      "declare a further quota that uses MCC's categories. State counselling with categories of its own is not supported"
    )
    .argument('<name>', 'the name that students see and files use', parseWith(text))
    .action(async (name: string) => {
      await using db = await connect(context, 'create');
      await declareQuota(db, name);
      context.print(
        `Declared ${name}. Once it has cutoffs, students can choose it under "More options".`
      );
    });
  withExamples(add, 'quotas add "Institutional Preference"');

  const remove = quotas
    .command('remove')
    .description('remove a declared quota that no cutoff or cost uses')
    .argument('<name>', 'its name', parseWith(text))
    .action(async (name: string) => {
      await using db = await connect(context);
      context.print(`Removed the quota ${await removeQuota(db, name)}.`);
    });
  withExamples(remove, 'quotas remove "Institutional Preference"');
}
