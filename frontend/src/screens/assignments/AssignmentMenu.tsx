import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Menu } from '../../components/ui';
import { useCanChangeForEveryone, useWithdrawAssignment } from '../../hooks/assignments/useAssignment';
import type { AssignmentView } from '../../types/assignments';
import { MoveSheet } from './MoveSheet';

export function AssignmentMenu({ assignment, athlete }: AssignmentView): ReactNode {
  const { t } = useTranslation('assignments');
  const shared = useCanChangeForEveryone(assignment);
  const withdraw = useWithdrawAssignment(assignment);
  const [moving, setMoving] = useState(false);
  const isOwn = athlete.viewer === 'self';
  const names = { name: assignment.workout.name, athlete: athlete.name };

  return (
    <>
      <IconButton icon="calendar-outline" ink="secondary" label={t('move.title')} onPress={() => setMoving(true)} />
      <Menu
        label={t('options', names)}
        title={names.name}
        items={[
          {
            label: t(isOwn ? 'withdraw.own' : 'withdraw.from', names),
            icon: 'person-remove-outline',
            destructive: true,
            onPress: () =>
              withdraw.run({ title: t(isOwn ? 'withdraw.title' : 'withdraw.fromTitle', names), everyone: false }),
          },
          shared && {
            label: t('withdraw.everyone'),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => withdraw.run({ title: t('withdraw.everyoneTitle', names), everyone: true }),
          },
        ]}
      />
      {moving && <MoveSheet assignment={assignment} shared={shared} onClose={() => setMoving(false)} />}
    </>
  );
}
