import type { Day } from '@fifthset/domain';
import { tones, type Tone } from '../../../constants/theme';

export interface ChartPoint {
  day: Day;
  /** Null breaks a line. A day with no point at all is bridged. */
  value: number | null;
}

export interface ChartSeries {
  label: string;
  /** Oldest first. */
  points: readonly ChartPoint[];
  tone?: Tone;
  dashed?: boolean;
}

/** Every chart runs over days, and spells out the values of one of them, which a tap or an arrow key chooses. */
export interface ChartProps {
  /** What a screen reader calls the chart. */
  label: string;
  series: readonly ChartSeries[];
  /** A value with its unit. */
  format?: (value: number) => string;
  /** A number on the axis. */
  formatTick?: (value: number) => string;
  /** The chosen day's name, for points that stand for more than a day. */
  describeDay?: (day: Day) => string;
  /** The last day unless given. With `onSelect` the caller keeps it; without, it is where the chart starts. */
  selected?: Day;
  onSelect?: (day: Day) => void;
  height?: number;
}

export function colorOf({ tone = 'accent' }: ChartSeries): string {
  return tones[tone].fill;
}

/** More than one when, say, an exercise was trained twice that day. */
export function valuesOn({ points }: ChartSeries, day: Day): number[] {
  return points.flatMap((point) => (point.day === day && point.value !== null ? [point.value] : []));
}
