import type { ServerSync } from './serverSync';

const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 15_000;

/** Jittered, so that a class whose Wi-Fi comes back does not return in one wave. */
const retryDelay = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, SLOWEST_RETRY_MS) * (0.5 + Math.random() / 2);

/** Drains the queue, then asks for the attempts if need be, and retries until both are done. */
export function createSender(sync: ServerSync) {
  let running = false;
  let busy = false;
  let wakeUps = 0;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function catchUp() {
    try {
      while (running && (await sync.sendNext())) failures = 0;
      if (running && sync.needsRefresh()) await sync.catchUp();
      failures = 0;
    } catch {
      // The sync has recorded the cause for the screens.
      failures += 1;
    }
  }

  async function run() {
    busy = true;
    clearTimeout(retry);
    let served;
    do {
      served = wakeUps;
      await catchUp();
    } while (served !== wakeUps);
    busy = false;
    if (running && (failures > 0 || sync.needsRefresh())) {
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
