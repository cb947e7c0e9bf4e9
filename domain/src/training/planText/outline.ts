import { cueSchema } from '../exercises/records';
import type { DayHeading, FlagReason, LineMeaning, PlanReading, ReadExercise, ReadItem } from './reading';
import type { Row } from './rows';

/** A superset or circuit that a heading opened. */
interface Group {
  heading: Row;
  rounds: number | null;
  members: Row[];
}

/** Where the reading has got to in the plan. */
export interface Outline {
  days: PlanReading['days'];
  /** The current day's exercises, also those that were understood only in part. */
  items: ReadItem[];
  /** How many of them have no rest of their own. */
  unrested: number;
  /** Rests that were stated above all days, and above this day's exercises. */
  planRestSec: number | null;
  dayRestSec: number | null;
  group: Group | null;
  label: { key: string; place: string; superset: string } | null;
  week: number | null;
  /** The day that a table's own column last named. */
  dayCell: string | null;
  /** Days are headed "Day 1" or "Monday", so "Upper body" is only a part of one. */
  labelsDays: boolean;
  hasExercises: boolean;
}

export function newOutline(): Outline {
  const day = { items: [], unrested: 0, dayRestSec: null, group: null, label: null };
  return { ...day, days: [], planRestSec: null, week: null, dayCell: null, labelsDays: false, hasExercises: false };
}

export function startDay(outline: Outline, line: number, heading: DayHeading | null): void {
  outline.days.push({ line, heading });
  if (heading) Object.assign(outline, { items: [], unrested: 0, dayRestSec: null, group: null, label: null });
}

/** A group lasts for as long as its lines look alike: until a new gap, or the end of its list. */
export function leaveFinishedGroup(outline: Outline, row: Row): void {
  const { heading, members: [first] = [] } = outline.group ?? {};
  if (!first) return;
  if (first === heading || (row.afterBlank && !first.afterBlank) || (first.listed && !row.listed)) outline.group = null;
}

/** "A1" and "A2" belong together, as do "1a" and "1b". A place that comes again starts another superset. */
function supersetOfLabel(outline: Outline, label: string, line: number): string {
  const [key = '', place = ''] = label.toLowerCase().match(/\d+|[a-z]/g) ?? [];
  const previous = outline.label;
  const superset =
    previous?.key === key && previous.place.padStart(2) < place.padStart(2) ? previous.superset : `line-${line}`;
  outline.label = { key, place, superset };
  return superset;
}

export function addExercises(
  outline: Outline,
  row: Row,
  exercises: readonly ReadExercise[],
  { label, together }: { label?: string; together: boolean },
): LineMeaning[] {
  if (exercises.length === 0) return [];
  if (outline.days.length === 0) startDay(outline, row.line, null);

  const { group } = outline;
  group?.members.push(row);
  const openedOn = group?.heading.line ?? (together ? row.line : null);
  const superset = label ? supersetOfLabel(outline, label, row.line) : openedOn ? `line-${openedOn}` : null;

  const place = { line: row.line, day: outline.days.length - 1, superset };
  const items = exercises.map((exercise) => ({
    ...place,
    ...exercise,
    restSec: exercise.restSec ?? outline.dayRestSec ?? outline.planRestSec,
  }));
  outline.items.push(...items);
  outline.unrested += items.filter(({ restSec }) => restSec === null).length;
  outline.hasExercises = true;
  return items.map((item) => ({ kind: 'exercise', item }));
}

/** A rest on a line of its own. Under several exercises that have none, it could be for the last or for all. */
export function addRest(outline: Outline, restSec: number): LineMeaning | FlagReason {
  const last = outline.items.at(-1);
  if (!last) {
    outline[outline.days.length === 0 ? 'planRestSec' : 'dayRestSec'] = restSec;
    return { kind: 'rest', restSec, scope: 'below' };
  }
  if (last.restSec !== null || (outline.unrested > 1 && !last.superset)) return 'unclearScope';

  last.restSec = restSec;
  outline.unrested = 0;
  return { kind: 'rest', restSec, scope: 'above' };
}

export function addCue(outline: Outline, cue: string): LineMeaning | FlagReason {
  const last = outline.items.at(-1);
  if (!last) return 'unclearScope';

  const { data } = cueSchema.safeParse(`${last.cue} ${cue}`);
  if (data === undefined) return 'tooLong';
  last.cue = data;
  return { kind: 'cue', cue };
}
