import { resolve } from 'node:path';

import envPaths from 'env-paths';
import { z } from 'zod';

const PORT_RANGE = 'must be a whole number from 0 to 65535';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const proxySchema = z.union(
  [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list the addresses of your proxies, such as "loopback" or "10.0.0.5,10.1.0.0/16"'
);

const environmentSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RANGE)
    .transform(Number)
    .pipe(z.number().max(65535, PORT_RANGE))
    .default(3000),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('medical-college-guide', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .pipe(z.array(proxySchema))
    .default([]),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export type Config = ReturnType<typeof readConfig>;

/** An empty variable counts as unset. An error never repeats a value, which may hold a password. */
export function readConfig(environment = process.env) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(given.filter(([, value]) => value))
  );
  if (!parsed.success) {
    const problems = parsed.error.issues.map(
      ({ path, message }) => `${String(path[0])} ${message}`
    );
    throw new Error([...new Set(problems)].join('\n'));
  }
  const { PORT, HOST, DATA_DIR, DATABASE_URL, TRUST_PROXY, LOG_LEVEL } = parsed.data;
  return {
    port: PORT,
    host: HOST,
    dataDir: resolve(DATA_DIR),
    /** PostgreSQL, in place of the embedded database in `dataDir`. */
    databaseUrl: DATABASE_URL,
    trustProxy: TRUST_PROXY,
    logLevel: LOG_LEVEL,
  };
}
