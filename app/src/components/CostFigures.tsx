import type { Seat } from '@mcg/core';

import { type CostLine, type CostTopic, costLine } from '~/data/directory/costLines';
import { useCosts } from '~/data/directory/useCollege';

import { Caption, Text } from './Text';

/** A topic's main figure, with the others and the date in small print below it. */
export function CostFigures({ line, dated = true }: { line: CostLine; dated?: boolean }) {
  const [main, ...others] = line.figures;
  const notes = [
    ...others,
    ...(line.general ? ['For the college as a whole'] : []),
    ...(main && line.varies ? ['Differs for some courses or quotas'] : []),
    ...(dated && line.dates.length > 0 ? [`Declared ${line.dates.join(' and ')}`] : []),
  ];
  return (
    <>
      <Text size="small" weight={main ? 'medium' : 'regular'} color={main ? 'text' : 'quiet'}>
        {main ?? (line.varies ? 'Depends on the course or quota' : 'Not known')}
      </Text>
      {notes.map((note) => (
        <Caption key={note}>{note}</Caption>
      ))}
    </>
  );
}

/** One seat's fee, stipend or bond, for a cell of Compare. */
export function SeatCost({ seat, topic }: { seat: Seat; topic: CostTopic }) {
  const { data: costs, error } = useCosts(seat.collegeId);
  if (error) return <Text size="small">Could not be read</Text>;
  return costs ? <CostFigures line={costLine(costs, seat, topic)} /> : null;
}
