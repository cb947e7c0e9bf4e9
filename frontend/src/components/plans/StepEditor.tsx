import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { activeStep, stepAmountSchema, stepTargets, stepUnit, usualStep, type ItemDraft } from '@fifthset/domain';
import { problemWith } from '../../utils/errors';
import { Chips, NumberInput } from '../ui';

interface Props {
  item: ItemDraft;
  onChange: (step: ItemDraft['step']) => void;
}

/** Which of an exercise's targets rises from week to week, and by how much. */
export function StepEditor({ item, onChange }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const step = activeStep(item);
  const options = [null, ...stepTargets(item)].map((value) => ({ value, label: t(`step.on.${value ?? 'nothing'}`) }));

  return (
    <>
      <Chips
        label={t('step.label')}
        options={options}
        value={step?.on ?? null}
        onChange={(on) => onChange(on && usualStep(item, on))}
      />
      {step && (
        <NumberInput
          label={t(`step.amount.${stepUnit(item, step.on)}`)}
          decimal={step.on !== 'reps'}
          value={step.amount}
          error={problemWith(stepAmountSchema(step.on), step.amount)}
          onChange={(amount) => onChange({ ...step, amount: amount ?? undefined })}
        />
      )}
    </>
  );
}
