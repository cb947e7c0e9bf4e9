import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TemplateCard } from '../../components/tabata/TemplateCard';
import { QueryList, Screen } from '../../components/ui';
import { useTabataRun } from '../../hooks/tabata/useTabataRun';
import { useTabataTemplateActions, useTabataTemplates } from '../../hooks/tabata/useTabataTemplates';
import type { ScreenProps } from '../../types/routes';
import { TabataSection } from './TabataSection';

export function TabataScreen({ navigation }: ScreenProps<'Tabata'>): ReactNode {
  const { t } = useTranslation('tabata');
  const templates = useTabataTemplates();
  const { remove } = useTabataTemplateActions();
  const { run, start } = useTabataRun();

  return (
    <Screen
      title={t('title')}
      scroll={false}
      add={{ label: t('editor.new'), onPress: () => navigation.navigate('TabataEditor') }}
    >
      <QueryList
        query={templates}
        header={run && <TabataSection />}
        skeleton={[200, 200]}
        empty={{ icon: 'timer-outline', title: t('empty'), text: t('emptyHelp') }}
        renderItem={(template) => (
          <TemplateCard
            template={template}
            onStart={() => start(template)}
            onEdit={() => navigation.navigate('TabataEditor', { templateId: template.id })}
            onDelete={() => remove(template)}
          />
        )}
      />
    </Screen>
  );
}
