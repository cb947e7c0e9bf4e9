import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A small line above the title. */
  kicker?: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, kicker, subtitle, actions, onBack }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap={onBack ? 'xs' : 'sm'} style={onBack ? styles.deep : styles.top}>
      {onBack && <IconButton icon="arrow-back" label={t('back')} onPress={onBack} />}
      <Stack gap="none" grow>
        {!!kicker && <Text ink="secondary">{kicker}</Text>}
        <Text role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" ink="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: sizes.large + spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  deep: { minHeight: sizes.large, marginLeft: -spacing.md, paddingVertical: spacing.xs },
});
