import type { Page } from '@playwright/test';
import { createTeam, joinTeam } from '../emulator/club';
import type { LocalServer } from '../emulator/localServer';
import { pushesTo } from '../emulator/pushes';
import { choosePhoto, viewPhoto } from './chatSteps';
import { expect, test } from './fixtures';
import { button, input, tab, text } from './steps';

async function send(page: Page, message: string) {
  await input(page, 'Message').fill(message);
  await button(page, 'Send').click();
}

async function openChat(page: Page, title: string) {
  await tab(page, 'Chats').click();
  await text(page, title).click();
  return page;
}

/** The text of each notification that the page shows from now on. */
function watchNotices(page: Page) {
  return page.evaluateHandle(() => {
    const bodies: string[] = [];
    window.Notification = new Proxy(Notification, {
      construct(Original, [title, options]) {
        bodies.push(options.body);
        return new Original(title, options);
      },
    });
    return bodies;
  });
}

async function coachAndAthlete(server: LocalServer) {
  const [coach, athlete] = await Promise.all([
    server.signUp('Carla Ruiz', { role: 'coach' }),
    server.signUp('Ida Berg'),
  ]);
  const team = await createTeam(coach, 'Harbour', [athlete]);
  await coach.call('openTeamChat', { teamId: team.id });
  return { coach, athlete, team };
}

test('check 10: a coach’s direct chat with a minor lists her guardian, who receives the message and replies', async ({
  server,
  openPhone,
}) => {
  const [coach, minor, mother] = await Promise.all([
    server.signUp('Carla Ruiz', { role: 'coach' }),
    server.signUp('Mia Holt', { birthDate: `${new Date().getUTCFullYear() - 15}-01-01` }),
    server.signUp('Gina Holt', { guardianFirst: true }),
  ]);
  await joinTeam(minor, await createTeam(coach, 'Harbour U16'), mother);
  const [coachPhone, motherPhone] = await Promise.all([
    openPhone(coach),
    openPhone(mother, { permissions: ['notifications'] }),
  ]);
  const notices = await watchNotices(motherPhone);

  await tab(coachPhone, 'Chats').click();
  await button(coachPhone, 'New chat').click();
  await button(coachPhone, /^Mia Holt/).click();
  await button(coachPhone, 'Participants').click();
  await expect(coachPhone.getByRole('dialog')).toContainText(/Gina Holt\s*Guardian of Mia Holt/);
  await button(coachPhone, 'Close').click();
  await send(coachPhone, 'Training starts at five');

  await expect.poll(() => pushesTo(mother)).toContainEqual({ title: 'Carla Ruiz', body: 'Training starts at five' });
  await expect.poll(() => notices.jsonValue()).toContain('Training starts at five');
  await button(motherPhone, /Training starts at five.*1 unread message/).click();
  await expect(text(motherPhone, 'Training starts at five')).toBeVisible();
  await send(motherPhone, 'She will be there');
  await expect(text(coachPhone, 'Gina Holt · Guardian')).toBeVisible();
  await expect(text(coachPhone, 'She will be there')).toBeVisible();

  await button(motherPhone, 'Back').click();
  await expect(button(motherPhone, /You: She will be there$/)).toBeVisible();
});

test('a photo and a voice message from one account open on another', async ({ server, openPhone }) => {
  const { coach, athlete } = await coachAndAthlete(server);
  const [sender, receiver] = await Promise.all([openPhone(coach), openPhone(athlete)]);
  await openChat(sender, 'Harbour');

  await sender.route('**/media/*', (route) => route.abort());
  await choosePhoto(sender);
  await expect(text(sender, 'Not sent')).toBeVisible();
  await sender.unrouteAll();
  await button(sender, 'Retry').click();

  await button(sender, 'Hold to record a voice message').hover();
  await sender.mouse.down();
  await expect(text(sender, /^0:(?!0[01])\d\d \/ 2:00$/)).toBeVisible();
  await sender.mouse.up();

  await button(receiver, /^2 unread messages/).click();
  await viewPhoto(receiver, 'Carla Ruiz');
  const progress = await receiver.getByRole('progressbar', { name: 'Voice message' }).evaluateHandle((bar) => {
    const seen = { most: 0 };
    new MutationObserver(() => (seen.most = Math.max(seen.most, Number(bar.ariaValueNow)))).observe(bar, {
      attributes: true,
    });
    return seen;
  });
  await button(receiver, 'Play voice message').click();
  await expect.poll(() => progress.evaluate(({ most }) => most)).toBeGreaterThan(0);
  await expect(button(receiver, 'Play voice message')).toBeVisible();
});

test('an unsent message outlasts a restart, and retrying never doubles it', async ({ server, openPhone }) => {
  const { athlete, team } = await coachAndAthlete(server);
  const page = await openChat(await openPhone(athlete), 'Harbour');
  await expect(text(page, 'No messages yet')).toBeVisible();
  const stored = async () => (await server.db.list('messages', { parentId: team.id })).map((message) => message.text);

  await page.context().setOffline(true);
  await expect(text(page, 'No connection')).toBeVisible();
  await send(page, 'Running late');
  await expect(text(page, 'Not sent')).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(text(page, 'Running late')).toBeVisible();

  // The message reaches the server, but the answer is lost.
  await page.route(/:commit/, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Retry').click();
  await expect.poll(stored).toEqual(['Running late']);

  await expect(text(page, /^(Not sent|Sending…)$/)).toBeHidden();
  await expect(text(page, 'Running late')).toHaveCount(1);
  expect(await stored()).toEqual(['Running late']);
});

test('a long thread loads as it is scrolled, a denied microphone leaves text working, and removal ends it all', async ({
  server,
  openPhone,
}) => {
  const { coach, athlete, team } = await coachAndAthlete(server);
  await server.db.writeEach([...Array(45).keys()], (writer, index) =>
    writer.set('messages', [team.id, `m${index}`], {
      conversationId: team.id,
      senderId: null,
      kind: 'text',
      text: `Message ${index + 1}`,
      mediaKey: null,
      durationSec: null,
      sentAt: Date.UTC(2025, 0, 1, 0, index),
      deleted: false,
    }),
  );
  const page = await openChat(await openPhone(athlete), 'Harbour');
  await text(page, 'Message 45').hover();
  await expect(text(page, 'Message 1')).toBeHidden();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    expect(await text(page, 'Message 1').count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect(text(page, 'Deleted user')).toBeVisible();

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await button(page, 'Hold to record a voice message').hover();
  await page.mouse.down();
  await expect(text(page, 'The microphone is turned off')).toBeVisible();
  await page.mouse.up();
  await button(page, 'OK').click();

  await send(page, 'Typed instead');
  await expect(text(page, 'Typed instead')).toBeInViewport();
  await button(page, /^Typed instead/).click();
  await button(page, 'Delete message').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Message deleted')).toBeVisible();

  await coach.call('removeMember', { teamId: team.id, userId: athlete.id });
  await expect(text(page, 'You don’t have access to this.')).toBeVisible();
  await expect(text(page, 'Message deleted')).toBeHidden();
});
