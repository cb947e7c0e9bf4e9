import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, corners, spacing } from '../../constants/theme';
import { Icon, Row, Text, Touchable, type MenuItem } from '../ui';

/** A row of equal tiles, each leading to another screen. */
export function Shortcuts({ items }: { items: readonly MenuItem[] }): ReactNode {
  return (
    <Row>
      {items.map(({ label, icon, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.tile}>
          <Icon name={icon} size={22} ink="brand" />
          <Text variant="smallStrong" center>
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
