import { MIN_COMPARE_ROWS, type Search, type Seat, formatCount, formatNumber } from '@mcg/core';

import { DirectoryBanners } from '~/components/DirectoryBanners';
import { Disclaimer } from '~/components/Disclaimer';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { Caption, Text } from '~/components/Text';
import { TrackRecordButton } from '~/components/TrackRecordSheet';
import { Loading } from '~/components/states';
import { estimableQuotas } from '~/data/directory/closingRanks';
import type { CachedDirectory } from '~/data/directory/directory';
import { useComparison } from '~/data/directory/useEstimate';
import type { StackProps } from '~/navigation/types';

import { addressOf, readSearch, readSeats } from './address';
import { CompareTable } from './compare/CompareTable';
import { BadAddress } from './components/BadAddress';
import { CutoffsGate } from './components/CutoffsGate';
import { TICK_TO_COMPARE, describeCoverage } from './wording';

const TITLE = 'Compare';

interface ComparisonProps {
  search: Search;
  seats: Seat[];
  directory: CachedDirectory;
}

function Comparison({ search, seats, directory }: ComparisonProps) {
  const { data, error, refetch } = useComparison(search, seats);
  // A seat that was ticked before an edit may be on a quota that the search no longer has.
  const quotas = estimableQuotas([...new Set(data?.map(({ quota }) => quota))]);
  const usable = data?.filter(
    ({ quota, closings }) => quotas.includes(quota) && closings.length > 0
  );

  if (!usable) {
    return (
      <Screen title={TITLE}>
        <Disclaimer />
        <Loading error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (usable.length < MIN_COMPARE_ROWS) {
    const problem = 'One of these seats is not in the data for this category';
    return <BadAddress title={TITLE} params={addressOf(search, directory)} problem={problem} />;
  }
  const lost = seats.length - usable.length;
  return (
    <Screen title={TITLE} scroll={false} headerRight={<TrackRecordButton search={search} />}>
      <CompareTable seats={usable} search={search} directory={directory}>
        <Disclaimer />
        <DirectoryBanners />
        {lost > 0 && (
          <Notice
            tone="caution"
            text={`Left out: ${formatCount(lost, 'ticked seat')} that the data does not have for this category.`}
          />
        )}
        <Caption>
          <Text size="tiny" weight="bold">
            Rank {formatNumber(search.rank)}
          </Text>{' '}
          · {describeCoverage({ ...search, quotas }, directory)}
        </Caption>
      </CompareTable>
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
