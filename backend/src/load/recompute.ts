import {
  addDays,
  advanceEpisode,
  dailyLoadOf,
  groupBy,
  HISTORY_DAYS,
  unique,
  workload,
  type DailyLoad,
  type Day,
  type LoadSummary,
} from '@fifthset/domain';
import type { Context } from '../server/area';
import type { Reader } from '../server/reader';
import { dayInZone, instantInZone } from '../server/zones';
import { readFirstLoadDay, readSources } from './readSources';

/** Where a change may have altered an athlete's load: on these days, and wherever these events now lie. */
interface Touched {
  dates: Day[];
  eventIds: string[];
}

interface Derived {
  history: Pick<LoadSummary, 'name' | 'timeZone' | 'firstLoadOn' | 'days' | 'dayEndsAt'> & { asOf: Day };
  touchedDays: DailyLoad[];
}

async function derive(read: Reader, athleteId: string, touched: Touched, now: number): Promise<Derived | null> {
  const [user, summary, linked] = await Promise.all([
    read.get('users', athleteId),
    read.get('loadSummaries', athleteId),
    read.getAll(
      'participations',
      touched.eventIds.map((eventId) => [eventId, athleteId] as const),
    ),
  ]);
  if (!user || !summary) return null;

  const today = dayInZone(now, user.timeZone);
  const from = addDays(today, 1 - HISTORY_DAYS);
  const dates = unique([...touched.dates, ...linked.map(({ date }) => date)]);
  const olderDates = dates.filter((date) => date < from);
  const [recent, older, firstLoadOn] = await Promise.all([
    readSources(read, athleteId, ['date', '>=', from]),
    olderDates.length > 0 ? readSources(read, athleteId, ['date', 'in', olderDates]) : [],
    readFirstLoadDay(read, athleteId),
  ]);

  const byDate = groupBy([...recent, ...older], ({ date }) => date);
  const dayOf = (date: Day): DailyLoad =>
    dailyLoadOf(athleteId, date, byDate.get(date)?.map(({ source }) => source) ?? []);

  return {
    history: {
      name: user.displayName,
      timeZone: user.timeZone,
      firstLoadOn,
      days: Object.fromEntries(recent.map(({ date }) => [date, dayOf(date).load])),
      asOf: today,
      dayEndsAt: instantInZone(addDays(today, 1), '00:00', user.timeZone),
    },
    touchedDays: dates.map(dayOf),
  };
}

/** Rebuilds the summary and the touched days from their sources, and tells the coaches of a new high-risk episode. */
export async function recomputeLoad(
  athleteId: string,
  { db, now }: Context,
  touched: Touched = { dates: [], eventIds: [] },
): Promise<void> {
  const { value, readAt } = await db.snapshot((read) => derive(read, athleteId, touched, now));
  if (!value) return;
  const { history, touchedDays } = value;
  const { band } = workload(history, history.asOf);

  await Promise.all([
    db.publish('loadSummaries', athleteId, {
      readAt,
      // The coaches are those of the summary as it is now, so a slow run tells nobody who has since been removed.
      fields(current, alongside) {
        if (!current) return null;
        const { episode, untold } = advanceEpisode(current.episode, band, history.asOf, current.coachIds);
        if (episode) {
          const notice = { id: `risk_${athleteId}_${episode.start}`, athleteId, since: episode.start, createdAt: now };
          for (const coachId of untold) alongside.set('inbox', [coachId, notice.id], notice);
        }
        return { ...history, episode };
      },
    }),
    ...touchedDays.map((day) => db.publish('dailyLoad', day.id, { readAt, fields: () => day })),
  ]);
}
