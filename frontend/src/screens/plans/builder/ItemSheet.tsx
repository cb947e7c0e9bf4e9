import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemDraft, LibraryExercise } from '@fifthset/domain';
import { StepEditor } from '../../../components/plans/StepEditor';
import { TargetsEditor } from '../../../components/plans/TargetsEditor';
import { Button, Row, Sheet } from '../../../components/ui';
import { ExercisePicker } from '../../exercises/ExercisePicker';

interface Props {
  item: ItemDraft;
  severalWeeks: boolean;
  onChange: (changes: Partial<ItemDraft>) => void;
  onSwap: (exercise: LibraryExercise) => void;
  onClose: () => void;
}

/** All of a row's options. They go into the draft as they are typed, so closing loses nothing. */
export function ItemSheet({ item, severalWeeks, onChange, onSwap, onClose }: Props): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const [swapping, setSwapping] = useState(false);

  const footer = (
    <Row>
      <Button variant="secondary" icon="swap-horizontal" label={t('item.swap')} onPress={() => setSwapping(true)} />
      <Button flex={1} label={t('common:done')} onPress={onClose} />
    </Row>
  );

  return (
    <Sheet title={item.exercise.name} onClose={onClose} footer={footer}>
      <TargetsEditor targets={item} onChange={onChange} withCue>
        {severalWeeks && <StepEditor item={item} onChange={(step) => onChange({ step })} />}
      </TargetsEditor>
      {swapping && <ExercisePicker onPick={(picked) => picked.forEach(onSwap)} onClose={() => setSwapping(false)} />}
    </Sheet>
  );
}
