const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 15_000;

/** Jittered, so that a class whose Wi-Fi comes back does not return in one wave. */
const retryDelay = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, SLOWEST_RETRY_MS) * (0.5 + Math.random() / 2);

interface Calls {
  /** Sends the oldest of what is queued. Gives false when nothing is. */
  sendNext: () => Promise<boolean>;
  /** A fetch that follows the sending, and is repeated for as long as it is needed. */
  followUp?: { isNeeded: () => boolean; run: () => Promise<unknown> };
}

/** Drains a queue in order, one call at a time, and retries until all is done. */
export function createSender({ sendNext, followUp }: Calls) {
  let running = false;
  let busy = false;
  let wakeUps = 0;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function sendAndFetch() {
    try {
      while (running && (await sendNext())) failures = 0;
      if (running && followUp?.isNeeded()) await followUp.run();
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
    if (running && (failures > 0 || followUp?.isNeeded())) {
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
