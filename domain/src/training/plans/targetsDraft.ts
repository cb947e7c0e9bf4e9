import { z } from 'zod';
import { field, toggled } from '../../common';
import { exerciseInfoSchema, type ExerciseInfo } from '../exercises';
import {
  MAX_SETS_PER_ITEM,
  percentSchema,
  setTargetSchema,
  workoutItemSchema,
  type SetTarget,
  type TargetLoad,
  type WorkoutItem,
} from '../prescription';
import { MEASURE_VALUES, setValueSchemas, setValuesSchema } from '../sets';
import { needsWeight } from './defaults';

/** A field as it was left: absent when empty, and NaN, which JSON stores as null, when its text is no number. */
export const draftNumberSchema = z
  .preprocess((value) => (value === null ? NaN : value), z.union([z.number(), z.nan()]))
  .optional();

const AMOUNTS = ['reps', 'repsMax', 'seconds', 'metres', 'centimetres'] as const;
type AmountName = (typeof AMOUNTS)[number];

/** What the weight field means. Left empty, `kg` is the athlete's choice; filled in, `bodyweight` is added weight. */
export const WEIGHT_MODES = ['kg', 'percent', 'bodyweight'] as const;
type WeightMode = (typeof WEIGHT_MODES)[number];

const DEFAULT_PERCENT = 70;

const targetRowSchema = z.object({
  reps: draftNumberSchema,
  repsMax: draftNumberSchema,
  seconds: draftNumberSchema,
  metres: draftNumberSchema,
  centimetres: draftNumberSchema,
  weight: draftNumberSchema,
  weightMode: z.enum(WEIGHT_MODES),
});
export type TargetRow = z.infer<typeof targetRowSchema>;

/** An item's targets while they are being typed, mistakes included. */
export const targetsDraftSchema = z.object({
  id: field.id,
  exercise: exerciseInfoSchema,
  /** The fields on show. They are listed, so that emptying one does not make it vanish. */
  amounts: z.array(z.enum(AMOUNTS)),
  /** A row for each set. Otherwise there is one row, done `setCount` times. */
  perSet: z.boolean(),
  setCount: draftNumberSchema,
  rows: z.array(targetRowSchema),
  restSec: draftNumberSchema,
  cue: z.string(),
  superset: field.id.nullable(),
});
export type TargetsDraft = z.infer<typeof targetsDraftSchema>;

export interface TargetCell {
  name: 'setCount' | AmountName | 'weight';
  value: number | undefined;
  schema: z.ZodType;
}

const setCountSchema = z.int().min(1).max(MAX_SETS_PER_ITEM);

function isMeasured({ measure }: ExerciseInfo, name: string): boolean {
  return MEASURE_VALUES[measure].shown.some((shown) => shown === name);
}

function amountSchema(name: AmountName, { reps, repsMax }: TargetRow, { amounts }: TargetsDraft): z.ZodType {
  if (name === 'reps' && amounts.includes('repsMax') && repsMax !== undefined) return setValueSchemas.reps;
  if (name === 'repsMax' && reps) return setValueSchemas.reps.min(reps).optional();
  return setTargetSchema.shape[name];
}

/** The fields of one row, each with the rule that it must pass. */
export function targetCells(draft: TargetsDraft, row: TargetRow): TargetCell[] {
  const cells = draft.amounts.map((name): TargetCell => ({
    name,
    value: row[name],
    schema: amountSchema(name, row, draft),
  }));
  if (!draft.perSet) cells.unshift({ name: 'setCount', value: draft.setCount, schema: setCountSchema });
  if (isMeasured(draft.exercise, 'weightKg') || row.weightMode !== 'bodyweight') {
    const schema = row.weightMode === 'percent' ? percentSchema : setValuesSchema.shape.weightKg;
    cells.push({ name: 'weight', value: row.weight, schema });
  }
  return cells;
}

