import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { colors, corners, spacing } from '../../constants/theme';

const PULSE = { duration: 900, useNativeDriver: Platform.OS !== 'web' };

/** Blocks in the shape of what is loading. */
export function Skeleton({ heights = [72, 72, 72] }: { heights?: readonly number[] }): ReactNode {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(0.35));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.sequence([0.75, 0.35].map((toValue) => Animated.timing(opacity, { ...PULSE, toValue }))),
    );
    let shown = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => shown && !reduced && pulse.start());
    return () => {
      shown = false;
      pulse.stop();
    };
  }, [opacity]);

  return (
    <Animated.View role="progressbar" aria-label={t('loading')} style={[styles.blocks, { opacity }]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  block: { borderRadius: corners.card, backgroundColor: colors.skeleton },
});
