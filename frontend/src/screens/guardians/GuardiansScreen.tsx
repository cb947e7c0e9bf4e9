import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryList, Screen, Text } from '../../components/ui';
import { useIsMinor } from '../../hooks/account/useIsMinor';
import { useOwnGuardians } from '../../hooks/guardians/useGuardianLinks';
import { InviteGuardianButton } from './InviteGuardianButton';
import { OwnGuardianCard } from './OwnGuardianCard';

export function GuardiansScreen(): ReactNode {
  const { t } = useTranslation('guardians');
  const links = useOwnGuardians();

  if (!useIsMinor()) {
    return (
      <Screen title={t('own.title')}>
        <EmptyState icon="shield-checkmark-outline" title={t('own.adult')} text={t('own.adultHelp')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('own.title')} scroll={false} footer={<InviteGuardianButton size="large" />}>
      <QueryList
        query={links}
        header={<Text ink="secondary">{t('own.about')}</Text>}
        empty={{ icon: 'shield-checkmark-outline', title: t('own.empty'), text: t('own.emptyHelp') }}
        skeleton={[130]}
        renderItem={(link) => <OwnGuardianCard link={link} />}
      />
    </Screen>
  );
}
