import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { DEFAULT_NOTICES_URL } from '@mcg/core';

import { STUDENT_REQUESTS_PER_MINUTE } from '../../src/http/plumbing';
import { makeScratchDir } from '../support/machine';
import { clientOf, signedIn, startServer, times } from './client';

test('a call without a body works under any content type', async () => {
  const server = await startServer();
  const { token } = await signedIn(server);
  const forms = [
    [undefined, undefined],
    ['application/json', '{}'],
    ['application/json', ''],
    ['application/json; charset=utf-8', 'null'],
    ['application/x-www-form-urlencoded', undefined],
    ['text/plain', ''],
  ];
  for (const [type, body] of forms) {
    const headers = { authorization: `Bearer ${token}`, ...(type && { 'content-type': type }) };
    const { status } = await fetch(`${server.url}/auth/refresh`, { method: 'POST', headers, body });
    expect([type, body, status]).toEqual([type, body, 200]);
  }
});

test.for([
  ['/auth/login', '{"email":', 400, 'body: Send valid JSON'],
  ['/auth/login', '', 400, expect.stringMatching(/^body: /)],
  ['/auth/login', '{"email":"a@example.com"}', 400, expect.stringMatching(/^password: /)],
  ['/auth/login', `"${'x'.repeat(65_536)}"`, 413, 'The request is too large'],
  ['/attempts/%E0%A4/submit', '', 400, 'The request was not understood'],
  ['/nowhere', '', 404, 'Not found'],
])('a malformed request gets a code and a message (%#)', async ([path, body, status, message]) => {
  const { url } = await startServer();
  const response = await fetch(url + path, { method: 'POST', body });
  expect([response.status, await response.json()]).toEqual([
    status,
    { code: expect.any(String), message },
  ]);
});

test('a fault tells the student nothing of the inside, and shows in the health check', async () => {
  const server = await startServer({ logLevel: 'silent' });
  const student = await signedIn(server);
  expect((await student.get('/health')).status).toBe(200);
  await server.db.schema.dropTable('directory').execute();

  expect((await student.get('/directory')).body).toEqual({
    code: 'server_error',
    message: 'The server had a problem. Try again.',
  });
  expect(await student.get('/health')).toMatchObject({
    status: 503,
    body: { code: 'unavailable' },
  });
});

test("one student's flood is refused, and a classmate at the same address is not", async () => {
  const server = await startServer();
  const [flooder, classmate] = await times(2, () => signedIn(server));
  const headers = { authorization: `Bearer ${flooder.token}` };
  await times(STUDENT_REQUESTS_PER_MINUTE, () => server.app.inject({ url: '/courses', headers }));

  const refused = await flooder.get('/courses');
  expect(refused).toMatchObject({ status: 429, body: { code: 'throttled' } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await classmate.get('/courses')).status).toBe(200);
});

test("a student's data is never kept by a cache on the way", async () => {
  const student = await signedIn(await startServer());
  expect((await student.get('/attempts')).headers.get('cache-control')).toBe('no-store');
  expect((await student.get('/directory')).headers.get('cache-control')).toBe('private, no-cache');
});

test('the institute is public, with the official notices by default', async () => {
  const server = await startServer();
  const read = async () => (await clientOf(server).get('/institute')).body;
  expect(await read()).toEqual({
    name: null,
    contact: null,
    noticesUrl: DEFAULT_NOTICES_URL,
    privacyUrl: null,
  });

  const settings = {
    name: 'Example Institute',
    contact: 'office@example.com',
    noticesUrl: 'https://example.com/',
    privacyUrl: 'https://example.com/privacy',
  };
  await server.db.updateTable('institute').set(settings).execute();
  expect(await read()).toEqual(settings);
});

describe('the web build', () => {
  const FILES = {
    'web/index.html': '<title>The app</title>',
    'web/favicon.ico': 'icon',
    'web/_expo/static/js/entry-1a2b.js': 'let code;'.repeat(1000),
    'web/assets/_node_modules/sqlite.3c4d.wasm': 'wasm',
    'private.txt': 'not for the web',
  };

  async function serveFiles() {
    const folder = makeScratchDir('web');
    onTestFinished(() => rmSync(folder, { recursive: true }));
    for (const [path, text] of Object.entries(FILES)) {
      mkdirSync(dirname(join(folder, path)), { recursive: true });
      writeFileSync(join(folder, path), text);
    }
    return (await startServer({ webRoot: join(folder, 'web') })).url;
  }

  test('answers at every screen address, under a policy that works on plain HTTP', async () => {
    const url = await serveFiles();
    for (const path of [
      '/',
      '/app',
      '/app/',
      '/app/colleges/st.john.js',
      '/app/rank-scope/results?rank=1',
    ]) {
      const response = await fetch(url + path);
      expect(await response.text()).toBe(FILES['web/index.html']);
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(response.headers.get('content-security-policy')).toContain(
        "script-src 'self' 'wasm-unsafe-eval';"
      );
      expect(response.headers.get('content-security-policy')).not.toContain('upgrade-insecure');
    }
  });

  test('sends its files compressed, typed and cacheable, and no others', async () => {
    const url = await serveFiles();
    const script = await fetch(`${url}/app/_expo/static/js/entry-1a2b.js`);
    expect(await script.text()).toBe(FILES['web/_expo/static/js/entry-1a2b.js']);
    expect(script.headers.get('content-encoding')).toBe('gzip');
    expect(script.headers.get('cache-control')).toContain('immutable');
    const wasm = await fetch(`${url}/app/assets/_node_modules/sqlite.3c4d.wasm`);
    expect(wasm.headers.get('content-type')).toBe('application/wasm');
    expect(await (await fetch(`${url}/app/favicon.ico`)).text()).toBe('icon');

    for (const path of ['_expo/gone.js', 'assets/', 'assets/..%2F..%2Fprivate.txt']) {
      const response = await fetch(`${url}/app/${path}`);
      expect(await response.json()).toMatchObject({
        code: expect.stringMatching(/not_found|invalid_request/),
      });
      expect(response.headers.get('cache-control')).toBe('no-store');
    }
  });
});
