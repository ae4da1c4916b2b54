import { type PayloadAction, createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  type Candidate,
  type Search,
  candidateSchema,
  searchFiltersSchema,
  yearSchema,
} from '@mcg/core';

const NEW_CANDIDATE = candidateSchema.parse({});

/** A null `year` follows the default year. */
const lastFiltersSchema = searchFiltersSchema.extend({ year: yearSchema.nullable() });

const settingsSchema = z.object({
  candidates: z.record(z.string(), candidateSchema).default({}),
  lastFilters: z.record(z.string(), lastFiltersSchema).default({}),
});

/** Release 1.0.0 stored the candidates under the name `standings`. */
export const storedSettingsSchema = z
  .looseObject({})
  .transform(({ standings, ...settings }): unknown => ({ candidates: standings, ...settings }))
  .pipe(settingsSchema);

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    candidateChanged(
      { candidates },
      { payload }: PayloadAction<{ userId: string; change: Partial<Candidate> }>
    ) {
      candidates[payload.userId] = candidateSchema.parse({
        ...candidates[payload.userId],
        ...payload.change,
      });
    },
    searchMade(
      { candidates, lastFilters },
      { payload }: PayloadAction<{ userId: string; search: Search; year: number | null }>
    ) {
      const { userId, search, year } = payload;
      candidates[userId] = candidateSchema.parse(search);
      lastFilters[userId] = lastFiltersSchema.parse({ ...search, year });
    },
  },
  selectors: {
    lastFiltersOf: ({ lastFilters }, userId: string) => lastFilters[userId],
    candidateOf: ({ candidates }, userId: string) => candidates[userId] ?? NEW_CANDIDATE,
  },
});

export const { candidateChanged, searchMade } = settingsSlice.actions;
export const { candidateOf, lastFiltersOf } = settingsSlice.selectors;
