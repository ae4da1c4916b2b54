import { useQuery } from '@tanstack/react-query';

import { type Result, resultSchema } from '@mcg/core';

import { useStudent } from '~/hooks/student';

const KEY = 'result';
const FIRST_POLL_MS = 1000;
const SLOWEST_POLL_MS = 30_000;

interface ResultQuery {
  /** Null before Part 2 is submitted; undefined while neither the phone nor the server has said. */
  data: Result | null | undefined;
  /** The last fetch failed. `data`, if there is any, is then what the phone last heard. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useResult(): ResultQuery {
  const { api, snapshots } = useStudent();
  const stored = useQuery({
    queryKey: [KEY, 'stored'],
    queryFn: () => snapshots.read(KEY, resultSchema),
  });
  const fetched = useQuery({
    queryKey: [KEY, 'fetched'],
    async queryFn() {
      const result = await api.result();
      await snapshots.write(KEY, result);
      return result;
    },
    refetchInterval: ({ state }) =>
      state.data?.state === 'pending' &&
      Math.min(FIRST_POLL_MS * 1.5 ** state.dataUpdateCount, SLOWEST_POLL_MS),
  });
  return {
    data: fetched.data === undefined ? (stored.data ?? undefined) : fetched.data,
    error: stored.isPending ? null : fetched.error,
    refetch: fetched.refetch,
  };
}
