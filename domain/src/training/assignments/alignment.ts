import type { Day } from '../../common';
import { adjustedWorkout } from './adjustments';
import { batchSlots, reachOf } from './batch';
import type { Assignment, AssignmentBatch } from './records';
import type { Slot } from './schedule';
import { isAhead } from './standing';

export interface Recipient {
  id: string;
  /** The teams and subgroups in which she is an active athlete. */
  teamIds: readonly string[];
  /** In her own time zone. */
  today: Day;
}

/** What a batch asks of the assignments that it made. */
interface Alignment {
  /** What an athlete should be given unless she holds it already. */
  owedTo(athlete: Recipient): Assignment[];
  /** What one that she holds should be now. Null when it should be taken back. */
  aligned(assignment: Assignment, athlete: Recipient): Assignment | null;
}

/** Everything that an assignment has in common with the others of its slot. */
function templateOf(batch: AssignmentBatch, slot: Slot): Omit<Assignment, 'id' | 'athleteId' | 'teamIds'> {
  const { id: slotId, dayId, week, dueDate } = slot;
  return {
    batchId: batch.id,
    slotId,
    planId: batch.planId,
    planName: batch.plan.name,
    dayId,
    week,
    weeks: batch.plan.weeks,
    assignedBy: batch.assignedBy,
    dueDate,
    moved: false,
    status: 'open',
    result: null,
    shownOn: dueDate,
    lapsed: false,
    adjustments: [],
    workout: adjustedWorkout(batch.plan, { dayId, week, adjustments: [] }),
  };
}

export function dueOn(dueDate: Day | null): Pick<Assignment, 'dueDate' | 'shownOn' | 'lapsed'> {
  return { dueDate, shownOn: dueDate, lapsed: false };
}

export function alignmentWith(batch: AssignmentBatch): Alignment {
  const templates = new Map(batchSlots(batch).map((slot) => [slot.id, templateOf(batch, slot)]));
  const firstAthleteIds = new Set(batch.firstAthleteIds);

  const isWithdrawn = (slotId: string, athleteId: string): boolean =>
    batch.withdrawals.some((taken) => taken.slotId === slotId && (taken.athleteId ?? athleteId) === athleteId);

  return {
    owedTo(athlete) {
      const teamIds = reachOf(batch.audience, athlete);
      if (!teamIds) return [];

      const isBackdated = (dueDate: Day | null): boolean =>
        firstAthleteIds.has(athlete.id) && dueDate !== null && dueDate <= batch.assignedOn;
      return [...templates.values()]
        .filter((template) => isAhead(template, athlete.today) || isBackdated(template.dueDate))
        .filter(({ slotId }) => !isWithdrawn(slotId, athlete.id))
        .map((template) => ({
          ...template,
          id: `${batch.id}_${athlete.id}_${template.slotId}`,
          athleteId: athlete.id,
          teamIds,
        }));
    },

    aligned(held, athlete) {
      if (held.status === 'done') return held;
      if (isWithdrawn(held.slotId, athlete.id)) return null;

      const template = templates.get(held.slotId);
      const teamIds = reachOf(batch.audience, athlete);
      if (!template || !teamIds) return held.status === 'open' && isAhead(held, athlete.today) ? null : held;

      const dated = held.moved || held.dueDate === template.dueDate ? held : { ...held, ...dueOn(template.dueDate) };
      if (!isAhead(dated, athlete.today)) return dated;

      const { dayId, planName, weeks } = template;
      const workout = adjustedWorkout(batch.plan, { ...held, dayId });
      return { ...dated, teamIds, dayId, planName, weeks, workout };
    },
  };
}
