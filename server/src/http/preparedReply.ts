import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** The default quality takes many seconds over a year of cutoffs. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** A large JSON reply that many students get: encoded once, and sent as the same bytes to all. */
export interface PreparedReply {
  version: string;
  bodies: Record<'identity' | 'gzip' | 'br', Buffer>;
}

export async function prepareReply(version: string, json: string): Promise<PreparedReply> {
  const identity = Buffer.from(json);
  const [zipped, br] = await Promise.all([
    promisify(gzip)(identity),
    promisify(brotliCompress)(identity, BROTLI),
  ]);
  return { version, bodies: { identity, gzip: zipped, br } };
}

export function sendPrepared(
  reply: FastifyReply,
  { version, bodies }: PreparedReply
): FastifyReply {
  const { 'if-none-match': held = '', 'accept-encoding': accepted = '' } = reply.request.headers;
  reply.headers({
    etag: `W/"${version}"`,
    'cache-control': 'private, no-cache',
    vary: 'accept-encoding',
  });
  if (held.includes(`"${version}"`)) return reply.status(304).send();

  const encoding = negotiate(accepted, ['br', 'gzip'] as const);
  if (encoding) reply.header('content-encoding', encoding);
  return reply.type('application/json; charset=utf-8').send(bodies[encoding ?? 'identity']);
}
