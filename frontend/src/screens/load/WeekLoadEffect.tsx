import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ACUTE_DAYS, daysBetween, workload, workloadWithout, type Session } from '@fifthset/domain';
import { formatLoad } from '../../components/load/bands';
import { WorkloadCard } from '../../components/load/WorkloadCard';
import { Text } from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import { useOwnLoad } from '../../hooks/load/useOwnLoad';

/** What one of the user's own sessions did to her last seven days. Nothing for an older one, or another's. */
export function WeekLoadEffect({ session }: { session: Pick<Session, 'id' | 'athleteId' | 'date'> }): ReactNode {
  const { t } = useTranslation('load');
  const own = useSignedInUser().id === session.athleteId;
  const { data: load } = useOwnLoad();
  if (!own || !load || daysBetween(session.date, load.today) >= ACUTE_DAYS) return null;

  const before = formatLoad(workloadWithout(load, session.id).acute);
  const after = formatLoad(workload(load, load.today).acute);

  return (
    <WorkloadCard load={load}>
      {before !== after && <Text variant="smallStrong">{t('effect', { before, after })}</Text>}
    </WorkloadCard>
  );
}
