import { z } from 'zod';

import { Refusal } from './refusal';
import type { Routes } from './services';

export const healthRoutes: Routes = (app, { db }, done) => {
  app.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Whether the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async (request) => {
      try {
        await db.selectFrom('directory').select('id').execute();
      } catch (error) {
        request.log.error({ err: error }, 'the database does not answer');
        throw new Refusal('unavailable');
      }
      return { status: 'ok' as const };
    }
  );
  done();
};
