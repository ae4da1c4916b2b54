import { type Search, formatNumber } from '@mcg/core';

import { DirectoryBanners } from '~/components/DirectoryBanners';
import { Disclaimer } from '~/components/Disclaimer';
import { Screen } from '~/components/Screen';
import { Text } from '~/components/Text';
import { ErrorState, Skeleton } from '~/components/states';
import type { Seat } from '~/data/directory/closingRanks';
import type { CachedDirectory } from '~/data/directory/directory';
import { useComparison } from '~/data/directory/useEstimate';
import type { StackProps } from '~/navigation/types';

import { readSearch, readSeats, toParams } from './address';
import { BadAddress } from './components/BadAddress';
import { CompareTable } from './components/CompareTable';
import { CutoffsGate } from './components/CutoffsGate';
import { TICK_TO_COMPARE, describeCoverage } from './wording';

const TITLE = 'Compare';

function Comparison({
  search,
  seats,
  directory,
}: {
  search: Search;
  seats: Seat[];
  directory: CachedDirectory;
}) {
  const { data, error, refetch } = useComparison(search, seats);
  const usable = data?.filter(
    ({ quota, closings }) => search.quotas.includes(quota) && closings.length > 0
  );
  if (usable && usable.length < seats.length) {
    const problem = 'One of these seats is not in the data for this category and these quotas';
    return <BadAddress title={TITLE} params={toParams(search)} problem={problem} />;
  }
  return (
    <Screen title={TITLE}>
      <Disclaimer />
      <DirectoryBanners />
      <Text size="tiny" color="quiet">
        <Text size="tiny" weight="bold">
          Rank {formatNumber(search.rank)}
        </Text>{' '}
        · {describeCoverage(search, directory)}
      </Text>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!error &&
        (usable ? (
          <CompareTable seats={usable} search={search} years={directory.years} />
        ) : (
          <Skeleton />
        ))}
    </Screen>
  );
}

export function CompareScreen({ route }: StackProps<'Compare'>) {
  const { seats: seatList, ...params } = route.params ?? {};
  const seats = readSeats(seatList);

  function content(directory: CachedDirectory) {
    const { search, problem = TICK_TO_COMPARE } = readSearch(params, directory);
    if (!search || !seats) return <BadAddress title={TITLE} params={params} problem={problem} />;
    return <Comparison search={search} seats={seats} directory={directory} />;
  }
  return <CutoffsGate title={TITLE}>{content}</CutoffsGate>;
}
