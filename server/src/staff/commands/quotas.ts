import type { Command } from 'commander';

import { BUILT_IN_QUOTAS } from '@mcg/core';

import { text } from '../../import/cells';
import { declareQuota, declaredQuotas, removeQuota } from '../../import/quotas';
import { type Context, parseWith, withDatabase, withExamples } from '../context';

export function addQuotaCommands(program: Command, context: Context): void {
  const quotas = program
    .command('quotas')
    .description('list, declare and remove the quotas that cutoffs may have');
  withExamples(quotas, 'quotas list', 'quotas add "Institutional Preference"');

  const list = quotas
    .command('list')
    .description('list the quotas')
    .action(async () => {
      const declared = await withDatabase(context, declaredQuotas, { ifMissing: 'empty' });
      context.print(
        [...BUILT_IN_QUOTAS, ...declared.map((name) => `${name} (declared)`)].join('\n')
      );
    });
  withExamples(list, 'quotas list');

  const add = quotas
    .command('add')
    .description(
      "declare a further quota that uses MCC's categories. State counselling with categories of its own is not supported"
    )
    .argument('<name>', 'the name that students see and files use', parseWith(text))
    .action(async (name: string) => {
      await withDatabase(context, (db) => declareQuota(db, name), { ifMissing: 'create' });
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
      context.print(
        `Removed the quota ${await withDatabase(context, (db) => removeQuota(db, name))}.`
      );
    });
  withExamples(remove, 'quotas remove "Institutional Preference"');
}
