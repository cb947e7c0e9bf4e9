import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, spacing, tones, type Tone } from '../../constants/theme';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint, borderColor: tones[tone].fill }]}>
      <Text variant="label" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs, borderRadius: corners.pill, borderWidth: 1 },
});
