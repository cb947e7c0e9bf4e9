import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { chunks } from '@fifthset/domain';
import { colors, corners, spacing } from '../../constants/theme';
import { Icon, Row, Stack, Text, Touchable, type IconName } from '../ui';

export interface Shortcut {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Small equal tiles in two rows. */
export function Shortcuts({ shortcuts }: { shortcuts: readonly Shortcut[] }): ReactNode {
  return (
    <Stack gap="sm">
      {chunks(shortcuts, Math.ceil(shortcuts.length / 2)).map((row, index) => (
        <Row key={index}>
          {row.map(({ label, icon, onPress }) => (
            <Touchable key={label} haptic="light" onPress={onPress} style={styles.tile}>
              <Icon name={icon} size={22} ink="brand" />
              <Text variant="caption" center>
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
