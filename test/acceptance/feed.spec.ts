import { createTeam } from '../emulator/club';
import { choosePhoto, viewPhoto } from './chatSteps';
import { expect, test } from './fixtures';
import { button, input, tab, text } from './steps';

test('a team shares a poll with live results, and a post with a photo and comments', async ({ server, openPhone }) => {
  const [coach, athlete] = await Promise.all([
    server.signUp('Carla Ruiz', { role: 'coach' }),
    server.signUp('Ida Berg'),
  ]);
  const team = await createTeam(coach, 'Harbour', [athlete]);
  const [carla, ida] = await Promise.all([openPhone(coach), openPhone(athlete)]);
  for (const page of [carla, ida]) {
    await tab(page, 'Chats').click();
    await text(page, 'Harbour').click();
    await button(page, 'Team feed').click();
  }

  await button(carla, 'Add to the feed').click();
  await button(carla, 'New poll').click();
  await input(carla, 'Question').fill('Which day for the team dinner?');
  await input(carla, 'Option 1').fill('Friday');
  await input(carla, 'Option 2').fill(' friday');
  await button(carla, 'Publish poll').click();
  await expect(text(carla, 'This option is already in the list')).toBeVisible();
  await input(carla, 'Option 2').fill('Saturday');
  await button(carla, 'Publish poll').click();

  await ida.getByRole('radio', { name: 'Friday' }).click();
  await expect(carla.getByRole('radio', { name: 'Friday: 1 vote, 100%' })).toBeVisible();
  await ida.getByRole('radio', { name: 'Saturday' }).click();
  await carla.getByRole('radio', { name: 'Friday: 0 votes' }).click();
  await expect(ida.getByRole('radio', { name: 'Saturday: 1 vote, 50%' })).toBeChecked();

  const polls = await server.db.list('polls', { where: [['teamId', '==', team.id]] });
  await server.db.writeEach(polls, (writer, { id }) => writer.update('polls', id, { closesAt: 1 }));
  await expect(text(ida, '2 people voted · Closed')).toBeVisible();
  await expect(ida.getByRole('radio')).toHaveCount(0);

  await button(ida, 'Add to the feed').click();
  await button(ida, 'New post').click();
  await input(ida, 'What’s new?').fill('Our new crest');
  await choosePhoto(ida);
  await expect(button(ida, 'Remove photo')).toBeVisible();
  await button(ida, 'Publish post').click();

  await viewPhoto(carla, 'Ida Berg');
  await button(carla, 'Comments').click();
  const comment = input(carla, 'Write a comment');
  async function sendAndLoseAnswer(words: string) {
    await comment.fill(words);
    await carla.route(/:commit/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(carla, 'Send').click();
    await expect(text(carla, /^No connection\./)).toBeVisible();
  }

  await sendAndLoseAnswer('Looks sharp');
  await button(carla, 'Send').click();
  await expect(comment).toHaveValue('');
  await expect(text(carla, 'Looks sharp')).toHaveCount(1);
  await expect(button(ida, '1 comment')).toBeVisible();

  await sendAndLoseAnswer('On the shirts?');
  await comment.fill('On the bags?');
  await carla.route(/:commit/, (route) => comment.fill('On the bags? Or').then(() => route.continue()), { times: 1 });
  await button(carla, 'Send').click();
  await expect(comment).toHaveValue('Or');
  await expect(text(carla, 'On the bags?')).toBeVisible();

  await button(carla, 'Options for the post by Ida Berg').click();
  await button(carla, 'Delete post').click();
  await button(carla, 'Delete').click();
  await expect(text(ida, 'Our new crest')).toBeHidden();
});
