import { keepPreviousData } from '@tanstack/react-query';

import type { Candidate, Seat } from '@mcg/core';

import { readCollege, readRankedColleges } from './college';
import { readCosts } from './costs';
import { placingOf } from './placing';
import { useCacheRead } from './useCacheRead';
import { useColleges } from './useDirectory';

/** Undefined until the list has been read. */
export const useListedCollege = (id: string) =>
  useColleges().data?.find((college) => college.id === id);

export const useCosts = (collegeId: string) =>
  useCacheRead(['costs', collegeId], (db) => readCosts(db, collegeId));

/** Its data is null for an unknown id. While a new category loads, the last record stays. */
export const useCollege = (id: string, candidate: Candidate) =>
  useCacheRead(['college', id, candidate], (db) => readCollege(db, id, candidate), {
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });

export const usePlacing = (seat: Seat & { year: number }, candidate: Candidate) =>
  useCacheRead(['placing', seat, candidate], async (db) =>
    placingOf(await readRankedColleges(db, seat, candidate), seat.collegeId)
  );
