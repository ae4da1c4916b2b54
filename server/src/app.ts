import Fastify, { type FastifyInstance, LogController } from 'fastify';

import { MAX_KEY_LENGTH } from '@mcg/core';

import { assessmentRoutes } from './assessment/routes';
import { guardRoutes } from './auth/access';
import { authRoutes } from './auth/routes';
import { choiceRoutes } from './choices/routes';
import type { Config } from './config';
import type { Database } from './database/tables';
import { directoryRoutes } from './directory/routes';
import { sendRefusal } from './http/errors';
import { addHealth } from './http/health';
import { addOpenApi } from './http/openApi';
import { addPlumbing } from './http/plumbing';
import { webApp } from './http/webApp';
import { instituteRoutes } from './institute/routes';
import { savedSearchRoutes } from './savedSearches/routes';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export interface AppOptions extends Partial<Pick<Config, 'trustProxy' | 'logLevel'>> {
  db: Database;
  /** The folder of the app's web build. Without it only the API is served. */
  webRoot?: string | undefined;
  now?: () => number;
  /** While it gives true, results stay pending. */
  isScoringHeld?: () => boolean;
  /** Standard output by default. */
  logStream?: { write: (line: string) => void };
}

/** The whole server, not yet listening. Closing it leaves the database open. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { db, webRoot, now = Date.now, isScoringHeld = () => false } = options;
  const { trustProxy = [], logLevel = 'info', logStream } = options;
  const app = Fastify({
    // PostgreSQL's `detail` quotes the row that it refused.
    logger: { level: logLevel, stream: logStream, redact: ['err.detail'] },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustProxy.length > 0 && trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Node's defaults give the headers 60 s, and look for slow requests only every 30 s.
    http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1000 },
    routerOptions: { maxParamLength: MAX_KEY_LENGTH },
    frameworkErrors: sendRefusal,
    // A request that arrives during shutdown is answered, and its connection then closed.
    return503OnClosing: false,
  });

  const services = { db, now };
  await addPlumbing(app);
  guardRoutes(app, services);
  await addOpenApi(app);
  addHealth(app, services);
  await app.register(instituteRoutes, services);
  await app.register(authRoutes, services);
  await app.register(directoryRoutes, services);
  await app.register(savedSearchRoutes, services);
  await app.register(choiceRoutes, services);
  await app.register(assessmentRoutes, { ...services, isScoringHeld });
  if (webRoot) await app.register(webApp, { webRoot });
  return app;
}
