import Fastify from 'fastify';
import { expect, test } from 'vitest';

import { ENTITLEMENTS } from '@mcg/core';

import { guardRoutes } from '../../src/auth/access';
import { TOKEN_LIFETIME_MS, issueToken } from '../../src/auth/sessions';
import { contentsOf } from '../support/contents';
import { describeOnBothDatabases, openTestDatabase } from '../support/databases';
import { partOne, reachEndOfPartTwo } from './assessment';
import { clientOf, signedIn, startServer } from './client';
import { loadSmallDirectory } from './directoryData';

const DOWNLOADS = ['colleges', 'rankScope'];

/** Stated here apart from the routes, so that a new or loosened route fails this suite. */
const ACCESS = {
  'GET /health': 'public',
  'GET /institute': 'public',
  'POST /auth/login': 'public',
  'POST /auth/reset-password': 'public',
  'POST /auth/refresh': 'signedIn',
  'POST /auth/logout': 'signedIn',
  'GET /directory': DOWNLOADS,
  'GET /colleges': DOWNLOADS,
  'GET /courses': DOWNLOADS,
  'GET /cutoffs': DOWNLOADS,
  'GET /colleges/{id}': ['colleges'],
  'GET /saved-searches': ['rankScope'],
  'POST /saved-searches': ['rankScope'],
  'PATCH /saved-searches/{id}': ['rankScope'],
  'DELETE /saved-searches/{id}': ['rankScope'],
  'GET /choices': ['rankScope'],
  'POST /choices/edits': ['rankScope'],
  'GET /assessment/parts': ['assessment'],
  'POST /assessment/{partId}/start': ['assessment'],
  'GET /attempts': ['assessment'],
  'GET /attempts/{id}': ['assessment'],
  'PUT /attempts/{id}/answers/{questionId}': ['assessment'],
  'POST /attempts/{id}/submit': ['assessment'],
  'GET /result': ['assessment'],
};

async function documentedRoutes(server) {
  const { paths } = (await clientOf(server).get('/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      access: operation['x-access'],
    }))
  );
}

/** An owner with a saved search, a choice and an open attempt, and a valid call of each route on them. */
async function prepare(database) {
  const server = await startServer({ database });
  await loadSmallDirectory(server.db);
  const owner = await signedIn(server);
  const search = { name: 'Private plan', rank: 4321, year: 2024 };
  const saved = (await owner.post('/saved-searches', search)).body;
  const seat = { collegeId: 'c.1', courseCode: 'MD', quota: 'All India', courseName: 'MD' };
  const choosing = (id, collegeName) => [{ type: 'add', id, seats: [{ ...seat, collegeName }] }];
  await owner.post('/choices/edits', { edits: choosing('first', 'Private choice') });
  const attempt = await owner.start('P1');
  const [{ id: questionId, options }] = partOne.questions;
  await owner.answer(attempt, questionId, options[0].key);

  const ids = { colleges: 'c.1', 'saved-searches': saved.id, attempts: attempt.id };
  function callAs(client, route) {
    const [method, pattern] = route.split(' ');
    const path = pattern
      .replace('{id}', ids[pattern.split('/')[1]])
      .replace('{partId}', 'P1')
      .replace('{questionId}', questionId);
    const body = {
      ...search,
      name: 'Changed',
      optionKey: options[1].key,
      edits: choosing('second', 'Changed'),
    };
    return client.call(method, path, method === 'GET' ? undefined : body);
  }
  const routes = (await documentedRoutes(server)).filter(({ access }) => access !== 'public');
  return { server, owner, callAs, routes: routes.map(({ name }) => name) };
}

test('the OpenAPI document lists every route with who may call it', async () => {
  const routes = await documentedRoutes(await startServer());
  expect(Object.fromEntries(routes.map(({ name, access }) => [name, access]))).toEqual(ACCESS);
});

test('a route that does not say who may call it stops the server from starting', async () => {
  const { db } = await openTestDatabase('sqlite');
  const app = Fastify();
  guardRoutes(app, { db, now: Date.now });
  expect(() => app.get('/forgotten', () => 'secret')).toThrow('GET /forgotten does not say');
});

describeOnBothDatabases('every guarded route', (database) => {
  test('refuses a missing, false or expired token, and a disabled or unentitled owner', async () => {
    const { server, owner, callAs, routes } = await prepare(database);
    const expired = await issueToken(server.db, owner.id, Date.now() - TOKEN_LIFETIME_MS);
    async function expectRefusal(client, route, status, code) {
      const before = await contentsOf(server.db);
      const { status: given, body } = await callAs(client, route);
      expect([route, given, body]).toEqual([route, status, { code, message: expect.any(String) }]);
      expect(await contentsOf(server.db)).toEqual(before);
    }

    for (const route of routes) {
      for (const token of [undefined, 'made-up', expired]) {
        await expectRefusal(clientOf(server, token), route, 401, 'unauthenticated');
      }
    }
    for (const route of routes.filter((name) => ACCESS[name] !== 'signedIn')) {
      const entitlements = ENTITLEMENTS.filter((one) => !ACCESS[route].includes(one)).join(' ');
      await server.db.updateTable('students').set({ entitlements }).execute();
      await expectRefusal(owner, route, 403, 'not_entitled');
    }
    await server.db
      .updateTable('students')
      .set({ entitlements: ENTITLEMENTS.join(' '), active: 0 })
      .execute();
    for (const route of routes) await expectRefusal(owner, route, 403, 'account_disabled');
  });

  test('admits its owner with any one of its entitlements', async () => {
    const { server, owner, callAs, routes } = await prepare(database);
    for (const route of routes.filter((name) => ACCESS[name] !== 'signedIn')) {
      for (const entitlements of ACCESS[route]) {
        await server.db.updateTable('students').set({ entitlements }).execute();
        const { body } = await callAs(owner, route);
        expect([route, body.code]).toEqual([
          route,
          route === 'GET /result' ? 'not_found' : undefined,
        ]);
      }
    }
  });

  test("shows and changes nothing of another student's", async () => {
    const { server, owner, callAs, routes } = await prepare(database);
    const finished = await signedIn(server);
    await finished.submit((await reachEndOfPartTwo(finished)).second);
    await finished.scoredResult();
    const stranger = await signedIn(server);
    const before = await contentsOf(server.db);

    const byId = routes.filter((route) => /(saved-searches|attempts)\/\{id\}/.test(route));
    expect(byId).toHaveLength(5);
    for (const route of byId) expect((await callAs(stranger, route)).status).toBe(404);
    for (const route of routes.filter((name) => name.startsWith('GET'))) {
      const text = JSON.stringify((await callAs(stranger, route)).body);
      for (const secret of [owner.id, finished.id, 'Private plan', 'Private choice'])
        expect(text).not.toContain(secret);
    }
    expect((await stranger.get('/result')).status).toBe(404);
    expect(await contentsOf(server.db)).toEqual(before);
  });
});
