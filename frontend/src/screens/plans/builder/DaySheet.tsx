import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { estimateDraftMinutes, field, type DayDraft } from '@fifthset/domain';
import { Button, EffortInput, Input, NumberInput, Sheet } from '../../../components/ui';
import { problemWith } from '../../../utils/errors';
import { numberedDay } from '../../../utils/plans';

interface Props {
  day: DayDraft;
  /** Null for a plan's only day, which goes by the plan's name. */
  index: number | null;
  onChange: (changes: Partial<DayDraft>) => void;
  onClose: () => void;
}

export function DaySheet({ day, index, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const title = index === null ? t('day.only') : numberedDay(index);

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={t('common:done')} onPress={onClose} />}>
      {index !== null && (
        <Input
          label={t('day.name')}
          placeholder={title}
          maxLength={field.NAME_LENGTH}
          value={day.name}
          onChange={(name) => onChange({ name })}
        />
      )}
      <NumberInput
        label={t('day.minutes')}
        hint={t('day.minutesHint')}
        placeholder={String(estimateDraftMinutes(day))}
        value={day.plannedMin}
        error={problemWith(field.minutes.optional(), day.plannedMin)}
        onChange={(plannedMin) => onChange({ plannedMin: plannedMin ?? undefined })}
      />
      <EffortInput
        label={t('day.effort')}
        hint={t('day.effortHint')}
        value={day.plannedRpe}
        onChange={(plannedRpe) => onChange({ plannedRpe })}
      />
    </Sheet>
  );
}
