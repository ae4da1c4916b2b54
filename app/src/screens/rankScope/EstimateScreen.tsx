import { useMemo } from 'react';

import { ROW_FILTERS } from '@mcg/core';

import type { CachedDirectory } from '~/data/directory/directory';
import type { StackProps } from '~/navigation/types';

import { readSearch } from './address';
import { BadAddress } from './components/BadAddress';
import { CutoffsGate } from './components/CutoffsGate';
import { Results } from './components/Results';

const TITLE = 'Results';

function AddressedResults({
  route,
  directory,
}: StackProps<'Estimate'> & { directory: CachedDirectory }) {
  const { params, show, search, problem } = useMemo(() => {
    const { show: wanted = 'all', ...params } = route.params ?? {};
    const show = ROW_FILTERS.find((filter) => filter === wanted);
    return { params, show, ...readSearch(params, directory) };
  }, [route.params, directory]);

  if (!search || !show) {
    return (
      <BadAddress
        title={TITLE}
        params={params}
        problem={problem ?? 'Show must be all, within or near'}
      />
    );
  }
  // A new search starts at the top, with nothing ticked.
  return <Results key={JSON.stringify(search)} search={search} show={show} directory={directory} />;
}

export function EstimateScreen(props: StackProps<'Estimate'>) {
  return (
    <CutoffsGate title={TITLE}>
      {(directory) => <AddressedResults {...props} directory={directory} />}
    </CutoffsGate>
  );
}
