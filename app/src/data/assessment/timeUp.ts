import type { RecordStore } from './recordStore';
import { runningAttempts } from './records';
import type { ServerClock } from './serverClock';

const CHECK_EVERY_MS = 1000;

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
  let wasOverdue = false;

  function scheduleCheck() {
    const records = store.read();
    const isOverdue = records.overdue.length > 0;
    if (isOverdue && !wasOverdue) onTimeUp();
    wasOverdue = isOverdue;

    clearTimeout(timer);
    const [running] = runningAttempts(records);
    if (!running) return;
    const left = isOverdue ? Infinity : Date.parse(running.endsAt) - clock.now();
    timer = setTimeout(check, Math.min(left, CHECK_EVERY_MS));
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
