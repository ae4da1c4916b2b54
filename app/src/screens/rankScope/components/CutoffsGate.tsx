import type { ReactNode } from 'react';

import { DirectoryBanners } from '~/components/DirectoryBanners';
import { DirectoryGate } from '~/components/DirectoryGate';
import { Screen } from '~/components/Screen';
import { EmptyState } from '~/components/states';
import type { CachedDirectory } from '~/data/directory/directory';
import { useDirectory, useDirectorySync } from '~/data/directory/useDirectory';

interface CutoffsGateProps {
  title: string;
  children: (directory: CachedDirectory) => ReactNode;
}

function Waiting({ title }: { title: string }) {
  const { refresh } = useDirectorySync();
  return (
    <Screen title={title} onRefresh={refresh}>
      <DirectoryBanners />
      <DirectoryGate needsCutoffs>
        {() => (
          <EmptyState
            icon="inbox"
            title="No closing ranks yet"
            hint="Your institute has not loaded any. Check again later."
          />
        )}
      </DirectoryGate>
    </Screen>
  );
}

/** Stands in for a whole screen until there are closing ranks to estimate from. */
export function CutoffsGate({ title, children }: CutoffsGateProps) {
  const { data } = useDirectory();
  return data && data.years.length > 0 ? children(data) : <Waiting title={title} />;
}
