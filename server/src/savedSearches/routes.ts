import { z } from 'zod';

import {
  keySchema,
  newSavedSearchSchema,
  savedSearchListSchema,
  savedSearchSchema,
  searchNameSchema,
} from '@mcg/core';

import { studentIdOf } from '../auth/access';
import { NO_CONTENT, type Routes } from '../http/services';
import { deleteSearch, listSearches, renameSearch, saveSearch } from './queries';

const config = { access: ['rankScope'] } as const;
const params = z.object({ id: keySchema });

export const savedSearchRoutes: Routes = (app, services, done) => {
  const { db } = services;

  app.get('/saved-searches', {
    config,
    schema: {
      summary: "The student's saved searches, newest first",
      response: { 200: savedSearchListSchema },
    },
    handler: async (request) => ({ items: await listSearches(db, studentIdOf(request)) }),
  });

  app.post('/saved-searches', {
    config,
    schema: {
      summary: 'Save a search',
      body: newSavedSearchSchema,
      response: { 201: savedSearchSchema },
    },
    handler: async (request, reply) =>
      reply.status(201).send(await saveSearch(services, studentIdOf(request), request.body)),
  });

  app.patch('/saved-searches/:id', {
    config,
    schema: {
      summary: 'Rename a saved search',
      params,
      body: searchNameSchema,
      response: { 200: savedSearchSchema },
    },
    handler: (request) =>
      renameSearch(db, { ...request.params, studentId: studentIdOf(request) }, request.body.name),
  });

  app.delete('/saved-searches/:id', {
    config,
    schema: { summary: 'Delete a saved search', params, response: NO_CONTENT },
    handler: async (request, reply) => {
      await deleteSearch(db, { ...request.params, studentId: studentIdOf(request) });
      return reply.status(204).send(null);
    },
  });
  done();
};
