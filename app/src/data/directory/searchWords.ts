import { weakMapMemoize } from '@reduxjs/toolkit';

import { isMccCode } from '@mcg/core';

import type { IndexedCollege } from './collegeIndex';
import { initialsOf } from './initials';
import { foldText } from './matchesWords';
import { otherSpellings } from './otherSpellings';

const withOtherSpellings = (words: readonly string[]) =>
  words.map((word) => ` ${word}${otherSpellings(word)}`).join('');

const placeWords = weakMapMemoize((city: string | null, state: string) => {
  const stateWords = foldText(state)
    .split(' ')
    .filter((word) => word !== 'and');
  // "UP" and "TN".
  const short = stateWords.length === 2 ? stateWords.map((word) => word.charAt(0)).join('') : '';
  return withOtherSpellings([...foldText(city ?? '').split(' '), ...stateWords, short]);
});

function wordsOf(college: IndexedCollege) {
  const { id, name, foldedName, city, state, aliases } = college;
  const words = foldedName.split(' ');
  const aliasWords = aliases.map((alias) => foldText(alias).split(' '));
  const code = isMccCode(id) ? ` ${id}` : '';
  const others = [...aliasWords.map(withOtherSpellings), ...words.map(otherSpellings)];
  return {
    college,
    /** Its aliases, place and code, and other spellings of its words. Each word follows a space. */
    otherWords: [placeWords(city, state), code, ...others].join(''),
    initials: initialsOf(city && name.endsWith(` ${city}`) ? name.slice(0, -city.length) : name),
    /** The folded words of its name, and of each alias. */
    names: [words, ...aliasWords],
  };
}

/** What a search reads of each college. It is worked out at a list's first search, and kept. */
export const searchWordsOf = weakMapMemoize((colleges: readonly IndexedCollege[]) =>
  colleges.map(wordsOf)
);
