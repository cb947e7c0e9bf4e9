import { roundTo } from '../common';
import type { TargetLoad } from './prescription';

/**
 * The weight to put on the bar for a target.
 *
 * Null when there is none to give, as for a percentage with no working max: the screen then asks for a weight,
 * because a target of 0 kg would be logged with one careless tap.
 */
export function targetWeightKg(load: TargetLoad, maxKg: number | undefined, stepKg: number): number | null {
  if (load.kind === 'kg') return load.kg > 0 ? load.kg : null;
  if (load.kind !== 'percent' || !maxKg) return null;

  const steps = roundTo((maxKg * load.percent) / 100 / stepKg, 0);
  return roundTo(Math.max(1, steps) * stepKg, 2);
}
