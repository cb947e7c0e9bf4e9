import type { ReactNode } from 'react';
import type { Plan } from '@fifthset/domain';
import { IconTile, ListRow, RowGroup } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatPlanSize } from '../../utils/plans';
import { PlanMenu } from './PlanMenu';

export function PlanRow({ plan }: { plan: Plan }): ReactNode {
  const navigation = useAppNavigation();

  return (
    <RowGroup>
      <ListRow
        leading={plan.archived ? <IconTile name="archive-outline" tone="neutral" /> : <IconTile name="barbell" />}
        title={plan.name}
        detail={formatPlanSize(plan)}
        control={<PlanMenu plan={plan} />}
        onPress={() => navigation.navigate('Plan', { planId: plan.id })}
      />
    </RowGroup>
  );
}
