import type { ManagementFilter } from '@mcg/core';

import type { IndexedCollege } from './collegeIndex';
import { initialsPatterns } from './initials';
import { foldText, wordPattern } from './matchesWords';
import { usualSpelling } from './otherSpellings';
import { searchWordsOf } from './searchWords';

const MIN_SEARCH_LENGTH = 2;
/** Two letters alone are part of too many names' initials to mean any of them. */
const MIN_PARTIAL_INITIALS = 3;

export const FILLER_WORDS = ['of', 'and', 'the', 'for', 'dr'];
/** Candidates add these freely: "Govt Stanley Hospital" means "Stanley Medical College". */
const GENERAL_WORDS =
  'government medical college hospital institute sciences research centre university'.split(' ');

/** An empty list means all. */
export interface CollegeFilters {
  search: string;
  states: string[];
  managements: ManagementFilter[];
  courseCodes: string[];
}

export const NO_FILTERS: CollegeFilters = {
  search: '',
  states: [],
  managements: [],
  courseCodes: [],
};

/** The colleges that hold every word: exact initials and names, then partial initials, then the rest. */
function holdingAll(colleges: readonly IndexedCollege[], words: readonly string[]) {
  const terms = words.map((word) => {
    const { whole, part } = (FILLER_WORDS.includes(word) ? null : initialsPatterns(word)) ?? {};
    const partCounts = words.length > 1 || word.length >= MIN_PARTIAL_INITIALS;
    return {
      word,
      start: ` ${word}`,
      inName: wordPattern(word),
      whole,
      part: partCounts ? part : whole,
    };
  });
  const typed = new Set(words.map(usualSpelling));
  const isTyped = (name: string[]) =>
    name.every((word) => typed.has(usualSpelling(word)) || FILLER_WORDS.includes(word));

  const exact: IndexedCollege[] = [];
  const partial: IndexedCollege[] = [];
  const others: IndexedCollege[] = [];
  for (const { college, otherWords, initials, names } of searchWordsOf(colleges)) {
    const { foldedName, letters } = college;
    const holdsAll = terms.every(
      ({ word, start, inName, part }) =>
        // Most names lack the letters, which is far quicker to see than that the pattern fails.
        (letters.includes(word) && inName.test(foldedName)) ||
        otherWords.includes(start) ||
        part?.test(initials)
    );
    if (!holdsAll) continue;
    if (names.some(isTyped) || terms.some(({ whole }) => whole?.test(initials))) {
      exact.push(college);
    } else if (terms.some(({ part }) => part?.test(initials))) partial.push(college);
    else others.push(college);
  }
  return [...exact, ...partial, ...others];
}

/** Finds colleges by name, alias, initials, city, state or MCC's code. A short search finds all. */
export function searchColleges(
  colleges: readonly IndexedCollege[],
  search: string
): readonly IndexedCollege[] {
  if (search.trim().length < MIN_SEARCH_LENGTH) return colleges;
  // "B J" and "B.J." are both the initials "bj".
  const typed = foldText(search)
    .replace(/(?<=(?:^| )[a-z]) (?=[a-z](?: |$))/g, '')
    .split(' ');
  const found = holdingAll(colleges, typed);
  if (found.length > 0) return found;
  const telling = typed.filter(
    (word) => !FILLER_WORDS.includes(word) && !GENERAL_WORDS.includes(usualSpelling(word))
  );
  return telling.length > 0 && telling.length < typed.length ? holdingAll(colleges, telling) : [];
}

export function filterColleges(colleges: readonly IndexedCollege[], filters: CollegeFilters) {
  const { search, states, managements, courseCodes } = filters;
  return searchColleges(colleges, search).filter(
    (college) =>
      (states.length === 0 || states.includes(college.state)) &&
      (managements.length === 0 || managements.includes(college.management ?? 'unknown')) &&
      (courseCodes.length === 0 || courseCodes.some((code) => college.courseCodes.includes(code)))
  );
}
