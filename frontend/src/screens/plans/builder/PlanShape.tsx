import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { lighterWeeksOf, MAX_PLAN_DAYS } from '@fifthset/domain';
import { ListRow, RowGroup } from '../../../components/ui';
import { useDayEdits } from '../../../hooks/plans/useDayEdits';
import type { BuilderStore } from '../../../types/plans';
import { joinFacts } from '../../../utils/text';
import { WeeksSheet } from './WeeksSheet';

/** The ways to grow a workout into a block: more days and more weeks. They wait until there is a workout. */
export function PlanShape({ store }: { store: BuilderStore }): ReactNode {
  const { t } = useTranslation('plans');
  const { add } = useDayEdits(store);
  const [open, setOpen] = useState(false);
  const { weeks, lighter, days, started } = useStore(
    store,
    useShallow(({ draft }) => ({
      weeks: draft.weeks,
      lighter: lighterWeeksOf(draft).length,
      days: draft.days.length,
      started: draft.days.some(({ items }) => items.length > 0),
    })),
  );
  if (!started) return null;

  return (
    <>
      <RowGroup>
        {days < MAX_PLAN_DAYS && (
          <ListRow
            icon="add-circle-outline"
            title={t('day.add')}
            detail={t('day.addDetail', { count: days })}
            chevron={false}
            onPress={add}
          />
        )}
        <ListRow
          icon="trending-up-outline"
          title={t('weeks.title')}
          detail={joinFacts(
            t('count.weeks', { count: weeks }),
            lighter > 0 && t('weeks.lighterCount', { count: lighter }),
          )}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {open && <WeeksSheet store={store} onClose={() => setOpen(false)} />}
    </>
  );
}
