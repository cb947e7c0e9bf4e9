import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { localDay, localInstant } from '@fifthset/domain';
import { spacing } from '../../constants/theme';
import { formatDay, formatTime } from '../../utils/dates';
import { Button } from './Button';
import type { DateInputProps } from './dateInputProps';
import { Icon } from './Icon';
import { inputStyles } from './inputStyles';
import { Labelled } from './Labelled';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

function startingPoint(mode: 'date' | 'time', value: DateInputProps['value']): Date {
  if (!value) return new Date();
  return new Date(mode === 'date' ? localInstant(value) : localInstant(localDay(Date.now()), value));
}

/** The phone's own picker: a dialog on Android, a wheel in a sheet on iOS. */
export function DateInput({ mode = 'date', value, onChange, min, max, ...labelled }: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const [wheel, setWheel] = useState<Date | null>(null);
  const shown = value && mode === 'date' ? formatDay(value, 'withYear') : value;
  const picker = {
    mode,
    minimumDate: min ? new Date(localInstant(min, '00:00')) : undefined,
    maximumDate: max ? new Date(localInstant(max, '23:59')) : undefined,
  };

  function choose(date: Date): void {
    setWheel(null);
    onChange(mode === 'date' ? localDay(date.getTime()) : formatTime(date.getTime()));
  }

  function open(): void {
    Keyboard.dismiss();
    const start = startingPoint(mode, value);
    if (Platform.OS === 'ios') setWheel(start);
    else DateTimePickerAndroid.open({ ...picker, value: start, onValueChange: (_, date) => choose(date) });
  }

  return (
    <Labelled {...labelled}>
      <Touchable
        aria-label={labelled.label}
        aria-valuetext={shown ?? undefined}
        onPress={open}
        style={[inputStyles.box, styles.field, !!labelled.error && inputStyles.invalid]}
      >
        <Text ink={shown ? 'main' : 'secondary'} grow>
          {shown || t(mode === 'date' ? 'chooseDate' : 'chooseTime')}
        </Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
      </Touchable>
      {wheel && (
        <Sheet
          title={labelled.label}
          onClose={() => setWheel(null)}
          footer={<Button label={t('done')} onPress={() => choose(wheel)} />}
        >
          <DateTimePicker
            {...picker}
            value={wheel}
            display="spinner"
            themeVariant="dark"
            onValueChange={(_, date) => setWheel(date)}
            style={styles.wheel}
          />
        </Sheet>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wheel: { alignSelf: 'center' },
});
