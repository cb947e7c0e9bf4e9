import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  adjustRest,
  currentRow,
  REST_STEP_SEC,
  rowKey,
  startRest,
  stopHold,
  stopTimer,
  workoutPhase,
  type PlacedRow,
  type WorkoutPhase,
} from '@fifthset/domain';
import { Button, Row, type ButtonProps } from '../../components/ui';
import type { LogEditor } from '../../hooks/workouts/logEditor';
import { formatSeconds } from '../../utils/sets';

/** What the athlete can do right now. A double tap on Skip lands on Rest, and never on the button that logs a set. */
export function DockButtons({ editor, onFinish }: { editor: LogEditor; onFinish: () => void }): ReactNode {
  const { t } = useTranslation(['workouts', 'common']);
  const { store, change, rowActions, exerciseActions } = editor;
  const phase = useStore(store, ({ log }) => workoutPhase(log));

  const withCurrent = (act: (current: PlacedRow) => void) => (): void => {
    const current = currentRow(store.getState().log);
    if (current) act(current);
  };

  const adjust = (direction: 1 | -1): ButtonProps => ({
    variant: 'secondary',
    label: t(direction < 0 ? 'dock.minus' : 'dock.plus', { step: formatSeconds(REST_STEP_SEC) }),
    onPress: () => change((log) => adjustRest(log, direction, Date.now())),
  });

  const beforeRest = (main: ButtonProps): ButtonProps[] => [
    { ...main, flex: 2 },
    { variant: 'secondary', label: t('dock.rest'), onPress: () => change((log) => startRest(log, Date.now())) },
  ];

  const buttons: Record<WorkoutPhase, () => ButtonProps[]> = {
    resting: () => [
      adjust(-1),
      adjust(1),
      { variant: 'outline', label: t('dock.skip'), spokenLabel: t('dock.skipRest'), onPress: () => change(stopTimer) },
    ],
    holding: () => [
      { flex: 2, label: t('dock.stopHold'), onPress: () => change((log) => stopHold(log, Date.now())) },
      { variant: 'secondary', label: t('common:cancel'), onPress: () => change(stopTimer) },
    ],
    setNext: () =>
      beforeRest({ label: t('dock.logSet'), onPress: withCurrent((current) => rowActions.toggle(rowKey(current))) }),
    holdNext: () =>
      beforeRest({
        label: t('dock.startHold'),
        onPress: withCurrent(({ item }) => exerciseActions.startHold?.(item.id)),
      }),
    done: () => beforeRest({ label: t('dock.finish'), onPress: onFinish }),
  };

  return (
    <Row>
      {buttons[phase]().map((button, position) => (
        <Button key={position} flex={1} {...button} />
      ))}
    </Row>
  );
}
