import { parseDecimal } from '../../common';
import type { TargetCell } from './targetsDraft';

type CellKind = TargetCell['name'] | 'percent';

const UNITS: Partial<Record<CellKind, RegExp>> = {
  weight: /kg$/i,
  percent: /%$/,
  seconds: /s(ec)?$/i,
  metres: /m$/i,
  centimetres: /cm$/i,
};

/** A target as it is typed or pasted: `62,5`, `60 kg`, `75%`, or `1:30` for seconds. Any other unit is refused. */
export function parseTargetCell(kind: CellKind, typed: string): number | null {
  const text = typed.trim();
  const clock = kind === 'seconds' && /^(\d+):([0-5]\d)$/.exec(text);
  return clock ? Number(clock[1]) * 60 + Number(clock[2]) : parseDecimal(text.replace(UNITS[kind] ?? '', ''));
}
