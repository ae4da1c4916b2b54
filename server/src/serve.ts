import closeWithGrace from 'close-with-grace';

import { buildApp } from './app';
import type { Config } from './config';
import { openServerDatabase } from './database/open';

const SHUTDOWN_LIMIT_MS = 10_000;
/** Room for a whole class that connects in the same second. */
const CONNECTION_BACKLOG = 4096;

/**
 * Listens until SIGINT or SIGTERM, then answers the requests in hand and closes the database.
 * Returns the address once it can serve.
 */
export async function serve(config: Config, { webRoot }: { webRoot?: string }): Promise<string> {
  const db = await openServerDatabase(config);
  const app = await buildApp({ ...config, db, webRoot });
  const close = () => app.close().then(() => db.destroy());

  const { port, host } = config;
  const url = await app
    .listen({ port, host, backlog: CONNECTION_BACKLOG })
    .catch(async (error: unknown) => {
      await close();
      const taken = error instanceof Error && 'code' in error && error.code === 'EADDRINUSE';
      throw taken ? new Error(`Port ${port} is in use. Set PORT to another.`) : error;
    });

  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.fatal({ err }, 'stopping after a fault');
    else app.log.info({ signal }, 'stopping');
    // A kept-alive connection would otherwise hold the server up after its last reply.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await close();
  });
  return url;
}
