import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, sizes, spacing, tones } from '../../constants/theme';
import { Text, Touchable } from '../ui';

interface Props extends PropsWithChildren {
  own: boolean;
  sender?: string;
  /** The time, or how far the message has got. */
  status: string;
  /** For a photo or a recording, which has no width of its own. */
  wide: boolean;
  /** Makes the whole bubble a button, so it must hold no other control. */
  action?: { hint: string; onPress: () => void };
}

export function Bubble({ own, sender, status, wide, action, children }: Props): ReactNode {
  const look = [styles.bubble, own ? styles.own : styles.other, wide && styles.wide];
  const content = (
    <>
      {!!sender && (
        <Text variant="smallStrong" ink="accent">
          {sender}
        </Text>
      )}
      <View style={wide ? styles.stacked : styles.inline}>
        <View style={styles.content}>{children}</View>
        <Text variant="caption" ink="secondary" style={styles.status}>
          {status}
        </Text>
      </View>
    </>
  );
  if (!action) return <View style={look}>{content}</View>;

  return (
    <Touchable accessibilityHint={action.hint} onPress={action.onPress} style={look}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '84%',
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: corners.large,
  },
  own: { borderBottomRightRadius: corners.small, backgroundColor: tones.accent.tint },
  other: { borderBottomLeftRadius: corners.small, backgroundColor: colors.card },
  wide: { width: 264 },
  stacked: { gap: spacing.xs, paddingTop: spacing.xs },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  content: { maxWidth: '100%' },
  status: { marginLeft: 'auto' },
});
