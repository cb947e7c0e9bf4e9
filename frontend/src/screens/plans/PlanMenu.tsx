import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '@fifthset/domain';
import { Menu } from '../../components/ui';
import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCoach } from '../../hooks/useIsCoach';

export function PlanMenu({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const { duplicate, copyAsText, archive, restore } = usePlanActions();
  const assign = t(useIsCoach() ? 'actions.assign' : 'actions.schedule');
  const { id: planId, name, archived } = plan;

  return (
    <Menu
      label={t('menuOf', { name })}
      title={name}
      items={[
        !archived && {
          label: assign,
          icon: 'calendar-outline',
          onPress: () => navigation.navigate('Assign', { planId }),
        },
        !archived && {
          label: t('actions.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('PlanBuilder', { planId }),
        },
        { label: t('actions.duplicate'), icon: 'duplicate-outline', onPress: () => duplicate(plan) },
        { label: t('actions.copyAsText'), icon: 'copy-outline', onPress: () => copyAsText(plan) },
        archived
          ? { label: t('actions.restore'), icon: 'arrow-undo-outline', onPress: () => restore(plan) }
          : { label: t('actions.archive'), icon: 'archive-outline', destructive: true, onPress: () => archive(plan) },
      ]}
    />
  );
}
