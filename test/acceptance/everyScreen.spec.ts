import type { Page } from '@playwright/test';
import { loginOf } from '@fifthset/dev/demo/people';
import { groupBy } from '@fifthset/domain';
import { TEST_SITE } from '../emulator/testSite';
import { STOPS } from '../tour/stops';
import { readTour } from '../tour/tour';
import { expect, test } from './fixtures';
import { accessibilityFaults, clippedTexts, undersizedControls, wrongTexts } from './screenFaults';
import { cutOffServer } from './steps';

const SMALL_PHONE = { width: 320, height: 640 };

/** With SCREENSHOTS set to a folder, saves each screen at the three widths that the app is designed for. */
async function photograph(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  for (const size of [{ width: 1024, height: 768 }, { width: 390, height: 844 }, SMALL_PHONE]) {
    await page.setViewportSize(size);
    await page.waitForTimeout(250);
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${size.width}/${name}.png` });
  }
}

const title = (page: Page) => page.getByRole('heading', { name: /\w/ }).first();

/** Hands a link to the running app, and waits for the old screen to go. */
async function follow(page: Page, path: string) {
  const old = await title(page).elementHandle();
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await old!.waitForElementState('hidden');
}

async function expectFinished(page: Page, name: string) {
  await expect(title(page), name).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' }), name).toHaveCount(0);
  await photograph(page, name);

  for (const find of [wrongTexts, undersizedControls, clippedTexts]) expect.soft(await find(page), name).toEqual([]);
}

for (const [who, stops] of groupBy(STOPS, (stop) => stop.who)) {
  test(`every screen of ${who}’s opens from its link, finished and accessible, and offline too`, async ({
    openPhone,
  }) => {
    test.slow();
    const tour = readTour();
    const localStorage = Object.entries(tour.storage).map(([name, value]) => ({ name, value }));
    const page = await openPhone(loginOf(who), {
      viewport: SMALL_PHONE,
      storageState: { cookies: [], origins: [{ origin: TEST_SITE.url, localStorage }] },
    });

    /** The first link starts the app anew, with only what the device has kept. */
    async function visitAll(check: (name: string) => Promise<void>) {
      for (const [index, { screen, link }] of stops.entries()) {
        const path = `/${tour.pathOf(link)}`;
        await (index === 0 ? page.goto(path) : follow(page, path));
        await check(`${screen}-${who}`);
      }
    }

    await visitAll(async (name) => {
      await expectFinished(page, name);
      expect.soft(await accessibilityFaults(page), name).toEqual([]);
    });
    await cutOffServer(page);
    await visitAll((name) => expectFinished(page, `offline/${name}`));
  });
}
