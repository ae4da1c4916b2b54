import { DEFAULT_NOTICES_URL, instituteSchema } from '@mcg/core';

import type { Database } from '../database/tables';
import type { Routes } from '../http/services';

export async function readInstitute(db: Database) {
  const row = await db.selectFrom('institute').selectAll().executeTakeFirstOrThrow();
  return { ...row, noticesUrl: row.noticesUrl ?? DEFAULT_NOTICES_URL };
}

export const instituteRoutes: Routes = (app, { db }, done) => {
  app.get('/institute', {
    // "Forgot password" shows the contact to a student who cannot sign in.
    config: { access: 'public' },
    schema: {
      summary: "The institute's contact and privacy policy, and the official notices",
      response: { 200: instituteSchema },
    },
    handler: () => readInstitute(db),
  });
  done();
};
