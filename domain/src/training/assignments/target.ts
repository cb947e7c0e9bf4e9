import { toggled, type Day } from '../../common';
import { sessionLoad } from '../../load/sessionLoad';
import { workoutFor, type PlanContent } from '../plans';
import type { Recipient } from './alignment';
import { MAX_ASSIGNMENTS_PER_CALL, type AssignmentRefusal, type AssignTarget } from './calls';
import type { Slot } from './schedule';

type Candidate = Pick<Recipient, 'id' | 'teamIds'>;

function isInChosenTeam(target: AssignTarget, { teamIds }: Candidate): boolean {
  return teamIds.some((teamId) => target.teamIds.includes(teamId));
}

/** Named or in a chosen team, whether or not she has then been left out. */
export function isTargeted(target: AssignTarget, athlete: Candidate): boolean {
  return target.athleteIds.includes(athlete.id) || isInChosenTeam(target, athlete);
}

export function getsPlan(target: AssignTarget, athlete: Candidate): boolean {
  return isTargeted(target, athlete) && !target.leftOutIds.includes(athlete.id);
}

export function targetWithTeamToggled(
  target: AssignTarget,
  teamId: string,
  athletes: readonly Candidate[],
): AssignTarget {
  const next = { ...target, teamIds: toggled(target.teamIds, teamId) };
  const leftOut = athletes.filter((athlete) => target.leftOutIds.includes(athlete.id) && isTargeted(next, athlete));
  return { ...next, leftOutIds: leftOut.map(({ id }) => id) };
}

/** One who is in a chosen team is left out or let back in. Anyone else is named or no longer named. */
export function targetWithAthleteToggled(target: AssignTarget, athlete: Candidate): AssignTarget {
  return isInChosenTeam(target, athlete) || target.leftOutIds.includes(athlete.id)
    ? { ...target, leftOutIds: toggled(target.leftOutIds, athlete.id) }
    : { ...target, athleteIds: toggled(target.athleteIds, athlete.id) };
}

/** A team that is still empty is fine: its athletes get the plan as they join. */
export function targetProblem(target: AssignTarget, athletes: number, workouts: number): AssignmentRefusal | null {
  if (athletes === 0 && (target.teamIds.length === 0 || target.leftOutIds.length > 0)) return 'nobodyToAssign';
  return athletes * workouts > MAX_ASSIGNMENTS_PER_CALL ? 'tooManyAssignments' : null;
}

/** What a plan adds to the forecast. A workout with no date has no place in it. */
export function plannedLoads(plan: PlanContent, slots: readonly Slot[]): { date: Day; load: number }[] {
  return slots.flatMap(({ dayId, week, dueDate }) => {
    const { plannedRpe, plannedMin } = workoutFor(plan, dayId, week);
    return dueDate === null ? [] : { date: dueDate, load: sessionLoad(plannedRpe, plannedMin) };
  });
}
