import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '@fifthset/domain';
import { colors, corners, tones, type Tone } from '../../constants/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function ProgressBar({ label, share, tone = 'accent' }: Props): ReactNode {
  const percent = Math.round(clamp(share || 0, 0, 1) * 100);

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: corners.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: corners.pill },
});
