import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { chunks, firstOfMonth, unique, type Day } from '@fifthset/domain';
import { colors, corners, sizes, spacing, tones } from '../../constants/theme';
import type { CalendarEntry } from '../../types/calendar';
import { formatDay } from '../../utils/dates';
import { Card, Row, Stack, Text, Touchable } from '../ui';
import { ENTRY_LOOKS } from './entryLooks';

type Kind = CalendarEntry['kind'];

const KINDS = Object.keys(ENTRY_LOOKS) as Kind[];

function Dot({ kind, onFill }: { kind: Kind; onFill?: boolean }): ReactNode {
  return (
    <View style={[styles.dot, { backgroundColor: onFill ? colors.onFill : tones[ENTRY_LOOKS[kind].tone].fill }]} />
  );
}

interface Props {
  /** Whole weeks. */
  days: readonly Day[];
  entries: ReadonlyMap<Day, CalendarEntry[]> | undefined;
  today: Day;
  selected: Day;
  onSelect: (day: Day) => void;
}

function DayCell({ day, entries, today, selected, onSelect }: Omit<Props, 'days'> & { day: Day }): ReactNode {
  const { t } = useTranslation('events');
  const happening = (entries?.get(day) ?? []).filter((entry) => entry.kind === 'workout' || !entry.event.cancelled);
  const kinds = unique(happening.map(({ kind }) => kind));
  const chosen = day === selected;
  const inMonth = firstOfMonth(day) === firstOfMonth(selected);

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={[formatDay(day, 'long'), ...kinds.map((kind) => t(`kinds.${kind}`))].join(', ')}
      haptic="selection"
      onPress={() => onSelect(day)}
      style={[styles.cell, day === today && styles.today, chosen && styles.chosen]}
    >
      <Text variant={inMonth ? 'strong' : 'small'} ink={chosen ? 'onFill' : inMonth ? 'main' : 'secondary'}>
        {formatDay(day, 'dayOfMonth')}
      </Text>
      <Row gap="xxs" style={styles.dots}>
        {kinds.map((kind) => (
          <Dot key={kind} kind={kind} onFill={chosen} />
        ))}
      </Row>
    </Touchable>
  );
}

export function MonthGrid({ days, ...cell }: Props): ReactNode {
  const { t } = useTranslation('events');
  const weeks = chunks(days, 7);

  return (
    <Stack>
      <Card style={styles.card}>
        <Row aria-hidden gap="none">
          {weeks[0]?.map((day) => (
            <Text key={day} variant="caption" ink="secondary" center grow>
              {formatDay(day, 'weekday')}
            </Text>
          ))}
        </Row>
        <View role="radiogroup" aria-label={formatDay(cell.selected, 'month')}>
          {weeks.map((week) => (
            <Row key={week[0]} gap="none" style={styles.week}>
              {week.map((day) => (
                <DayCell key={day} day={day} {...cell} />
              ))}
            </Row>
          ))}
        </View>
      </Card>
      <Row aria-hidden wrap gap="md" style={styles.legend}>
        {KINDS.map((kind) => (
          <Row key={kind} gap="xs">
            <Dot kind={kind} />
            <Text variant="caption" ink="secondary">
              {t(`kinds.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the card reaches into the gutters, so that every day stays a thumb wide.
  card: {
    width: '100%',
    minWidth: 7 * sizes.touch + 2,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingBottom: spacing.sm,
  },
  week: { justifyContent: 'space-around' },
  cell: { minHeight: sizes.control, alignItems: 'center', justifyContent: 'center', borderRadius: corners.control },
  today: { backgroundColor: tones.accent.tint },
  chosen: { backgroundColor: colors.accent },
  dots: { height: spacing.sm },
  dot: { width: 6, height: 6, borderRadius: corners.pill },
  legend: { justifyContent: 'center' },
});
