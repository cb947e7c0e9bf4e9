import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { unique, type Day, type Session } from '@fifthset/domain';
import { colors, corners, spacing, type Ink } from '../../constants/theme';
import { formatRelativeDay } from '../../utils/dates';
import { formatMetric } from '../../utils/metrics';
import { formatNumber } from '../../utils/numbers';
import { formatMinutes } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Card, Icon, Row, Stack, Text, type IconName } from '../ui';

function Total({ icon, ink, text }: { icon: IconName; ink: Ink; text: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.total}>
      <Icon name={icon} ink={ink} size={13} />
      <Text variant="small">{text}</Text>
    </Row>
  );
}

interface Props {
  session: Session;
  today: Day;
  badge?: ReactNode;
  onPress: () => void;
}

export function SessionCard({ session, today, badge, onPress }: Props): ReactNode {
  const { t } = useTranslation(['progress', 'training']);
  const { kind, name, date, durationMin, rpe, load, items, exerciseIds, totals } = session;
  const trained = items.filter(({ exercise }) => exerciseIds.includes(exercise.id));
  const exercises = unique(trained.map(({ exercise }) => exercise.name));

  return (
    <Card onPress={onPress}>
      <Row top gap="md">
        <Stack gap="xxs" grow>
          <Row wrap>
            <Text variant="smallStrong" ink="brand">
              {formatRelativeDay(date, today)}
            </Text>
            {rpe !== null && (
              <Text variant="small" ink="secondary">
                {t('history.rpe', { rpe })}
              </Text>
            )}
            {badge}
          </Row>
          <Text variant="heading">{name}</Text>
          <Text variant="small" ink="secondary" numberOfLines={2}>
            {kind === 'activity' ? t('activity.title') : joinFacts(...exercises) || t('history.noSets')}
          </Text>
        </Stack>
        <Stack gap="none" style={styles.load}>
          <Text variant="figure">{formatNumber(load)}</Text>
          <Text variant="caption" ink="secondary">
            {t('history.load')}
          </Text>
        </Stack>
      </Row>
      <Row wrap gap="xs">
        <Total icon="time-outline" ink="good" text={formatMinutes(durationMin)} />
        {totals.setsDone > 0 && (
          <Total icon="layers-outline" ink="info" text={t('training:sets', { count: totals.setsDone })} />
        )}
        {totals.volumeKg > 0 && (
          <Total icon="barbell-outline" ink="caution" text={formatMetric('volumeKg', totals.volumeKg)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  load: { alignItems: 'flex-end' },
  total: {
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: corners.small,
    backgroundColor: colors.raised,
  },
});
