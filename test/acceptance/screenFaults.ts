import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const FAILURE = /Something went wrong|Couldn’t load this|You don’t have access/;
/** A string's key, a placeholder, a generated id, or a value that was never there. */
const RAW_TEXT = /(?<![@\w.])[a-z]+\.[a-z]\w+(?!\S*@)|\{\{|\b[A-Za-z0-9]{24,}|\b(undefined|null|NaN)\b|\[object/;
const SHOWING = ':visible:not([aria-hidden="true"] *)';

export async function wrongTexts(page: Page) {
  const shown = await page.locator('body').innerText();
  return [FAILURE, RAW_TEXT].flatMap((pattern) => shown.match(pattern)?.[0] ?? []);
}

export function undersizedControls(page: Page) {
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

/** Texts that reach past the screen's edge, unless they are in a strip that scrolls sideways. */
export function clippedTexts(page: Page) {
  return page.locator(`[dir]:not(input, textarea)${SHOWING}`).evaluateAll((texts) => {
    const inStrip = (element: Element | null): boolean =>
      !!element && (getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));

    return texts.flatMap((text) => {
      const { left, right } = text.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && text.textContent?.trim() && !inStrip(text)
        ? text.textContent
        : [];
    });
  });
}

export async function accessibilityFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return grave.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '')} ${nodes[0].any[0]?.message}`,
  );
}
