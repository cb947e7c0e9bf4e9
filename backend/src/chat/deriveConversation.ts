import { participantsOf, unique, type Conversation, type User } from '@fifthset/domain';
import type { Reader } from '../server/reader';

interface Derived {
  conversation: Omit<Conversation, 'chosenIds' | 'recent'>;
  /** Everyone whom it knows. */
  users: User[];
}

/** A conversation as it should be now, whatever its stored lists say. Null when it should not exist. */
export async function deriveConversation(reader: Reader, id: string, now: number): Promise<Derived | null> {
  const stored = await reader.get('conversations', id);
  const { type, teamId, chosenIds, knownIds } = stored ?? { type: 'team', teamId: id, chosenIds: [], knownIds: [] };

  const [team, candidates] = await Promise.all([
    teamId ? reader.get('teams', teamId) : null,
    type === 'team'
      ? reader.list('access', { where: [['teamIds', 'array-contains', id]] })
      : reader.getAll('access', chosenIds),
  ]);
  if ((teamId && !team) || (type !== 'team' && candidates.length === 0)) return null;

  const participants = participantsOf({ type, teamId }, candidates, now);
  const { memberIds, guardianIds } = participants;
  // An account that is being deleted loses its access well before its user document.
  const otherIds = unique([...guardianIds, ...knownIds]).filter((userId) => !memberIds.includes(userId));
  const others = await reader.getAll('access', otherIds);
  const users = await reader.getAll('users', [...memberIds, ...others.map((other) => other.id)]);

  return {
    users,
    conversation: {
      ...participants,
      id,
      type,
      teamId,
      title: (type === 'team' ? team?.name : stored?.title) ?? null,
      knownIds: users.map((user) => user.id),
      names: Object.fromEntries(users.map((user) => [user.id, user.displayName])),
    },
  };
}
