import { fileURLToPath } from 'node:url';

import { runCommandLine } from './staff/program';

// A reader such as `head` may leave before a list ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

process.exitCode = await runCommandLine(process.argv.slice(2), {
  environment: process.env,
  webRoot: fileURLToPath(new URL('web', import.meta.url)),
  print: (text) => process.stdout.write(`${text}\n`),
  report: (text) => process.stderr.write(`${text}\n`),
});
