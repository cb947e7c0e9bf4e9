import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { countTicks, currentRow, findRow, MINUTE_MS, readRow } from '@fifthset/domain';
import { DockStatus } from '../../components/workouts/DockStatus';
import { useNow } from '../../hooks/useNow';
import type { LogEditor } from '../../hooks/workouts/logEditor';
import { formatSet } from '../../utils/sets';
import { nameRow } from '../../utils/workouts';
import { DockButtons } from './DockButtons';
import { Steppers } from './Steppers';

/** Often enough that no second of the countdown looks longer than another. */
const CLOCK_STEP_MS = 250;

function Status({ editor }: { editor: LogEditor }): ReactNode {
  const { t } = useTranslation('workouts');
  const log = useStore(editor.store, (state) => state.log);
  const cell = useStore(editor.view, (view) => view.cell);
  const now = useNow(log.timer ? CLOCK_STEP_MS : MINUTE_MS);

  const { done, total } = countTicks(log);
  const state = { timer: log.timer, now, shareDone: done / total };
  const inHand = cell ?? log.timer?.hold;
  const shown = (inHand && findRow(log, inHand)) ?? currentRow(log);
  if (!shown) return <DockStatus {...state} title={t('dock.allDoneHelp')} detail={t('dock.allDone')} />;

  const name = nameRow(shown);
  const detail = formatSet(readRow(shown.item.exercise, shown.row).values) || t('dock.noValues');
  return <DockStatus {...state} title={inHand ? name : t('dock.next', { name })} detail={detail} />;
}

/** The one pinned bar, within reach of a thumb. It keeps its height in every state, so the list never jumps. */
export function LiveDock({ editor, onFinish }: { editor: LogEditor; onFinish: () => void }): ReactNode {
  return (
    <>
      <Status editor={editor} />
      <Steppers editor={editor}>
        <DockButtons editor={editor} onFinish={onFinish} />
      </Steppers>
    </>
  );
}
