import { formatCount } from '@mcg/core';

import type { Draft } from '../../directory/edit/draft';
import { looseId } from '../cells';
import { STATE_NOT_KNOWN } from '../institutes/facts';
import { type Place, type Problems, quoted } from '../problems';
import type { Row } from '../read/rows';
import { stateOf } from '../spellings';
import { distinctIn, putGiven } from './rows';

/** Refuses an ID that is a known one in another letter case, or without its leading zeros. */
function checkIds<Key extends string>(
  key: Key,
  stored: Record<Key, string>[],
  given: readonly (Place & Record<Key, string>)[],
  problems: Problems
): void {
  const known = new Map(stored.map((row) => [looseId(row[key]), row[key]]));
  for (const row of given) {
    const existing = known.get(looseId(row[key])) ?? row[key];
    known.set(looseId(existing), existing);
    if (existing === row[key]) continue;
    const cause = `${quoted(row[key])} differs from ${quoted(existing)} only in letter case or leading zeros`;
    problems.inCell(row, key, cause);
  }
}

export function addCourses(draft: Draft, rows: Row<'courses'>[], problems: Problems): void {
  checkIds('code', draft.courses.all(), rows, problems);
  for (const row of distinctIn(draft, 'courses', rows, problems).values())
    putGiven(draft.courses, row);
}

/** Adds and corrects the colleges and their aliases, and gives notes for staff. */
export function addColleges(draft: Draft, rows: Row<'colleges'>[], problems: Problems) {
  checkIds('id', draft.colleges.all(), rows, problems);
  const current = rows.filter(({ id }) => !draft.mergedColleges.get({ formerId: id }));
  const colleges = [...distinctIn(draft, 'colleges', current, problems).values()];
  const oddStates = new Set<string>();
  for (const row of colleges) {
    const { before, after } = putGiven(draft.colleges, row);
    const isOdd = !stateOf(after.state) && after.state !== STATE_NOT_KNOWN;
    if (isOdd && after.state !== before?.state) oddStates.add(after.state);
  }

  const named = new Set(current.flatMap(({ id, aliases }) => (aliases ? id : [])));
  draft.aliases.deleteWhere(({ collegeId }) => named.has(collegeId));
  for (const { id, aliases = [] } of current) {
    for (const alias of aliases) draft.aliases.put({ collegeId: id, alias });
  }

  const merged = rows.length - current.length;
  const renamed = new Set(
    draft.aliases.changes().map(({ before, after }) => (before ?? after)?.collegeId)
  );
  return [
    ...[...oddStates].map(
      (state) =>
        `${quoted(state)} is not a known state or union territory. It is stored as written.`
    ),
    ...(merged > 0
      ? [`Passed over ${formatCount(merged, 'row')} of colleges that were merged into others.`]
      : []),
    ...(renamed.size > 0 ? [`New aliases for ${formatCount(renamed.size, 'college')}.`] : []),
  ];
}
