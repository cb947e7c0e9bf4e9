import { isCoachOf } from '../../account/permissions';
import type { Access } from '../../account/records';
import { unique, type Day } from '../../common';
import { planContentSchema, type PlanContent } from '../plans/records';
import type { Assignment, AssignmentBatch, Audience } from './records';
import { scheduleSlots, type Slot } from './schedule';

/** The last day of a batch whose workouts have no date. */
const NEVER: Day = '9999-12-31';

export type BatchTerms = Omit<AssignmentBatch, 'teamIds' | 'mentionedIds' | 'lastDay'>;

export function batchSlots({ plan, schedule, dayIds, moves }: BatchTerms): Slot[] {
  return scheduleSlots(plan, schedule, dayIds).map((slot) => ({ ...slot, dueDate: moves[slot.id] ?? slot.dueDate }));
}

export function withBatchIndex(batch: BatchTerms): AssignmentBatch {
  const { audience, firstAthleteIds, withdrawals } = batch;
  const days = batchSlots(batch).map(({ dueDate }) => dueDate ?? NEVER);

  return {
    ...batch,
    teamIds: unique(audience.groups.flatMap(({ teamId, rootTeamId }) => [rootTeamId, teamId])),
    mentionedIds: unique([
      ...firstAthleteIds,
      ...audience.leftOutIds,
      ...withdrawals.flatMap(({ athleteId }) => athleteId ?? []),
    ]),
    lastDay: days.sort().at(-1) ?? batch.assignedOn,
  };
}

/** The root teams through which an athlete is reached: none for her own plan, and null when she is not reached. */
export function reachOf(audience: Audience, athlete: { id: string; teamIds: readonly string[] }): string[] | null {
  if (audience.leftOutIds.includes(athlete.id)) return null;

  const groups = audience.groups.filter(
    ({ teamId, athleteIds }) => athlete.teamIds.includes(teamId) && (athleteIds?.includes(athlete.id) ?? true),
  );
  if (groups.length === 0 && audience.selfId !== athlete.id) return null;
  return unique(groups.map(({ rootTeamId }) => rootTeamId));
}

export function isBatchWithdrawn({ audience }: BatchTerms): boolean {
  return audience.groups.length === 0 && audience.selfId === null;
}

export function isBatchRunning(batch: AssignmentBatch, today: Day): boolean {
  return !isBatchWithdrawn(batch) && batch.lastDay >= today;
}

/** Whether the plan has been edited since the batch took its copy. Parsing puts both in the same key order. */
export function isBatchBehind(batch: BatchTerms, plan: PlanContent): boolean {
  return JSON.stringify(planContentSchema.parse(plan)) !== JSON.stringify(planContentSchema.parse(batch.plan));
}

/** A change for everyone in a batch takes a coach of every team in it. */
export function managesWholeBatch(access: Access, { audience }: BatchTerms): boolean {
  const { groups, selfId } = audience;
  return groups.length > 0 ? groups.every(({ rootTeamId }) => isCoachOf(access, rootTeamId)) : selfId === access.id;
}

export function managesAssignment(access: Access, { athleteId, teamIds }: Assignment): boolean {
  return teamIds.length > 0 ? teamIds.some((teamId) => isCoachOf(access, teamId)) : athleteId === access.id;
}

/** The audience that remains when someone withdraws a plan: she has no say over other coaches' teams. */
export function audienceBeyond(access: Access, audience: Audience): Audience {
  return {
    ...audience,
    groups: audience.groups.filter(({ rootTeamId }) => !isCoachOf(access, rootTeamId)),
    selfId: audience.selfId === access.id ? null : audience.selfId,
  };
}

export function batchWithoutUser(batch: BatchTerms, userId: string): BatchTerms {
  const others = (ids: string[]): string[] => ids.filter((id) => id !== userId);
  const { groups, selfId, leftOutIds } = batch.audience;

  return {
    ...batch,
    audience: {
      groups: groups
        .map((group) => ({ ...group, athleteIds: group.athleteIds && others(group.athleteIds) }))
        .filter(({ athleteIds }) => athleteIds?.length !== 0),
      selfId: selfId === userId ? null : selfId,
      leftOutIds: others(leftOutIds),
    },
    firstAthleteIds: others(batch.firstAthleteIds),
    withdrawals: batch.withdrawals.filter(({ athleteId }) => athleteId !== userId),
  };
}
