import { instantInZone } from '@fifthset/backend/src/server/zones';
import {
  addDays,
  builtInExercise,
  MINUTE_MS,
  randomId,
  targetWeightKg,
  weekdayOf,
  type Assignment,
  type LoggedSet,
  type PlanContent,
} from '@fifthset/domain';
import { savePlan } from '../../test/emulator/plans';
import { logSession } from '../../test/emulator/sessions';
import { HISTORY_WEEKS, wasTraining, type DemoClub, type Member, type Squad } from './club';
import { FIRST_TEAM_PLAN, UNDER_18_PLAN } from './plans';

function maxesOf({ strength = 1 }: Member): Record<string, number> {
  const toPlates = (kg: number): number => Math.round((kg * strength) / 2.5) * 2.5;
  return { 'back-squat': toPlates(85), 'bench-press': toPlates(47.5) };
}

function doneAsPlanned({ workout }: Assignment, athlete: Member, startedAt: number): LoggedSet[] {
  return workout.items.flatMap(({ id, exercise, sets }) =>
    sets.map(({ load, repsMax, ...values }, setIndex) => ({
      ...values,
      weightKg: targetWeightKg(load, maxesOf(athlete)[exercise.id], exercise.stepKg) ?? undefined,
      itemId: id,
      exerciseId: exercise.id,
      setIndex,
      warmUp: false,
      done: true,
      doneAt: startedAt + 30 * MINUTE_MS,
    })),
  );
}

/** Most workouts are done as planned. Some are cut short, skipped or missed, by a number that varies without chance. */
async function train({ timeZone }: DemoClub, athlete: Member, assignment: Assignment, date: string): Promise<unknown> {
  const whim = (athlete.age + assignment.week * 3 + assignment.workout.plannedRpe) % 13;
  if (whim === 0) return athlete.call('skipAssignment', { assignmentId: assignment.id, reason: 'Sore throat' });

  const startedAt = instantInZone(date, '16:00', timeZone);
  const sets = doneAsPlanned(assignment, athlete, startedAt);
  const cutShort = whim === 1;
  return logSession(athlete, {
    name: assignment.workout.name,
    items: assignment.workout.items,
    sets: sets.map((set, index) =>
      cutShort && index >= sets.length - 3 ? { ...set, done: false, doneAt: null } : set,
    ),
    note: cutShort ? 'Ran out of time before practice.' : '',
    assignmentId: assignment.id,
    planId: assignment.planId,
    date,
    startedAt,
    rpe: assignment.workout.plannedRpe + (whim % 3) - 1,
    durationMin: assignment.workout.plannedMin + whim - 6,
  });
}

async function followPlan(club: DemoClub, squad: Squad, plan: PlanContent, leftOut: Member[] = []): Promise<void> {
  const startDate = addDays(club.today, -7 * HISTORY_WEEKS);
  const { batchId } = await squad.coach.call('assignPlan', {
    requestId: randomId(),
    planId: await savePlan(squad.coach, plan),
    target: { teamIds: [squad.id], leftOutIds: leftOut.map(({ id }) => id) },
    // The first day falls on today's weekday, so a workout is always due today.
    schedule: {
      kind: 'weekly',
      startDate,
      weekdays: plan.days.map((_, turn) => weekdayOf(addDays(startDate, turn * 4))),
    },
  });

  const assignments = await club.server.db.list('assignments', { where: [['batchId', '==', batchId]] });
  await Promise.all(
    assignments.map((assignment) => {
      const athlete = squad.athletes.find(({ id }) => id === assignment.athleteId);
      const date = assignment.dueDate;
      return athlete && date && wasTraining(athlete, date, club.today) && train(club, athlete, assignment, date);
    }),
  );
}

export async function seedTraining(club: DemoClub): Promise<void> {
  const { firstTeam, under18, people } = club;
  const tested = firstTeam.athletes.filter(({ newDays }) => !newDays);
  await firstTeam.coach.call('setWorkingMaxes', {
    changes: tested.flatMap((athlete) =>
      Object.entries(maxesOf(athlete)).map(([id, kg]) => ({
        athleteId: athlete.id,
        exercise: builtInExercise(id),
        kg,
      })),
    ),
  });

  await followPlan(club, firstTeam, FIRST_TEAM_PLAN);
  await followPlan(club, under18, UNDER_18_PLAN, [people.noor]);
}
