import { useState, type ReactNode } from 'react';
import { parseDecimal } from '@fifthset/domain';
import { Input, type InputProps } from './Input';

export interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Null when the field is empty, and NaN, which every schema refuses, when its text is not a number. */
  onChange: (value: number | null) => void;
  /** Offers a decimal separator on the keypad. */
  decimal?: boolean;
  parse?: (typed: string) => number | null;
}

/** Shows what was typed, such as `62,`, for as long as that means `value`. Rewriting it would eat the separator. */
export function NumberInput({
  value = null,
  onChange,
  decimal,
  parse = parseDecimal,
  ...props
}: NumberInputProps): ReactNode {
  const [typed, setTyped] = useState('');
  const read = (text: string): number | null => (text.trim() === '' ? null : (parse(text) ?? NaN));
  const shown = Object.is(read(typed), value) ? typed : Number.isFinite(value) ? String(value) : '';

  function change(text: string): void {
    setTyped(text);
    onChange(read(text));
  }

  return (
    <Input
      inputMode={decimal ? 'decimal' : 'numeric'}
      selectTextOnFocus
      maxLength={12}
      {...props}
      value={shown}
      onChange={change}
    />
  );
}
