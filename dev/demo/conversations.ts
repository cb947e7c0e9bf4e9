import { DAY_MS, HOUR_MS, MINUTE_MS, newOwnedId, randomId } from '@fifthset/domain';
import type { DemoClub, Member } from './club';

function talk({ server }: DemoClub, conversationId: string, lines: [Member, string][]): Promise<void> {
  return server.db.write((writer) =>
    lines.forEach(([sender, text], index) => {
      const sentAt = server.now() - 2 * HOUR_MS + index * 7 * MINUTE_MS;
      writer.set('reads', [sender.id, conversationId], { readUpTo: sentAt });
      writer.set('messages', [conversationId, randomId()], {
        conversationId,
        senderId: sender.id,
        kind: 'text',
        text,
        mediaKey: null,
        durationSec: null,
        sentAt,
        deleted: false,
      });
    }),
  );
}

export async function seedChats(club: DemoClub): Promise<void> {
  const { marta, jonas, freya, yuki, mia, ewa } = club.people;
  const direct = async (coach: Member, { id }: Member): Promise<string> =>
    (await coach.call('openDirectChat', { userId: id })).conversationId;

  await talk(club, club.firstTeam.id, [
    [marta, 'Lift before practice today. The weights room is ours from four.'],
    [yuki, 'Can someone bring the second ball cart?'],
    [freya, 'It’s in my car.'],
  ]);
  await talk(club, await direct(marta, freya), [
    [marta, 'That’s a lot of beach this week. How is the knee?'],
    [freya, 'Sore on landings. I’ll leave the sand alone until after the match.'],
  ]);
  await talk(club, await direct(jonas, mia), [
    [jonas, 'Your landings looked much softer this week. Would you like to try setting on Saturday?'],
    [mia, 'Yes please!'],
    [ewa, 'She can stay until one. I’ll pick her up.'],
  ]);
}

export function seedFeed({ server, people, firstTeam }: DemoClub): Promise<void> {
  const { marta, freya, yuki, chiara, tess } = people;
  const [postId, pollId] = [newOwnedId(marta.id), newOwnedId(chiara.id)];
  const by = (author: Member, hoursAgo: number): { teamId: string; authorId: string; createdAt: number } => ({
    teamId: firstTeam.id,
    authorId: author.id,
    createdAt: server.now() - hoursAgo * HOUR_MS,
  });

  return server.db.write((writer) => {
    const text = 'Down 0–2 and you took it 15–13 in the fifth. That is what all those squats were for.';
    writer.set('posts', postId, { ...by(marta, 96), text, mediaKey: null });
    writer.set('comments', [postId, newOwnedId(yuki.id)], {
      ...by(yuki, 95),
      postId,
      text: 'Still no voice. Worth it.',
    });

    const options = ['Pizza', 'Ramen', 'Cook at the clubhouse'];
    writer.set('polls', pollId, {
      ...by(chiara, 20),
      question: 'Dinner after the next match?',
      options,
      multi: false,
      closesAt: server.now() + 2 * DAY_MS,
    });
    [freya, yuki, chiara, tess].forEach(({ id: userId }, index) => {
      writer.set('votes', [pollId, userId], { pollId, userId, optionIdx: [index % options.length] });
    });
  });
}
