import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, spacing } from '../../constants/theme';
import { NumberInput, Text, Touchable, type NumberInputProps } from '../ui';

interface Props extends Pick<NumberInputProps, 'label' | 'value' | 'decimal' | 'parse' | 'placeholder' | 'invalid'> {
  unit: string;
  onChange: (value: number | undefined) => void;
  /** Takes more of the row, for a weight. */
  wide?: boolean;
  /** Makes the unit a button that changes it. */
  unitSwitch?: { label: string; onPress: () => void };
}

/** A number with its unit inside the box, so that a row of them reads as `3 sets, 5 reps, 60 kg`. */
export function TargetInput({ unit, onChange, wide, unitSwitch, ...input }: Props): ReactNode {
  const accessory = unitSwitch && (
    <Touchable aria-label={unitSwitch.label} haptic="selection" onPress={unitSwitch.onPress} style={styles.switch}>
      <Text variant="smallStrong" ink="accent" center style={styles.switchFace}>
        {unit}
      </Text>
    </Touchable>
  );

  return (
    <View style={wide ? styles.wide : styles.narrow}>
      <NumberInput
        {...input}
        cell
        hideLabel
        accessory={accessory}
        onChange={(value) => onChange(value ?? undefined)}
        style={!unitSwitch && (unit.length > 1 ? styles.beforeUnit : styles.beforeLetter)}
      />
      {!unitSwitch && (
        <View aria-hidden style={styles.unit}>
          <Text variant="small" ink="secondary" maxFontSizeMultiplier={1.2}>
            {unit}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  narrow: { flexGrow: 1, flexBasis: 68 },
  wide: { flexGrow: 1, flexBasis: 100 },
  beforeUnit: { paddingRight: spacing.xxl },
  beforeLetter: { paddingRight: spacing.lg + spacing.xs },
  unit: { position: 'absolute', top: 0, bottom: 0, right: spacing.sm, justifyContent: 'center', pointerEvents: 'none' },
  switch: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  switchFace: { paddingVertical: 7, borderRadius: corners.small, overflow: 'hidden', backgroundColor: colors.divider },
});
