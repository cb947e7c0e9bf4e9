import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { needsWorkingMax, unique, withOwnWeights, type WorkoutItem } from '@fifthset/domain';
import { spacing } from '../../constants/theme';
import { formatNumber } from '../../utils/numbers';
import { formatKg, formatRest, formatTargets } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Badge, IconButton, Row, Stack, Text } from '../ui';
import { Remark } from './Remark';

interface Props {
  item: WorkoutItem;
  supersetLabel: string | null | undefined;
  /** Absent for a viewer who may not see them. */
  maxes: Record<string, number> | undefined;
  adjusted: boolean;
  onAdjust: (() => void) | undefined;
  onSetMax: (() => void) | undefined;
}

/** One exercise of an assigned workout, with the athlete's own weights. */
export function AssignedItem({ item, supersetLabel, maxes, adjusted, onAdjust, onSetMax }: Props): ReactNode {
  const { t } = useTranslation('assignments');
  const { exercise, restSec, cue } = item;
  const maxKg = maxes?.[exercise.id];
  const percents = unique(item.sets.flatMap(({ load }) => (load.kind === 'percent' ? formatNumber(load.percent) : [])));
  const facts = joinFacts(
    !!maxKg && percents.length > 0 && t('workout.percentOf', { percent: percents.join('/'), max: formatKg(maxKg) }),
    restSec > 0 && formatRest(restSec),
  );

  return (
    <Stack gap="sm" style={styles.item}>
      <Row>
        <Stack gap="xxs" grow>
          <Row wrap>
            {!!supersetLabel && <Badge label={supersetLabel} tone="accent" />}
            <Text variant="strong" style={styles.name}>
              {exercise.name}
            </Text>
            {adjusted && <Badge label={t('adjust.badge')} tone="info" />}
          </Row>
          <Text ink="accent">{formatTargets(withOwnWeights(item, maxKg))}</Text>
          {[facts, cue].filter(Boolean).map((line) => (
            <Text key={line} variant="small" ink="secondary">
              {line}
            </Text>
          ))}
        </Stack>
        {onAdjust && (
          <IconButton
            icon="create-outline"
            ink="brand"
            label={t('adjust.open', { name: exercise.name })}
            onPress={onAdjust}
          />
        )}
      </Row>
      {maxes && !maxKg && needsWorkingMax(item) && (
        <Remark
          icon="barbell-outline"
          text={t('workout.noMax')}
          action={
            onSetMax && {
              label: t('maxes.set'),
              spokenLabel: t('maxes.setFor', { name: exercise.name }),
              onPress: onSetMax,
            }
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: spacing.md }, name: { flexShrink: 1 } });
