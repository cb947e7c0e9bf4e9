import { roundTo } from '../../common';
import { needsWeight } from '../plans/defaults';
import type { PlanContent, PlanDay, PlanItem } from '../plans/records';
import { supersetLabels } from '../plans/supersets';
import type { SetTarget } from '../prescription';
import { quoted } from './names';
import { MOST_BARE_SETS } from './products';
import { readPlanText } from './readPlanText';
import { LONGEST_DOUBTFUL_METRES } from './readSets';

import { ASSISTED } from './vocabulary';

const STEP_UNITS = { kg: 'kg', percent: '%', reps: ' reps', seconds: 's' } as const;

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');
const withUnit = (value: number | undefined, unit: string): string =>
  value === undefined ? '' : `${roundTo(value, 2)}${unit}`;

function writeAmounts({ reps, repsMax, seconds, metres, centimetres }: SetTarget, explicit: boolean): string {
  const range = repsMax && repsMax !== reps ? `${reps}-${repsMax}` : String(reps);
  const amounts = [
    reps && (explicit || seconds || metres ? `${range} reps` : range),
    withUnit(metres, Number(metres) > LONGEST_DOUBTFUL_METRES ? 'm' : ' metres'),
    withUnit(seconds, 's'),
  ];
  return `${amounts.filter(Boolean).join(' & ') || 'no target'} ${withUnit(centimetres, 'cm')}`.trim();
}

function writeLoad({ load, reps }: SetTarget): string {
  if (load.kind === 'kg') return withUnit(load.kg, 'kg');
  if (load.kind === 'percent') return withUnit(load.percent, reps ? '%' : '% of max');
  return load.kind === 'choice' ? 'own choice' : 'bodyweight';
}

function writeSets({ sets, exercise }: PlanItem, explicit: boolean): string {
  const goesWithoutSaying = sets.every(({ load }) => load.kind === (needsWeight(exercise) ? 'choice' : 'bodyweight'));
  const runs: { count: number; target: string }[] = [];

  for (const set of sets) {
    const target =
      writeAmounts(set, explicit) +
      (goesWithoutSaying ? '' : ` ${ASSISTED.test(exercise.name) ? '+' : '@'} ${writeLoad(set)}`);
    const last = runs.at(-1);
    if (last?.target === target) last.count++;
    else runs.push({ count: 1, target });
  }
  return runs
    .map(({ count, target }) => (count > MOST_BARE_SETS ? `${count} sets of ${target}` : `${count} x ${target}`))
    .join('; ');
}

function writeItem(item: PlanItem, label: string | null | undefined): string[] {
  const { exercise, sets, restSec, weeklyStep, cue } = item;
  const name = oneLine(exercise.name);
  const write = (explicit: boolean): string =>
    [
      [label, explicit ? quoted(name) : name, writeSets(item, explicit)].filter(Boolean).join(' '),
      exercise.perSide && 'each side',
      `rest ${restSec}s`,
      weeklyStep && `+${withUnit(weeklyStep.amount, STEP_UNITS[weeklyStep.unit])} per week`,
    ]
      .filter(Boolean)
      .join(', ');

  // Quotation marks and units are added only where the reader would otherwise take the line differently.
  const plain = write(false);
  const { items, lines } = readPlanText(plain);
  const readsBack = lines[0]?.meanings.length === 1 && items[0]?.name === name && items[0].sets.length === sets.length;
  return [readsBack ? plain : write(true), ...(cue ? [`  Cue: ${oneLine(cue)}`] : [])];
}

function writeDayHeading({ name, plannedMin, plannedRpe }: PlanDay, index: number): string {
  const planned = [plannedMin && `${plannedMin} min`, `RPE ${plannedRpe}`].filter(Boolean).join(', ');
  const label = `Day ${index + 1}`;
  const plain = `${name === label ? label : `${label}: ${oneLine(name)}`} (${planned})`;
  return readPlanText(plain).days[0]?.heading?.name === name
    ? plain
    : `${label}: ${quoted(oneLine(name))} (${planned})`;
}

/** A plan as text for a message. `readPlanText` reads it back the same. */
export function writePlanText({ name, weeks, lighterWeeks, days, items }: PlanContent): string {
  const writeDay = (day: PlanDay, index: number): string[] => {
    const own = items.filter(({ dayId }) => dayId === day.id);
    const labels = supersetLabels(own);
    return ['', writeDayHeading(day, index), ...own.flatMap((item, place) => writeItem(item, labels[place]))];
  };

  return [
    `Plan: ${oneLine(name)}`,
    ...(weeks > 1 ? [`Weeks: ${weeks}`] : []),
    ...(lighterWeeks.length > 0 ? [`Lighter weeks: ${lighterWeeks.join(', ')}`] : []),
    ...days.flatMap(writeDay),
  ].join('\n');
}
