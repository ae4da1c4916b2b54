import { type PayloadAction, createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { eligibilitySchema } from '@mcg/core';

const standingSchema = eligibilitySchema.extend({ rank: z.int().nullable().default(null) });
/** A student's rank, and what decides which seats they can take. */
export type Standing = z.infer<typeof standingSchema>;
export const DEFAULT_STANDING = standingSchema.parse({});

export const settingsSchema = z.object({
  standings: z.record(z.string(), standingSchema).default({}),
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    standingChanged(
      { standings },
      { payload }: PayloadAction<{ userId: string; change: Partial<Standing> }>
    ) {
      standings[payload.userId] = standingSchema.parse({
        ...standings[payload.userId],
        ...payload.change,
      });
    },
  },
});

export const { standingChanged } = settingsSlice.actions;
