import { groupBy } from '../../database/rows';
import type { Tables } from '../../database/tables';
import type { Draft } from '../../directory/edit/draft';
import { presentIdIn } from '../../directory/mergedIds';
import { candidatesAmong, clearMatch, isClearlySame, namesakeAmong, spansTwoPlaces } from './match';
import { type Institute, isMadeUpId, parseInstitute } from './text';

/** The college of a text. MCC's list can give one text a second code, for its DNB courses. */
export interface Placement {
  collegeId: string;
  dnbCollegeId?: string;
}

const byId = (a: { id: string }, b: { id: string }) => a.id.localeCompare(b.id);

function apartIn(pairs: readonly Tables['distinctColleges'][]) {
  const apart = new Set(
    pairs.flatMap(({ collegeId: a, otherId: b }) => [`${a} ${b}`, `${b} ${a}`])
  );
  return (id: string, other: string) => apart.has(`${id} ${other}`);
}

/** Gives the college that a text clearly is, among MCC's list and staff's own colleges. */
function knownCollegesIn(draft: Draft): (text: Institute) => Placement | undefined {
  const rows = draft.listedInstitutes.all().sort((a, b) => a.code.localeCompare(b.code));
  const listedAs = groupBy(rows, ({ id }) => id);
  const listed = [...listedAs.values()].flatMap(([row]) => (row ? parseInstitute(row) : []));
  const candidatesFor = candidatesAmong(listed.sort(byId));
  const codes = new Set(rows.map(({ code }) => code));
  const namesakeOf = namesakeAmong(
    draft.colleges.all().filter(({ id }) => !codes.has(id) && !isMadeUpId(id))
  );

  return (text) => {
    const id = listedAs.has(text.id) ? text.id : clearMatch(text, candidatesFor(text))?.id;
    const [first, ...others] = listedAs.get(id ?? '') ?? [];
    // MCC numbered its university colleges before its DNB hospitals.
    if (first) return { collegeId: first.code, dnbCollegeId: others.at(-1)?.code };
    const namesake = namesakeOf(text);
    return namesake && { collegeId: namesake.id };
  };
}

/** For each text in question, the ids of the texts that are clearly it. A vague text is left out. */
function clearlyAlike(texts: readonly Institute[], isInQuestion: (id: string) => boolean) {
  const candidatesFor = candidatesAmong(texts);
  const alike = new Map<string, string[]>();
  for (const text of texts.filter(({ id }) => isInQuestion(id))) {
    const same = candidatesFor(text).flatMap((found) =>
      isClearlySame(text, found) ? found.item : []
    );
    if (!spansTwoPlaces(text, same))
      alike.set(
        text.id,
        same.map(({ id }) => id)
      );
  }
  return alike;
}

/**
 * Decides the college of every text that allotments have used, from all that is stored. So the
 * outcome does not depend on the order in which files came.
 *
 * What staff decided comes first, then a clear match with a known college. The remaining texts are
 * grouped where they clearly name one institute, and a group that is like no known college's text
 * is a college of its own.
 */
export function placeTexts(draft: Draft): Map<string, Placement> {
  const texts = draft.instituteTexts.all().sort(byId).map(parseInstitute);
  const decided = presentIdIn(draft.mergedColleges.all().filter(({ byStaff }) => byStaff));
  const areApart = apartIn(draft.distinctColleges.all());
  const findKnown = knownCollegesIn(draft);
  const groups = new Map(texts.map((text) => [text.id, [text]]));

  const known = new Map<string, Placement>();
  for (const text of texts) {
    const target = decided(text.id);
    const found = groups.has(target) ? findKnown(text) : { collegeId: target };
    if (found && !areApart(text.id, found.collegeId)) known.set(text.id, found);
  }

  function join(id: string, otherId: string, { always = false } = {}) {
    const [group, other] = [groups.get(id), groups.get(otherId)];
    if (!group || !other || group === other) return;
    if (!always && group.some((a) => other.some((b) => areApart(a.id, b.id)))) return;
    group.push(...other);
    for (const text of other) groups.set(text.id, group);
  }
  for (const { id } of texts) join(id, decided(id), { always: true });

  const alike = clearlyAlike(texts, (id) => !known.has(id));
  for (const [id, others] of alike) {
    for (const other of others) if (alike.has(other)) join(id, other);
  }
  const likeKnown = (id: string) => alike.get(id)?.flatMap((other) => known.get(other) ?? []) ?? [];

  const placements = new Map<string, Placement>();
  for (const group of new Set(groups.values())) {
    const ids = group.map(({ id }) => id).sort();
    const own = ids.flatMap((id) => known.get(id) ?? []);
    const options = (own.length > 0 ? own : ids.flatMap(likeKnown)).filter(
      ({ collegeId }) => !ids.some((id) => areApart(id, collegeId))
    );
    const agree = new Set(options.map(({ collegeId }) => decided(collegeId))).size === 1;
    const [option] = own.length > 0 || agree ? options : [];
    const placement = {
      collegeId: decided(option?.collegeId ?? ids.find((id) => decided(id) === id) ?? ''),
      dnbCollegeId: option?.dnbCollegeId && decided(option.dnbCollegeId),
    };
    for (const id of ids) placements.set(id, placement);
  }
  return placements;
}
