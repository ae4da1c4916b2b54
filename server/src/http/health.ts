import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { isDiskFull } from '../database/postgres';
import { Refusal } from './refusal';
import type { Services } from './services';

/** Anyone can call `/health`, and phones do, so they share one trial write. */
export const TRIAL_WRITE_EVERY_MS = 2000;
/** More than any request writes, so that it fails first as a disk fills. */
const TRIAL_WRITE_BYTES = 24 * 1024;
/** A write that waits, as it does during an import, has not failed. */
const TRIAL_WRITE_WAIT_MS = 1000;
export const FULL_DISK_COUNTS_FOR_MS = 30_000;

const unhealthy = (message: string) => new Refusal('unavailable', { message });

/** Gives a function that tells whether the database takes writes. */
function watchWrites(app: FastifyInstance, { db, now }: Services) {
  let trial: Promise<void> | undefined;
  let triedAt = -Infinity;
  let trialFailed = false;
  let fullAt = -Infinity;
  const isWithin = (ms: number, instant: number) => Math.abs(now() - instant) < ms;

  async function tryWrite() {
    const filler = randomBytes(TRIAL_WRITE_BYTES).toString('base64');
    try {
      await db.updateTable('healthCheck').set({ filler }).execute();
      trialFailed = false;
    } catch (error) {
      app.log.error({ err: error }, 'the database takes no writes');
      trialFailed = true;
    }
    triedAt = now();
    trial = undefined;
  }

  // On PostgreSQL the trial can find room inside its own table while the others cannot grow.
  app.addHook('onError', (_request, _reply, error, done) => {
    if (isDiskFull(error)) fullAt = now();
    done();
  });
  app.addHook('onClose', async () => trial);

  return async () => {
    if (!isWithin(TRIAL_WRITE_EVERY_MS, triedAt)) trial ??= tryWrite();
    if (trial) await Promise.race([trial, sleep(TRIAL_WRITE_WAIT_MS, null, { ref: false })]);
    return !trialFailed && !isWithin(FULL_DISK_COUNTS_FOR_MS, fullAt);
  };
}

export function addHealth(app: FastifyInstance, services: Services): void {
  const takesWrites = watchWrites(app, services);
  app.get('/health', {
    config: { access: 'public', rateLimit: false },
    schema: {
      summary: 'Whether the server can read and write its database',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    handler: async (request) => {
      try {
        await services.db.selectFrom('directory').select('id').execute();
      } catch (error) {
        request.log.error({ err: error }, 'the database does not answer');
        throw unhealthy('The database does not answer.');
      }
      if (!(await takesWrites()))
        throw unhealthy('The database takes no writes. Its disk may be full.');
      return { status: 'ok' as const };
    },
  });
}
