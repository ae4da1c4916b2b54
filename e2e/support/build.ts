import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const projectRoot = join(import.meta.dirname, '../..');
export const webRoot = join(projectRoot, 'dist/web');

/** Brings these parts of `dist/` up to date with the sources. */
export function build(...targets: ('server' | 'web')[]): void {
  execFileSync(process.execPath, [join(projectRoot, 'scripts/build.js'), ...targets]);
}
