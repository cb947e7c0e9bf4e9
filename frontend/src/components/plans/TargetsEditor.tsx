import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  optionalAmounts,
  parseTargetCell,
  WEIGHT_MODES,
  withAmounts,
  withPerSet,
  withWeightMode,
  workoutItemSchema,
} from '@fifthset/domain';
import { problemWith } from '../../utils/errors';
import { Chips, Input, MultiChips, NumberInput, Stack, SwitchRow } from '../ui';
import { TargetRows, type TargetsProps } from './TargetRows';

interface Props extends TargetsProps, PropsWithChildren {
  withCue?: boolean;
}

/** Everything that can be prescribed for one exercise. Children go between its targets and its rest. */
export function TargetsEditor({ targets, onChange, withCue, children }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const weightMode = targets.rows[0]?.weightMode ?? 'kg';

  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <TargetRows targets={targets} onChange={onChange} />
        <SwitchRow
          title={t('targets.perSet')}
          value={targets.perSet}
          onChange={(perSet) => onChange(withPerSet(targets, perSet))}
        />
      </Stack>
      {(targets.exercise.measure !== 'height' || weightMode !== 'bodyweight') && (
        <Chips
          label={t('targets.weight')}
          hint={t(`weightModes.${weightMode}.hint`)}
          options={WEIGHT_MODES.map((value) => ({ value, label: t(`weightModes.${value}.label`) }))}
          value={weightMode}
          onChange={(mode) => onChange(withWeightMode(targets, mode))}
        />
      )}
      <MultiChips
        label={t('targets.alsoSet')}
        options={optionalAmounts(targets).map((value) => ({ value, label: t(`targets.amounts.${value}`) }))}
        value={targets.amounts}
        onChange={(amounts) => onChange(withAmounts(targets, amounts))}
      />
      {children}
      <NumberInput
        label={t('targets.rest')}
        value={targets.restSec}
        parse={(typed) => parseTargetCell('seconds', typed)}
        error={problemWith(workoutItemSchema.shape.restSec, targets.restSec)}
        onChange={(restSec) => onChange({ restSec: restSec ?? undefined })}
      />
      {withCue && (
        <Input
          label={t('targets.cue')}
          multiline
          value={targets.cue}
          error={problemWith(workoutItemSchema.shape.cue, targets.cue)}
          onChange={(cue) => onChange({ cue })}
        />
      )}
    </Stack>
  );
}
