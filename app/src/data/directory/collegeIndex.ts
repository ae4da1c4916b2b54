import { isMccCode } from '@mcg/core';

import type { ListedCollege } from './college';
import { initialsOf } from './initials';
import { foldText } from './matchesWords';
import { otherSpellings } from './otherSpellings';

type Twin = Pick<ListedCollege, 'id' | 'courseCodes'>;

/** A college with what a search reads, worked out once and not at every keystroke. */
export interface IndexedCollege extends ListedCollege {
  foldedName: string;
  /** The folded name without its spaces. */
  letters: string;
  /** Its aliases, place and code, and other spellings of its words. Each word follows a space. */
  otherWords: string;
  initials: string;
  /** The folded words of its name, and of each alias. */
  names: string[][];
  /** The other colleges with this name in this place, often one institute's second MCC code. */
  twins: Twin[];
}

const withOtherSpellings = (words: readonly string[]) =>
  words.map((word) => ` ${word}${otherSpellings(word)}`).join('');

function readPlace({ city, state }: ListedCollege) {
  const foldedCity = foldText(city ?? '');
  const stateWords = foldText(state)
    .split(' ')
    .filter((word) => word !== 'and');
  // "UP" and "TN".
  const short = stateWords.length === 2 ? stateWords.map((word) => word.charAt(0)).join('') : '';
  return {
    cityLetters: foldedCity.replaceAll(' ', ''),
    words: withOtherSpellings([...foldedCity.split(' '), ...stateWords, short]),
    /** The colleges here, by the letters of their names. */
    namesakes: new Map<string, IndexedCollege[]>(),
  };
}

function indexCollege(college: ListedCollege, placeWords: string): IndexedCollege {
  const { id, name, city, state, management, established, aliases, courseCodes } = college;
  const foldedName = foldText(name);
  const words = foldedName.split(' ');
  const aliasWords = aliases.map((alias) => foldText(alias).split(' '));
  const code = isMccCode(id) ? ` ${id}` : '';
  const others = [...aliasWords.map(withOtherSpellings), ...words.map(otherSpellings)];
  return {
    id,
    name,
    city,
    state,
    management,
    established,
    aliases,
    courseCodes,
    foldedName,
    letters: words.join(''),
    otherWords: [placeWords, code, ...others].join(''),
    initials: initialsOf(city && name.endsWith(` ${city}`) ? name.slice(0, -city.length) : name),
    names: [words, ...aliasWords],
    twins: [],
  };
}

const twinOf = ({ id, courseCodes }: Twin): Twin => ({ id, courseCodes });
const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Sorted by name, whatever its case and punctuation, and namesakes by place. */
export function indexColleges(colleges: readonly ListedCollege[]): IndexedCollege[] {
  const places = new Map<string, ReturnType<typeof readPlace>>();
  const indexed = colleges.map((listed) => {
    const placeKey = `${listed.city}|${listed.state}`;
    const place = places.get(placeKey) ?? readPlace(listed);
    places.set(placeKey, place);
    const college = indexCollege(listed, place.words);

    // In Kolkata, "Dr. B. C. Roy Hospital, Kolkata" looks like "Dr BC Roy Hospital".
    const { letters } = college;
    const look = letters.endsWith(place.cityLetters) ? letters : letters + place.cityLetters;
    const alike = place.namesakes.get(look) ?? [];
    college.twins = alike.map(twinOf);
    for (const twin of alike) twin.twins.push(twinOf(college));
    place.namesakes.set(look, [...alike, college]);
    return college;
  });
  return indexed.sort(
    (a, b) =>
      compare(a.foldedName, b.foldedName) ||
      compare(a.city ?? a.state, b.city ?? b.state) ||
      compare(a.id, b.id)
  );
}
