import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, field } from '@fifthset/domain';
import type { ExerciseFilter } from '../../types/exercises';
import { Chips, IconButton, Input, Stack } from '../ui';

interface Props {
  value: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
}

export function ExerciseFilters({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation(['exercises', 'training']);
  const categories = CATEGORIES.map((category) => ({ value: category, label: t(`training:categories.${category}`) }));
  const setText = (text: string): void => onChange({ ...value, text });

  return (
    <Stack gap="sm">
      <Input
        label={t('search.label')}
        placeholder={t('search.label')}
        hideLabel
        icon="search"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={field.NAME_LENGTH}
        value={value.text}
        onChange={setText}
        accessory={
          !!value.text && (
            <IconButton icon="close-circle" ink="secondary" label={t('search.clear')} onPress={() => setText('')} />
          )
        }
      />
      <Chips
        filter
        label={t('form.category')}
        options={[{ value: null, label: t('search.all') }, ...categories]}
        value={value.category}
        onChange={(category) => onChange({ ...value, category })}
      />
    </Stack>
  );
}
