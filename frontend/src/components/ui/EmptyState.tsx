import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'variant'>;
}

export function EmptyState({ icon, title, text, action, children }: EmptyStateProps): ReactNode {
  return (
    <Stack style={styles.empty}>
      <Icon name={icon} size={56} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" center>
          {title}
        </Text>
        <Text ink="secondary" center>
          {text}
        </Text>
      </Stack>
      {children}
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  words: { width: '100%', maxWidth: 360 },
});
