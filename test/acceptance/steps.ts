import type { Locator, Page } from '@playwright/test';
import type { Credentials } from '@fifthset/domain';

type Name = string | RegExp;

export const button = (within: Page | Locator, name: Name) => within.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: Name) => page.getByRole('tab', { name });

// Screens under the top one stay in the page, so text and labels are looked for only in the one that shows.
const showing = (found: Locator) => found.and(found.page().locator(':visible:not([aria-hidden="true"] *)'));
export const text = (within: Page | Locator, content: Name) => showing(within.getByText(content, { exact: true }));
export const input = (within: Page | Locator, label: Name) => showing(within.getByLabel(label, { exact: true }));

/** One tile of `Figures`. */
export const figure = (page: Page, caption: string, value: string) =>
  page.getByRole('group', { name: `${caption}: ${value}`, exact: true });

export async function enterCredentials(
  page: Page,
  { email, password }: Credentials,
  action: 'Sign in' | 'Create account',
) {
  await tab(page, action).click();
  await input(page, 'E-mail').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, action).click();
}

/** A phone has the whole app installed. A browser must fetch its three parts before a test takes its network away. */
export async function appLoaded(page: Page) {
  await page.waitForFunction(
    () => performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js')).length >= 3,
  );
}

export async function signIn(page: Page, credentials: Credentials) {
  await enterCredentials(page, credentials, 'Sign in');
  await tab(page, 'Home').waitFor();
  await appLoaded(page);
}

export async function fillProfile(page: Page, profile: { name: string; birthDate: string; role: 'Athlete' | 'Coach' }) {
  await input(page, 'Full name').fill(profile.name);
  await input(page, 'Birth date').fill(profile.birthDate);
  await page.getByRole('radio', { name: profile.role }).click();
}

/** The app's own files still load, as on a phone, but no server answers. Returns the way back. */
export async function cutOffServer(page: Page) {
  const { origin } = new URL(page.url());
  const isServer = (url: URL) => url.origin !== origin;
  await page.context().route(isServer, (route) => route.abort());
  return () => page.context().unroute(isServer);
}
