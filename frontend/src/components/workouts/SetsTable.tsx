import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { compareWithTargets, groupBy, type LoggedSet, type SetComparison, type WorkoutItem } from '@fifthset/domain';
import { spacing, type Ink } from '../../constants/theme';
import { formatSet, formatTarget } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Badge, Card, Icon, ListRow, Row, Stack, Text, type IconName } from '../ui';

const MARKS: Record<SetComparison['outcome'], { icon: IconName; ink: Ink }> = {
  done: { icon: 'checkmark', ink: 'good' },
  above: { icon: 'arrow-up', ink: 'good' },
  below: { icon: 'arrow-down', ink: 'caution' },
  notDone: { icon: 'remove', ink: 'secondary' },
};

function ComparedSet({ row, planned }: { row: SetComparison; planned: boolean }): ReactNode {
  const { t } = useTranslation('workouts');
  const { icon, ink } = MARKS[row.outcome];

  return (
    <Row>
      <Text variant="smallStrong" ink={row.number ? 'secondary' : 'caution'} style={styles.number}>
        {row.number ?? t('set.warmUpMark')}
      </Text>
      {planned && (
        <Text ink="secondary" grow>
          {row.target ? formatTarget(row.target) : t(row.number ? 'table.extra' : 'set.warmUp')}
        </Text>
      )}
      <Text variant={row.actual ? 'strong' : 'body'} ink={row.actual ? 'main' : 'secondary'} grow>
        {row.actual ? formatSet(row.actual) : t('table.outcomes.notDone')}
      </Text>
      <View accessible role="img" aria-label={t(`table.outcomes.${row.outcome}`)} style={styles.mark}>
        <Icon name={icon} ink={ink} size={16} />
      </View>
    </Row>
  );
}

interface Props {
  items: readonly WorkoutItem[];
  sets: readonly LoggedSet[];
  onOpenExercise?: (exerciseId: string) => void;
}

function ItemCard({ item, sets, onOpenExercise }: Omit<Props, 'items'> & { item: WorkoutItem }): ReactNode {
  const { t } = useTranslation('workouts');
  const rows = compareWithTargets(item, sets);
  const planned = item.sets.length > 0;
  const skipped = !rows.some(({ actual }) => actual);

  return (
    <Card style={styles.card}>
      <ListRow
        title={item.exercise.name}
        detail={joinFacts(item.superset && t('item.superset'), item.exercise.perSide && t('item.eachSide'))}
        trailing={skipped && <Badge label={t('item.skipped')} />}
        onPress={onOpenExercise && (() => onOpenExercise(item.exercise.id))}
      />
      {!skipped && (
        <Stack gap="sm" style={styles.rows}>
          {planned && (
            <Row>
              <Text variant="label" ink="secondary" style={styles.number}>
                {t('table.set')}
              </Text>
              <Text variant="label" ink="secondary" grow>
                {t('table.target')}
              </Text>
              <Text variant="label" ink="secondary" grow>
                {t('table.actual')}
              </Text>
              <View style={styles.mark} />
            </Row>
          )}
          {rows.map((row) => (
            <ComparedSet key={row.setIndex} row={row} planned={planned} />
          ))}
        </Stack>
      )}
    </Card>
  );
}

/** Each exercise of a finished workout, with every set's target beside what was done. */
export function SetsTable({ items, sets, onOpenExercise }: Props): ReactNode {
  const byItem = groupBy(sets, ({ itemId }) => itemId);

  return (
    <Stack>
      {items.map((item) => (
        <ItemCard key={item.id} item={item} sets={byItem.get(item.id) ?? []} onOpenExercise={onOpenExercise} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  rows: { paddingBottom: spacing.lg },
  number: { minWidth: 28 },
  mark: { width: spacing.lg },
});
