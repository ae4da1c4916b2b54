import type { Result } from '@mcg/core';

import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { SharePdfButton } from '~/components/pdf/SharePdfButton';
import { EmptyState, Loading } from '~/components/states';
import { useUser } from '~/data/account/useStudent';
import { useResult } from '~/data/assessment/useResult';
import type { StackProps } from '~/navigation/types';

import { RefusedNotice } from '../assessment/components/RefusedNotice';
import { FailedResult } from './components/FailedResult';
import { ReadyResult } from './components/ReadyResult';
import { resultDocument } from './pdf/resultDocument';
import { useReach } from './reach';

type Navigation = StackProps<'Result'>['navigation'];

function Outcome({ result, navigation }: { result: Result | null; navigation: Navigation }) {
  switch (result?.state) {
    case undefined:
      return (
        <EmptyState
          icon="clipboard"
          title="No result yet"
          hint="Finish both parts of the assessment to get your result."
          action={{
            label: 'Go to the assessment',
            onPress: () => navigation.popTo('Home', { screen: 'Assessment' }),
          }}
        />
      );
    case 'pending':
      return (
        <EmptyState
          icon="clock"
          title="Your result is being prepared"
          hint="It will appear here by itself. Stay connected, so that all your answers are sent."
        />
      );
    case 'failed':
      return <FailedResult reason={result.failureReason} />;
    case 'ready':
      return <ReadyResult result={result} />;
  }
}

function ShareResult({ result }: { result: Result }) {
  const user = useUser();
  const { reach } = useReach(result);
  return <SharePdfButton makeDocument={() => resultDocument(user, result, reach)} />;
}

export function ResultScreen({ navigation }: StackProps<'Result'>) {
  const { data: result, error, refetch } = useResult();
  return (
    <Screen
      title="Result"
      onRefresh={refetch}
      footer={result?.state === 'ready' && <ShareResult result={result} />}
    >
      <RefusedNotice />
      {result === undefined && <Loading error={error} onRetry={refetch} />}
      {result !== undefined && error && (
        <Notice tone="caution" text={`Could not refresh: ${error.message}`} onRetry={refetch} />
      )}
      {result !== undefined && <Outcome result={result} navigation={navigation} />}
    </Screen>
  );
}
