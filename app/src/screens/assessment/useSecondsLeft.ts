import { useEffect, useState } from 'react';

import { useServices } from '~/data/useServices';

/** Often enough that no second is seen late or skipped. Only a new second draws anything. */
const CHECK_EVERY_MS = 200;

/** Read from the corrected clock each time, so that it never depends on how many ticks ran. */
export function useSecondsLeft(endsAt: string): number {
  const { clock } = useServices();
  const end = Date.parse(endsAt);
  const [seconds, setSeconds] = useState(() => secondsBetween(clock.now(), end));
  useEffect(() => {
    const timer = setInterval(() => setSeconds(secondsBetween(clock.now(), end)), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [clock, end]);
  return seconds;
}

const secondsBetween = (now: number, end: number) => Math.max(0, Math.ceil((end - now) / 1000));
