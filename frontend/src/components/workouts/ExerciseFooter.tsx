import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { ExerciseActions } from '../../types/workouts';
import { Button, ListRow, Row } from '../ui';

const QUIET = { variant: 'quiet', size: 'small' } as const;

interface Props {
  itemId: string;
  name: string;
  skipped: boolean;
  /** Some of its sets are ticked. A skipped exercise without any is nothing but this line. */
  begun: boolean;
  canHold: boolean;
  actions: ExerciseActions;
}

export function ExerciseFooter({ itemId, name, skipped, begun, canHold, actions }: Props): ReactNode {
  const { t } = useTranslation('workouts');
  const { addSet, restore, startHold } = actions;

  if (skipped) {
    return (
      <View style={styles.footer}>
        <ListRow
          title={begun ? t('item.restSkipped') : name}
          detail={begun ? undefined : t('item.skipped')}
          control={
            <Button
              {...QUIET}
              label={t('item.restore')}
              spokenLabel={t('item.restoreNamed', { name })}
              onPress={() => restore(itemId)}
            />
          }
        />
      </View>
    );
  }

  return (
    <Row style={styles.footer}>
      <Button
        {...QUIET}
        flex={1}
        icon="add"
        label={t('item.addSet')}
        spokenLabel={t('item.addSetTo', { name })}
        onPress={() => addSet(itemId)}
      />
      {canHold && startHold && (
        <Button
          {...QUIET}
          flex={1}
          icon="timer-outline"
          label={t('item.countdown')}
          spokenLabel={t('item.countdownFor', { name })}
          onPress={() => startHold(itemId)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: spacing.lg } });
