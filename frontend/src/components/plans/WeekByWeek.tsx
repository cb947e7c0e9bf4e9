import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { supersetLabels, weekByWeek, type PlanContent } from '@fifthset/domain';
import { formatTargets } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Row, Stack, Text } from '../ui';
import { ExerciseName } from './ExerciseName';

/** Each exercise of one day, with its targets in every week. */
export function WeekByWeek({ plan, dayId }: { plan: PlanContent; dayId: string }): ReactNode {
  const { t } = useTranslation('plans');
  const rows = weekByWeek(plan, dayId);
  const labels = supersetLabels(rows.map(({ item }) => item));

  return rows.map(({ item: { id, exercise }, spans }, index) => (
    <Stack key={id} role="group" aria-label={exercise.name} gap="xxs">
      <ExerciseName name={exercise.name} supersetLabel={labels[index]} />
      {spans.map(({ firstWeek, lastWeek, lighter, item }) => (
        <Row key={firstWeek} top>
          <Text variant="small" ink="secondary" style={styles.weeks}>
            {firstWeek === lastWeek ? t('weeks.one', { number: firstWeek }) : t('weeks.span', { firstWeek, lastWeek })}
          </Text>
          <Text variant="small" ink={lighter ? 'info' : 'main'} grow>
            {joinFacts(formatTargets(item), lighter && t('weeks.lighter'))}
          </Text>
        </Row>
      ))}
    </Stack>
  ));
}

const styles = StyleSheet.create({ weeks: { minWidth: 84 } });
