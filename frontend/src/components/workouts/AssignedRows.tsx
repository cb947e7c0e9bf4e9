import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment, Day } from '@fifthset/domain';
import { formatRelativeDay } from '../../utils/dates';
import { formatMinutes } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Badge, ListRow, RowGroup } from '../ui';

interface Props {
  assignments: readonly Assignment[];
  today: Day;
  onPress: (assignment: Assignment) => void;
}

export function AssignedRows({ assignments, today, onPress }: Props): ReactNode {
  const { t } = useTranslation('workouts');

  return (
    <RowGroup>
      {assignments.map((assignment) => {
        const { id, dueDate, workout } = assignment;
        const when = dueDate ? formatRelativeDay(dueDate, today) : t('today.anyDay');
        return (
          <ListRow
            key={id}
            title={workout.name}
            detail={joinFacts(when, formatMinutes(workout.plannedMin))}
            trailing={dueDate !== null && dueDate < today && <Badge tone="caution" label={t('today.missed')} />}
            onPress={() => onPress(assignment)}
          />
        );
      })}
    </RowGroup>
  );
}
