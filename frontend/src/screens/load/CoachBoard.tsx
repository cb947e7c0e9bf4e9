import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { searchBoard } from '@fifthset/domain';
import { AthleteLoadRow } from '../../components/load/AthleteLoadRow';
import { BandCounts } from '../../components/load/BandCounts';
import { TeamChips } from '../../components/teams/TeamChips';
import { Button, IconButton, QueryList, Screen, SearchInput, type EmptyStateProps } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useCoachBoard } from '../../hooks/load/useCoachBoard';
import { mapLoadable } from '../../hooks/loadables';
import { useTeams } from '../../hooks/teams/useTeams';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MissingAttendanceNotice } from '../events/MissingAttendanceNotice';
import { StaleNotice } from './StaleNotice';

/** More athletes than one team has. */
const SEARCH_FROM = 20;

export function CoachBoard(): ReactNode {
  const { t } = useTranslation('load');
  const navigation = useAppNavigation();
  const access = useAccess();
  const { data: teams = [] } = useTeams(access.coachTeamIds);
  const [chosenTeamId, setChosenTeamId] = useState<string>();
  const [typed, setTyped] = useState('');

  const teamId = access.coachTeamIds.find((id) => id === chosenTeamId);
  const squad = mapLoadable(useCoachBoard(), (rows) =>
    rows.filter(({ summary }) => !teamId || summary.teamIds.includes(teamId)),
  );
  const found = mapLoadable(squad, (rows) => searchBoard(rows, typed));
  const open = useCallback((athleteId: string) => navigation.navigate('AthleteLoad', { athleteId }), [navigation]);

  const empty: EmptyStateProps = typed
    ? { icon: 'search-outline', ...t('board.noMatch', { returnObjects: true }) }
    : {
        icon: 'people-outline',
        ...t('board.empty', { returnObjects: true }),
        action: { label: t('board.toTeams'), onPress: () => navigation.navigate('Tabs', { screen: 'Teams' }) },
      };

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <>
          <Button variant="secondary" size="small" label={t('mine')} onPress={() => open(access.id)} />
          <IconButton
            variant="raised"
            icon="notifications-outline"
            label={t('alerts.title')}
            onPress={() => navigation.navigate('Alerts')}
          />
        </>
      }
    >
      <QueryList
        query={found}
        skeleton={[128, 128, 128]}
        empty={empty}
        header={
          <>
            <TeamChips teams={teams} other={t('board.allTeams')} value={teamId} onChange={setChosenTeamId} />
            {squad.data && <StaleNotice />}
            <MissingAttendanceNotice teamId={teamId} />
            {!!squad.data?.length && <BandCounts rows={squad.data} />}
            {(!!typed || (squad.data?.length ?? 0) >= SEARCH_FROM) && (
              <SearchInput label={t('board.search')} value={typed} onChange={setTyped} />
            )}
          </>
        }
        renderItem={({ summary, today }) => <AthleteLoadRow summary={summary} today={today} onOpen={open} />}
      />
    </Screen>
  );
}
