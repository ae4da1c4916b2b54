import { afterAll, beforeAll, describe, expect, onTestFinished } from 'vitest';

import { needs } from '../../server/test/support/needs';
import { type Phone, type PhoneOptions, chromiumPath } from './phone';
import { type Site, startSite } from './site';

interface BrowserSuite {
  site: () => Site;
  /** A phone for one test, which fails if the app throws an uncaught error on it. */
  newPhone: (options?: PhoneOptions) => Promise<Phone>;
}

/** A suite that shares one server and one Chromium. */
export function describeInBrowser(name: string, define: (suite: BrowserSuite) => void): void {
  describe.runIf(needs('Chromium', chromiumPath))(name, () => {
    let site: Site;
    beforeAll(async () => {
      site = await startSite();
    });
    afterAll(() => site.close());
    define({
      site: () => site,
      async newPhone(options) {
        const phone = await site.newPhone(options);
        onTestFinished(async () => {
          await phone.close();
          expect(phone.crashes).toEqual([]);
        });
        return phone;
      },
    });
  });
}
