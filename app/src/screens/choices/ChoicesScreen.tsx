import { useFocusEffect, useNavigation } from '@react-navigation/native';

import { DirectoryGate } from '~/components/DirectoryGate';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { LastEditNotice, useHasLastEdit } from '~/components/choices/LastEditNotice';
import { EmptyState, ErrorState, Skeleton } from '~/components/states';
import { useCandidate, useStudent } from '~/data/account/useStudent';
import { useChoices } from '~/data/choices/useChoices';
import { useSeatFacts } from '~/data/choices/useSeatFacts';
import type { CachedDirectory } from '~/data/directory/directory';
import { wellFrom } from '~/data/directory/trackRecord';
import { useRankHistory } from '~/data/directory/useTrackRecord';

import { ChoiceList } from './components/ChoiceList';

function NoChoices() {
  const navigation = useNavigation();
  const { refresh } = useStudent().choices;
  const hasServerList = useChoices((state) => state.hasServerList);
  const failure = useChoices((state) => state.sendFailure);
  // Another phone may hold choices that this one has yet to fetch.
  if (!hasServerList)
    return failure ? <ErrorState error={failure} onRetry={refresh} /> : <Skeleton />;
  return (
    <EmptyState
      icon="list"
      title="No choices yet"
      hint="Add seats from an estimate or from a college’s course. Then put them in the order that you would give on MCC’s form."
      action={{
        label: 'Go to Rank Scope',
        onPress: () => navigation.navigate('Home', { screen: 'RankScope' }, { pop: true }),
      }}
    />
  );
}

function Choices({ directory }: { directory: CachedDirectory }) {
  const choices = useChoices((state) => state.choices);
  const [candidate] = useCandidate();
  // With no cutoffs at all, every seat reads as no longer in the data, whatever the year.
  const year = directory.defaultYear ?? new Date().getFullYear();
  const facts = useSeatFacts(choices, candidate, year, directory.mergedColleges);
  const history = useRankHistory(candidate);
  const { rank, stray } = candidate;

  if (choices.length === 0) return <NoChoices />;
  const failed = [facts, history].find(({ error }) => error);
  if (failed?.error) return <ErrorState error={failed.error} onRetry={failed.refetch} />;
  if (!facts.data || history.isPending) return <Skeleton />;
  const well = rank === null ? null : wellFrom(history.data, { rank, year, stray });
  return (
    <ChoiceList list={{ choices, candidate, directory, year, facts: facts.data, wellFrom: well }} />
  );
}

export function ChoicesScreen() {
  const hasLastEdit = useHasLastEdit();
  const failure = useChoices(({ hasUnsent, sendFailure }) => (hasUnsent ? sendFailure : null));
  useFocusEffect(useStudent().choices.refresh);
  return (
    <Screen title="My choices" scroll={false} footer={hasLastEdit && <LastEditNotice />}>
      {failure && (
        <Notice tone="caution" text={`Saved on device, not sent yet: ${failure.message}`} />
      )}
      <DirectoryGate needsCutoffs>{(directory) => <Choices directory={directory} />}</DirectoryGate>
    </Screen>
  );
}
