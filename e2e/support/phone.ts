import { createRequire } from 'node:module';

import type { AxeResults } from 'axe-core';
import { type Browser, type Page, chromium } from 'playwright-core';

import { findProgram } from '../../server/test/support/machine';

export const chromiumPath =
  process.env.CHROMIUM_PATH ?? findProgram('chromium') ?? findProgram('chromium-browser');

export const launchChromium = (): Promise<Browser> =>
  chromium.launch({ executablePath: chromiumPath });

export interface PhoneOptions {
  width?: number;
  height?: number;
  colorScheme?: 'light' | 'dark';
  /** 2 is text at 200%. */
  fontScale?: number;
  deviceScaleFactor?: number;
}

const isApiCall = ({ pathname }: URL) => !pathname.startsWith('/app');

/** A browser profile the size of a phone, with its own storage, pointed at the server at `url`. */
export async function createPhone(browser: Browser, url: string, options: PhoneOptions = {}) {
  const { width = 412, height = 860, fontScale = 1, ...rest } = options;
  const context = await browser.newContext({ baseURL: url, viewport: { width, height }, ...rest });
  const page = await context.newPage();
  page.setDefaultTimeout(30_000);
  if (fontScale !== 1) {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
  }
  const crashes: Error[] = [];
  page.on('pageerror', (error) => crashes.push(error));

  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  /** Opens a screen by its address under `/app`, which also starts the app afresh. */
  const open = (path = '') => page.goto(`/app/${path}`);

  async function submitSignIn({ email, password }: { email: string; password: string }) {
    await field('E-mail').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button('Sign in').click();
  }

  return {
    page,
    context,
    /** Uncaught errors in the app. */
    crashes,
    button,
    field,
    open,
    submitSignIn,
    tab: (name: string) => page.getByRole('tab', { name }),
    /** Waits until this text is on the screen in front. */
    see: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    async signIn(student: { email: string; password: string }, path = 'sign-in') {
      await open(path);
      await submitSignIn(student);
      await field('E-mail').waitFor({ state: 'detached' });
    },
    /** The API becomes unreachable, while the app's own files still load as they do on a phone. */
    goOffline: () => context.route(isApiCall, (route) => route.abort('internetdisconnected')),
    goOnline: () => context.unroute(isApiCall),
    returnToForeground: () =>
      page.evaluate("document.dispatchEvent(new Event('visibilitychange'))"),
    close: () => context.close(),
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** What axe finds on the screen, as lines that name the rule and the element. */
export async function accessViolations(page: Page): Promise<string[]> {
  const { source } = createRequire(import.meta.url)('axe-core') as { source: string };
  await page.evaluate(source);
  const { violations } = await page.evaluate<AxeResults>('axe.run()');
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)
  );
}
