import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { supersetLabels, workoutFor, type PlanContent, type PlanDay, type Workout } from '@fifthset/domain';
import { colors, spacing } from '../../constants/theme';
import { formatMinutes, formatRest, formatTargets } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Button, Card, Icon, Row, Stack, Text, Touchable } from '../ui';
import { ExerciseName } from './ExerciseName';
import { WeekByWeek } from './WeekByWeek';

export interface DayStart {
  ready: boolean;
  run: (workout: Workout) => void;
}

interface Props {
  plan: PlanContent;
  day: PlanDay;
  /** Null shows every week. */
  week: number | null;
  initiallyOpen: boolean;
  start?: DayStart;
}

function OneWeek({ items }: Pick<Workout, 'items'>): ReactNode {
  const labels = supersetLabels(items);

  return items.map((item, index) => {
    const rests = item.superset === null || item.superset !== items[index + 1]?.superset;
    return (
      <Stack key={item.id} gap="none">
        <ExerciseName name={item.exercise.name} supersetLabel={labels[index]} />
        <Row top>
          <Text ink="accent" grow>
            {formatTargets(item)}
          </Text>
          {rests && (
            <Text variant="small" ink="secondary">
              {formatRest(item.restSec)}
            </Text>
          )}
        </Row>
      </Stack>
    );
  });
}

export function PlanDayCard({ plan, day, week, initiallyOpen, start }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const [open, setOpen] = useState(initiallyOpen);
  const workout = workoutFor(plan, day.id, week ?? 1);
  const { items, plannedMin, plannedRpe } = workout;
  const alone = plan.days.length === 1;

  return (
    <Card>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <Stack gap="none" grow>
          <Text variant="heading">{alone ? t('day.only') : day.name}</Text>
          <Text variant="small" ink="secondary">
            {joinFacts(
              t('count.exercises', { count: items.length }),
              formatMinutes(plannedMin),
              t('day.rpe', { plannedRpe }),
            )}
          </Text>
        </Stack>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && (
        <Stack style={styles.body}>
          {week === null ? <WeekByWeek plan={plan} dayId={day.id} /> : <OneWeek items={items} />}
          {start && week !== null && (
            <Button
              variant="outline"
              icon="play"
              label={t('day.start')}
              spokenLabel={alone ? undefined : t('day.startNamed', { name: day.name })}
              busy={!start.ready}
              onPress={() => start.run(workout)}
            />
          )}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  body: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
});
