import {
  addDays,
  chunks,
  dailyLoadId,
  groupBy,
  lastForecastDay,
  MAX_FILTER_VALUES,
  Refusal,
  seesHealthOf,
  sessionLoad,
  stillPlanned,
  unique,
  withinForecast,
  type Day,
  type Outlook,
} from '@fifthset/domain';
import { plannedEvents } from '../events/plannedEvents';
import type { Handler } from '../server/area';
import { inParallel } from '../server/inParallel';
import type { Reader } from '../server/reader';
import { dayInZone } from '../server/zones';

type Planned = Outlook['planned'][number] & { athleteId: string };

/** A workout's exercises are most of an assignment's size, and the forecast needs none of them. */
const PLANNED_EFFORT = ['workout.plannedRpe', 'workout.plannedMin'] as string[] as 'workout'[];

async function openWorkouts(read: Reader, athleteIds: string[], from: Day, to: Day): Promise<Planned[]> {
  const found = await inParallel(chunks(athleteIds, MAX_FILTER_VALUES), (some) =>
    read.pick('assignments', ['athleteId', 'dueDate', ...PLANNED_EFFORT], {
      where: [
        ['athleteId', 'in', some],
        ['status', '==', 'open'],
        ['dueDate', '>=', from],
        ['dueDate', '<=', to],
      ],
    }),
  );

  return found
    .flat()
    .flatMap(({ id, athleteId, dueDate, workout }) =>
      dueDate ? { id, athleteId, date: dueDate, load: sessionLoad(workout.plannedRpe, workout.plannedMin) } : [],
    );
}

/** Once attendance is taken, an event is either in the logged load or was missed. `markableTo` is the last day that can have any. */
async function openEvents(read: Reader, athleteIds: string[], from: Day, to: Day, markableTo: Day): Promise<Planned[]> {
  const events = [...(await plannedEvents(read, athleteIds, from, to))].flatMap(([athleteId, invited]) =>
    invited.map(({ id, date, plannedIntensity, durationMin }) => ({
      id,
      athleteId,
      date,
      load: sessionLoad(plannedIntensity, durationMin),
    })),
  );

  const keys = events.filter(({ date }) => date <= markableTo).map(({ id, athleteId }) => [id, athleteId] as const);
  const marks = (await read.getAll('participations', keys)).filter(({ attendance }) => attendance !== 'unset');
  const marked = new Set(marks.map(({ eventId, userId }) => `${eventId}/${userId}`));
  return events.filter(({ id, athleteId }) => !marked.has(`${id}/${athleteId}`));
}

/** What lies ahead of each athlete, from every coach and team. The app works out the ratios. */
export const forecastLoad: Handler<'forecastLoad'> = async (input, { caller, db, now }) => {
  const athleteIds = unique(input.athleteIds);
  const visible = (await db.getAll('access', athleteIds)).filter((athlete) => seesHealthOf(caller.id, athlete, now));
  if (visible.length < athleteIds.length) throw new Refusal('notAllowed');

  // Every zone's date is within a day of UTC's.
  const utcToday = dayInZone(now, 'UTC');
  const [yesterday, tomorrow] = [addDays(utcToday, -1), addDays(utcToday, 1)];
  const [summaries, workouts, events] = await Promise.all([
    db.getAll('loadSummaries', athleteIds),
    openWorkouts(db, athleteIds, yesterday, lastForecastDay(tomorrow)),
    openEvents(db, athleteIds, yesterday, lastForecastDay(tomorrow), tomorrow),
  ]);

  const athletes = summaries.map((summary) => ({ summary, today: dayInZone(now, summary.timeZone) }));
  const justLogged = athletes.flatMap(({ summary: { id, days }, today }) =>
    [addDays(today, -1), today].filter((day) => days[day]).map((day) => dailyLoadId(id, day)),
  );
  const logged = groupBy(await db.getAll('dailyLoad', justLogged), ({ athleteId }) => athleteId);
  const ahead = groupBy([...workouts, ...events], ({ athleteId }) => athleteId);

  return athletes.map(({ summary, today }) => {
    const planned = withinForecast(ahead.get(summary.id) ?? [], today).map(({ id, date, load }) => ({
      id,
      date,
      load,
    }));
    const done = logged.get(summary.id)?.flatMap(({ sources }) => sources) ?? [];
    return { summary, today, planned: stillPlanned(planned, done) };
  });
};
