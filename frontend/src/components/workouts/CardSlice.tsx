import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, spacing } from '../../constants/theme';
import { unlayered } from './unlayered';

interface Props extends PropsWithChildren {
  top: boolean;
  bottom: boolean;
  current: boolean;
}

/** One line of a card. Stacked, they look like a single card, of which a list need only draw what is in sight. */
export function CardSlice({ top, bottom, current, children }: Props): ReactNode {
  return (
    <View style={[unlayered, styles.slice, top && styles.top, bottom && styles.bottom, current && styles.current]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  top: { borderTopWidth: 1, borderTopLeftRadius: corners.card, borderTopRightRadius: corners.card },
  bottom: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
  },
  current: { borderColor: colors.accent },
});
