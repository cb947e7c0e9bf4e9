import { groupBy, unique } from '../../common';
import {
  cueSchema,
  exerciseInfo,
  findByName,
  newExerciseDetails,
  searchExercises,
  type ExerciseInfo,
  type LibraryExercise,
  type Measure,
} from '../exercises';
import { DEFAULT_PLANNED_RPE, defaultItem, needsWeight } from '../plans/defaults';
import { MAX_PLAN_DAYS, type PlanContent, type PlanItem } from '../plans/records';
import { supersetLabels, tidySupersets } from '../plans/supersets';
import { MAX_ITEMS_PER_WORKOUT, type SetTarget, type TargetLoad } from '../prescription';
import type { FlagReason, PlanReading, ReadItem, ReadLine, ReadSet } from './reading';

export interface PastedEntry {
  read: ReadItem;
  item: PlanItem;
  isNew: boolean;
  /** For a new name, the likeliest exercise of the library. Only the coach may accept it. */
  suggestion: LibraryExercise | undefined;
}

export interface PastedLine extends ReadLine {
  /** What the line puts in the plan. */
  entries: PastedEntry[];
  /** For a line that adds nothing, the text that would make it a cue of the exercise above. */
  asCue: string | null;
}

export interface PastedPlan {
  content: PlanContent;
  /** The exercises that the library lacks, under ids that stand in until they are saved. */
  newExercises: LibraryExercise[];
  /** The reading's lines, flagged also where a plan has no room for them. */
  lines: PastedLine[];
  /** Each item's place in its superset. */
  labels: Map<string, string | null | undefined>;
}

interface PasteOptions {
  library: readonly LibraryExercise[];
  /** The exercises that the coach chose for names in the text. */
  chosen: ReadonlyMap<string, LibraryExercise>;
  /** For a plan or a day that the text does not name. */
  untitled: string;
  nameDay: (index: number) => string;
}

const REST_DAY = /\b(?:rest|off|free)\b/i;

function measureOf(sets: readonly ReadSet[]): Measure {
  const has = (name: keyof ReadSet): boolean => sets.some((set) => set[name] !== undefined);
  if (has('centimetres')) return 'height';
  if (has('reps')) return has('weightKg') || has('percent') ? 'weightReps' : 'reps';
  if (has('metres')) return 'distance';
  return has('seconds') ? 'time' : 'reps';
}

function newExercise({ name, sets, perSide }: ReadItem, id: string): LibraryExercise {
  const details = {
    ...newExerciseDetails(
      name.replace(/^[a-z]/, (first) => first.toUpperCase()),
      measureOf(sets),
    ),
    id,
    perSide,
  };
  if (/\b(?:jump|hop|bound)s?\b(?! rope)/i.test(name)) return { ...details, category: 'jump', jumpsPerRep: 1 };
  if (/stretch|mobility|foam/i.test(name)) return { ...details, category: 'mobility' };
  return /\b(?:sprint|run|jog|shuttle|bike)/i.test(name) ? { ...details, category: 'conditioning' } : details;
}

function toTarget({ weightKg, percent, unloaded, ...amounts }: ReadSet, exercise: ExerciseInfo): SetTarget {
  let load: TargetLoad = { kind: unloaded ?? (needsWeight(exercise) ? 'choice' : 'bodyweight') };
  if (weightKg !== undefined) load = { kind: 'kg', kg: weightKg };
  if (percent !== undefined) load = { kind: 'percent', percent };
  return { ...amounts, load };
}

function toItem(read: ReadItem, line: ReadLine, exercise: LibraryExercise, id: string): PlanItem {
  // What could not be held stays in front of the coach, and of the athlete, in the coach's own words.
  const kept = line.text.includes(read.cue) ? line.text : `${line.text} ${read.cue}`;
  const cue = line.flag
    ? kept
        .replace(/\s+/g, ' ')
        .slice(0, cueSchema.maxLength ?? undefined)
        .trim()
    : read.cue;

  return {
    id,
    dayId: `day-${read.day + 1}`,
    exercise: { ...exerciseInfo(exercise), perSide: exercise.perSide || read.perSide },
    sets: read.sets.map((set) => toTarget(set, exercise)),
    restSec: read.restSec ?? defaultItem(exercise, id).restSec,
    cue,
    superset: read.superset,
    weeklyStep: read.weeklyStep,
  };
}

