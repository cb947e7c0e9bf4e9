import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { countTicks, SECOND_MS } from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import { useNow } from '../../hooks/useNow';
import { formatClock } from '../../utils/numbers';
import { joinFacts } from '../../utils/text';

/** `12:04 · 3 of 12 sets`, as text for inside a `Text`. */
export function LiveProgress({ startedAt }: { startedAt: number }): ReactNode {
  const { t } = useTranslation('workouts');
  const now = useNow();
  const { done, total } = useStore(
    useWorkspace().stores.liveWorkout,
    useShallow(({ log }) => countTicks(log)),
  );

  return joinFacts(formatClock((now - startedAt) / SECOND_MS), total > 0 && t('live.progress', { done, count: total }));
}
