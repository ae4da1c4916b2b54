import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const besideCheckout = fileURLToPath(new URL('../../../../shared/data', import.meta.url));

/** The real closing ranks (`mcc/`) and their expected estimates, which are never committed. */
export const realDataDir = existsSync(besideCheckout) ? besideCheckout : undefined;

/**
 * For `describe.runIf(needs('Chromium', path))`. Says so when a suite is skipped for want of
 * something, and fails instead when `REQUIRE_ALL_SUITES=1`.
 */
export function needs(what: string, found: unknown): boolean {
  if (found) return true;
  if (process.env.REQUIRE_ALL_SUITES === '1') {
    throw new Error(`${what} was not found, and REQUIRE_ALL_SUITES=1 allows no skipped suite.`);
  }
  process.stderr.write(`Skipping a suite that needs ${what}, which is not on this machine.\n`);
  return false;
}
