import { z } from 'zod';

import type { ServerTimeListener } from '~/api/Api';
import { type KeyValueStore, parseStored } from '~/storage/KeyValueStore';

const OFFSET_KEY = 'clockOffset';

export interface ServerClock {
  /** The server's time, in epoch ms, as well as this device knows it. */
  now: () => number;
  correct: ServerTimeListener;
}

export async function loadServerClock(settings: KeyValueStore): Promise<ServerClock> {
  let offset = parseStored(z.number(), await settings.getItem(OFFSET_KEY)) ?? 0;
  return {
    now: () => Date.now() + offset,
    correct(serverTime) {
      offset = serverTime - Date.now();
      void settings.setItem(OFFSET_KEY, JSON.stringify(offset));
    },
  };
}
