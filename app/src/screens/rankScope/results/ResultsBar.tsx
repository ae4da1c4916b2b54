import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COLLEGE_SEARCH_LENGTH, formatCount, formatNumber } from '@mcg/core';

import { IconButton } from '~/components/Button';
import { LiveText } from '~/components/LiveText';
import { SearchBox } from '~/components/SearchBox';
import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import { TrackRecordButton } from '~/components/TrackRecordSheet';
import { metrics } from '~/styles/theme';

import { VIEW_LABELS } from '../wording';
import type { Estimate } from './useResults';
import { useResultsNavigation } from './useResultsNavigation';

/** The bar never scrolls away, so at the largest text sizes it has to leave room for the rows. */
const MAX_SCALE = 1.25;

function ViewTabs({ estimate }: { estimate: Estimate }) {
  const { changeView } = useResultsNavigation(estimate);
  const { view, history } = estimate;
  const views = (['all', 'well', 'within', 'near', 'courses'] as const).filter(
    (show) => show !== 'well' || show === view.show || history?.record !== null
  );
  return (
    <View role="radiogroup" aria-label="Show" style={styles.tabs}>
      {views.map((show) => {
        const active = show === view.show;
        return (
          <Tappable
            key={show}
            role="radio"
            aria-checked={active}
            onPress={() => changeView({ show })}
            edge={active ? 'primary' : 'border'}
            style={[styles.tab, VIEW_LABELS[show].includes(' ') && styles.mayWrap]}
          >
            <Text
              size="small"
              weight={active ? 'bold' : 'regular'}
              color={active ? 'accent' : 'text'}
              maxScale={MAX_SCALE}
              centered
            >
              {VIEW_LABELS[show]}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const countsLine = ({ counts }: Estimate): string =>
  counts
    ? `${formatCount(counts.matches, 'match', 'matches')} · ${formatNumber(counts.within)} within · ${formatNumber(counts.near)} near`
    : 'Counting…';

function wellLine({ history, counts }: Estimate): string {
  if (!history || !counts) return ' ';
  return history.record ? `${formatNumber(counts.well)} well within` : 'No track record yet';
}

/** The counts and the filters, which stay at hand while the rows scroll. */
export function ResultsBar({ estimate }: { estimate: Estimate }) {
  const { search, view, rows, counts } = estimate;
  const { changeView } = useResultsNavigation(estimate);
  const [asked, setAsked] = useState(false);
  const searching = asked || view.college !== '';
  if (!counts && rows.length === 0) return null;
  const hasRows = counts?.matches !== 0 || searching;

  function toggleSearch() {
    setAsked(!searching);
    changeView({ college: '' });
  }

  return (
    <View>
      <View style={styles.top}>
        <View style={styles.counts}>
          <LiveText role="heading" aria-level={2} size="small" weight="bold" maxScale={MAX_SCALE}>
            {countsLine(estimate)}
          </LiveText>
          {hasRows && (
            <Text size="small" color={counts?.well ? 'good' : 'quiet'} maxScale={MAX_SCALE}>
              {wellLine(estimate)}
            </Text>
          )}
        </View>
        {hasRows && (
          <>
            <TrackRecordButton search={search} />
            <IconButton
              label={searching ? 'Close the college search' : 'Search by college'}
              icon={searching ? 'chevron-up' : 'search'}
              onPress={toggleSearch}
            />
          </>
        )}
      </View>
      {searching && (
        <SearchBox
          label="College or city"
          value={view.college}
          autoFocus={asked}
          maxLength={MAX_COLLEGE_SEARCH_LENGTH}
          onChangeText={(college) => {
            setAsked(true);
            changeView({ college });
          }}
        />
      )}
      {hasRows && <ViewTabs estimate={estimate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  counts: { flex: 1 },
  mayWrap: { flexShrink: 1 },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderBottomWidth: metrics.border,
  },
});
