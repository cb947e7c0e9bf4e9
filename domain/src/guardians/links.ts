import type { Access } from '../account/records';
import type { GuardianLink } from './records';

/** Active guardians and open invites together. */
export const MAX_GUARDIANS = 4;

function mailboxOf(email: string): string {
  return email
    .trim()
    .toLowerCase()
    .replace(/\+[^@]*@/, '@');
}

/** Whether two addresses reach one mailbox, ignoring letter case and a `+tag`. */
export function isSameMailbox(first: string, second: string): boolean {
  return mailboxOf(first) === mailboxOf(second);
}

/** A minor's access, with the link's guardian allowed exactly what the link now says. */
export function accessWithLink(minor: Access, { guardianId, status, sharesHealth }: GuardianLink): Access {
  if (!guardianId) return minor;

  const including = (ids: string[], included: boolean): string[] => [
    ...ids.filter((id) => id !== guardianId),
    ...(included ? [guardianId] : []),
  ];
  return {
    ...minor,
    guardianIds: including(minor.guardianIds, status === 'active'),
    healthGuardianIds: including(minor.healthGuardianIds, status === 'active' && sharesHealth),
  };
}
