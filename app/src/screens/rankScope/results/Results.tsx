import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ResultsView, type Search, formatNumber } from '@mcg/core';

import { IconButton } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { LastEditNotice, useHasLastEdit } from '~/components/choices/LastEditNotice';
import { useAppSelector } from '~/data/account/useStudent';
import type { CachedDirectory } from '~/data/directory/directory';
import { useSavedSearchChanges } from '~/data/savedSearches';

import { NameDialog } from '../components/NameDialog';
import { CompareBar } from './CompareBar';
import { CourseList } from './CourseList';
import { MatchList } from './MatchList';
import { ResultsBar } from './ResultsBar';
import { ResultsNotes } from './ResultsNotes';
import { useResults } from './useResults';
import { useResultsNavigation } from './useResultsNavigation';

interface SaveDialogProps {
  search: Search & ResultsView;
  onSaved: (name: string) => void;
  onClose: () => void;
}

function SaveDialog({ search, onSaved, onClose }: SaveDialogProps) {
  const { save } = useSavedSearchChanges();
  return (
    <NameDialog
      title="Save search"
      onName={(name) => save({ ...search, name }).then(() => onSaved(name))}
      onClose={onClose}
    />
  );
}

interface ResultsProps {
  search: Search;
  view: ResultsView;
  /** What the address names, and the data no longer has. */
  leftOut: readonly string[];
  directory: CachedDirectory;
}

export function Results({ search, view, leftOut, directory }: ResultsProps) {
  const estimate = useResults(search, view, directory);
  const { edit } = useResultsNavigation(estimate);
  const hasTicks = useAppSelector(({ ticks }) => ticks.keys.length > 0);
  const hasLastEdit = useHasLastEdit();
  const [naming, setNaming] = useState(false);
  const [savedAs, setSavedAs] = useState<string | null>(null);
  const List = view.show === 'courses' && estimate.counts?.matches !== 0 ? CourseList : MatchList;

  return (
    <Screen
      title={`Rank ${formatNumber(search.rank)}`}
      scroll={false}
      headerRight={
        <View style={styles.actions}>
          <IconButton label="Edit search" icon="sliders" onPress={edit} />
          <IconButton label="Save search" icon="bookmark" onPress={() => setNaming(true)} />
        </View>
      }
      footer={
        (hasLastEdit || hasTicks) && (
          <>
            <LastEditNotice />
            {hasTicks && <CompareBar search={search} />}
          </>
        )
      }
    >
      {savedAs !== null && (
        <Notice
          tone="good"
          text={`Saved as “${savedAs}”`}
          action={{ label: 'OK', onPress: () => setSavedAs(null) }}
        />
      )}
      <ResultsBar estimate={estimate} />
      <List estimate={estimate} header={<ResultsNotes estimate={estimate} leftOut={leftOut} />} />
      {naming && (
        <SaveDialog
          search={{ ...search, ...view }}
          onSaved={setSavedAs}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
