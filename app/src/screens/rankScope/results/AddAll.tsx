import { MAX_CHOICES, formatCount } from '@mcg/core';

import { ChoiceControl } from '~/components/choices/ChoiceButton';
import { namedSeat } from '~/data/choices/edits';
import { useChoiceEdits } from '~/data/choices/useChoices';
import { useRowReader } from '~/data/directory/useEstimate';

import type { Estimate } from './useResults';

/** Adds every row that the results now list, scrolled to or not, in their order. */
export function AddAll({ estimate: { scope, view, wellFrom, counts } }: { estimate: Estimate }) {
  const { addMany } = useChoiceEdits();
  const readRows = useRowReader();
  const { show } = view;
  if (show === 'courses' || !counts) return null;
  const count = counts[show === 'all' ? 'matches' : show];
  if (count === 0) return null;
  const readSeats = async () =>
    (await readRows(scope, { show, wellFrom, limit: MAX_CHOICES })).map(namedSeat);
  return (
    <ChoiceControl
      label={`Add all ${formatCount(count, 'row')} to my choices`}
      caption="Add all"
      icon="plus"
      onPress={() => addMany(count, readSeats)}
    />
  );
}
