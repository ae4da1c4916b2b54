import type { RecordStore } from './recordStore';
import { runningAttempts } from './records';
import type { ServerClock } from './serverClock';

const LOOK_EVERY_MS = 1000;

/**
 * Watches the clock while a part runs, whichever screen is open, and rings when its time is up.
 * One long timer would not do, since timers stop in sleep and know nothing of a changed clock.
 */
export function watchForTimeUp(
  store: RecordStore,
  clock: ServerClock,
  ring: () => void
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let rung = false;

  function plan() {
    const records = store.read();
    const isOverdue = records.overdue.length > 0;
    if (isOverdue && !rung) ring();
    rung = isOverdue;

    clearTimeout(timer);
    const [running] = runningAttempts(records);
    if (!running) return;
    const left = isOverdue ? Infinity : Date.parse(running.endsAt) - clock.now();
    timer = setTimeout(look, Math.min(left, LOOK_EVERY_MS));
  }

  function look() {
    store.checkTime();
    plan();
  }

  const unsubscribe = store.subscribe(plan);
  look();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
