import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Day } from '@fifthset/domain';
import { ChartFrame } from './ChartFrame';
import { colorOf, type ChartProps, type ChartSeries } from './series';
import { valueTicks } from './ticks';

const WIDEST_BAR = 40;
const BAR_SHARE = 0.7;

function stacked(series: readonly ChartSeries[]): { day: Day; from: number; to: number; color: string }[] {
  const tops = new Map<Day, number>();

  return series.flatMap((one) =>
    one.points.flatMap(({ day, value }) => {
      if (!value) return [];
      const from = tops.get(day) ?? 0;
      tops.set(day, from + value);
      return { day, from, to: from + value, color: colorOf(one) };
    }),
  );
}

interface Props extends ChartProps {
  /** The days that one bar stands for: 7 for weeks. */
  barDays?: number;
}

/** Bars from zero, with the series stacked in their order. The chart library's own need a gradient package. */
export function BarChart({ barDays = 1, ...chart }: Props): ReactNode {
  const blocks = stacked(chart.series);

  return (
    <ChartFrame {...chart} slotDays={barDays} ticks={valueTicks(0, Math.max(1, ...blocks.map(({ to }) => to)), 1)}>
      {({ width, height, x, y, slot }) => {
        const bar = Math.max(1.5, Math.min(WIDEST_BAR, slot * BAR_SHARE));

        return (
          <View>
            <Svg width={width} height={height}>
              {blocks.map(({ day, from, to, color }, index) => (
                <Rect
                  key={index}
                  x={x(day) - bar / 2}
                  y={y(to)}
                  width={bar}
                  height={Math.max(1, y(from) - y(to) - (from > 0 ? 1 : 0))}
                  rx={Math.min(3, bar / 4)}
                  fill={color}
                />
              ))}
            </Svg>
          </View>
        );
      }}
    </ChartFrame>
  );
}
