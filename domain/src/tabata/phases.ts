import { sum } from '../common';
import type { TabataTiming } from './records';

export const CLASSIC_TABATA: TabataTiming = {
  prepSec: 10,
  workSec: 20,
  restSec: 10,
  rounds: 8,
  sets: 1,
  setRestSec: 60,
};

export interface TabataPhase {
  kind: 'prep' | 'work' | 'rest' | 'setRest';
  seconds: number;
}

/** Every phase in order. A set ends on work, a set rest stands between sets, and a phase of no length is left out. */
export function tabataPhases({ prepSec, workSec, restSec, rounds, sets, setRestSec }: TabataTiming): TabataPhase[] {
  const phases: TabataPhase[] = [{ kind: 'prep', seconds: prepSec }];
  for (let set = 1; set <= sets; set++) {
    for (let round = 1; round <= rounds; round++) {
      phases.push({ kind: 'work', seconds: workSec });
      if (round < rounds) phases.push({ kind: 'rest', seconds: restSec });
    }
    if (set < sets) phases.push({ kind: 'setRest', seconds: setRestSec });
  }
  return phases.filter(({ seconds }) => seconds > 0);
}

export function tabataTotalSec(timing: TabataTiming): number {
  return sum(tabataPhases(timing).map(({ seconds }) => seconds));
}
