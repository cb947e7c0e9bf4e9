import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCoachOf, isManagerOf, isMemberOf, type Club, type Team } from '@fifthset/domain';
import { Menu, type MenuItem } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAccess } from '../../context/user';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useDocumentsByKey } from '../../hooks/useDocuments';
import { NameSheet } from './NameSheet';

export function TeamMenu({ team: { id: teamId, name, clubId, parentTeamId } }: { team: Team }): ReactNode {
  const { t } = useTranslation('teams');
  const { call } = useServices();
  const navigation = useAppNavigation();
  const access = useAccess();
  const ownClubs = useDocumentsByKey('clubs', access.adminClubIds).data ?? [];
  const [renaming, setRenaming] = useState(false);

  const kind = parentTeamId ? 'subgroups' : 'team';
  const manages = isManagerOf(access, teamId);
  const managesTeam = manages && !parentTeamId;
  const mayLeave = isMemberOf(access, teamId) && !(parentTeamId && isCoachOf(access, teamId));

  const end = useConfirmedAction(
    (how: 'leave' | 'delete') => t(`${kind}.${how}`, { name, returnObjects: true }),
    (how) => call(`${how}Team`, { teamId }).then(navigation.goBack),
  );
  const moving = clubId ? 'team.outOfClub' : 'team.intoClub';
  const move = useConfirmedAction(
    (club: Club) => ({ ...t(`${moving}.question`, { club: club.name, returnObjects: true }), destructive: false }),
    (club) => call('moveTeam', { teamId, clubId: clubId ? null : club.id }),
  );

  const moves = ownClubs
    .filter(({ id }) => managesTeam && (clubId === null || id === clubId))
    .map((club): MenuItem => ({
      label: t(`${moving}.action`, { club: club.name }),
      icon: 'shield-outline',
      onPress: () => move.run(club),
    }));

  return (
    <>
      <Menu
        label={t(`${kind}.options`)}
        title={name}
        items={[
          managesTeam && { label: t('team.rename'), icon: 'create-outline', onPress: () => setRenaming(true) },
          ...moves,
          mayLeave && {
            label: t(`${kind}.leave.confirm`),
            icon: 'exit-outline',
            destructive: true,
            onPress: () => end.run('leave'),
          },
          manages && {
            label: t(`${kind}.delete.confirm`),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => end.run('delete'),
          },
        ]}
      />
      {renaming && (
        <NameSheet
          of="team"
          name={name}
          onSave={(next) => call('renameTeam', { teamId, name: next })}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
