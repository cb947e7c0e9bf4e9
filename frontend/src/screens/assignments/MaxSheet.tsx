import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseWeightKg, workingMaxSchema } from '@fifthset/domain';
import { Button, Field, Notice, NumberInput } from '../../components/ui';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import type { MaxEntry } from '../../types/assignments';
import { formatDay } from '../../utils/dates';
import { formatKg, formatSet } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { FormSheet } from '../FormSheet';

const schema = workingMaxSchema.pick({ kg: true });

export function MaxSheet({ entry, onClose }: { entry: MaxEntry; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['assignments', 'common']);
  const { call } = useServices();
  const { athlete, lift, max, suggestion } = entry;

  async function save(kg: number | null): Promise<void> {
    await call('setWorkingMaxes', { changes: [{ athleteId: athlete.id, exercise: lift, kg }] });
    onClose();
  }

  const form = useAppForm(schema, { kg: max?.kg }, ({ kg }) => save(kg));
  const accept = useAction(save);
  const remove = useAction(() => save(null));

  const footer = max && (
    <Button variant="quietDanger" label={t('maxes.remove')} busy={remove.busy} onPress={remove.run} />
  );

  return (
    <FormSheet
      title={joinFacts(lift.name, athlete.name)}
      onClose={onClose}
      form={form}
      submitLabel={t('common:save')}
      footer={footer}
    >
      {suggestion && (
        <Notice
          tone="good"
          icon="trending-up"
          text={t('maxes.suggested', { weight: formatKg(suggestion.kg) })}
          detail={t('maxes.evidence', { set: formatSet(suggestion.set), day: formatDay(suggestion.date) })}
          action={{ label: t('maxes.accept'), busy: accept.busy, onPress: () => accept.run(suggestion.kg) }}
        />
      )}
      <Field
        form={form}
        name="kg"
        as={NumberInput}
        label={t('maxes.field')}
        hint={max ? t(`maxes.setBy.${max.setBy}`, { day: formatDay(max.date, 'withYear') }) : t('maxes.help')}
        decimal
        parse={parseWeightKg}
        autoFocus={!suggestion}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
