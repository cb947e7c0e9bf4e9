import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysBetween, unique, type Day } from '@fifthset/domain';
import { colors, spacing, typography } from '../../../constants/theme';
import { formatDay } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { joinFacts } from '../../../utils/text';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { DayAxis } from './DayAxis';
import { DayPicker } from './DayPicker';
import { Readout } from './Readout';
import { valuesOn, type ChartProps } from './series';

/** Half a label's height above and below the plot, so that each number is centred on its rule. */
export const PLOT_MARGIN = typography.caption.lineHeight / 2;

export interface Plot {
  width: number;
  height: number;
  x: (day: Day) => number;
  y: (value: number) => number;
  /** The width that `slotDays` take. */
  slot: number;
  selected: Day;
}

interface Props extends ChartProps {
  /** Evenly spaced, lowest first. */
  ticks: readonly number[];
  /** How many days wide each point is: none for a line. */
  slotDays?: number;
  /** Room at the left of the plot that the points stay out of. */
  gutter?: number;
  children: (plot: Plot) => ReactNode;
}

const nameOf = (day: Day): string => `${formatDay(day, 'weekday')} ${formatDay(day, 'withYear')}`;

/** What all charts share: the scales, both axes, the rules, the legend and choosing a day. */
export function ChartFrame({ label, series, ticks, slotDays = 0, gutter = 0, children, ...options }: Props): ReactNode {
  const { format = formatNumber, formatTick = formatNumber, describeDay = nameOf, height = 180 } = options;
  const [width, setWidth] = useState(0);
  const [picked, setPicked] = useState<Day>();

  const days = unique(series.flatMap(({ points }) => points.map(({ day }) => day))).sort();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return null;

  const selected = [picked, options.selected].find((day) => day && days.includes(day)) ?? last;
  const entries = series.map((one) => ({
    series: one,
    value: valuesOn(one, selected)
      .map((value) => format(value))
      .join(', '),
  }));
  const spoken = entries.map(({ series: one, value }) => value && `${one.label} ${value}`);

  const [min, max] = [Math.min(...ticks), Math.max(...ticks)];
  const span = daysBetween(first, last);
  const dayWidth = (width - gutter - (slotDays ? 0 : spacing.lg)) / (span + slotDays || 1);
  const x = (day: Day): number => (width + gutter) / 2 + (daysBetween(first, day) - span / 2) * dayWidth;
  const y = (value: number): number => PLOT_MARGIN + ((max - value) / (max - min)) * (height - 2 * PLOT_MARGIN);

  return (
    <Stack gap="sm">
      <Readout title={describeDay(selected)} entries={entries} />
      <Row top style={{ height: height + typography.caption.lineHeight }}>
        <View aria-hidden style={[styles.values, { height }]}>
          {ticks.map((tick) => (
            <Text key={tick} variant="caption" ink="secondary" allowFontScaling={false}>
              {formatTick(tick)}
            </Text>
          ))}
        </View>
        <Stack grow gap="none" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && (
            <DayPicker
              label={label}
              spoken={joinFacts(describeDay(selected), ...spoken)}
              days={days}
              selected={selected}
              x={x}
              onSelect={options.onSelect ?? setPicked}
            >
              <View style={{ height }}>
                {ticks.map((tick) => (
                  <View key={tick} style={[styles.rule, { top: y(tick) - 0.5 }]} />
                ))}
                <View style={[styles.cursor, { left: x(selected) - 0.5 }]} />
                {children({ width, height, x, y, slot: dayWidth * slotDays, selected })}
              </View>
              <DayAxis first={first} last={last} stepDays={slotDays} width={width} x={x} />
            </DayPicker>
          )}
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'column-reverse', alignItems: 'flex-end', justifyContent: 'space-between' },
  cursor: { position: 'absolute', top: 0, bottom: PLOT_MARGIN, width: 1, backgroundColor: colors.textSecondary },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.divider },
});
