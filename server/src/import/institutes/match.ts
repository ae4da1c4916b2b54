import type { CollegeFacts } from '@mcg/core';

import { groupBy } from '../../database/rows';
import { readableName } from './names';
import { presentTownName } from './places';
import { type Scored, likeness, overlap, runsOf, searchIn } from './similarity';
import { type Institute, spelledForComparing, withoutCommonWords } from './text';

const CANDIDATES = 8;
/** Far more than any PIN has. It keeps the work in step with the number of texts. */
const MAX_AT_ONE_PIN = 100;
/** A street's name shorter than this is too little to rule a match out. */
const MIN_TELLING_STREET = 6;
const MIN_DISTINCTIVE_NAME = 5;

/** Gives, for an institute, those of `known` that may be it: in its state, and the likeliest first. */
export function candidatesAmong<Known extends Institute>(
  known: readonly Known[]
): (institute: Institute) => Scored<Known>[] {
  const runsOfInstitute = ({ name, address }: Institute) =>
    runsOf(withoutCommonWords(name), address);
  const search = searchIn(known, runsOfInstitute);
  const byPin = groupBy(known, ({ pin }) => pin);
  const byName = groupBy(known, ({ name }) => name);
  return (institute) => {
    const { state, pin } = institute;
    const mayBeIt = (other: Known) =>
      other !== institute && (!state || !other.state || other.state === state);
    const found = search(runsOfInstitute(institute)).filter(({ item }) => mayBeIt(item));
    const scores = new Map(found.map(({ item, score }) => [item, score]));
    const atPin = pin ? (byPin.get(pin)?.slice(0, MAX_AT_ONE_PIN) ?? []) : [];
    const namesakes = byName.get(institute.name)?.filter(mayBeIt).slice(0, CANDIDATES) ?? [];
    const items = new Set([
      ...found.slice(0, CANDIDATES).map(({ item }) => item),
      ...atPin,
      ...namesakes,
    ]);
    return [...items]
      .filter((item) => item !== institute)
      .map((item) => ({ item, score: scores.get(item) ?? 0 }))
      .sort((a, b) => b.score - a.score || a.item.key.localeCompare(b.item.key));
  };
}

/** A dropped letter ("Collge") makes no other name. Initials, numbers and short names must be equal. */
function haveOneName({ name: one }: Institute, { name: other }: Institute): boolean {
  const [shorter, longer] = one.length < other.length ? [one, other] : [other, one];
  if (shorter === longer) return true;
  const at = longer.split('').findIndex((letter, index) => letter !== shorter[index]);
  const isInsideWord = at >= 4 && at < shorter.length && !/\d/.test(longer.charAt(at));
  return shorter.length >= 15 && isInsideWord && longer.slice(at + 1) === shorter.slice(at);
}

/** A name may gain its town or "and Hospital", or stay on as "formerly known as". */
function growsInto({ name }: Institute, other: Institute): boolean {
  const town = spelledForComparing(other.town ?? '');
  const isLonger = [town, 'hospital', `hospital${town}`].some((end) => other.name === name + end);
  return isLonger || other.spelled.replace('knownas', '').includes(`formerly${name}`);
}

/** One address may give the town and another its district, so each must lack the other's. */
function areInTwoTowns(one: Institute, other: Institute): boolean {
  const lacks = ({ spelled }: Institute, town: string) =>
    !spelled.includes(spelledForComparing(town));
  if (!one.town || !other.town || one.town === other.town) return false;
  return lacks(one, other.town) && lacks(other, one.town);
}

const agreeOnStreet = (one: Institute, other: Institute) =>
  overlap(one.street, other.street) >= 0.5;

const differOnStreet = (one: Institute, other: Institute) =>
  !agreeOnStreet(one, other) &&
  Math.min(one.street.length, other.street.length) >= MIN_TELLING_STREET;

/**
 * Whether two texts plainly name one institute. Neither a name nor an address is enough alone:
 * dozens of colleges share a name, and two colleges can share a campus.
 */
