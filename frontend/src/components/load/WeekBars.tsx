import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACUTE_DAYS, addDays, dayRange, type AthleteLoad } from '@fifthset/domain';
import { colors, corners, spacing } from '../../constants/theme';
import { formatDay } from '../../utils/dates';
import { Row, Stack, Text } from '../ui';
import { formatLoad } from './bands';

const TALLEST_BAR = 56;

/** The last seven days, in plain views, which keeps the chart libraries out of Home. */
export function WeekBars({ load: { days, today } }: { load: AthleteLoad }): ReactNode {
  const week = dayRange(addDays(today, 1 - ACUTE_DAYS), today).map((day) => ({ day, load: days[day] ?? 0 }));
  const highest = Math.max(1, ...week.map(({ load }) => load));
  const spoken = week.map(({ day, load }) => `${formatDay(day, 'weekdayLong')} ${formatLoad(load)}`).join(', ');

  return (
    <Row accessible role="img" aria-label={spoken} gap="xs" style={styles.week}>
      {week.map(({ day, load }) => (
        <Stack key={day} gap="xs" grow style={styles.day}>
          {load > 0 && (
            <Text variant="caption" ink="secondary" allowFontScaling={false}>
              {formatLoad(load)}
            </Text>
          )}
          <View style={[styles.bar, load > 0 && styles.loaded, { height: (load / highest) * TALLEST_BAR }]} />
          <Text variant="caption" ink={day === today ? 'main' : 'secondary'} allowFontScaling={false}>
            {formatDay(day, 'weekday')}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { alignItems: 'flex-end' },
  day: { alignItems: 'center' },
  bar: {
    width: '70%',
    maxWidth: spacing.xxl,
    minHeight: 3,
    borderRadius: corners.small,
    backgroundColor: colors.divider,
  },
  loaded: { backgroundColor: colors.accent },
});
