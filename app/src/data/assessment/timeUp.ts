import type { RecordStore } from './recordStore';
import { runningAttempts } from './records';
import type { ServerClock } from './serverClock';

const CHECK_EVERY_MS = 1000;
const RECHECK_AFTER_SEC = [2, 5, 15, 30, 60, 120];

/**
 * Watches the clock while a part runs, whichever screen is open, and says when its time is up.
 * One long timer would not do, since timers stop in sleep and know nothing of a changed clock.
 */
export function watchForTimeUp(
  store: RecordStore,
  clock: ServerClock,
  onTimeUp: () => void
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reported: string[] = [];

  function scheduleCheck() {
    const records = store.read();
    const isNews = records.overdue.some((id) => !reported.includes(id));
    reported = records.overdue;
    if (isNews) onTimeUp();

    clearTimeout(timer);
    const waits = runningAttempts(records).map(({ id, endsAt }) =>
      records.overdue.includes(id) ? Infinity : Date.parse(endsAt) - clock.now()
    );
    if (waits.length > 0) timer = setTimeout(check, Math.min(...waits, CHECK_EVERY_MS));
  }

  function check() {
    store.checkTime();
    scheduleCheck();
  }

  const unsubscribe = store.subscribe(scheduleCheck);
  check();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/**
 * Calls `recheck` a few times after a reply's time was far from the phone's estimate. If it was the
 * server's clock that jumped, a part that it called over opens again as soon as it is right.
 */
export function recheckAfterCorrections(clock: ServerClock, recheck: () => void): () => void {
  let timers: ReturnType<typeof setTimeout>[] = [];
  const cancel = () => timers.forEach((timer) => clearTimeout(timer));
  const unsubscribe = clock.onCorrection(() => {
    cancel();
    timers = RECHECK_AFTER_SEC.map((seconds) => setTimeout(recheck, seconds * 1000));
  });
  return () => {
    unsubscribe();
    cancel();
  };
}
