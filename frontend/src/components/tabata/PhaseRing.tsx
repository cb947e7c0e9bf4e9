import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, tones, type Tone } from '../../constants/theme';
import { Text } from '../ui';

const RADIUS = 46;
const STROKE = 7;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface Props {
  tone: Tone;
  /** How much of the phase is left, from 1 down to 0. */
  share: number;
  title: string;
  clock: string;
  caption: string;
}

/** Fills the space that it is given, to be read from the floor at a few metres. */
export function PhaseRing({ tone, share, title, clock, caption }: Props): ReactNode {
  const [size, setSize] = useState(0);
  const fontSize = size / Math.max(3.6, clock.length * 0.8);

  return (
    <View
      style={styles.space}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={RADIUS} fill={colors.screen} stroke={colors.divider} strokeWidth={STROKE} />
          <Circle
            r={RADIUS}
            fill="none"
            stroke={tones[tone].fill}
            strokeWidth={STROKE}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * share, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text role="heading" aria-level={2} aria-live="assertive" variant="title" ink={tone} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      {size > 0 && (
        <Text role="timer" variant="figure" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.15 }}>
          {clock}
        </Text>
      )}
      <Text ink="secondary" maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke begins at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
