import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { supersetLabels, type WorkoutItem } from '@fifthset/domain';
import { AssignedItem } from '../../components/assignments/AssignedItem';
import { Figures, MenuSheet, Notice, RowGroup } from '../../components/ui';
import { useFeedback } from '../../context/feedback';
import { useServices } from '../../context/services';
import { useWorkingMaxes } from '../../hooks/assignments/useWorkingMaxes';
import { useAction } from '../../hooks/useAction';
import type { AssignmentView, Lift } from '../../types/assignments';
import { formatNumber } from '../../utils/numbers';
import { firstName } from '../../utils/text';
import { AdjustSheet } from './AdjustSheet';
import { MaxSheet } from './MaxSheet';

type Props = AssignmentView & { changeable: boolean };

function AdjustedNotice({ assignment, athlete, changeable }: Props): ReactNode {
  const { t } = useTranslation('assignments');
  const { toast } = useFeedback();
  const { call } = useServices();
  const [choosing, setChoosing] = useState(false);
  const dropped = assignment.adjustments.filter(({ item }) => !item).length;

  const reset = useAction(async (allUpcoming: boolean) => {
    const { changed } = await call('adjustAssignment', {
      assignmentId: assignment.id,
      change: { kind: 'reset' },
      allUpcoming,
    });
    toast(t('adjust.done', { count: changed }));
  });

  return (
    <>
      <Notice
        tone="info"
        icon="person-outline"
        text={athlete.viewer === 'self' ? t('adjust.forYou') : t('adjust.for', { name: firstName(athlete.name) })}
        detail={dropped > 0 ? t('adjust.dropped', { count: dropped }) : undefined}
        action={
          changeable ? { label: t('adjust.reset'), busy: reset.busy, onPress: () => setChoosing(true) } : undefined
        }
      />
      {choosing && (
        <MenuSheet
          title={t('adjust.resetTitle')}
          items={[
            { label: t('adjust.onlyThis'), icon: 'today-outline', onPress: () => reset.run(false) },
            { label: t('adjust.resetAll'), icon: 'calendar-outline', onPress: () => reset.run(true) },
          ]}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

/** What is asked of the athlete, with her own weights. */
export function AssignedWorkout(props: Props): ReactNode {
  const { t } = useTranslation('assignments');
  const { assignment, athlete, changeable } = props;
  const { items, plannedMin, plannedRpe } = assignment.workout;
  const maxes = useWorkingMaxes(athlete.id);
  const [adjusting, setAdjusting] = useState<WorkoutItem | null>(null);
  const [lift, setLift] = useState<Lift | null>(null);
  const labels = supersetLabels(items);

  return (
    <>
      <Figures
        figures={[
          { value: formatNumber(items.length), caption: t('workout.exercises', { count: items.length }) },
          { value: formatNumber(plannedMin), caption: t('workout.plannedMinutes') },
          { value: formatNumber(plannedRpe), caption: t('workout.plannedRpe') },
        ]}
      />
      {assignment.adjustments.length > 0 && <AdjustedNotice {...props} />}
      <RowGroup>
        {items.map((item, index) => (
          <AssignedItem
            key={item.id}
            item={item}
            supersetLabel={labels[index]}
            maxes={maxes.data}
            adjusted={assignment.adjustments.some(({ itemId }) => itemId === item.id)}
            onAdjust={changeable ? () => setAdjusting(item) : undefined}
            onSetMax={athlete.viewer === 'guardian' ? undefined : () => setLift(item.exercise)}
          />
        ))}
      </RowGroup>
      {lift && <MaxSheet entry={{ athlete, lift }} onClose={() => setLift(null)} />}
      {adjusting && (
        <AdjustSheet assignment={assignment} athlete={athlete} item={adjusting} onClose={() => setAdjusting(null)} />
      )}
    </>
  );
}
