import { useQuery } from '@tanstack/react-query';

import { DEFAULT_NOTICES_URL, type Institute, instituteSchema } from '@mcg/core';

import { persisterOf } from '~/data/storage/persister';
import { publicSnapshots } from '~/data/storage/snapshots';
import { useServices } from '~/data/useServices';

const KEY = 'institute';
const UNKNOWN: Institute = { name: null, contact: null, noticesUrl: DEFAULT_NOTICES_URL };

/** Shows the stored copy until the server answers. */
export function useInstitute(): Institute {
  const { api, settings } = useServices();
  const { data } = useQuery({
    queryKey: [KEY],
    queryFn: api.institute,
    persister: persisterOf(publicSnapshots(settings), KEY, instituteSchema).persisterFn,
    // Screens that work offline show the notices link, and opening one asks the network for nothing.
    staleTime: Infinity,
    retryOnMount: false,
    refetchOnWindowFocus: 'always',
  });
  return data ?? UNKNOWN;
}
