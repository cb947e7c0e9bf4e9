import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { field } from '@fifthset/domain';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchInput({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Input
      label={label}
      placeholder={label}
      hideLabel
      icon="search"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={field.NAME_LENGTH}
      value={value}
      onChange={onChange}
      accessory={
        !!value && (
          <IconButton icon="close-circle" ink="secondary" label={t('clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
