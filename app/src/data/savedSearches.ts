import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { type NewSavedSearch, type SavedSearch, savedSearchListSchema } from '@mcg/core';

import { failedWith, nullIfNotFound } from '~/api/ApiError';
import { useEntitled, useStudent } from '~/data/account/useStudent';
import { persisterOf } from '~/data/storage/persister';

const KEY = 'savedSearches';

function useList() {
  const { api, snapshots } = useStudent();
  const persister = persisterOf(snapshots, KEY, savedSearchListSchema);
  const list = queryOptions({
    queryKey: [KEY],
    queryFn: async () => ({ items: await api.savedSearches() }),
    persister: persister.persisterFn,
  });
  return { api, list, persister };
}

/** Fetches the list at sign-in and at launch, so that a second phone has it offline. */
export function useSavedSearchUpkeep(): void {
  const enabled = useEntitled('rankScope');
  useQuery({ ...useList().list, enabled, staleTime: Infinity, notifyOnChangeProps: [] });
}

export function useSavedSearches() {
  const { data, error, refetch } = useQuery(useList().list);
  /** `searches` is null while neither the phone nor the server has a list. */
  return { searches: data?.items ?? null, error, refetch };
}

/** Each change is made on the server first, and rejects with a message that is fit to show. */
export function useSavedSearchChanges() {
  const { api, list, persister } = useList();
  const client = useQueryClient();
  const catchUp = () => void client.query(list).catch(() => undefined);

  async function change<Reply>(
    request: Promise<Reply>,
    apply: (items: SavedSearch[], reply: Reply) => SavedSearch[]
  ): Promise<void> {
    const reply = await request.catch((error: unknown) => {
      if (failedWith(error, 'offline')) {
        throw new Error('No connection. Saved searches can be changed only while you are online.');
      }
      // The change may have been made after all, or the list changed on another phone.
      catchUp();
      throw failedWith(error, 'not_found') ? new Error('This search has been deleted.') : error;
    });
    // A list that was asked for before the change would undo it.
    await client.cancelQueries(list);
    client.setQueryData(list.queryKey, (known) => ({ items: apply(known?.items ?? [], reply) }));
    await persister.persistQueryByKey(list.queryKey, client);
    catchUp();
  }

  const without = (items: SavedSearch[], id: string) => items.filter((item) => item.id !== id);

  return {
    save: (search: NewSavedSearch) =>
      change(api.saveSearch({ ...search, once: true }), (items, saved) => [
        saved,
        ...without(items, saved.id),
      ]),
    rename: (id: string, name: string) =>
      change(api.renameSearch(id, name), (items, renamed) =>
        items.map((item) => (item.id === id ? renamed : item))
      ),
    remove: (id: string) =>
      change(api.deleteSearch(id).catch(nullIfNotFound), (items) => without(items, id)),
  };
}
