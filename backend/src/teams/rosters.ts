import { isDeepStrictEqual } from 'node:util';
import {
  accessAfter,
  membershipId,
  teamsOfRoster,
  unique,
  type Access,
  type Doc,
  type Roster,
  type RosterChange,
} from '@fifthset/domain';
import type { Transaction } from '../server/database';
import type { Reader } from '../server/reader';
import type { Writer } from '../server/writer';

/**
 * The roster of a team, or of a subgroup's parent.
 *
 * For a change to one athlete, name her: only her memberships are read, by id, so that a whole squad can join at once.
 */
export async function readRoster(reader: Reader, teamId: string, onlyUserId?: string): Promise<Roster> {
  const named = await reader.require('teams', teamId);
  const team = named.parentTeamId ? await reader.require('teams', named.parentTeamId) : named;
  const teamIds = [team.id, ...team.subgroupIds];

  // A coach is named in the access of every athlete.
  const alone = onlyUserId !== undefined && !team.coachIds.includes(onlyUserId);
  const [subgroups, memberships] = await Promise.all([
    reader.getAll('teams', team.subgroupIds),
    alone
      ? reader.getAll(
          'memberships',
          teamIds.map((id) => membershipId(id, onlyUserId)),
        )
      : reader.list('memberships', { where: [['teamId', 'in', teamIds]] }),
  ]);
  return { team, subgroups, memberships };
}

function writeDifference<Name extends 'teams' | 'memberships'>(
  writer: Writer,
  name: Name,
  before: Doc<Name>[],
  after: Doc<Name>[],
): void {
  const gone = new Map(before.map((record) => [record.id, record]));
  for (const record of after) {
    if (!isDeepStrictEqual(gone.get(record.id), record)) writer.set<'teams' | 'memberships'>(name, record.id, record);
    gone.delete(record.id);
  }
  for (const id of gone.keys()) writer.delete<'teams' | 'memberships'>(name, id);
}

function writeAccess(writer: Writer, before: Access, after: Access): void {
  if (!isDeepStrictEqual(before, after)) writer.set('access', after.id, after);
  if (!isDeepStrictEqual(before.coachesByTeam, after.coachesByTeam)) {
    writer.update('loadSummaries', after.id, { teamIds: Object.keys(after.coachesByTeam), coachIds: after.coachIds });
  }
}

/** The clubs whose admins gain or lose a team or a subgroup. */
function clubsAffected({ before, after }: RosterChange): string[] {
  const [was, is] = [before?.team, after?.team];
  const unchanged = was?.clubId === is?.clubId && isDeepStrictEqual(was?.subgroupIds, is?.subgroupIds);
  return unchanged ? [] : [was, is].flatMap((team) => team?.clubId ?? []);
}

/**
 * Writes what changed in some rosters, with the access of everyone concerned. It reads too, so it comes before any
 * other write. `alsoChanged` holds any access that the same transaction changes for another reason.
 */
export async function saveRosters(tx: Transaction, changes: RosterChange[], alsoChanged: Access[] = []): Promise<void> {
  const clubs = await tx.getAll('clubs', unique(changes.flatMap(clubsAffected)));
  const memberships = changes.flatMap(({ before, after }) =>
    [before, after].flatMap((side) => side?.memberships ?? []),
  );
  const concerned = await tx.getAll(
    'access',
    unique([
      ...memberships.map(({ userId }) => userId),
      ...clubs.flatMap(({ adminIds }) => adminIds),
      ...alsoChanged.map(({ id }) => id),
    ]),
  );

  for (const { before, after } of changes) {
    writeDifference(tx, 'teams', before ? teamsOfRoster(before) : [], after ? teamsOfRoster(after) : []);
    writeDifference(tx, 'memberships', before?.memberships ?? [], after?.memberships ?? []);
  }
  for (const stored of concerned) {
    const start = alsoChanged.find(({ id }) => id === stored.id) ?? stored;
    writeAccess(tx, stored, accessAfter(start, changes));
  }
}

/** Saves one person's changed access, together with the same change to each of some teams' rosters. */
export async function saveAcrossTeams(
  tx: Transaction,
  access: Access,
  teamIds: string[],
  change: (roster: Roster) => Roster = (roster) => roster,
): Promise<void> {
  const teams = (await tx.getAll('teams', teamIds)).filter(({ parentTeamId }) => parentTeamId === null);
  const rosters = await Promise.all(teams.map(({ id }) => readRoster(tx, id, access.id)));
  const changes = rosters.map((before) => ({ before, after: change(before) }));
  await saveRosters(tx, changes, [access]);
}
