import type { Membership } from '@fifthset/domain';
import type { Reader } from '../server/reader';

/** A subgroup's coaches are not among them: they are in `team.coachIds`. */
export function activeMembers(reader: Reader, teamId: string): Promise<Membership[]> {
  return reader.list('memberships', {
    where: [
      ['teamId', '==', teamId],
      ['status', '==', 'active'],
    ],
  });
}

/** The teams, without subgroups, in which someone has a membership of any status. */
export async function teamsEverJoined(reader: Reader, userId: string): Promise<string[]> {
  const memberships = await reader.list('memberships', { where: [['userId', '==', userId]] });
  return memberships.filter(({ parentTeamId }) => parentTeamId === null).map(({ teamId }) => teamId);
}
