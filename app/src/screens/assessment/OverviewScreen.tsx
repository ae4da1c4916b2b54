import { Button } from '~/components/Button';
import { Highlight } from '~/components/Highlight';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { Heading, Text } from '~/components/Text';
import { Loading } from '~/components/states';
import { type PartProgress, hasFinished, isClosed } from '~/data/assessment/progress';
import { useAssessment } from '~/data/assessment/useAssessment';
import type { TabProps } from '~/navigation/types';

import { PartCard } from './components/PartCard';
import { RefusedNotice } from './components/RefusedNotice';

/** Says where the student stands, and once both parts are over leads to the result. */
function Lead({ parts, onResult }: { parts: PartProgress[]; onResult: () => void }) {
  if (parts.every(({ phase }) => isClosed(phase))) {
    return (
      <Highlight>
        <Heading>You have finished both parts</Heading>
        <Text size="small">See your aim, your specialty rankings and what to do next.</Text>
        <Button label="View result" icon="award" onPress={onResult} />
      </Highlight>
    );
  }
  if (parts.some(({ attempt }) => attempt)) return null;
  return (
    <Highlight>
      <Heading>Find the specialties that suit you</Heading>
      <Text size="small">
        Two timed parts, each taken once. You can take a break between them, and answers are kept if
        your signal drops.
      </Text>
    </Highlight>
  );
}

export function OverviewScreen({ navigation }: TabProps<'Assessment'>) {
  const { records, parts, error, refetch } = useAssessment();

  return (
    // The key returns the list to its top, where "View result" appears.
    <Screen key={String(hasFinished(records))} title="Assessment" onRefresh={refetch}>
      <RefusedNotice />
      {!parts && <Loading error={error} onRetry={refetch} />}
      {parts && error && <Notice tone="caution" text={error.message} onRetry={refetch} />}
      {parts && <Lead parts={parts} onResult={() => navigation.navigate('Result')} />}
      {parts?.map((progress) => (
        <PartCard
          key={progress.part.id}
          progress={progress}
          onOpen={() => navigation.navigate('Part', { partId: progress.part.id })}
        />
      ))}
    </Screen>
  );
}
