import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STANDINGS, type Completion } from '@fifthset/domain';
import { colors, corners, spacing, tones } from '../../constants/theme';
import { formatShare } from '../../utils/numbers';
import { Card, Icon, Row, Text } from '../ui';
import { STANDING_LOOKS } from './standings';

/** A week's completion rate. Its counts are also the key to the grid's marks. */
export function CompletionCard({ completion }: { completion: Completion }): ReactNode {
  const { t } = useTranslation('assignments');
  const { rate, trained, total, upcoming } = completion;
  const present = STANDINGS.filter((standing) => completion[standing] > 0);

  return (
    <Card>
      <Row gap="md">
        {rate !== null && <Text variant="title">{formatShare(rate)}</Text>}
        <Text variant="small" ink="secondary" grow>
          {rate === null ? t('review.nothingDue') : t('review.rate', { trained, count: total - upcoming })}
        </Text>
      </Row>
      <View aria-hidden style={styles.bar}>
        {present.map((standing) => (
          <View
            key={standing}
            style={{
              flex: completion[standing],
              backgroundColor: standing === 'upcoming' ? colors.divider : tones[STANDING_LOOKS[standing].tone].fill,
            }}
          />
        ))}
      </View>
      <Row wrap style={styles.key}>
        {present.map((standing) => (
          <Row key={standing} gap="xs">
            <Icon name={STANDING_LOOKS[standing].icon} ink={STANDING_LOOKS[standing].tone} size={16} />
            <Text variant="small">{t(`review.counts.${standing}`, { number: completion[standing] })}</Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs, height: spacing.sm, overflow: 'hidden', borderRadius: corners.pill },
  key: { columnGap: spacing.md, rowGap: spacing.xs },
});
