import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { loginOf } from '@fifthset/dev/demo/people';
import { groupBy } from '@fifthset/domain';
import { TEST_SITE } from '../emulator/testSite';
import { STOPS } from '../tour/stops';
import { readTour } from '../tour/tour';
import { expect, test } from './fixtures';

const SMALL_PHONE = { width: 320, height: 640 };
/** A string's key, a placeholder, a generated id, or a value that was never there. */
const RAW_TEXT = /(?<![@\w.])[a-z]+\.[a-z]\w+(?!\S*@)|\{\{|\b[A-Za-z0-9]{24,}|\b(undefined|null|NaN)\b|\[object/;

function undersizedControls(page: Page) {
  const controls =
    'input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]';
  return page.locator(`:is(${controls}):visible`).evaluateAll((found) =>
    found.flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < 44
        ? `${control.ariaLabel ?? control.textContent}: ${width} × ${height}`
        : [];
    }),
  );
}

async function accessibilityFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return grave.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '')} ${nodes[0].any[0]?.message}`,
  );
}

/** With SCREENSHOTS set to a folder, saves each screen at the three widths that the app is designed for. */
async function photograph(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  for (const size of [{ width: 1024, height: 768 }, { width: 390, height: 844 }, SMALL_PHONE]) {
    await page.setViewportSize(size);
    await page.waitForTimeout(250);
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${size.width}/${name}.png` });
  }
}

for (const [who, stops] of groupBy(STOPS, (stop) => stop.who)) {
  test(`every screen of ${who}’s opens from its link, finished and accessible`, async ({ openPhone }) => {
    test.slow();
    const tour = readTour();
    const localStorage = Object.entries(tour.storage).map(([name, value]) => ({ name, value }));
    const page = await openPhone(loginOf(who), {
      viewport: SMALL_PHONE,
      storageState: { cookies: [], origins: [{ origin: TEST_SITE.url, localStorage }] },
    });

    for (const { screen, link } of stops) {
      await page.goto(`/${tour.pathOf(link)}`);
      await expect(page.getByRole('heading', { name: /\w/ }).first(), screen).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Loading' }), screen).toHaveCount(0);
      await photograph(page, `${screen}-${who}`);

      const shown = await page.locator('body').innerText();
      expect
        .soft(shown.match(/Something went wrong|Couldn’t load this|You don’t have access/)?.[0], screen)
        .toBeUndefined();
      expect.soft(shown.match(RAW_TEXT)?.[0], screen).toBeUndefined();
      expect.soft(await undersizedControls(page), screen).toEqual([]);
      expect.soft(await accessibilityFaults(page), screen).toEqual([]);
    }
  });
}
