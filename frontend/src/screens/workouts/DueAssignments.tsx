import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { workoutAgenda, type Assignment } from '@fifthset/domain';
import { Labelled } from '../../components/ui';
import { AssignedRows } from '../../components/workouts/AssignedRows';
import { useOpenAssignments } from '../../hooks/assignments/useOpenAssignments';
import { useToday } from '../../hooks/useNow';
import { useOpenWorkout } from '../../hooks/workouts/useOpenWorkout';

const MOST_OF_A_KIND = 3;

/** The assignments that a workout logged afterwards may have been. */
export function DueAssignments({ onPick }: { onPick: (assignment: Assignment) => void }): ReactNode {
  const { t } = useTranslation('workouts');
  const today = useToday();
  const { missed, due } = workoutAgenda(useOpenAssignments().data ?? [], today, useOpenWorkout());
  const likely = [...missed.slice(-MOST_OF_A_KIND), ...due.slice(0, MOST_OF_A_KIND)];
  if (likely.length === 0) return null;

  return (
    <Labelled label={t('edit.assignment')}>
      <AssignedRows assignments={likely} today={today} onPress={onPick} />
    </Labelled>
  );
}
