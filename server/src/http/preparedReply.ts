import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

const COMPRESS = {
  gzip: promisify(gzip),
  // The default quality takes many seconds over a year of cutoffs.
  br: (json: Buffer) =>
    promisify(brotliCompress)(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
};

/** A large JSON reply that many students get. Each encoding is made once, when first asked for. */
export interface PreparedReply {
  version: string;
  json: Buffer;
  compressed: { gzip?: Promise<Buffer>; br?: Promise<Buffer> };
}

export const prepareReply = (version: string, json: string): PreparedReply => ({
  version,
  json: Buffer.from(json),
  compressed: {},
});

export async function sendPrepared(reply: FastifyReply, prepared: PreparedReply): Promise<void> {
  const { version, json, compressed } = prepared;
  const { 'if-none-match': held = '', 'accept-encoding': accepted = '' } = reply.request.headers;
  reply.headers({
    etag: `W/"${version}"`,
    'cache-control': 'private, no-cache',
    vary: 'accept-encoding',
  });
  if (held.includes(`"${version}"`)) return reply.status(304).send();

  const encoding = negotiate(accepted, ['br', 'gzip'] as const);
  const body = encoding ? await (compressed[encoding] ??= COMPRESS[encoding](json)) : json;
  if (encoding) reply.header('content-encoding', encoding);
  return reply.type('application/json; charset=utf-8').send(body);
}
