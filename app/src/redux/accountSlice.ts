import { type PayloadAction, createSlice } from '@reduxjs/toolkit';

import type { User } from '@mcg/core';

interface AccountState {
  user: User | null;
  /** Why the student was signed out, when it was not their choice. */
  notice: string | null;
}

const initialState: AccountState = { user: null, notice: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userConfirmed: (_, { payload }: PayloadAction<User>) => ({ user: payload, notice: null }),
    signedOut: (_, { payload }: PayloadAction<string | null>) => ({ user: null, notice: payload }),
  },
});

export const { userConfirmed, signedOut } = accountSlice.actions;
