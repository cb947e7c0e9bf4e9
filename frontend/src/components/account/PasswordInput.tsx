import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Input, type InputProps } from '../ui';

export function PasswordInput(props: Omit<InputProps, 'label'>): ReactNode {
  const { t } = useTranslation('account');
  const [shown, setShown] = useState(false);

  return (
    <Input
      label={t('welcome.password')}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!shown}
      accessory={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          ink="secondary"
          label={t(shown ? 'welcome.hidePassword' : 'welcome.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
