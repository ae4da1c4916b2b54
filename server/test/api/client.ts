import { expect, onTestFinished } from 'vitest';

import type { PartId } from '@mcg/core';

import type { StudentDetails } from '../support/students';
import { type TestServer, startTestServer } from '../support/testServer';

export async function startServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** Calls the API over HTTP, and gives the status and the parsed body whatever they are. */
export function clientOf({ url }: { url: string }, token?: string) {
  async function call(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }
  const get = (path: string, headers = {}) => call('GET', path, undefined, headers);
  const post = (path: string, body?: unknown) => call('POST', path, body);

  return {
    call,
    get,
    post,
    start: async (partId: PartId) => (await post(`/assessment/${partId}/start`)).body.attempt,
    submit: ({ id }: { id: string }) => post(`/attempts/${id}/submit`),
    answer: ({ id }: { id: string }, questionId: string, optionKey: string, savedAt?: number) =>
      call('PUT', `/attempts/${id}/answers/${questionId}`, {
        optionKey,
        savedAt: savedAt === undefined ? undefined : new Date(savedAt).toISOString(),
      }),
    attempts: async () => (await get('/attempts')).body.items,
    /** Waits until scoring has ended. */
    async scoredResult() {
      let result;
      const state = async () => (result = (await get('/result')).body).state;
      await expect.poll(state).toMatch(/ready|failed/);
      return result;
    },
  };
}

export async function signedIn(server: TestServer, details?: StudentDetails) {
  const student = await server.addStudent(details);
  const token = await server.issueToken(student.id);
  return { ...student, token, ...clientOf(server, token) };
}

export type Client = ReturnType<typeof clientOf>;

/** Runs `count` calls at once. */
export const times = <T>(count: number, call: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

export function countStatuses(replies: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
