import { isCoachOf, isMemberOf } from '../account/permissions';
import type { Access } from '../account/records';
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

/** May edit it, cancel it and take attendance: a coach of an invited team, or its creator while she coaches a guest. */
export function runsEvent(event: TeamEvent, access: Access): boolean {
  const teamIds = event.creatorId === access.id ? event.hostTeamIds : event.teamIds;
  return teamIds.some((teamId) => isCoachOf(access, teamId));
}
