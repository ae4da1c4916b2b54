import { resolve } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';

/** Their names carry a hash of their content. */
const HASHED_FILE = /^(_expo|assets)\//;
/** Such as `favicon.ico`. A screen's address has a dot only in an id, which lies deeper. */
const TOP_FILE = /^[\w-]+\.\w+$/;

const page = { config: { access: 'public' }, schema: { hide: true } } as const;

function sendWebFile(reply: FastifyReply, path: string) {
  const caching = HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
  const isFile = HASHED_FILE.test(path) || TOP_FILE.test(path);
  return reply.header('cache-control', caching).sendFile(isFile ? path : 'index.html');
}

/** Serves the app's web build under `/app`. Every screen's address gives the same page. */
export const webApp: FastifyPluginAsync<{ webRoot: string }> = async (app, { webRoot }) => {
  await app.register(fastifyStatic, {
    root: resolve(webRoot),
    serve: false,
    cacheControl: false,
    // The build leaves a Brotli copy beside each large file.
    preCompressed: true,
  });
  app.get('/', page, (_request, reply) => reply.redirect('/app'));
  app.get('/app', page, (_request, reply) => sendWebFile(reply, ''));
  app.get<{ Params: { '*': string } }>('/app/*', page, (request, reply) =>
    sendWebFile(reply, request.params['*'])
  );
};
