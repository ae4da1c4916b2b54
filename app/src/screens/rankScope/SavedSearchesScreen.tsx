import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import type { SavedSearch } from '@mcg/core';

import { Dialog } from '~/components/Dialog';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { EmptyState, Loading } from '~/components/states';
import { useSavedSearchChanges, useSavedSearches } from '~/data/savedSearches';
import type { StackProps } from '~/navigation/types';
import { ticksCleared } from '~/redux/ticksSlice';

import { toParams, viewParams } from './address';
import { NameDialog } from './components/NameDialog';
import { SavedSearchCard } from './components/SavedSearchCard';

function DeleteDialog({ search, onClose }: { search: SavedSearch; onClose: () => void }) {
  const { remove } = useSavedSearchChanges();
  const deletion = useMutation({ mutationFn: remove });
  return (
    <Dialog
      title="Delete this search?"
      message={`“${search.name}” will be gone from all your devices.`}
      confirm={{
        label: 'Delete',
        busy: deletion.isPending,
        onPress: () => deletion.mutate(search.id, { onSuccess: onClose }),
      }}
      onCancel={onClose}
    >
      {deletion.error && <Notice tone="accent" text={deletion.error.message} />}
    </Dialog>
  );
}

export function SavedSearchesScreen({ navigation }: StackProps<'SavedSearches'>) {
  const { searches, error, refetch } = useSavedSearches();
  const { rename } = useSavedSearchChanges();
  const [renaming, setRenaming] = useState<SavedSearch | null>(null);
  const [deleting, setDeleting] = useState<SavedSearch | null>(null);
  const dispatch = useDispatch();

  function open(search: SavedSearch) {
    dispatch(ticksCleared());
    navigation.navigate('Estimate', { ...toParams(search), ...viewParams(search) });
  }

  return (
    <Screen title="Saved searches" onRefresh={refetch}>
      {!searches && <Loading error={error} onRetry={refetch} />}
      {searches && error && <Notice tone="caution" text="Data may be out of date" />}
      {searches?.length === 0 && (
        <EmptyState
          icon="bookmark"
          title="No saved searches"
          hint="Run an estimate, then tap the bookmark above its results."
        />
      )}
      {searches?.map((search) => (
        <SavedSearchCard
          key={search.id}
          search={search}
          onOpen={() => open(search)}
          onRename={() => setRenaming(search)}
          onDelete={() => setDeleting(search)}
        />
      ))}
      {renaming && (
        <NameDialog
          title="Rename search"
          name={renaming.name}
          onName={(name) => rename(renaming.id, name)}
          onClose={() => setRenaming(null)}
        />
      )}
      {deleting && <DeleteDialog search={deleting} onClose={() => setDeleting(null)} />}
    </Screen>
  );
}
