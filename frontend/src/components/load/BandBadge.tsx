import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Band } from '@fifthset/domain';
import { Badge } from '../ui';
import { BAND_TONES } from './bands';

export function BandBadge({ band }: { band: Band }): ReactNode {
  const { t } = useTranslation('load');
  return <Badge label={t(`bands.${band}`)} tone={BAND_TONES[band]} />;
}
