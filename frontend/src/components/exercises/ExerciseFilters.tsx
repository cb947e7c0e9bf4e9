import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '@fifthset/domain';
import type { ExerciseFilter } from '../../types/exercises';
import { Chips, SearchInput, Stack } from '../ui';

interface Props {
  value: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
}

export function ExerciseFilters({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation(['exercises', 'training']);
  const categories = CATEGORIES.map((category) => ({ value: category, label: t(`training:categories.${category}`) }));

  return (
    <Stack gap="sm">
      <SearchInput label={t('search.label')} value={value.text} onChange={(text) => onChange({ ...value, text })} />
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
