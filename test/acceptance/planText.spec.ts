import { expect, test } from './fixtures';
import { button, figure, input, tab, text } from './steps';

const MESSAGE = `Autumn block
Squat 3x5 @ 65-75%
Bench press 3x8 @ 135 lb
Bear crawl 3x10m
Good luck!`;

test('a pasted plan is checked, corrected, matched to the library and saved', async ({ server, openPhone }) => {
  const coach = await server.signUp('Ana Costa', { role: 'coach' });
  const page = await openPhone(coach);
  await tab(page, 'Training').click();
  await button(page, 'Paste plan').click();

  await input(page, 'Plan text').fill('x'.repeat(110_000));
  await expect(text(page, /more than 100 KB/)).toBeVisible();
  await input(page, 'Plan text').fill(MESSAGE);
  await button(page, 'Check the plan').click();
  await expect(figure(page, 'To check', '2')).toBeVisible();
  await expect(text(page, /“65-75%” is a range/)).toBeVisible();
  await expect(text(page, 'Converted from 135 lb')).toBeVisible();

  await button(page, /Squat 3x5/).click();
  await input(page, 'Text').fill('Squat 3x5 @ 70%');
  await button(page, 'Done').click();
  await button(page, 'Use Back squat').click();
  await button(page, 'Open in builder').click();
  await button(page, 'Leave out').click();
  await button(page, 'Save plan').click();

  const own = { where: [['ownerId', '==', coach.id]] } as const;
  await expect.poll(() => server.db.list('plans', own)).toHaveLength(1);
  const exercises = await server.db.list('exercises', own);
  expect(exercises).toMatchObject([{ name: 'Bear crawl', measure: 'distance' }]);
  expect((await server.db.list('plans', own))[0]).toMatchObject({
    name: 'Autumn block',
    items: [
      { exercise: { id: 'back-squat' }, sets: Array(3).fill({ reps: 5, load: { percent: 70 } }) },
      { exercise: { id: 'bench-press' }, sets: Array(3).fill({ reps: 8, load: { kg: 61.23 } }) },
      { exercise: { id: exercises[0]?.id }, sets: Array(3).fill({ metres: 10 }) },
    ],
  });
});
