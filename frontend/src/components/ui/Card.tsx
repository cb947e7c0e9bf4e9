import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, corners, shadows, spacing, tones, type Tone } from '../../constants/theme';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  /** Tints and outlines the card. */
  tone?: Tone;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, onPress, style, children }: Props): ReactNode {
  const look = [styles.card, tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].fill }, style];
  if (!onPress) return <View style={look}>{children}</View>;

  return (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
