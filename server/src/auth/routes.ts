import { credentialsSchema, passwordResetSchema, sessionSchema } from '@mcg/core';

import { repeat } from '../http/repeat';
import { NO_CONTENT, type Routes } from '../http/services';
import { callerOf } from './access';
import { createPasswordQueue } from './passwordQueue';
import { resetPassword } from './resetCodes';
import { deleteExpired, renewSession, signIn, signOut } from './sessions';

export const authRoutes: Routes = (app, services, done) => {
  const { db, now } = services;
  const inTurn = createPasswordQueue(app.server);
  repeat(app, { name: 'deleting expired tokens', everyMs: 3_600_000 }, () =>
    deleteExpired(services)
  );

  app.post('/auth/login', {
    config: { access: 'public' },
    schema: { summary: 'Sign in', body: credentialsSchema, response: { 200: sessionSchema } },
    handler: ({ body, socket }) => inTurn(socket, () => signIn(services, body)),
  });

  app.post('/auth/refresh', {
    config: { access: 'signedIn' },
    schema: { summary: 'Renew the token for 30 days', response: { 200: sessionSchema } },
    handler: (request) => renewSession(services, callerOf(request)),
  });

  app.post('/auth/logout', {
    config: { access: 'signedIn' },
    schema: { summary: 'Revoke the token', response: NO_CONTENT },
    handler: async (request, reply) => {
      await signOut(db, callerOf(request));
      return reply.status(204).send(null);
    },
  });

  app.post('/auth/reset-password', {
    config: { access: 'public' },
    schema: {
      summary: 'Set a new password with a one-time code from staff',
      body: passwordResetSchema,
      response: NO_CONTENT,
    },
    handler: async ({ body, socket }, reply) => {
      await inTurn(socket, () => resetPassword(db, body, now()));
      return reply.status(204).send(null);
    },
  });
  done();
};
