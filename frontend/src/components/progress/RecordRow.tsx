import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Day, ExerciseRecord } from '@fifthset/domain';
import { formatRelativeDay } from '../../utils/dates';
import { formatMetric } from '../../utils/metrics';
import { ListRow, RowGroup, Stack, Text } from '../ui';

interface Props {
  record: ExerciseRecord;
  today: Day;
  onPress: () => void;
}

/** An exercise with its best in its own measure. */
export function RecordRow({ record: { exercise, last, bests }, today, onPress }: Props): ReactNode {
  const { t } = useTranslation('progress');
  const [best] = bests;

  return (
    <RowGroup>
      <ListRow
        title={exercise.name}
        detail={t('lastDone', { day: formatRelativeDay(last.date, today) })}
        trailing={
          best && (
            <Stack gap="none" style={styles.best}>
              <Text variant="strong">{formatMetric(best.metric, best.value)}</Text>
              <Text variant="caption" ink="secondary">
                {t(`metrics.${best.metric}`)}
              </Text>
            </Stack>
          )
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ best: { alignItems: 'flex-end' } });
