import {
  isCoachOf,
  Refusal,
  unique,
  type Access,
  type EventDetails,
  type Membership,
  type TeamEvent,
} from '@fifthset/domain';
import type { Reader } from '../server/reader';
import { activeMembers } from '../teams/members';

type Audience = Pick<TeamEvent, 'creatorId' | 'teamIds' | 'inviteeIds' | 'hostTeamIds'>;

export async function hostMembers(reader: Reader, { hostTeamIds }: Audience): Promise<Membership[]> {
  return (await Promise.all(hostTeamIds.map((teamId) => activeMembers(reader, teamId)))).flat();
}

/** Who an event is for. A coach invites her own teams and athletes, and may keep those that a colleague invited. */
export async function audienceOf(
  reader: Reader,
  coach: Access,
  details: EventDetails,
  before?: TeamEvent,
): Promise<Audience> {
  const teamIds = unique(details.teamIds);
  if (!teamIds.every((teamId) => isCoachOf(coach, teamId) || before?.teamIds.includes(teamId))) {
    throw new Refusal('notAllowed');
  }

  // With no team, only invitees can read the event, so whoever leaves it without one takes it over and is listed.
  const creatorId = before && teamIds.length > 0 ? before.creatorId : coach.id;
  const athleteIds = unique(details.inviteeIds);
  const athletes = await reader.getAll('access', athleteIds);
  const mayInvite = ({ id, coachIds }: Access): boolean =>
    coachIds.includes(coach.id) || !!before?.inviteeIds.includes(id);
  if (athletes.length < athleteIds.length || !athletes.every(mayInvite)) throw new Refusal('notAllowed');

  const theirTeamIds = athletes
    .flatMap((athlete) => athlete.teamIds)
    .filter((teamId) => isCoachOf(coach, teamId) || before?.hostTeamIds.includes(teamId));
  const hostTeamIds = unique([...teamIds, ...theirTeamIds]);
  if (hostTeamIds.length === 0) throw new Refusal('nobodyInvited');

  return {
    creatorId,
    teamIds,
    inviteeIds: teamIds.length > 0 ? athleteIds : unique([...athleteIds, creatorId]),
    hostTeamIds,
  };
}
