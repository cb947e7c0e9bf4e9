import { readPlanText, type ReadItem } from '@fifthset/domain/text';

function describeSet({
  reps,
  repsMax,
  seconds,
  metres,
  centimetres,
  weightKg,
  percent,
  unloaded,
}: ReadItem['sets'][number]) {
  const parts = [
    repsMax ? `${reps}-${repsMax}` : reps,
    metres && `${metres}m`,
    seconds && `${seconds}s`,
    centimetres && `${centimetres}cm`,
    weightKg !== undefined && `${weightKg}kg`,
    percent && `${percent}%`,
    unloaded,
  ];
  return parts.filter(Boolean).join(' ');
}

/** An item on one line, such as `Squat: 3×(5 60kg) rest 90`, so that a table of cases stays readable. */
export function describeItem({ name, sets, perSide, restSec, weeklyStep, cue }: ReadItem) {
  const each = sets.map(describeSet);
  const parts = [
    `${name}:`,
    new Set(each).size === 1 ? `${each.length}×(${each[0]})` : each.join(', '),
    perSide && 'per side',
    restSec !== null && `rest ${restSec}`,
    weeklyStep && `+${weeklyStep.amount} ${weeklyStep.unit}`,
    cue && `“${cue}”`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** What a text yields: its items, then its problems as `line: reason`. */
export function read(text: string) {
  const { items, problems } = readPlanText(text);
  return [...items.map(describeItem), ...problems.map(({ line, reason }) => `${line}: ${reason}`)];
}
