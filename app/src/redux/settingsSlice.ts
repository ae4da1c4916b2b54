import { type PayloadAction, createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type Candidate, candidateSchema } from '@mcg/core';

const NEW_CANDIDATE = candidateSchema.parse({});

export const settingsSchema = z.object({
  standings: z.record(z.string(), candidateSchema).default({}),
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    candidateChanged(
      { standings },
      { payload }: PayloadAction<{ userId: string; change: Partial<Candidate> }>
    ) {
      standings[payload.userId] = candidateSchema.parse({
        ...standings[payload.userId],
        ...payload.change,
      });
    },
  },
  selectors: {
    candidateOf: ({ standings }, userId: string) => standings[userId] ?? NEW_CANDIDATE,
  },
});

export const { candidateChanged } = settingsSlice.actions;
export const { candidateOf } = settingsSlice.selectors;
export const standingChanged = candidateChanged;
