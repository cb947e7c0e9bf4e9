import { parseDecimal, roundTo } from '../../common';
import type { ExerciseInfo } from '../exercises/records';
import { MEASURE_VALUES, parseWeightKg, setValueSchemas, type SetValueName, type SetValues } from '../sets';
import { changeLogItem, changeRow, findRow, type LogRow, type RowKey, type WorkoutLog } from './log';

/** Undefined for an empty field, and NaN, which every schema refuses, for text that is not a number. */
export function readTypedValue(name: SetValueName, typed = ''): number | undefined {
  const text = typed.trim();
  if (text === '') return undefined;

  const clock = name === 'seconds' && /^(\d+):([0-5]\d)$/.exec(text);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2]);
  return parseDecimal(text) ?? (name === 'weightKg' ? parseWeightKg(text) : null) ?? NaN;
}

interface RowReading {
  values: SetValues;
  /** Filled in with something out of range, or with no number at all. */
  invalid: SetValueName[];
  /** Empty, although the set can't be ticked without them. */
  missing: SetValueName[];
}

export function readRow({ measure }: ExerciseInfo, { typed }: LogRow): RowReading {
  const { shown, required } = MEASURE_VALUES[measure];
  const reading: RowReading = { values: {}, invalid: [], missing: [] };

  for (const name of shown) {
    const value = readTypedValue(name, typed[name]);
    if (value === undefined) {
      if (required.includes(name)) reading.missing.push(name);
    } else if (setValueSchemas[name].safeParse(value).success) reading.values[name] = value;
    else reading.invalid.push(name);
  }
  return reading;
}

export function isRowComplete(exercise: ExerciseInfo, row: LogRow): boolean {
  const { invalid, missing } = readRow(exercise, row);
  return invalid.length + missing.length === 0;
}

export function typeSetValue(log: WorkoutLog, key: RowKey, name: SetValueName, text: string): WorkoutLog {
  return changeRow(log, key, ({ typed, ownWeight }) => ({
    typed: { ...typed, [name]: text },
    ownWeight: ownWeight || name === 'weightKg',
  }));
}

/**
 * Gives a changed weight to the later sets that had the same target, up to the next one with a weight of its own.
 *
 * It follows the end of an edit and not each key, or the way to 600 would leave 60 in every set.
 */
export function carryWeight(log: WorkoutLog, key: RowKey): WorkoutLog {
  const found = findRow(log, key);
  if (!found?.row.ownWeight) return log;
  const { item, row } = found;
  const { invalid, missing } = readRow(item.exercise, row);
  if ([...invalid, ...missing].includes('weightKg')) return log;

  const { weightKg } = row.typed;
  const followers = new Set<LogRow>();
  for (const later of item.rows.slice(item.rows.indexOf(row) + 1)) {
    if (later.weightGroup !== row.weightGroup || later.warmUp !== row.warmUp) continue;
    if (later.ownWeight) break;
    if (!later.done && later.typed.weightKg !== weightKg) followers.add(later);
  }
  if (followers.size === 0) return log;

  return changeLogItem(log, item.id, ({ rows }) => ({
    rows: rows.map((other) => (followers.has(other) ? { ...other, typed: { ...other.typed, weightKg } } : other)),
  }));
}

/** Fills a set in with another's values, as if they had been typed. */
export function fillRow(log: WorkoutLog, key: RowKey, values: SetValues): WorkoutLog {
  const typed = Object.fromEntries(Object.entries(values).map(([name, value]) => [name, String(value ?? '')]));
  return carryWeight(
    changeRow(log, key, () => ({ typed, ownWeight: true })),
    key,
  );
}

export function setValueStep({ stepKg, lowerIsBetter }: ExerciseInfo, name: SetValueName): number {
  return { weightKg: stepKg, reps: 1, seconds: lowerIsBetter ? 0.1 : 5, metres: 5, centimetres: 1 }[name];
}

/** One tap on a stepper. A step that would leave the value's range does nothing. */
export function stepSetValue(log: WorkoutLog, key: RowKey, name: SetValueName, direction: 1 | -1): WorkoutLog {
  const found = findRow(log, key);
  if (!found) return log;

  const { exercise } = found.item;
  const from = readRow(exercise, found.row).values[name] ?? 0;
  const to = roundTo(from + direction * setValueStep(exercise, name), 2);
  return setValueSchemas[name].safeParse(to).success ? carryWeight(typeSetValue(log, key, name, String(to)), key) : log;
}
