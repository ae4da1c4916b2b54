import type { Tables } from '../../database/tables';
import { type Draft, DraftTable } from '../../directory/edit/draft';
import { LAYOUTS } from '../../directory/edit/layouts';
import { courseFinderFor } from '../courseLabels';
import { addBlankCollege } from '../institutes/facts';
import { closingRanksOf } from '../institutes/refile';
import { type InstituteText, byLegibility, instituteText } from '../institutes/text';
import { type Place, type Problems, quoted } from '../problems';
import type { Row } from '../read/rows';
import { fold } from '../spellings';

type AllottedRank = Tables['allottedRanks'] & Place;

const moreLegible = <Text extends InstituteText>(text: Text, stored: Text | undefined) =>
  stored && byLegibility(stored, text) <= 0 ? stored : text;

export function addListedInstitutes(draft: Draft, rows: readonly Row<'institutes'>[]): void {
  const codes = new Set(rows.map(({ code }) => code));
  for (const row of draft.listedInstitutes.all()) {
    if (codes.has(row.code)) draft.listedInstitutes.put({ ...row, latest: 0 });
  }
  for (const { code, institute } of rows) {
    const row = { ...instituteText(institute), code, latest: 1 as const };
    draft.listedInstitutes.put({ ...moreLegible(row, draft.listedInstitutes.get(row)), latest: 1 });
  }
}

/** Stores the allotments' texts and courses, and gives the largest rank of each text's seats. */
export function readAllotments(
  draft: Draft,
  rows: readonly Row<'allotments'>[],
  problems: Problems
) {
  const findCourse = courseFinderFor(draft);
  const unreadLabels = new Set<string>();
  const textIds = new Map<string, string>();
  function idOfText(asWritten: string) {
    const text = instituteText(asWritten);
    draft.instituteTexts.put(moreLegible(text, draft.instituteTexts.get(text)));
    textIds.set(asWritten, text.id);
    return text.id;
  }

  const ranks = new DraftTable<AllottedRank>(LAYOUTS.allottedRanks);
  for (const row of rows) {
    const course = findCourse(row.course);
    if (!course) {
      const cause =
        `${quoted(row.course)} is not one known course. Say once which it is: ` +
        `medical-college-guide teach ${JSON.stringify(row.course)} DEGREE "SPECIALTY"`;
      if (!unreadLabels.has(fold(row.course))) problems.inCell(row, 'course', cause);
      unreadLabels.add(fold(row.course));
      continue;
    }
    if (!draft.courses.get(course)) draft.courses.put(course);
    const { source, line, year, round, quota, category, rank: closingRank } = row;
    const textId = textIds.get(row.institute) ?? idOfText(row.institute);
    const courseCode = course.code;
    const allotted = {
      source,
      line,
      textId,
      collegeId: '',
      courseCode,
      year,
      round,
      quota,
      category,
      closingRank,
    };
    if (closingRank > (ranks.get(allotted)?.closingRank ?? 0)) ranks.put(allotted);
  }
  return ranks.all();
}

export const listOf = ({ year, round, quota }: Tables['cutoffs']): string =>
  [year, round, quota].join('\n');

/**
 * Stores the ranks, and gives the cutoffs that they make. A file may hold only a part of its round,
 * so without `replace` it raises a closing rank and never lowers one. Nor does a rank that was
 * imported before overwrite staff's correction of it. `closing` is what the files alone give, and
 * `overruled` those of them that did not count.
 */
export function addAllottedRanks(draft: Draft, ranks: readonly AllottedRank[], replace: boolean) {
  const lists = new Set(ranks.map(listOf));
  const isInLists = (row: Tables['cutoffs']) => lists.has(listOf(row));
  if (replace) draft.allottedRanks.deleteWhere(isInLists);
  const earlier = closingRanksOf<Tables['cutoffs']>(draft.allottedRanks.all().filter(isInLists));
  for (const row of ranks) {
    addBlankCollege(draft, row.collegeId);
    const stored = draft.allottedRanks.get(row)?.closingRank ?? 0;
    if (row.closingRank > stored) draft.allottedRanks.put(row);
  }

  const closing = closingRanksOf(ranks).all();
  const overruled: (AllottedRank & { stored: number })[] = [];
  const cutoffs = closing.map((row) => {
    const stored = replace ? 0 : (draft.cutoffs.get(row)?.closingRank ?? 0);
    const known = earlier.get(row)?.closingRank ?? 0;
    const isNew = row.closingRank > known;
    const closingRank = isNew ? Math.max(stored, row.closingRank) : stored || known;
    if (closingRank === row.closingRank) return row;
    overruled.push({ ...row, stored: closingRank });
    return { ...row, closingRank };
  });
  return { closing, cutoffs, overruled };
}
