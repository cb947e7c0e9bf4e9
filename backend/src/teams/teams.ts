import {
  newRoster,
  randomId,
  Refusal,
  withInherited,
  withoutSubgroup,
  withTeamName,
  type Roster,
  type RosterChange,
} from '@fifthset/domain';
import type { Handler } from '../server/area';
import type { Transaction } from '../server/database';
import { requireClubAdmin, requireFounder, requireManager } from './guards';
import { deleteInvite, nextInvite } from './invites';
import { madeBy } from './repeats';
import { readRoster, saveRosters } from './rosters';

/** Saves a team that enters or leaves a club, with the clubs' lists of teams. */
async function saveWithClubs(tx: Transaction, teamId: string, change: RosterChange): Promise<void> {
  const clubs = await tx.getAll(
    'clubs',
    [change.before, change.after].flatMap((side) => side?.team.clubId ?? []),
  );
  await saveRosters(tx, [change]);

  for (const club of clubs) {
    const others = club.teamIds.filter((id) => id !== teamId);
    tx.update('clubs', club.id, { teamIds: club.id === change.after?.team.clubId ? [...others, teamId] : others });
  }
}

export async function closeTeam(tx: Transaction, roster: Roster): Promise<void> {
  const invite = await tx.require('teamInvites', roster.team.id);
  await saveWithClubs(tx, roster.team.id, { before: roster, after: null });
  deleteInvite(tx, invite);
}

export const createTeam: Handler<'createTeam'> = ({ requestId, name, clubId }, { caller, db, now }) =>
  db.transaction(async (tx) => {
    const access = await tx.require('access', caller.id);
    requireFounder(caller, access);
    if (clubId) requireClubAdmin(access, clubId);

    const managed = await tx.getAll('teams', access.manageTeamIds);
    const earlier = madeBy(
      requestId,
      managed.filter(({ parentTeamId }) => !parentTeamId),
    );
    if (earlier) return { id: earlier.id, code: (await tx.require('teamInvites', earlier.id)).code };

    const id = randomId();
    const { code, save } = await nextInvite(tx, id, now);
    await saveWithClubs(tx, id, { before: null, after: newRoster({ id, name, requestId, clubId }, caller, now) });
    save(tx);
    return { id, code };
  });

export const renameTeam: Handler<'renameTeam'> = ({ teamId, name }, { access, db }) =>
  db.transaction(async (tx) => {
    requireManager(access, teamId);
    const before = await readRoster(tx, teamId);
    await saveRosters(tx, [{ before, after: withTeamName(before, teamId, name) }]);
  });

/** Into a club, out of one, or between two. The caller is an admin of each club concerned. */
export const moveTeam: Handler<'moveTeam'> = ({ teamId, clubId }, { caller, db }) =>
  db.transaction(async (tx) => {
    const access = await tx.require('access', caller.id);
    requireManager(access, teamId);
    const before = await readRoster(tx, teamId);
    for (const id of [before.team.clubId, clubId]) if (id) requireClubAdmin(access, id);
    if (before.team.clubId === clubId) return;
    if (!clubId && before.team.coachIds.length === 0) throw new Refusal('lastCoach');

    await saveWithClubs(tx, before.team.id, { before, after: withInherited(before, { clubId }) });
  });

export const deleteTeam: Handler<'deleteTeam'> = ({ teamId }, { access, db }) =>
  db.transaction(async (tx) => {
    requireManager(access, teamId);
    const before = await readRoster(tx, teamId);
    if (teamId === before.team.id) await closeTeam(tx, before);
    else await saveRosters(tx, [{ before, after: withoutSubgroup(before, teamId) }]);
  });
