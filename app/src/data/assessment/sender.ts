import type { ServerCalls } from './serverCalls';

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 15_000;

/** Jittered, so that a class whose Wi-Fi comes back does not return in one wave. */
const retryDelay = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, SLOWEST_RETRY_MS) * (0.5 + Math.random() / 2);

/** Drains the queue, then asks for the attempts if need be, and retries until both are done. */
export function createSender(calls: ServerCalls) {
  let running = false;
  let busy = false;
  let wakeUps = 0;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function sendAndFetch() {
    try {
      while (running && (await calls.sendNext())) failures = 0;
      if (running && calls.needsRefresh()) await calls.checkOverdue();
      failures = 0;
    } catch {
      // The failed call has recorded its cause for the screens.
      failures += 1;
    }
  }

  async function run() {
    busy = true;
    clearTimeout(retry);
    let handled;
    do {
      handled = wakeUps;
      await sendAndFetch();
    } while (handled !== wakeUps);
    busy = false;
    if (running && (failures > 0 || calls.needsRefresh())) {
      retry = setTimeout(wake, retryDelay(failures));
    }
  }

  function wake() {
    wakeUps += 1;
    if (running && !busy) void run();
  }

  return {
    wake,
    start() {
      running = true;
      wake();
    },
    stop() {
      running = false;
      clearTimeout(retry);
    },
  };
}
