import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { inks, typography, type Ink } from '../../constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  ink?: Ink;
  center?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
}

export function Text({ variant = 'body', ink = 'main', center, grow, style, ...props }: Props): ReactNode {
  return (
    <NativeText
      {...props}
      style={[variants[variant], inkStyles[ink], center && styles.center, grow && styles.grow, style]}
    />
  );
}

const variants = StyleSheet.create(typography);
const inkStyles = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(Object.entries(inks).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({ center: { textAlign: 'center' }, grow: { flex: 1, minWidth: 0 } });
