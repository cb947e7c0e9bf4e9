import { createHash } from 'node:crypto';
import { accessWithLink, isMinor, UNAPPROVED, withStanding, type GuardianLink, type User } from '@fifthset/domain';
import type { Transaction } from '../server/database';
import { saveAcrossTeams } from '../teams/rosters';

/** Its id follows from the minor and the address, so inviting someone twice makes one link. */
export function newInvite(minor: User, guardianEmail: string): GuardianLink {
  return {
    id: createHash('sha256').update(`${minor.id} ${guardianEmail}`).digest('hex').slice(0, 32),
    minorId: minor.id,
    minorName: minor.displayName,
    guardianId: null,
    guardianName: null,
    guardianEmail,
    status: 'invited',
    sharesHealth: false,
  };
}

export function revoked(link: GuardianLink): GuardianLink {
  return { ...link, status: 'revoked', sharesHealth: false };
}

/** Saves a link with the minor's access. When her last guardian goes, her memberships go back to pending. */
export async function saveLink(tx: Transaction, link: GuardianLink, now: number): Promise<void> {
  const stored = await tx.get('access', link.minorId);
  if (stored) {
    const minor = accessWithLink(stored, link);
    const suspended = minor.guardianIds.length === 0 && isMinor(minor, now) ? minor.teamIds : [];
    await saveAcrossTeams(tx, minor, suspended, (roster) =>
      withStanding(roster, minor.id, { status: 'pending_guardian', ...UNAPPROVED }),
    );
  }
  tx.set('guardianLinks', link.id, link);
}
