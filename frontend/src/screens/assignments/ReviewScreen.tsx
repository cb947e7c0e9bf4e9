import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, dayRange, daysBetween, mondayOf, type Team } from '@fifthset/domain';
import { CompletionCard } from '../../components/assignments/CompletionCard';
import { Grid } from '../../components/assignments/Grid';
import { ReviewHeadings, ReviewRow, useReviewColumns } from '../../components/assignments/ReviewRows';
import { TeamChips } from '../../components/teams/TeamChips';
import { EmptyState, IconButton, Pager, QueryView, Screen } from '../../components/ui';
import { useAccess } from '../../context/user';
import { completionAcross } from '../../hooks/assignments/athleteWork';
import { useReview } from '../../hooks/assignments/useReview';
import { mapLoadable } from '../../hooks/loadables';
import { useTeams } from '../../hooks/teams/useTeams';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';
import { formatDaySpan } from '../../utils/assignments';
import { TeamBatches } from './TeamBatches';

function TeamWeek({ team, teamChips }: { team: Team; teamChips: ReactNode }): ReactNode {
  const { t } = useTranslation('assignments');
  const navigation = useAppNavigation();
  const today = useToday();
  const [monday, setMonday] = useState(() => mondayOf(today));
  const review = useReview(team, monday);
  const rows = review.data ?? [];
  const completion = completionAcross(rows);
  const columns = useReviewColumns(dayRange(monday, addDays(monday, 6)), rows);
  const weeksAhead = daysBetween(mondayOf(today), monday) / 7;

  const header = (
    <>
      {teamChips}
      <Pager
        title={formatDaySpan(monday, addDays(monday, 6))}
        detail={t(weeksAhead < 0 ? 'review.weeksAgo' : 'review.weeksAhead', { count: Math.abs(weeksAhead) })}
        previous={{ label: t('review.previous'), onPress: () => setMonday(addDays(monday, -7)) }}
        next={{ label: t('review.next'), onPress: () => setMonday(addDays(monday, 7)) }}
      />
      {completion.total > 0 && <CompletionCard completion={completion} />}
    </>
  );

  return (
    <Grid
      query={mapLoadable(review, (all) => (completion.total > 0 ? all : all.filter(({ undated }) => undated > 0)))}
      header={header}
      headings={<ReviewHeadings {...columns} today={today} />}
      renderRow={(athlete) => (
        <ReviewRow
          {...columns}
          athlete={athlete}
          onOpenAthlete={() => navigation.navigate('Schedule', { athleteId: athlete.id })}
          onOpen={(assignmentId) => navigation.navigate('Assignment', { assignmentId })}
        />
      )}
      empty={{
        icon: 'calendar-outline',
        title: t('review.empty'),
        text: t('review.emptyHelp', { team: team.name }),
        action: { label: t('toPlans'), onPress: () => navigation.popTo('Tabs', { screen: 'Training' }) },
      }}
      footer={<TeamBatches team={team} />}
    />
  );
}

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation('assignments');
  const teams = useTeams(useAccess().coachTeamIds);
  const team = teams.data?.find(({ id }) => id === route.params?.teamId) ?? teams.data?.[0];

  const teamChips = (
    <TeamChips teams={teams.data} value={team?.id} onChange={(teamId) => navigation.setParams({ teamId })} />
  );
  const toMaxes = team && (
    <IconButton
      icon="barbell-outline"
      label={t('maxes.title')}
      onPress={() => navigation.navigate('WorkingMaxes', { teamId: team.id })}
    />
  );
  const toTeams = { label: t('review.toTeams'), onPress: () => navigation.popTo('Tabs', { screen: 'Teams' }) };

  return (
    <Screen
      title={t('review.title')}
      subtitle={teams.data?.length === 1 && team?.name}
      actions={toMaxes}
      scroll={!team}
      wide
    >
      <QueryView query={teams}>
        {() =>
          team ? (
            <TeamWeek team={team} teamChips={teamChips} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('review.noTeam')}
              text={t('review.noTeamHelp')}
              action={toTeams}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
