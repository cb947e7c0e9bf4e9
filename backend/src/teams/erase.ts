import { UNAPPROVED, withoutMember } from '@fifthset/domain';
import type { Eraser } from '../server/area';
import type { Transaction } from '../server/database';
import { closeClub, withoutAdmin } from './clubs';
import { teamsEverJoined } from './members';
import { readRoster, saveRosters } from './rosters';
import { closeTeam } from './teams';

async function eraseFromClub(tx: Transaction, clubId: string, userId: string): Promise<void> {
  const club = await tx.get('clubs', clubId);
  if (!club) return;

  const handedOver = withoutAdmin(club, userId);
  if (handedOver) tx.set('clubs', clubId, handedOver);
  else await closeClub(tx, club);
}

/** A team that loses its last coach passes to its club's admins, or closes if it has no club. */
async function eraseFromTeam(tx: Transaction, teamId: string, userId: string): Promise<void> {
  if (!(await tx.get('teams', teamId))) return;

  const before = await readRoster(tx, teamId, userId);
  const memberships = before.memberships.filter((membership) => membership.userId !== userId);
  const after = { ...withoutMember(before, userId), memberships };
  if (after.team.coachIds.length === 0 && !after.team.clubId) await closeTeam(tx, before);
  else await saveRosters(tx, [{ before, after }]);
}

export const erase: Eraser = async (userId, { db }) => {
  for (const { id } of await db.list('clubs', { where: [['adminIds', 'array-contains', userId]] })) {
    await db.transaction((tx) => eraseFromClub(tx, id, userId));
  }
  for (const teamId of await teamsEverJoined(db, userId)) {
    await db.transaction((tx) => eraseFromTeam(tx, teamId, userId));
  }

  const approved = await db.list('memberships', { where: [['approverId', '==', userId]] });
  await db.writeEach(approved, (writer, { id }) => writer.update('memberships', id, UNAPPROVED));
  await db.write((writer) => writer.delete('rateLimits', userId));
};
