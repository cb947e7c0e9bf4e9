import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '../../constants/theme';
import { haptics } from '../../utils/haptics';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  haptic?: keyof typeof haptics;
  style?: StyleProp<ViewStyle>;
}

/** Under every control: large enough for a thumb, dimmed while pressed, a button unless given another role. */
export function Touchable({ role = 'button', haptic, onPress, style, ...props }: Props): ReactNode {
  function press(): void {
    if (haptic) haptics[haptic]();
    onPress?.();
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
