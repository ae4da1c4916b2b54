import {
  type UseQueryResult,
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { type ReactNode, createContext, use, useCallback, useEffect, useMemo } from 'react';

import { useStudent, useUser } from '~/data/account/useStudent';
import { useServices } from '~/data/useServices';
import { onNetworkLoss } from '~/platform/wakeUps';

import { CACHE_KEY, collegesQuery, directoryQuery } from './cacheQueries';
import type { IndexedCollege } from './collegeIndex';
import type { CachedDirectory } from './directory';
import type { DownloadProgress } from './download';

const OUTCOME_KEY = ['download', 'outcome'];
const PROGRESS_KEY = ['download', 'progress'];

type Read<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>;
const DirectoryContext = createContext<Read<CachedDirectory | null> | null>(null);
const CollegesContext = createContext<Read<IndexedCollege[]> | null>(null);

const useRead = <Data,>({ data, error, refetch }: Read<Data>): Read<Data> =>
  useMemo(() => ({ data, error, refetch }), [data, error, refetch]);

/** Every row of a list reads the directory, and a query for each would slow its drawing. */
export function DirectoryProvider({ children }: { children: ReactNode }) {
  const { directoryDb } = useServices();
  const directory = useRead(useQuery(directoryQuery(directoryDb)));
  const enabled = Boolean(directory.data);
  const colleges = useRead(useQuery({ ...collegesQuery(directoryDb), enabled }));
  return (
    <DirectoryContext value={directory}>
      <CollegesContext value={colleges}>{children}</CollegesContext>
    </DirectoryContext>
  );
}

function provided<T>(value: T | null): T {
  if (!value) throw new Error('This screen needs a DirectoryProvider above it');
  return value;
}

/** Its data is null until a first download has stored the colleges. */
export const useDirectory = () => provided(use(DirectoryContext));
export const useColleges = () => provided(use(CollegesContext));

function useDownloadOptions() {
  const { downloadDirectory } = useServices();
  const { api } = useStudent();
  return queryOptions({
    queryKey: OUTCOME_KEY,
    async queryFn({ client }) {
      async function readAgain() {
        // A first read that is still under way would otherwise be taken for the fresh one.
        await client.cancelQueries({ queryKey: [CACHE_KEY] });
        await client.invalidateQueries({ queryKey: [CACHE_KEY] });
      }
      client.setQueryData(PROGRESS_KEY, null);
      const outcome = await downloadDirectory(api, {
        onProgress: (progress) => client.setQueryData(PROGRESS_KEY, progress),
        onColleges: () => void readAgain(),
      });
      if (outcome === 'replaced') await readAgain();
      return outcome;
    },
  });
}

/** Checks for new data at launch and at each wake-up. Mounted once, for the signed-in student. */
export function useDirectoryUpkeep(): void {
  const { entitlements } = useUser();
  const enabled = entitlements.includes('colleges') || entitlements.includes('rankScope');
  const { refetch } = useQuery({
    ...useDownloadOptions(),
    enabled,
    refetchOnWindowFocus: 'always',
    notifyOnChangeProps: [],
  });
  // The phone may be wrong about being offline, so only a failed check raises the banner.
  useEffect(() => {
    if (enabled) return onNetworkLoss(() => void refetch({ cancelRefetch: false }));
  }, [enabled, refetch]);
}

/** Gives a function that checks for new data. Unlike `useDirectorySync`, it redraws nothing. */
export function useDirectoryRefresh() {
  const client = useQueryClient();
  return useCallback(
    () => client.refetchQueries({ queryKey: OUTCOME_KEY }, { cancelRefetch: false }),
    [client]
  );
}

/** How the last check for new data went. Using this makes no request; `refresh` makes one. */
export function useDirectorySync() {
  const sync = useQuery({ ...useDownloadOptions(), enabled: false });
  return {
    refresh: () => sync.refetch({ cancelRefetch: false }),
    /** Null while another try is under way. */
    error: sync.isFetching ? null : sync.error,
    /** Stays true during the next try, so that a banner does not blink. */
    unchecked: sync.errorUpdatedAt > sync.dataUpdatedAt,
  };
}

export const useDownloadProgress = (): DownloadProgress | null =>
  useQuery<DownloadProgress | null>({ queryKey: PROGRESS_KEY, queryFn: skipToken }).data ?? null;
