import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signInSchema } from '@fifthset/domain';
import { PasswordInput } from '../../components/account/PasswordInput';
import { Button, Field, ListRow, RowGroup, Screen, SubmitButton } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useWards } from '../../hooks/guardians/useGuardianLinks';
import { useAppForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../types/routes';

const passwordSchema = signInSchema.pick({ password: true });

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation('account');
  const { manageTeamIds, adminClubIds } = useAccess();
  const isGuardian = !!useWards().data?.length;
  const deleteAccount = useDeleteAccount();
  const form = useAppForm(passwordSchema, { password: '' }, ({ password }) => deleteAccount(password));
  const effects = t('deletion.effects', { returnObjects: true });

  return (
    <Screen
      title={t('deletion.title')}
      footer={<SubmitButton form={form} variant="danger" size="large" label={t('deletion.action')} />}
    >
      <RowGroup>
        <ListRow icon="trash-outline" {...effects.records} />
        <ListRow icon="chatbubbles-outline" {...effects.messages} />
        {manageTeamIds.length + adminClubIds.length > 0 && <ListRow icon="people-outline" {...effects.teams} />}
        {isGuardian && <ListRow icon="shield-outline" {...effects.wards} />}
      </RowGroup>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('deletion.export')}
        onPress={() => navigation.navigate('Export')}
      />
      <Field
        form={form}
        name="password"
        as={PasswordInput}
        hint={t('deletion.passwordHint')}
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
