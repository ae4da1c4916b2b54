import { useQuery } from '@tanstack/react-query';

import { DEFAULT_NOTICES_URL, type Institute, instituteSchema } from '@mcg/core';

import { parseStored } from '~/data/storage/KeyValueStore';
import { useServices } from '~/data/useServices';

const KEY = 'institute';
const UNKNOWN: Institute = { name: null, contact: null, noticesUrl: DEFAULT_NOTICES_URL };

/** The server's word, or until it comes, the last one heard. */
export function useInstitute(): Institute {
  const { api, settings } = useServices();
  const stored = useQuery({
    queryKey: [KEY, 'stored'],
    queryFn: async () => parseStored(instituteSchema, await settings.getItem(KEY)),
    staleTime: Infinity,
  });
  const fetched = useQuery({
    queryKey: [KEY, 'fetched'],
    queryFn: async () => {
      const institute = await api.institute();
      await settings.setItem(KEY, JSON.stringify(institute));
      return institute;
    },
    // Screens that work offline show the notices link, and opening one asks the network for nothing.
    staleTime: Infinity,
    retryOnMount: false,
    refetchOnWindowFocus: 'always',
  });
  return fetched.data ?? stored.data ?? UNKNOWN;
}
