import type { ManagementFilter } from '@mcg/core';

import type { ListedCollege } from './college';
import { foldText, matchesFoldedWords } from './matchesWords';

const MIN_SEARCH_LENGTH = 2;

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

export type IndexedCollege = ListedCollege & { foldedName: string };

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Sorted by name, whatever its case and punctuation, and namesakes by place. */
export const indexColleges = (colleges: readonly ListedCollege[]): IndexedCollege[] =>
  colleges
    .map((college) => ({ ...college, foldedName: foldText(college.name) }))
    .sort(
      (a, b) =>
        compare(a.foldedName, b.foldedName) ||
        compare(a.city ?? a.state, b.city ?? b.state) ||
        compare(a.id, b.id)
    );

export function filterColleges(colleges: readonly IndexedCollege[], filters: CollegeFilters) {
  const { search, states, managements, courseCodes } = filters;
  const matches = matchesFoldedWords(search.trim().length < MIN_SEARCH_LENGTH ? '' : search);
  return colleges.filter(
    (college) =>
      (states.length === 0 || states.includes(college.state)) &&
      (managements.length === 0 || managements.includes(college.management ?? 'unknown')) &&
      (courseCodes.length === 0 ||
        courseCodes.some((code) => college.courseCodes.includes(code))) &&
      matches(college.foldedName)
  );
}
