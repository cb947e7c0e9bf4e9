import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import { useToday } from '../../hooks/useNow';
import { LoadDashboard } from './LoadDashboard';

export function OwnLoad(): ReactNode {
  const { t } = useTranslation('load');

  return (
    <Screen title={t('mine')}>
      <LoadDashboard athleteId={useSignedInUser().id} today={useToday()} />
    </Screen>
  );
}
