import { expect } from 'vitest';
import type { RefusalCode } from '@fifthset/domain';
import { AGED_15 } from '../../emulator/club';
import type { LocalServer, Person, PersonDetails } from '../../emulator/localServer';

export const refused = (call: Promise<unknown>, code: RefusalCode) => expect(call).rejects.toMatchObject({ code });

export function peopleOf(server: LocalServer) {
  return {
    newCoach: (name = 'Carla Ruiz') => server.signUp(name, { role: 'coach' }),
    newAdult: (name = 'Ana Silva', details?: PersonDetails) => server.signUp(name, details),
    newMinor: (details?: PersonDetails) => server.signUp('Mia Novak', { birthDate: AGED_15, ...details }),
    accessOf: ({ id }: Person) => server.db.require('access', id),
    membershipOf: (person: Person, team: { id: string }) => server.db.get('memberships', `${team.id}_${person.id}`),
  };
}
