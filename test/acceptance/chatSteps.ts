import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { button } from './steps';

export async function choosePhoto(page: Page, file = 'frontend/assets/icon.png') {
  await button(page, 'Add a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  await (await chooser).setFiles(file);
}

/** Opens it full size, and checks that the browser could decode it. */
export async function viewPhoto(page: Page, from: string) {
  await button(page, `Photo from ${from}`).click();
  const picture = page.getByRole('dialog').locator('img');
  await expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  await button(page, 'Close').click();
}