function settingsOf(
  lines: readonly ReadLine[],
  untitled: string,
): Pick<PlanContent, 'name' | 'weeks' | 'lighterWeeks'> {
  const settings = { name: untitled, weeks: 1, lighterWeeks: [] as number[] };
  for (const meaning of lines.flatMap(({ meanings }) => meanings)) {
    if (meaning.kind === 'title') settings.name = meaning.name;
    if (meaning.kind === 'weeks') settings.weeks = meaning.weeks;
    if (meaning.kind === 'lighterWeeks') settings.lighterWeeks = unique([...settings.lighterWeeks, ...meaning.weeks]);
  }
  return { ...settings, weeks: Math.max(settings.weeks, ...settings.lighterWeeks) };
}

const itemsOf = ({ meanings }: ReadLine): ReadItem[] =>
  meanings.flatMap((meaning) => (meaning.kind === 'exercise' ? meaning.item : []));

/** Turns a reading into a plan for the builder, matching its names to the library. */
export function pastedPlan(reading: PlanReading, { library, chosen, untitled, nameDay }: PasteOptions): PastedPlan {
  const byDay = groupBy(reading.lines.flatMap(itemsOf), ({ day }) => day);
  const days = [...byDay].slice(0, MAX_PLAN_DAYS);
  const fitting = new Set(days.flatMap(([, items]) => items.slice(0, MAX_ITEMS_PER_WORKOUT)));
  const lastDay = days.at(-1)?.[0] ?? 0;
  const emptyDays = new Set(
    reading.days
      .filter(({ heading }, day) => !byDay.has(day) && !REST_DAY.test(heading?.name ?? ''))
      .map(({ line }) => line),
  );

  const newExercises: LibraryExercise[] = [];
  const choices = [...chosen].map(([name, exercise]) => ({ name, exercise }));
  const matches = new Map(chosen);
  function exerciseFor(read: ReadItem): LibraryExercise {
    const known =
      matches.get(read.name) ??
      findByName(choices, read.name)?.exercise ??
      findByName([...library, ...newExercises], read.name);
    const exercise = known ?? newExercise(read, `new-${newExercises.length + 1}`);
    if (!known) newExercises.push(exercise);
    matches.set(read.name, exercise);
    return exercise;
  }

  const lines = reading.lines.map((line, place): PastedLine => {
    const entries = itemsOf(line)
      .filter((read) => fitting.has(read))
      .map((read, index) => {
        const exercise = exerciseFor(read);
        const isNew = newExercises.includes(exercise);
        const suggestion = isNew ? searchExercises(library, read.name)[0] : undefined;
        return { read, item: toItem(read, line, exercise, `line-${line.line}-${index}`), isNew, suggestion };
      });
    const surplus = itemsOf(line).find((read) => !fitting.has(read));
    const overflow: FlagReason | undefined = surplus && (surplus.day > lastDay ? 'tooManyDays' : 'tooManyItems');
    const reason = overflow ?? (!line.flag && emptyDays.has(line.line) ? 'emptyDay' : null);
    const followsExercise = reading.lines[place - 1]?.meanings.some(
      ({ kind }) => kind === 'exercise' || kind === 'cue',
    );
    const asCue =
      followsExercise && line.meanings.length === 0 ? `Cue: ${line.text.replace(/\s+/g, ' ').trim()}` : null;
    return { ...line, entries, asCue, flag: reason ? { reason, quote: line.text } : line.flag };
  });

  const content: PlanContent = {
    ...settingsOf(lines, untitled),
    days: days.map(([day], index) => {
      const heading = reading.days[day]?.heading;
      return {
        id: `day-${day + 1}`,
        name: heading?.name ?? nameDay(index),
        plannedMin: heading?.plannedMin ?? null,
        plannedRpe: heading?.plannedRpe ?? DEFAULT_PLANNED_RPE,
      };
    }),
    items: tidySupersets(lines.flatMap(({ entries }) => entries.map(({ item }) => item))),
  };
  const labels = [...groupBy(content.items, ({ dayId }) => dayId).values()].flatMap(supersetLabels);
  return { content, newExercises, lines, labels: new Map(content.items.map(({ id }, index) => [id, labels[index]])) };
}

/** A flagged line of which nothing reaches the plan. */
export function isLeftOut({ flag, entries }: PastedLine): boolean {
  return flag !== null && flag.reason !== 'laterWeek' && entries.length === 0;
}

/** The plan with its new exercises under the ids that they were saved with. */
export function withExerciseIds(content: PlanContent, saved: ReadonlyMap<string, string>): PlanContent {
  const items = content.items.map(({ exercise, ...item }) => ({
    ...item,
    exercise: { ...exercise, id: saved.get(exercise.id) ?? exercise.id },
  }));
  return { ...content, items };
}
