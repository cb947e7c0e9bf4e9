import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, corners, shadows, sizes, type Ink } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is a list's round add button, for `Screen`'s `floating` slot. */
  variant?: 'plain' | 'raised' | 'filled' | 'floating';
  ink?: Ink;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', ink = 'main', disabled }: Props): ReactNode {
  const filled = variant === 'filled' || variant === 'floating';

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      haptic="light"
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={variant === 'floating' ? 28 : 22} ink={filled ? 'onFill' : ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
  },
  plain: {},
  raised: { backgroundColor: colors.raised },
  filled: { backgroundColor: colors.accent },
  floating: { width: sizes.large, height: sizes.large, backgroundColor: colors.accent, boxShadow: shadows.floating },
});
