import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, spacing } from '../../constants/theme';
import type { Option } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views of one screen. */
export function Segmented<Value>({ options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          haptic="selection"
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text variant="smallStrong" ink={option.value === value ? 'brand' : 'secondary'} center>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: corners.card, backgroundColor: colors.raised },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: corners.control },
  selected: { backgroundColor: colors.screen },
});
