import type { FastifyInstance } from 'fastify';

/**
 * Runs background work while the server is up: at the start, at each interval, and whenever the
 * returned function is called. Runs never overlap, and a failed one is left to the next interval.
 * Long work ends early once `stopping` is aborted.
 */
export function repeat(
  app: FastifyInstance,
  { name, everyMs }: { name: string; everyMs: number },
  work: (stopping: AbortSignal) => Promise<void>
): () => void {
  const stop = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | undefined;
  let wanted = false;

  async function runWhileWanted() {
    while (wanted && !stop.signal.aborted) {
      wanted = false;
      try {
        await work(stop.signal);
      } catch (error) {
        app.log.error({ err: error }, `${name} failed`);
      }
      // SQLite answers without yielding, and requests must get their turn.
      await new Promise((resolve) => setImmediate(resolve));
    }
    running = undefined;
  }

  function wake() {
    wanted = true;
    if (timer) running ??= runWhileWanted();
  }

  app.addHook('onReady', (done) => {
    timer = setInterval(wake, everyMs).unref();
    wake();
    done();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    stop.abort();
    await running;
  });
  return wake;
}
