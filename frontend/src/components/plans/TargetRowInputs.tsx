import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  parseTargetCell,
  targetCells,
  withWeightMode,
  type TargetCell,
  type TargetRow,
  type TargetsDraft,
} from '@fifthset/domain';
import { problemWith } from '../../utils/errors';
import { Row, Stack, Text } from '../ui';
import { TargetInput } from './TargetInput';

interface Props {
  targets: TargetsDraft;
  row: TargetRow;
  index: number;
  onChange: (changes: Partial<TargetsDraft>) => void;
}

const WHOLE_NUMBERS: readonly TargetCell['name'][] = ['setCount', 'reps', 'repsMax'];

/** The fields for all of an exercise's sets, or for one of them, over whatever is wrong with them. */
export function TargetRowInputs({ targets, row, index, onChange }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { name, measure } = targets.exercise;
  const subject = targets.perSet ? t('targets.setOf', { name, number: index + 1 }) : name;
  const inPercent = row.weightMode === 'percent';

  const cells = targetCells(targets, row).map((cell) => {
    const kind = cell.name === 'weight' && inPercent ? ('percent' as const) : cell.name;
    const problem =
      kind === 'reps' && Number.isNaN(cell.value) ? t('targets.oneNumber') : problemWith(cell.schema, cell.value);
    return { ...cell, kind, label: t(`cells.${kind}.label`), problem };
  });

  const unitSwitch = {
    label: t(inPercent ? 'targets.useKg' : 'targets.usePercent', { name: subject }),
    onPress: () => onChange(withWeightMode(targets, inPercent ? 'kg' : 'percent')),
  };

  function enter(cell: TargetCell['name'], value: number | undefined): void {
    if (cell === 'setCount') onChange({ setCount: value });
    else onChange({ rows: targets.rows.map((other, at) => (at === index ? { ...row, [cell]: value } : other)) });
  }

  return (
    <Stack gap="xs">
      <Row wrap>
        {cells.map((cell) => (
          <TargetInput
            key={cell.kind}
            label={t('targets.field', { field: cell.label, name: subject })}
            unit={
              cell.kind === 'weight' && row.weightMode === 'bodyweight'
                ? t('targets.addedKg')
                : t(`cells.${cell.kind}.unit`)
            }
            value={cell.value}
            invalid={!!cell.problem}
            decimal={!WHOLE_NUMBERS.includes(cell.name)}
            parse={(typed) => parseTargetCell(cell.kind, typed)}
            placeholder={t(cell.kind === 'weight' && row.weightMode === 'kg' ? 'targets.anyWeight' : 'targets.unset')}
            wide={cell.name === 'weight' || cell.name === 'centimetres'}
            unitSwitch={cell.name === 'weight' && measure === 'weightReps' ? unitSwitch : undefined}
            onChange={(value) => enter(cell.name, value)}
          />
        ))}
      </Row>
      {cells.map(
        ({ kind, label, problem }) =>
          problem && (
            <Text key={kind} role="alert" variant="small" ink="danger">
              {t('targets.problem', { field: label, problem })}
            </Text>
          ),
      )}
    </Stack>
  );
}
