import { builtInWithCue } from '../exercises';
import type { SetTarget } from '../prescription';
import { defaultItem, unsetLoad } from './defaults';
import type { PlanContent, PlanItem } from './records';

export const STARTERS = ['youth', 'preSeason', 'inSeason'] as const;
export type Starter = (typeof STARTERS)[number];

type Line = readonly [exerciseId: string, sets: number, target: Partial<SetTarget>, more?: Partial<PlanItem>];

interface Outline extends Pick<PlanContent, 'name' | 'weeks' | 'lighterWeeks'> {
  days: { name: string; plannedRpe: number; lines: Line[] }[];
}

const atPercent = (reps: number, percent: number): SetTarget => ({ reps, load: { kind: 'percent', percent } });
const pairedAs = (superset: string): Partial<PlanItem> => ({ superset, restSec: 60 });

const MAIN_LIFT: Partial<PlanItem> = { restSec: 150 };
const RISING_LIFT: Partial<PlanItem> = { ...MAIN_LIFT, weeklyStep: { unit: 'percent', amount: 2.5 } };
const ONE_MORE_REP: Partial<PlanItem> = { restSec: 60, weeklyStep: { unit: 'reps', amount: 1 } };
const LONGER_HOLD: Partial<PlanItem> = { restSec: 45, weeklyStep: { unit: 'seconds', amount: 5 } };

const OUTLINES: Record<Starter, Outline> = {
  youth: {
    name: 'Youth foundations',
    weeks: 6,
    lighterWeeks: [],
    days: [
      {
        name: 'Land and squat',
        plannedRpe: 4,
        lines: [
          ['ankle-rock', 1, { reps: 10 }],
          ['drop-landing', 3, { reps: 4 }],
          ['goblet-squat', 3, { reps: 6 }, ONE_MORE_REP],
          ['push-up', 3, { reps: 5 }, ONE_MORE_REP],
          ['band-pull-apart', 2, { reps: 10 }, ONE_MORE_REP],
          ['plank', 2, { seconds: 20 }, LONGER_HOLD],
        ],
      },
      {
        name: 'Hop and hinge',
        plannedRpe: 4,
        lines: [
          ['lunge-with-rotation', 1, { reps: 5 }],
          ['lateral-bound', 3, { reps: 3 }],
          ['romanian-deadlift', 3, { reps: 6 }, ONE_MORE_REP],
          ['split-squat', 2, { reps: 6 }, ONE_MORE_REP],
          ['inverted-row', 3, { reps: 5 }, ONE_MORE_REP],
          ['side-plank', 2, { seconds: 15 }, LONGER_HOLD],
        ],
      },
    ],
  },
  preSeason: {
    name: 'Pre-season strength',
    weeks: 6,
    lighterWeeks: [4],
    days: [
      {
        name: 'Squat and press',
        plannedRpe: 7,
        lines: [
          ['box-jump', 4, { reps: 3 }],
          ['back-squat', 4, atPercent(5, 72.5), RISING_LIFT],
          ['bench-press', 4, atPercent(5, 72.5), RISING_LIFT],
          ['dumbbell-row', 3, { reps: 8 }, pairedAs('row')],
          ['nordic-curl', 3, { reps: 4 }, pairedAs('row')],
          ['side-plank', 2, { seconds: 30 }, LONGER_HOLD],
        ],
      },
      {
        name: 'Power',
        plannedRpe: 5,
        lines: [
          ['approach-jump', 4, { reps: 3 }],
          ['hang-power-clean', 5, atPercent(3, 70), RISING_LIFT],
          ['bulgarian-split-squat', 3, { reps: 6 }],
          ['landmine-press', 3, { reps: 8 }, pairedAs('shoulder')],
          ['face-pull', 3, { reps: 12 }, pairedAs('shoulder')],
        ],
      },
      {
        name: 'Hinge and pull',
        plannedRpe: 6,
        lines: [
          ['sprint-10m', 4, {}],
          ['trap-bar-deadlift', 4, atPercent(5, 72.5), RISING_LIFT],
          ['pull-up', 3, { reps: 4, repsMax: 8 }],
          ['hip-thrust', 3, { reps: 8 }],
          ['single-leg-calf-raise', 3, { reps: 12 }, pairedAs('care')],
          ['band-external-rotation', 3, { reps: 12 }, pairedAs('care')],
        ],
      },
    ],
  },
  inSeason: {
    name: 'In-season maintenance',
    weeks: 8,
    lighterWeeks: [4, 8],
    days: [
      {
        name: 'Early-week strength',
        plannedRpe: 5,
        lines: [
          ['back-squat', 3, atPercent(3, 80), MAIN_LIFT],
          ['romanian-deadlift', 2, { reps: 6 }],
          ['pull-up', 2, { reps: 4, repsMax: 6 }, pairedAs('upper')],
          ['push-up', 2, { reps: 10 }, pairedAs('upper')],
          ['spanish-squat-hold', 3, { seconds: 30 }],
        ],
      },
      {
        name: 'Pre-match power',
        plannedRpe: 3,
        lines: [
          ['thoracic-rotation', 1, { reps: 8 }],
          ['hang-power-clean', 3, atPercent(2, 70), MAIN_LIFT],
          ['medicine-ball-slam', 3, { reps: 4 }],
          ['band-external-rotation', 2, { reps: 12 }, pairedAs('care')],
          ['pallof-press', 2, { reps: 8 }, pairedAs('care')],
        ],
      },
    ],
  },
};

function toItem([exerciseId, length, target, more]: Line, dayId: string): PlanItem {
  const item = defaultItem(builtInWithCue(exerciseId), `${dayId}-${exerciseId}`);
  const sets = Array.from({ length }, () => ({ load: unsetLoad(item.exercise), ...target }));
  return { ...item, dayId, sets, weeklyStep: null, ...more };
}

export function starterPlan(starter: Starter): PlanContent {
  const { days, ...plan } = OUTLINES[starter];
  const idOf = (index: number): string => `day${index + 1}`;

  return {
    ...plan,
    days: days.map(({ name, plannedRpe }, index) => ({ id: idOf(index), name, plannedRpe, plannedMin: null })),
    items: days.flatMap(({ lines }, index) => lines.map((line) => toItem(line, idOf(index)))),
  };
}
