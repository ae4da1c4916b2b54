import type { Command } from 'commander';

import { formatCount } from '@mcg/core';

import type { DatabaseTransaction } from '../../database/tables';
import { markDirectoryChanged } from '../../directory/changes';
import { identifier } from '../../import/cells';
import { round, year } from '../../import/kinds';
import { quoted } from '../../import/problems';
import { type Context, parseWith, withDatabase, withExamples } from '../context';

interface Removal {
  what: string;
  /** The year of each cutoff that goes. */
  cutoffs: { year: number }[];
  deletion: { execute: () => Promise<unknown> };
}

const OWNERS = [
  { noun: 'college', table: 'colleges', key: 'id', reference: 'collegeId', example: '700107' },
  { noun: 'course', table: 'courses', key: 'code', reference: 'courseCode', example: 'MD-ANATOMY' },
] as const;

const YES = ['--yes', 'do it; without this, only say what would go'] as const;

function remove(
  context: Context,
  yes: boolean | undefined,
  find: (trx: DatabaseTransaction) => Promise<Removal>
) {
  return withDatabase(context, async (db) => {
    const removed = await db.transaction().execute(async (trx) => {
      await trx.selectFrom('directory').select('id').forUpdate().execute();
      const { what, cutoffs, deletion } = await find(trx);
      if (!yes) throw new Error(`This removes ${what}. Add --yes to go ahead.`);
      await deletion.execute();
      await markDirectoryChanged(trx, { years: cutoffs.map((cutoff) => cutoff.year) });
      return what;
    });
    context.print(`Removed ${removed}.`);
  });
}

/** An import cannot take back a mistyped ID or year, since no later file names it. */
export function addRemoveCommands(program: Command, context: Context): void {
  const group = program
    .command('remove')
    .description('take back a college, a course or cutoffs that were imported by mistake');
  withExamples(group, 'remove college 700107', 'remove cutoffs 2025 --round 2');

  for (const { noun, table, key, reference, example } of OWNERS) {
    const command = group
      .command(noun)
      .description(`remove a ${noun} with its seats and cutoffs`)
      .argument(`<${key}>`, `its ${key}`, parseWith(identifier))
      .option(...YES)
      .action((id: string, { yes }: { yes?: boolean }) =>
        remove(context, yes, async (trx) => {
          const found = await trx
            .selectFrom(table)
            .select('name')
            .where(key, '=', id)
            .executeTakeFirst();
          if (!found) throw new Error(`There is no ${noun} ${quoted(id)}.`);
          const cutoffs = await trx
            .selectFrom('cutoffs')
            .select('year')
            .where(reference, '=', id)
            .execute();
          const what = `${id} ${found.name}, with its seats and ${formatCount(cutoffs.length, 'cutoff')}`;
          return { what, cutoffs, deletion: trx.deleteFrom(table).where(key, '=', id) };
        })
      );
    withExamples(command, `remove ${noun} ${example} --yes`);
  }

  const command = group
    .command('cutoffs')
    .description('remove the cutoffs of a year, or of one of its rounds')
    .argument('<year>', 'the year', parseWith(year))
    .option('--round <round>', 'only this round', parseWith(round))
    .option(...YES)
    .action((inYear: number, { yes, ...inRound }: { yes?: boolean; round?: number }) =>
      remove(context, yes, async (trx) => {
        const filter = { year: inYear, ...inRound };
        const when = inRound.round ? `${inYear} round ${inRound.round}` : String(inYear);
        const cutoffs = await trx
          .selectFrom('cutoffs')
          .select('year')
          .where((eb) => eb.and(filter))
          .execute();
        if (cutoffs.length === 0) throw new Error(`There are no cutoffs of ${when}.`);
        const deletion = trx.deleteFrom('cutoffs').where((eb) => eb.and(filter));
        return { what: `${formatCount(cutoffs.length, 'cutoff')} of ${when}`, cutoffs, deletion };
      })
    );
  withExamples(command, 'remove cutoffs 2025 --round 2 --yes');
}
