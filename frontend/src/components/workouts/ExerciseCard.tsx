import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isHold, nextRowOf, setNumbers, type LogItem, type SetValues } from '@fifthset/domain';
import { colors, spacing } from '../../constants/theme';
import type { ExerciseActions, SetRowActions } from '../../types/workouts';
import { Button, Card, ListRow, Row, Text } from '../ui';
import { ExerciseHeading } from './ExerciseHeading';
import { SetRow } from './SetRow';

interface FooterProps {
  itemId: string;
  name: string;
  actions: ExerciseActions;
}

function RestoreButton({ itemId, name, actions }: FooterProps): ReactNode {
  const { t } = useTranslation('workouts');

  return (
    <Button
      variant="quiet"
      size="small"
      label={t('item.restore')}
      spokenLabel={t('item.restoreNamed', { name })}
      onPress={() => actions.restore(itemId)}
    />
  );
}

function SkippedCard(props: FooterProps): ReactNode {
  const { t } = useTranslation('workouts');

  return (
    <Card style={styles.skipped}>
      <ListRow title={props.name} detail={t('item.skipped')} control={<RestoreButton {...props} />} />
    </Card>
  );
}

const Footer = memo(function Footer(props: FooterProps & { skipped: boolean; canHold: boolean }): ReactNode {
  const { itemId, name, actions, skipped, canHold } = props;
  const { t } = useTranslation('workouts');

  if (skipped) {
    return (
      <Row style={styles.footer}>
        <Text variant="small" ink="secondary" grow>
          {t('item.restSkipped')}
        </Text>
        <RestoreButton itemId={itemId} name={name} actions={actions} />
      </Row>
    );
  }

  const look = { variant: 'quiet', size: 'small', flex: 1 } as const;
  return (
    <Row style={styles.footer}>
      <Button
        {...look}
        icon="add"
        label={t('item.addSet')}
        spokenLabel={t('item.addSetTo', { name })}
        onPress={() => actions.addSet(itemId)}
      />
      {canHold && actions.startHold && (
        <Button
          {...look}
          icon="timer-outline"
          label={t('item.countdown')}
          spokenLabel={t('item.countdownFor', { name })}
          onPress={() => actions.startHold?.(itemId)}
        />
      )}
    </Row>
  );
});

interface Props {
  item: LogItem;
  supersetLabel: string | null;
  /** The working sets of the last workout with this exercise. Undefined hides their column. */
  lastSets: readonly SetValues[] | undefined;
  /** The set to do now, if it is one of this exercise's. */
  currentRowId: string | undefined;
  actions: ExerciseActions;
  rowActions: SetRowActions;
}

/** Every part of the card is memoised, so a change to one set redraws that set alone. */
export function ExerciseCard({ item, supersetLabel, lastSets, currentRowId, actions, rowActions }: Props): ReactNode {
  const { rows, skipped, superset, ...planned } = item;
  const footer = { itemId: item.id, name: item.exercise.name, actions };
  if (skipped && !rows.some(({ done }) => done)) return <SkippedCard {...footer} />;

  const numbers = setNumbers(rows);
  return (
    <Card style={[styles.card, currentRowId !== undefined && styles.current]}>
      <ExerciseHeading {...planned} supersetLabel={supersetLabel} showLast={!!lastSets} onOpenMenu={actions.openMenu} />
      {rows.map((row, index) => {
        if (skipped && !row.done) return null;
        const number = numbers[index] ?? null;
        const last = number === null ? undefined : lastSets?.[number - 1];
        return (
          <SetRow
            key={row.id}
            itemId={item.id}
            exercise={item.exercise}
            row={row}
            number={number}
            last={lastSets && (last ?? null)}
            current={row.id === currentRowId}
            actions={rowActions}
          />
        );
      })}
      <Footer {...footer} skipped={skipped} canHold={isHold(item.exercise) && !!nextRowOf(item)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  current: { borderColor: colors.accent },
  skipped: { paddingVertical: 0 },
  footer: { paddingHorizontal: spacing.lg },
});
