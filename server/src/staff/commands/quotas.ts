import type { Command } from 'commander';

import { BUILT_IN_QUOTAS } from '@mcg/core';

import { text } from '../../import/cells';
import { declareQuota, declaredQuotas } from '../../import/quotas';
import { type Context, parseWith, withDatabase, withExamples } from '../context';

export function addQuotaCommands(program: Command, context: Context): void {
  const quotas = program
    .command('quotas')
    .description('list and declare the quotas that cutoffs may have');
  withExamples(quotas, 'quotas list', 'quotas add "Karnataka State"');

  const list = quotas
    .command('list')
    .description('list the quotas')
    .action(async () => {
      const declared = await withDatabase(context, declaredQuotas);
      context.print(
        [...BUILT_IN_QUOTAS, ...declared.map((name) => `${name} (declared)`)].join('\n')
      );
    });
  withExamples(list, 'quotas list');

  const add = quotas
    .command('add')
    .description("declare a further quota, such as a state's")
    .argument('<name>', 'the name that students see and files use', parseWith(text))
    .action(async (name: string) => {
      await withDatabase(context, (db) => declareQuota(db, name));
      context.print(
        `Declared ${name}. Once it has cutoffs, students can choose it under "More options".`
      );
    });
  withExamples(add, 'quotas add "Karnataka State"');
}
