import { addDays, localDay } from '@fifthset/domain';
import type { Person } from './localServer';

/** The birth date of someone who is 15, whenever the tests run. */
export const AGED_15 = addDays(localDay(Date.now()), -15 * 366);

export interface TestTeam {
  id: string;
  code: string;
}

/** Invites the guardian, who accepts. Repeating it changes nothing. Returns the link's id. */
export async function linkGuardian(minor: Person, guardian: Person): Promise<string> {
  const { linkId } = await minor.call('inviteGuardian', { email: guardian.email });
  await guardian.call('acceptGuardianInvite', { linkId });
  return linkId;
}

/** Given a guardian, she is linked and approves. Without one, a minor stays pending. */
export async function joinTeam(person: Person, team: TestTeam, guardian?: Person): Promise<void> {
  await person.call('joinTeam', { code: team.code });
  if (!guardian) return;

  await linkGuardian(person, guardian);
  await guardian.call('decideMembership', { teamId: team.id, minorId: person.id, approved: true });
}

export async function createTeam(
  coach: Person,
  name: string,
  athletes: Person[] = [],
  clubId?: string,
): Promise<TestTeam> {
  const team = await coach.call('createTeam', { name, clubId });
  await Promise.all(athletes.map((athlete) => joinTeam(athlete, team)));
  return team;
}

export async function addCoach(coach: Person, team: TestTeam, person: Person): Promise<void> {
  await joinTeam(person, team);
  await coach.call('setMemberRole', { teamId: team.id, userId: person.id, role: 'coach' });
}

export function createSubgroup(coach: Person, team: { id: string }, name: string, members: Person[]) {
  return coach.call('createSubgroup', { teamId: team.id, name, userIds: members.map(({ id }) => id) });
}
