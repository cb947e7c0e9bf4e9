import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Day } from '@fifthset/domain';

const STEPS: Record<string, number> = { ArrowLeft: -1, decrement: -1, ArrowRight: 1, increment: 1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A finger that has moved less than this sideways may be scrolling the screen. */
const SLIDE_DISTANCE = 12;

interface Props extends PropsWithChildren {
  label: string;
  /** The chosen day's values in words. */
  spoken: string;
  days: readonly Day[];
  selected: Day;
  x: (day: Day) => number;
  onSelect: (day: Day) => void;
}

/** Makes a drawing one slider over its days, for a finger, a keyboard and a screen reader alike. */
export function DayPicker({ label, spoken, days, selected, x, onSelect, children }: Props): ReactNode {
  const touchedAt = useRef(0);
  const position = days.indexOf(selected);

  function pick({ nativeEvent: { locationX } }: GestureResponderEvent): void {
    const distance = (day: Day): number => Math.abs(x(day) - locationX);
    onSelect(days.reduce((nearest, day) => (distance(day) < distance(nearest) ? day : nearest)));
  }

  function step(command: string): void {
    onSelect(days[position + (STEPS[command] ?? 0)] ?? selected);
  }

  // React Native's types leave out the key events that a browser sends.
  const keys = { onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }): void => step(nativeEvent.key) };

  return (
    <View
      {...keys}
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={days.length - 1}
      aria-valuenow={position}
      aria-valuetext={spoken}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => void (touchedAt.current = nativeEvent.pageX)}
      onResponderMove={(event) => Math.abs(event.nativeEvent.pageX - touchedAt.current) > SLIDE_DISTANCE && pick(event)}
      onResponderRelease={pick}
    >
      <View aria-hidden style={styles.drawing}>
        {children}
      </View>
    </View>
  );
}

// A touch on a part of the drawing would report its position within that part.
const styles = StyleSheet.create({ drawing: { pointerEvents: 'none', userSelect: 'none' } });
