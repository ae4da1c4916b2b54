import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { connect } from 'node:tls';

import { describe, expect, onTestFinished, test } from 'vitest';

import { readConfig } from '../../src/config';
import { serve } from '../../src/serve';
import { openTestDatabase } from '../support/databases';
import { findProgram, freePort, makeScratchDir } from '../support/machine';
import { needs } from '../support/needs';
import { addStudent } from '../support/students';
import { clientOf, startServer } from './client';
import { startProcess } from './processes';

test('SIGTERM lets the request in hand finish, and the server exits cleanly', async () => {
  const { db, env } = await openTestDatabase('sqlite');
  const student = await addStudent(db);
  const server = await startProcess({ env });
  const agent = new http.Agent({ keepAlive: true });
  const headers = { expect: '100-continue' };
  const request = http.request(`${server.url}/auth/login`, { method: 'POST', headers, agent });
  await once(request, 'continue');

  const exitCode = server.stop('SIGTERM');
  await expect.poll(server.output).toContain('"msg":"stopping"');
  const [response] = await once(request.end(JSON.stringify(student)), 'response');
  expect(await json(response)).toMatchObject({ user: { id: student.id } });
  expect(await exitCode).toBe(0);
});

test('a port in use is reported plainly', async () => {
  const { url, dataDir } = await startServer();
  const config = readConfig({ PORT: new URL(url).port, DATA_DIR: dataDir });
  await expect(serve(config, {})).rejects.toThrow(/^Port \d+ is in use/);
});

const nginx = findProgram('nginx', ['/usr/sbin']);
const openssl = findProgram('openssl');

/** Runs deploy/nginx.conf, changing only its paths, its ports and its user. */
async function startNginx(upstreamPorts) {
  const folder = makeScratchDir('nginx');
  const [key, certificate] = ['privkey.pem', 'fullchain.pem'].map((name) => join(folder, name));
  const selfSigned = 'req -x509 -nodes -newkey rsa:2048 -days 1 -subj /CN=guide.example.com';
  execFileSync(openssl, [...selfSigned.split(' '), '-keyout', key, '-out', certificate], {
    stdio: 'pipe',
  });

  const [httpPort, httpsPort] = [await freePort(), await freePort()];
  const scratchPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((kind) => `${kind}_temp_path ${folder}/${kind};`)
    .join('\n');
  const config = readFileSync(new URL('../../../deploy/nginx.conf', import.meta.url), 'utf8')
    .replace('user www-data;', 'daemon off;')
    .replace('http {', `http {\n${scratchPaths}`)
    .replaceAll(/\/run|\/var\/log\/nginx|\/etc\/ssl\/guide/g, folder)
    .replace('listen 80', `listen 127.0.0.1:${httpPort}`)
    .replace('listen 443', `listen 127.0.0.1:${httpsPort}`)
    .replace(/server 127\.0\.0\.1:3000.*/, (line) =>
      upstreamPorts.map((port) => line.replace('3000', port)).join('\n')
    );
  writeFileSync(join(folder, 'nginx.conf'), config);

  const args = ['-c', join(folder, 'nginx.conf'), '-e', join(folder, 'error.log')];
  const child = spawn(nginx, args, { stdio: 'inherit' });
  const ended = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await ended;
    rmSync(folder, { recursive: true });
  });

  const plain = () => fetch(`http://127.0.0.1:${httpPort}/app?a=1`, { redirect: 'manual' });
  await expect.poll(async () => (await plain()).status).toBe(308);
  const tls = { ca: readFileSync(certificate), servername: 'guide.example.com' };
  return {
    plain,
    /** The protocol that a client gets when it prefers HTTP/2, as Android does. */
    async protocol() {
      const socket = connect({
        host: '127.0.0.1',
        port: httpsPort,
        ALPNProtocols: ['h2', 'http/1.1'],
        ...tls,
      });
      await once(socket, 'secureConnect');
      return socket.end().alpnProtocol;
    },
    async secure(method, path, { body, ...options } = {}) {
      const request = https.request(`https://127.0.0.1:${httpsPort}${path}`, {
        method,
        ...tls,
        ...options,
      });
      const [response] = await once(request.end(JSON.stringify(body)), 'response');
      return { status: response.statusCode, headers: response.headers, body: await json(response) };
    },
  };
}

describe.runIf(needs('nginx and openssl', nginx && openssl))('behind deploy/nginx.conf', () => {
  test("the API works over HTTPS with one server down, and knows the client's address", async () => {
    let log = '';
    const logStream = { write: (line) => (log += line) };
    const server = await startServer({ trustProxy: ['loopback'], logLevel: 'info', logStream });
    const proxy = await startNginx([await freePort(), new URL(server.url).port]);

    expect((await proxy.plain()).headers.get('location')).toBe('https://guide.example.com/app?a=1');
    expect(await proxy.protocol()).toBe('http/1.1');
    const session = await proxy.secure('POST', '/auth/login', { body: await server.addStudent() });
    expect(session.headers['strict-transport-security']).toMatch(/^max-age=/);
    const headers = { authorization: `Bearer ${session.body.token}` };
    for (let count = 0; count < 4; count++) {
      expect((await proxy.secure('POST', '/assessment/P1/start', { headers })).status).toBe(200);
    }
    await proxy.secure('GET', '/result', { headers: { 'x-forwarded-for': '203.0.113.9' } });
    expect(log).toContain('"status":401,"address":"127.0.0.1"');
  });

  test("with no server up, the refusal is in the API's own form", async () => {
    const proxy = await startNginx([await freePort()]);
    expect(await proxy.secure('PUT', '/attempts/a/answers/b')).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
  });
});

test.for([
  [[], '127.0.0.1'],
  [['loopback'], '203.0.113.9'],
])('with TRUST_PROXY=%s, a forwarded call is from %s', async ([trustProxy, address]) => {
  let log = '';
  const server = await startServer({
    trustProxy,
    logLevel: 'info',
    logStream: { write: (line) => (log += line) },
  });
  await clientOf(server).get('/result', { 'x-forwarded-for': '203.0.113.9' });
  await expect.poll(() => log).toContain(`"address":"${address}"`);
});
