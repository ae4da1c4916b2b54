import { type Command, Option } from 'commander';

import { entitlements } from '../../import/cells';
import { round, year } from '../../import/read/seatColumns';
import { parseWith } from '../context';

export const hiddenRowsOption = (): Option =>
  new Option('--hidden-rows <what>', "what to do with a workbook's hidden rows and sheets").choices(
    ['load', 'skip']
  );

/** The options of `ReadOptions` and `ClassListOptions`, under the same names. */
export function addFileOptions(command: Command): void {
  command
    .option('--year <year>', 'the year, for files that do not say it', parseWith(year))
    .option('--round <round>', 'the round, for files that do not say it', parseWith(round))
    .addOption(hiddenRowsOption())
    .option(
      '--features, --entitlements <list>',
      'the features of new students whose rows name none: some of colleges, rankScope and assessment; or all, or none',
      parseWith(entitlements)
    )
    .option('--new-ids', 'give known students the enrollment IDs that the class list has for them')
    .option('--enable', 'enable the disabled students of the class list, unless it says otherwise')
    .option(
      '--passwords <file>',
      'where to write generated passwords (default: beside the class list)'
    );
}
