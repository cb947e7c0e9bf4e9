import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GuardianLink } from '@fifthset/domain';
import { Avatar, IconTile, ListRow, Menu, RowGroup } from '../../components/ui';
import { useServices } from '../../context/services';
import { useTeamsJoined } from '../../hooks/teams/useTeamsJoined';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { firstName, joinFacts } from '../../utils/text';

export function WardCard({
  link: { id, minorId: athleteId, minorName, sharesHealth },
}: {
  link: GuardianLink;
}): ReactNode {
  const { t } = useTranslation('guardians');
  const { call } = useServices();
  const { navigate } = useAppNavigation();
  const teams = useTeamsJoined([athleteId], 'active').data?.map(({ teamName }) => teamName);
  const name = firstName(minorName);

  const stepDown = useConfirmedAction(
    () => t('ward.stepDown', { name, returnObjects: true }),
    () => call('revokeGuardianLink', { linkId: id }),
  );

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={minorName} />}
        title={minorName}
        detail={teams && (joinFacts(...teams) || t('ward.noTeam'))}
        control={
          <Menu
            label={t('ward.options', { name })}
            title={minorName}
            items={[
              {
                label: t('ward.stepDown.confirm'),
                icon: 'person-remove-outline',
                destructive: true,
                onPress: stepDown.run,
              },
            ]}
          />
        }
      />
      <ListRow
        leading={<IconTile name="calendar-outline" />}
        title={t('ward.schedule')}
        onPress={() => navigate('Schedule', { athleteId })}
      />
      {sharesHealth ? (
        <ListRow
          leading={<IconTile name="pulse-outline" />}
          title={t('ward.health')}
          onPress={() => navigate('AthleteLoad', { athleteId })}
        />
      ) : (
        <ListRow
          leading={<IconTile name="lock-closed-outline" tone="neutral" />}
          title={t('ward.health')}
          detail={t('ward.notShared', { name })}
        />
      )}
    </RowGroup>
  );
}
