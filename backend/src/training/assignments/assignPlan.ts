import { createHash } from 'node:crypto';
import {
  batchSlots,
  isCoachOf,
  reachOf,
  Refusal,
  scheduleProblem,
  targetProblem,
  unique,
  weekPattern,
  withBatchIndex,
  type AssignmentBatch,
  type AssignTarget,
  type Audience,
  type ParsedCallInput,
} from '@fifthset/domain';
import type { CallContext, Handler } from '../../server/area';
import { dayInZone } from '../../server/zones';
import { assignablePlan } from './assignablePlan';
import { finishChange } from './changeBatch';
import { candidateIds, readRecipients } from './recipients';

/** A named athlete is reached through every team that she shares with the caller, so its co-coaches see her plan. */
async function audienceOf(target: AssignTarget, { access, db, now }: CallContext): Promise<Audience> {
  const teams = await db.getAll('teams', access.coachTeamIds);
  const namedIds = unique(target.athleteIds).filter((id) => id !== access.id);
  const named = await readRecipients(db, namedIds, now);

  const whole = teams
    .filter(({ id }) => target.teamIds.includes(id))
    .map(({ id, parentTeamId }) => ({ teamId: id, rootTeamId: parentTeamId ?? id, athleteIds: null }));
  const partial = teams
    .filter(({ parentTeamId }) => parentTeamId === null)
    .map(({ id: teamId }) => ({
      teamId,
      rootTeamId: teamId,
      athleteIds: named.filter(({ teamIds }) => teamIds.includes(teamId)).map(({ id }) => id),
    }))
    .filter(({ athleteIds }) => athleteIds.length > 0);

  const coachesAllNamed = unique(partial.flatMap(({ athleteIds }) => athleteIds)).length === namedIds.length;
  if (!coachesAllNamed || !target.teamIds.every((id) => isCoachOf(access, id))) throw new Refusal('notAllowed');

  return {
    groups: [...whole, ...partial.filter(({ teamId }) => !target.teamIds.includes(teamId))],
    selfId: target.athleteIds.includes(access.id) ? access.id : null,
    leftOutIds: unique(target.leftOutIds),
  };
}

async function createBatch(
  identity: Pick<AssignmentBatch, 'id' | 'requestHash'>,
  { requestId, planId, target, schedule }: ParsedCallInput<'assignPlan'>,
  context: CallContext,
): Promise<AssignmentBatch> {
  const { caller, db, now } = context;
  const today = dayInZone(now, caller.timeZone);
  const plan = await assignablePlan(db, planId, caller.id);
  const problem = scheduleProblem(plan, schedule, today);
  if (problem) throw new Refusal(problem);

  const audience = await audienceOf(target, context);
  const candidates = await readRecipients(db, await candidateIds(db, audience), now);
  const batch = withBatchIndex({
    ...identity,
    assignedBy: caller.id,
    assignedAt: now,
    assignedOn: today,
    planId,
    plan,
    audience,
    firstAthleteIds: candidates.filter((athlete) => reachOf(audience, athlete)).map(({ id }) => id),
    schedule,
    dayIds: weekPattern(plan, schedule),
    moves: {},
    withdrawals: [],
    pendingChange: requestId,
  });
  const unfit = targetProblem(target, batch.firstAthleteIds.length, batchSlots(batch).length);
  if (unfit) throw new Refusal(unfit);

  await db.createMissing('assignmentBatches', [batch]);
  // Of two requests at once, both go on with the batch that was stored.
  return db.require('assignmentBatches', batch.id);
}

/** Stores the batch before any assignment, so that a retry, its trigger and a racing join all finish the same work. */
export const assignPlan: Handler<'assignPlan'> = async (request, context) => {
  const id = `${context.caller.id}_${request.requestId}`;
  const requestHash = createHash('sha256').update(JSON.stringify(request)).digest('hex');

  const stored = await context.db.get('assignmentBatches', id);
  const batch = stored ?? (await createBatch({ id, requestHash }, request, context));
  if (batch.requestHash !== requestHash) throw new Refusal('alreadyAssigned');

  if (batch.pendingChange) await finishChange({ batchId: id }, batch.pendingChange, context);
  const athletes = batch.firstAthleteIds.length;
  return { batchId: id, athletes, assignments: athletes * batchSlots(batch).length };
};
