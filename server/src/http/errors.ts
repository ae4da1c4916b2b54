import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { REFUSALS } from '@mcg/core';

import { Refusal } from './refusal';

function describeFields({ validation = [], validationContext = 'body' }: FastifyError) {
  return validation
    .slice(0, 5)
    .map(({ instancePath, message = 'Invalid' }) => {
      const field = instancePath.slice(1).replaceAll('/', '.');
      return `${field || validationContext}: ${message}`;
    })
    .join('; ');
}

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return new Refusal('invalid_request', { message: describeFields(error) });
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return new Refusal('invalid_request', { message: 'body: Send valid JSON' });
  }
  if (error.statusCode === 413) return new Refusal('too_large');
  return new Refusal((error.statusCode ?? 500) < 500 ? 'invalid_request' : 'server_error');
}

/** Every failure leaves as `{code, message}`; the details of a fault go only to the log. */
export function sendRefusal(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { code, message, retryAfterMs } = toRefusal(error);
  if (code === 'server_error') request.log.error({ err: error }, 'request failed');
  if (retryAfterMs !== undefined) reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  reply.status(REFUSALS[code].status).header('cache-control', 'no-store').send({ code, message });
}
