import { addDays, dayRange, mondayOf, unique, weekdayOf, type Day } from '../../common';
import type { PlanContent } from '../plans/records';
import type { AssignmentRefusal } from './calls';
import type { Schedule } from './records';

/** Further off than this, a date is a mistyped year. */
const FURTHEST_DAYS = 2 * 366;

/** By the number of training days, with rest between them where a week allows. */
const USUAL_WEEKDAYS = [[1], [1, 4], [1, 3, 5], [1, 2, 4, 5]];

type PlanShape = Pick<PlanContent, 'weeks' | 'days'>;
type WeekPattern = (string | null)[];

/** One workout of a plan, placed in time. */
export interface Slot {
  id: string;
  week: number;
  dayId: string;
  dueDate: Day | null;
}

/** A single workout is due today. Anything longer starts on the coming Monday. */
export function proposedSchedule({ weeks, days }: PlanShape, today: Day): Schedule {
  return weeks * days.length === 1 ? { kind: 'due', dueDate: today } : proposedWeeks({ weeks, days }, today);
}

export function proposedWeeks({ days }: PlanShape, today: Day): Extract<Schedule, { kind: 'weekly' }> {
  const weekdays = USUAL_WEEKDAYS[days.length - 1] ?? days.map((_, index) => index + 1);
  return { kind: 'weekly', startDate: mondayOf(addDays(today, 6)), weekdays };
}

export function isTooFarOff(day: Day, today: Day): boolean {
  return day < addDays(today, -FURTHEST_DAYS) || day > addDays(today, FURTHEST_DAYS);
}

export function scheduleProblem(plan: PlanShape, schedule: Schedule, today: Day): AssignmentRefusal | null {
  if (turnsPerWeek(plan, schedule) < plan.days.length) return 'tooFewWeekdays';
  const first = schedule.kind === 'weekly' ? schedule.startDate : schedule.dueDate;
  return first !== null && isTooFarOff(first, today) ? 'dateTooFar' : null;
}

function turnsPerWeek(plan: PlanShape, schedule: Schedule): number {
  return schedule.kind === 'weekly' ? unique(schedule.weekdays).length : plan.days.length;
}

/** The plan's days in order. With more weekdays than days, the week starts over. */
export function weekPattern(plan: PlanShape, schedule: Schedule): WeekPattern {
  const { days } = plan;
  return Array.from({ length: turnsPerWeek(plan, schedule) }, (_, turn) => days[turn % days.length]?.id ?? null);
}

/**
 * The pattern after an edit of the plan. Days keep their weekday, and a new day takes one that fell free or held a
 * repeat. Null when there is no weekday for it.
 */
export function refitPattern(pattern: WeekPattern, plan: PlanShape, schedule: Schedule): WeekPattern | null {
  const dayIds = plan.days.map(({ id }) => id);
  const fitted = pattern.map((dayId) => (dayId !== null && dayIds.includes(dayId) ? dayId : null));

  for (const added of dayIds.filter((dayId) => !fitted.includes(dayId))) {
    const repeat = fitted.findIndex((dayId, turn) => fitted.indexOf(dayId) < turn);
    const spare = fitted.includes(null) ? fitted.indexOf(null) : repeat;
    const turn = schedule.kind === 'weekly' ? spare : fitted.length;
    if (turn < 0) return null;
    fitted[turn] = added;
  }
  return fitted;
}

/** A plan's week is seven days from the start date, whichever weekday that is. */
function dateOf(schedule: Schedule, week: number, turn: number): Day | null {
  if (schedule.kind === 'due') return schedule.dueDate;

  const first = addDays(schedule.startDate, (week - 1) * 7);
  return dayRange(first, addDays(first, 6)).filter((day) => schedule.weekdays.includes(weekdayOf(day)))[turn] ?? null;
}

export function scheduleSlots(plan: PlanShape, schedule: Schedule, pattern = weekPattern(plan, schedule)): Slot[] {
  return Array.from({ length: plan.weeks }, (_, index) => index + 1).flatMap((week) =>
    pattern.flatMap((dayId, turn) => {
      // Padded, so that workouts with no date sort by id into the order of the plan.
      const id = `${String(week).padStart(2, '0')}_${turn + 1}`;
      return dayId === null ? [] : { id, week, dayId, dueDate: dateOf(schedule, week, turn) };
    }),
  );
}
