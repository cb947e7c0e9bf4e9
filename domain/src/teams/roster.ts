import type { User } from '../account/records';
import { membershipId, type Membership, type Team } from './records';

export const MAX_SUBGROUPS = 20;

/** A team with its subgroups and their memberships. The functions here return a changed copy. */
export interface Roster {
  team: Team;
  subgroups: Team[];
  memberships: Membership[];
}

/** A side is null for a team that is being created or deleted. */
export interface RosterChange {
  before: Roster | null;
  after: Roster | null;
}

type Person = Pick<User, 'id' | 'displayName'>;
type NewTeam = Pick<Team, 'id' | 'name' | 'requestId'>;
type Standing = Pick<Membership, 'status' | 'approverId' | 'approverName'>;

export const UNAPPROVED = { approverId: null, approverName: null };

export function teamsOfRoster({ team, subgroups }: Roster): Team[] {
  return [team, ...subgroups];
}

/** Someone's active or pending membership, in the team itself unless a subgroup is named. */
export function membershipIn(roster: Roster, userId: string, teamId = roster.team.id): Membership | undefined {
  return roster.memberships.find(({ id, status }) => id === membershipId(teamId, userId) && status !== 'removed');
}

/** Changes what subgroups share with their team. */
export function withInherited(roster: Roster, changes: Partial<Pick<Team, 'clubId' | 'coachIds'>>): Roster {
  return {
    ...roster,
    team: { ...roster.team, ...changes },
    subgroups: roster.subgroups.map((subgroup) => ({ ...subgroup, ...changes })),
  };
}

function withCoaching(roster: Roster, userId: string, coaches: boolean): Roster {
  const { coachIds } = roster.team;
  if (coachIds.includes(userId) === coaches) return roster;
  return withInherited(roster, { coachIds: coaches ? [...coachIds, userId] : coachIds.filter((id) => id !== userId) });
}

function withChanged(roster: Roster, applies: (to: Membership) => boolean, changes: Partial<Membership>): Roster {
  return { ...roster, memberships: roster.memberships.map((one) => (applies(one) ? { ...one, ...changes } : one)) };
}

function withAdded(roster: Roster, added: Membership[]): Roster {
  const replaced = new Set(added.map(({ id }) => id));
  return { ...roster, memberships: [...roster.memberships.filter(({ id }) => !replaced.has(id)), ...added] };
}

function placeIn(team: Team, userId: string): Pick<Membership, 'id' | 'teamId' | 'teamName' | 'parentTeamId'> {
  return { id: membershipId(team.id, userId), teamId: team.id, teamName: team.name, parentTeamId: team.parentTeamId };
}

export function withMember(
  roster: Roster,
  { id: userId, displayName }: Person,
  terms: Pick<Membership, 'role' | 'status' | 'joinedAt'>,
): Roster {
  const membership = { ...placeIn(roster.team, userId), userId, userName: displayName, ...UNAPPROVED, ...terms };
  return withCoaching(withAdded(roster, [membership]), userId, terms.role === 'coach');
}

export function newRoster(details: NewTeam & Pick<Team, 'clubId'>, coach: Person, now: number): Roster {
  const team = { ...details, parentTeamId: null, coachIds: [], subgroupIds: [] };
  return withMember({ team, subgroups: [], memberships: [] }, coach, {
    role: 'coach',
    status: 'active',
    joinedAt: now,
  });
}

/** Someone's subgroups follow the team, so a minor who is approved again is back where she was. */
export function withStanding(roster: Roster, userId: string, standing: Standing): Roster {
  return withChanged(roster, (one) => one.userId === userId && one.status !== 'removed', standing);
}

/** Leaving the team leaves its subgroups too. */
export function withoutMember(roster: Roster, userId: string, teamId = roster.team.id): Roster {
  const removed = { status: 'removed', ...UNAPPROVED } as const;
  if (teamId !== roster.team.id) return withChanged(roster, ({ id }) => id === membershipId(teamId, userId), removed);
  return withCoaching(withStanding(roster, userId, removed), userId, false);
}

/** A coach coaches every subgroup, and so is a member of none. */
export function withRole(roster: Roster, userId: string, role: Membership['role']): Roster {
  const left = role === 'coach' ? roster.subgroups : [];
  const outside = left.reduce((current, { id }) => withoutMember(current, userId, id), roster);
  const changed = withChanged(outside, ({ id }) => id === membershipId(roster.team.id, userId), { role });
  return withCoaching(changed, userId, role === 'coach');
}

export function withTeamName(roster: Roster, teamId: string, name: string): Roster {
  const rename = (team: Team): Team => (team.id === teamId ? { ...team, name } : team);
  const renamed = { ...roster, team: rename(roster.team), subgroups: roster.subgroups.map(rename) };
  return withChanged(renamed, (one) => one.teamId === teamId, { teamName: name });
}

export function withSubgroup({ team, subgroups, memberships }: Roster, { id, name, requestId }: NewTeam): Roster {
  return {
    team: { ...team, subgroupIds: [...team.subgroupIds, id] },
    subgroups: [...subgroups, { ...team, id, name, requestId, parentTeamId: team.id, subgroupIds: [] }],
    memberships,
  };
}

export function withoutSubgroup({ team, subgroups, memberships }: Roster, subgroupId: string): Roster {
  return {
    team: { ...team, subgroupIds: team.subgroupIds.filter((id) => id !== subgroupId) },
    subgroups: subgroups.filter(({ id }) => id !== subgroupId),
    memberships: memberships.filter(({ teamId }) => teamId !== subgroupId),
  };
}

/** Makes a subgroup's active members exactly those of `userIds` who are active athletes of the team. */
export function withSubgroupMembers(roster: Roster, subgroupId: string, userIds: string[], now: number): Roster {
  const subgroup = roster.subgroups.find(({ id }) => id === subgroupId);
  if (!subgroup) return roster;

  const wanted = new Set(userIds);
  const isAthleteOf = (teamId: string, one: Membership): boolean =>
    one.teamId === teamId && one.status === 'active' && one.role === 'athlete';
  const present = new Set(roster.memberships.filter((one) => isAthleteOf(subgroupId, one)).map(({ userId }) => userId));
  const entering = roster.memberships
    .filter((one) => isAthleteOf(roster.team.id, one) && wanted.has(one.userId) && !present.has(one.userId))
    .map((one) => ({ ...one, ...placeIn(subgroup, one.userId), joinedAt: now }));

  const isLeaving = (one: Membership): boolean => isAthleteOf(subgroupId, one) && !wanted.has(one.userId);
  return withAdded(withChanged(roster, isLeaving, { status: 'removed', ...UNAPPROVED }), entering);
}
