import type { Command } from 'commander';

import { formatCount } from '@mcg/core';

import type { Draft } from '../../directory/edit/draft';
import { removeCollege, removeCourse, removeCutoffs } from '../../directory/edit/remove';
import { identifier, text } from '../../import/cells';
import { quoted } from '../../import/problems';
import { quotaNamed } from '../../import/quotas';
import { round, year } from '../../import/read/seatColumns';
import { type Context, parseWith, withExamples } from '../context';
import { YES, editDirectory } from '../editDirectory';

const OWNERS = [
  {
    noun: 'college',
    key: 'id',
    example: '700107',
    find: (draft: Draft, id: string) => draft.colleges.get({ id }),
    removeOwner: removeCollege,
  },
  {
    noun: 'course',
    key: 'code',
    example: 'MD-ANATOMY',
    find: (draft: Draft, code: string) => draft.courses.get({ code }),
    removeOwner: removeCourse,
  },
];

interface CutoffOptions {
  yes?: boolean;
  round?: number;
  quota?: string;
}

function removeCutoffsOf(draft: Draft, inYear: number, options: CutoffOptions): string {
  const declared = draft.quotas.all().map(({ name }) => name);
  const quota = options.quota && quotaNamed(declared, options.quota);
  const { length } = removeCutoffs(
    draft,
    (row) =>
      row.year === inYear &&
      row.round === (options.round ?? row.round) &&
      row.quota === (quota ?? row.quota)
  );
  const when = options.round ? `${inYear} round ${options.round}` : String(inYear);
  const which = quota ? `${when}, ${quota}` : when;
  if (length === 0) throw new Error(`There are no cutoffs of ${which}.`);
  return `${formatCount(length, 'cutoff')} of ${which}`;
}

/** An import cannot take back a mistyped ID or year, since no later file names it. */
export function addRemoveCommands(program: Command, context: Context): void {
  const group = program
    .command('remove')
    .description('take back a college, a course or cutoffs that were imported by mistake');
  withExamples(group, 'remove college 700107', 'remove cutoffs 2025 --round 2');
  const remove = (yes: boolean | undefined, edit: (draft: Draft) => string) =>
    editDirectory(context, { yes, does: 'removes', did: 'Removed', noun: 'removal' }, edit);

  for (const { noun, key, example, find, removeOwner } of OWNERS) {
    const command = group
      .command(noun)
      .description(`remove a ${noun} with its seats, costs and cutoffs`)
      .argument(`<${key}>`, `its ${key}`, parseWith(identifier))
      .option(...YES)
      .action((id: string, { yes }: { yes?: boolean }) =>
        remove(yes, (draft) => {
          const found = find(draft, id);
          if (!found) throw new Error(`There is no ${noun} ${quoted(id)}.`);
          const { length } = removeOwner(draft, id);
          return `${id} ${found.name}, with its seats and ${formatCount(length, 'cutoff')}`;
        })
      );
    withExamples(command, `remove ${noun} ${example} --yes`);
  }

  const command = group
    .command('cutoffs')
    .description('remove the cutoffs of a year, or of one of its rounds or quotas')
    .argument('<year>', 'the year', parseWith(year))
    .option('--round <round>', 'only this round', parseWith(round))
    .option('--quota <quota>', 'only this quota', parseWith(text))
    .option(...YES)
    .action((inYear: number, options: CutoffOptions) =>
      remove(options.yes, (draft) => removeCutoffsOf(draft, inYear, options))
    );
  withExamples(command, 'remove cutoffs 2025 --round 2 --yes', 'remove cutoffs 2025 --quota NRI');
}
