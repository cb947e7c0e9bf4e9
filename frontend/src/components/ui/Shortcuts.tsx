import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, corners, spacing } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** From this many tiles on, a small phone has room only for small labels. */
const CROWDED = 4;

interface Shortcut {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A row of equal tiles, each leading to another screen. */
export function Shortcuts({ items }: { items: readonly Shortcut[] }): ReactNode {
  return (
    <Row>
      {items.map(({ label, icon, onPress }) => (
        <Touchable key={label} haptic="light" onPress={onPress} style={styles.tile}>
          <Icon name={icon} size={22} ink="brand" />
          <Text variant={items.length < CROWDED ? 'smallStrong' : 'caption'} center>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
