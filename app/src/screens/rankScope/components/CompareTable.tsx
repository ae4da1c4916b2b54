import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import { type Search, formatNumber } from '@mcg/core';

import { MarkTag } from '~/components/MarkTag';
import { Text } from '~/components/Text';
import type { ComparedSeat } from '~/data/directory/comparison';
import {
  courseLabel,
  gapLabel,
  managementLabel,
  quotaLabel,
  roundLabel,
} from '~/data/directory/labels';
import { markOf } from '~/data/directory/marks';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { seatKey } from '../address';

/** Two fit side by side on the narrowest phone, and three on a common one. */
const NARROWEST_COLUMN = 124;
const PAGE_SHARE = 0.92;

type Line = [label: string, cell: (seat: ComparedSeat) => ReactNode];

const value = (text: string) => <Text size="small">{text}</Text>;
const closingIn = ({ closings }: ComparedSeat, year: number) =>
  closings.find((closing) => closing.year === year);

function linesFor({ rank, year: searchYear }: Search, years: readonly number[]): Line[] {
  const closingLine = (year: number): Line => [
    `Closing rank ${year}`,
    (seat) => {
      const closing = closingIn(seat, year);
      if (!closing) return value('None in the data');
      return (
        <>
          <Text weight="bold">{formatNumber(closing.closingRank)}</Text>
          <Text size="tiny">{`${closing.category} · ${roundLabel(closing.round)}`}</Text>
        </>
      );
    },
  ];
  const gap: Line[1] = (seat) => {
    const closing = closingIn(seat, searchYear);
    if (!closing) return value('Not known');
    return (
      <>
        {value(gapLabel(rank, closing.closingRank))}
        <MarkTag brief mark={markOf(rank, closing.closingRank)} />
      </>
    );
  };
  return [
    ['Course', ({ course }) => value(courseLabel(course))],
    ['Quota', ({ quota }) => value(quotaLabel(quota))],
    [`Gap to your rank, ${searchYear}`, gap],
    ...years.map(closingLine),
    ['State', ({ college }) => value(college.state)],
    ['Management', ({ college }) => value(managementLabel(college.management))],
    [
      'Seats, all quotas',
      ({ intake }) => value(intake === null ? 'Not known' : formatNumber(intake)),
    ],
  ];
}

interface CompareTableProps {
  seats: readonly ComparedSeat[];
  search: Search;
  years: readonly number[];
}

/** Each cell carries its own label, since a column of labels would leave no room for two seats. */
export function CompareTable({ seats, search, years }: CompareTableProps) {
  const { colors, fontScale } = useAppearance();
  const page = Math.min(useWindowDimensions().width, metrics.maxWidth) * PAGE_SHARE;
  // Whole columns only: a closing rank cut off at the edge would read as another number.
  const fitting = Math.max(1, Math.floor(page / (NARROWEST_COLUMN * fontScale)));
  const column = page / Math.min(fitting, seats.length);
  const cell = [styles.cell, { width: column }];
  return (
    <>
      {seats.length > fitting && (
        <Text size="small" weight="medium">
          Swipe sideways to see all {seats.length}
        </Text>
      )}
      <ScrollView horizontal snapToInterval={column} tabIndex={0} style={styles.scroller}>
        <View role="table" aria-label="Comparison">
          <View role="row" style={[styles.row, { backgroundColor: colors.accentTint }]}>
            {seats.map((seat) => (
              <View key={seatKey(seat)} role="columnheader" style={cell}>
                <Text size="small" weight="bold">
                  {seat.college.name}
                </Text>
                {seat.college.city !== null && <Text size="tiny">{seat.college.city}</Text>}
              </View>
            ))}
          </View>
          {linesFor(search, years).map(([label, content], index) => (
            <View
              key={label}
              role="row"
              style={[styles.row, index % 2 === 1 && { backgroundColor: colors.card }]}
            >
              {seats.map((seat) => (
                <View key={seatKey(seat)} role="cell" style={cell}>
                  <Text size="tiny" color="quiet">
                    {label}
                  </Text>
                  {content(seat)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  row: { flexDirection: 'row', borderRadius: metrics.cardRadius },
  cell: { padding: metrics.gap, gap: 2 },
});
