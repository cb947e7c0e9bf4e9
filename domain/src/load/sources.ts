import { groupBy, sum, type Day } from '../common';
import type { Participation } from '../events/records';
import type { Session } from '../training/workouts/records';
import type { DailyLoad, LoadSource } from './records';

export const SESSION_LOAD_FIELDS = [
  'kind',
  'name',
  'status',
  'date',
  'rpe',
  'durationMin',
  'load',
  'totals',
  'assignmentId',
  'eventId',
  'updatedAt',
] as const;

/** Null for a session that is not finished, which adds no load. */
export function sessionSource(session: Pick<Session, 'id' | (typeof SESSION_LOAD_FIELDS)[number]>): LoadSource | null {
  const { id, kind, name, status, rpe, durationMin, load, totals, assignmentId, eventId, updatedAt } = session;
  if (status !== 'finished' || rpe === null) return null;

  const fulfils = [assignmentId, eventId].filter((planned) => planned !== null);
  return {
    id,
    kind,
    name,
    rpe,
    minutes: durationMin,
    load,
    jumps: totals.jumps,
    estimate: false,
    fulfils,
    replacedBy: [],
    updatedAt,
  };
}

export function eventSource(participation: Participation, replacedBy: string[]): LoadSource {
  const { eventId, title, rpe, plannedIntensity, minutes, durationMin, load } = participation;

  return {
    id: eventId,
    kind: 'event',
    name: title,
    rpe: rpe ?? plannedIntensity,
    minutes: minutes ?? durationMin,
    load,
    jumps: 0,
    estimate: rpe === null,
    fulfils: [],
    replacedBy,
  };
}

export function isReplaced({ replacedBy }: LoadSource): boolean {
  return replacedBy.length > 0;
}

export function totalLoad(sources: readonly LoadSource[]): number {
  return sum(sources.map((source) => (isReplaced(source) ? 0 : source.load)));
}

export function dailyLoadId(athleteId: string, date: Day): string {
  return `${athleteId}_${date}`;
}

export function dailyLoadOf(athleteId: string, date: Day, sources: LoadSource[]): DailyLoad {
  return { id: dailyLoadId(athleteId, date), athleteId, date, load: totalLoad(sources), sources };
}

/**
 * The days as the server will have them once it holds these sessions. A null record is a deletion.
 *
 * Each session is first taken out wherever it is, so one that the server has already counted does not count twice.
 */
export function withSessions(
  stored: readonly DailyLoad[],
  versions: readonly { id: string; updatedAt: number; record: Session | null }[],
): DailyLoad[] {
  const stamps = new Map(stored.flatMap(({ sources }) => sources.map(({ id, updatedAt }) => [id, updatedAt])));
  const writes = versions.filter(({ id, updatedAt }) => updatedAt >= (stamps.get(id) ?? 0));
  const written = new Set(writes.map(({ id }) => id));
  const finished = writes.flatMap(({ record }) => (record?.status === 'finished' ? [record] : []));
  const byEvent = groupBy(finished, ({ eventId }) => eventId);
  const byDay = groupBy(finished, ({ athleteId, date }) => dailyLoadId(athleteId, date));

  const relinked = (source: LoadSource): LoadSource => ({
    ...source,
    replacedBy: [
      ...source.replacedBy.filter((id) => !written.has(id)),
      ...(byEvent.get(source.id) ?? []).map(({ id }) => id),
    ],
  });

  const newDays = finished.map(({ athleteId, date }) => dailyLoadOf(athleteId, date, []));
  const days = new Map([...newDays, ...stored].map((day) => [day.id, day]));
  return [...days.values()].map(({ id, athleteId, date, sources }) =>
    dailyLoadOf(athleteId, date, [
      ...sources.filter((source) => !written.has(source.id)).map(relinked),
      ...(byDay.get(id) ?? []).flatMap((session) => sessionSource(session) ?? []),
    ]),
  );
}
