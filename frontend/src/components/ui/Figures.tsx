import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, spacing, type Ink } from '../../constants/theme';
import { Text } from './Text';

export interface Figure {
  value: string;
  caption: string;
  ink?: Ink;
}

const LONGEST_LARGE_VALUE = 5;

/** Two or three equal tiles, each a bold value over a caption. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactNode {
  const large = figures.every(({ value }) => value.length <= LONGEST_LARGE_VALUE);

  return (
    <View style={styles.row}>
      {figures.map(({ value, caption, ink }) => (
        <View key={caption} accessible role="group" aria-label={`${caption}: ${value}`} style={styles.tile}>
          <Text variant={large ? 'figure' : 'heading'} ink={ink} center>
            {value}
          </Text>
          <Text variant="caption" ink="secondary" center>
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xxs,
    borderRadius: corners.control,
    backgroundColor: colors.raised,
  },
});
