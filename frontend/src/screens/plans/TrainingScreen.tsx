import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList, Screen, Section } from '../../components/ui';
import { usePlans } from '../../hooks/plans/usePlans';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DraftsSection } from './DraftsSection';
import { PlanRow } from './PlanRow';
import { ShortcutsSection } from './ShortcutsSection';
import { StartersSection } from './StartersSection';

export function TrainingScreen(): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useAppNavigation();
  const [archived, setArchived] = useState(false);
  const plans = usePlans({ archived });

  const shelf = archived ? 'archive' : 'current';
  // Starters lead the way for someone with no plan, and step aside afterwards.
  const startersFirst = usePlans().data?.length === 0;

  return (
    <Screen
      title={t('common:tabs.Training')}
      scroll={false}
      add={{ label: t('list.create'), onPress: () => navigation.navigate('PlanBuilder') }}
    >
      <QueryList
        query={plans}
        header={
          <>
            <ShortcutsSection />
            <DraftsSection />
            {startersFirst && <StartersSection />}
            <Section
              title={t(`list.${shelf}.title`)}
              action={{ label: t(`list.${shelf}.switch`), onPress: () => setArchived(!archived) }}
            />
          </>
        }
        renderItem={(plan) => <PlanRow plan={plan} />}
        empty={{
          icon: archived ? 'archive-outline' : 'clipboard-outline',
          title: t(`list.${shelf}.empty`),
          text: t(`list.${shelf}.emptyHelp`),
        }}
        footer={!startersFirst && <StartersSection />}
      />
    </Screen>
  );
}
