import { partIdSchema } from '@mcg/core';

import { Screen } from '~/components/Screen';
import { EmptyState, Loading } from '~/components/states';
import { isClosed } from '~/data/assessment/progress';
import { useAssessment } from '~/data/assessment/useAssessment';
import type { StackProps } from '~/navigation/types';

import { ClosedPart } from './components/ClosedPart';
import { OpenPart } from './components/OpenPart';
import { PART_NAMES } from './wording';

export function PartScreen({ route, navigation }: StackProps<'Part'>) {
  const { parts, error, refetch } = useAssessment();
  const partId = partIdSchema.safeParse(route.params.partId).data;
  const progress = parts?.find(({ part }) => part.id === partId);
  const toOverview = () => navigation.popTo('Home', { screen: 'Assessment' });
  const toResult = () => navigation.replace('Result');

  if (!partId) {
    return (
      <Screen title="Assessment">
        <EmptyState
          icon="help-circle"
          title="There is no such part"
          action={{ label: 'Go to overview', onPress: toOverview }}
        />
      </Screen>
    );
  }
  if (!parts || !progress) {
    return (
      <Screen title={PART_NAMES[partId]}>
        <Loading error={error} onRetry={refetch} />
      </Screen>
    );
  }
  const { phase, attempt } = progress;
  const isLastPart = parts.every((other) => other === progress || isClosed(other.phase));
  return phase === 'open' && attempt ? (
    <OpenPart
      key={attempt.id}
      progress={progress}
      attempt={attempt}
      parts={parts}
      onSubmitted={isLastPart ? toResult : toOverview}
    />
  ) : (
    <ClosedPart
      progress={progress}
      onOverview={toOverview}
      onResult={isLastPart ? toResult : undefined}
    />
  );
}
