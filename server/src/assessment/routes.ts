import { setImmediate as nextTurn } from 'node:timers/promises';

import { z } from 'zod';

import {
  type Attempt,
  assessmentSchema,
  attemptListSchema,
  attemptReplySchema,
  attemptStatusSchema,
  keySchema,
  partIdSchema,
  pickSchema,
  resultSchema,
  serverTimeSchema,
  startSchema,
  submitSchema,
} from '@mcg/core';

import { studentIdOf } from '../auth/access';
import { batched, batchedWrites } from '../database/batch';
import { onOneConnection } from '../database/postgres';
import { type PreparedReply, prepareReply, sendPrepared } from '../http/preparedReply';
import { Refusal } from '../http/refusal';
import { repeat } from '../http/repeat';
import { type Routes, toTimestamp } from '../http/services';
import { saveAnswers } from './answers';
import { readAttempt, readAttempts, readStatuses } from './attempts';
import { closeOverdue, submitAttempt } from './closing';
import { loadQuestionSet, questionSetIdFor } from './questionSets';
import { readResults, scorePending } from './results';
import { type StartRequest, startParts } from './start';

const config = { access: ['assessment'] } as const;

/** Kept within 1970 to 9999, since a time zone can push a valid time to a year of five digits. */
const toInstant = (timestamp: string) =>
  Math.min(Math.max(Date.parse(timestamp), 0), Date.UTC(9999, 0));

export const assessmentRoutes: Routes<{ isScoringHeld: () => boolean }> = (app, services, done) => {
  const { db, now, isScoringHeld } = services;
  const serverTime = () => toTimestamp(now());
  // A write waits for the disk, so answers or Starts that arrive together share one commit.
  const saveAnswer = batchedWrites(db, saveAnswers);
  const startPart = batchedWrites<StartRequest, Attempt>(db, (trx, requests) =>
    startParts(trx, requests, now)
  );
  // When its timers end, a whole class asks for these three within seconds.
  const attemptsOf = batched(readAttempts.bind(null, services));
  const statusOf = batched(readStatuses.bind(null, services));
  const resultOf = batched(readResults.bind(null, services));
  const preparedSets = new Map<string, PreparedReply>();

  // A class that asks for its results must not keep the scoring of them from the database.
  const closeAndScoreSoon = repeat(app, { name: 'closing and scoring', everyMs: 500 }, (stopping) =>
    onOneConnection(db, async (connection) => {
      const own = { db: connection, now };
      const scoreSome = async () => !isScoringHeld() && scorePending(own, app.log);
      while (!stopping.aborted && ((await closeOverdue(own)) || (await scoreSome()))) {
        // SQLite answers without yielding, and requests must get their turn.
        await nextTurn();
      }
    })
  );

  app.get('/assessment/parts', {
    config,
    compress: false,
    schema: { summary: 'Both parts with their questions', response: { 200: assessmentSchema } },
    handler: async (request, reply) => {
      const id = await questionSetIdFor(db, studentIdOf(request));
      const { parts } = await loadQuestionSet(db, id);
      const prepared =
        preparedSets.get(id) ?? prepareReply(id, JSON.stringify({ questionSetId: id, parts }));
      preparedSets.set(id, prepared);
      return sendPrepared(reply, prepared);
    },
  });

  app.post('/assessment/:partId/start', {
    config,
    schema: {
      summary: 'Start a part, or get the attempt that has begun',
      params: z.object({ partId: partIdSchema }),
      body: startSchema.nullish(),
      response: { 200: attemptReplySchema },
    },
    handler: async (request) => {
      const studentId = studentIdOf(request);
      const { partId } = request.params;
      const attempt = await startPart({ studentId, partId, startTry: request.body?.startTry });
      return { attempt, serverTime: serverTime() };
    },
  });

  app.get('/attempts', {
    config,
    schema: {
      summary: "The student's attempts and answers",
      response: { 200: attemptListSchema },
    },
    handler: async (request) => ({
      items: await attemptsOf(studentIdOf(request)),
      serverTime: serverTime(),
    }),
  });

  app.get('/attempts/:id', {
    config,
    compress: false,
    schema: {
      summary: "An attempt's state, without its answers",
      params: z.object({ id: keySchema }),
      response: { 200: attemptStatusSchema },
    },
    handler: (request) => statusOf({ id: request.params.id, studentId: studentIdOf(request) }),
  });

  app.put('/attempts/:id/answers/:questionId', {
    config,
    compress: false,
    schema: {
      summary: 'Save an answer',
      params: z.object({ id: keySchema, questionId: keySchema }),
      body: pickSchema,
      response: { 200: serverTimeSchema },
    },
    handler: async (request) => {
      const { id: attemptId, questionId } = request.params;
      const { optionKey } = request.body;
      const arrivedAt = now();
      const savedAt = request.body.savedAt ? toInstant(request.body.savedAt) : arrivedAt;
      const answer = { attemptId, questionId, optionKey, savedAt };
      await saveAnswer({ studentId: studentIdOf(request), answer, arrivedAt });
      return { serverTime: serverTime() };
    },
  });

  app.post('/attempts/:id/submit', {
    config,
    schema: {
      summary: 'Submit a part; repeating it changes nothing',
      params: z.object({ id: keySchema }),
      body: submitSchema.nullish(),
      response: { 200: attemptReplySchema },
    },
    handler: async (request) => {
      const studentId = studentIdOf(request);
      await submitAttempt(services, studentId, request.params.id, request.body?.timesReopened);
      closeAndScoreSoon();
      const attempt = await readAttempt(services, studentId, request.params.id);
      return { attempt, serverTime: serverTime() };
    },
  });

  app.get('/result', {
    config,
    schema: { summary: "The student's result", response: { 200: resultSchema } },
    handler: async (request) => {
      const result = await resultOf(studentIdOf(request));
      if (!result) throw new Refusal('not_found', { message: 'Part 2 is not submitted yet' });
      if (result.state === 'pending') closeAndScoreSoon();
      return result;
    },
  });
  done();
};
