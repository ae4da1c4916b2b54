import { importPaths } from '../../server/src/import/importPaths';
import { startTestServer } from '../../server/test/support/testServer';
import { webRoot } from './build';
import { type PhoneOptions, createPhone, launchChromium } from './phone';

/** The real server with the web build and these files imported, and a Chromium to open it in. */
export async function startSite(paths: string[] = []) {
  const [server, browser] = await Promise.all([startTestServer({ webRoot }), launchChromium()]);
  const load = (...files: string[]) => importPaths(server.db, files);
  if (paths.length > 0) await load(...paths);
  return {
    server,
    browser,
    load,
    newPhone: (options?: PhoneOptions) => createPhone(browser, server.url, options),
    async close() {
      await browser.close();
      await server.close();
    },
  };
}

export type Site = Awaited<ReturnType<typeof startSite>>;
