import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isMemberOf, localDay, sessionLoad, singleInvitees, type TeamEvent } from '@fifthset/domain';
import { Card, Figures, Icon, Row, Text, type IconName } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useTeams } from '../../hooks/teams/useTeams';
import { formatDay } from '../../utils/dates';
import { formatEventTime } from '../../utils/events';
import { formatNumber } from '../../utils/numbers';
import { joinFacts } from '../../utils/text';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  if (!text) return null;

  return (
    <Row top gap="md">
      <Icon name={icon} ink="brand" />
      <Text selectable grow>
        {text}
      </Text>
    </Row>
  );
}

export function EventFacts({ event }: { event: TeamEvent }): ReactNode {
  const { t } = useTranslation('events');
  const access = useAccess();
  const { start, seriesId, location, teamIds, durationMin, plannedIntensity } = event;
  const ownTeamIds = teamIds.filter((teamId) => isMemberOf(access, teamId));
  const teams = useTeams(ownTeamIds).data ?? [];
  const otherTeams = teamIds.length - ownTeamIds.length;
  const guests = singleInvitees(event).length;

  const invited = joinFacts(
    ...teams.map(({ name }) => name),
    otherTeams > 0 && t('event.otherTeams', { count: otherTeams }),
    guests > 0 && t('event.guests', { count: guests }),
  );

  return (
    <Card>
      <Fact
        icon="calendar-outline"
        text={joinFacts(formatDay(localDay(start), 'long'), seriesId && t('event.weekly'))}
      />
      <Fact icon="time-outline" text={formatEventTime(event)} />
      <Fact icon="location-outline" text={location} />
      <Fact icon="people-outline" text={invited} />
      <Figures
        figures={[
          { caption: t('event.minutes'), value: formatNumber(durationMin) },
          { caption: t('event.intensity'), value: formatNumber(plannedIntensity) },
          { caption: t('event.plannedLoad'), value: formatNumber(sessionLoad(plannedIntensity, durationMin)) },
        ]}
      />
    </Card>
  );
}
