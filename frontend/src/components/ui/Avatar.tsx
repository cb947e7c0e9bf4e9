import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, tones } from '../../constants/theme';
import { initials } from '../../utils/text';
import { Text } from './Text';

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  return (
    <View aria-hidden style={[styles.avatar, large && styles.large]}>
      <Text variant={large ? 'title' : 'smallStrong'} ink="accent" allowFontScaling={false}>
        {initials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: tones.accent.tint,
  },
  large: { width: 80, height: 80 },
});
