import { choiceEditsSchema, choiceListSchema, editedChoicesSchema } from '@mcg/core';

import { studentIdOf } from '../auth/access';
import type { Routes } from '../http/services';
import { editChoices, readChoices } from './queries';

const config = { access: ['rankScope'] } as const;
/** Room for a hundred seats with the longest names. */
const MAX_EDITS_BYTES = 256 * 1024;

export const choiceRoutes: Routes = (app, { db }, done) => {
  app.get('/choices', {
    config,
    schema: { summary: "The student's choices, in order", response: { 200: choiceListSchema } },
    handler: (request) => readChoices(db, studentIdOf(request)),
  });

  app.post('/choices/edits', {
    config,
    bodyLimit: MAX_EDITS_BYTES,
    schema: {
      summary: 'Add, move or remove choices. An edit that is sent twice counts once',
      body: choiceEditsSchema,
      response: { 200: editedChoicesSchema },
    },
    handler: (request) => editChoices(db, studentIdOf(request), request.body),
  });
  done();
};
