import { isCoachOf, isMemberOf } from '../account/permissions';
import type { Access } from '../account/records';
import type { Membership } from '../teams/records';
import type { TeamEvent } from './records';

/** The athletes invited one by one. */
export function singleInvitees({ inviteeIds, creatorId }: TeamEvent): string[] {
  return inviteeIds.filter((userId) => userId !== creatorId);
}

/** Invited as an athlete, and so with attendance and load at stake. */
export function takesPartIn(event: TeamEvent, access: Access): boolean {
  return (
    singleInvitees(event).includes(access.id) ||
    event.teamIds.some((teamId) => isMemberOf(access, teamId) && !isCoachOf(access, teamId))
  );
}

/** Those of the memberships through which an athlete is invited. */
export function invitedAmong(event: TeamEvent, members: readonly Membership[]): Membership[] {
  const guestIds = singleInvitees(event);
  return members.filter(
    ({ role, teamId, userId }) => role === 'athlete' && (event.teamIds.includes(teamId) || guestIds.includes(userId)),
  );
}

/** May edit it, cancel it and take attendance: a coach of an invited team, or its creator while she coaches a guest. */
export function runsEvent(event: TeamEvent, access: Access): boolean {
  const teamIds = event.creatorId === access.id ? event.hostTeamIds : event.teamIds;
  return teamIds.some((teamId) => isCoachOf(access, teamId));
}
