import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart as GiftedLine } from 'react-native-gifted-charts/dist/LineChart';
import Svg, { Circle } from 'react-native-svg';
import { clamp, type Day } from '@fifthset/domain';
import { colors, spacing, tones, typography, type Tone } from '../../../constants/theme';
import { Text } from '../Text';
import { ChartFrame, PLOT_MARGIN, type Plot } from './ChartFrame';
import { colorOf, type ChartProps, type ChartSeries } from './series';
import { valueTicks } from './ticks';

/** Dots any closer than this would hide their line. */
const DOT_SPACING = 14;
const ZONE_LABEL_WIDTH = 48;

interface ChartZone {
  label: string;
  from: number;
  to: number;
  tone: Tone;
}

interface Run {
  series: ChartSeries;
  points: { day: Day; value: number }[];
}

function unbrokenRuns(series: ChartSeries): Run[] {
  const runs: Run['points'][] = [[]];
  for (const { day, value } of series.points) {
    if (value === null) runs.push([]);
    else runs.at(-1)?.push({ day, value });
  }
  return runs.filter((points) => points.length > 0).map((points) => ({ series, points }));
}

function Zone({ zone, plot: { y, height } }: { zone: ChartZone; plot: Plot }): ReactNode {
  const edge = (value: number): number => clamp(y(value), PLOT_MARGIN, height - PLOT_MARGIN);
  const box = { top: edge(zone.to), height: edge(zone.from) - edge(zone.to) };

  return (
    <View style={[styles.zone, box, { backgroundColor: tones[zone.tone].tint }]}>
      {box.height > typography.caption.fontSize && (
        <Text variant="caption" ink={zone.tone} allowFontScaling={false}>
          {zone.label}
        </Text>
      )}
    </View>
  );
}

/** The library draws only the line: on web it cuts fractional axis labels and misplaces its own pointer. */
function RunLine({ run: { series, points }, plot: { x, y, width, height } }: { run: Run; plot: Plot }): ReactNode {
  const [start, second] = points;
  if (!start || !second) return null;
  const plotHeight = height - 2 * PLOT_MARGIN;

  return (
    <View style={styles.layer}>
      <GiftedLine
        key={width}
        data={points.map(({ day, value }, index) => ({
          value: height - PLOT_MARGIN - y(value),
          spacing: x(points[index + 1]?.day ?? day) - x(day),
        }))}
        width={width}
        height={plotHeight}
        maxValue={plotHeight}
        initialSpacing={x(start.day)}
        yAxisExtraHeight={PLOT_MARGIN + 1}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        color={colorOf(series)}
        thickness={series.dashed ? 2 : 2.5}
        strokeDashArray={series.dashed ? [4, 4] : undefined}
        hideAxesAndRules
        hideDataPoints
        disableScroll
      />
    </View>
  );
}

function Dots({ runs, plot: { x, y, width, height, selected } }: { runs: Run[]; plot: Plot }): ReactNode {
  const dots = runs.flatMap(({ series, points }) => {
    const places = points.map(({ day }) => x(day));
    const roomy = Math.max(...places) - Math.min(...places) >= (points.length - 1) * DOT_SPACING;
    return points.filter(({ day }) => roomy || day === selected).map((dot) => ({ ...dot, series }));
  });

  return (
    <View style={styles.layer}>
      <Svg width={width} height={height}>
        {dots.map(({ day, value, series }, index) => (
          <Circle
            key={index}
            cx={x(day)}
            cy={y(value)}
            r={day === selected ? 5 : 2.5}
            fill={series.dashed ? colors.card : colorOf(series)}
            stroke={day === selected && !series.dashed ? colors.text : colorOf(series)}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

interface Props extends ChartProps {
  /** Values that the axis reaches whatever the data, such as `[0, 10]` for a rating. */
  range?: readonly number[];
  /** Tinted, named bands behind the lines. */
  zones?: readonly ChartZone[];
}

/** Lines over time. Points sit at their true distance in days. */
export function LineChart({ range = [], zones = [], ...chart }: Props): ReactNode {
  // Drawn last to first, so that the first series lies on top.
  const runs = chart.series.flatMap(unbrokenRuns).reverse();
  const values = [...range, ...runs.flatMap(({ points }) => points.map(({ value }) => value))];
  if (values.length === 0) return null;
  const ticks = valueTicks(Math.min(...values), Math.max(...values), values.every(Number.isInteger) ? 1 : 0.01);

  return (
    <ChartFrame {...chart} ticks={ticks} gutter={zones.length > 0 ? ZONE_LABEL_WIDTH : 0}>
      {(plot) => (
        <>
          {zones.map((zone) => (
            <Zone key={zone.label} zone={zone} plot={plot} />
          ))}
          {runs.map((run, index) => (
            <RunLine key={index} run={run} plot={plot} />
          ))}
          <Dots runs={runs} plot={plot} />
        </>
      )}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  zone: { position: 'absolute', left: 0, right: 0, justifyContent: 'center', paddingLeft: spacing.xs },
});
