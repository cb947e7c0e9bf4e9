import { invitedAmong, isMemberOf, type Membership, type Rsvp, type TeamEvent } from '@fifthset/domain';
import { useAccess } from '../../context/user';
import type { Loadable } from '../../types/loadable';
import { allLoaded, mapLoadable } from '../loadables';
import { useMembers } from '../teams/useMembers';
import { useDocuments } from '../useDocuments';

interface Athlete {
  id: string;
  name: string;
}

function athletesAmong(members: readonly Membership[]): Athlete[] {
  const names = new Map(members.filter(({ role }) => role === 'athlete').map((one) => [one.userId, one.userName]));
  return [...names].map(([id, name]) => ({ id, name }));
}

/** The athletes of some teams by name, each once. */
export function useTeamAthletes(teamIds: readonly string[]): Loadable<Athlete[]> {
  return mapLoadable(useMembers(teamIds), athletesAmong);
}

/** An event's athletes with their answers. At a joint event, a user sees only those of her own teams. */
export function useRoster(event: TeamEvent): Loadable<(Athlete & { answer: Rsvp['answer'] | 'none' })[]> {
  const access = useAccess();
  const members = useMembers(event.hostTeamIds.filter((teamId) => isMemberOf(access, teamId)));
  const rsvps = useDocuments('rsvps', { parentId: event.id });

  return mapLoadable(allLoaded({ members, rsvps }), (found) => {
    const answers = new Map(found.rsvps.map(({ userId, answer }) => [userId, answer]));
    const invited = invitedAmong(event, found.members);
    return athletesAmong(invited).map((athlete) => ({ ...athlete, answer: answers.get(athlete.id) ?? 'none' }));
  });
}
