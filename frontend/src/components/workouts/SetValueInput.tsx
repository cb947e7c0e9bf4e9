import { memo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { sizes } from '../../constants/theme';
import type { SetCell, SetRowActions } from '../../types/workouts';
import { InputBox } from '../ui';
import { FieldIsland } from './FieldIsland';
import { setColumns } from './setColumns';

interface Props extends SetCell {
  setName: string;
  text: string;
  optional: boolean;
  invalid: boolean;
  actions: SetRowActions;
  ref: Ref<TextInput> | undefined;
}

export const SetValueInput = memo(function SetValueInput(props: Props): ReactNode {
  const { setName, text, optional, invalid, actions, ref, ...cell } = props;
  const { t } = useTranslation('workouts');

  return (
    <View style={[styles.place, cell.name === 'reps' ? setColumns.reps : setColumns.value]}>
      <FieldIsland>
        <InputBox
          ref={ref}
          cell
          label={t('set.field', { set: setName, value: t(`set.values.${cell.name}`) })}
          placeholder={optional ? t('set.none') : undefined}
          inputMode={cell.name === 'reps' ? 'numeric' : 'decimal'}
          selectTextOnFocus
          maxLength={12}
          maxFontSizeMultiplier={1.3}
          style={styles.input}
          invalid={invalid}
          value={text}
          onChange={(typed) => actions.type(cell, typed)}
          onFocus={() => actions.focus(cell)}
          onBlur={() => actions.blur(cell)}
        />
      </FieldIsland>
    </View>
  );
});

const styles = StyleSheet.create({
  place: { height: sizes.touch },
  input: { height: sizes.touch, paddingVertical: 0 },
});
