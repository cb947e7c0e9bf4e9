import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MEASURE_VALUES, type WorkoutItem } from '@fifthset/domain';
import { spacing } from '../../constants/theme';
import { formatRest, formatTargets } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Badge, IconButton, Row, Stack, Text } from '../ui';
import { setColumns } from './setColumns';

interface Props extends Omit<WorkoutItem, 'superset' | 'restSec'> {
  /** Null where no rest follows. */
  restSec: number | null;
  /** `A1` and `A2` in a superset. */
  supersetLabel: string | null | undefined;
  asksForWeight: boolean;
  showLast: boolean;
  onOpenMenu: (itemId: string) => void;
}

/** An exercise's name, targets and cue, over the headings of its columns. */
export function ExerciseHeading(props: Props): ReactNode {
  const { id, exercise, sets, restSec, cue, supersetLabel, asksForWeight, showLast, onOpenMenu } = props;
  const { t } = useTranslation(['workouts', 'training']);
  const targets = formatTargets({ exercise, sets }) || (exercise.perSide && t('item.eachSide'));
  const columns = [
    { label: t('table.set'), style: setColumns.edge },
    ...(showLast ? [{ label: t('set.last'), style: setColumns.last }] : []),
    ...MEASURE_VALUES[exercise.measure].shown.map((name) => ({
      label: t(`training:values.${name}`),
      style: name === 'reps' ? setColumns.reps : setColumns.value,
    })),
  ];

  return (
    <>
      <Stack gap="xs" style={styles.heading}>
        <Row>
          {!!supersetLabel && <Badge tone="info" label={supersetLabel} />}
          <Stack gap="none" grow>
            <Text role="heading" aria-level={2} variant="heading">
              {exercise.name}
            </Text>
            <Text variant="small" ink="secondary">
              {joinFacts(targets, restSec !== null && formatRest(restSec))}
            </Text>
          </Stack>
          <IconButton
            icon="ellipsis-horizontal"
            ink="secondary"
            label={t('item.options', { name: exercise.name })}
            onPress={() => onOpenMenu(id)}
          />
        </Row>
        {!!cue && (
          <Text variant="small" ink="accent">
            {cue}
          </Text>
        )}
        {asksForWeight && (
          <Text variant="small" ink="caution">
            {t('item.noMax')}
          </Text>
        )}
      </Stack>
      <Row aria-hidden gap="xs" style={styles.columns}>
        {columns.map(({ label, style }) => (
          <Text key={label} variant="label" ink="secondary" center style={style}>
            {label}
          </Text>
        ))}
        <View style={setColumns.edge} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  columns: { paddingTop: spacing.md, paddingBottom: spacing.xxs, paddingHorizontal: spacing.sm },
});
