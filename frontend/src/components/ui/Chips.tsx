import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { toggled } from '@fifthset/domain';
import { colors, corners, spacing } from '../../constants/theme';
import { Labelled, type LabelledProps } from './Labelled';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  chosen: boolean;
  compact?: boolean;
  inStrip?: boolean;
  onPress: () => void;
}

function Chip({ role, label, chosen, compact, inStrip, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      haptic="selection"
      onPress={onPress}
      style={[styles.chip, compact && styles.compact, inStrip && styles.inStrip, chosen && styles.chosen]}
    >
      <Text variant="smallStrong" ink={chosen ? 'onFill' : 'main'} numberOfLines={inStrip ? 2 : undefined}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props<Value, Chosen> extends LabelledProps {
  options: readonly Option<Value>[];
  value: Chosen | undefined;
  onChange: (value: Chosen) => void;
}

/** Choose one. They wrap under their label, or as a `filter` above a list they scroll on one line without it. */
export function Chips<Value>({
  options,
  value,
  onChange,
  filter,
  ...labelled
}: Props<Value, Value> & { filter?: boolean }): ReactNode {
  const chips = (
    <Row role="radiogroup" aria-label={labelled.label} wrap={!filter}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          inStrip={filter}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!filter) return <Labelled {...labelled}>{chips}</Labelled>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {chips}
    </ScrollView>
  );
}

/** Choose any number. Seven `compact` ones fit on one line. */
export function MultiChips<Value>({
  options,
  value = [],
  onChange,
  compact,
  ...labelled
}: Props<Value, Value[]> & { compact?: boolean }): ReactNode {
  return (
    <Labelled {...labelled}>
      <Row role="group" aria-label={labelled.label} wrap>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            compact={compact}
            label={option.label}
            chosen={value.includes(option.value)}
            onPress={() => onChange(toggled(value, option.value))}
          />
        ))}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: corners.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  compact: { paddingHorizontal: spacing.xs },
  // Leaves room to see that there is a next one.
  inStrip: { maxWidth: 220 },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
});
