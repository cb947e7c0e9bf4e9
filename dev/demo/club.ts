import { dayInZone } from '@fifthset/backend/src/server/zones';
import { addDays, type Day } from '@fifthset/domain';
import { createSubgroup, createTeam, joinTeam, linkGuardian, type TestTeam } from '../../test/emulator/club';
import type { LocalServer, Person } from '../../test/emulator/localServer';
import { CAST, loginOf, type Character, type Key } from './people';

export const HISTORY_WEEKS = 8;

export type Member = Person & Character;

export interface Squad extends TestTeam {
  coach: Member;
  athletes: Member[];
}

export interface DemoClub {
  server: LocalServer;
  timeZone: string;
  today: Day;
  people: Record<Key, Member>;
  firstTeam: Squad;
  under18: Squad;
}

export function wasTraining({ awayDays = 0, newDays }: Character, day: Day, today: Day): boolean {
  return day < addDays(today, -awayDays) && (newDays === undefined || day >= addDays(today, -newDays));
}

/** A club with two teams that share an athlete, a subgroup, guardians, and a minor who waits for approval. */
export async function createClub(server: LocalServer, timeZone: string): Promise<DemoClub> {
  const today = dayInZone(server.now(), timeZone);

  async function signUp([key, character]: [string, Character]): Promise<[string, Member]> {
    const person = await server.signUp(character.name, {
      ...loginOf(key as Key),
      birthDate: addDays(today, -Math.round((character.age + 0.3) * 365.25)),
      role: character.role === 'coach' ? 'coach' : 'athlete',
      guardianFirst: character.role === 'guardian',
      timeZone,
    });
    return [key, { ...character, ...person }];
  }

  const people = Object.fromEntries(
    await Promise.all(Object.entries<Character>(CAST).map(signUp)),
  ) as DemoClub['people'];
  const { marta, jonas, ana, freya, yuki, chiara, selin, tess, noor, mia, lotte, zofia, ewa, karim, petra } = people;
  const club = await marta.call('createClub', { name: 'Harbour City Volleyball' });

  const adults = [ana, freya, yuki, chiara, selin, tess];
  const firstTeam = await createTeam(marta, 'First Team', adults, club.id);
  await joinTeam(noor, firstTeam, karim);
  await createSubgroup(marta, firstTeam, 'Middles', [freya, chiara]);

  const under18 = await createTeam(marta, 'Under 18', [jonas], club.id);
  await marta.call('setMemberRole', { teamId: under18.id, userId: jonas.id, role: 'coach' });
  await marta.call('leaveTeam', { teamId: under18.id });
  under18.code = (await jonas.call('regenerateCode', { teamId: under18.id })).code;
  await joinTeam(noor, under18, karim);
  await joinTeam(mia, under18, ewa);
  await joinTeam(lotte, under18, petra);
  await linkGuardian(zofia, ewa);
  await joinTeam(zofia, under18);

  return {
    server,
    timeZone,
    today,
    people,
    firstTeam: { ...firstTeam, coach: marta, athletes: [...adults, noor] },
    under18: { ...under18, coach: jonas, athletes: [noor, mia, lotte] },
  };
}