export function isClearlySame(one: Institute, { item: other, score }: Scored<Institute>): boolean {
  if (differOnStreet(one, other)) return false;
  if (one.pin && one.pin === other.pin) {
    return haveOneName(one, other) || growsInto(one, other) || growsInto(other, one);
  }
  if (!haveOneName(one, other)) return false;
  const isSameText = one.spelled === other.spelled;
  const isGeneric = withoutCommonWords(one.name) === '';
  if (one.pin && other.pin) {
    // A PIN can be mistyped. But a hospital, unlike a college, may have a branch in the next street.
    const hasNoBranches = isSameText && !isGeneric && one.name.includes('college');
    const inOneDistrict = one.pin.slice(0, 3) === other.pin.slice(0, 3);
    return inOneDistrict && (hasNoBranches || (score >= 0.8 && agreeOnStreet(one, other)));
  }
  if (isSameText) return !isGeneric || Boolean(one.town) || one.street.length >= MIN_TELLING_STREET;
  return score >= 0.6 && !areInTwoTowns(one, other);
}

/** Whether a text that is clearly like all of these says too little to tell them apart. */
export function spansTwoPlaces(text: Institute, likeIt: readonly Institute[]): boolean {
  const pins = new Set(likeIt.flatMap(({ pin }) => pin ?? []));
  const streetsDiffer = likeIt.some((one) => likeIt.some((other) => differOnStreet(one, other)));
  return (!text.pin && pins.size > 1) || (text.street.length < MIN_TELLING_STREET && streetsDiffer);
}

/** How far the best of several clear matches must lead, in likeness of the whole text. */
const MIN_LEAD = 0.1;

/**
 * The one text of MCC's list that an institute clearly is. An institute may be listed twice in like
 * words, so of several it takes the one that equals it, begins as it does or is much the nearest.
 */
export function clearMatch<Known extends Institute>(
  institute: Institute,
  candidates: readonly Scored<Known>[]
): Known | undefined {
  const clear = candidates
    .filter((found) => isClearlySame(institute, found))
    .map(({ item }) => item);
  if (clear.length < 2) return clear[0];
  const continuing = clear.filter(({ spelled }) => spelled.startsWith(institute.spelled));
  const equal = continuing.filter(({ spelled }) => spelled === institute.spelled);
  for (const [only, another] of [equal, continuing]) if (only && !another) return only;
  const [best, next] = clear
    .map((item) => ({ item, score: likeness(institute.spelled, item.spelled) }))
    .sort((a, b) => b.score - a.score);
  return best && next && best.score - next.score >= MIN_LEAD ? best.item : undefined;
}

/**
 * Gives the one college that an institute clearly is, among colleges that staff loaded with no
 * address: it alone has that name in that state and town. A name may end in its town.
 */
export function namesakeAmong(
  colleges: readonly CollegeFacts[]
): (institute: Institute) => CollegeFacts | undefined {
  const nameIn = (state = '', name = '', town = '') =>
    `${state} ${name.replace(new RegExp(`${spelledForComparing(town)}$`), '')}`;
  const byName = groupBy(colleges, ({ state, name, city }) =>
    nameIn(state, spelledForComparing(name.replace(/,.*/, '')), city ?? '')
  );
  return ({ state, name, text, town, spelled }) => {
    const named = new Set(
      [name, spelledForComparing(readableName(text))].flatMap((each) => [
        nameIn(state, each),
        nameIn(state, each, town),
      ])
    );
    const isDistinctive = withoutCommonWords(name).length >= MIN_DISTINCTIVE_NAME;
    const [only, another] = [...named]
      .flatMap((key) => byName.get(key) ?? [])
      .filter((college) => {
        // What follows the comma in "Apollo Hospital, Jubilee Hills" tells a branch from the others.
        const [, ...branch] = college.name
          .split(',')
          .filter((part) => part.trim() !== college.city);
        if (!branch.every((part) => spelled.includes(spelledForComparing(part)))) return false;
        if (college.city && town) return presentTownName(college.city, college.state) === town;
        if (college.city && spelled.includes(spelledForComparing(college.city))) return true;
        return isDistinctive && name.includes('college');
      });
    return another ? undefined : only;
  };
}
