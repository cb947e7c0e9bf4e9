import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { inputStyles } from './inputStyles';
import { Labelled, type LabelledProps } from './Labelled';

const IN_BROWSER = Platform.OS === 'web';

export interface InputProps extends LabelledProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  onChange: (text: string) => void;
  icon?: IconName;
  /** A control inside the box, at its end. */
  accessory?: ReactNode;
  /** Centred and tight, for a cell of a table. */
  cell?: boolean;
  /** Outlines the box in red where the message is shown elsewhere, as under a row of cells. */
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input(props: InputProps): ReactNode {
  const { label, hideLabel, hint, error, grow, onChange, icon, accessory, cell, invalid = !!error, ...input } = props;
  const [focused, setFocused] = useState(false);

  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error} grow={grow}>
      <View style={styles.frame}>
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          // iOS lifts a field of several lines above the keyboard only if the field itself does not scroll.
          scrollEnabled={!input.multiline}
          {...input}
          onChangeText={onChange}
          // On web the built-in selection comes a moment late, and would swallow a quick typist's first keys.
          selectTextOnFocus={input.selectTextOnFocus && !IN_BROWSER}
          onFocus={(event) => {
            if (input.selectTextOnFocus && IN_BROWSER) (event.target as unknown as HTMLInputElement).select();
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            inputStyles.box,
            styles.text,
            input.multiline && styles.multiline,
            cell && styles.cell,
            icon && styles.afterIcon,
            !!accessory && styles.beforeAccessory,
            input.style,
            focused && inputStyles.focused,
            invalid && inputStyles.invalid,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  // The orange border is the focus ring.
  text: { width: '100%', color: colors.text, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
  cell: { minHeight: sizes.touch, paddingHorizontal: spacing.xxs, textAlign: 'center', fontWeight: '600' },
  afterIcon: { paddingLeft: 40 },
  beforeAccessory: { paddingRight: sizes.control },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  accessory: { position: 'absolute', right: spacing.xxs },
});
