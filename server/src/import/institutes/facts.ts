import { MAX_KEY_LENGTH, type Management, PAID_QUOTAS, SEPARATE_MERIT_QUOTA } from '@mcg/core';

import { groupBy } from '../../database/rows';
import type { Tables } from '../../database/tables';
import type { Draft } from '../../directory/edit/draft';
import { LAYOUTS } from '../../directory/edit/layouts';
import { presentIdIn } from '../../directory/mergedIds';
import { isGenericName, placeOf, quarterOf, readableName, wordMenderFor } from './names';
import { type InstituteText, byLegibility, parseInstitute, spelledForComparing } from './text';

export const STATE_NOT_KNOWN = 'Not known';

/** The first that fits counts. It follows counselling: a Delhi University college is central. */
const MANAGEMENT_SIGNS: [Management, quotas: string[], name?: RegExp][] = [
  ['deemed', PAID_QUOTAS, /\bdeemed\b/i],
  [
    'central',
    ['Delhi University', 'IP University', 'AMU', 'BHU', SEPARATE_MERIT_QUOTA],
    /\b(esic?|employees?'? state insurance|railways?|military|army|air force|naval|armed forces|command hospital)\b/i,
  ],
  [
    'government',
    ['All India'],
    /\b(government|govt|gmers|municipal|sdh|^general hospital|autonomous state|(district|civil|sadar|area|taluka?|state general|sub[ -]?divisional|sub[ -]?division|head ?quarters?)( \w+)? hospital)\b/i,
  ],
  [
    'private',
    [],
    /\b(pvt|private)\b|^(apollo|fortis|max|medanta|aster|yashoda|medicover|wockhardt|hcg|rainbow|kauvery|sahyadri|narayana|(manipal|care) hospitals?)\b/i,
  ],
];

function managementOf(name: string, quotas = new Set<string>()): Management | null {
  const fits = ([, signs, pattern]: (typeof MANAGEMENT_SIGNS)[number]) =>
    signs.some((quota) => quotas.has(quota)) || pattern?.test(name);
  return MANAGEMENT_SIGNS.find(fits)?.[0] ?? null;
}

function setsBy<Row>(rows: Row[], keyOf: (row: Row) => string, valueOf: (row: Row) => string) {
  return new Map(
    [...groupBy(rows, keyOf)].map(([key, group]) => [key, new Set(group.map(valueOf))])
  );
}

/** Each college's texts, the one to name it by first: MCC's latest list, then the most legible. */
export function textsOfColleges(draft: Draft): Map<string, InstituteText[]> {
  const presentId = presentIdIn(draft.mergedColleges.all());
  const listed = draft.listedInstitutes
    .all()
    .map((row) => ({
      ...row,
      collegeId: presentId(row.code),
      isOwn: presentId(row.code) === row.code,
    }))
    .sort((a, b) => Number(b.isOwn) - Number(a.isOwn) || b.latest - a.latest || byLegibility(a, b));
  const used = setsBy(
    draft.allottedRanks.all(),
    ({ textId }) => textId,
    ({ collegeId }) => collegeId
  );
  const allotted = draft.instituteTexts
    .all()
    .sort(byLegibility)
    .flatMap((text) => [...(used.get(text.id) ?? [])].map((collegeId) => ({ ...text, collegeId })));
  return groupBy([...listed, ...allotted], ({ collegeId }) => collegeId);
}

function inferFacts(draft: Draft): Tables['inferredColleges'][] {
  const texts = textsOfColleges(draft);
  const mend = wordMenderFor([...texts.values()].flat().map(({ text }) => text));
  const quotas = setsBy(
    draft.cutoffs.all(({ collegeId }) => texts.has(collegeId)),
    ({ collegeId }) => collegeId,
    ({ quota }) => quota
  );
  const colleges = [...texts].map(([id, own]) => {
    const institutes = own.map((text) => parseInstitute({ ...text, text: mend(text.text) }));
    const first = <Value>(valueOf: (institute: (typeof institutes)[number]) => Value) =>
      institutes.map(valueOf).find((value) => value);
    const placed = institutes.find(({ town, city }) => town && town === city);
    const name = first(({ text }) => readableName(text)) ?? id;
    return {
      id,
      name,
      state: first(({ state }) => state) ?? STATE_NOT_KNOWN,
      city: placed?.city ?? first(({ city }) => city) ?? null,
      management: managementOf(institutes[0]?.text.replace(/,.*/, '') ?? '', quotas.get(id)),
      place: placed?.town ?? first(placeOf),
      pin: first(({ pin }) => pin),
      quarter: first(quarterOf),
    };
  });

  const named = groupBy(colleges, ({ name }) => spelledForComparing(name));
  return colleges.map(({ id, name, state, city, management, place, pin, quarter }) => {
    const spelled = spelledForComparing(name);
    const namesakes = named.get(spelled) ?? [];
    const isShared = isGenericName(name) || namesakes.length > 1;
    // At one PIN they are more likely one institute under two codes, which should read the same.
    const isBranch = namesakes.some(
      (other) => place && other.place === place && pin && other.pin && other.pin !== pin
    );
    const added = [isBranch && quarter !== place && quarter, isShared && place].filter(
      (part) => part && !spelled.includes(spelledForComparing(part))
    );
    const fullName = [name, ...added].join(', ').slice(0, MAX_KEY_LENGTH).trim();
    return { id, name: fullName, state, city, management };
  });
}

/** The facts of a college that staff gave or corrected, and that no import changes. */
export function staffFactsOf(draft: Draft, college: Tables['colleges']) {
  const inferred = draft.inferredColleges.get(college);
  return LAYOUTS.inferredColleges.facts.filter(
    (fact) => college[fact] !== (inferred?.[fact] ?? null)
  );
}

/** Reads each college's name, state, city and management from its texts and its quotas. */
export function updateInferredFacts(draft: Draft): void {
  for (const facts of inferFacts(draft)) {
    const college = draft.colleges.get({ id: facts.id });
    if (!college) continue;
    const staffs = staffFactsOf(draft, college);
    const last = draft.inferredColleges.get(facts);
    const keptFrom = (row?: Partial<Tables['inferredColleges']>) =>
      Object.fromEntries(staffs.map((fact) => [fact, row?.[fact] ?? null]));
    draft.colleges.put({ ...college, ...facts, ...keptFrom(college) } as Tables['colleges']);
    draft.inferredColleges.put({ ...facts, ...keptFrom(last) });
  }
}

/** A college whose facts `updateInferredFacts` is yet to fill in. */
export function addBlankCollege(draft: Draft, id: string): void {
  if (draft.colleges.get({ id })) return;
  const blank = { id, name: id, state: STATE_NOT_KNOWN, city: null, management: null };
  draft.colleges.put({ ...blank, established: null });
  draft.inferredColleges.put(blank);
}
