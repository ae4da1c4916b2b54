import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { CachedDirectory } from '~/data/directory/directory';
import { useDirectory, useDirectorySync, useDownloadProgress } from '~/data/directory/useDirectory';

import { Card } from './Card';
import { LiveText } from './LiveText';
import { ProgressBar } from './ProgressBar';
import { Heading, Hint } from './Text';
import { ErrorState, Skeleton } from './states';

function FirstDownload() {
  const { error, refresh } = useDirectorySync();
  const progress = useDownloadProgress();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      {error ? (
        <ErrorState error={error} onRetry={refresh} />
      ) : (
        <Card>
          <Heading>Downloading college data</Heading>
          <ProgressBar label="Download" value={progress?.done ?? 0} total={progress?.total ?? 1} />
          <LiveText>
            {progress ? `Closing ranks of ${progress.year}` : 'Colleges and courses'}
          </LiveText>
          <Hint>
            This happens once. Afterwards, colleges and estimates work without a connection.
          </Hint>
        </Card>
      )}
    </ScrollView>
  );
}

interface DirectoryGateProps {
  /** Also waits for the cutoffs, which a first download stores after the colleges. */
  needsCutoffs?: boolean;
  children: (directory: CachedDirectory) => ReactNode;
}

/** Within a `Screen`: the first download's progress or failure, until the cache has data. */
export function DirectoryGate({ needsCutoffs = false, children }: DirectoryGateProps) {
  const { data, error, refetch } = useDirectory();
  if (data && (data.complete || !needsCutoffs)) return children(data);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return data === undefined ? <Skeleton /> : <FirstDownload />;
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
