import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { clamp, field } from '@fifthset/domain';
import { colors, corners, sizes, spacing } from '../../constants/theme';
import { haptics } from '../../utils/haptics';
import { Labelled, Row, Text, type LabelledProps } from '../ui';

const LOWEST = Number(field.rating.minValue);
const HIGHEST = Number(field.rating.maxValue);
const RATINGS = Array.from({ length: HIGHEST - LOWEST + 1 }, (_, index) => LOWEST + index);
const THUMB = 36;

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS: Record<string, number | undefined> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  End: HIGHEST,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -HIGHEST,
};

interface Props extends LabelledProps {
  value: number | undefined;
  onChange: (value: number) => void;
  /** What the two ends mean. */
  low: string;
  high: string;
}

/** A rating from 1 to 10. It starts with no thumb, because a preset answer would be saved without a thought. */
export function RatingSlider({ value, onChange, low, high, ...labelled }: Props): ReactNode {
  const { t } = useTranslation('wellness');
  const [width, setWidth] = useState(0);
  const stepWidth = Math.max(1, width - THUMB) / (HIGHEST - LOWEST);

  function choose(wanted: number): void {
    const rating = clamp(Math.round(wanted), LOWEST, HIGHEST);
    if (rating === value) return;
    haptics.selection();
    onChange(rating);
  }

  const step = (command: string): void => choose((value ?? LOWEST - 1) + (STEPS[command] ?? 0));
  const follow = ({ x }: { x: number }): void => choose(LOWEST + (x - THUMB / 2) / stepWidth);
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-spacing.xs, spacing.xs]).onUpdate(follow),
    Gesture.Tap().runOnJS(true).maxDistance(spacing.md).onEnd(follow),
  );

  // React Native's types leave out the key events that a browser sends.
  const keys = {
    onKeyDown(event: { key: string; preventDefault(): void }): void {
      if (!STEPS[event.key]) return;
      event.preventDefault();
      step(event.key);
    },
  };

  return (
    <Labelled {...labelled}>
      <GestureHandlerRootView style={styles.root}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            {...keys}
            accessible
            role="slider"
            tabIndex={0}
            aria-label={labelled.label}
            aria-valuemin={LOWEST}
            aria-valuemax={HIGHEST}
            aria-valuenow={value ?? LOWEST}
            aria-valuetext={value ? t('spokenRating', { value }) : t('notRated')}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.slider}
          >
            <View style={styles.track}>
              {RATINGS.map((rating) => (
                <Text key={rating} variant="small" ink="secondary" center allowFontScaling={false} style={styles.stop}>
                  {rating}
                </Text>
              ))}
            </View>
            {value !== undefined && (
              <View style={[styles.fill, { width: THUMB + (value - LOWEST) * stepWidth }]}>
                <View style={styles.thumb}>
                  <Text variant="strong" ink="onFill" allowFontScaling={false}>
                    {value}
                  </Text>
                </View>
              </View>
            )}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <Row top>
        <Text variant="caption" ink="secondary" grow>
          {low}
        </Text>
        <Text variant="caption" ink="secondary">
          {high}
        </Text>
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  root: { height: sizes.touch },
  slider: { height: sizes.touch, justifyContent: 'center', borderRadius: corners.pill },
  track: {
    height: THUMB,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: THUMB / 4,
    borderRadius: corners.pill,
    backgroundColor: colors.divider,
  },
  stop: { width: THUMB / 2 },
  fill: { position: 'absolute', alignItems: 'flex-end', borderRadius: corners.pill, backgroundColor: colors.accent },
  thumb: {
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.text,
  },
});
