import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Club } from '@fifthset/domain';
import { Chips } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequestId } from '../../hooks/useRequestId';
import { NameSheet } from './NameSheet';

/** `clubs` are those that the team may be put in. */
export function NewTeamSheet({ clubs, onClose }: { clubs: readonly Club[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation('teams');
  const { call } = useServices();
  const navigation = useAppNavigation();
  const requestId = useRequestId();
  const [clubId, setClubId] = useState(clubs[0]?.id ?? null);
  const options = [
    ...clubs.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('club.none') },
  ];

  async function create(name: string): Promise<void> {
    const { id } = await call('createTeam', { requestId, name, clubId });
    navigation.navigate('Team', { teamId: id });
  }

  return (
    <NameSheet of="team" onSave={create} onClose={onClose}>
      {clubs.length > 0 && <Chips label={t('club.title')} options={options} value={clubId} onChange={setClubId} />}
    </NameSheet>
  );
}
