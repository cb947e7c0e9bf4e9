import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Shortcuts } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const LINKS = [
  ['Schedule', 'calendar-outline'],
  ['History', 'time-outline'],
  ['Progress', 'trending-up'],
  ['PainReport', 'bandage-outline'],
] as const;

export function AthleteLinks({ athleteId }: { athleteId: string }): ReactNode {
  const { t } = useTranslation('load');
  const navigation = useAppNavigation();

  return (
    <Shortcuts
      items={LINKS.map(([route, icon]) => ({
        icon,
        label: t(`links.${route}`),
        onPress: () => navigation.navigate(route, { athleteId }),
      }))}
    />
  );
}
