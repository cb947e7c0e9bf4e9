import { roundTo } from '../../common';
import type { PlanContent, PlanDay, PlanItem } from '../plans/records';
import type { SetTarget } from '../prescription';

const STEP_UNITS = { kg: 'kg', percent: '%', reps: ' reps', seconds: 's' } as const;

function quoted(name: string): string {
  return `"${name.replace(/"/g, '""')}"`;
}

function writeSet({ reps, repsMax, seconds, metres, centimetres, load }: SetTarget): string {
  return [
    reps && (repsMax ? `${reps}-${repsMax}` : reps),
    seconds && `${seconds}s`,
    metres && `${metres}m`,
    centimetres && `${centimetres}cm`,
    load.kind === 'kg' && `@ ${roundTo(load.kg, 2)}kg`,
    load.kind === 'percent' && `@ ${load.percent}%`,
  ]
    .filter(Boolean)
    .join(' ');
}

function writeItem({ exercise, sets, restSec, weeklyStep, cue }: PlanItem): string[] {
  const runs: { count: number; set: string }[] = [];
  for (const set of sets.map(writeSet)) {
    const last = runs.at(-1);
    if (last?.set === set) last.count++;
    else runs.push({ count: 1, set });
  }
  const parts = [
    runs.map(({ count, set }) => `${count}x${set}`).join('; '),
    exercise.perSide && 'each side',
    `rest ${restSec}s`,
    weeklyStep && `+${weeklyStep.amount}${STEP_UNITS[weeklyStep.unit]} per week`,
  ];
  const name = /\d/.test(exercise.name) ? quoted(exercise.name) : exercise.name;
  return [`${name} ${parts.filter(Boolean).join(', ')}`, ...(cue ? [`  Cue: ${cue}`] : [])];
}

/** A plan as text for a message. */
export function writePlanText({ name, weeks, lighterWeeks, days, items }: PlanContent): string {
  const writeDay = (day: PlanDay, index: number): string[] => [
    '',
    `Day ${index + 1}: ${day.name}`,
    ...items.filter(({ dayId }) => dayId === day.id).flatMap(writeItem),
  ];
  return [
    `Plan: ${name}`,
    ...(weeks > 1 ? [`Weeks: ${weeks}`] : []),
    ...(lighterWeeks.length > 0 ? [`Lighter weeks: ${lighterWeeks.join(', ')}`] : []),
    ...days.flatMap(writeDay),
  ].join('\n');
}
