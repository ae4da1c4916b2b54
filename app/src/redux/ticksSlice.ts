import { type PayloadAction, createSlice } from '@reduxjs/toolkit';

import { MAX_COMPARE_ROWS } from '@mcg/core';

import { signedOut } from './accountSlice';

/** `refused` says that the last tick was one too many. */
const initialState = { keys: [] as string[], refused: false };

/** The seats ticked for Compare. They are kept here, since they outlast one screen of results. */
export const ticksSlice = createSlice({
  name: 'ticks',
  initialState,
  reducers: {
    seatTicked({ keys }, { payload: key }: PayloadAction<string>) {
      if (keys.includes(key))
        return { keys: keys.filter((other) => other !== key), refused: false };
      const refused = keys.length >= MAX_COMPARE_ROWS;
      return { keys: refused ? keys : [...keys, key], refused };
    },
    ticksCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { seatTicked, ticksCleared } = ticksSlice.actions;
