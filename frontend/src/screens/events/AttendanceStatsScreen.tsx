import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { periodStart, tallyAttendance, type Day } from '@fifthset/domain';
import { TallyCard } from '../../components/events/TallyCard';
import { TeamChips } from '../../components/teams/TeamChips';
import { DateInput, QueryList, Row, Screen, Text } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useAttendanceSheets } from '../../hooks/events/useAttendanceSheets';
import { useTeamAthletes } from '../../hooks/events/useRoster';
import { allLoaded, mapLoadable } from '../../hooks/loadables';
import { useTeams } from '../../hooks/teams/useTeams';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';
import { NoTeamScreen } from './NoTeamScreen';

export function AttendanceStatsScreen({ navigation, route: { params } }: ScreenProps<'AttendanceStats'>): ReactNode {
  const { t } = useTranslation('events');
  const { coachTeamIds } = useAccess();
  const today = useToday();
  const [from, setFrom] = useState<Day | null>(periodStart('quarter', today));
  const [to, setTo] = useState<Day | null>(today);

  const teams = useTeams(coachTeamIds);
  const team = teams.data?.find(({ id }) => id === params?.teamId) ?? teams.data?.[0];
  const teamIds = team ? [team.id] : [];
  const found = allLoaded({
    teams,
    athletes: useTeamAthletes(teamIds),
    sheets: useAttendanceSheets(teamIds, from ?? periodStart('all', today), to ?? today),
  });
  const { athletes = [], sheets = [] } = found.data ?? {};
  const athleteIds = athletes.map(({ id }) => id);
  if (coachTeamIds.length === 0) return <NoTeamScreen title={t('stats.title')} />;

  return (
    <Screen title={t('stats.title')} scroll={false}>
      <QueryList
        query={mapLoadable(found, () => athletes)}
        header={
          <>
            <TeamChips teams={teams.data} value={team?.id} onChange={(teamId) => navigation.setParams({ teamId })} />
            <Row top>
              <DateInput label={t('stats.from')} value={from} onChange={setFrom} max={today} grow />
              <DateInput
                label={t('stats.to')}
                value={to}
                onChange={setTo}
                error={from && to && to < from ? t('stats.backwards') : undefined}
                grow
              />
            </Row>
            {team && athletes.length > 0 && (
              <TallyCard total name={team.name} tally={tallyAttendance(sheets, athleteIds)} />
            )}
          </>
        }
        footer={
          athletes.length > 0 && (
            <Text variant="small" ink="secondary">
              {t('stats.about')}
            </Text>
          )
        }
        empty={{ icon: 'people-outline', ...t('noAthletes', { returnObjects: true }) }}
        renderItem={({ id, name }) => <TallyCard name={name} tally={tallyAttendance(sheets, [id])} />}
      />
    </Screen>
  );
}
