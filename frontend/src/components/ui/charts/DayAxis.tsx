import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysBetween, type Day } from '@fifthset/domain';
import { spacing, typography } from '../../../constants/theme';
import { formatDay } from '../../../utils/dates';
import { Text } from '../Text';
import { dayTicks } from './ticks';

const YEARLESS_SPAN_DAYS = 300;
const LABEL_WIDTHS = { dayMonth: 44, withYear: 76 };

interface Props {
  first: Day;
  last: Day;
  stepDays: number;
  width: number;
  x: (day: Day) => number;
}

export function DayAxis({ first, last, stepDays, width, x }: Props): ReactNode {
  const pattern = daysBetween(first, last) > YEARLESS_SPAN_DAYS ? 'withYear' : 'dayMonth';
  const labelWidth = LABEL_WIDTHS[pattern];
  // The last label may reach into its card's padding, and moves left if that is not enough.
  const furthestLeft = width + spacing.lg - labelWidth;
  const room = Math.max(1, (x(last) - x(first)) / (labelWidth * 1.5 - spacing.lg));

  return (
    <View aria-hidden style={styles.axis}>
      {dayTicks(first, last, room, stepDays).map((day) => (
        <Text
          key={day}
          variant="caption"
          ink="secondary"
          center
          allowFontScaling={false}
          style={[styles.label, { width: labelWidth, left: Math.min(x(day) - labelWidth / 2, furthestLeft) }]}
        >
          {formatDay(day, pattern)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: typography.caption.lineHeight },
  label: { position: 'absolute' },
});
