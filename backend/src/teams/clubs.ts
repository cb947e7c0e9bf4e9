import { randomId, Refusal, toggled, withInherited, type Access, type Club } from '@fifthset/domain';
import type { Handler } from '../server/area';
import type { Transaction } from '../server/database';
import { requireClubAdmin, requireFounder } from './guards';
import { deleteInvite } from './invites';
import { madeBy } from './repeats';
import { readRoster, saveAcrossTeams, saveRosters } from './rosters';

function withAdminToggled(access: Access, clubId: string): Access {
  return { ...access, adminClubIds: toggled(access.adminClubIds, clubId) };
}

/** Null if nobody would be left to run the club. */
export function withoutAdmin(club: Club, userId: string): Club | null {
  const adminIds = club.adminIds.filter((id) => id !== userId);
  const adminNames = Object.fromEntries(Object.entries(club.adminNames).filter(([id]) => id !== userId));
  return adminIds[0] ? { ...club, ownerId: adminIds[0], adminIds, adminNames } : null;
}

/** Its teams carry on by themselves, except those that have no coach to manage them. */
export async function closeClub(tx: Transaction, club: Club): Promise<void> {
  const rosters = await Promise.all(club.teamIds.map((id) => readRoster(tx, id)));
  const changes = rosters.map((before) => ({
    before,
    after: before.team.coachIds.length > 0 ? withInherited(before, { clubId: null }) : null,
  }));
  const deadInvites = await tx.getAll(
    'teamInvites',
    changes.flatMap(({ before, after }) => (after ? [] : before.team.id)),
  );
  const admins = await tx.getAll('access', club.adminIds);

  await saveRosters(
    tx,
    changes,
    admins.map((admin) => withAdminToggled(admin, club.id)),
  );
  for (const invite of deadInvites) deleteInvite(tx, invite);
  tx.delete('clubs', club.id);
}

export const createClub: Handler<'createClub'> = ({ requestId, name }, { caller, db }) =>
  db.transaction(async (tx) => {
    const access = await tx.require('access', caller.id);
    requireFounder(caller, access);

    const earlier = madeBy(requestId, await tx.getAll('clubs', access.adminClubIds));
    if (earlier) return { id: earlier.id };

    const id = randomId();
    await saveRosters(tx, [], [withAdminToggled(access, id)]);
    const adminNames = { [caller.id]: caller.displayName };
    tx.set('clubs', id, { name, requestId, ownerId: caller.id, adminIds: [caller.id], adminNames, teamIds: [] });
    return { id };
  });

export const renameClub: Handler<'renameClub'> = async ({ clubId, name }, { access, db }) => {
  requireClubAdmin(access, clubId);
  await db.write((writer) => writer.update('clubs', clubId, { name }));
};

export const deleteClub: Handler<'deleteClub'> = ({ clubId }, { access, db }) =>
  db.transaction(async (tx) => {
    requireClubAdmin(access, clubId);
    await closeClub(tx, await tx.require('clubs', clubId));
  });

async function withAdmin(tx: Transaction, club: Club, userId: string): Promise<Club> {
  const teams = await tx.getAll('teams', club.teamIds);
  if (!teams.some(({ coachIds }) => coachIds.includes(userId))) throw new Refusal('adminMustCoach');

  const { displayName } = await tx.require('users', userId);
  return { ...club, adminIds: [...club.adminIds, userId], adminNames: { ...club.adminNames, [userId]: displayName } };
}

export const setClubAdmin: Handler<'setClubAdmin'> = ({ clubId, userId, admin }, { access, db }) =>
  db.transaction(async (tx) => {
    requireClubAdmin(access, clubId);
    const club = await tx.require('clubs', clubId);
    if (club.adminIds.includes(userId) === admin) return;

    const changed = admin ? await withAdmin(tx, club, userId) : withoutAdmin(club, userId);
    if (!changed) throw new Refusal('lastAdmin');
    await saveAcrossTeams(tx, withAdminToggled(await tx.require('access', userId), clubId), club.teamIds);
    tx.set('clubs', clubId, changed);
  });
