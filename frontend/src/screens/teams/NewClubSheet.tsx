import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequestId } from '../../hooks/useRequestId';
import { NameSheet } from './NameSheet';

export function NewClubSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('teams');
  const { call } = useServices();
  const navigation = useAppNavigation();
  const requestId = useRequestId();

  async function create(name: string): Promise<void> {
    const { id } = await call('createClub', { requestId, name });
    navigation.navigate('Club', { clubId: id });
  }

  return (
    <NameSheet of="club" onSave={create} onClose={onClose}>
      <Text variant="small" ink="secondary">
        {t('club.about')}
      </Text>
    </NameSheet>
  );
}
