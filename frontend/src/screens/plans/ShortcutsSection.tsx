import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chunks } from '@fifthset/domain';
import { Button, Shortcuts, Stack } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCoach } from '../../hooks/useIsCoach';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';

const FOR_COACHES = [
  ['Review', 'grid-outline'],
  ['WorkingMaxes', 'speedometer-outline'],
] as const;

const FOR_EVERYONE = [
  ['Schedule', 'calendar-number-outline'],
  ['History', 'time-outline'],
  ['Progress', 'trending-up-outline'],
  ['Exercises', 'barbell-outline'],
  ['Tabata', 'timer-outline'],
  ['PastePlan', 'clipboard-outline'],
] as const;

export function ShortcutsSection(): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const start = useStartWorkout();
  const routes = useIsCoach() ? [...FOR_COACHES, ...FOR_EVERYONE] : FOR_EVERYONE;
  const shortcuts = routes.map(([route, icon]) => ({
    icon,
    label: t(`shortcuts.${route}`),
    onPress: () => navigation.navigate(route),
  }));

  return (
    <Stack gap="sm">
      {chunks(shortcuts, Math.ceil(shortcuts.length / 2)).map((row, index) => (
        <Shortcuts key={index} items={row} />
      ))}
      <Button variant="secondary" icon="play" label={t('shortcuts.emptyWorkout')} onPress={() => start.empty()} />
    </Stack>
  );
}
