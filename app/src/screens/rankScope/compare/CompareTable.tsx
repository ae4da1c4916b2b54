import { type ReactNode, useState } from 'react';
import { Animated, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import type { Search } from '@mcg/core';

import { Box } from '~/components/Box';
import { Caption, Text } from '~/components/Text';
import { TwinNote } from '~/components/TwinNote';
import type { ComparedSeat } from '~/data/directory/comparison';
import type { CachedDirectory } from '~/data/directory/directory';
import { courseLabel, placeAfterName } from '~/data/directory/labels';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { seatParam } from '../address';
import { useCompareLines } from './useCompareLines';

/** Two fit side by side on the narrowest phone, and three on a common one. */
const NARROWEST_COLUMN = 124;
const PAGE_SHARE = 0.92;

interface PinnedNamesProps {
  seats: readonly ComparedSeat[];
  column: number;
  /** Follows the table as it is swiped sideways. */
  shift: Animated.Value;
}

/** A short copy of the table's head, which stays above the figures once the head scrolls away. */
function PinnedNames({ seats, column, shift }: PinnedNamesProps) {
  return (
    <Box aria-hidden testID="pinned-names" ground="accentTint" style={styles.pinned}>
      <Animated.View style={[styles.row, { transform: [{ translateX: shift }] }]}>
        {seats.map((seat) => (
          <View key={seatParam(seat)} style={[styles.cell, { width: column }]}>
            <Text size="tiny" weight="bold" numberOfLines={3} maxScale={1.5}>
              {seat.college.name}
            </Text>
            <Text size="tiny" numberOfLines={1} maxScale={1.5}>
              {courseLabel(seat.course)}
            </Text>
          </View>
        ))}
      </Animated.View>
    </Box>
  );
}

interface CompareTableProps {
  seats: readonly ComparedSeat[];
  search: Search;
  directory: CachedDirectory;
  /** Scrolls away above the table. */
  children: ReactNode;
}

/** Each cell carries its own label, since a column of labels would leave no room for two seats. */
export function CompareTable({ seats, search, directory, children }: CompareTableProps) {
  const { fontScale } = useAppearance();
  const lines = useCompareLines(search, directory);
  const [tableTop, setTableTop] = useState(0);
  const [pinned, setPinned] = useState(false);
  const [shift] = useState(() => new Animated.Value(0));
  const page = Math.min(useWindowDimensions().width, metrics.maxWidth) * PAGE_SHARE;
  // Whole columns only: a closing rank cut off at the edge would read as another number.
  const fitting = Math.max(1, Math.floor(page / (NARROWEST_COLUMN * fontScale)));
  const column = page / Math.min(fitting, seats.length);
  const cell = [styles.cell, { width: column }];
  return (
    <Box fill>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setPinned(nativeEvent.contentOffset.y > tableTop)}
      >
        <View
          style={styles.above}
          onLayout={({ nativeEvent }) => setTableTop(nativeEvent.layout.height)}
        >
          {children}
          {seats.length > fitting && (
            <Text size="small" weight="medium">
              Swipe sideways to see all {seats.length}
            </Text>
          )}
        </View>
        <ScrollView
          horizontal
          snapToInterval={column}
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => shift.setValue(-nativeEvent.contentOffset.x)}
        >
          <View role="table" aria-label="Comparison">
            <Box role="row" ground="accentTint" style={styles.row}>
              {seats.map(({ college, ...seat }) => (
                <View key={seatParam(seat)} role="columnheader" style={cell}>
                  <Text size="small" weight="bold">
                    {college.name}
                  </Text>
                  {placeAfterName(college) !== '' && (
                    <Text size="tiny">{placeAfterName(college)}</Text>
                  )}
                  <TwinNote collegeId={seat.collegeId} />
                </View>
              ))}
            </Box>
            {lines.map(([label, content], index) => (
              <Box key={label} role="row" ground={index % 2 === 1 && 'card'} style={styles.row}>
                {seats.map((seat) => (
                  <View key={seatParam(seat)} role="cell" style={cell}>
                    <Caption>{label}</Caption>
                    {content(seat)}
                  </View>
                ))}
              </Box>
            ))}
          </View>
        </ScrollView>
        <Caption style={styles.footnote}>
          Fees, stipends and bonds are as declared by each college. Confirm them with it.
        </Caption>
      </ScrollView>
      {pinned && <PinnedNames seats={seats} column={column} shift={shift} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  above: { gap: metrics.gap, paddingBottom: metrics.gap },
  footnote: { paddingTop: metrics.gap, paddingBottom: 16 },
  row: { flexDirection: 'row', borderRadius: metrics.cardRadius },
  cell: { padding: metrics.gap, gap: 2 },
  pinned: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
