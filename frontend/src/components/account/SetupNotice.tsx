import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Text } from '../ui';

export function SetupNotice({ missing }: { missing: string[] }): ReactNode {
  const { t } = useTranslation(['account', 'common']);

  return (
    <Screen title={t('common:appName')}>
      <EmptyState icon="construct-outline" title={t('setup.title')} text={t('setup.help')}>
        <Text variant="smallStrong" ink="accent" center selectable>
          {missing.join('\n')}
        </Text>
      </EmptyState>
    </Screen>
  );
}
