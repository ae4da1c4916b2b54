import type { ReactNode } from 'react';

import { type Search, formatNumber } from '@mcg/core';

import { SeatCost } from '~/components/CostFigures';
import { MarkTag } from '~/components/MarkTag';
import { Text } from '~/components/Text';
import type { ComparedSeat } from '~/data/directory/comparison';
import { COST_TOPICS } from '~/data/directory/costLines';
import type { CachedDirectory } from '~/data/directory/directory';
import {
  courseLabel,
  gapLabel,
  managementLabel,
  quotaLabel,
  roundLabel,
} from '~/data/directory/labels';
import { missingRounds } from '~/data/directory/missingRounds';
import { useStepOf } from '~/data/directory/useTrackRecord';

import { describeRounds, yearLabel } from '../wording';

type Line = [label: string, cell: (seat: ComparedSeat) => ReactNode];

const value = (text: string) => <Text size="small">{text}</Text>;
const closingIn = ({ closings }: ComparedSeat, year: number) =>
  closings.find((closing) => closing.year === year);

/** The rows of the table, each with its label and a way to draw a seat's cell. */
export function useCompareLines(search: Search, directory: CachedDirectory): Line[] {
  const stepOf = useStepOf(search);

  const closingLine = (year: number): Line => [
    `Closing rank ${yearLabel(year, directory)}`,
    (seat) => {
      const closing = closingIn(seat, year);
      const missing = missingRounds(directory, year, seat.courseCode);
      return (
        <>
          {closing ? (
            <Text weight="bold">{formatNumber(closing.closingRank)}</Text>
          ) : (
            value('None in the data')
          )}
          {closing && (
            <Text size="tiny">{`${closing.category} · ${roundLabel(closing.round)}`}</Text>
          )}
          {missing.length > 0 && (
            <Text
              size="tiny"
              color="caution"
            >{`Incomplete: ${describeRounds(missing).toLowerCase()} not on record`}</Text>
          )}
        </>
      );
    },
  ];
  const gap: Line[1] = (seat) => {
    const closing = closingIn(seat, search.year);
    if (!closing) return value('Not known');
    return (
      <>
        {value(gapLabel(search.rank, closing.closingRank))}
        <MarkTag brief mark={stepOf(search.rank, closing.closingRank, search.year)} />
      </>
    );
  };
  return [
    ['Course', ({ course }) => value(courseLabel(course))],
    ['Quota', ({ quota }) => value(quotaLabel(quota))],
    [`Gap to your rank, ${search.year}`, gap],
    ...directory.years.map(closingLine),
    ...COST_TOPICS.map((topic): Line => [topic, (seat) => <SeatCost seat={seat} topic={topic} />]),
    ['State', ({ college }) => value(college.state)],
    ['Management', ({ college }) => value(managementLabel(college.management))],
    [
      'Seats, all quotas',
      ({ intake }) => value(intake === null ? 'Not known' : formatNumber(intake)),
    ],
  ];
}
