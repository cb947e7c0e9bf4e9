import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { inputStyles } from './inputStyles';

const IN_BROWSER = Platform.OS === 'web';

export interface InputBoxProps extends Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  label: string;
  onChange: (text: string) => void;
  /** Centred and tight, for a cell of a table. */
  cell?: boolean;
  /** Outlines the box in red where the message is shown elsewhere, as under a row of cells. */
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The box of an `Input` and nothing around it. Only screen readers get its label. */
export function InputBox({ label, onChange, cell, invalid, ...input }: InputBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);

  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.placeholder}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      // iOS lifts a field of several lines above the keyboard only if the field itself does not scroll.
      scrollEnabled={!input.multiline}
      {...(cell && { autoComplete: 'off', autoCorrect: false })}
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
        input.style,
        focused && inputStyles.focused,
        invalid && inputStyles.invalid,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The orange border is the focus ring.
  text: { width: '100%', color: colors.text, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
  cell: { minHeight: sizes.touch, paddingHorizontal: spacing.xxs, textAlign: 'center', fontWeight: '600' },
});
