import { fileURLToPath } from 'node:url';

import { PROGRAM } from './staff/context';
import { runCommandLine } from './staff/program';

// A reader such as `head` may leave before a list ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

// npm runs this package's scripts in its root, but a path means the folder in which it was typed.
const environment = process.env;
const isOwnScript =
  environment.npm_package_name === PROGRAM &&
  ['start', 'staff'].includes(environment.npm_lifecycle_event ?? '');
if (isOwnScript && environment.INIT_CWD) process.chdir(environment.INIT_CWD);

process.exitCode = await runCommandLine(process.argv.slice(2), {
  environment,
  webRoot: fileURLToPath(new URL('web', import.meta.url)),
  print: (text) => process.stdout.write(`${text}\n`),
  report: (text) => process.stderr.write(`${text}\n`),
});
