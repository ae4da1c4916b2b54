// Runs the API and the web app side by side, each reloading on an edit.
import { join } from 'node:path';

import concurrently from 'concurrently';

import { readConfig } from '../server/src/config';
import { openDatabase } from '../server/src/database/open';
import { renewSampleSignIns } from '../server/src/sample/accounts';
import { acceptsSample, seedSample } from '../server/src/sample/seed';

const root = join(import.meta.dirname, '..');
// A database of its own, so that a half-written migration never meets the data of `npm start`.
const env = { DATA_DIR: join(root, 'data'), LOG_LEVEL: 'warn', WEB_PORT: '8081', ...process.env };
const config = readConfig(env);

const db = await openDatabase(config);
if (!config.databaseUrl && (await acceptsSample(db))) await seedSample(db);
console.table(await renewSampleSignIns(db), ['email', 'password', 'shows']);
await db.destroy();
console.log(`The app will be at http://localhost:${env.WEB_PORT}/app`);

const { result } = concurrently(
  [
    { name: 'server', cwd: root, env, command: 'tsx watch --clear-screen=false server/src/dev.ts' },
    {
      name: 'app',
      cwd: join(root, 'app'),
      env: {
        EXPO_PUBLIC_API_URL: `http://127.0.0.1:${config.port}`,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      command: `expo start --localhost --port ${Number(env.WEB_PORT)}`,
    },
  ],
  { killOthersOn: ['failure', 'success'] }
);
await result.catch(() => (process.exitCode = 1));
