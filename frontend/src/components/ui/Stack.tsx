import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type Space } from '../../constants/theme';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'md', grow, style, ...props }: Props): ReactNode {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

/** Children side by side, centred on one line unless `top` is set. */
export function Row({ gap = 'sm', wrap, top, style, ...props }: Props & { wrap?: boolean; top?: boolean }): ReactNode {
  return <Stack {...props} gap={gap} style={[styles.row, wrap && styles.wrap, top && styles.top, style]} />;
}

const gaps = StyleSheet.create<Record<string, ViewStyle>>(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
