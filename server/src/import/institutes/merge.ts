import type { Draft } from '../../directory/edit/draft';
import { textsOfColleges } from './facts';
import { isMadeUpId } from './text';

/**
 * Gives a function that records staff's decision that two colleges are one, for `refile` to act on. The
 * first goes into the second, unless that would give up a real id for a made-up one.
 */
export function mergerFor(draft: Draft) {
  const texts = textsOfColleges(draft);
  return (one: string, other: string): { formerId: string; collegeId: string } => {
    const keepsOne = isMadeUpId(other) && !isMadeUpId(one);
    const [formerId, collegeId] = keepsOne ? [other, one] : [one, other];
    // The decision is stored for each text, since a later file may group the texts differently.
    const textIds = isMadeUpId(formerId) ? (texts.get(formerId) ?? []).map(({ id }) => id) : [];
    for (const id of [formerId, ...textIds]) {
      if (draft.mergedColleges.get({ formerId: id })?.byStaff) continue;
      draft.mergedColleges.put({ formerId: id, collegeId, byStaff: 1 });
    }
    draft.distinctColleges.delete({ collegeId: one, otherId: other });
    draft.distinctColleges.delete({ collegeId: other, otherId: one });
    return { formerId, collegeId };
  };
}
