import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../components/ui';
import { useGuardianInvites, useWards } from '../../hooks/guardians/useGuardianLinks';
import { useTeamsJoined } from '../../hooks/teams/useTeamsJoined';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinFacts } from '../../utils/text';

/** Leads a coach or an athlete who is also a parent to Guardian Home. */
export function GuardianSection(): ReactNode {
  const { t } = useTranslation('guardians');
  const navigation = useAppNavigation();
  const wards = useWards().data ?? [];
  const invites = useGuardianInvites().data ?? [];
  const requests =
    useTeamsJoined(
      wards.map(({ minorId }) => minorId),
      'pending_guardian',
    ).data ?? [];
  if (wards.length + invites.length === 0) return null;

  const count = invites.length + requests.length;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile name="shield-checkmark-outline" tone={count > 0 ? 'caution' : 'accent'} />}
        title={t('home.title')}
        detail={count > 0 ? t('home.waiting', { count }) : joinFacts(...wards.map(({ minorName }) => minorName))}
        onPress={() => navigation.navigate('GuardianHome')}
      />
    </RowGroup>
  );
}
