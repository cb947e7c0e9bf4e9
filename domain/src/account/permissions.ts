import type { Access } from './records';

export function noAccess(userId: string, adultAt: number): Access {
  return {
    id: userId,
    teamIds: [],
    coachTeamIds: [],
    manageTeamIds: [],
    clubByTeam: {},
    clubIds: [],
    adminClubIds: [],
    coachesByTeam: {},
    coachIds: [],
    guardianIds: [],
    healthGuardianIds: [],
    adultAt,
    awaitsAdulthood: false,
  };
}

export function isMinor(access: Access, now: number): boolean {
  return now < access.adultAt;
}

export function isMemberOf(access: Access, teamId: string): boolean {
  return access.teamIds.includes(teamId);
}

export function isCoachOf(access: Access, teamId: string): boolean {
  return access.coachTeamIds.includes(teamId);
}

export function isManagerOf(access: Access, teamId: string): boolean {
  return access.manageTeamIds.includes(teamId);
}

export function isGuardianOf(userId: string, minor: Access, now: number): boolean {
  return minor.guardianIds.includes(userId) && isMinor(minor, now);
}

/** Wellness, pain, workouts and load. The rules' `seesHealthOf` says the same. */
export function seesHealthOf(viewerId: string, athlete: Access, now: number): boolean {
  return (
    viewerId === athlete.id ||
    athlete.coachIds.includes(viewerId) ||
    (athlete.healthGuardianIds.includes(viewerId) && isMinor(athlete, now))
  );
}
