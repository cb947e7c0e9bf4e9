import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, inks, tones, type Ink, type Tone } from '../../constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Always decoration: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, ink = 'secondary' }: { name: IconName; size?: number; ink?: Ink }): ReactNode {
  return <Ionicons name={name} size={size} color={inks[ink]} aria-hidden />;
}

/** An icon on a tinted square, to lead a row or a card. */
export function IconTile({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={name} ink={tone === 'accent' ? 'brand' : tone} />
    </View>
  );
}

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface ChoiceProps {
  role: keyof typeof MARKS;
  chosen: boolean;
  size?: number;
}

export function ChoiceMark({ role, chosen, size }: ChoiceProps): ReactNode {
  return <Icon name={MARKS[role][chosen ? 'on' : 'off']} size={size} ink={chosen ? 'brand' : 'secondary'} />;
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: corners.control, alignItems: 'center', justifyContent: 'center' },
});
