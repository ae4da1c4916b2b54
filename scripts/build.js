// Builds the named targets, or the server and the web build, into dist/. It skips what is current.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

import { root, whenChanged } from './stamp.js';

const require = createRequire(join(root, 'package.json'));
const SHARED_INPUTS = ['package-lock.json', 'scripts/build.js', 'core/src'];
const APP_INPUTS = ['src', 'assets', 'index.ts', 'app.config.ts', 'metro.config.js'].map(
  (name) => `app/${name}`
);

function exportApp(outputDir, options, env = {}) {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--output-dir', outputDir, ...options],
    {
      cwd: join(root, 'app'),
      // Standard output belongs to the command that the build comes before.
      stdio: ['ignore', 2, 2],
      env: {
        ...process.env,
        ...env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    }
  );
}

/** Compressed once and well, a script is a fifth smaller than the server makes it in passing. */
async function addBrotliCopies(folder) {
  const names = await readdir(folder, { recursive: true });
  // The highest quality, 11, takes twice as long and saves 2% more.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  await Promise.all(
    names
      .filter((name) => /\.(js|wasm|ttf|ico)$/.test(name))
      .map(async (name) => {
        const path = join(folder, name);
        const compressed = await promisify(brotliCompress)(await readFile(path), { params });
        await writeFile(`${path}.br`, compressed);
      })
  );
}

const targets = {
  server: () =>
    whenChanged('dist/.server-stamp', [...SHARED_INPUTS, 'server/src'], async () => {
      await require('esbuild').build({
        absWorkingDir: root,
        entryPoints: { 'medical-college-guide': 'server/src/main.ts' },
        outdir: 'dist',
        bundle: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        // The package's own dependencies are its native modules, which cannot be bundled.
        external: Object.keys(require('./package.json').dependencies),
        banner: {
          js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
        },
      });
    }),

  web: () =>
    whenChanged('dist/.web-stamp', [...SHARED_INPUTS, ...APP_INPUTS], async () => {
      const outputDir = join(root, 'dist/web');
      exportApp(outputDir, ['--platform', 'web'], { WEB_BASE_URL: '/app' });
      await addBrotliCopies(outputDir);
    }),

  /** Proves that the app bundles for both phones. The store builds make their own bundles. */
  phones() {
    const outputDir = mkdtempSync(join(tmpdir(), 'phone-bundles-'));
    // Hermes's compiler has no build for Arm Linux.
    const options = process.arch === 'x64' ? [] : ['--no-bytecode'];
    exportApp(outputDir, ['--platform', 'android', '--platform', 'ios', ...options]);
    rmSync(outputDir, { recursive: true });
  },
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : ['server', 'web'];
for (const name of wanted) await targets[name]();
