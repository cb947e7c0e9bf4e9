import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@fifthset/domain';
import { InPages } from '../../components/assignments/InPages';
import { QueryView, Section } from '../../components/ui';
import { usePlanBatches } from '../../hooks/assignments/useBatches';
import { usePlan } from '../../hooks/plans/usePlans';
import { BatchCard } from './BatchCard';

const BATCHES_AT_ONCE = 5;

/** Who has one of the user's plans, and how far each of them is. Nothing until it is assigned. */
export function PlanAssignmentsSection({ planId }: { planId: string }): ReactNode {
  const { t } = useTranslation('assignments');
  const { data: plan } = usePlan(planId);
  const batches = usePlanBatches(planId);
  const failed = !!batches.error && !isRefusal(batches.error, 'noConnection');
  if (!plan || !(batches.data?.length || failed)) return null;

  return (
    <Section title={t('batch.assignedTo')}>
      <QueryView query={batches} compact>
        {(found) => (
          <InPages items={found} size={BATCHES_AT_ONCE}>
            {(shown) =>
              shown.map((batch) => (
                <BatchCard key={batch.id} batch={batch} plan={plan} startsOpen={batch === found[0]} />
              ))
            }
          </InPages>
        )}
      </QueryView>
    </Section>
  );
}
