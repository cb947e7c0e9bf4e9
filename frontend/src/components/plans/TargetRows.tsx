import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_SETS_PER_ITEM, type TargetsDraft } from '@fifthset/domain';
import { sizes, spacing } from '../../constants/theme';
import { Button, IconButton, Row, Stack, Text } from '../ui';
import { TargetRowInputs } from './TargetRowInputs';

export interface TargetsProps {
  targets: TargetsDraft;
  onChange: (changes: Partial<TargetsDraft>) => void;
}

/** One row of fields when the sets are alike, and a numbered row for each set when they are not. */
export function TargetRows({ targets, onChange }: TargetsProps): ReactNode {
  const { t } = useTranslation('plans');
  const { rows, perSet, exercise } = targets;
  const inputs = rows.map((row, index) => (
    <TargetRowInputs key={index} targets={targets} row={row} index={index} onChange={onChange} />
  ));
  if (!perSet) return inputs;

  return (
    <Stack gap="sm">
      {inputs.map((fields, index) => (
        <Row key={index} gap="xs" top>
          <Text variant="smallStrong" ink="secondary" center style={styles.number}>
            {index + 1}
          </Text>
          <Stack grow>{fields}</Stack>
          <IconButton
            icon="remove-circle-outline"
            ink="secondary"
            label={t('targets.removeSet', { name: exercise.name, number: index + 1 })}
            disabled={rows.length === 1}
            onPress={() => onChange({ rows: rows.filter((_, at) => at !== index) })}
          />
        </Row>
      ))}
      <Button
        variant="quiet"
        size="small"
        icon="add"
        label={t('targets.addSet')}
        disabled={rows.length >= MAX_SETS_PER_ITEM}
        onPress={() => onChange({ rows: [...rows, ...rows.slice(-1)] })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ number: { minWidth: spacing.xl, lineHeight: sizes.touch } });
