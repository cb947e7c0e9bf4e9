import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tabataTotalSec, type TabataMoment, type TabataRun } from '@fifthset/domain';
import { tones } from '../../constants/theme';
import { formatClock } from '../../utils/numbers';
import { Figures, Stack, useContentStyle } from '../ui';
import { PhaseRing } from './PhaseRing';

const PHASE_TONES = { prep: 'caution', work: 'accent', rest: 'good', setRest: 'info' } as const;

const countdown = (seconds: number): string => formatClock(Math.ceil(seconds));

/** A run at one moment, or at its end when there is none. */
export function TabataDial({ run, moment }: { run: TabataRun; moment: TabataMoment | null }): ReactNode {
  const { t } = useTranslation('tabata');
  const tone = moment ? PHASE_TONES[moment.phase.kind] : 'good';
  const coming = moment?.next ? t('runner.next', { phase: t(`phases.${moment.next.kind}`) }) : t('runner.last');

  return (
    <Stack grow style={run.pausedAt === null && { backgroundColor: tones[tone].tint }}>
      <Stack grow style={useContentStyle()}>
        {moment ? (
          <PhaseRing
            tone={tone}
            share={moment.phaseLeftSec / moment.phase.seconds}
            title={t(`phases.${moment.phase.kind}`)}
            clock={countdown(moment.phaseLeftSec)}
            caption={run.pausedAt === null ? coming : t('runner.paused')}
          />
        ) : (
          <PhaseRing
            tone={tone}
            share={1}
            title={t('runner.finished')}
            clock={formatClock(tabataTotalSec(run))}
            caption={t('total')}
          />
        )}
        <Figures
          figures={[
            { value: t('runner.of', { at: moment?.round ?? run.rounds, all: run.rounds }), caption: t('runner.round') },
            { value: t('runner.of', { at: moment?.set ?? run.sets, all: run.sets }), caption: t('runner.set') },
            { value: countdown(moment?.totalLeftSec ?? 0), caption: t('runner.left') },
          ]}
        />
      </Stack>
    </Stack>
  );
}
