import type { PlanItem } from '../plans/records';

export type FlagReason =
  | 'tooLarge'
  | 'tooLong'
  | 'noSets'
  | 'noName'
  | 'severalNames'
  | 'noAmount'
  | 'noUnit'
  | 'noField'
  | 'ambiguous'
  | 'range'
  | 'outOfRange'
  | 'countMismatch'
  | 'partlyLoaded'
  | 'sideOrWeight'
  | 'struckOut'
  | 'unclearScope'
  | 'laterWeek'
  | 'noHeader'
  | 'cellCount'
  | 'date'
  | 'emptyDay'
  | 'tooManyDays'
  | 'tooManyItems';

/** Why a line can't be held exactly, and the words at fault. */
export interface LineFlag {
  reason: FlagReason;
  quote: string;
}

export function isFlag(result: object): result is LineFlag {
  return 'reason' in result;
}

export interface ReadSet {
  reps?: number;
  repsMax?: number;
  seconds?: number;
  metres?: number;
  centimetres?: number;
  weightKg?: number;
  percent?: number;
  /** Only where the text says that there is no set weight. */
  unloaded?: 'bodyweight' | 'choice';
}

export interface ReadExercise {
  name: string;
  perSide: boolean;
  sets: ReadSet[];
  restSec: number | null;
  weeklyStep: PlanItem['weeklyStep'];
  cue: string;
  /** Quantities as they were written, where the plan holds them in another unit or as a total. */
  converted: string[];
}

export interface ReadItem extends ReadExercise {
  line: number;
  /** Its place in `days`. */
  day: number;
  /** Shared by the items of one superset or circuit. */
  superset: string | null;
}

export interface DayHeading {
  name: string;
  plannedMin: number | null;
  plannedRpe: number | null;
}

export type LineMeaning =
  | { kind: 'exercise'; item: ReadItem }
  | ({ kind: 'day' } & DayHeading)
  | { kind: 'title'; name: string }
  | { kind: 'weeks'; weeks: number }
  | { kind: 'lighterWeeks'; weeks: number[] }
  | { kind: 'group'; rounds: number | null }
  | { kind: 'cue'; cue: string }
  | { kind: 'rest'; restSec: number; scope: 'above' | 'below' }
  | { kind: 'heading' }
  | { kind: 'columns' };

/** A line, or several that make one statement, with what was understood. A flagged line may be understood in part. */
export interface ReadLine {
  line: number;
  lastLine: number;
  text: string;
  meanings: LineMeaning[];
  flag: LineFlag | null;
}

export interface PlanReading {
  /** The exercises that were read exactly. No flagged line adds one. */
  items: ReadItem[];
  problems: (LineFlag & { line: number; text: string })[];
  /** Every line that says anything, in order. */
  lines: ReadLine[];
  /** The first has no heading when exercises come before any. */
  days: { line: number; heading: DayHeading | null }[];
}
