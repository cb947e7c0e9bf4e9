import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { workload } from '@fifthset/domain';
import { WeekBars } from '../../components/load/WeekBars';
import { WorkloadCard } from '../../components/load/WorkloadCard';
import { Section } from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import { useOwnLoad } from '../../hooks/load/useOwnLoad';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function WeekLoadSection(): ReactNode {
  const { t } = useTranslation('load');
  const navigation = useAppNavigation();
  const athleteId = useSignedInUser().id;
  const { data: load } = useOwnLoad();
  if (!load || workload(load, load.today).chronic === 0) return null;

  return (
    <Section
      title={t('home.week')}
      action={{ label: t('mine'), onPress: () => navigation.navigate('AthleteLoad', { athleteId }) }}
    >
      <WorkloadCard load={load}>
        <WeekBars load={load} />
      </WorkloadCard>
    </Section>
  );
}
