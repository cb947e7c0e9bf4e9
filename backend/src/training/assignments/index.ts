import type { Area } from '../../server/area';
import { adjustAssignment } from './adjustAssignment';
import { assignPlan } from './assignPlan';
import { busyDays } from './busyDays';
import { finishAbandonedChange } from './changeBatch';
import { erase } from './erase';
import { followMembership, followTeam } from './followTeams';
import { markLapsed } from './markLapsed';
import { moveAssignment } from './moveAssignment';
import { setWorkingMaxes } from './setWorkingMaxes';
import { skipAssignment, undoSkip } from './skips';
import { followSession } from './status';
import { updateUpcoming } from './updateUpcoming';
import { withdrawAssignment } from './withdrawAssignment';
import { withdrawPlan } from './withdrawPlan';

export const assignments = {
  handlers: {
    adjustAssignment,
    assignPlan,
    busyDays,
    moveAssignment,
    setWorkingMaxes,
    skipAssignment,
    undoSkip,
    updateUpcoming,
    withdrawAssignment,
    withdrawPlan,
  },
  reactions: {
    assignmentBatches: finishAbandonedChange,
    memberships: followMembership,
    sessions: followSession,
    teams: followTeam,
  },
  sweep: markLapsed,
  erase,
} satisfies Area;
