import { isMccCode } from '@mcg/core';

import type { ListedCollege } from './college';
import { initialsOf } from './initials';
import { foldText } from './matchesWords';
import { spellingsOf, usualSpelling } from './otherSpellings';

/** A college with what a search reads, worked out once and not at every keystroke. */
export type IndexedCollege = ListedCollege & {
  foldedName: string;
  /** Its aliases, place and code, and the other spellings of its words. Each follows a space. */
  otherWords: string;
  initials: string;
  /** The words of its name and of each alias, in their usual spellings. */
  fullNames: string[][];
  /** The other colleges with this name in this place, usually one institute's second MCC code. */
  twins: Pick<ListedCollege, 'id' | 'name' | 'courseCodes'>[];
};

export const FILLER_WORDS = ['of', 'and', 'the', 'for', 'dr'];

export const withoutFillers = (words: readonly string[]): string[] =>
  words.filter((word) => word !== '' && !FILLER_WORDS.includes(word));

/** "UP" and "TN". */
const shortState = (words: string[]) =>
  words.length === 2 ? words.map((word) => word.charAt(0)).join('') : '';

function indexCollege(college: ListedCollege): IndexedCollege {
  const { id, name, city, state, aliases } = college;
  const foldedName = foldText(name);
  const names = [foldedName, ...aliases.map(foldText)].map((text) => text.split(' '));
  const stateWords = withoutFillers(foldText(state).split(' '));
  const words = [...names.flat(), ...foldText(city ?? '').split(' '), ...stateWords];
  const others = [...words.flatMap(spellingsOf), shortState(stateWords), isMccCode(id) ? id : ''];
  return {
    ...college,
    foldedName,
    otherWords: ` ${others.join(' ')}`,
    initials: initialsOf(city && name.endsWith(` ${city}`) ? name.slice(0, -city.length) : name),
    fullNames: names.map((each) => withoutFillers(each).map(usualSpelling)),
    twins: [],
  };
}

/** The same for "Dr. B. C. Roy Hospital, Kolkata" and "Dr BC Roy Hospital" in Kolkata. */
function lookOf({ foldedName, city, state }: IndexedCollege): string {
  const place = foldText(city ?? '');
  const name = foldedName.endsWith(` ${place}`) ? foldedName.slice(0, -place.length) : foldedName;
  return `${name.replaceAll(' ', '')}|${place}|${state}`;
}

const twinOf = ({ id, name, courseCodes }: ListedCollege) => ({ id, name, courseCodes });

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Sorted by name, whatever its case and punctuation, and namesakes by place. */
export function indexColleges(colleges: readonly ListedCollege[]): IndexedCollege[] {
  const indexed = colleges
    .map(indexCollege)
    .sort(
      (a, b) =>
        compare(a.foldedName, b.foldedName) ||
        compare(a.city ?? a.state, b.city ?? b.state) ||
        compare(a.id, b.id)
    );
  const byLook = new Map<string, IndexedCollege[]>();
  for (const college of indexed) {
    const look = lookOf(college);
    const alike = byLook.get(look) ?? [];
    for (const twin of alike) {
      twin.twins.push(twinOf(college));
      college.twins.push(twinOf(twin));
    }
    byLook.set(look, [...alike, college]);
  }
  return indexed;
}
