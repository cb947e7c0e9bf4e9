import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import type { DateInputProps } from './dateInputProps';
import { inputStyles } from './inputStyles';
import { Labelled } from './Labelled';

/** Without a maximum, browsers accept six digits in the year. */
const LAST_DAY = '9999-12-31';

/** The browser's own date or time field. */
export function DateInput({
  mode = 'date',
  value,
  onChange,
  min,
  max = LAST_DAY,
  ...labelled
}: DateInputProps): ReactNode {
  return (
    <Labelled {...labelled}>
      <View style={[inputStyles.box, !!labelled.error && inputStyles.invalid]}>
        <input
          type={mode}
          aria-label={labelled.label}
          aria-invalid={!!labelled.error}
          value={value ?? ''}
          {...(mode === 'date' && { min, max })}
          onChange={(event) => onChange(event.target.value || null)}
          style={field}
        />
      </View>
    </Labelled>
  );
}

const field: CSSProperties = {
  width: '100%',
  minHeight: sizes.touch + 2,
  padding: 0,
  border: 0,
  background: 'none',
  color: colors.text,
  colorScheme: 'dark',
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
