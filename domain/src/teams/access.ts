import type { Access, User } from '../account/records';
import { unique } from '../common';
import { membershipIn, teamsOfRoster, type RosterChange } from './roster';

/** Whoever signed up as a coach, or has since been made one. Both are adults. */
export function mayFoundTeams(user: User, access: Access): boolean {
  return user.role === 'coach' || access.manageTeamIds.length > 0 || access.adminClubIds.length > 0;
}

function regranted(access: Access, { before, after }: RosterChange): Access {
  const teams = after ? teamsOfRoster(after) : [];
  const affected = new Set([...(before ? teamsOfRoster(before) : []), ...teams].map(({ id }) => id));

  const coached = teams.filter(({ coachIds }) => coachIds.includes(access.id));
  const administered = teams.filter(({ clubId }) => clubId !== null && access.adminClubIds.includes(clubId));
  const played = teams.filter(({ id }) => {
    const membership = after && membershipIn(after, access.id, id);
    return membership?.status === 'active' && membership.role === 'athlete';
  });
  const joined = [...coached, ...played];

  // Ids that stay keep their place, so an access that is unchanged also compares as unchanged.
  function replaceIds(ids: string[], granted: { id: string }[]): string[] {
    const grantedIds = granted.map(({ id }) => id);
    return unique([...ids.filter((id) => !affected.has(id) || grantedIds.includes(id)), ...grantedIds]);
  }

  function replaceEntries<T>(byTeam: Record<string, T>, granted: [string, T][]): Record<string, T> {
    return Object.fromEntries([...Object.entries(byTeam).filter(([id]) => !affected.has(id)), ...granted]);
  }

  return {
    ...access,
    teamIds: replaceIds(access.teamIds, joined),
    coachTeamIds: replaceIds(access.coachTeamIds, coached),
    manageTeamIds: replaceIds(access.manageTeamIds, [...coached, ...administered]),
    coachesByTeam: replaceEntries(
      access.coachesByTeam,
      played.map(({ id, coachIds }) => [id, coachIds]),
    ),
    clubByTeam: replaceEntries(
      access.clubByTeam,
      joined.flatMap(({ id, clubId }): [string, string][] => (clubId ? [[id, clubId]] : [])),
    ),
  };
}

/** Someone's access, with all that each roster granted before replaced by what it grants now. */
export function accessAfter(access: Access, changes: readonly RosterChange[]): Access {
  const next = changes.reduce(regranted, access);
  return {
    ...next,
    coachIds: unique(Object.values(next.coachesByTeam).flat()).sort(),
    clubIds: unique([...next.adminClubIds, ...Object.values(next.clubByTeam)]).sort(),
  };
}
