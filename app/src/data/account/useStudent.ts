import { createContext, use, useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Candidate, Entitlement, User } from '@mcg/core';

import { candidateChanged, candidateOf } from '~/redux/settingsSlice';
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
export function useCandidate(): [Candidate, (change: Partial<Candidate>) => void] {
  const userId = useStudent().id;
  const dispatch = useDispatch();
  const candidate = useAppSelector((state) => candidateOf(state, userId));
  const change = useCallback(
    (fields: Partial<Candidate>) => void dispatch(candidateChanged({ userId, change: fields })),
    [dispatch, userId]
  );
  return [candidate, change];
}
