import { isMinor, membershipId, membershipIn, withMember } from '@fifthset/domain';
import type { Handler } from '../server/area';
import { spendingOneTry, teamIdBehind } from './invites';
import { readRoster, saveRosters } from './rosters';

export const previewInvite: Handler<'previewInvite'> = async ({ code }, context) => {
  const { caller, db, now } = context;
  const team = await db.require('teams', await spendingOneTry(context, () => teamIdBehind(db, code, now)));
  const [club, coaches, own] = await Promise.all([
    team.clubId ? db.get('clubs', team.clubId) : null,
    db.getAll(
      'memberships',
      team.coachIds.map((id) => membershipId(team.id, id)),
    ),
    db.get('memberships', membershipId(team.id, caller.id)),
  ]);

  return {
    teamId: team.id,
    teamName: team.name,
    clubName: club?.name ?? null,
    coachNames: coaches.map(({ userName }) => userName),
    status: own?.status ?? null,
  };
};

/** A code only ever makes an athlete. A minor's membership waits for a guardian, and grants nothing until then. */
export const joinTeam: Handler<'joinTeam'> = ({ code }, context) => {
  const { caller, db, now } = context;

  return spendingOneTry(context, () =>
    db.transaction(async (tx) => {
      const teamId = await teamIdBehind(tx, code, now);
      const before = await readRoster(tx, teamId, caller.id);
      // Entering a code twice must not demote a coach or undo a guardian's approval.
      const existing = membershipIn(before, caller.id);
      if (existing) return { teamId, status: existing.status };

      const status = isMinor(await tx.require('access', caller.id), now) ? 'pending_guardian' : 'active';
      await saveRosters(tx, [
        { before, after: withMember(before, caller, { role: 'athlete', status, joinedAt: now }) },
      ]);
      return { teamId, status };
    }),
  );
};
