import {
  isGuardianOf,
  isMinor,
  isSameMailbox,
  MAX_GUARDIANS,
  membershipIn,
  Refusal,
  withoutMember,
  withStanding,
  type GuardianLink,
} from '@fifthset/domain';
import type { Handler, Identity } from '../server/area';
import { readRoster, saveRosters } from '../teams/rosters';
import { newInvite, revoked, saveLink } from './links';

function requireAddressee(link: GuardianLink, { email, emailVerified }: Identity): void {
  if (link.guardianEmail !== email) throw new Refusal('notAllowed');
  if (!emailVerified) throw new Refusal('emailNotVerified');
  if (link.status !== 'invited') throw new Refusal('notFound');
}

/** Records the invite. The minor's own mail app delivers it. */
export const inviteGuardian: Handler<'inviteGuardian'> = async ({ email }, { caller, access, db, now }) => {
  if (!isMinor(access, now)) throw new Refusal('notAllowed');
  if (isSameMailbox(email, caller.email)) throw new Refusal('ownAddress');

  const invite = newInvite(caller, email);
  const links = await db.list('guardianLinks', { where: [['minorId', '==', caller.id]] });
  const others = links.filter(({ id, status }) => id !== invite.id && status !== 'revoked');
  if (others.length >= MAX_GUARDIANS) throw new Refusal('tooManyGuardians');

  await db.transaction(async (tx) => {
    if ((await tx.get('guardianLinks', invite.id))?.status !== 'active') tx.set('guardianLinks', invite.id, invite);
  });
  return { linkId: invite.id };
};

export const acceptGuardianInvite: Handler<'acceptGuardianInvite'> = ({ linkId }, context) =>
  context.db.transaction(async (tx) => {
    const { identity, caller, access, now } = context;
    const link = await tx.require('guardianLinks', linkId);
    if (link.status === 'active' && link.guardianId === caller.id) return;

    requireAddressee(link, identity);
    if (isMinor(access, now)) throw new Refusal('guardianMustBeAdult');
    const minor = await tx.require('access', link.minorId);
    if (!isMinor(minor, now) || minor.guardianIds.includes(caller.id)) throw new Refusal('notFound');

    await saveLink(tx, { ...link, status: 'active', guardianId: caller.id, guardianName: caller.displayName }, now);
  });

/** Either side can end a link. The addressee declines an invite the same way. */
export const revokeGuardianLink: Handler<'revokeGuardianLink'> = ({ linkId }, { identity, db, now }) =>
  db.transaction(async (tx) => {
    const link = await tx.require('guardianLinks', linkId);
    if (identity.id !== link.minorId && identity.id !== link.guardianId) requireAddressee(link, identity);
    if (link.status !== 'revoked') await saveLink(tx, revoked(link), now);
  });

export const shareHealth: Handler<'shareHealth'> = ({ linkId, shared }, { caller, db, now }) =>
  db.transaction(async (tx) => {
    const link = await tx.require('guardianLinks', linkId);
    if (link.minorId !== caller.id || link.status !== 'active') throw new Refusal('notAllowed');
    await saveLink(tx, { ...link, sharesHealth: shared }, now);
  });

export const decideMembership: Handler<'decideMembership'> = ({ teamId, minorId, approved }, { caller, db, now }) =>
  db.transaction(async (tx) => {
    const minor = await tx.get('access', minorId);
    if (!minor || !isGuardianOf(caller.id, minor, now)) throw new Refusal('notAllowed');

    const before = await readRoster(tx, teamId, minorId);
    const status = membershipIn(before, minorId)?.status ?? 'removed';
    if (status === (approved ? 'active' : 'removed')) return;
    if (status !== 'pending_guardian') throw new Refusal('alreadyDecided');

    const approval = { status: 'active', approverId: caller.id, approverName: caller.displayName } as const;
    const after = approved ? withStanding(before, minorId, approval) : withoutMember(before, minorId);
    await saveRosters(tx, [{ before, after }]);
  });
