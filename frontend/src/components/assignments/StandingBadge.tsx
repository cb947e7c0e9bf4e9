import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Standing } from '@fifthset/domain';
import { Badge } from '../ui';
import { STANDING_LOOKS } from './standings';

export function StandingBadge({ standing }: { standing: Standing }): ReactNode {
  const { t } = useTranslation('assignments');
  return <Badge label={t(`standing.${standing}`)} tone={STANDING_LOOKS[standing].tone} />;
}
