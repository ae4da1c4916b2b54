import { type UseQueryOptions, skipToken, useQuery } from '@tanstack/react-query';

import type { Database } from '~/data/storage/Database';
import { useServices } from '~/data/useServices';

import { cacheQuery } from './cacheQueries';

/** Reads the cache once for each `key`. Without `read`, it waits. */
export function useCacheRead<Data>(
  key: unknown[],
  read: ((db: Database) => Promise<Data>) | null | undefined,
  options?: Partial<UseQueryOptions<Data>>
) {
  const { directoryDb } = useServices();
  const queryFn = read ? () => read(directoryDb) : skipToken;
  return useQuery<Data>({ ...cacheQuery(...key), queryFn, ...options });
}
