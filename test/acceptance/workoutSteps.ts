import type { Page } from '@playwright/test';
import { button, input } from './steps';

export const tick = (page: Page, exercise: string, set: number) =>
  page.getByRole('checkbox', { name: `${exercise}, set ${set}`, exact: true });

export const setValue = (page: Page, exercise: string, set: number, value = 'Weight') =>
  page.getByRole('textbox', { name: `${exercise}, set ${set}: ${value}`, exact: true });

export async function addExercise(page: Page, name: string) {
  await button(page, 'Add exercise').click();
  await input(page, 'Search exercises').fill(name);
  await page.getByRole('checkbox', { name: new RegExp(`^${name} `) }).click();
  await button(page, 'Add 1 exercise').click();
}

export async function rateAndSave(page: Page, rpe: number) {
  await page.getByRole('radio', { name: new RegExp(`^${rpe},`) }).click();
  await button(page, 'Save workout').click();
}

/** From the live screen to the summary. */
export async function finishWorkout(page: Page, { rpe, durationMin }: { rpe: number; durationMin: number }) {
  await button(page, 'Finish').click();
  await input(page, 'Duration in minutes').fill(String(durationMin));
  await rateAndSave(page, rpe);
}
