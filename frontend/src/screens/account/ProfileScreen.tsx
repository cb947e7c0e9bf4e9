import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { userSchema } from '@fifthset/domain';
import { Field, Input, ListRow, RowGroup, Screen, SubmitButton, Text } from '../../components/ui';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';
import { useAppForm } from '../../hooks/useAppForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../types/routes';
import { formatDay } from '../../utils/dates';

const editableSchema = userSchema.pick({ displayName: true });

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { documents } = useServices();
  const user = useSignedInUser();

  const form = useAppForm(editableSchema, { displayName: user.displayName }, (changes) =>
    documents.patch('users', user.id, changes).then(navigation.goBack),
  );
  useDiscardGuard(form);

  return (
    <Screen title={t('profile.title')} footer={<SubmitButton form={form} size="large" label={t('common:save')} />}>
      <Field
        form={form}
        name="displayName"
        as={Input}
        label={t('firstRun.name')}
        hint={t('profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
      <RowGroup>
        <ListRow icon="mail-outline" title={t('welcome.email')} detail={user.email} />
        <ListRow icon="gift-outline" title={t('firstRun.birthDate')} detail={formatDay(user.birthDate, 'withYear')} />
        <ListRow
          icon="person-outline"
          title={t('profile.role')}
          detail={t(`roles.${user.guardianFirst ? 'guardian' : user.role}`)}
        />
        <ListRow icon="globe-outline" title={t('profile.timeZone')} detail={user.timeZone.replace(/_/g, ' ')} />
      </RowGroup>
      <Text variant="small" ink="secondary">
        {t('profile.fixed')}
      </Text>
    </Screen>
  );
}
