import { isAbsolute } from 'node:path';

import { expect, test } from 'vitest';

import { readConfig } from '../../src/config';

test('by default serves loopback, trusts no proxy and keeps data outside the package', () => {
  const config = readConfig({ PORT: '', DATABASE_URL: ' ' });
  expect(config).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: [],
    databaseUrl: undefined,
  });
  expect(isAbsolute(config.dataDir)).toBe(true);
  expect(config.dataDir.startsWith(process.cwd())).toBe(false);
});

test('reads every setting', () => {
  const environment = {
    PORT: '0',
    HOST: '::',
    DATA_DIR: '/srv/guide',
    DATABASE_URL: 'postgresql://db.example.com/guide',
    TRUST_PROXY: 'loopback, 10.1.0.0/16',
    LOG_LEVEL: 'warn',
  };
  expect(readConfig(environment)).toEqual({
    port: 0,
    host: '::',
    dataDir: '/srv/guide',
    databaseUrl: environment.DATABASE_URL,
    trustProxy: ['loopback', '10.1.0.0/16'],
    logLevel: 'warn',
  });
});

test.for([
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['HOST', 'http://example.com'],
  ['DATABASE_URL', 'mysql://user:hunter2@example.com/guide'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('refuses %s=%s by name, without repeating the value', ([name, value]) => {
  expect(() => readConfig({ [name]: value })).toThrow(new RegExp(`^${name} must`));
  expect(() => readConfig({ [name]: value })).not.toThrow(value);
});
