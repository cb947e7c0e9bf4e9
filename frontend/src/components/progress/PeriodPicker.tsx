import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PERIODS, type Period } from '@fifthset/domain';
import { Segmented } from '../ui';

export function PeriodPicker(props: { value: Period; onChange: (period: Period) => void }): ReactNode {
  const { t } = useTranslation('progress');
  return <Segmented {...props} options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))} />;
}
