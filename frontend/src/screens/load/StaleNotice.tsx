import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Offline, an athlete's ratio seems to fall on a coach's screen, because her newer training does not arrive. */
export function StaleNotice(): ReactNode {
  const { t } = useTranslation('load');
  return !useIsOnline() && <Notice icon="cloud-offline-outline" text={t('stale')} />;
}
