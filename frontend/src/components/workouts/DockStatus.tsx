import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { leadInSecondsLeft, SECOND_MS, timerSecondsLeft, type LogTimer } from '@fifthset/domain';
import { formatClock } from '../../utils/numbers';
import { ProgressBar, Row, Stack, Text } from '../ui';

const LAST_SECONDS = 5;

interface Props {
  title: string;
  detail: string;
  /** The share of the workout's sets that is ticked. The bar shows it while no timer runs. */
  shareDone: number;
  timer: LogTimer | null;
  now: number;
}

/** The top of the pinned bar: what comes next and, while one runs, the countdown. Its height never changes. */
export function DockStatus({ title, detail, shareDone, timer, now }: Props): ReactNode {
  const { t } = useTranslation('workouts');
  const left = timer ? timerSecondsLeft(timer, now) : 0;
  const leadIn = timer ? leadInSecondsLeft(timer, now) : 0;
  const label = t(timer?.hold ? 'dock.holdLeft' : 'dock.restLeft');

  return (
    <>
      {timer ? (
        <ProgressBar label={label} share={(left * SECOND_MS) / (timer.endsAt - timer.startsAt)} />
      ) : (
        <ProgressBar label={t('dock.progress')} share={shareDone} tone="good" />
      )}
      <Row gap="md">
        <Stack gap="none" grow>
          <Text variant="small" ink="secondary" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="heading" ink={leadIn > 0 ? 'caution' : 'main'} numberOfLines={1}>
            {leadIn > 0
              ? t(timer?.hold?.secondSide ? 'dock.switchSides' : 'dock.getReady', { seconds: leadIn })
              : detail}
          </Text>
        </Stack>
        {timer && (
          <Text role="timer" variant="display" ink={left <= LAST_SECONDS ? 'danger' : 'main'} style={styles.clock}>
            {formatClock(left)}
          </Text>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ clock: { fontVariant: ['tabular-nums'] } });
