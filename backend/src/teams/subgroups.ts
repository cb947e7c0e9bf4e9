import { MAX_SUBGROUPS, randomId, Refusal, withSubgroup, withSubgroupMembers, withTeamName } from '@fifthset/domain';
import type { Handler } from '../server/area';
import { requireManager } from './guards';
import { readRoster, saveRosters } from './rosters';

export const createSubgroup: Handler<'createSubgroup'> = ({ teamId, name, userIds }, { access, db, now }) =>
  db.transaction(async (tx) => {
    requireManager(access, teamId);
    const before = await readRoster(tx, teamId);
    if (teamId !== before.team.id) throw new Refusal('invalidInput');
    if (before.subgroups.length >= MAX_SUBGROUPS) throw new Refusal('tooManySubgroups');

    const id = randomId();
    await saveRosters(tx, [{ before, after: withSubgroupMembers(withSubgroup(before, id, name), id, userIds, now) }]);
    return { id };
  });

export const editSubgroup: Handler<'editSubgroup'> = ({ teamId, name, userIds }, { access, db, now }) =>
  db.transaction(async (tx) => {
    requireManager(access, teamId);
    const before = await readRoster(tx, teamId);
    if (teamId === before.team.id) throw new Refusal('invalidInput');

    const after = withSubgroupMembers(withTeamName(before, teamId, name), teamId, userIds, now);
    await saveRosters(tx, [{ before, after }]);
  });
