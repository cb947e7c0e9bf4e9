import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fromTargetsDraft, toTargetsDraft, type WorkoutItem } from '@fifthset/domain';
import { TargetsEditor } from '../../components/plans/TargetsEditor';
import { Button, Notice, Sheet } from '../../components/ui';
import { useAskToDiscard } from '../../hooks/useAskToDiscard';

interface Props {
  item: WorkoutItem;
  /** `onClose` follows. */
  onSave: (item: WorkoutItem) => void;
  onClose: () => void;
}

/** Changes one athlete's targets. It leaves the cue alone: a coach's words to one athlete go through chat. */
export function TargetsSheet({ item, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const askToDiscard = useAskToDiscard();
  const [original] = useState(() => toTargetsDraft(item));
  const [targets, setTargets] = useState(original);
  const [refused, setRefused] = useState(false);
  const changed = fromTargetsDraft(targets);

  function save(): void {
    if (!changed) return setRefused(true);
    onSave(changed);
    onClose();
  }

  const footer = (
    <>
      {refused && !changed && <Notice tone="danger" text={t('invalid.form')} />}
      <Button label={t('save')} onPress={save} />
    </>
  );

  return (
    <Sheet title={item.exercise.name} onClose={() => askToDiscard(targets !== original, onClose)} footer={footer}>
      <TargetsEditor targets={targets} onChange={(changes) => setTargets({ ...targets, ...changes })} />
    </Sheet>
  );
}
