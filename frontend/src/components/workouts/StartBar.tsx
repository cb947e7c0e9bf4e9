import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Workout } from '@fifthset/domain';
import { colors, corners, shadows, spacing } from '../../constants/theme';
import { formatMinutes } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Icon, IconButton, Row, Stack, Text, Touchable } from '../ui';

interface Props {
  workout: Workout;
  /** When it is due. */
  when: string;
  onStart: () => void;
  onOpenDetails: () => void;
}

/** Home's main action. */
export function StartBar({ workout, when, onStart, onOpenDetails }: Props): ReactNode {
  const { t } = useTranslation('workouts');
  const { name, items, plannedMin } = workout;

  return (
    <Row gap="none" style={styles.bar}>
      <Touchable aria-label={t('today.start', { name })} haptic="medium" onPress={onStart} style={styles.start}>
        <Icon name="play-circle" size={40} ink="onFill" />
        <Stack gap="none" grow>
          <Text variant="heading" ink="onFill" numberOfLines={2}>
            {t('today.start', { name })}
          </Text>
          <Text variant="smallStrong" ink="onFill">
            {joinFacts(when, t('today.exercises', { count: items.length }), formatMinutes(plannedMin))}
          </Text>
        </Stack>
      </Touchable>
      <IconButton icon="list" ink="onFill" label={t('today.details', { name })} onPress={onOpenDetails} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingRight: spacing.xs,
    borderRadius: corners.large,
    backgroundColor: colors.accent,
    boxShadow: shadows.card,
  },
  start: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.md,
  },
});
