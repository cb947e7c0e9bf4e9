import { MAX_SUBGROUPS, randomId, Refusal, withSubgroup, withSubgroupMembers, withTeamName } from '@fifthset/domain';
import type { Handler } from '../server/area';
import { requireManager } from './guards';
import { madeBy } from './repeats';
import { readRoster, saveRosters } from './rosters';

export const createSubgroup: Handler<'createSubgroup'> = ({ requestId, teamId, name, userIds }, { access, db, now }) =>
  db.transaction(async (tx) => {
    requireManager(access, teamId);
    const before = await readRoster(tx, teamId);
    if (teamId !== before.team.id) throw new Refusal('invalidInput');

    const earlier = madeBy(requestId, before.subgroups);
    if (earlier) return { id: earlier.id };
    if (before.subgroups.length >= MAX_SUBGROUPS) throw new Refusal('tooManySubgroups');

    const id = randomId();
    const after = withSubgroupMembers(withSubgroup(before, { id, name, requestId }), id, userIds, now);
    await saveRosters(tx, [{ before, after }]);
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
