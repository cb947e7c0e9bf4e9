import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '@fifthset/domain';
import { QueryView, Section } from '../../components/ui';
import { useTeamBatches } from '../../hooks/assignments/useBatches';
import { BatchCard } from './BatchCard';

/** The plans running in a team, whichever of its coaches assigned them. */
export function TeamBatches({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation('assignments');
  const batches = useTeamBatches(team);
  if (batches.data?.length === 0) return null;

  return (
    <Section title={t('batch.running')}>
      <QueryView query={batches} skeleton={[96]} compact>
        {(running) => running.map((batch) => <BatchCard key={batch.id} batch={batch} />)}
      </QueryView>
    </Section>
  );
}
