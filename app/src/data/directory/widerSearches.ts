import type { Search } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import { ALL_COURSES } from './courses';
import { type Scope, countMatches } from './matches';

interface WiderSearch {
  label: string;
  search: Search;
  matches: number;
}

/** The ways to loosen a search that would list something. */
export async function findWiderSearches(
  db: Database,
  search: Search,
  years: readonly number[]
): Promise<WiderSearch[]> {
  async function withMatches(changes: [label: string, change: Partial<Search>][]) {
    const tried = changes.map(async ([label, change]) => {
      const wider = { ...search, ...change };
      return { label, search: wider, matches: await countMatches(db, wider) };
    });
    return (await Promise.all(tried)).filter(({ matches }) => matches > 0);
  }

  const otherYear = years.find((year) => year !== search.year);
  const oneChange = await withMatches([
    ['All states', { states: [] }],
    ['Any management', { managements: [] }],
    ['All courses', ALL_COURSES],
    ['Include stray rounds', { stray: true }],
    [`Data of ${otherYear ?? search.year}`, { year: otherYear ?? search.year }],
  ]);
  if (oneChange.length > 0) return oneChange;
  return withMatches([['Clear filters', { states: [], managements: [], ...ALL_COURSES }]]);
}

/**
 * The matches that a management filter hides although the student may well mean them: Central
 * colleges are government ones too, and a management that is not known could be any.
 */
export async function findHiddenManagements(db: Database, scope: Scope) {
  const { managements } = scope;
  const likely = managements.includes('government')
    ? (['central', 'unknown'] as const)
    : (['unknown'] as const);
  const counted = likely
    .filter((management) => !managements.includes(management))
    .map(async (management) => ({
      management,
      matches: await countMatches(db, { ...scope, managements: [management] }),
    }));
  return (await Promise.all(counted)).filter(({ matches }) => matches > 0);
}
