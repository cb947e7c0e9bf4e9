import { unique, type SetTarget, type SetValues, type TargetLoad, type WorkoutItem } from '@fifthset/domain';
import { i18n } from '../i18n';
import { formatClock, formatNumber } from './numbers';

const t = i18n.getFixedT(null, 'training');

export function formatKg(kg: number): string {
  return t('units.kg', { value: formatNumber(kg) });
}

export function formatMinutes(minutes: number): string {
  return t('units.minutes', { value: formatNumber(minutes) });
}

/** `45 s`, `3.21 s` and `2:00`. */
export function formatSeconds(seconds: number): string {
  if (seconds >= 60 && Number.isInteger(seconds)) return formatClock(seconds);
  return t('units.seconds', { value: formatNumber(seconds) });
}

export function formatRest(seconds: number): string {
  return seconds > 0 ? t('rest', { time: formatSeconds(seconds) }) : t('noRest');
}

function formatExtents({ seconds, metres, centimetres }: SetValues): string[] {
  return [
    metres && t('units.metres', { value: formatNumber(metres) }),
    centimetres && t('units.centimetres', { value: formatNumber(centimetres) }),
    seconds && formatSeconds(seconds),
  ].filter((part) => typeof part === 'string');
}

/** A logged set: `62.5 kg × 5`, `10 reps`, `45 s`. */
export function formatSet(values: SetValues): string {
  const parts = [...(values.weightKg ? [formatKg(values.weightKg)] : []), ...formatExtents(values)];
  if (values.reps) parts.push(parts.length > 0 ? String(values.reps) : t('units.reps', { count: values.reps }));
  return parts.join(' × ');
}

function formatAmount(target: SetTarget): string {
  const reps = target.reps ? [target.repsMax ? `${target.reps}–${target.repsMax}` : String(target.reps)] : [];
  return [...reps, ...formatExtents(target)].join(' × ');
}

function withLoad(amount: string, load: TargetLoad): string {
  if (load.kind === 'kg' && load.kg > 0) return `${amount} @ ${formatKg(load.kg)}`.trim();
  if (load.kind === 'percent') return `${amount} @ ${t('units.percent', { value: formatNumber(load.percent) })}`.trim();
  return amount;
}

/** One set's target: `5 @ 60 kg`, `6–8`, `30 s`. */
export function formatTarget(target: SetTarget): string {
  return withLoad(formatAmount(target), target.load);
}

/** All of an exercise's targets: `3 × 5 @ 60 kg`, or set by set where they differ. */
export function formatTargets({ sets, exercise }: Pick<WorkoutItem, 'sets' | 'exercise'>): string {
  const [first] = sets;
  if (!first) return '';

  const each = sets.map(formatTarget);
  const amount = formatAmount(first);
  const alike = amount ? `${sets.length} × ${amount}` : t('sets', { count: sets.length });
  const text = unique(each).length === 1 ? withLoad(alike, first.load) : each.join(', ');
  return exercise.perSide ? t('perSide', { text }) : text;
}
