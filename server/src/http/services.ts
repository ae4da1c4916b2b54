import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Database } from '../database/tables';

/** What every subject's routes are given. */
export interface Services {
  db: Database;
  now: () => number;
}

export type Routes<Extra = unknown> = FastifyPluginCallbackZod<Services & Extra>;

export const toTimestamp = (instant: number): string => new Date(instant).toISOString();

export const NO_CONTENT = { 204: z.null().describe('Done') };
