import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Credentials } from '@fifthset/domain';
import { NETWORK_NOISE } from '../emulator/browser';
import { reconnectWhenStuck, stopListeningOnLeave } from '../emulator/listeners';
import { openLocalServer, type LocalServer } from '../emulator/localServer';
import { TEST_SITE } from '../emulator/testSite';
import { signIn } from './steps';

interface Fixtures {
  /** A new phone: signed in and on Home if given a person, and on Welcome otherwise. Console errors fail the test. */
  openPhone: (person?: Credentials, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, { server: LocalServer }>({
  /** Sets the scene through the real handlers. The emulator runs the triggers. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: [({}, provide) => provide(openLocalServer(TEST_SITE)), { scope: 'worker' }],

  openPhone: async ({ browser }, provide) => {
    const errors: string[] = [];
    const pages: Page[] = [];
    const reconnecting = reconnectWhenStuck();

    await provide(async (person, options) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      stopListeningOnLeave(page);
      reconnecting.watch(page);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) errors.push(message.text());
      });

      await page.goto('/');
      if (person) await signIn(page, person);
      return page;
    });

    reconnecting.stop();
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