function toRow({ load, ...amounts }: SetTarget, exercise: ExerciseInfo): TargetRow {
  if (load.kind === 'percent') return { ...amounts, weightMode: 'percent', weight: load.percent };
  if (load.kind !== 'kg') return { ...amounts, weightMode: load.kind === 'choice' ? 'kg' : 'bodyweight' };

  const added = !needsWeight(exercise) && isMeasured(exercise, 'weightKg');
  return { ...amounts, weightMode: added ? 'bodyweight' : 'kg', weight: load.kg };
}

function toLoad({ weightMode, weight }: TargetRow): TargetLoad {
  if (weight === undefined) return { kind: weightMode === 'bodyweight' ? 'bodyweight' : 'choice' };
  return weightMode === 'percent' ? { kind: 'percent', percent: weight } : { kind: 'kg', kg: weight };
}

function toTarget(row: TargetRow, amounts: readonly AmountName[]): SetTarget {
  const filled = amounts.filter((name) => row[name] !== undefined && !(name === 'repsMax' && row.repsMax === row.reps));
  return { ...Object.fromEntries(filled.map((name) => [name, row[name]])), load: toLoad(row) };
}

export function toTargetsDraft({ id, exercise, sets, restSec, cue, superset }: WorkoutItem): TargetsDraft {
  const blank: TargetRow = { weightMode: needsWeight(exercise) ? 'kg' : 'bodyweight' };
  const [first = blank, ...others] = sets.map((set) => toRow(set, exercise));
  const perSet = others.some((row) =>
    ([...AMOUNTS, 'weight', 'weightMode'] as const).some((name) => row[name] !== first[name]),
  );
  const amounts = AMOUNTS.filter((name) => isMeasured(exercise, name) || sets.some((set) => set[name] !== undefined));
  const rows = perSet ? [first, ...others] : [first];

  return { id, exercise, amounts, perSet, setCount: sets.length, rows, restSec, cue, superset };
}

/** Null while any field is wrong. */
export function fromTargetsDraft(draft: TargetsDraft): WorkoutItem | null {
  const cells = draft.rows.flatMap((row) => targetCells(draft, row));
  if (cells.some(({ schema, value }) => !schema.safeParse(value).success)) return null;

  const sets = withPerSet(draft, true).rows.map((row) => toTarget(row, draft.amounts));
  return workoutItemSchema.safeParse({ ...draft, sets }).data ?? null;
}

export function withPerSet<T extends TargetsDraft>(draft: T, perSet: boolean): T {
  if (perSet === draft.perSet) return draft;
  if (!perSet) return { ...draft, perSet, setCount: draft.rows.length, rows: draft.rows.slice(0, 1) };

  const length = setCountSchema.safeParse(draft.setCount).data ?? 1;
  return { ...draft, perSet, rows: Array.from({ length }, () => draft.rows).flat() };
}

/** The number never carries over, since 100 kg is not 100%. */
export function withWeightMode<T extends TargetsDraft>(draft: T, weightMode: WeightMode): T {
  const weight = weightMode === 'percent' ? DEFAULT_PERCENT : undefined;
  return {
    ...draft,
    rows: draft.rows.map((row) => (row.weightMode === weightMode ? row : { ...row, weightMode, weight })),
  };
}

/** The fields that can be added to those that the exercise's measure always has. */
export function optionalAmounts({ exercise, amounts }: TargetsDraft): AmountName[] {
  return AMOUNTS.filter((name) => {
    if (name === 'repsMax') return amounts.includes('reps');
    return !isMeasured(exercise, name) && (name !== 'centimetres' || amounts.includes(name));
  });
}

export function withAmounts<T extends TargetsDraft>(draft: T, wanted: readonly AmountName[]): T {
  const amounts = AMOUNTS.filter((name) => wanted.includes(name));
  const rangeWithoutReps = amounts.includes('repsMax') && !amounts.includes('reps');
  return { ...draft, amounts: rangeWithoutReps ? toggled(amounts, 'repsMax') : amounts };
}
