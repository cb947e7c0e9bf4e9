import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlanContent, Starter } from '@fifthset/domain';
import { spacing } from '../../constants/theme';
import { formatPlanSize } from '../../utils/plans';
import { Badge, Card, Icon, Row, Stack, Text } from '../ui';

interface Props {
  starter: Starter;
  plan: PlanContent;
  onPress: () => void;
}

export function StarterCard({ starter, plan, onPress }: Props): ReactNode {
  const { t } = useTranslation('plans');

  return (
    <Card onPress={onPress} style={styles.card}>
      <Stack gap="sm">
        <Row>
          <Badge tone="accent" label={t(`starters.${starter}.level`)} />
        </Row>
        <Stack gap="xxs">
          <Text variant="strong">{plan.name}</Text>
          <Text variant="small" ink="secondary">
            {t(`starters.${starter}.about`)}
          </Text>
        </Stack>
      </Stack>
      <Row gap="xs">
        <Text variant="smallStrong" ink="accent" grow>
          {formatPlanSize(plan)}
        </Text>
        <Icon name="arrow-forward" size={16} ink="accent" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { width: 236, justifyContent: 'space-between', padding: spacing.md } });
