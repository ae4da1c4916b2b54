import { createContext, use, useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Entitlement, User } from '@mcg/core';

import { DEFAULT_STANDING, type Standing, standingChanged } from '~/redux/settingsSlice';
import type { AppState } from '~/redux/store';

import type { Student } from './sessions';

export const useAppSelector = useSelector.withTypes<AppState>();

export const StudentContext = createContext<{ student: Student; user: User } | null>(null);

function useSignedIn() {
  const signedIn = use(StudentContext);
  if (!signedIn) throw new Error('This screen needs a signed-in student');
  return signedIn;
}

/** The same object from sign-in to sign-out. */
export const useStudent = (): Student => useSignedIn().student;
export const useUser = (): User => useSignedIn().user;
export const useEntitled = (feature: Entitlement): boolean =>
  useUser().entitlements.includes(feature);

/** The rank, category and quotas that the app remembers for this student. */
export function useStanding(): [Standing, (change: Partial<Standing>) => void] {
  const userId = useStudent().id;
  const dispatch = useDispatch();
  const standing = useAppSelector(({ settings }) => settings.standings[userId] ?? DEFAULT_STANDING);
  const change = useCallback(
    (fields: Partial<Standing>) => void dispatch(standingChanged({ userId, change: fields })),
    [dispatch, userId]
  );
  return [standing, change];
}
