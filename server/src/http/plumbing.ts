import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';

import { sendRefusal } from './errors';
import { Refusal } from './refusal';

export const STUDENT_REQUESTS_PER_MINUTE = 3000;
/** Before sign-in only the address is known, and a whole class shares one. */
const ADDRESS_REQUESTS_PER_MINUTE = 60_000;

/** What the web build needs: its styles are inline, and its SQLite is WebAssembly in a worker. */
const CONTENT_SOURCES = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  // HTTPS is the proxy's business, and loopback is served without it.
  upgradeInsecureRequests: null,
};

// Made once: Fastify's own plugin for Helmet parses the policy again at every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: { directives: CONTENT_SOURCES },
  strictTransportSecurity: { includeSubDomains: false },
});

/** Clients label an empty body in many ways, so the label is ignored: a body is JSON or absent. */
function readBodiesAsJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

/** The route's pattern is logged and not its address, headers or body, so no secret can be. */
function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const { method, routeOptions, caller } = request;
    const entry = { method, route: routeOptions.url, status, studentId: caller?.user.id };
    if (status < 400) request.log.debug({ ...entry, ms: Math.round(elapsedTime) }, 'answered');
    else request.log.info({ ...entry, address: request.ip }, 'refused');
    done();
  });
}

export async function addPlumbing(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) => sendRefusal(new Refusal('not_found'), request, reply));
  readBodiesAsJson(app);
  logRequests(app);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  // No cookie is ever used, so another origin gains nothing without a token of its own.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
    maxAge: 7200,
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: 2048,
    // A stream holds a quarter of a megabyte, and a class asks for its attempts all at once.
    syncThreshold: 64 * 1024,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  await app.register(rateLimit, {
    timeWindow: 60_000,
    cache: 20_000,
    keyGenerator: ({ caller, ip }) => caller?.user.id ?? ip,
    max: ({ caller }) => (caller ? STUDENT_REQUESTS_PER_MINUTE : ADDRESS_REQUESTS_PER_MINUTE),
    errorResponseBuilder: (_request, { ttl }) => new Refusal('throttled', { retryAfterMs: ttl }),
  });
}
