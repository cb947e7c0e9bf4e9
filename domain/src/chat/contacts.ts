import { compareNames } from '../common';
import type { GuardianLink } from '../guardians/records';
import type { Membership } from '../teams';

export interface Contact {
  id: string;
  name: string;
  role?: 'coach' | 'guardian' | 'ward';
  teamNames: string[];
}

/** A user's teammates, coaches, guardians and minors, each once, by name. */
export function contactsOf(userId: string, members: readonly Membership[], links: readonly GuardianLink[]): Contact[] {
  const contacts = new Map<string, Contact>();

  for (const { minorId, minorName, guardianId, guardianName } of links) {
    if (!guardianId || !guardianName) continue;
    contacts.set(minorId, { id: minorId, name: minorName, role: 'ward', teamNames: [] });
    contacts.set(guardianId, { id: guardianId, name: guardianName, role: 'guardian', teamNames: [] });
  }
  for (const { userId: id, userName: name, teamName, parentTeamId, role } of members) {
    const contact = contacts.get(id) ?? { id, name, teamNames: [] };
    if (!parentTeamId) contact.teamNames.push(teamName);
    if (role !== 'athlete') contact.role ??= 'coach';
    contacts.set(id, contact);
  }

  contacts.delete(userId);
  return [...contacts.values()].sort((a, b) => compareNames(a.name, b.name));
}
