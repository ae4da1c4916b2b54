import { useMemo } from 'react';

import { resultsViewSchema } from '@mcg/core';

import type { CachedDirectory } from '~/data/directory/directory';
import type { StackProps } from '~/navigation/types';

import { readSearch } from './address';
import { BadAddress } from './components/BadAddress';
import { CutoffsGate } from './components/CutoffsGate';
import { Results } from './results/Results';

const TITLE = 'Results';

function AddressedResults({
  route,
  directory,
}: StackProps<'Estimate'> & { directory: CachedDirectory }) {
  const { params, view, search, leftOut, problem } = useMemo(() => {
    const { show, college, ...params } = route.params ?? {};
    const view = resultsViewSchema.safeParse({ show, college });
    return { params, view, ...readSearch(params, directory) };
  }, [route.params, directory]);

  if (!search || !view.success) {
    const reason = problem ?? view.error?.issues[0]?.message;
    return <BadAddress title={TITLE} params={params} problem={reason} />;
  }
  return (
    <Results
      // A new search starts at the top, and never shows the last one's rows.
      key={JSON.stringify(search)}
      search={search}
      view={view.data}
      leftOut={leftOut}
      directory={directory}
    />
  );
}

export function EstimateScreen(props: StackProps<'Estimate'>) {
  return (
    <CutoffsGate title={TITLE}>
      {(directory) => <AddressedResults {...props} directory={directory} />}
    </CutoffsGate>
  );
}
