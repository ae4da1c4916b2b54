import type { Tables } from '../../database/tables';
import { presentIdIn } from '../mergedIds';
import type { Draft } from './draft';

type Cutoff = Tables['cutoffs'];

/** The allotted ranks behind them go too, or a later merge would bring them back. */
export function removeCutoffs(draft: Draft, goes: (cutoff: Cutoff) => boolean): Cutoff[] {
  draft.allottedRanks.deleteWhere(goes);
  return draft.cutoffs.deleteWhere(goes);
}

/** Gives the cutoffs that went with it. */
export function removeCollege(draft: Draft, id: string): Cutoff[] {
  const presentId = presentIdIn(draft.mergedColleges.all());
  const isIts = ({ collegeId }: { collegeId: string }) => presentId(collegeId) === id;
  draft.colleges.delete({ id });
  draft.inferredColleges.delete({ id });
  draft.listedInstitutes.deleteWhere(({ code }) => presentId(code) === id);
  for (const table of [draft.seats, draft.aliases, draft.costs, draft.mergedColleges]) {
    table.deleteWhere(isIts);
  }
  return removeCutoffs(draft, isIts);
}

/** Gives the cutoffs that went with it. */
export function removeCourse(draft: Draft, code: string): Cutoff[] {
  const isIts = ({ courseCode }: { courseCode: string }) => courseCode === code;
  draft.courses.delete({ code });
  draft.seats.deleteWhere(isIts);
  draft.costs.deleteWhere(isIts);
  return removeCutoffs(draft, isIts);
}
