import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import {
  type Answer,
  type ChoiceEdits,
  type Credentials,
  type NewSavedSearch,
  type PartId,
  type PasswordReset,
  type StartTry,
  assessmentSchema,
  attemptListSchema,
  attemptReplySchema,
  attemptStatusSchema,
  directorySchema,
  editedChoicesSchema,
  instituteSchema,
  packedCutoffsSchema,
  resultSchema,
  savedSearchListSchema,
  savedSearchSchema,
  serverTimeSchema,
  sessionSchema,
} from '@mcg/core';

import { ApiError, nullIfNotFound } from './ApiError';
import { readBody, send } from './transport';

export type Api = ReturnType<typeof createHttpApi>;
export type StudentApi = ReturnType<typeof createStudentApi>;

/** Hears the server's time, and the device's time when the request left. Both in epoch ms. */
export type ServerTimeListener = (serverTime: number, sentAt: number) => void;

const segment = encodeURIComponent;

function createCaller(baseURL: string, onServerTime: ServerTimeListener, token?: string) {
  const authorization = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  const raw = (request: AxiosRequestConfig, headers?: Record<string, string>) =>
    send({ ...request, baseURL, headers: { ...authorization, ...headers } });

  async function read<T>(schema: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    const sentAt = Date.now();
    const body = readBody(schema, await raw(request));
    const timed = serverTimeSchema.safeParse(body);
    if (timed.success) onServerTime(Date.parse(timed.data.serverTime), sentAt);
    return body;
  }

  async function command(request: AxiosRequestConfig): Promise<void> {
    if ((await raw(request)).status !== 204) throw new ApiError('bad_reply');
  }

  return { raw, read, command };
}

const post = (url: string, data: object = {}) => ({ method: 'POST', url, data });

/** The calls of one signed-in student. Each rejects with an `ApiError`. */
function createStudentApi({ raw, read, command }: ReturnType<typeof createCaller>) {
  return {
    refresh: () => read(sessionSchema, post('/auth/refresh')),
    signOut: () => command(post('/auth/logout')),

    /** Null when `etag` is still current. */
    directory: async (etag: string | null) => {
      const response = await raw({ url: '/directory' }, etag ? { 'If-None-Match': etag } : {});
      if (response.status === 304) return null;
      const header: unknown = response.headers.etag;
      return {
        etag: typeof header === 'string' ? header : null,
        directory: readBody(directorySchema, response),
      };
    },
    cutoffs: (year: number) =>
      read(packedCutoffsSchema, { url: '/cutoffs', params: { year, format: 'packed' } }),

    savedSearches: async () =>
      (await read(savedSearchListSchema, { url: '/saved-searches' })).items,
    saveSearch: (search: NewSavedSearch) =>
      read(savedSearchSchema, post('/saved-searches', search)),
    renameSearch: (id: string, name: string) =>
      read(savedSearchSchema, {
        method: 'PATCH',
        url: `/saved-searches/${segment(id)}`,
        data: { name },
      }),
    deleteSearch: (id: string) =>
      command({ method: 'DELETE', url: `/saved-searches/${segment(id)}` }),

    /** With no edits it asks whether the list has changed. */
    editChoices: (request: ChoiceEdits) =>
      read(editedChoicesSchema, post('/choices/edits', request)),

    assessment: () => read(assessmentSchema, { url: '/assessment/parts' }),
    attempts: async () => (await read(attemptListSchema, { url: '/attempts' })).items,
    attemptStatus: (attemptId: string) =>
      read(attemptStatusSchema, { url: `/attempts/${segment(attemptId)}` }),
    startPart: async (partId: PartId, startTry?: StartTry) =>
      (await read(attemptReplySchema, post(`/assessment/${partId}/start`, { startTry }))).attempt,
    saveAnswer: async ({ attemptId, questionId, optionKey, savedAt }: Answer) => {
      await read(serverTimeSchema, {
        method: 'PUT',
        url: `/attempts/${segment(attemptId)}/answers/${segment(questionId)}`,
        data: { optionKey, savedAt },
      });
    },
    submitAttempt: async (attemptId: string, timesReopened?: number) => {
      const request = post(`/attempts/${segment(attemptId)}/submit`, { timesReopened });
      return (await read(attemptReplySchema, request)).attempt;
    },
    /** Null until both parts are submitted. */
    result: () => read(resultSchema, { url: '/result' }).catch(nullIfNotFound),
  };
}

export function createHttpApi(baseUrl: string, onServerTime: ServerTimeListener) {
  const { read, command } = createCaller(baseUrl, onServerTime);
  return {
    institute: () => read(instituteSchema, { url: '/institute' }),
    signIn: (credentials: Credentials) => read(sessionSchema, post('/auth/login', credentials)),
    resetPassword: (reset: PasswordReset) => command(post('/auth/reset-password', reset)),
    /** The token is fixed, so work begun for one student can never go out as the next. */
    withToken: (token: string) => createStudentApi(createCaller(baseUrl, onServerTime, token)),
  };
}
