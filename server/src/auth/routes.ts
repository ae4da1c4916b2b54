import { credentialsSchema, passwordResetSchema, sessionSchema } from '@mcg/core';

import { batched } from '../database/batch';
import { Refusal } from '../http/refusal';
import { repeat } from '../http/repeat';
import { NO_CONTENT, type Routes } from '../http/services';
import { callerOf } from './access';
import { passwordsWaiting } from './passwords';
import { resetPassword } from './resetCodes';
import { type Caller, deleteExpired, renewSessions, signIn, signOut } from './sessions';

/** A longer queue would outlast the app's patience, so its work would be wasted. */
const MAX_PASSWORDS_WAITING = 2000;

function refuseWhenBusy() {
  if (passwordsWaiting() >= MAX_PASSWORDS_WAITING) {
    throw new Refusal('unavailable', { retryAfterMs: 10_000 });
  }
}

export const authRoutes: Routes = (app, services, done) => {
  const { db, now } = services;
  const renewSession = batched((callers: Caller[]) => renewSessions(services, callers));
  repeat(app, { name: 'deleting expired tokens', everyMs: 3_600_000 }, () =>
    deleteExpired(services).then(() => false)
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in', body: credentialsSchema, response: { 200: sessionSchema } },
    },
    ({ body }) => {
      refuseWhenBusy();
      return signIn(services, body);
    }
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Renew the token for 30 days', response: { 200: sessionSchema } },
    },
    (request) => renewSession(callerOf(request))
  );

  app.post(
    '/auth/logout',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Revoke the token', response: NO_CONTENT },
    },
    async (request, reply) => {
      await signOut(db, callerOf(request));
      return reply.status(204).send(null);
    }
  );

  app.post(
    '/auth/reset-password',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Set a new password with a one-time code from staff',
        body: passwordResetSchema,
        response: NO_CONTENT,
      },
    },
    async ({ body }, reply) => {
      refuseWhenBusy();
      await resetPassword(db, body, now());
      return reply.status(204).send(null);
    }
  );
  done();
};
