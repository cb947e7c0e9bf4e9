import { groupBy, roundTo, type Day } from '../../common';
import type { DailyLoad, LoadSource } from '../../load/records';
import { totalLoad } from '../../load/sources';
import { formatRatio, workloadSeries } from '../../load/workload';
import { isWorkingSet, volumeOf } from '../sets';
import type { LoggedSet, Session } from '../workouts/records';
import type { CsvCell } from './csv';
import { valueOfSet } from './metrics';

export const EXPORT_COLUMNS = {
  sets: [
    'date',
    'workout',
    'exercise',
    'set',
    'warmUp',
    'perSide',
    'weightKg',
    'reps',
    'seconds',
    'metres',
    'centimetres',
    'volumeKg',
    'oneRepMaxKg',
    'rpe',
    'durationMin',
    'note',
  ],
  load: ['date', 'load', 'workouts', 'events', 'activities', 'acute', 'chronic', 'ratio'],
} as const;

export type ExportTable = keyof typeof EXPORT_COLUMNS;
export type ExportRow = Partial<Record<(typeof EXPORT_COLUMNS)[ExportTable][number], CsvCell | boolean>>;

/** One row for each ticked set. Warm-ups are listed with no volume, so that a column's sum matches the app's. */
export function setRows(
  { date, name, items, rpe, durationMin, note }: Session,
  sets: readonly LoggedSet[],
): ExportRow[] {
  const ticked = sets.filter(({ done }) => done);
  const byItem = groupBy(ticked, ({ itemId }) => itemId);

  return items.flatMap(({ id, exercise }) =>
    (byItem.get(id) ?? []).map((set, index) => ({
      ...set,
      date,
      workout: name,
      exercise: exercise.name,
      set: index + 1,
      perSide: exercise.perSide,
      volumeKg: (isWorkingSet(set) && roundTo(volumeOf(exercise, set), 2)) || null,
      oneRepMaxKg: (isWorkingSet(set) && valueOfSet(exercise, 'oneRepMaxKg', set)) || null,
      rpe,
      durationMin,
      note,
    })),
  );
}

/** One row for each day, rest days included. `days` must reach four weeks further back than `from`. */
export function loadRows(days: readonly DailyLoad[], firstLoadOn: Day | null, from: Day, today: Day): ExportRow[] {
  const loaded = days.filter(({ load }) => load > 0).map(({ date }) => date);
  const [first] = [...loaded, ...(firstLoadOn ? [firstLoadOn] : [])].sort();
  if (!first) return [];

  // The athlete's day may be ahead of her coach's.
  const last = loaded.reduce((latest, date) => (date > latest ? date : latest), today);
  const history = { firstLoadOn: first, days: Object.fromEntries(days.map(({ date, load }) => [date, load])) };
  const sourcesOn = new Map(days.map(({ date, sources }) => [date, sources]));

  return workloadSeries(history, first > from ? first : from, last).map(({ day, acute, chronic, ratio }) => {
    const sources = sourcesOn.get(day) ?? [];
    const loadOf = (wanted: LoadSource['kind']): number => totalLoad(sources.filter(({ kind }) => kind === wanted));
    return {
      date: day,
      load: totalLoad(sources),
      workouts: loadOf('workout'),
      events: loadOf('event'),
      activities: loadOf('activity'),
      acute,
      chronic,
      ratio: ratio === null ? null : Number(formatRatio(ratio)),
    };
  });
}
