import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy, type NewBest } from '@fifthset/domain';
import { formatMetric } from '../../utils/metrics';
import { Card, Icon, Row, Stack, Text } from '../ui';

export function NewBests({ bests }: { bests: readonly NewBest[] }): ReactNode {
  const { t } = useTranslation('progress');
  if (bests.length === 0) return null;

  return (
    <Card tone="accent">
      <Row>
        <Icon name="trophy" ink="brand" />
        <Text role="heading" aria-level={2} variant="heading" grow>
          {t('bests.new', { count: bests.length })}
        </Text>
      </Row>
      {[...groupBy(bests, ({ exercise }) => exercise)].map(([exercise, beaten]) => (
        <Stack key={exercise.id} gap="xxs">
          <Text variant="strong">{exercise.name}</Text>
          {beaten.map(({ metric, value, previous }) => (
            <Row key={metric}>
              <Text variant="small" ink="accent" grow>
                {t('bests.beaten', { metric: t(`metrics.${metric}`), previous: formatMetric(metric, previous.value) })}
              </Text>
              <Text variant="strong">{formatMetric(metric, value)}</Text>
            </Row>
          ))}
        </Stack>
      ))}
    </Card>
  );
}
