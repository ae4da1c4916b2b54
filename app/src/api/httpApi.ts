import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import {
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

import type { Api, ServerTimeListener, StudentApi } from './Api';
import { ApiError, nullIfNotFound } from './ApiError';
import { readBody, send } from './transport';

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

function createStudentApi({ raw, read, command }: ReturnType<typeof createCaller>): StudentApi {
  return {
    refresh: () => read(sessionSchema, post('/auth/refresh')),
    signOut: () => command(post('/auth/logout')),

    async directory(etag) {
      const response = await raw({ url: '/directory' }, etag ? { 'If-None-Match': etag } : {});
      if (response.status === 304) return null;
      const header: unknown = response.headers.etag;
      return {
        etag: typeof header === 'string' ? header : null,
        directory: readBody(directorySchema, response),
      };
    },
    cutoffs: (year) =>
      read(packedCutoffsSchema, { url: '/cutoffs', params: { year, format: 'packed' } }),

    savedSearches: async () =>
      (await read(savedSearchListSchema, { url: '/saved-searches' })).items,
    saveSearch: (search) => read(savedSearchSchema, post('/saved-searches', search)),
    renameSearch: (id, name) =>
      read(savedSearchSchema, {
        method: 'PATCH',
        url: `/saved-searches/${segment(id)}`,
        data: { name },
      }),
    deleteSearch: (id) => command({ method: 'DELETE', url: `/saved-searches/${segment(id)}` }),

    editChoices: (request) => read(editedChoicesSchema, post('/choices/edits', request)),

    assessment: () => read(assessmentSchema, { url: '/assessment/parts' }),
    attempts: async () => (await read(attemptListSchema, { url: '/attempts' })).items,
    attemptStatus: (attemptId) =>
      read(attemptStatusSchema, { url: `/attempts/${segment(attemptId)}` }),
    startPart: async (partId, startTry) =>
      (await read(attemptReplySchema, post(`/assessment/${partId}/start`, { startTry }))).attempt,
    async saveAnswer({ attemptId, questionId, optionKey, savedAt }) {
      await read(serverTimeSchema, {
        method: 'PUT',
        url: `/attempts/${segment(attemptId)}/answers/${segment(questionId)}`,
        data: { optionKey, savedAt },
      });
    },
    async submitAttempt(attemptId, timesReopened) {
      const request = post(`/attempts/${segment(attemptId)}/submit`, { timesReopened });
      return (await read(attemptReplySchema, request)).attempt;
    },
    result: () => read(resultSchema, { url: '/result' }).catch(nullIfNotFound),
  };
}

export function createHttpApi(baseUrl: string, onServerTime: ServerTimeListener): Api {
  const { read, command } = createCaller(baseUrl, onServerTime);
  return {
    institute: () => read(instituteSchema, { url: '/institute' }),
    signIn: (credentials) => read(sessionSchema, post('/auth/login', credentials)),
    resetPassword: (reset) => command(post('/auth/reset-password', reset)),
    withToken: (token) => createStudentApi(createCaller(baseUrl, onServerTime, token)),
  };
}
