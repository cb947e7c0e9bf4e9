import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { compareNames, mayFoundTeams, unique, type Club, type Team } from '@fifthset/domain';
import { TeamTree } from '../../components/teams/TeamTree';
import { Button, EmptyState, QueryView, Screen, Section, Text } from '../../components/ui';
import { useAccess, useSignedInUser } from '../../context/user';
import { useIsMinor } from '../../hooks/account/useIsMinor';
import { allLoaded } from '../../hooks/loadables';
import { useTeams } from '../../hooks/teams/useTeams';
import { useTeamsJoined } from '../../hooks/teams/useTeamsJoined';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDocumentsByKey } from '../../hooks/useDocuments';
import { MinorSection } from '../guardians/MinorSection';
import { NewClubSheet } from './NewClubSheet';
import { NewTeamSheet } from './NewTeamSheet';

/** One club's teams, or with no club those that stand alone. */
function ClubSection({ club, teams }: { club?: Club; teams: readonly Team[] }): ReactNode {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const access = useAccess();
  const own = teams.filter(({ clubId }) => clubId === (club?.id ?? null));
  if (!club && own.length === 0) return null;

  const manage = club && {
    label: t('club.manage'),
    spokenLabel: t('club.manageNamed', { name: club.name }),
    onPress: () => navigation.navigate('Club', { clubId: club.id }),
  };
  return (
    <Section
      title={club?.name ?? t(access.clubIds.length === 0 ? 'list.yours' : 'list.others')}
      action={club && access.adminClubIds.includes(club.id) ? manage : undefined}
    >
      <TeamTree teams={own} access={access} onOpen={(teamId) => navigation.navigate('Team', { teamId })} />
      {own.length === 0 && <Text ink="secondary">{t('club.noTeams')}</Text>}
    </Section>
  );
}

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const access = useAccess();
  const founder = mayFoundTeams(useSignedInUser(), access);
  const [creating, setCreating] = useState<'team' | 'club' | null>(null);
  const pending = useTeamsJoined(useIsMinor() ? [access.id] : [], 'pending_guardian').data ?? [];
  const tree = allLoaded({
    teams: useTeams(unique([...access.teamIds, ...access.manageTeamIds])),
    clubs: useDocumentsByKey('clubs', access.clubIds, { keep: true }),
  });

  const join = { label: t('join.title'), onPress: () => navigation.navigate('Join') };
  const newTeam = { label: t('team.new'), onPress: () => setCreating('team') };
  const close = (): void => setCreating(null);

  return (
    <Screen
      title={t('list.title')}
      actions={
        <Button variant="secondary" size="small" icon="enter-outline" label={t('list.join')} onPress={join.onPress} />
      }
      add={founder && newTeam}
    >
      <MinorSection />
      <QueryView query={tree}>
        {({ teams, clubs }) => (
          <>
            {[...clubs]
              .sort((a, b) => compareNames(a.name, b.name))
              .map((club) => (
                <ClubSection key={club.id} club={club} teams={teams} />
              ))}
            <ClubSection teams={teams} />
            {teams.length + clubs.length + pending.length === 0 && (
              <EmptyState
                icon="people-outline"
                title={t('list.empty')}
                text={t(founder ? 'list.emptyCoach' : 'list.emptyAthlete')}
                action={founder ? { ...newTeam, label: t('list.create'), variant: 'outline' } : join}
              />
            )}
            {founder && (
              <Button variant="quiet" icon="shield-outline" label={t('club.new')} onPress={() => setCreating('club')} />
            )}
          </>
        )}
      </QueryView>
      {creating === 'team' && (
        <NewTeamSheet
          clubs={tree.data?.clubs.filter(({ id }) => access.adminClubIds.includes(id)) ?? []}
          onClose={close}
        />
      )}
      {creating === 'club' && <NewClubSheet onClose={close} />}
    </Screen>
  );
}
