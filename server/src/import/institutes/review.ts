import { isMccCode } from '@mcg/core';

import type { Draft } from '../../directory/edit/draft';
import { presentIdIn } from '../../directory/mergedIds';
import { type Problems, quoted } from '../problems';
import type { Row } from '../read/rows';
import { textsOfColleges } from './facts';
import { candidatesAmong } from './match';
import { mergerFor } from './merge';
import { type Scored, likeness } from './similarity';
import { type Institute, instituteText, isMadeUpId, parseInstitute } from './text';

const PAIRS_FOR_A_COLLEGE = 3;

type Entry = Institute & { collegeId: string };

/** With no list of institutes every college has a made-up id, so two of those must be more alike. */
function likelihoodOf(entry: Entry, { item: other, score }: Scored<Entry>): number {
  const shares = (fact: 'pin' | 'town') =>
    Number(entry[fact] !== undefined && entry[fact] === other[fact]);
  const holdsName = Number(other.name.includes(entry.name) || entry.name.includes(other.name));
  const names = (likeness(entry.name, other.name) + holdsName) / 2;
  const likelihood = score + 0.2 * shares('pin') + 0.1 * shares('town') + 0.35 * names;
  return likelihood >= (isMadeUpId(other.collegeId) ? 0.9 : 0.35) ? likelihood : 0;
}

/** The pairs of colleges that may be one, and that staff have not answered. */
export function likelyPairs(draft: Draft): [Entry, Entry][] {
  const texts = textsOfColleges(draft);
  const entries = draft.colleges
    .all()
    .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id))
    .flatMap(({ id, name, city, state }) => {
      const own = texts.get(id) ?? [instituteText([name, city, state].filter(Boolean).join(', '))];
      return own.map((text) => ({ ...parseInstitute(text), collegeId: id }));
    });
  const candidatesFor = candidatesAmong(entries);
  const presentId = presentIdIn(draft.mergedColleges.all());
  const pairKey = (...ids: string[]) => ids.map(presentId).sort().join('\n');
  const settled = new Set(
    draft.distinctColleges.all().map((row) => pairKey(row.collegeId, row.otherId))
  );
  // A college with an id of staff's own is paired only with one from MCC's list.
  const isOpen = (id: string, other: string) =>
    isMadeUpId(id) || (isMccCode(other) && texts.has(other));

  const pairs: [Entry, Entry][] = [];
  for (const entry of entries.filter(({ collegeId }) => !isMccCode(collegeId))) {
    const likeliest = candidatesFor(entry)
      .filter(
        ({ item }) => item.collegeId !== entry.collegeId && isOpen(entry.collegeId, item.collegeId)
      )
      .map((found) => ({ other: found.item, likelihood: likelihoodOf(entry, found) }))
      .filter(({ likelihood }) => likelihood > 0)
      .sort((a, b) => b.likelihood - a.likelihood)
      .filter(
        ({ other }, at, all) => all.findIndex((it) => it.other.collegeId === other.collegeId) === at
      );
    for (const { other } of likeliest.slice(0, PAIRS_FOR_A_COLLEGE)) {
      const key = pairKey(entry.collegeId, other.collegeId);
      if (!settled.has(key)) pairs.push([entry, other]);
      settled.add(key);
    }
  }
  return pairs;
}

export const reviewSheet = (pairs: readonly [Entry, Entry][]): string[][] => [
  ['same', 'collegeId', 'college', 'otherCollegeId', 'otherCollege'],
  ...pairs.map(([one, other]) => ['', one.collegeId, one.text, other.collegeId, other.text]),
];

/** Records the answered rows of review sheets, for `refile` to act on. */
export function recordAnswers(draft: Draft, rows: readonly Row<'review'>[], problems: Problems) {
  const merge = mergerFor(draft);
  const presentId = (id: string) => presentIdIn(draft.mergedColleges.all())(id);
  const exists = (id: string) => draft.colleges.get({ id }) ?? draft.instituteTexts.get({ id });
  const answered = rows.filter(({ same }) => same !== undefined);

  for (const row of answered) {
    const [one, other] = [presentId(row.collegeId), presentId(row.otherCollegeId)];
    const unknown = [one, other].find((id) => !exists(id));
    if (unknown) {
      const column = unknown === one ? 'collegeId' : 'otherCollegeId';
      problems.inCell(row, column, `there is no college ${quoted(unknown)}`);
    } else if (row.same === 'no') {
      draft.distinctColleges.put({ collegeId: row.collegeId, otherId: row.otherCollegeId });
    } else if (one !== other && one !== row.collegeId && !isMadeUpId(one) && !isMadeUpId(other)) {
      const cause = `${row.collegeId} is ${one} already, so this would join ${one} and ${other}. Say yes to one of them, or use "merge"`;
      problems.inCell(row, 'same', cause);
    } else if (one !== other) {
      merge(one, other);
    }
  }
  return answered.length;
}
