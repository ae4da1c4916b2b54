import { groupBy } from '../../database/rows';
import type { Tables } from '../../database/tables';
import { type Draft, DraftTable } from '../../directory/edit/draft';
import { LAYOUTS } from '../../directory/edit/layouts';
import { presentIdIn } from '../../directory/mergedIds';
import { addBlankCollege, staffFactsOf } from './facts';
import { placeTexts } from './placement';
import { isMadeUpId } from './text';

type Cutoff = Tables['cutoffs'];

/** The largest rank of each seat and round. */
export function closingRanksOf<Row extends Cutoff>(rows: Iterable<Row>): DraftTable<Row> {
  const closing = new DraftTable<Row>(LAYOUTS.cutoffs);
  for (const row of rows) {
    if (row.closingRank > (closing.get(row)?.closingRank ?? 0)) closing.put(row);
  }
  return closing;
}

/** Moves allotted ranks to the colleges that their texts now have, and the cutoffs with them. */
function moveRanks(draft: Draft, collegeOf: (row: Tables['allottedRanks']) => string) {
  const ranks = draft.allottedRanks.all();
  const moving = ranks.filter((row) => collegeOf(row) !== row.collegeId);
  const touched = new Set(moving.flatMap((row) => [row.collegeId, collegeOf(row)]));
  const closingRanksNow = () =>
    closingRanksOf<Cutoff>(draft.allottedRanks.all().filter((row) => touched.has(row.collegeId)));

  const before = closingRanksNow();
  for (const row of moving) draft.allottedRanks.put({ ...row, collegeId: collegeOf(row) });
  const after = closingRanksNow();
  const isFromAllotments = (row: Cutoff) =>
    draft.cutoffs.areSame(draft.cutoffs.get(row), before.get(row));
  for (const row of before.all()) {
    if (!after.get(row) && isFromAllotments(row)) draft.cutoffs.delete(row);
  }
  for (const row of after.all()) {
    if (after.areSame(row, before.get(row))) continue;
    addBlankCollege(draft, row.collegeId);
    const stored = draft.cutoffs.get(row)?.closingRank ?? 0;
    if (isFromAllotments(row) || stored < row.closingRank) draft.cutoffs.put(row);
  }
  return before;
}

/** Moves what staff loaded for a merged college to the college that it went into. */
function moveStaffData(draft: Draft, moves: Map<string, string>, allotted: DraftTable<Cutoff>) {
  function moveRows<Row extends { collegeId: string }>(
    table: DraftTable<Row>,
    wins: (row: Row, present: Row) => boolean = () => false
  ) {
    for (const row of table.deleteWhere(({ collegeId }) => moves.has(collegeId))) {
      const moved = { ...row, collegeId: moves.get(row.collegeId) ?? row.collegeId };
      const present = table.get(moved);
      if (!present || wins(row, present)) table.put(moved);
    }
  }
  moveRows(draft.aliases);
  moveRows(draft.costs);
  moveRows(draft.seats, (_, present) => present.seats === null);
  moveRows(draft.cutoffs, (row, { closingRank }) => {
    const correctsIt = allotted.get(row)?.closingRank === closingRank;
    return correctsIt || row.closingRank > closingRank;
  });

  for (const [formerId, id] of moves) {
    addBlankCollege(draft, id);
    const [former, college] = [draft.colleges.get({ id: formerId }), draft.colleges.get({ id })];
    if (!former || !college) continue;
    const own = staffFactsOf(draft, college);
    const handed = staffFactsOf(draft, former).filter((fact) => !own.includes(fact));
    const established = college.established ?? former.established;
    const facts = Object.fromEntries(handed.map((fact) => [fact, former[fact]]));
    draft.colleges.put({ ...college, ...facts, established });
    draft.colleges.delete(former);
    draft.inferredColleges.delete(former);
  }
}

/**
 * Files everything under the college that it now belongs to, after new texts, a list of institutes
 * or staff's decisions. Gives the college of a text's course, and the colleges that were merged.
 */
export function refile(draft: Draft) {
  const placements = placeTexts(draft);
  const merges = groupBy(draft.mergedColleges.all(), ({ byStaff }) => byStaff);
  const decided = presentIdIn(merges.get(1) ?? []);
  const presentId = (id: string) => placements.get(decided(id))?.collegeId ?? decided(id);
  const dnbCourses = new Set(
    draft.courses.all().flatMap(({ code, degree }) => (degree.startsWith('DNB') ? code : []))
  );
  function collegeOf({ textId, courseCode }: { textId: string; courseCode: string }) {
    const { collegeId = textId, dnbCollegeId } = placements.get(textId) ?? {};
    return (dnbCourses.has(courseCode) ? dnbCollegeId : undefined) ?? collegeId;
  }

  for (const { code } of draft.listedInstitutes.all()) addBlankCollege(draft, presentId(code));
  const allotted = moveRanks(draft, collegeOf);
  const gone = draft.colleges.all().filter(({ id }) => presentId(id) !== id);
  moveStaffData(draft, new Map(gone.map(({ id }) => [id, presentId(id)])), allotted);

  const formerIds = [
    ...gone.map(({ id }) => id),
    ...(merges.get(0) ?? []).map((row) => row.formerId),
  ];
  for (const formerId of formerIds.filter((id) => isMadeUpId(id) && decided(id) === id)) {
    const collegeId = presentId(formerId);
    if (collegeId === formerId) draft.mergedColleges.delete({ formerId });
    else draft.mergedColleges.put({ formerId, collegeId, byStaff: 0 });
  }
  return { collegeOf, presentId, merged: gone.length };
}
