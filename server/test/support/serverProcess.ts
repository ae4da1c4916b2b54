import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { freePort } from './machine';

const inRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

/** The released bundle, which starts several times faster than the sources. */
export const EXECUTABLE = [process.execPath, inRoot('dist/medical-college-guide.js')] as const;
export const SERVE = [...EXECUTABLE, 'serve'];

export function buildExecutable(): void {
  execFileSync(process.execPath, [inRoot('scripts/build.js'), 'server']);
}

interface ProcessOptions {
  /** `DATA_DIR`, `DATABASE_URL` and any other setting. */
  env: Record<string, string>;
  port?: number;
  command?: string[];
}

/** A server in a process of its own on loopback, for what a test cannot do to its own process. */
export async function startServerProcess({ env, port, command = SERVE }: ProcessOptions) {
  port ??= await freePort();
  const [program = '', ...args] = command;
  const child = spawn(program, args, {
    env: { ...process.env, ...env, HOST: '127.0.0.1', PORT: String(port) },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close');

  const url = `http://127.0.0.1:${port}`;
  const isHealthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false
    );
  for (const deadline = Date.now() + 50_000; !(await isHealthy()); await sleep(50)) {
    if (child.exitCode === null && Date.now() < deadline) continue;
    child.kill('SIGKILL');
    await ended;
    throw new Error(`The server did not start:\n${output}`);
  }

  return {
    url,
    port,
    pid: child.pid,
    output: () => output,
    /** Gives the exit code, which is null after SIGKILL. */
    async stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      await ended;
      return child.exitCode;
    },
  };
}
