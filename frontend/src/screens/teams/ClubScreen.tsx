import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isManagerOf, isMemberOf } from '@fifthset/domain';
import { TeamTree } from '../../components/teams/TeamTree';
import { Menu, QueryView, RecordView, Screen, Section, Text } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAccess } from '../../context/user';
import { useTeams } from '../../hooks/teams/useTeams';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useDocument } from '../../hooks/useDocuments';
import type { ScreenProps } from '../../types/routes';
import { ClubStaffSection } from './ClubStaffSection';
import { NameSheet } from './NameSheet';
import { NewTeamSheet } from './NewTeamSheet';

export function ClubScreen({ route, navigation }: ScreenProps<'Club'>): ReactNode {
  const { clubId } = route.params;
  const { t } = useTranslation('teams');
  const { call } = useServices();
  const access = useAccess();
  const query = useDocument('clubs', clubId);
  const teams = useTeams(query.data?.teamIds.filter((id) => isManagerOf(access, id) || isMemberOf(access, id)) ?? []);
  const [sheet, setSheet] = useState<'rename' | 'newTeam' | null>(null);
  const isAdmin = access.adminClubIds.includes(clubId);
  const name = query.data?.name ?? t('club.title');
  const close = (): void => setSheet(null);

  const remove = useConfirmedAction(
    () => t('club.delete', { name, returnObjects: true }),
    () => call('deleteClub', { clubId }).then(navigation.goBack),
  );
  const menu = (
    <Menu
      label={t('club.options')}
      title={name}
      items={[
        { label: t('club.rename'), icon: 'create-outline', onPress: () => setSheet('rename') },
        { label: t('club.delete.confirm'), icon: 'trash-outline', destructive: true, onPress: remove.run },
      ]}
    />
  );

  return (
    <Screen title={name} actions={isAdmin && query.data && menu}>
      <RecordView query={query}>
        {(club) => (
          <>
            <Section
              title={t('list.title')}
              action={isAdmin ? { icon: 'add', label: t('team.new'), onPress: () => setSheet('newTeam') } : undefined}
            >
              <QueryView query={teams} compact>
                {(found) => (
                  <TeamTree
                    teams={found}
                    access={access}
                    onOpen={(teamId) => navigation.navigate('Team', { teamId })}
                  />
                )}
              </QueryView>
              {club.teamIds.length === 0 && <Text ink="secondary">{t('club.noTeams')}</Text>}
            </Section>
            {isAdmin && <ClubStaffSection club={club} />}
            {sheet === 'newTeam' && <NewTeamSheet clubs={[club]} onClose={close} />}
            {sheet === 'rename' && (
              <NameSheet
                of="club"
                name={name}
                onSave={(next) => call('renameClub', { clubId, name: next })}
                onClose={close}
              />
            )}
          </>
        )}
      </RecordView>
    </Screen>
  );
}
