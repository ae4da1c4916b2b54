import { useCallback, useState } from 'react';

import { MAX_COMPARE_ROWS } from '@mcg/core';

import type { Seat } from '~/data/directory/closingRanks';

import { seatKey } from './address';

const NONE = { keys: [] as string[], refused: false };

/** The seats ticked for Compare. A tick belongs to its seat, since the list reuses its rows. */
export function useTicks() {
  const [state, setState] = useState(NONE);
  const toggle = useCallback((seat: Seat) => {
    const key = seatKey(seat);
    setState(({ keys }) => {
      if (keys.includes(key))
        return { keys: keys.filter((other) => other !== key), refused: false };
      const refused = keys.length >= MAX_COMPARE_ROWS;
      return { keys: refused ? keys : [...keys, key], refused };
    });
  }, []);
  return { ...state, toggle, clear: () => setState(NONE) };
}

export type Ticks = ReturnType<typeof useTicks>;
