import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  addLogItems,
  changeLogItem,
  findLogItem,
  findRow,
  MAX_ITEMS_PER_WORKOUT,
  removeLogRow,
  swapLogItem,
  toggleWarmUp,
  type LastSets,
  type LibraryExercise,
  type RowKey,
} from '@fifthset/domain';
import { Chips, MenuSheet, Sheet } from '../../components/ui';
import type { LogEditor } from '../../hooks/workouts/logEditor';
import { formatSeconds } from '../../utils/sets';
import { nameRow } from '../../utils/workouts';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { ExerciseMenu } from './ExerciseMenu';

const REST_CHOICES_SEC = [0, 30, 45, 60, 90, 120, 150, 180, 240, 300];

interface SheetProps {
  editor: LogEditor;
  onClose: () => void;
}

function SetMenu({ editor, onClose, ...key }: SheetProps & RowKey): ReactNode {
  const { t } = useTranslation('workouts');
  const placed = findRow(editor.store.getState().log, key);
  if (!placed) return null;

  const name = nameRow(placed);
  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        {
          label: t(placed.row.warmUp ? 'set.markWorking' : 'set.markWarmUp'),
          icon: placed.row.warmUp ? 'barbell-outline' : 'flame-outline',
          onPress: () => editor.change((log) => toggleWarmUp(log, key)),
        },
        {
          label: t('set.remove'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => editor.rearrange((log) => removeLogRow(log, key), t('changed.removed', { name })),
        },
      ]}
    />
  );
}

function RestSheet({ editor, onClose, itemId }: SheetProps & { itemId: string }): ReactNode {
  const { t } = useTranslation(['workouts', 'training']);
  const item = findLogItem(editor.store.getState().log, itemId);
  if (!item) return null;

  function choose(restSec: number): void {
    editor.change((log) => changeLogItem(log, itemId, () => ({ restSec })));
    onClose();
  }

  const options = REST_CHOICES_SEC.map((value) => ({
    value,
    label: value ? formatSeconds(value) : t('training:noRest'),
  }));
  return (
    <Sheet title={item.exercise.name} onClose={onClose}>
      <Chips label={t('item.restAfter')} options={options} value={item.restSec} onChange={choose} />
    </Sheet>
  );
}

/** Whichever of the editor's sheets is open. There is only ever one. */
export function EditorSheets({ editor, lastSets }: { editor: LogEditor; lastSets: LastSets }): ReactNode {
  const { t } = useTranslation('workouts');
  const sheet = useStore(editor.view, (view) => view.sheet);
  const room = MAX_ITEMS_PER_WORKOUT - editor.store.getState().log.items.length;
  const onClose = (): void => editor.openSheet(null);

  function add(exercises: LibraryExercise[]): void {
    editor.rearrange((log) => addLogItems(log, exercises, lastSets), t('changed.added', { count: exercises.length }));
  }

  function swap(itemId: string, [exercise]: LibraryExercise[]): void {
    if (!exercise) return;
    const notice = t('changed.swapped', { name: exercise.name });
    editor.rearrange((log) => swapLogItem(log, itemId, exercise, lastSets), notice);
  }

  switch (sheet?.kind) {
    case 'add':
      return <ExercisePicker multiple room={room} onPick={add} onClose={onClose} />;
    case 'swap':
      return <ExercisePicker onPick={(picked) => swap(sheet.itemId, picked)} onClose={onClose} />;
    case 'exercise':
      return <ExerciseMenu editor={editor} itemId={sheet.itemId} onClose={onClose} />;
    case 'rest':
      return <RestSheet editor={editor} itemId={sheet.itemId} onClose={onClose} />;
    case 'set':
      return <SetMenu editor={editor} {...sheet.key} onClose={onClose} />;
    default:
      return null;
  }
}
