import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { guardianInviteSchema } from '@fifthset/domain';
import { EmailInput } from '../../components/account/EmailInput';
import { Button, EmptyState, Field, QueryList, Screen, Sheet, SubmitButton, Text } from '../../components/ui';
import { useServices } from '../../context/services';
import { useIsMinor } from '../../hooks/account/useIsMinor';
import { useOwnGuardians } from '../../hooks/guardians/useGuardianLinks';
import { useAppForm } from '../../hooks/useAppForm';
import { OwnGuardianCard } from './OwnGuardianCard';

function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('guardians');
  const { call } = useServices();
  const form = useAppForm(guardianInviteSchema, { email: '' }, (invite) =>
    call('inviteGuardian', invite).then(onClose),
  );

  return (
    <Sheet title={t('own.invite')} onClose={onClose} footer={<SubmitButton form={form} label={t('own.create')} />}>
      <Field
        form={form}
        name="email"
        as={EmailInput}
        label={t('own.email')}
        hint={t('own.emailHint')}
        autoFocus
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}

export function GuardiansScreen(): ReactNode {
  const { t } = useTranslation('guardians');
  const links = useOwnGuardians();
  const [inviting, setInviting] = useState(false);

  if (!useIsMinor()) {
    return (
      <Screen title={t('own.title')}>
        <EmptyState icon="shield-checkmark-outline" title={t('own.adult')} text={t('own.adultHelp')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('own.title')}
      scroll={false}
      footer={<Button size="large" label={t('own.invite')} onPress={() => setInviting(true)} />}
    >
      <QueryList
        query={links}
        header={<Text ink="secondary">{t('own.about')}</Text>}
        empty={{ icon: 'shield-checkmark-outline', title: t('own.empty'), text: t('own.emptyHelp') }}
        skeleton={[130]}
        renderItem={(link) => <OwnGuardianCard link={link} />}
      />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
