import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { countTicks, tickRemaining } from '@fifthset/domain';
import { Notice } from '../../components/ui';
import type { LogEditor } from '../../hooks/workouts/logEditor';
import { describeUnticked } from '../../utils/workouts';

/** Names the sets that would not count, and offers to tick those that have their values. */
export function UntickedSets({ editor }: { editor: LogEditor }): ReactNode {
  const { t } = useTranslation('workouts');
  const log = useStore(editor.store, (state) => state.log);
  const unticked = describeUnticked(log);
  if (!unticked) return null;

  const canTick = countTicks(tickRemaining(log)).done > countTicks(log).done;
  const tickAll = { label: t('finish.tickAll'), onPress: (): void => editor.change(tickRemaining) };
  return (
    <Notice tone="caution" text={unticked.title} detail={unticked.message} action={canTick ? tickAll : undefined} />
  );
}
