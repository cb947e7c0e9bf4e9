import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { timerSecondsLeft } from '@fifthset/domain';
import { Icon, Stack, Text, Touchable } from '../../components/ui';
import { colors, corners, sizes, spacing, tones } from '../../constants/theme';
import { useWorkspace } from '../../context/workspace';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useOpenWorkout } from '../../hooks/workouts/useOpenWorkout';
import { formatClock } from '../../utils/numbers';
import { LiveProgress } from './LiveProgress';

function RestOrProgress({ startedAt }: { startedAt: number }): ReactNode {
  const { t } = useTranslation(['workouts', 'training']);
  const now = useNow();
  const timer = useStore(useWorkspace().stores.liveWorkout, ({ log }) => log.timer);
  const left = timer && !timer.hold ? timerSecondsLeft(timer, now) : 0;

  return left > 0 ? t('training:rest', { time: formatClock(left) }) : <LiveProgress startedAt={startedAt} />;
}

/** The way back to a workout that is under way: a strip above the tab bar, or a `card` on Home. */
export function ResumeBar({ card }: { card?: boolean }): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useAppNavigation();
  const workout = useOpenWorkout();
  // Under the live screen it would be redrawn, unseen, by every tick.
  const visible = useIsFocused();
  if (!workout) return null;

  const label = t('resume', { name: workout.name });
  return (
    <Touchable
      aria-label={label}
      haptic="medium"
      onPress={() => navigation.navigate('LiveWorkout')}
      style={[styles.bar, card ? styles.card : styles.strip]}
    >
      <View style={styles.content}>
        <Icon name="play-circle" size={card ? 40 : 32} ink="brand" />
        <Stack gap="none" grow>
          <Text variant={card ? 'heading' : 'strong'} numberOfLines={card ? 2 : 1}>
            {label}
          </Text>
          <Text variant="small" ink="accent">
            {visible && <RestOrProgress startedAt={workout.startedAt} />}
          </Text>
        </Stack>
        <Icon name="chevron-forward" ink="accent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderColor: colors.accent, backgroundColor: tones.accent.tint },
  strip: { paddingVertical: spacing.xs, borderTopWidth: 1 },
  card: { paddingVertical: spacing.lg, borderWidth: 1, borderRadius: corners.large },
  content: {
    width: '100%',
    maxWidth: sizes.column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
