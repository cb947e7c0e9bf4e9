import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, Notice, RowGroup, Screen, Section, type IconName } from '../../components/ui';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';
import { useIsMinor } from '../../hooks/account/useIsMinor';
import { useSignOut } from '../../hooks/account/useSignOut';
import type { ScreenProps } from '../../types/routes';
import { NotificationsSection } from './NotificationsSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation('account');
  const { media } = useServices();
  const user = useSignedInUser();
  const minor = useIsMinor();
  const signOut = useSignOut();

  const rowTo = (route: 'Guardians' | 'GuardianHome' | 'Sync' | 'Export', icon: IconName): ReactNode => (
    <ListRow
      icon={icon}
      {...t(`settings.rows.${route}`, { returnObjects: true })}
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <Screen title={t('settings.title')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          detail={user.email}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      <RowGroup>{rowTo(minor ? 'Guardians' : 'GuardianHome', 'shield-checkmark-outline')}</RowGroup>
      <NotificationsSection />
      <Section title={t('settings.data')}>
        <RowGroup>
          {rowTo('Sync', 'cloud-upload-outline')}
          {rowTo('Export', 'download-outline')}
        </RowGroup>
        {!media && <Notice icon="image-outline" text={t('settings.noMedia')} />}
      </Section>
      <Section title={t('settings.account')}>
        <RowGroup>
          <ListRow icon="log-out-outline" title={t('signOut.action')} chevron={false} onPress={signOut.run} />
          <ListRow
            icon="trash-outline"
            title={t('deletion.title')}
            destructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
