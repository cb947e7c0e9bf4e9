import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { colors, corners } from '../../constants/theme';
import { Icon, Touchable } from '../ui';

const CANCEL_DISTANCE = 80;
const WHOLE_SCREEN = 2000;
const ACTIONS = [{ name: 'activate' }];

interface Props {
  recording: boolean;
  onHold: () => void;
  /** Whether the finger is far enough from where it began for letting go to cancel. */
  onSlide: (away: boolean) => void;
  onRelease: () => void;
}

export function RecordButton({ recording, onHold, onSlide, onRelease }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const origin = useRef({ x: 0, y: 0 });

  function press({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    origin.current = { x: pageX, y: pageY };
    onHold();
  }

  function move({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    onSlide(Math.hypot(pageX - origin.current.x, pageY - origin.current.y) > CANCEL_DISTANCE);
  }

  return (
    <Touchable
      aria-label={t('voice.hold')}
      onPressIn={press}
      onPressMove={move}
      onPressOut={onRelease}
      pressRetentionOffset={WHOLE_SCREEN}
      // Without a handler, a phone's browser answers the long press with its own menu.
      onLongPress={() => undefined}
      // A screen reader taps once to begin and once to send.
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => (recording ? onRelease() : onHold())}
      style={[styles.button, recording && styles.recording]}
    >
      <Icon name="mic" size={22} ink={recording ? 'onFill' : 'main'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: colors.raised,
  },
  recording: { backgroundColor: colors.accent },
});
