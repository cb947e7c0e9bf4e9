import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addWarmUp, findLogItem, moveLogItem, nextRowOf, removeLogItem, setSkipped } from '@fifthset/domain';
import { MenuSheet, type MenuItem } from '../../components/ui';
import type { LogEditor } from '../../hooks/workouts/logEditor';

interface Props {
  editor: LogEditor;
  itemId: string;
  onClose: () => void;
}

export function ExerciseMenu({ editor: { store, live, rearrange, openSheet }, itemId, onClose }: Props): ReactNode {
  const { t } = useTranslation('workouts');
  const shown = store.getState().log;
  const item = findLogItem(shown, itemId);
  if (!item) return null;

  const { name } = item.exercise;
  const hasSetsLeft = nextRowOf(item) !== undefined;
  const move = (direction: 1 | -1): MenuItem | false =>
    moveLogItem(shown, itemId, direction) !== shown && {
      label: t(direction < 0 ? 'item.moveUp' : 'item.moveDown'),
      icon: direction < 0 ? 'arrow-up' : 'arrow-down',
      onPress: () => rearrange((log) => moveLogItem(log, itemId, direction), t('changed.moved', { name })),
    };

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        !item.skipped && {
          label: t('item.addWarmUp'),
          icon: 'flame-outline',
          onPress: () => rearrange((log) => addWarmUp(log, itemId)),
        },
        live && {
          label: t('item.changeRest'),
          icon: 'timer-outline',
          onPress: () => openSheet({ kind: 'rest', itemId }),
        },
        hasSetsLeft && {
          label: t('item.swap'),
          icon: 'swap-horizontal',
          onPress: () => openSheet({ kind: 'swap', itemId }),
        },
        move(-1),
        move(1),
        // What was planned can be skipped but not removed, so that the coach sees what became of it.
        item.sets.length > 0
          ? hasSetsLeft && {
              label: t('item.skip'),
              icon: 'play-skip-forward-outline',
              onPress: () => rearrange((log) => setSkipped(log, itemId, true), t('changed.skipped', { name })),
            }
          : {
              label: t('item.remove'),
              icon: 'trash-outline',
              destructive: true,
              onPress: () => rearrange((log) => removeLogItem(log, itemId), t('changed.removed', { name })),
            },
      ]}
    />
  );
}
