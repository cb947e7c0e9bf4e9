import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, corners, inks, sizes, spacing, tones, type Ink } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onFill',
  secondary: 'main',
  outline: 'brand',
  danger: 'onFill',
  quiet: 'brand',
  quietDanger: 'danger',
} satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INKS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Its share of a row's width. */
  flex?: number;
  /** For screen readers, where the label alone would not say what it acts on. */
  spokenLabel?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', size = 'medium', icon, busy, disabled, flex, spokenLabel } = props;
  const ink = INKS[variant];

  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      haptic={variant === 'primary' ? 'medium' : 'light'}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], flex !== undefined && { flex }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inks[ink]} />
      ) : (
        icon && <Icon name={icon} ink={ink} size={size === 'small' ? 16 : 20} />
      )}
      <Text variant={size === 'small' ? 'smallStrong' : 'strong'} ink={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderRadius: corners.control,
  },
  label: { flexShrink: 1, fontWeight: '700' },
  small: { paddingHorizontal: spacing.md },
  medium: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  large: { minHeight: sizes.large, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.divider },
  outline: { borderWidth: 1, borderColor: colors.accent },
  danger: { backgroundColor: tones.danger.fill },
  quiet: { paddingHorizontal: spacing.xs },
  quietDanger: { paddingHorizontal: spacing.xs },
});
