import type { z } from 'zod';

import {
  MAX_SAVED_SEARCHES,
  type NewSavedSearch,
  type SavedSearch,
  newSavedSearchSchema,
  searchNameSchema,
} from '@mcg/core';

import { ApiError } from '~/api/ApiError';

function accept<T>(schema: z.ZodType<T>, request: unknown): T {
  const parsed = schema.safeParse(request);
  if (!parsed.success) throw new ApiError('invalid_request', parsed.error.issues[0]?.message);
  return parsed.data;
}

/** One student's saved searches, in memory, newest first. */
export function createFakeSearches(userId: string, now: () => number) {
  const searches: SavedSearch[] = [];
  let made = 0;

  function byId(id: string): SavedSearch {
    const search = searches.find((other) => other.id === id);
    if (!search) throw new ApiError('not_found');
    return search;
  }

  return {
    all: () => searches,
    add(request: NewSavedSearch): SavedSearch {
      const { once, ...search } = accept(newSavedSearchSchema, request);
      const isEqual = (other: SavedSearch) =>
        JSON.stringify(newSavedSearchSchema.parse(other)) === JSON.stringify(search);
      const equal = once && searches.find(isEqual);
      if (equal) return equal;
      if (searches.length >= MAX_SAVED_SEARCHES) throw new ApiError('limit_reached');
      const saved = {
        ...search,
        id: `${userId}-${++made}`,
        userId,
        createdAt: new Date(now()).toISOString(),
      };
      searches.unshift(saved);
      return saved;
    },
    rename: (id: string, name: string): SavedSearch =>
      Object.assign(byId(id), accept(searchNameSchema, { name })),
    remove(id: string): void {
      searches.splice(searches.indexOf(byId(id)), 1);
    },
  };
}
