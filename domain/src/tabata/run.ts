import { z } from 'zod';
import { field, SECOND_MS, sum } from '../common';
import { tabataPhases, type TabataPhase } from './phases';
import { namedTabataSchema, type NamedTabata } from './records';

/** A timer in progress. It holds no count, only instants, so it is right after any time in the background. */
export const tabataRunSchema = namedTabataSchema.extend({
  /** Moved later by the length of each pause. */
  startedAt: field.instant,
  pausedAt: field.instant.nullable(),
});
export type TabataRun = z.infer<typeof tabataRunSchema>;

export function startTabata(template: NamedTabata, now: number): TabataRun {
  return tabataRunSchema.parse({ ...template, startedAt: now, pausedAt: null });
}

export function pauseTabata(run: TabataRun, now: number): TabataRun {
  return { ...run, pausedAt: run.pausedAt ?? now };
}

export function resumeTabata(run: TabataRun, now: number): TabataRun {
  return { ...run, startedAt: run.startedAt + now - (run.pausedAt ?? now), pausedAt: null };
}

export interface TabataMoment {
  /** The phase's place in the run, from 0. */
  index: number;
  phase: TabataPhase;
  next: TabataPhase | null;
  phaseLeftSec: number;
  totalLeftSec: number;
  /** A rest belongs to the round and set that it follows. */
  round: number;
  set: number;
}

/** Where a run stands. Null once it is over. */
export function tabataMoment(run: TabataRun, now: number): TabataMoment | null {
  const elapsedSec = Math.max(0, (run.pausedAt ?? now) - run.startedAt) / SECOND_MS;
  const phases = tabataPhases(run);
  let endSec = 0;
  let begun = 0;

  for (const [index, phase] of phases.entries()) {
    endSec += phase.seconds;
    if (phase.kind === 'work') begun++;
    if (elapsedSec >= endSec) continue;

    const roundsBefore = Math.max(0, begun - 1);
    return {
      index,
      phase,
      next: phases[index + 1] ?? null,
      phaseLeftSec: endSec - elapsedSec,
      totalLeftSec: sum(phases.map(({ seconds }) => seconds)) - elapsedSec,
      round: (roundsBefore % run.rounds) + 1,
      set: Math.floor(roundsBefore / run.rounds) + 1,
    };
  }
  return null;
}
