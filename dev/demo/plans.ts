import type { PlanContent, PlanItem, SetTarget } from '@fifthset/domain';
import { kg, percent, planDay, planItem, sets } from '../../test/emulator/plans';

type Line = [exerciseId: string, sets: SetTarget[], details?: Partial<PlanItem>];

function onDay(dayId: string, ...lines: Line[]): PlanItem[] {
  return lines.map(([exerciseId, targets, details]) => planItem(exerciseId, { dayId, sets: targets, ...details }));
}

export const FIRST_TEAM_PLAN: PlanContent = {
  name: 'League strength block',
  weeks: 12,
  lighterWeeks: [4, 12],
  days: [
    planDay('strength', { name: 'Lower strength', plannedMin: 55, plannedRpe: 6 }),
    planDay('power', { name: 'Power and upper', plannedMin: 50, plannedRpe: 5 }),
  ],
  items: [
    ...onDay(
      'strength',
      ['back-squat', sets(4, 5, percent(72)), { restSec: 150, weeklyStep: { unit: 'percent', amount: 1.5 } }],
      ['romanian-deadlift', sets(3, 8, kg(40)), { weeklyStep: { unit: 'kg', amount: 2.5 } }],
      ['split-squat', sets(3, 8, kg(20)), { superset: 'a', restSec: 60 }],
      ['plank', sets(3, { seconds: 30 }), { superset: 'a', restSec: 60, weeklyStep: { unit: 'seconds', amount: 5 } }],
    ),
    ...onDay(
      'power',
      ['box-jump', sets(4, { reps: 3, centimetres: 55 }), { cue: 'Step down, never jump down.' }],
      ['hang-power-clean', sets(4, 3, kg(35)), { restSec: 120 }],
      ['bench-press', sets(3, 6, percent(74)), { weeklyStep: { unit: 'percent', amount: 2 } }],
      ['pull-up', sets(3, { reps: 5, repsMax: 8 })],
    ),
  ],
};

export const UNDER_18_PLAN: PlanContent = {
  name: 'Land well, lift well',
  weeks: 12,
  lighterWeeks: [],
  days: [planDay('all', { name: 'Full body', plannedMin: 40, plannedRpe: 4 })],
  items: onDay(
    'all',
    ['drop-landing', sets(3, 5), { restSec: 60, cue: 'Quiet feet, knees over toes.' }],
    ['goblet-squat', sets(3, 10, kg(8)), { weeklyStep: { unit: 'kg', amount: 1 } }],
    ['push-up', sets(3, 8), { restSec: 60 }],
    ['side-plank', sets(2, { seconds: 25 }), { restSec: 45 }],
  ),
};
