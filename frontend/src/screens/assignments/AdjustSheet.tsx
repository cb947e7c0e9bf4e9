import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { swappedItem, type WorkoutChange, type WorkoutItem } from '@fifthset/domain';
import { Button, ListRow, Sheet, SwitchRow } from '../../components/ui';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useAskToDiscard } from '../../hooks/useAskToDiscard';
import type { AssignmentView } from '../../types/assignments';
import { formatTargets } from '../../utils/sets';
import { firstName } from '../../utils/text';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { TargetsSheet } from '../plans/TargetsSheet';

interface Props extends AssignmentView {
  item: WorkoutItem;
  onClose: () => void;
}

/** Swaps, retargets or drops one exercise for one athlete. */
export function AdjustSheet({ assignment, athlete, item, onClose }: Props): ReactNode {
  const { t } = useTranslation(['assignments', 'common']);
  const askToDiscard = useAskToDiscard();
  const { toast } = useFeedback();
  const { call } = useServices();
  const [draft, setDraft] = useState(item);
  const [dropped, setDropped] = useState(false);
  const [allUpcoming, setAllUpcoming] = useState(false);
  const [editing, setEditing] = useState<'exercise' | 'targets' | null>(null);
  const { name } = item.exercise;
  const swapped = draft.exercise.id !== item.exercise.id;

  const save = useAction(async () => {
    const change: WorkoutChange = dropped ? { kind: 'drop', itemId: item.id } : { kind: 'replace', item: draft };
    const { changed } = await call('adjustAssignment', { assignmentId: assignment.id, change, allUpcoming });
    onClose();
    toast(t('adjust.done', { count: changed }));
  });

  const untouched = draft === item && !dropped && !allUpcoming;
  const footer = <Button label={t('common:save')} disabled={untouched} busy={save.busy} onPress={save.run} />;

  return (
    <Sheet
      title={t('adjust.title', { name, athlete: firstName(athlete.name) })}
      onClose={() => askToDiscard(!untouched, onClose)}
      footer={footer}
    >
      <View>
        {!dropped && (
          <>
            <ListRow
              icon="swap-horizontal"
              title={t('adjust.swap')}
              detail={draft.exercise.name}
              onPress={() => setEditing('exercise')}
            />
            <ListRow
              icon="options-outline"
              title={t('adjust.targets')}
              detail={formatTargets(draft)}
              onPress={() => setEditing('targets')}
            />
          </>
        )}
        <SwitchRow icon="remove-circle-outline" title={t('adjust.drop')} value={dropped} onChange={setDropped} />
        <SwitchRow
          icon="calendar-outline"
          title={t('adjust.allUpcoming')}
          detail={dropped || swapped ? t('adjust.whereverItAppears', { name }) : t('adjust.progressionGoesOn')}
          value={allUpcoming}
          onChange={setAllUpcoming}
        />
      </View>
      {editing === 'exercise' && (
        <ExercisePicker
          onPick={([exercise]) => exercise && setDraft(swappedItem(item, exercise))}
          onClose={() => setEditing(null)}
        />
      )}
      {editing === 'targets' && <TargetsSheet item={draft} onSave={setDraft} onClose={() => setEditing(null)} />}
    </Sheet>
  );
}
