import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BASELINE_DAYS, daysUntilRatio, type Day } from '@fifthset/domain';
import { WorkloadCard } from '../../components/load/WorkloadCard';
import { Button, ProgressBar, QueryView, Text } from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import { useAthleteLoad } from '../../hooks/load/useAthleteLoad';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { WellnessTrendsSection } from '../wellness/WellnessTrendsSection';
import { AthleteLinks } from './AthleteLinks';
import { LoadCharts } from './LoadCharts';

export const DASHBOARD_SKELETON = [190, 72, 360];

/** One athlete's load, the same for her, her coaches and a guardian. `children` go in the first card. */
export function LoadDashboard({
  athleteId,
  today,
  children,
}: PropsWithChildren<{ athleteId: string; today: Day }>): ReactNode {
  const { t } = useTranslation('load');
  const navigation = useAppNavigation();
  const own = useSignedInUser().id === athleteId;
  const query = useAthleteLoad(athleteId, today);

  return (
    <QueryView query={query} skeleton={DASHBOARD_SKELETON}>
      {(load) => {
        const daysLeft = daysUntilRatio(load, today);

        return (
          <>
            <WorkloadCard load={load}>
              {!!daysLeft && <ProgressBar label={t('baseline')} share={1 - daysLeft / BASELINE_DAYS} />}
              {own && daysLeft === null && (
                <>
                  <Text variant="small">{t('start.help')}</Text>
                  <Button label={t('start.action')} icon="add" onPress={() => navigation.navigate('Activity')} />
                </>
              )}
              {children}
            </WorkloadCard>
            <AthleteLinks athleteId={athleteId} />
            {daysLeft !== null && <LoadCharts athleteId={athleteId} today={today} />}
            <WellnessTrendsSection athleteId={athleteId} today={today} />
          </>
        );
      }}
    </QueryView>
  );
}
