import { isMinor, membershipIn, Refusal, withoutMember, withRole, type Roster } from '@fifthset/domain';
import type { Handler } from '../server/area';
import type { Transaction } from '../server/database';
import { requireManager } from './guards';
import { nextInvite } from './invites';
import { readRoster, saveRosters } from './rosters';

function saveKeepingACoach(tx: Transaction, before: Roster, after: Roster): Promise<void> {
  if (before.team.coachIds.length > 0 && after.team.coachIds.length === 0) throw new Refusal('lastCoach');
  return saveRosters(tx, [{ before, after }]);
}

/** Also withdraws a request that is waiting for a guardian. */
export const leaveTeam: Handler<'leaveTeam'> = ({ teamId }, { caller, db }) =>
  db.transaction(async (tx) => {
    const before = await readRoster(tx, teamId, caller.id);
    if (!membershipIn(before, caller.id, teamId)) throw new Refusal('notAllowed');
    await saveKeepingACoach(tx, before, withoutMember(before, caller.id, teamId));
  });

export const removeMember: Handler<'removeMember'> = ({ teamId, userId }, { access, db, now }) =>
  db.transaction(async (tx) => {
    requireManager(access, teamId);
    const before = await readRoster(tx, teamId, userId);
    if (!membershipIn(before, userId, teamId)) return;

    // Whoever is removed knows the code.
    const invite = teamId === before.team.id ? await nextInvite(tx, teamId, now) : null;
    await saveKeepingACoach(tx, before, withoutMember(before, userId, teamId));
    invite?.save(tx);
  });

export const setMemberRole: Handler<'setMemberRole'> = ({ teamId, userId, role }, { access, db, now }) =>
  db.transaction(async (tx) => {
    requireManager(access, teamId);
    // An athlete shows her health data to the coaches, which nobody else may decide for her.
    if (role === 'athlete' && userId !== access.id) throw new Refusal('notAllowed');

    const before = await readRoster(tx, teamId);
    if (membershipIn(before, userId)?.status !== 'active') throw new Refusal('memberHasLeft');
    if (role === 'coach' && isMinor(await tx.require('access', userId), now)) throw new Refusal('coachMustBeAdult');

    await saveKeepingACoach(tx, before, withRole(before, userId, role));
  });
